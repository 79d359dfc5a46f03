import { settle, type TripMoney } from '@/lib/domain/settlement/settle';
import type { ExpenseGroup } from '@/lib/domain/settlement/spending';
import { FINE_PER_THOUSANDTH } from '@/lib/domain/settlement/units';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Shares } from '@/types/people';
import type { Settlement } from '@/types/settlement';
import type { Reader } from '../reader';
import { exactSum, readSum, tripTotal } from './totals';
import { requireTrip, tripHasFund } from './trips';

type GroupRow = [payerId: Id | null, shares: Shares, count: number, sum: string | null];

function fineSum(sum: string): bigint {
  const [units = 0, thousandths = 0] = sum.split(':');
  return (BigInt(units) * 1000n + BigInt(thousandths)) * FINE_PER_THOUSANDTH;
}

// The groups travel as one JSON text, because rows cross slowly from the database's thread.
async function expenseGroups(ledger: Reader, tripId: Id): Promise<ExpenseGroup[]> {
  const [row] = await ledger.select<{ groups: string | null }>(
    `SELECT group_concat(line) AS groups FROM (
       SELECT '[' || json_quote(payerId) || ',' || shares || ',' || COUNT(*) || ','
         || json_quote(${exactSum('convertedAmount')}) || ']' AS line
       FROM expenses WHERE tripId = ? GROUP BY payerId, shares, convertedAmount IS NULL)`,
    [tripId],
  );
  return (JSON.parse(`[${row?.groups ?? ''}]`) as GroupRow[]).map(([payerId, shares, count, sum]) => ({
    payerId,
    shares,
    count,
    amount: sum === null ? null : fineSum(sum),
  }));
}

async function fundSpending(ledger: Reader, tripId: Id): Promise<TripMoney['fund']> {
  if (!(await tripHasFund(ledger, tripId))) return null;
  const rows = await ledger.select<{ currency: CurrencyCode; sum: string; unconverted: number }>(
    `SELECT currency, ${exactSum('amount')} AS sum, SUM(convertedAmount IS NULL) AS unconverted
     FROM expenses WHERE tripId = ? AND payerId = 'fund' GROUP BY currency`,
    [tripId],
  );
  return {
    spent: rows.map(({ currency, sum }) => ({ currency, amount: readSum(sum) })),
    unconvertedCount: rows.reduce((count, { unconverted }) => count + unconverted, 0),
    exchanges: await ledger.find('exchanges', 'WHERE tripId = ? ORDER BY day, rowid', [tripId]),
  };
}

export const tripMoney = async (ledger: Reader, tripId: Id): Promise<TripMoney> => ({
  homeCurrency: (await requireTrip(ledger, tripId)).homeCurrency,
  people: await ledger.list('people', tripId),
  groups: await expenseGroups(ledger, tripId),
  total: await tripTotal(ledger, tripId),
  handovers: await ledger.find('handovers', 'WHERE tripId = ? ORDER BY createdAt, rowid', [tripId]),
  fund: await fundSpending(ledger, tripId),
});

/** The one result that every screen and the book read. */
export const tripSettlement = async (ledger: Reader, tripId: Id): Promise<Settlement> =>
  settle(await tripMoney(ledger, tripId));
