import { useState } from 'react';
import { CameraButton } from '@/components/Photos/CameraButton';
import { AppText } from '@/components/Shared/AppText';
import { Button, IconButton } from '@/components/Shared/Button';
import { ConfirmSheet, LeaveSheet } from '@/components/Shared/ConfirmSheet';
import { Notice } from '@/components/Shared/Notice';
import { Screen } from '@/components/Shared/Screen';
import { formatMoney } from '@/lib/domain/money/format';
import { useExpense } from '@/lib/hooks/queries/expenses';
import { useExpenseForm } from '@/lib/hooks/useExpenseForm';
import { useServices } from '@/lib/hooks/useServices';
import { useSheet } from '@/lib/hooks/useSheet';
import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { ExpenseFields } from './ExpenseFields';

export function ExpenseEditor({ trip, expenseId }: { trip: Trip; expenseId?: Id }) {
  return expenseId ? <SavedExpense trip={trip} expenseId={expenseId} /> : <Editor trip={trip} />;
}

function SavedExpense({ trip, expenseId }: { trip: Trip; expenseId: Id }) {
  const stored = useExpense(expenseId);
  // The last version stays on screen while it closes after a delete.
  const [expense, setExpense] = useState(stored);
  if (stored && stored !== expense) setExpense(stored);
  if (expense) return <Editor trip={trip} expense={expense} />;
  return <Screen title="Expense">{stored === null && <Notice message="This expense has been deleted." />}</Screen>;
}

function Editor({ trip, expense }: { trip: Trip; expense?: Expense }) {
  const { expenses } = useServices();
  const form = useExpenseForm(trip, expense);
  const deleting = useSheet();
  const { save, guard } = form;
  return (
    <Screen
      title={expense ? 'Expense' : 'New expense'}
      actions={
        expense && (
          <>
            <CameraButton expense={expense} />
            <IconButton kind="danger" label="Delete expense" icon="trash-outline" onPress={deleting.open} />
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
      {form.isReady && <ExpenseFields trip={trip} expense={expense} form={form} />}
      <LeaveSheet control={guard.question} onLeave={guard.leave} />
      {expense && (
        <ConfirmSheet
          control={deleting}
          title="Delete this expense?"
          message={`${expense.item}, ${formatMoney(expense.amount, expense.currency, trip.homeCurrency)}, and its photos will be gone for good.`}
          confirmLabel="Delete"
          onConfirm={() => expenses.remove(expense.id)}
          onDone={guard.leave}
        />
      )}
    </Screen>
  );
}
