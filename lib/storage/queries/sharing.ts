import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import { IN_LIST, type Reader } from '../reader';

// The plus keeps SQLite on the primary key: by the trip's index it would walk every expense for each chunk.
export const expensesById = (ledger: Reader, tripId: Id, ids: Id[]): Promise<Expense[]> =>
  ledger.find('expenses', `WHERE id ${IN_LIST} AND +tripId = ?`, [JSON.stringify(ids), tripId]);
