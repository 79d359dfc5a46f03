import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { Trip } from '@/types/trip';
import type { Whereabouts } from './context';

type Added = Pick<Expense, 'id' | 'tripId' | 'currency'>;

/** What a trip remembers from its entries, so that it is asked once. The latest entry's part can be taken back. */
export function createTripMemory() {
  let latest: { expenseId: Id; before: Partial<Trip> & { id: Id } } | null = null;

  async function remember(ledger: Writer, expenseId: Id, trip: Trip, changes: Partial<Trip>, background: boolean) {
    const replaced = Object.fromEntries(Object.entries(trip).filter(([field]) => field in changes));
    const earlier = latest?.expenseId === expenseId ? latest.before : {};
    latest = { expenseId, before: { ...replaced, ...earlier, id: trip.id } };
    await ledger.update('trips', [{ ...changes, id: trip.id }], { background });
  }

  return {
    async keepHabits(ledger: Writer, { id, tripId }: Added, habits: Partial<Trip>): Promise<void> {
      const trip = Object.keys(habits).length > 0 && (await ledger.get('trips', tripId));
      if (trip) await remember(ledger, id, trip, habits, false);
    },

    /** The question of the default currency closes with a trip's first entry, an answer, or an entry in local money. */
    async settleCurrency(ledger: Writer, added: Added, here: Whereabouts, wasAnswered: boolean): Promise<void> {
      const trip = await ledger.get('trips', added.tripId);
      if (!trip || here.country === null || here.country === trip.currencySettledIn) return;
      if (trip.currencySettledIn === null || wasAnswered || here.localCurrencies.includes(added.currency)) {
        await remember(ledger, added.id, trip, { currencySettledIn: here.country }, true);
      }
    },

    async forget(ledger: Writer, expenseId: Id): Promise<void> {
      if (latest?.expenseId === expenseId) await ledger.update('trips', [latest.before]);
    },
  };
}
