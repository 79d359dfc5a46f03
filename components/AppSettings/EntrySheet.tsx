import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { FormSheet } from '@/components/Shared/FormSheet';
import { Notice } from '@/components/Shared/Notice';
import { useSheet, type AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { RemoveEntrySheet, type Removal } from './RemoveEntrySheet';

interface Props {
  control: AnySheetControl;
  title: string;
  form: { draft: { isDirty: boolean }; save: { run: () => void; error: string | null } };
  /** Absent for an entry that is new or must stay. */
  removal: Removal | null;
  children: ReactNode;
}

/** The frame of the category form and the payment method form. */
export function EntrySheet({ control, title, form: { draft, save }, removal, children }: Props) {
  const removing = useSheet<Removal>();
  const footer = (
    <>
      <Notice tone="bad" message={save.error} />
      <ButtonRow>
        {removal && <Button kind="danger" label="Delete" onPress={() => removing.open(removal)} />}
        <Button label="Save" onPress={save.run} />
      </ButtonRow>
    </>
  );
  return (
    <FormSheet control={control} title={title} isDirty={draft.isDirty} footer={footer}>
      {children}
      {removing.subject && <RemoveEntrySheet {...removing.subject} control={removing} onDone={() => control.close()} />}
    </FormSheet>
  );
}
