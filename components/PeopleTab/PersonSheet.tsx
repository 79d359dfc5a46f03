import { AmountField } from '@/components/Shared/AmountField';
import { AppText } from '@/components/Shared/AppText';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { DayField } from '@/components/Shared/DayField';
import { FieldRow, TextField } from '@/components/Shared/Field';
import { FormSheet } from '@/components/Shared/FormSheet';
import { CheckRow } from '@/components/Shared/ListRow';
import { Notice } from '@/components/Shared/Notice';
import { duesHint } from '@/lib/domain/settlement/duesWording';
import { owesDues, typedDues } from '@/lib/domain/settlement/forms';
import { usePersonForm } from '@/lib/hooks/people/usePersonForm';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { Person } from '@/types/people';
import type { Trip } from '@/types/trip';
import { RemovePersonSheet } from './RemovePersonSheet';

const DATES = [
  { name: 'joinedOn', label: 'First day', placeholder: 'From the start' },
  { name: 'leftOn', label: 'Last day', placeholder: 'To the end' },
] as const;

interface Props {
  control: AnySheetControl;
  trip: Trip;
  person: Person;
  people: Person[];
}

export function PersonSheet({ control, trip, person, people }: Props) {
  const form = usePersonForm(trip, person, people, control);
  const { draft, save, removal, putBack } = form;
  const { values, errors, set } = draft;
  const home = trip.homeCurrency;
  const footer = (
    <ButtonRow>
      <Button kind="danger" label="Remove" onPress={removal.open} />
      <Button label="Save" isBusy={save.isBusy} onPress={save.run} />
    </ButtonRow>
  );
  return (
    <FormSheet control={control} title="Edit person" isDirty={draft.isDirty} footer={footer}>
      <Notice tone="bad" message={save.error} />
      {person.isRemoved && (
        <Notice message="Removed from the trip. They stay in the table for money that they paid, handed over or received.">
          <Button kind="quiet" label="Put back on the trip" isBusy={putBack.isBusy} onPress={putBack.run} />
        </Notice>
      )}
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => set({ name })}
        onSubmitEditing={() => save.run()}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CheckRow
        title="This is me"
        detail="For “I paid” and “just me”"
        isChecked={values.isMe}
        onChange={(isMe) => set({ isMe })}
      />
      {owesDues(person, trip) && (
        <AmountField
          label={`Their dues, in ${home}`}
          placeholder={typedDues(trip.dues, home)}
          value={values.dues}
          error={errors.dues}
          hint={duesHint(person.dues, home, 'Leave it empty for the team’s dues, or type 0 for none.')}
          currency={home}
          onChangeText={(dues) => set({ dues })}
        />
      )}
      <FieldRow>
        {DATES.map(({ name, ...words }) => (
          <DayField
            key={name}
            {...words}
            value={values[name]}
            near={trip.startDate}
            error={errors[name]}
            onChange={(day) => set({ [name]: day })}
            onClear={() => set({ [name]: null })}
          />
        ))}
      </FieldRow>
      <AppText variant="caption">
        On other days, “everyone” leaves them out. Expenses that are already entered stay as they are.
      </AppText>
      {removal.phase !== 'closed' && (
        <RemovePersonSheet person={person} home={home} form={form} onRemoved={() => control.close()} />
      )}
    </FormSheet>
  );
}
