import type { ExpenseGroup } from '@/lib/domain/settlement/spending';
import { FINE_PER_THOUSANDTH } from '@/lib/domain/settlement/units';
import type { Id } from '@/types/basics';
import type { Shares } from '@/types/people';
import type { Reader } from '../reader';

type GroupRow = [payerId: Id | null, shares: Shares, count: number, sum: string | null];

function fineSum(sum: string) {
  const [units = 0, thousandths = 0] = sum.split(':');
  return (BigInt(units) * 1000n + BigInt(thousandths)) * FINE_PER_THOUSANDTH;
}

/** From running sums. They travel as one string, because rows cross slowly from the database's thread. */
export async function expenseGroups(ledger: Reader, tripId: Id): Promise<ExpenseGroup[]> {
  const [row] = await ledger.select<{ lines: string | null }>(
    `SELECT group_concat('[' || json_quote(NULLIF(payerId, '')) || ',' || shares || ',' || count || ','
       || json_quote(IIF(isConverted, units || ':' || thousandths, NULL)) || ']') AS lines
     FROM splitTotals WHERE tripId = ?`,
    [tripId],
  );
  const rows = JSON.parse(`[${row?.lines ?? ''}]`) as GroupRow[];
  return rows.map(([payerId, shares, count, sum]) => ({
    payerId,
    shares,
    count,
    amount: sum === null ? null : fineSum(sum),
  }));
}
