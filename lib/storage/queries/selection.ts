import type { Removal } from '@/lib/domain/expenses/removal';
import { originOf } from '@/lib/domain/sync/lineage';
import type { Id } from '@/types/basics';
import { IN_LIST, type Reader } from '../reader';
import { asTotalRows } from './expenses';
import { EMPTY_TOTAL, sumTotals } from './totals';

export async function removalOf(ledger: Reader, tripId: Id, ids: Id[]): Promise<Removal> {
  const list = [JSON.stringify(ids)];
  const totals = await sumTotals(ledger, 'tripId', asTotalRows(`id ${IN_LIST}`), list);
  const [photos] = await ledger.select<{ count: number }>(
    `SELECT COUNT(*) AS count FROM photos WHERE expenseId ${IN_LIST}`,
    list,
  );
  const refunds = await ledger.select<{ id: Id; refundOf: Id | null }>(
    "SELECT id, refundOf FROM expenses WHERE tripId = ? AND kind = 'refund'",
    [tripId],
  );
  const [chosen, origins] = [new Set(ids), new Set(ids.map(originOf))];
  const others = refunds.filter(({ id }) => !chosen.has(id));
  return {
    total: totals[tripId] ?? EMPTY_TOTAL,
    refunds: refunds.length - others.length,
    photos: photos?.count ?? 0,
    refundsLeft: others.filter(({ refundOf }) => refundOf && origins.has(originOf(refundOf))).length,
  };
}
