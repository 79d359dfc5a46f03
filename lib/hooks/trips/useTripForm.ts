import { useState } from 'react';
import * as z from 'zod/mini';
import { budgetAtHome } from '@/lib/domain/budgets/budget';
import {
  currencyField,
  dayField,
  endsAfterStart,
  tripNameField,
  typedAmountField,
  unlessBlank,
} from '@/lib/domain/fields';
import { toTypedAmount } from '@/lib/domain/money/format';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useDraft } from '@/lib/hooks/shared/useDraft';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToday } from '@/lib/hooks/shared/useToday';
import { regionCurrency } from '@/lib/platform/region';
import type { TripInput } from '@/lib/services/trips/tripService';
import type { Decimal, Money } from '@/types/basics';
import type { Trip } from '@/types/trip';

/** A trip to edit, or what a new one starts with. */
export type TripFormSubject = Trip | Partial<TripInput>;

/** With the total budget as typed. */
type TripDraft = TripInput & { budget: string };

/** In the home currency, or as typed while it waits for a rate. */
const useTotalBudget = (trip: Trip | null) =>
  useLedgerQuery({
    key: ['totalBudget', trip?.id, trip?.homeCurrency],
    reads: ['budgets'],
    async read(ledger): Promise<Money | null> {
      const stored = trip && (await ledger.list('budgets', trip.id)).find(({ categoryId }) => categoryId === null);
      if (!trip || !stored?.amount) return null;
      const atHome = budgetAtHome(stored, trip.homeCurrency);
      return { amount: atHome ?? stored.amount, currency: atHome ? trip.homeCurrency : stored.currency };
    },
  }).data;

export function useTripForm(subject: TripFormSubject, onSaved: () => void) {
  const { trips, budgets } = useServices();
  const today = useToday();
  const trip = 'id' in subject ? subject : null;
  const stored = useTotalBudget(trip);
  const storedText = stored ? toTypedAmount(stored.amount, stored.currency) : '';
  const [homeChange, setHomeChange] = useState<{ input: TripInput; budget?: Decimal | null } | null>(null);

  // An untouched budget keeps its currency, and is converted if the trip gets another.
  const budgetCurrencyOf = ({ budget, homeCurrency }: TripDraft) =>
    stored && budget === storedText ? stored.currency : homeCurrency;

  const base: TripDraft = {
    name: subject.name ?? '',
    startDate: subject.startDate ?? today,
    endDate: subject.endDate ?? null,
    homeCurrency: subject.homeCurrency ?? regionCurrency() ?? 'USD',
    budget: storedText,
  };
  const draft = useDraft(base, (values) =>
    z
      .object({
        name: tripNameField,
        startDate: dayField,
        endDate: z.nullable(dayField),
        homeCurrency: currencyField,
        budget: unlessBlank(typedAmountField(budgetCurrencyOf(values), { allowZero: true })),
      })
      .check(endsAfterStart),
  );

  const save = useAction(
    async () => {
      const valid = draft.check();
      if (!valid) return;
      const { budget: amount, homeCurrency, ...changes } = valid;
      const input = { ...changes, homeCurrency };
      const budget = draft.changed.includes('budget') ? amount : undefined;
      if (trip && homeCurrency !== trip.homeCurrency) return setHomeChange({ input, budget });
      await (trip ? trips.edit(trip.id, changes, budget) : trips.add(input, budget));
      onSaved();
    },
    { failure: 'The trip could not be saved.', isInline: true },
  );

  const afterHomeChange = useAction(
    async () => {
      if (trip && homeChange?.budget !== undefined) await budgets.set(trip.id, null, homeChange.budget);
      onSaved();
    },
    { failure: 'The currency was changed, but the budget could not be saved.' },
  );

  return {
    trip,
    draft,
    save,
    budgetCurrency: budgetCurrencyOf(draft.values),
    homeChange: homeChange?.input,
    finishHomeChange: afterHomeChange.run,
    cancelHomeChange: () => setHomeChange(null),
  };
}
