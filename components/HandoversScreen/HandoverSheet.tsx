import { Button, ButtonRow } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { FormSheet } from '@/components/Shared/FormSheet';
import { Notice } from '@/components/Shared/Notice';
import { describeHandoverDeletion } from '@/lib/domain/entry/recorded';
import { useHandoverForm, type HandoverSubject } from '@/lib/hooks/people/useHandoverForm';
import { useSheet, type AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { Person } from '@/types/people';
import type { Trip } from '@/types/trip';
import { HandoverFields } from './HandoverFields';

interface Props {
  control: AnySheetControl;
  trip: Trip;
  people: Person[];
  subject: HandoverSubject;
}

export function HandoverSheet({ control, trip, people, subject }: Props) {
  const form = useHandoverForm(trip, people, subject, control);
  const { draft, saved, save, remove } = form;
  const deleting = useSheet();
  const footer = (
    <>
      <Notice tone="bad" message={save.error} />
      <ButtonRow>
        {saved && <Button kind="danger" label="Delete" onPress={deleting.open} />}
        <Button label="Save" isBusy={save.isBusy} onPress={save.run} />
      </ButtonRow>
    </>
  );
  return (
    <FormSheet control={control} title={saved ? 'Edit record' : 'Record money'} isDirty={draft.isDirty} footer={footer}>
      <HandoverFields form={form} people={people} trip={trip} />
      {saved && (
        <ConfirmSheet
          control={deleting}
          {...describeHandoverDeletion([saved], people, trip)}
          confirmLabel="Delete"
          onConfirm={remove}
          onDone={() => control.close()}
        />
      )}
    </FormSheet>
  );
}
