import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { formatMoney } from '@/lib/domain/money/format';
import { formatAtRate } from '@/lib/domain/rates/formatRate';
import { describeGiven, fateOf, typedRateOf, type TypedMoney } from '@/lib/domain/rates/givenRate';
import type { CurrencyCode } from '@/types/basics';
import type { GivenRate } from '@/types/rates';

interface Props {
  given: GivenRate;
  money: TypedMoney;
  home: CurrencyCode;
  /** Shown once a save has been held up by the question. */
  error?: string;
  onChange: (ownRate: GivenRate) => void;
}

/** Says what an edit of the amount or the currency does to an own rate, and asks where only the user can know. */
export function OwnRateNotice({ given, money, home, error, onChange }: Props) {
  const fate = fateOf(given, money, home);
  if (fate === 'lapses') return <Notice tone="warning" message={`${describeGiven(given)}. That no longer applies.`} />;
  const { amount, currency } = money;
  if (fate === 'holds' || given.source !== 'charged' || amount === null) return null;
  const rate = typedRateOf(given);
  return (
    <Notice
      tone={error ? 'bad' : 'warning'}
      message={`${describeGiven(given)}. ${error ?? 'Is the charge still the same?'}`}
    >
      <Button
        kind="quiet"
        label={`Keep ${formatMoney(given.charged, home)}`}
        onPress={() => onChange({ ...given, amount, currency })}
      />
      {currency === given.currency && (
        <Button
          kind="quiet"
          label={`Same rate: ${formatAtRate(amount, rate, home)}`}
          onPress={() => onChange({ source: 'typed', rate, amount, currency, homeCurrency: home })}
        />
      )}
    </Notice>
  );
}
