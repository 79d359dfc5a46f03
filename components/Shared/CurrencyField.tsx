import { currencyOf } from '@/lib/constants/currencies';
import { searchCurrencies } from '@/lib/domain/money/searchCurrencies';
import { useSheet, type AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { CurrencyCode } from '@/types/basics';
import { PickerField, type FieldProps } from './Field';
import { SearchedOptions } from './SearchedOptions';
import { Sheet } from './Sheet';

interface Choice {
  value: CurrencyCode | null;
  /** Listed first. */
  likely?: CurrencyCode[];
  onChange: (currency: CurrencyCode) => void;
}

export function CurrencySheet({ control, value, likely = [], onChange }: Choice & { control: AnySheetControl }) {
  const first = value ? [value, ...likely] : likely;
  return (
    <Sheet control={control} title="Currency" isTall>
      <SearchedOptions
        label="Search currencies"
        whenEmpty="No currency matches. Try its three-letter code."
        search={(typed) =>
          searchCurrencies(typed, first).map(({ code, name }) => ({ id: code, name: `${code} · ${name}` }))
        }
        value={value}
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
