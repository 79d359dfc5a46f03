import type { ExpenseGroup } from '@/lib/domain/settlement/spending';
import { FINE_PER_THOUSANDTH } from '@/lib/domain/settlement/units';
import type { Id } from '@/types/basics';
import type { Shares } from '@/types/people';
import { shownAmountOf, signed } from '../migrations/second/shownAmounts';
import type { Reader } from '../reader';
import { exactSum } from './totals';

type GroupRow = [payerId: Id | null, shares: Shares, count: number, sum: string | null];

function fineSum(sum: string) {
  const [units = 0, thousandths = 0] = sum.split(':');
  return (BigInt(units) * 1000n + BigInt(thousandths)) * FINE_PER_THOUSANDTH;
}

/** The groups travel as one string, because rows cross slowly from the database's thread. */
export async function expenseGroups(ledger: Reader, tripId: Id): Promise<ExpenseGroup[]> {
  const sum = exactSum(signed('expenses', shownAmountOf('expenses')));
  const [row] = await ledger.select<{ lines: string | null }>(
    `SELECT group_concat(line) AS lines FROM (
       SELECT '[' || json_quote(payerId) || ',' || shares || ',' || COUNT(*) || ',' || json_quote(${sum}) || ']' AS line
       FROM expenses WHERE tripId = ? GROUP BY payerId, shares, convertedAmount IS NULL)`,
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
