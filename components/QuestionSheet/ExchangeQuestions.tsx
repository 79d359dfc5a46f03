import { AmountField } from '@/components/Shared/AmountField';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { CurrencyField } from '@/components/Shared/CurrencyField';
import { Field, FieldRow } from '@/components/Shared/Field';
import { usePayerOptions } from '@/components/Sharing/PayerPicker';
import { likeliestFirst, withAnswers } from '@/lib/domain/entry/answers';
import type { Asking } from '@/lib/hooks/voice/useQuestion';
import type { Answers } from '@/types/entry';
import type { Trip } from '@/types/trip';

type Sides = NonNullable<Answers['exchange']>;

export function OtherSumsQuestion({ problems, revise, trip, exchange }: Asking & { trip: Trip; exchange: Sides }) {
  const { isWithdrawal } = exchange;
  const set = (changes: Partial<Sides>) =>
    revise((latest) => withAnswers(latest, { exchange: { ...exchange, ...changes } }));
  const sum = (side: 'gave' | 'fee', label: string, placeholder: string) => (
    <FieldRow>
      <AmountField
        label={label}
        placeholder={placeholder}
        value={exchange[side].typed}
        currency={exchange[side].currency}
        error={problems[side]}
        onChangeText={(typed) => set({ [side]: { ...exchange[side], typed } })}
      />
      <CurrencyField
        label={`${label} in`}
        likely={[trip.homeCurrency, exchange.fee.currency]}
        value={exchange[side].currency}
        onChange={(currency) => set({ [side]: { ...exchange[side], currency } })}
      />
    </FieldRow>
  );
  return (
    <>
      {isWithdrawal ? sum('gave', 'Cost', 'Not known yet') : sum('gave', 'Given', '0')}
      {sum('fee', 'Fee', 'None')}
      <ChipRow>
        <Chip label="Withdrawal" isSelected={isWithdrawal} onPress={() => set({ isWithdrawal: true })} />
        <Chip label="Exchange" isSelected={!isWithdrawal} onPress={() => set({ isWithdrawal: false })} />
      </ChipRow>
    </>
  );
}

export function OwnerQuestion({ entry, problems, revise, trip }: Asking & { trip: Trip }) {
  const { payerId } = entry.answers;
  const owners = usePayerOptions(trip, payerId).flatMap(({ id, name }) => (id === null ? [] : { id, name }));
  if (owners.length === 0) return null;
  return (
    <Field label="Whose money" error={problems.people}>
      <ChipRow>
        {likeliestFirst(owners, entry.heard.payer.options).map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === payerId}
            onPress={() => revise((latest) => withAnswers(latest, { payerId: id }))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
