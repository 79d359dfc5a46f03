import type { Core } from '@/lib/services/core';
import type { TripChanges } from '@/lib/services/trips/tripService';
import { sampleEntries } from '@/lib/storage/queries/rates';
import { cachedTables } from '@/lib/storage/queries/ratesCache';
import type { CurrencyCode, Day, Id } from '@/types/basics';
import { createExchanges } from './exchanges';
import type { RateAdapters } from './fetchDay';
import { changeHomeCurrency } from './homeCurrency';
import { createOwnRates } from './ownRates';
import { createResolver } from './resolver';

export function createRateService(core: Core, adapters: RateAdapters) {
  const { repository, clock } = core;
  const resolver = createResolver(core, adapters);
  /** `allHomeOn` is the day on which the trip was found to need no rates. */
  let opened: { tripId: Id; allHomeOn?: Day } | undefined;

  async function fetchAhead() {
    const [trip, today] = [opened, clock.now().day];
    if (!trip || trip.allHomeOn === today) return;
    const isWanted = await repository.read(async (ledger) => {
      if ((await cachedTables(ledger, [today], [])).has(today)) return false;
      const samples = await sampleEntries(ledger, 'expenses', trip.tripId);
      if (samples.every(({ rateStatus }) => rateStatus === 'same')) trip.allHomeOn = today;
      return trip.allHomeOn !== today;
    });
    if (isWanted) await resolver.ask(today);
  }

  // Nothing depends on it: an entry that finds no table asks for its own.
  const tryFetchAhead = () => fetchAhead().catch(() => undefined);

  return {
    ...createOwnRates(core),
    ...createExchanges(core),
    changeHomeCurrency: (tripId: Id, currency: CurrencyCode, alongside?: TripChanges) =>
      changeHomeCurrency(core, tripId, currency, alongside),
    fetchDay: resolver.ask,
    whenIdle: resolver.whenIdle,

    /** Fetches today's table for a trip with foreign expenses, so that entries convert after the signal is gone. */
    openTrip(tripId: Id): Promise<void> {
      opened = { tripId };
      return tryFetchAhead();
    },

    start(): () => void {
      const stops = [resolver.start(), adapters.connectivity.onChanceToRetry(tryFetchAhead)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
