import Big from 'big.js';
import { Refusal } from '@/lib/domain/errors';
import { inRealUnits, isTooLarge } from '@/lib/domain/money/decimal';
import type { DayRate } from '@/lib/domain/rates/dayRate';
import type { Core } from '@/lib/services/core';
import type { TripChanges } from '@/lib/services/trips';
import { dropFormerHomeFigures, ownRateIds, PRICED_KINDS } from '@/lib/storage/queries/rates';
import { requireTrip, tripContents, type TripContents } from '@/lib/storage/queries/trips';
import type { Reader } from '@/lib/storage/reader';
import type { CurrencyCode, Day, Id } from '@/types/basics';
import type { Trip } from '@/types/trip';
import { estimateRate } from './pricing';

/** What a change of home currency will do, for the user to agree to. */
export interface HomeChangePlan extends TripContents {
  ownRates: number;
  /** A budget has no day of its own, so it takes the latest rate known. Without one, budgets are cleared. */
  budgetRate: DayRate | null;
}

export async function planHomeChange(ledger: Reader, trip: Trip, currency: CurrencyCode, today: Day) {
  const plan: HomeChangePlan = {
    ...(await tripContents(ledger, trip.id)),
    ownRates: 0,
    budgetRate: await estimateRate(ledger, trip.homeCurrency, currency, today),
  };
  for (const kind of PRICED_KINDS) plan.ownRates += (await ownRateIds(ledger, kind, trip.id)).length;
  return plan;
}

/**
 * One transaction leaves nothing in the old currency, and stores the rest of the trip's form. The entries then get
 * their new rates like any that wait.
 */
export const changeHomeCurrency = (
  { repository, clock }: Core,
  tripId: Id,
  currency: CurrencyCode,
  alongside: TripChanges = {},
): Promise<void> =>
  repository.write(async (ledger) => {
    const trip = await requireTrip(ledger, tripId);
    await ledger.update('trips', [{ ...alongside, id: tripId }]);
    if (trip.homeCurrency === currency) return;
    const found = await estimateRate(ledger, trip.homeCurrency, currency, clock.now().day);
    const budgets = (await ledger.list('budgets', tripId)).map(({ id, amount }) => ({
      id,
      currency,
      amount: found && amount && inRealUnits(new Big(amount).times(found.rate), currency),
    }));
    if (budgets.some(({ amount }) => amount !== null && isTooLarge(amount))) {
      throw new Refusal(`A budget would be too large in ${currency}. Lower it first.`);
    }
    await ledger.update('trips', [{ id: tripId, homeCurrency: currency }]);
    await ledger.update('budgets', budgets);
    await dropFormerHomeFigures(ledger, tripId);
  });
