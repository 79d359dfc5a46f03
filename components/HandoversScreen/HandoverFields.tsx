import { AmountField } from '@/components/Shared/AmountField';
import { AppText } from '@/components/Shared/AppText';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { CurrencyField } from '@/components/Shared/CurrencyField';
import { DayField } from '@/components/Shared/DayField';
import { FieldRow, TextField } from '@/components/Shared/Field';
import { OptionField } from '@/components/Shared/OptionField';
import { currentPeople } from '@/lib/domain/presence';
import { hasGiver, hasTaker } from '@/lib/domain/settlement/forms';
import type { HandoverKind } from '@/lib/domain/settlement/handovers';
import type { HandoverForm } from '@/lib/hooks/people/useHandoverForm';
import { OUTSIDE, type Person } from '@/types/people';
import type { Trip } from '@/types/trip';
import { Givers } from './Givers';

const KINDS: { kind: HandoverKind; label: string; meaning: string; byDues?: string }[] = [
  {
    kind: 'contribution',
    label: 'Into the fund',
    meaning: 'Someone puts their own money into the team fund.',
    byDues: 'Someone pays into the fund. It counts toward their dues.',
  },
  {
    kind: 'gift',
    label: 'Gift to the fund',
    meaning: 'Money from outside, such as a grant. It lowers the cost of what the fund pays for.',
    byDues: 'Money from outside the team, such as the sender’s advance or a donation.',
  },
  { kind: 'repayment', label: 'Repayment', meaning: 'One person gives money to another.' },
  {
    kind: 'refund',
    label: 'Out of the fund',
    meaning: 'The fund gives money to someone. What it buys is an expense instead.',
  },
  { kind: 'return', label: 'Return to the sender', meaning: 'The fund gives back money that the team did not spend.' },
];

export function HandoverFields({ form, people, trip }: { form: HandoverForm; people: Person[]; trip: Trip }) {
  const { values, errors, set } = form.draft;
  const { kind, giverIds } = values;
  const byDues = trip.settlesBy === 'dues';
  const chosen = KINDS.find((each) => each.kind === kind);
  const offered = KINDS.filter((each) => each.kind !== 'return' || byDues || form.saved?.toId === OUTSIDE);
  return (
    <>
      <ChipRow>
        {offered.map((each) => (
          <Chip
            key={each.kind}
            label={each.label}
            isSelected={each.kind === kind}
            onPress={() => form.chooseKind(each.kind)}
          />
        ))}
      </ChipRow>
      <AppText variant="caption">{(byDues && chosen?.byDues) || chosen?.meaning}</AppText>
      <FieldRow>
        <AmountField
          label={hasGiver(kind) && giverIds.length > 1 ? 'Amount each' : 'Amount'}
          value={values.amount}
          error={errors.amount}
          currency={values.currency}
          onChangeText={(amount) => set({ amount })}
        />
        <CurrencyField
          label="Currency"
          value={values.currency}
          likely={[trip.homeCurrency]}
          onChange={(currency) => set({ currency })}
        />
      </FieldRow>
      {!form.saved && kind === 'contribution' ? (
        <Givers
          trip={trip}
          people={currentPeople(people, giverIds)}
          value={giverIds}
          error={errors.giverIds}
          onChange={(ids) => set({ giverIds: ids })}
        />
      ) : (
        hasGiver(kind) && (
          <OptionField
            label="From"
            options={people}
            value={giverIds[0]}
            error={errors.giverIds}
            onChange={(id) => set({ giverIds: [id] })}
          />
        )
      )}
      {hasTaker(kind) && (
        <OptionField
          label="To"
          options={people}
          value={values.takerId}
          error={errors.takerId}
          onChange={(takerId) => set({ takerId })}
        />
      )}
      <FieldRow>
        <DayField label="Date" value={values.day} onChange={(day) => set({ day })} />
        <TextField
          label={kind === 'gift' ? 'Given by' : 'Note'}
          placeholder="Optional"
          value={values.note}
          error={errors.note}
          onChangeText={(note) => set({ note })}
        />
      </FieldRow>
    </>
  );
}
