import { useState } from 'react';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { OptionField } from '@/components/Shared/OptionField';
import { countOf } from '@/lib/domain/text';
import { useListUsage } from '@/lib/hooks/useListForms';
import type { AnySheetControl } from '@/lib/hooks/useSheet';
import type { ListField } from '@/lib/storage/queries/lists';
import type { Id } from '@/types/basics';

type Entry = { id: Id; name: string };

export interface Removal {
  field: ListField;
  entry: Entry;
  /** Those that could take over its expenses, and the likeliest of them. */
  others: Entry[];
  heirId: Id;
  onRemove: (id: Id, heirId: Id) => Promise<void>;
}

type Props = Removal & { control: AnySheetControl; onDone: () => void };

/** Confirms deleting a category or payment method, and asks where its expenses go. */
export function RemoveEntrySheet({ control, field, entry, others, onRemove, onDone, ...props }: Props) {
  const usage = useListUsage(field, entry.id);
  const [heirId, setHeirId] = useState(props.heirId);
  if (!usage) return null;
  const expenses =
    usage.expenses > 0 ? `It is on ${countOf(usage.expenses, 'expense')}, which will be kept.` : 'No expense uses it.';
  const budgets = usage.budgets > 0 ? ` Its budget on ${countOf(usage.budgets, 'trip')} goes with it.` : '';
  return (
    <ConfirmSheet
      control={control}
      title={`Delete “${entry.name}”?`}
      message={expenses + budgets}
      confirmLabel="Delete"
      onConfirm={() => onRemove(entry.id, heirId)}
      onDone={onDone}
    >
      {usage.expenses > 0 && <OptionField label="Move them to" options={others} value={heirId} onChange={setHeirId} />}
    </ConfirmSheet>
  );
}
