import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { Reader } from '../reader';

/** The ids of the categories and payment methods that any other trip uses. */
export async function entriesUsedOutside(ledger: Reader, tripId: Id): Promise<Set<Id>> {
  const rows = await ledger.select<{ id: Id }>(
    `SELECT categoryId AS id FROM expenses WHERE tripId != ?
     UNION SELECT paymentMethodId FROM paidTotals WHERE tripId != ?
     UNION SELECT categoryId FROM budgets WHERE tripId != ? AND amount IS NOT NULL`,
    [tripId, tripId, tripId],
  );
  return new Set(rows.map(({ id }) => id));
}

/** The expenses of a trip whose category the user picked. */
export const lessonsIn = (ledger: Reader, tripId: Id) =>
  ledger.select<Pick<Expense, 'id' | 'categoryId' | 'categoryChosenAt'>>(
    'SELECT id, categoryId, categoryChosenAt FROM expenses WHERE tripId = ? AND categoryChosenAt IS NOT NULL',
    [tripId],
  );
