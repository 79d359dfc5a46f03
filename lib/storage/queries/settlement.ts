import { settle, termsOf, type TripMoney } from '@/lib/domain/settlement/settle';
import type { Id } from '@/types/basics';
import type { Settlement } from '@/types/settlement';
import type { Reader } from '../reader';
import { tripExchanges, tripOutlays } from './cash';
import { expenseGroups, personalGroups } from './expenseGroups';
import { tripTotal } from './totals';
import { requireTrip, tripHasFund } from './trips';

const fundsCash = async (ledger: Reader, tripId: Id): Promise<TripMoney['fund']> =>
  (await tripHasFund(ledger, tripId))
    ? { outlays: await tripOutlays(ledger, tripId), exchanges: await tripExchanges(ledger, tripId) }
    : null;

/** In the order in which they were recorded. */
export const recordedHandovers = (ledger: Reader, tripId: Id) =>
  ledger.find('handovers', 'WHERE tripId = ? ORDER BY createdAt, rowid', [tripId]);

export async function tripMoney(ledger: Reader, tripId: Id): Promise<TripMoney> {
  const trip = await requireTrip(ledger, tripId);
  return {
    ...termsOf(trip),
    people: await ledger.list('people', tripId),
    total: await tripTotal(ledger, tripId),
    handovers: await recordedHandovers(ledger, tripId),
    fund: await fundsCash(ledger, tripId),
    groups: await expenseGroups(ledger, tripId),
    personal: trip.settlesBy === 'dues' ? await personalGroups(ledger, tripId) : [],
  };
}

/** The one result that every screen reads. */
export const tripSettlement = async (ledger: Reader, tripId: Id): Promise<Settlement> =>
  settle(await tripMoney(ledger, tripId));

export async function hasHandoversCsv(ledger: Reader, tripId: Id): Promise<boolean> {
  const rows = await ledger.select(
    `SELECT 1 FROM trips WHERE id = ? AND (settlesBy = 'dues'
       OR EXISTS (SELECT 1 FROM handovers WHERE tripId = trips.id)
       OR EXISTS (SELECT 1 FROM exchanges WHERE tripId = trips.id))`,
    [tripId],
  );
  return rows.length > 0;
}
