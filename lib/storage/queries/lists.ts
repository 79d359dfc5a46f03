import type { Id } from '@/types/basics';
import type { Reader } from '../reader';

export type ListField = 'categoryId' | 'paymentMethodId';

/** In every trip. */
export const expenseIdsUsing = async (ledger: Reader, field: ListField, id: Id): Promise<Id[]> =>
  (await ledger.select<{ id: Id }>(`SELECT id FROM expenses WHERE ${field} = ?`, [id])).map((row) => row.id);

export const budgetsOfCategory = (ledger: Reader, categoryId: Id) =>
  ledger.find('budgets', 'WHERE categoryId = ? AND amount IS NOT NULL', [categoryId]);

export const itemsOfCategory = (ledger: Reader, categoryId: Id) =>
  ledger.find('itemCategories', 'WHERE categoryId = ?', [categoryId]);
