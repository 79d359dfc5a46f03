import type { Core } from '@/lib/services/core';
import type { TripChanges } from '@/lib/services/trips/tripService';
import { dropFormerHomeFigures, ownRateIds, PRICED_KINDS } from '@/lib/storage/queries/rates';
import { requireTrip, tripContents, type TripContents } from '@/lib/storage/queries/trips';
import type { Reader } from '@/lib/storage/reader';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Trip } from '@/types/trip';

/** What a change of home currency will do, for the user to agree to. */
export interface HomeChangePlan extends TripContents {
  ownRates: number;
}

export async function planHomeChange(ledger: Reader, trip: Trip) {
  const plan: HomeChangePlan = {
    ...(await tripContents(ledger, trip.id)),
    ownRates: 0,
  };
  for (const kind of PRICED_KINDS) plan.ownRates += (await ownRateIds(ledger, kind, trip.id)).length;
  return plan;
}

/**
 * One transaction leaves nothing in the old currency, and stores the rest of the trip's form. The entries and budgets
 * then get their new rates like any that wait.
 */
export const changeHomeCurrency = (
  { repository }: Core,
  tripId: Id,
  currency: CurrencyCode,
  alongside: TripChanges = {},
): Promise<void> =>
  repository.write(async (ledger) => {
    const trip = await requireTrip(ledger, tripId);
    await ledger.update('trips', [{ ...alongside, id: tripId }]);
    if (trip.homeCurrency === currency) return;
    await ledger.update('trips', [{ id: tripId, homeCurrency: currency }]);
    await dropFormerHomeFigures(ledger, tripId);
  });
