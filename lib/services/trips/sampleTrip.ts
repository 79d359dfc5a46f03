import { SAMPLE_BUDGETS, SAMPLE_EXPENSES, SAMPLE_PEOPLE } from '@/lib/constants/sampleTrip';
import { CASH_METHOD_ID, OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import { budgetIdOf } from '@/lib/domain/budgets/budget';
import { addDays, momentOn } from '@/lib/domain/days';
import { PLAIN_EXPENSE } from '@/lib/domain/expenses/refunds';
import { equalShares } from '@/lib/domain/presence';
import type { Core } from '@/lib/services/core';
import { priceEntry } from '@/lib/services/rates/pricing';
import type { Id } from '@/types/basics';
import { FUND } from '@/types/people';
import { newTrip } from './tripService';

const GUATEMALA_OFFSET = -6 * 60;

/** A small team's trip that fills every tab. Its quetzales convert by its own cash exchange, with no network. */
export const addSampleTrip = ({ repository, clock, newId }: Core): Promise<void> =>
  repository.write(async (ledger) => {
    const today = clock.now().day;
    const startDate = addDays(today, -3);
    const tripId = newId();
    const people = SAMPLE_PEOPLE.map((name, sortOrder) => ({
      id: newId(),
      tripId,
      name,
      joinedOn: null,
      leftOn: null,
      sortOrder,
    }));
    const mePersonId = people[0]?.id ?? null;
    const trip = {
      ...newTrip(
        tripId,
        { name: 'Sample: Guatemala', startDate, endDate: addDays(today, 6), homeCurrency: 'USD' },
        ledger.now,
      ),
      isSample: true,
      shareWithEveryone: true,
      usualPayerId: FUND,
      mePersonId,
    };
    await ledger.put('trips', [trip]);
    await ledger.put('people', people);
    await ledger.put('exchanges', [
      {
        id: newId(),
        tripId,
        day: startDate,
        gaveAmount: '500',
        gaveCurrency: 'USD',
        gotAmount: '3700',
        gotCurrency: 'GTQ',
        ownerId: FUND,
      },
    ]);

    const fresh = () => ({ id: newId(), tripId, note: '', createdAt: ledger.now, updatedAt: ledger.now });
    for (const { id: fromId } of people) {
      const entry = { amount: '200', currency: 'USD', ...momentOn(startDate, '08:00', GUATEMALA_OFFSET) };
      const conversion = await priceEntry(ledger, { trip, entry });
      await ledger.put('handovers', [{ ...fresh(), ...entry, ...conversion, fromId, toId: FUND, settles: false }]);
    }

    // The user may have deleted some of the seeded categories and payment methods.
    const categories = (await ledger.list('categories')).map(({ id }) => id);
    const methods = (await ledger.list('paymentMethods')).map(({ id }) => id);
    const methodOr = (id: Id) => (methods.includes(id) ? id : (methods[0] ?? id));
    for (const { daysAgo, time, categoryId, ...details } of SAMPLE_EXPENSES) {
      const isCash = details.currency !== trip.homeCurrency;
      const entry = {
        ...details,
        ...momentOn(addDays(today, -daysAgo), time, GUATEMALA_OFFSET),
        categoryId: categories.includes(categoryId) ? categoryId : OTHER_CATEGORY_ID,
        paymentMethodId: methodOr(isCash ? CASH_METHOD_ID : 'card'),
        payerId: isCash ? FUND : mePersonId,
        shares: equalShares(people.map(({ id }) => id)),
      };
      const conversion = await priceEntry(ledger, { trip, entry });
      await ledger.put('expenses', [
        {
          ...fresh(),
          ...PLAIN_EXPENSE,
          ...entry,
          ...conversion,
          splitMode: 'equal',
          source: 'manual',
          transcript: null,
          categoryChosenAt: null,
        },
      ]);
    }

    const budgets = Object.entries(SAMPLE_BUDGETS).filter(([categoryId]) => categories.includes(categoryId));
    await ledger.put(
      'budgets',
      budgets.map(([categoryId, amount]) => ({
        id: budgetIdOf(tripId, categoryId),
        tripId,
        categoryId,
        amount,
        currency: trip.homeCurrency,
        day: today,
        homeRate: null,
      })),
    );
  });
