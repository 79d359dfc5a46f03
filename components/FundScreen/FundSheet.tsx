import { AmountField } from '@/components/Shared/AmountField';
import { Button } from '@/components/Shared/Button';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Field, TextField } from '@/components/Shared/Field';
import { FormSheet } from '@/components/Shared/FormSheet';
import { Notice } from '@/components/Shared/Notice';
import { duesHint } from '@/lib/domain/settlement/duesWording';
import { FUND_NAME } from '@/lib/domain/settlement/parties';
import { useFundForm } from '@/lib/hooks/people/useTermsForms';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { Trip } from '@/types/trip';
import { SenderField } from './SenderField';

const WAYS: { settlesBy: Trip['settlesBy']; label: string; meaning: string }[] = [
  {
    settlesBy: 'shares',
    label: 'By shares',
    meaning: 'Each person bears their share of what was spent, and gets back the rest of what they put in.',
  },
  {
    settlesBy: 'dues',
    label: 'By dues',
    meaning:
      'Each person owes a set amount, and the fund bears the team’s expenses. What remains goes back to the sender, and a shortfall comes from it.',
  },
];

export function FundSheet({ control, trip }: { control: AnySheetControl; trip: Trip }) {
  const { draft, save } = useFundForm(trip, control);
  const { values, errors, set } = draft;
  const home = trip.homeCurrency;
  const footer = <Button label="Save" isBusy={save.isBusy} onPress={save.run} />;
  return (
    <FormSheet control={control} title="Fund, dues and sender" isDirty={draft.isDirty} footer={footer}>
      <Notice tone="bad" message={save.error} />
      <Field label="Settle" hint={WAYS.find(({ settlesBy }) => settlesBy === values.settlesBy)?.meaning}>
        <ChipRow>
          {WAYS.map(({ settlesBy, label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={settlesBy === values.settlesBy}
              onPress={() => set({ settlesBy })}
            />
          ))}
        </ChipRow>
      </Field>
      {values.settlesBy === 'dues' && (
        <AmountField
          label={`Dues each, in ${home}`}
          value={values.dues}
          error={errors.dues}
          hint={duesHint(trip.dues, home, 'For another amount, edit the person on the People tab.')}
          currency={home}
          onChangeText={(dues) => set({ dues })}
        />
      )}
      <SenderField
        value={values.organisation}
        error={errors.organisation}
        onChangeText={(organisation) => set({ organisation })}
      />
      <TextField
        label="Name of the fund"
        placeholder={FUND_NAME}
        value={values.fundName}
        error={errors.fundName}
        onChangeText={(fundName) => set({ fundName })}
      />
    </FormSheet>
  );
}
