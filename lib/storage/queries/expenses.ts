import type { CurrencyCode, Day, Id, Instant } from '@/types/basics';
import type { Expense, ExpenseFilter, ListedExpense, Total } from '@/types/expense';
import { totalledAmountOf } from '../migrations/second/shownAmounts';
import { IN_LIST, type Reader } from '../reader';
import { decodeRow, fieldsOf, type Row } from '../records';
import { EMPTY_TOTAL, sumTotals, totalsByDay } from './totals';
import { WHEREABOUTS } from './whereabouts';

export type ExpenseCursor = Pick<Expense, 'day' | 'occurredAt' | 'id'>;

export interface ExpensePage {
  expenses: ListedExpense[];
  /** Of the expenses that the filter lets through, for the days on this page. */
  dayTotals: Record<Day, Total>;
  next: ExpenseCursor | null;
}

const CONDITIONS: Record<ExpenseFilter['by'], string> = {
  all: 'true',
  noPhoto: "kind = 'expense' AND NOT EXISTS (SELECT 1 FROM photos WHERE expenseId = expenses.id)",
  rateMissing: 'convertedAmount IS NULL',
  unassigned: "shares = '{}'",
  noPayer: 'payerId IS NULL',
  category: 'categoryId = ?',
  method: 'paymentMethodId = ?',
  days: "COALESCE(spread ->> 'to', day) >= ? AND COALESCE(spread ->> 'from', day) <= ?",
  country: `${WHEREABOUTS} ${IN_LIST}`,
};

export const LISTED_COLUMNS = `${fieldsOf('expenses').join(', ')},
  (SELECT COUNT(*) FROM photos WHERE expenseId = expenses.id) AS photoCount`;

function paramsOf(filter: ExpenseFilter): string[] {
  if (filter.by === 'category') return [filter.categoryId];
  if (filter.by === 'method') return [filter.paymentMethodId];
  if (filter.by === 'days') return [filter.from ?? '0000-01-01', filter.to ?? '9999-12-31'];
  return filter.by === 'country' ? [JSON.stringify(filter.whereabouts)] : [];
}

const matching = (tripId: Id, filter: ExpenseFilter) => ({
  where: `tripId = ? AND ${CONDITIONS[filter.by]}`,
  params: [tripId, ...paramsOf(filter)],
});

/** Expenses in the shape of the running sums, for `sumTotals`. */
export const asTotalRows = (where: string, keys = 'tripId, day') =>
  `(SELECT ${keys}, currency, convertedAmount IS NOT NULL AS isConverted, 1 AS count,
    ${totalledAmountOf('expenses')} AS amount FROM expenses WHERE ${where})`;

/** A page of the list, newest first. */
export async function expensePage(
  ledger: Reader,
  tripId: Id,
  filter: ExpenseFilter,
  { after, size }: { after: ExpenseCursor | null; size: number },
): Promise<ExpensePage> {
  const { where, params } = matching(tripId, filter);
  const rows = await ledger.select<Row>(
    `SELECT ${LISTED_COLUMNS} FROM expenses WHERE ${where} ${after ? 'AND (day, occurredAt, id) < (?, ?, ?)' : ''}
     ORDER BY day DESC, occurredAt DESC, id DESC LIMIT ${size}`,
    after ? [...params, after.day, after.occurredAt, after.id] : params,
  );
  const expenses = rows.map((row) => decodeRow<ListedExpense>('expenses', row));
  const [first, last] = [expenses[0], expenses[expenses.length - 1]];
  if (!first || !last) return { expenses, dayTotals: {}, next: null };
  const dayTotals = await (filter.by === 'all'
    ? totalsByDay(ledger, tripId, last.day, first.day)
    : sumTotals(ledger, 'day', asTotalRows(`${where} AND day BETWEEN ? AND ?`), [...params, last.day, first.day]));
  const next = expenses.length < size ? null : { day: last.day, occurredAt: last.occurredAt, id: last.id };
  return { expenses, dayTotals, next };
}

export async function filteredTotal(ledger: Reader, tripId: Id, filter: ExpenseFilter): Promise<Total> {
  const { where, params } = matching(tripId, filter);
  return (await sumTotals(ledger, 'tripId', asTotalRows(where), params))[tripId] ?? EMPTY_TOTAL;
}

export async function filteredIds(ledger: Reader, tripId: Id, filter: ExpenseFilter): Promise<Id[]> {
  const { where, params } = matching(tripId, filter);
  return (await ledger.select<{ id: Id }>(`SELECT id FROM expenses WHERE ${where}`, params)).map(({ id }) => id);
}

export interface RecentChoices {
  /** Most recent first. */
  usedCurrencies: CurrencyCode[];
  lastPaymentMethodId: Id | null;
}

/** Read from the ledger, so that Undo takes a choice back. An entry dated ahead is not the latest. */
export async function recentChoices(ledger: Reader, tripId: Id, now: Instant): Promise<RecentChoices> {
  const rows = await ledger.select<{ currency: CurrencyCode; paymentMethodId: Id | null }>(
    `SELECT used.currency, latest.paymentMethodId
     FROM (SELECT DISTINCT currency FROM expenseTotals WHERE tripId = ?) AS used
     LEFT JOIN expenses AS latest ON latest.rowid = (
       SELECT rowid FROM expenses WHERE tripId = ? AND currency = used.currency AND kind = 'expense' AND occurredAt <= ?
       ORDER BY occurredAt DESC LIMIT 1)
     ORDER BY latest.occurredAt DESC, latest.rowid DESC`,
    [tripId, tripId, now],
  );
  return {
    usedCurrencies: rows.map(({ currency }) => currency),
    lastPaymentMethodId: rows[0]?.paymentMethodId ?? null,
  };
}
