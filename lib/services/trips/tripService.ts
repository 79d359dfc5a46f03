import { putBudget } from '@/lib/services/budgets/budgetService';
import type { Core } from '@/lib/services/core';
import type { Writer } from '@/lib/storage/writer';
import type { Decimal, Id, Instant } from '@/types/basics';
import type { Trip } from '@/types/trip';

export type TripInput = Pick<Trip, 'name' | 'startDate' | 'endDate' | 'homeCurrency'>;

/** The home currency is left out: changing it converts the whole trip again, which the rate service does. */
export type TripChanges = Partial<Omit<Trip, 'id' | 'homeCurrency' | 'createdAt' | 'updatedAt'>>;

export const newTrip = (id: Id, input: TripInput, now: Instant): Trip => ({
  id,
  isSample: false,
  mePersonId: null,
  shareWithEveryone: false,
  usualPayerId: null,
  usualPaymentMethodId: null,
  iPaidMeans: null,
  currencySettledIn: null,
  settlesBy: 'shares',
  dues: null,
  fundName: '',
  organisation: '',
  remarks: '',
  createdAt: now,
  updatedAt: now,
  ...input,
});

export function createTripService({ repository, clock, newId }: Core) {
  async function setTotalBudget(ledger: Writer, tripId: Id, amount: Decimal | null | undefined) {
    if (amount !== undefined) await putBudget(ledger, { tripId, categoryId: null, amount, day: clock.now().day });
  }

  return {
    add: (input: TripInput, totalBudget?: Decimal | null): Promise<Trip> =>
      repository.write(async (ledger) => {
        const trip = newTrip(newId(), input, ledger.now);
        await ledger.put('trips', [trip]);
        await setTotalBudget(ledger, trip.id, totalBudget);
        return trip;
      }),

    /** A null `totalBudget` takes it away. */
    edit: (id: Id, changes: TripChanges, totalBudget?: Decimal | null) =>
      repository.write(async (ledger) => {
        await ledger.update('trips', [{ ...changes, id }]);
        await setTotalBudget(ledger, id, totalBudget);
      }),

    remove: (id: Id) => repository.write((ledger) => ledger.remove('trips', [id])),
  };
}
