import { LIMITS } from '@/lib/constants/limits';
import { isCashMethod } from '@/lib/domain/cash/methods';
import { Refusal } from '@/lib/domain/errors';
import { convertAt, isTooLarge } from '@/lib/domain/money/decimal';
import type { CurrencyCode, Day, Decimal } from '@/types/basics';
import type { OwnerId } from '@/types/cash';
import type { PaymentMethod } from '@/types/lists';
import { FUND, OUTSIDE } from '@/types/people';
import type { Conversion, OwnRate, Priced, RateProblem, RateSource, RateTable, Spending } from '@/types/rates';
import { withFee } from './cardFee';
import type { OwnersRates } from './cashRates';
import { dayRate } from './dayRate';
import { isPlausibleRate, rateOf } from './rate';

/** All that the device knows about a trip's rates. */
export interface KnownRates {
  home: CurrencyCode;
  cash: OwnersRates;
  methods: PaymentMethod[];
  tables: Map<Day, RateTable>;
}

/** An entry as it is stored. */
export type Stored = Priced & Spending;

const unconverted = (homeCurrency: CurrencyCode, rateProblem: RateProblem | null): Conversion => ({
  homeCurrency,
  rate: null,
  rateDate: null,
  convertedAmount: null,
  rateStatus: rateProblem ? 'missing' : 'pending',
  rateSource: null,
  rateProvisional: false,
  rateProblem,
  cardFee: null,
});

const CONVERSION_FIELDS = Object.keys(unconverted('', null)) as (keyof Conversion)[];

export const isSameConversion = (a: Conversion, b: Conversion): boolean =>
  CONVERSION_FIELDS.every((field) => a[field] === b[field]);

/** Whose cash it was. A gift from outside is worth what the fund's own cash is. */
export const ownerOf = ({ payerId, fromId }: Pick<Spending, 'payerId' | 'fromId'>): OwnerId =>
  payerId ?? (fromId === OUTSIDE ? FUND : fromId) ?? null;

/** Whether an edit touches anything that the conversion depends on. */
export const isRepriced = (entry: Spending, previous: Spending): boolean =>
  (['amount', 'currency', 'day', 'paymentMethodId'] as const).some((field) => entry[field] !== previous[field]) ||
  ownerOf(entry) !== ownerOf(previous);

export const isCash = ({ paymentMethodId: id }: Spending, methods: PaymentMethod[]): boolean =>
  id === undefined || isCashMethod(methods.find((method) => method.id === id) ?? { id });

/** A fee stays with its entry for as long as the method and the currency do, so a new one reaches only later ones. */
function feeOf(entry: Spending, { home, methods }: KnownRates, previous?: Stored): Decimal | null {
  const { paymentMethodId, currency } = entry;
  if (previous?.currency === currency && previous.paymentMethodId === paymentMethodId) return previous.cardFee;
  if ((previous ?? entry).kind === 'refund' || currency === home || isCash(entry, methods)) return null;
  return methods.find(({ id }) => id === paymentMethodId)?.foreignFee ?? null;
}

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

/** A provider's rate that had one fee in it, with another. */
const atFee = (basis: Basis, from: Decimal | null, to: Decimal | null): Basis =>
  from === to ? basis : { ...basis, rate: withFee(basis.rate, to, from), convertedAmount: null };

function chooseBasis(entry: Spending, known: KnownRates, fee: Decimal | null, previous?: Priced): Basis | null {
  const { home, cash, methods, tables } = known;
  const kept = keptBasis(entry, home, previous);
  if (kept && previous && hasOwnRate(previous)) return kept;

  const cashRate = isCash(entry, methods) && cash(ownerOf(entry), entry.currency);
  if (cashRate) return { rate: cashRate, rateSource: 'exchanges' };

  const table = tables.get(entry.day);
  const fetched = kept?.rateSource === 'provider' ? atFee(kept, previous?.cardFee ?? null, fee) : null;
  if (fetched && !(fetched.rateProvisional && table?.isFinal)) return fetched;

  const found = dayRate(table?.quotes, entry.currency, home);
  if (!found) return fetched;
  const rateProvisional = found.date < entry.day && !table?.isFinal;
  return { rate: withFee(found.rate, fee), rateDate: found.date, rateSource: 'provider', rateProvisional };
}

function convertWithFee(entry: Spending, known: KnownRates, cardFee: Decimal | null, previous?: Priced): Conversion {
  const { home } = known;
  if (entry.currency === home) {
    return { ...unconverted(home, null), rate: '1', convertedAmount: entry.amount, rateStatus: 'same', cardFee };
  }
  const basis = chooseBasis(entry, known, cardFee, previous);
  return { ...(basis ? convertedBy(basis, entry, home) : unconverted(home, null)), cardFee };
}

/** The one rule for an entry's worth at home: its own rate, else its owner's cash rate, else the rate of its day. */
export const convert = (entry: Spending, known: KnownRates, previous?: Stored): Conversion =>
  convertWithFee(entry, known, feeOf(entry, known, previous), previous);

/** A stored entry's conversion brought up to date. `problem` is what came of asking for its day just now. */
export function review(stored: Stored, known: KnownRates, problem?: RateProblem): Conversion {
  const conversion = convert(stored, known, stored);
  if (conversion.rateStatus !== 'pending') return conversion;
  const stillStands = stored.homeCurrency === known.home && stored.rateProblem !== 'tooLarge';
  return { ...unconverted(known.home, problem ?? (stillStands ? stored.rateProblem : null)), cardFee: stored.cardFee };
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
  previous?: Stored,
): Conversion {
  const cardFee = feeOf(entry, known, previous);
  if (own && entry.currency !== known.home) return { ...convertedBy(ownBasis(own, entry), entry, known.home), cardFee };
  return convertWithFee(entry, known, cardFee, own === null && previous && hasOwnRate(previous) ? undefined : previous);
}

export function convertAtOwnRate(entry: Spending, home: CurrencyCode, own: OwnRate): Conversion {
  const basis = ownBasis(own, entry);
  if (!isPlausibleRate(basis.rate)) throw new Refusal('No currency has such a rate. Check the figure.');
  return refuseTooLarge(convertedBy(basis, entry, home));
}
