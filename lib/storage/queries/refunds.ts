import { originOf } from '@/lib/domain/sync/lineage';
import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { Reader } from '../reader';
import { livingId } from './syncRecords';

// An expense that a restore brought back has a new id, derived from the one that its refunds hold.

export interface Refunded {
  expense: Expense;
  /** Oldest first. */
  refunds: Expense[];
}

/** An expense with all its refunds. Null once it is deleted. */
export async function refundedExpense(ledger: Reader, id: Id): Promise<Refunded | null> {
  const expense = await ledger.get('expenses', await livingId(ledger, 'expenses', id));
  if (!expense) return null;
  const origin = originOf(expense.id);
  const candidates = await ledger.find(
    'expenses',
    `INDEXED BY refundsByTrip WHERE tripId = ? AND kind = 'refund' AND instr(refundOf, ?) = 1 ORDER BY occurredAt, id`,
    [expense.tripId, origin],
  );
  return { expense, refunds: candidates.filter(({ refundOf }) => originOf(refundOf ?? '') === origin) };
}

export async function refundCount(ledger: Reader, tripId: Id): Promise<number> {
  const sql = "SELECT COUNT(*) AS count FROM expenses WHERE tripId = ? AND kind = 'refund'";
  return (await ledger.select<{ count: number }>(sql, [tripId]))[0]?.count ?? 0;
}
