import type { Id, Instant } from '@/types/basics';
import type { Trip } from '@/types/trip';
import type { Core } from './core';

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

export const createTripService = ({ repository, newId }: Core) => ({
  add: (input: TripInput): Promise<Trip> =>
    repository.write(async (ledger) => {
      const trip = newTrip(newId(), input, ledger.now);
      await ledger.put('trips', [trip]);
      return trip;
    }),

  edit: (id: Id, changes: TripChanges) => repository.write((ledger) => ledger.update('trips', [{ ...changes, id }])),

  remove: (id: Id) => repository.write((ledger) => ledger.remove('trips', [id])),
});
