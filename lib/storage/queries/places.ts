import type { Stop } from '@/lib/domain/places/stops';
import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { Reader } from '../reader';
import { decodeRow, type Row } from '../records';
import { refundCount } from './refunds';
import { tripTotal } from './totals';

export interface TripRoute {
  /** In time order, numbered from 1. */
  stops: Stop[];
  unlocatedCount: number;
}

const STOP_FIELDS = 'id item placeName lat lng occurredAt utcOffset day amount currency homeCurrency'.split(' ');

/** Refunds are no part of it: many arrive at home, long after. */
export async function tripRoute(ledger: Reader, tripId: Id): Promise<TripRoute> {
  // As one JSON value: thousands of rows cross from the database's thread far faster that way.
  const [located] = await ledger.select<{ json: string }>(
    `SELECT json_group_array(json_object(${STOP_FIELDS.map((field) => `'${field}', ${field}`).join(', ')})
       ORDER BY occurredAt, createdAt, id) AS json
     FROM expenses WHERE tripId = ? AND lat IS NOT NULL AND lng IS NOT NULL AND kind = 'expense'`,
    [tripId],
  );
  const rows = JSON.parse(located?.json ?? '[]') as Row[];
  return {
    stops: rows.map((row, index) => ({ ...decodeRow<Omit<Stop, 'number'>>('expenses', row), number: index + 1 })),
    unlocatedCount: (await tripTotal(ledger, tripId)).count - (await refundCount(ledger, tripId)) - rows.length,
  };
}

/** The expense, as long as it has no place and nobody has set or cleared one since it was added. */
export async function expenseAwaitingPlace(ledger: Reader, id: Id): Promise<Expense | null> {
  const [expense] = await ledger.findStamped(
    'expenses',
    "WHERE id = ? AND kind = 'expense' AND lat IS NULL AND placeName IS NULL",
    [id],
  );
  return expense && expense.stamps.place === expense.stamps.origin ? expense : null;
}
