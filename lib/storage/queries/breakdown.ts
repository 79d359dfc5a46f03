import type { Id } from '@/types/basics';
import type { Total } from '@/types/expense';
import { signed } from '../migrations/second/shownAmounts';
import type { Reader } from '../reader';
import { asTotalRows } from './expenses';
import { sumTotals } from './totals';
import { readWhereabouts, WHEREABOUTS } from './whereabouts';

const PAID_ROWS = `(SELECT paymentMethodId, currency, isConverted, count,
  ${signed('paidTotals', 'IIF(isConverted, 1000 * homeUnits + homeThousandths, 1000 * units + thousandths)')} AS amount
  FROM paidTotals WHERE tripId = ?)`;

export const totalsByMethod = (ledger: Reader, tripId: Id): Promise<Record<Id, Total>> =>
  sumTotals(ledger, 'paymentMethodId', PAID_ROWS, [tripId]);

/** Entries whose country is told from the same facts, of which `key` is made. */
export async function totalsByWhereabouts(ledger: Reader, tripId: Id) {
  const totals = await sumTotals(ledger, 'facts', asTotalRows('tripId = ?', `${WHEREABOUTS} AS facts`), [tripId]);
  return Object.entries(totals).map(([key, total]) => ({ ...readWhereabouts(key), key, total }));
}
