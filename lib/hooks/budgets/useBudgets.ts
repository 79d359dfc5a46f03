import { useMemo } from 'react';
import * as z from 'zod/mini';
import { portionsByCountry, portionsByMethod } from '@/lib/domain/budgets/breakdown';
import { budgeted, budgetLines, overallStatus, type Budgeted } from '@/lib/domain/budgets/budget';
import { typedAmountField } from '@/lib/domain/fields';
import { toTypedAmount } from '@/lib/domain/money/format';
import { useCountriesNear } from '@/lib/hooks/places/useCountriesNear';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useDraft } from '@/lib/hooks/shared/useDraft';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { useServices } from '@/lib/hooks/shared/useServices';
import { totalsByMethod, totalsByWhereabouts } from '@/lib/storage/queries/breakdown';
import { tripDays } from '@/lib/storage/queries/days';
import { totalsByCategory, tripTotal } from '@/lib/storage/queries/totals';
import type { Decimal, Id } from '@/types/basics';
import type { Trip } from '@/types/trip';

export function useBudgets(trip: Trip) {
  const { id: tripId, homeCurrency, startDate, endDate } = trip;
  const { data } = useLedgerQuery({
    key: ['budgets', tripId, homeCurrency],
    reads: ['categories', 'budgets', 'expenses'],
    async read(ledger) {
      const budgets = await ledger.list('budgets', tripId);
      const categories = await ledger.list('categories');
      const lines = budgetLines(categories, budgets, await totalsByCategory(ledger, tripId), homeCurrency);
      const total = await tripTotal(ledger, tripId);
      const whole = budgeted(budgets, null, total, homeCurrency);
      return { lines, whole, total, overall: overallStatus(lines), days: await tripDays(ledger, trip) };
    },
  });
  // The dates are no part of the key, so that the tab stays on screen while they change.
  return useMemo(() => data && { ...data, days: { ...data.days, startDate, endDate } }, [data, startDate, endDate]);
}

/** Read apart from the budgets, which show first: no running sum holds the countries. */
export function useBreakdown(tripId: Id) {
  const { data } = useLedgerQuery({
    key: ['breakdown', tripId],
    reads: ['expenses', 'paymentMethods'],
    read: async (ledger) => ({
      methods: portionsByMethod(await ledger.list('paymentMethods'), await totalsByMethod(ledger, tripId)),
      places: await totalsByWhereabouts(ledger, tripId),
    }),
  });
  const { countriesNear, isLoading } = useCountriesNear(data?.places ?? []);
  const countries = useMemo(
    () => (data && !isLoading ? portionsByCountry(data.places, countriesNear) : []),
    [data, isLoading, countriesNear],
  );
  const isAnyKnown = countries.some(({ filter }) => filter.by === 'country' && filter.country !== null);
  return { methods: data?.methods ?? [], countries: isAnyKnown ? countries : [] };
}

/** A null category is the whole trip. */
export function useBudgetForm(
  { id, homeCurrency }: Trip,
  categoryId: Id | null,
  { typed, status }: Budgeted,
  onSaved: () => void,
) {
  const { budgets } = useServices();
  const draft = useDraft({ amount: status ? toTypedAmount(status.budget, homeCurrency) : '' }, () =>
    z.object({ amount: typedAmountField(homeCurrency, { allowZero: true }) }),
  );
  const store = useAction((amount: Decimal | null) => budgets.set(id, categoryId, amount).then(onSaved));
  function save() {
    // Saving the converted figure untouched would replace what was typed.
    if (typed && !draft.isDirty) return onSaved();
    const valid = draft.check();
    if (valid) void store.run(valid.amount);
  }
  return { draft, save, clear: () => store.run(null) };
}
