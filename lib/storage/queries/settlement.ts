import { settle, type TripMoney } from '@/lib/domain/settlement/settle';
import type { Id } from '@/types/basics';
import type { Settlement } from '@/types/settlement';
import type { Reader } from '../reader';
import { tripExchanges, tripOutlays } from './cash';
import { expenseGroups } from './expenseGroups';
import { tripTotal } from './totals';
import { requireTrip, tripHasFund } from './trips';

const fundsCash = async (ledger: Reader, tripId: Id): Promise<TripMoney['fund']> =>
  (await tripHasFund(ledger, tripId))
    ? { outlays: await tripOutlays(ledger, tripId), exchanges: await tripExchanges(ledger, tripId) }
    : null;

export const tripMoney = async (ledger: Reader, tripId: Id): Promise<TripMoney> => ({
  homeCurrency: (await requireTrip(ledger, tripId)).homeCurrency,
  people: await ledger.list('people', tripId),
  total: await tripTotal(ledger, tripId),
  handovers: await ledger.find('handovers', 'WHERE tripId = ? ORDER BY createdAt, rowid', [tripId]),
  fund: await fundsCash(ledger, tripId),
  groups: await expenseGroups(ledger, tripId),
});

/** The one result that every screen and the book read. */
export const tripSettlement = async (ledger: Reader, tripId: Id): Promise<Settlement> =>
  settle(await tripMoney(ledger, tripId));
