import { useState } from 'react';
import { CameraButton } from '@/components/Photos/CameraButton';
import { AppText } from '@/components/Shared/AppText';
import { Button, IconButton } from '@/components/Shared/Button';
import { ConfirmSheet, LeaveSheet } from '@/components/Shared/ConfirmSheet';
import { Notice } from '@/components/Shared/Notice';
import { Screen } from '@/components/Shared/Screen';
import { describeExpenseDeletion } from '@/lib/domain/entry/recorded';
import { useExpense, useRefunded } from '@/lib/hooks/expenses/queries';
import { useExpenseForm, type FormSubject } from '@/lib/hooks/expenses/useExpenseForm';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useSpokenDraft } from '@/lib/hooks/voice/useSpokenDraft';
import type { Id } from '@/types/basics';
import type { StackRoutes } from '@/types/routes';
import type { Trip } from '@/types/trip';
import { ExpenseFields } from './ExpenseFields';

export function ExpenseEditor({
  trip,
  expenseId,
  refundOf,
  entryId,
}: { trip: Trip } & Partial<StackRoutes['Expense']>) {
  if (entryId) return <FromSpoken trip={trip} entryId={entryId} />;
  const id = expenseId ?? refundOf;
  return id ? <FromSaved trip={trip} expenseId={id} isRefunded={!expenseId} /> : <Editor trip={trip} />;
}

function FromSpoken({ trip, entryId }: { trip: Trip; entryId: Id }) {
  const spoken = useSpokenDraft(entryId);
  if (spoken) return <Editor trip={trip} spoken={spoken} />;
  return <Screen title="New expense">{spoken === null && <Notice message="Go back to finish this entry." />}</Screen>;
}

function FromSaved({ trip, expenseId, isRefunded }: { trip: Trip; expenseId: Id; isRefunded: boolean }) {
  const stored = useExpense(expenseId);
  // The last version stays on screen while it closes after a delete.
  const [expense, setExpense] = useState(stored);
  if (stored && stored !== expense) setExpense(stored);
  if (expense) return isRefunded ? <Editor trip={trip} refunded={expense} /> : <Editor trip={trip} expense={expense} />;
  return <Screen title="Expense">{stored === null && <Notice message="This expense has been deleted." />}</Screen>;
}

const TITLES = { expense: 'Expense', refund: 'Refund' };

function Editor({ trip, ...subject }: { trip: Trip } & FormSubject) {
  const { expense, refunded } = subject;
  const { expenses } = useServices();
  const form = useExpenseForm(trip, subject);
  const { kind } = form.draft.values;
  const refundCount = useRefunded(expense?.id ?? null)?.refunds.length ?? 0;
  const deleting = useSheet();
  const { save, guard } = form;
  return (
    <Screen
      title={expense ? TITLES[kind] : `New ${kind}`}
      actions={
        expense && (
          <>
            <CameraButton expense={expense} />
            <IconButton kind="danger" label={`Delete ${kind}`} icon="trash-outline" onPress={deleting.open} />
          </>
        )
      }
      footer={
        <>
          <Notice tone="bad" message={save.error} />
          {Object.keys(form.draft.errors).length > 0 && (
            <AppText variant="caption" tone="bad" isCentered>
              Check what is marked in red.
            </AppText>
          )}
          <Button label="Save" isBusy={save.isBusy} onPress={save.run} />
        </>
      }
    >
      {form.isReady && <ExpenseFields trip={trip} expense={expense} refunded={refunded} form={form} />}
      <ConfirmSheet
        control={form.excess}
        title="Refund more than was paid?"
        message={form.excess.subject}
        confirmLabel="Save anyway"
        cancelLabel="Keep editing"
        onConfirm={form.store}
        onDone={guard.leave}
      />
      <LeaveSheet control={guard.question} onLeave={guard.leave} />
      {expense && (
        <ConfirmSheet
          control={deleting}
          {...describeExpenseDeletion(expense, refundCount)}
          confirmLabel="Delete"
          onConfirm={() => expenses.remove(expense.id)}
          onDone={guard.leave}
        />
      )}
    </Screen>
  );
}
