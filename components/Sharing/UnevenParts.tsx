import { AmountField } from '@/components/Shared/AmountField';
import { Button } from '@/components/Shared/Button';
import { FieldRow, TextField } from '@/components/Shared/Field';
import { Notice } from '@/components/Shared/Notice';
import { sumOf } from '@/lib/domain/money/decimal';
import { formatMoney } from '@/lib/domain/money/format';
import { leftToAssign, percentOf, UNFILLED, withRestSpread, type Split } from '@/lib/domain/sharing/split';
import { useTypedParts } from '@/lib/hooks/sharing/useTypedParts';
import type { CurrencyCode, Decimal, Money } from '@/types/basics';
import type { Person, Shares } from '@/types/people';

interface Props {
  sharers: Person[];
  split: Split;
  amount: Decimal | null;
  currency: CurrencyCode;
  home: CurrencyCode;
  onChange: (shares: Shares) => void;
}

function LeftToAssign({ split: { shares }, amount, currency, home, onChange }: Props & Money) {
  const left = leftToAssign(shares, amount);
  const figure = formatMoney(left.replace('-', ''), currency, home);
  const spread = withRestSpread(shares, { amount, currency });
  if (left === '0') return <Notice tone="good" icon="checkmark-circle-outline" message="Nothing left to assign" />;
  if (left.startsWith('-')) return <Notice tone="warning" message={`${figure} too much`} />;
  return (
    <Notice message={`${figure} left to assign`}>
      {spread && <Button kind="quiet" label="Divide the rest equally" onPress={() => onChange(spread)} />}
    </Notice>
  );
}

export function UnevenParts(props: Props) {
  const { sharers, split, amount, currency, onChange } = props;
  const fieldFor = useTypedParts(split, currency, onChange);
  const isExact = split.splitMode === 'amounts';
  const whole = sumOf(Object.values(split.shares));
  return (
    <>
      <FieldRow>
        {sharers.map(({ id, name }) => {
          const part = split.shares[id] ?? UNFILLED;
          return isExact ? (
            <AmountField
              key={id}
              label={`${name}’s part`}
              currency={currency}
              placeholder={currency}
              {...fieldFor(id)}
            />
          ) : (
            <TextField
              key={id}
              label={`${name}’s weight`}
              inputMode="decimal"
              selectTextOnFocus
              hint={part === UNFILLED ? null : percentOf(part, whole)}
              {...fieldFor(id)}
            />
          );
        })}
      </FieldRow>
      {isExact && amount !== null && <LeftToAssign {...props} amount={amount} />}
    </>
  );
}
