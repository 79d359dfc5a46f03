import { budgetIdOf } from '@/lib/domain/budgets/budget';
import type { Core } from '@/lib/services/core';
import { livingId } from '@/lib/storage/queries/syncRecords';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Writer } from '@/lib/storage/writer';
import type { Decimal, Id } from '@/types/basics';
import type { Budget } from '@/types/trip';

/** Stores a budget in the trip's home currency. */
export async function putBudget(ledger: Writer, budget: Pick<Budget, 'tripId' | 'categoryId' | 'amount' | 'day'>) {
  // A category can come back after its budget was deleted, and a deleted id is never used again.
  const id = await livingId(ledger, 'budgets', budgetIdOf(budget.tripId, budget.categoryId));
  const { homeCurrency: currency } = await requireTrip(ledger, budget.tripId);
  await ledger.put('budgets', [{ ...budget, id, currency, homeRate: null }]);
}

export const createBudgetService = ({ repository, clock }: Core) => ({
  /** A null category is the whole trip, and a null amount takes the budget away. */
  set: (tripId: Id, categoryId: Id | null, amount: Decimal | null) =>
    repository.write((ledger) => putBudget(ledger, { tripId, categoryId, amount, day: clock.now().day })),
});
