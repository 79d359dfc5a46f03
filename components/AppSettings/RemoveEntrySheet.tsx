import { useState } from 'react';
import { AppText } from '@/components/Shared/AppText';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { OptionField } from '@/components/Shared/OptionField';
import { isCashMethod } from '@/lib/domain/cash/methods';
import { countOf } from '@/lib/domain/text';
import { usePaymentMethods } from '@/lib/hooks/lists/queries';
import { useListUsage, useRepricedCount } from '@/lib/hooks/lists/useListForms';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { Id } from '@/types/basics';
import type { ListKind, PaymentMethod } from '@/types/lists';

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

function MethodChange({ entry, heir }: { entry: Entry; heir: PaymentMethod }) {
  const ratesKept = useRepricedCount(entry.id, heir) ?? 0;
  const [wasCash, isCash] = [entry, heir].map(isCashMethod);
  const sentences = [
    wasCash && !isCash && 'They will no longer count as cash spent.',
    isCash && !wasCash && 'They will count as cash spent.',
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
  const methods = usePaymentMethods();
  if (!usage) return null;
  const isUsed = usage.expenses > 0;
  const heirId = chosenId ?? (isUsed ? props.heirId : null);
  const heirMethod = kind === 'paymentMethods' && methods?.find(({ id }) => id === heirId);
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
      {heirMethod && <MethodChange entry={entry} heir={heirMethod} />}
    </ConfirmSheet>
  );
}
