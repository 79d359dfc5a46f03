import { budgetIdOf } from '@/lib/domain/budget';
import type { Decimal, Id } from '@/types/basics';
import type { Core } from './core';

export const createBudgetService = ({ repository }: Core) => ({
  /** Null takes the budget away. */
  set: (tripId: Id, categoryId: Id, amount: Decimal | null) =>
    repository.write((ledger) =>
      ledger.put('budgets', [{ id: budgetIdOf(tripId, categoryId), tripId, categoryId, amount }]),
    ),
});
