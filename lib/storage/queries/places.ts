import type { Stop } from '@/lib/domain/map/stops';
import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { Reader } from '../reader';
import { tripTotal } from './totals';

export interface TripRoute {
  /** In time order, numbered from 1. */
  stops: Stop[];
  unlocatedCount: number;
}

export async function tripRoute(ledger: Reader, tripId: Id): Promise<TripRoute> {
  const rows = await ledger.select<Omit<Stop, 'number'>>(
    `SELECT id, item, placeName, lat, lng, occurredAt, utcOffset, day FROM expenses
     WHERE tripId = ? AND lat IS NOT NULL AND lng IS NOT NULL ORDER BY occurredAt, createdAt, id`,
    [tripId],
  );
  return {
    stops: rows.map((row, index) => ({ ...row, number: index + 1 })),
    unlocatedCount: (await tripTotal(ledger, tripId)).count - rows.length,
  };
}

/** The expense, as long as it has no place and nobody has set or cleared one since it was added. */
export async function expenseAwaitingPlace(ledger: Reader, id: Id): Promise<Expense | null> {
  const [expense] = await ledger.findStamped('expenses', 'WHERE id = ? AND lat IS NULL AND placeName IS NULL', [id]);
  return expense && expense.stamps.place === expense.stamps.origin ? expense : null;
}
