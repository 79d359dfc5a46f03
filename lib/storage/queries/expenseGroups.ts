import type { ExpenseGroup } from '@/lib/domain/settlement/spending';
import { EXACT_PER_THOUSANDTH } from '@/lib/domain/settlement/units';
import type { Id } from '@/types/basics';
import type { Shares } from '@/types/people';
import { shownAmountOf, signed } from '../migrations/second/shownAmounts';
import type { Reader } from '../reader';

type GroupRow = [payerId: Id | null, shares: Shares, count: number, sum: string | null];

function exactSum(sum: string) {
  const [units = 0, thousandths = 0] = sum.split(':');
  return (BigInt(units) * 1000n + BigInt(thousandths)) * EXACT_PER_THOUSANDTH;
}

/** They travel as one string, because rows cross slowly from the database's thread. */
async function groupsIn(source: string, ledger: Reader, tripId: Id): Promise<ExpenseGroup[]> {
  const [row] = await ledger.select<{ lines: string | null }>(
    `SELECT group_concat('[' || json_quote(NULLIF(payerId, '')) || ',' || shares || ',' || count || ','
       || json_quote(IIF(isConverted, units || ':' || thousandths, NULL)) || ']') AS lines
     FROM ${source}`,
    [tripId],
  );
  const rows = JSON.parse(`[${row?.lines ?? ''}]`) as GroupRow[];
  return rows.map(([payerId, shares, count, sum]) => ({
    payerId,
    shares,
    count,
    amount: sum === null ? null : exactSum(sum),
  }));
}

/** From running sums. */
export const expenseGroups = (ledger: Reader, tripId: Id) => groupsIn('splitTotals WHERE tripId = ?', ledger, tripId);

const COUNTED = signed('expenses', shownAmountOf('expenses'));

const PERSONAL = `(SELECT payerId, shares, convertedAmount IS NOT NULL AS isConverted, COUNT(*) AS count,
    SUM(${COUNTED} / 1000) AS units, SUM(${COUNTED} % 1000) AS thousandths
  FROM expenses WHERE tripId = ? AND isPersonal GROUP BY 1, 2, 3)`;

/** The expenses marked personal, which have no running sums of their own. */
export const personalGroups = (ledger: Reader, tripId: Id) => groupsIn(PERSONAL, ledger, tripId);
