import type { CurrencyCode, Day, Decimal, Id, Moment, Money } from './basics';

export type RateStatus = 'ok' | 'pending' | 'missing' | 'same';

/** The provider's table, a typed rate, what the card charged, or the trip's cash exchanges. */
export type RateSource = 'provider' | 'typed' | 'charged' | 'exchanges';

export type RateProblem = 'offline' | 'unsupported' | 'failed';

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
}

/** Money on a day, with its worth in the trip's home currency. */
export interface Priced extends Money, Moment, Conversion {}

/** Cash bought on a trip. */
export interface Exchange {
  id: Id;
  tripId: Id;
  day: Day;
  gaveAmount: Decimal;
  gaveCurrency: CurrencyCode;
  gotAmount: Decimal;
  gotCurrency: CurrencyCode;
}
