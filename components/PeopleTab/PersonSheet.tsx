import { AppText } from '@/components/Shared/AppText';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { DayField } from '@/components/Shared/DayField';
import { FieldRow, TextField } from '@/components/Shared/Field';
import { FormSheet } from '@/components/Shared/FormSheet';
import { CheckRow } from '@/components/Shared/ListRow';
import { Loading } from '@/components/Shared/Loading';
import { Notice } from '@/components/Shared/Notice';
import { formatDay } from '@/lib/domain/days';
import { describeRemoval } from '@/lib/domain/settlement/removal';
import { useRemovalEffect } from '@/lib/hooks/people/queries';
import { usePersonForm } from '@/lib/hooks/people/usePersonForm';
import type { AnySheetControl } from '@/lib/hooks/useSheet';
import type { Person } from '@/types/people';
import type { Trip } from '@/types/trip';

const DATES = [
  { name: 'joinedOn', label: 'First day', placeholder: 'From the start' },
  { name: 'leftOn', label: 'Last day', placeholder: 'To the end' },
] as const;

function RemovalEffects({ trip, person }: { trip: Trip; person: Person }) {
  const effect = useRemovalEffect(person);
  if (!effect) return <Loading />;
  return describeRemoval(effect, person.name, trip.homeCurrency).map((sentence) => (
    <AppText key={sentence}>{sentence}</AppText>
  ));
}

interface Props {
  control: AnySheetControl;
  trip: Trip;
  person: Person;
  people: Person[];
}

export function PersonSheet({ control, trip, person, people }: Props) {
  const { draft, save, removal, remove, lastDay, markAsLeft } = usePersonForm(trip, person, people, control);
  const { values, errors, set } = draft;
  const footer = (
    <ButtonRow>
      <Button kind="danger" label="Remove" onPress={removal.open} />
      <Button label="Save" isBusy={save.isBusy} onPress={save.run} />
    </ButtonRow>
  );
  return (
    <FormSheet control={control} title="Edit person" isDirty={draft.isDirty} footer={footer}>
      <Notice tone="bad" message={save.error} />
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
      <ConfirmSheet
        control={removal}
        title={`Remove ${person.name}?`}
        confirmLabel="Remove"
        onConfirm={remove}
        onDone={() => control.close()}
      >
        <RemovalEffects trip={trip} person={person} />
        <Notice
          message={`Removing cannot be undone. If they went home early, mark them as left: their last day is then ${formatDay(lastDay)}, and no figure changes.`}
        >
          <Button kind="quiet" label="Mark as left" isBusy={markAsLeft.isBusy} onPress={markAsLeft.run} />
        </Notice>
      </ConfirmSheet>
    </FormSheet>
  );
}
