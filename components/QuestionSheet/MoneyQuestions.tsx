import { useEffect, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { AmountField } from '@/components/Shared/AmountField';
import { Button } from '@/components/Shared/Button';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { CurrencySheet } from '@/components/Shared/CurrencyField';
import { Field } from '@/components/Shared/Field';
import { currencyOf } from '@/lib/constants/currencies';
import { offeredPrices, withAmount, withAnswers, withPrice } from '@/lib/domain/entry/answers';
import { priceOf } from '@/lib/domain/entry/problems';
import { formatMoney } from '@/lib/domain/money/format';
import { SHEET_EXIT_MS, useSheet } from '@/lib/hooks/shared/useSheet';
import type { Asking } from '@/lib/hooks/voice/useQuestion';
import type { CurrencyCode } from '@/types/basics';
import { styles } from './style';

interface Props extends Asking {
  home: CurrencyCode;
  onCurrency: (currency: CurrencyCode) => void;
  onSubmit: () => void;
}

function PriceChips({ entry, revise, home }: Pick<Props, 'entry' | 'revise' | 'home'>) {
  const { prices, keepsAllPrices } = entry.answers;
  const chosen = priceOf(entry.answers);
  const offered = offeredPrices(entry);
  if (offered.length === 0) return null;
  return (
    <ChipRow>
      {offered.map((price) => (
        <Chip
          key={price.amount + price.currency}
          label={formatMoney(price.amount, price.currency, home)}
          isSelected={!keepsAllPrices && price.amount === chosen?.amount && price.currency === chosen.currency}
          onPress={() => revise((latest) => withPrice(latest, price))}
        />
      ))}
      {prices.length > 1 && (
        <Chip
          label={prices.length === 2 ? 'Keep both' : `Keep all ${prices.length}`}
          isSelected={keepsAllPrices}
          onPress={() => revise((latest) => withAnswers(latest, { keepsAllPrices: true }))}
        />
      )}
    </ChipRow>
  );
}

function AmountQuestion({ onPickCurrency, ...props }: Props & { onPickCurrency: () => void }) {
  const { entry, problems, revise, home, onSubmit } = props;
  const { typedAmount, currency, keepsAllPrices, exchange, handover } = entry.answers;
  const input = useRef<TextInput>(null);
  const [isMissing] = useState(typedAmount === '');

  // Android shows no keyboard for a field that takes the focus while its sheet is still arriving.
  useEffect(() => {
    if (!isMissing) return;
    const timer = setTimeout(() => input.current?.focus(), SHEET_EXIT_MS);
    return () => clearTimeout(timer);
  }, [isMissing]);

  if (keepsAllPrices) {
    return (
      <Field label="Expenses" error={problems.amount}>
        <PriceChips {...props} />
      </Field>
    );
  }
  return (
    <View style={styles.group}>
      <AmountField
        ref={input}
        label={exchange ? 'Amount received' : handover && handover.giverIds.length > 1 ? 'Amount each' : 'Amount'}
        value={typedAmount}
        placeholder="0"
        currency={currency ?? home}
        error={problems.amount}
        onChangeText={(text) => revise((latest) => withAmount(latest, text))}
        onSubmitEditing={() => onSubmit()}
        trailing={
          currency && (
            <Button kind="quiet" label={currency} aria-label={`In ${currency}, change`} onPress={onPickCurrency} />
          )
        }
      />
      <PriceChips {...props} />
    </View>
  );
}

export function MoneyQuestions(props: Props) {
  const { entry, asked, problems, home, onCurrency } = props;
  const { currency } = entry.answers;
  const picker = useSheet();
  const likely = [...new Set([...entry.heard.currency.options, ...(currency ? [currency] : [])])];
  return (
    <>
      {asked.includes('amount') && <AmountQuestion {...props} onPickCurrency={picker.open} />}
      {asked.includes('currency') && (
        <Field label="Currency" error={problems.currency}>
          <ChipRow>
            {likely.map((code) => (
              <Chip
                key={code}
                label={`${code} · ${currencyOf(code).name}`}
                isSelected={code === currency}
                onPress={() => onCurrency(code)}
              />
            ))}
            <Chip label="Another…" aria-label="Another currency" icon="search" onPress={picker.open} />
          </ChipRow>
        </Field>
      )}
      <CurrencySheet control={picker} value={currency} likely={[...likely, home]} onChange={onCurrency} />
    </>
  );
}
