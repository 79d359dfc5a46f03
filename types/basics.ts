export type Id = string;

/** An exact number in plain notation, such as "12.5". Money is never a binary float. */
export type Decimal = string;

/** An ISO 4217 code. */
export type CurrencyCode = string;

/** A calendar day, YYYY-MM-DD. */
export type Day = string;

/** An ISO 8601 time in UTC, with milliseconds. */
export type Instant = string;

export interface Money {
  amount: Decimal;
  currency: CurrencyCode;
}

/** When something happened, kept so that it stays on its own day wherever the phone goes later. */
export interface Moment {
  occurredAt: Instant;
  /** Minutes east of UTC. */
  utcOffset: number;
  day: Day;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Timestamps {
  createdAt: Instant;
  updatedAt: Instant;
}
