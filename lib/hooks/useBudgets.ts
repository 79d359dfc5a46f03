import * as z from 'zod/mini';
import { budgetLines, overallStanding, type BudgetLine } from '@/lib/domain/budget';
import { typedAmountField } from '@/lib/domain/fields';
import { toTypedAmount } from '@/lib/domain/money/format';
import { totalsByCategory, tripTotal } from '@/lib/storage/queries/totals';
import type { Decimal } from '@/types/basics';
import type { Trip } from '@/types/trip';
import { useAction } from './useAction';
import { useDraft } from './useDraft';
import { useLedgerQuery } from './useLedgerQuery';
import { useServices } from './useServices';

export const useBudgets = ({ id: tripId, homeCurrency }: Trip) =>
  useLedgerQuery({
    key: ['budgets', tripId, homeCurrency],
    reads: ['categories', 'budgets', 'expenses'],
    async read(ledger) {
      const lines = budgetLines(
        await ledger.list('categories'),
        await ledger.list('budgets', tripId),
        await totalsByCategory(ledger, tripId),
        homeCurrency,
      );
      return { lines, overall: overallStanding(lines), total: await tripTotal(ledger, tripId) };
    },
  }).data;

export function useBudgetForm(
  { id, homeCurrency }: Trip,
  { category, typed, standing }: BudgetLine,
  onSaved: () => void,
) {
  const { budgets } = useServices();
  const draft = useDraft({ amount: standing ? toTypedAmount(standing.budget, homeCurrency) : '' }, () =>
    z.object({ amount: typedAmountField(homeCurrency, { allowZero: true }) }),
  );
  const store = useAction((amount: Decimal | null) => budgets.set(id, category.id, amount).then(onSaved));
  function save() {
    // Saving the converted figure untouched would replace what was typed.
    if (typed && !draft.isDirty) return onSaved();
    const valid = draft.check();
    if (valid) void store.run(valid.amount);
  }
  return { draft, save, clear: () => store.run(null) };
}
