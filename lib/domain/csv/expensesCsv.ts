import Papa from 'papaparse';
import { countryOf, type CountriesNear, type Whereabouts } from '@/lib/domain/country';
import { timeOf } from '@/lib/domain/days';
import { asCounted } from '@/lib/domain/expenses/refunds';
import { shownAmount } from '@/lib/domain/money/decimal';
import { isBorneBySharers } from '@/lib/domain/settlement/dues';
import { partyName } from '@/lib/domain/settlement/parties';
import { sharersOf } from '@/lib/domain/sharing/describe';
import type { Id } from '@/types/basics';
import type { ListedExpense } from '@/types/expense';
import type { Trip } from '@/types/trip';
import type { CSV_EXPENSE_FIELDS } from './expenseFields';

export type CsvExpense = Pick<ListedExpense, (typeof CSV_EXPENSE_FIELDS)[number] | 'photoCount'> & {
  whereabouts: Whereabouts;
};

type Named = { id: Id; name: string };

export interface CsvContext {
  trip: Trip;
  cashMethodIds: Id[];
  categories: Named[];
  paymentMethods: Named[];
  people: Named[];
  countriesNear?: CountriesNear;
}

const nameIn = (list: Named[], wanted: Id) => list.find(({ id }) => id === wanted)?.name;

type Columns = Record<string, (expense: CsvExpense, context: CsvContext) => string | number | null | undefined>;

export const yesOrNo = (isSo: boolean): string => (isSo ? 'yes' : 'no');

// Money is exact text, below zero for a refund, so that a column adds up.
const ENTRY_COLUMNS: Columns = {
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
  payer: ({ payerId }, { people, trip }) => payerId && partyName(payerId, people, trip),
  place: ({ placeName }) => placeName,
  country: ({ whereabouts }, { countriesNear }) => countryOf(whereabouts, countriesNear),
};

/** What a spreadsheet needs besides to work out each balance. */
const BALANCE_COLUMNS: Columns = {
  weights: ({ shares }, { people }) =>
    sharersOf(shares, people)
      .map(({ id }) => shares[id])
      .join('; '),
  personal: (expense, { trip }) => (trip.settlesBy === 'dues' ? yesOrNo(isBorneBySharers(expense)) : null),
  cash: ({ paymentMethodId }, { cashMethodIds }) => yesOrNo(cashMethodIds.includes(paymentMethodId)),
  counted: (expense) => shownAmount(expense),
};

const COLUMNS = { ...ENTRY_COLUMNS, ...BALANCE_COLUMNS };

const LINE_END = '\r\n';

// Papa Parse's own pattern misses a formula with a line break. East Asian Excel also runs the full-width signs.
// A plain negative number is no formula.
const STARTS_A_FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r＝＋－＠]/;

export const toCsvLines = (rows: (string | number)[][]): string =>
  rows.length === 0 ? '' : Papa.unparse(rows, { quotes: true, escapeFormulae: STARTS_A_FORMULA }) + LINE_END;

/** Without the byte-order mark, Excel does not read the file as UTF-8. */
export const csvHeader = (names: readonly string[]): string => Papa.BYTE_ORDER_MARK + toCsvLines([[...names]]);

export const CSV_HEADER = csvHeader(Object.keys(COLUMNS));

export function csvLines(expenses: CsvExpense[], context: CsvContext): string {
  const cells = Object.values(COLUMNS);
  return toCsvLines(expenses.map(asCounted).map((expense) => cells.map((cell) => cell(expense, context) ?? '')));
}
