import { LIMITS } from '@/lib/constants/limits';
import { CASH_METHOD_ID } from '@/lib/constants/seeds';
import { Refusal } from '@/lib/domain/errors';
import { convertAt, isTooLarge } from '@/lib/domain/money/decimal';
import type { CurrencyCode, Day, Decimal } from '@/types/basics';
import type { Conversion, OwnRate, Priced, RateProblem, RateSource, RateTable, Spending } from '@/types/rates';
import type { CashRates } from './cashRates';
import { dayRate } from './dayRate';
import { isPlausibleRate, rateOf } from './rate';

/** All that the device knows about a trip's rates. */
export interface KnownRates {
  home: CurrencyCode;
  cash: CashRates;
  tables: Map<Day, RateTable>;
}

const unconverted = (homeCurrency: CurrencyCode, rateProblem: RateProblem | null): Conversion => ({
  homeCurrency,
  rate: null,
  rateDate: null,
  convertedAmount: null,
  rateStatus: rateProblem ? 'missing' : 'pending',
  rateSource: null,
  rateProvisional: false,
  rateProblem,
});

const CONVERSION_FIELDS = Object.keys(unconverted('', null)) as (keyof Conversion)[];

export const isSameConversion = (a: Conversion, b: Conversion): boolean =>
  CONVERSION_FIELDS.every((field) => a[field] === b[field]);

/** Whether an edit touches anything that the conversion depends on. */
export const isRepriced = (entry: Spending, previous: Spending): boolean =>
  (['amount', 'currency', 'day', 'paymentMethodId'] as const).some((field) => entry[field] !== previous[field]);

export const isCash = ({ paymentMethodId = CASH_METHOD_ID }: Spending): boolean => paymentMethodId === CASH_METHOD_ID;

export const hasOwnRate = ({ rateSource }: Conversion): boolean => rateSource === 'typed' || rateSource === 'charged';

type Basis = { rate: Decimal; rateSource: RateSource } & Partial<Conversion>;

function convertedBy(basis: Basis, { amount }: Spending, home: CurrencyCode): Conversion {
  const convertedAmount = basis.convertedAmount ?? convertAt(amount, basis.rate, home);
  if (isTooLarge(convertedAmount)) return unconverted(home, 'tooLarge');
  return { ...unconverted(home, null), ...basis, convertedAmount, rateStatus: 'ok' };
}

/** A rate stays with its entry for as long as both currencies do, and a fetched one for as long as the day does. */
function keptBasis(entry: Spending, home: CurrencyCode, previous: Priced | undefined): Basis | null {
  if (previous?.currency !== entry.currency || previous.homeCurrency !== home) return null;
  const { rate, rateSource, rateProvisional, convertedAmount } = previous;
  if (rate === null || rateSource === null) return null;
  const isMoved = previous.day !== entry.day;
  if (isMoved && !hasOwnRate(previous)) return null;
  const rateDate = isMoved ? entry.day : previous.rateDate;
  if (previous.amount === entry.amount) return { rate, rateDate, rateSource, rateProvisional, convertedAmount };
  // With another amount, the result is no longer a figure from the card's statement.
  return { rate, rateDate, rateProvisional, rateSource: rateSource === 'charged' ? 'typed' : rateSource };
}

function chooseBasis(entry: Spending, { home, cash, tables }: KnownRates, previous?: Priced): Basis | null {
  const kept = keptBasis(entry, home, previous);
  if (kept && previous && hasOwnRate(previous)) return kept;

  const cashRate = isCash(entry) ? cash.get(entry.currency) : undefined;
  if (cashRate) return { rate: cashRate, rateSource: 'exchanges' };

  const table = tables.get(entry.day);
  const fetched = kept?.rateSource === 'provider' ? kept : null;
  if (fetched && !(fetched.rateProvisional && table?.isFinal)) return fetched;

  const found = dayRate(table?.quotes, entry.currency, home);
  if (!found) return fetched;
  const rateProvisional = found.date < entry.day && !table?.isFinal;
  return { rate: found.rate, rateDate: found.date, rateSource: 'provider', rateProvisional };
}

/** The one rule for an entry's worth at home: its own rate, else the trip's cash rate, else the rate of its day. */
export function convert(entry: Spending, known: KnownRates, previous?: Priced): Conversion {
  const { home } = known;
  if (entry.currency === home) {
    return { ...unconverted(home, null), rate: '1', convertedAmount: entry.amount, rateStatus: 'same' };
  }
  const basis = chooseBasis(entry, known, previous);
  return basis ? convertedBy(basis, entry, home) : unconverted(home, null);
}

/** A stored entry's conversion brought up to date. `problem` is what came of asking for its day just now. */
export function review(stored: Priced & Spending, known: KnownRates, problem?: RateProblem): Conversion {
  const conversion = convert(stored, known, stored);
  if (conversion.rateStatus !== 'pending') return conversion;
  const stillStands = stored.homeCurrency === known.home && stored.rateProblem !== 'tooLarge';
  return unconverted(known.home, problem ?? (stillStands ? stored.rateProblem : null));
}

const tooLargeIn = (home: CurrencyCode): string =>
  `That is too large in ${home}: ${LIMITS.wholeDigits} digits at most after conversion.`;

export function refuseTooLarge(conversion: Conversion): Conversion {
  if (conversion.rateProblem === 'tooLarge') throw new Refusal(tooLargeIn(conversion.homeCurrency));
  return conversion;
}

const ownBasis = (own: OwnRate, { amount, day }: Spending): Basis =>
  own.source === 'typed'
    ? { rate: own.rate, rateSource: 'typed', rateDate: day }
    : { rate: rateOf(own.charged, amount), rateSource: 'charged', rateDate: day, convertedAmount: own.charged };

/** `convert` for a form, which can set an own rate, take it away (null) or leave that as it is (undefined). */
export function convertWith(
  own: OwnRate | null | undefined,
  entry: Spending,
  known: KnownRates,
  previous?: Priced,
): Conversion {
  if (own && entry.currency !== known.home) return convertedBy(ownBasis(own, entry), entry, known.home);
  return convert(entry, known, own === null && previous && hasOwnRate(previous) ? undefined : previous);
}

export function convertAtOwnRate(entry: Spending, home: CurrencyCode, own: OwnRate): Conversion {
  const basis = ownBasis(own, entry);
  if (!isPlausibleRate(basis.rate)) throw new Refusal('No currency has such a rate. Check the figure.');
  return refuseTooLarge(convertedBy(basis, entry, home));
}
