import { SenderField } from '@/components/FundScreen/SenderField';
import { Button } from '@/components/Shared/Button';
import { TextField } from '@/components/Shared/Field';
import { FormSheet } from '@/components/Shared/FormSheet';
import { Notice } from '@/components/Shared/Notice';
import { useFirstPageForm } from '@/lib/hooks/people/useTermsForms';
import { useSheet, type AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { Trip } from '@/types/trip';
import { useStyles } from './style';
import { Tile } from './Tile';

function FirstPageSheet({ control, trip }: { control: AnySheetControl; trip: Trip }) {
  const { draft, save } = useFirstPageForm(trip, control);
  const { values, errors, set } = draft;
  const footer = <Button label="Save" isBusy={save.isBusy} onPress={save.run} />;
  return (
    <FormSheet control={control} title="The book’s first page" isDirty={draft.isDirty} footer={footer}>
      <Notice tone="bad" message={save.error} />
      <SenderField
        value={values.organisation}
        error={errors.organisation}
        onChangeText={(organisation) => set({ organisation })}
      />
      <TextField
        label="Treasurer’s remarks"
        placeholder="What the committee should know"
        multiline
        value={values.remarks}
        error={errors.remarks}
        onChangeText={(remarks) => set({ remarks })}
        style={useStyles().remarksField}
      />
    </FormSheet>
  );
}

export function RemarksTile({ trip }: { trip: Trip }) {
  const editing = useSheet();
  return (
    <>
      <Tile title="Remarks" detail="For the book" onPress={editing.open} />
      {editing.phase !== 'closed' && <FirstPageSheet control={editing} trip={trip} />}
    </>
  );
}
