import { budgetIdOf } from '@/lib/domain/budget';
import { livingId } from '@/lib/storage/queries/syncRecords';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Decimal, Id } from '@/types/basics';
import type { Core } from './core';

export const createBudgetService = ({ repository, clock }: Core) => ({
  /** Null takes the budget away. */
  set: (tripId: Id, categoryId: Id, amount: Decimal | null) =>
    repository.write(async (ledger) => {
      // A category can come back after its budget was deleted, and a deleted id is never used again.
      const id = await livingId(ledger, 'budgets', budgetIdOf(tripId, categoryId));
      const { homeCurrency: currency } = await requireTrip(ledger, tripId);
      await ledger.put('budgets', [{ id, tripId, categoryId, amount, currency, day: clock.now().day, homeRate: null }]);
    }),
});
