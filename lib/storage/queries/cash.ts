import { isCashMethod } from '@/lib/domain/cash/methods';
import type { CashBooks } from '@/lib/domain/cash/purse';
import { cashLeft } from '@/lib/domain/cash/purses';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Outlay } from '@/types/cash';
import type { Trip } from '@/types/trip';
import type { Reader } from '../reader';
import { allEntries } from './lists';
import { readSum } from './totals';
import { tripHasFund } from './trips';

interface PaidRow {
  payerId: Id | null;
  paymentMethodId: Id;
  currency: CurrencyCode;
  kind: string;
  count: number;
  sum: string;
  atHome: string | null;
}

export const cashMethodIds = async (ledger: Reader): Promise<Id[]> =>
  (await allEntries(ledger, 'paymentMethods')).filter(isCashMethod).map(({ id }) => id);

export async function tripOutlays(ledger: Reader, tripId: Id): Promise<Outlay[]> {
  const cashIds = await cashMethodIds(ledger);
  const rows = await ledger.select<PaidRow>(
    `SELECT NULLIF(payerId, '') AS payerId, paymentMethodId, currency, kind, count, units || ':' || thousandths AS sum,
       IIF(isConverted, homeUnits || ':' || homeThousandths, NULL) AS atHome
     FROM paidTotals WHERE tripId = ?`,
    [tripId],
  );
  return rows.map(({ paymentMethodId, kind, sum, atHome, ...row }) => ({
    ...row,
    isCash: cashIds.includes(paymentMethodId),
    isRefund: kind === 'refund',
    amount: readSum(sum),
    atHome: atHome && readSum(atHome),
  }));
}

/** Oldest first. */
export const tripExchanges = (ledger: Reader, tripId: Id) =>
  ledger.find('exchanges', 'WHERE tripId = ? ORDER BY day, rowid', [tripId]);

export const ownsExchange = async (ledger: Reader, personId: Id): Promise<boolean> =>
  (await ledger.select('SELECT 1 FROM exchanges WHERE ownerId = ? LIMIT 1', [personId])).length > 0;

/** No read here grows with the number of expenses. */
export async function tripCash(ledger: Reader, { id, homeCurrency, mePersonId }: Trip) {
  const books: CashBooks = {
    home: homeCurrency,
    exchanges: await tripExchanges(ledger, id),
    handovers: await ledger.list('handovers', id),
    outlays: await tripOutlays(ledger, id),
  };
  const people = await ledger.list('people', id);
  const hasFund = await tripHasFund(ledger, id);
  const holdings = cashLeft(books, { hasFund, personIds: people.map((person) => person.id), meId: mePersonId });
  return { books, people, hasFund, holdings };
}

export type TripCash = Awaited<ReturnType<typeof tripCash>>;
