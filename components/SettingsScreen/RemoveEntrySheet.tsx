import { useState } from 'react';
import { AppText } from '@/components/Shared/AppText';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { OptionField } from '@/components/Shared/OptionField';
import { CASH_METHOD_ID } from '@/lib/constants/seeds';
import { countOf } from '@/lib/domain/text';
import { useListUsage, useRatesKept } from '@/lib/hooks/useListForms';
import type { AnySheetControl } from '@/lib/hooks/useSheet';
import type { Id } from '@/types/basics';
import type { ListKind } from '@/types/lists';

type Entry = { id: Id; name: string };

export interface Removal {
  kind: ListKind;
  entry: Entry;
  /** Those that could take over its expenses, and the likeliest of them. */
  others: Entry[];
  heirId: Id;
  onRemove: (id: Id, heirId: Id | null) => Promise<void>;
}

type Props = Removal & { control: AnySheetControl; onDone: () => void };

const NO_HEIR = { id: null, name: 'Nothing' };

function MethodChange({ entry, heirId }: { entry: Entry; heirId: Id }) {
  const ratesKept = useRatesKept(entry.id, heirId) ?? 0;
  const sentences = [
    entry.id === CASH_METHOD_ID && 'They will no longer count as cash spent.',
    heirId === CASH_METHOD_ID && 'They will count as cash spent.',
    'No converted amount changes.',
    ratesKept > 0 &&
      `${countOf(ratesKept, 'expense keeps its rate as its', 'expenses keep their rates as their')} own.`,
  ];
  return <AppText variant="caption">{sentences.filter(Boolean).join(' ')}</AppText>;
}

/** Confirms deleting a category or payment method, and asks what replaces it. */
export function RemoveEntrySheet({ control, kind, entry, others, onRemove, onDone, ...props }: Props) {
  const usage = useListUsage(kind, entry.id);
  const [chosenId, setChosenId] = useState<Id | null>(null);
  if (!usage) return null;
  const isUsed = usage.expenses > 0;
  const heirId = chosenId ?? (isUsed ? props.heirId : null);
  const expenses = isUsed
    ? `It is on ${countOf(usage.expenses, 'expense')}, which will be kept.`
    : 'No expense uses it.';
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
      {(isUsed || kind === 'categories') && (
        <OptionField<Id | null>
          label={isUsed ? 'Move them to' : 'Replace it with'}
          hint={kind === 'categories' && heirId ? `What you say for ${entry.name} will go there too.` : undefined}
          options={isUsed ? others : [NO_HEIR, ...others]}
          value={heirId}
          onChange={setChosenId}
        />
      )}
      {kind === 'paymentMethods' && heirId && <MethodChange entry={entry} heirId={heirId} />}
    </ConfirmSheet>
  );
}
