import type { CurrencyCode, Decimal, Id } from '@/types/basics';
import type { ListedExpense } from '@/types/expense';
import { shownAmountOf, totalledAmountOf } from '../migrations/second/shownAmounts';
import { IN_LIST, type Reader } from '../reader';
import { decodeRow, type Row } from '../records';
import { LISTED_COLUMNS } from './expenses';

export interface TripVersion {
  id: Id;
  /** Changes with every write to the trip. */
  version: number | null;
}

/** One trip, or all of them with the latest first. */
export const tripVersions = (ledger: Reader, tripId?: Id): Promise<TripVersion[]> =>
  ledger.select(
    `SELECT id, (SELECT version FROM scopeVersions WHERE scope = trips.id) AS version FROM trips
     WHERE id = COALESCE(?, id) ORDER BY startDate DESC, createdAt DESC`,
    [tripId ?? null],
  );

// Thousands of rows travel as one JSON value: a row at a time is many times slower.
async function selectPacked<Item>(ledger: Reader, sql: string, param: string): Promise<Item[]> {
  const [row] = await ledger.select<{ packed: string }>(sql, [param]);
  return JSON.parse(row?.packed ?? '[]') as Item[];
}

export const idsNewestFirst = (ledger: Reader, tripId: Id): Promise<Id[]> =>
  selectPacked(
    ledger,
    'SELECT json_group_array(id ORDER BY day DESC, occurredAt DESC, id DESC) AS packed FROM expenses WHERE tripId = ?',
    tripId,
  );

export type SearchRow = [
  id: Id,
  written: string,
  spoken: string | null,
  payerId: Id | null,
  sharerIds: Id[],
  amount: Decimal,
  currency: CurrencyCode,
  converted: Decimal | null,
  home: CurrencyCode,
  countedThousandths: string,
];

const asDecimal = (thousandths: string) =>
  `rtrim(rtrim((${thousandths} / 1000) || printf('.%03d', ${thousandths} % 1000), '0'), '.')`;

/** In no order. */
export const searchRows = (ledger: Reader, ids: Id[]): Promise<SearchRow[]> =>
  selectPacked(
    ledger,
    `SELECT json_group_array(json_array(id, item || ' ' || note || ' ' || COALESCE(placeName, ''), transcript, payerId,
       json((SELECT json_group_array(key) FROM json_each(shares))),
       ${asDecimal('amount')}, currency, ${asDecimal(shownAmountOf('expenses'))}, homeCurrency,
       CAST(${totalledAmountOf('expenses')} AS TEXT))) AS packed
     FROM expenses WHERE id ${IN_LIST}`,
    JSON.stringify(ids),
  );

/** In the order given. */
export async function listedExpenses(ledger: Reader, ids: Id[]): Promise<ListedExpense[]> {
  const rows = await ledger.select<Row>(`SELECT ${LISTED_COLUMNS} FROM expenses WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
  return rows
    .map((row) => decodeRow<ListedExpense>('expenses', row))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
