import { useState } from 'react';
import { currencyOf } from '@/lib/constants/currencies';
import { searchCurrencies } from '@/lib/domain/money/searchCurrencies';
import { useSheet, type AnySheetControl } from '@/lib/hooks/useSheet';
import type { CurrencyCode } from '@/types/basics';
import { AppText } from './AppText';
import { PickerField, TextField, type FieldProps } from './Field';
import { List } from './List';
import { OptionRow } from './OptionField';
import { Sheet } from './Sheet';

interface Choice {
  value: CurrencyCode | null;
  /** Listed first. */
  likely?: CurrencyCode[];
  onChange: (currency: CurrencyCode) => void;
}

function CurrencyList({ value, likely = [], onChange }: Choice) {
  const [search, setSearch] = useState('');
  const found = searchCurrencies(search, value ? [value, ...likely] : likely);
  return (
    <>
      <TextField
        label="Search currencies"
        placeholder="Name or code"
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => search.trim() && found[0] && onChange(found[0].code)}
        autoCorrect={false}
        autoCapitalize="none"
      />
      <List
        key={search}
        data={found}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<AppText tone="secondary">No currency matches. Try its three-letter code.</AppText>}
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            option={{ id: code, name: `${code} · ${name}` }}
            isSelected={code === value}
            onPress={() => onChange(code)}
          />
        )}
      />
    </>
  );
}

export function CurrencySheet({ control, onChange, ...choice }: Choice & { control: AnySheetControl }) {
  return (
    <Sheet control={control} title="Currency" isTall>
      <CurrencyList
        {...choice}
        onChange={(currency) => {
          onChange(currency);
          control.close();
        }}
      />
    </Sheet>
  );
}

export function CurrencyField({
  value,
  likely,
  onChange,
  showsName,
  ...field
}: Choice & FieldProps & { showsName?: boolean }) {
  const sheet = useSheet();
  const shown = value && showsName ? `${value} · ${currencyOf(value).name}` : value;
  return (
    <>
      <PickerField {...field} value={shown} onPress={sheet.open} />
      <CurrencySheet control={sheet} value={value} likely={likely} onChange={onChange} />
    </>
  );
}
