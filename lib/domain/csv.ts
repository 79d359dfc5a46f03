import Papa from 'papaparse';
import type { Id } from '@/types/basics';
import type { ListedExpense } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { countryOf } from './country';
import { timeOf } from './days';
import { asCounted } from './refunds';
import { partyName } from './settlement/parties';
import { sharersOf } from './sharing/describe';

export const CSV_EXPENSE_FIELDS = [
  'day',
  'item',
  'categoryId',
  'amount',
  'currency',
  'rate',
  'convertedAmount',
  'homeCurrency',
  'rateStatus',
  'paymentMethodId',
  'shares',
  'lat',
  'lng',
  'note',
  'occurredAt',
  'utcOffset',
  'kind',
  'payerId',
  'placeName',
  'country',
] as const;

export type CsvExpense = Pick<ListedExpense, (typeof CSV_EXPENSE_FIELDS)[number] | 'photoCount'>;

type Named = { id: Id; name: string };

export interface CsvContext {
  trip: Pick<Trip, 'name'>;
  categories: Named[];
  paymentMethods: Named[];
  people: Named[];
}

const nameIn = (list: Named[], wanted: Id) => list.find(({ id }) => id === wanted)?.name;

// Money is exact text, below zero for a refund, so that a column adds up.
const COLUMNS: Record<string, (expense: CsvExpense, context: CsvContext) => string | number | null | undefined> = {
  trip: (_, { trip }) => trip.name,
  date: ({ day }) => day,
  item: ({ item }) => item,
  category: ({ categoryId }, { categories }) => nameIn(categories, categoryId),
  amount: ({ amount }) => amount,
  currency: ({ currency }) => currency,
  rate: ({ rate }) => rate,
  converted: ({ convertedAmount }) => convertedAmount,
  'home currency': ({ homeCurrency }) => homeCurrency,
  'rate status': ({ rateStatus }) => rateStatus,
  payment: ({ paymentMethodId }, { paymentMethods }) => nameIn(paymentMethods, paymentMethodId),
  people: ({ shares }, { people }) =>
    sharersOf(shares, people)
      .map(({ name }) => name)
      .join('; '),
  latitude: ({ lat }) => lat,
  longitude: ({ lng }) => lng,
  'photo count': ({ photoCount }) => photoCount,
  note: ({ note }) => note,
  time: (expense) => timeOf(expense),
  kind: ({ kind }) => kind,
  payer: ({ payerId }, { people }) => payerId && partyName(payerId, people),
  place: ({ placeName }) => placeName,
  country: (expense) => countryOf(expense),
};

const LINE_END = '\r\n';

// Papa Parse's own pattern misses a formula with a line break. East Asian Excel also runs the full-width signs.
// A plain negative number is no formula.
const STARTS_A_FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r＝＋－＠]/;

const toLines = (rows: (string | number)[][]) =>
  rows.length === 0 ? '' : Papa.unparse(rows, { quotes: true, escapeFormulae: STARTS_A_FORMULA }) + LINE_END;

/** Without the byte-order mark, Excel does not read the file as UTF-8. */
export const CSV_HEADER = Papa.BYTE_ORDER_MARK + toLines([Object.keys(COLUMNS)]);

export function csvLines(expenses: CsvExpense[], context: CsvContext): string {
  const cells = Object.values(COLUMNS);
  return toLines(expenses.map(asCounted).map((expense) => cells.map((cell) => cell(expense, context) ?? '')));
}
