import { CSV_EXPENSE_FIELDS } from '@/lib/domain/csv/expenseFields';
import type { CsvContext, CsvExpense } from '@/lib/domain/csv/expensesCsv';
import type { Id } from '@/types/basics';
import type { Trip } from '@/types/trip';
import { IN_LIST, type Reader } from '../reader';
import { decodeRow, type Row } from '../records';
import { cashMethodIds } from './cash';
import { readWhereabouts, WHEREABOUTS } from './whereabouts';

/** Oldest first. Pages are cut from this list, so an expense edited during the export is neither lost nor doubled. */
export async function expenseIdsInOrder(ledger: Reader, tripId: Id): Promise<Id[]> {
  const [row] = await ledger.select<{ ids: string }>(
    'SELECT json_group_array(id) AS ids FROM (SELECT id FROM expenses WHERE tripId = ? ORDER BY day, occurredAt, id)',
    [tripId],
  );
  return JSON.parse(row?.ids ?? '[]') as Id[];
}

/** The names are read in the same turn as the rows that refer to them. */
export async function csvPage(ledger: Reader, trip: Trip, ids: Id[]): Promise<[CsvExpense[], CsvContext]> {
  const rows = await ledger.select<Row>(
    `SELECT ${CSV_EXPENSE_FIELDS.join(', ')}, (SELECT COUNT(*) FROM photos WHERE expenseId = expenses.id) AS photoCount,
       ${WHEREABOUTS} AS whereabouts
     FROM expenses WHERE id ${IN_LIST} ORDER BY day, occurredAt, id`,
    [JSON.stringify(ids)],
  );
  const context = {
    trip,
    categories: await ledger.list('categories'),
    paymentMethods: await ledger.list('paymentMethods'),
    cashMethodIds: await cashMethodIds(ledger),
    people: await ledger.list('people', trip.id),
  };
  const expenses = rows.map((row) => ({
    ...decodeRow<CsvExpense>('expenses', row),
    whereabouts: readWhereabouts(String(row.whereabouts)),
  }));
  return [expenses, context];
}

/** Oldest first. */
export const tripsInOrder = (ledger: Reader): Promise<Trip[]> => ledger.find('trips', 'ORDER BY startDate, createdAt');
