import { successionsOf } from '@/lib/domain/lists';
import type { Id } from '@/types/basics';
import type { ListKind } from '@/types/lists';
import type { Reader } from '../reader';

export const LIST_FIELDS = { categories: 'categoryId', paymentMethods: 'paymentMethodId' } as const;

export const LIST_KINDS = Object.keys(LIST_FIELDS) as ListKind[];

/** With the removed ones, which `list` and `get` leave out. */
export const allEntries = <K extends ListKind>(ledger: Reader, kind: K) => ledger.find(kind, 'ORDER BY sortOrder, id');

/** Each with the removed categories that it replaced, whose words now mean it. */
export async function categoriesWithFormer(ledger: Reader) {
  const all = await allEntries(ledger, 'categories');
  const successions = successionsOf(all);
  const listed = all.some(({ removedAs }) => removedAs) ? await ledger.list('categories') : all;
  return listed.map((category) => ({
    ...category,
    formerly: all.filter(({ id }) => successions.get(id)?.heirId === category.id),
  }));
}

/** In every trip. */
export const expensesUsing = (ledger: Reader, kind: ListKind, id: Id, limit: number) =>
  ledger.find('expenses', `WHERE ${LIST_FIELDS[kind]} = ? LIMIT ${limit}`, [id]);

export async function countExpensesUsing(ledger: Reader, kind: ListKind, id: Id): Promise<number> {
  const sql = `SELECT COUNT(*) AS count FROM expenses WHERE ${LIST_FIELDS[kind]} = ?`;
  return (await ledger.select<{ count: number }>(sql, [id]))[0]?.count ?? 0;
}

/** Only in a trip with an exchange can the payment method decide an expense's rate. */
export const convertedBesideExchanges = (ledger: Reader, methodId: Id) =>
  ledger.find(
    'expenses',
    "WHERE paymentMethodId = ? AND rateStatus = 'ok' AND tripId IN (SELECT tripId FROM exchanges)",
    [methodId],
  );

export const budgetsOfCategory = (ledger: Reader, categoryId: Id) =>
  ledger.findStamped('budgets', 'WHERE categoryId = ? AND amount IS NOT NULL', [categoryId]);
