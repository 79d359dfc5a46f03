import type { CurrencyCode, Day, Decimal, Id, Instant, Moment, Money } from './basics';
import type { OwnerId } from './cash';
import type { ExpenseKind } from './expense';

export type RateStatus = 'ok' | 'pending' | 'missing' | 'same';

/** The provider's table, a typed rate, what the card charged, or the trip's cash exchanges. */
export type RateSource = 'provider' | 'typed' | 'charged' | 'exchanges';

/** Why an entry is unconverted. `tooLarge`: at its rate it would pass the largest amount that can be stored. */
export type RateProblem = 'offline' | 'unsupported' | 'failed' | 'tooLarge';

export interface Conversion {
  homeCurrency: CurrencyCode;
  /** Home units for one local unit. */
  rate: Decimal | null;
  rateDate: Day | null;
  /** Null exactly when the status is `pending` or `missing`. */
  convertedAmount: Decimal | null;
  rateStatus: RateStatus;
  rateSource: RateSource | null;
  /** An earlier day's figure, standing in until the entry's own day has passed. */
  rateProvisional: boolean;
  rateProblem: RateProblem | null;
  /** The percentage that its method charged abroad when it was entered. It is in `rate` when that is the provider's. */
  cardFee: Decimal | null;
}

/** Money on a day, with its worth in the trip's home currency. */
export interface Priced extends Money, Moment, Conversion {}

/** Money about to be priced. Money handed over has no payment method, and counts as cash. */
export interface Spending extends Money {
  day: Day;
  paymentMethodId?: Id;
  payerId?: Id | null;
  /** The giver of money handed over. */
  fromId?: Id;
  kind?: ExpenseKind;
}

export type OwnRate = { source: 'typed'; rate: Decimal } | { source: 'charged'; charged: Decimal };

/** An own rate in a form, with the money and the home currency that it was given for. */
export type GivenRate = OwnRate & Money & { homeCurrency: CurrencyCode };

export interface ExchangeInput {
  day: Day;
  gaveAmount: Decimal;
  gaveCurrency: CurrencyCode;
  gotAmount: Decimal;
  gotCurrency: CurrencyCode;
  ownerId?: OwnerId;
  /** Paid for from an account, not in cash. Until the statement's figure is typed, what it gave is what it got. */
  isWithdrawal?: boolean;
}

/** Cash bought on a trip. */
export interface Exchange extends ExchangeInput {
  id: Id;
  tripId: Id;
  /** The day's rate of foreign money given, kept here so that every device works out the same average. */
  gaveRate?: { home: CurrencyCode; rate: Decimal; isProvisional?: boolean } | null;
}

/** Units of a currency for one US dollar, as published on `date`. */
export interface Quote {
  rate: Decimal;
  date: Day;
}

export type Quotes = Record<CurrencyCode, Quote>;

/** The provider's answer for one day, as cached. */
export interface RateTable {
  quotes: Quotes;
  fetchedAt: Instant;
  /** Fetched after its day had passed, so nothing newer is to come. */
  isFinal: boolean;
}

export interface RateProvider {
  /** Rejects unless a complete, valid answer comes in time. */
  fetchQuotes(day: Day): Promise<Quotes>;
}
