import type { Day, Id, Instant, Moment, Money, Timestamps } from './basics';
import type { Sharing } from './people';
import type { GivenRate, Priced } from './rates';

export interface Place {
  lat: number | null;
  lng: number | null;
  placeName: string | null;
}

export type ExpenseKind = 'expense' | 'refund';

/** A run of days, both ends included. */
export interface Spread {
  from: Day;
  to: Day;
}

/** Days from one to another, both included. Null leaves that end open. */
export interface Period {
  from: Day | null;
  to: Day | null;
}

/** What most expenses leave as `PLAIN_EXPENSE` has it. */
export interface ExpenseTraits {
  /** A refund's amount is above zero too, and counts negative. The kind never changes. */
  kind: ExpenseKind;
  /** The expense that a refund is for, which may have been deleted since. */
  refundOf: Id | null;
  /** The days over which the daily figures spread it. */
  spread: Spread | null;
  /** An ISO 3166 code. Null when none was recorded. */
  country: string | null;
  /** On a trip that settles by dues: borne by its sharers, not by the fund. */
  isPersonal: boolean;
}

/** What the user says or types about an expense. The rest is worked out. */
export interface ExpenseInput extends Money, Moment, Place, Sharing, Partial<ExpenseTraits> {
  item: string;
  note: string;
  categoryId: Id;
  paymentMethodId: Id;
}

/** A null `ownRate` takes the own rate away. */
export type ExpenseChanges = Partial<Omit<ExpenseInput, 'kind' | 'refundOf'>> & { ownRate?: GivenRate | null };

export interface Expense extends Required<ExpenseInput>, Priced, Timestamps {
  id: Id;
  tripId: Id;
  source: 'voice' | 'manual';
  transcript: string | null;
  /** When the user picked its category, which later expenses of its name then take. */
  categoryChosenAt: Instant | null;
}

export interface ListedExpense extends Expense {
  photoCount: number;
}

export type ExpenseFilter =
  | { by: 'all' | 'noPhoto' | 'rateMissing' | 'unassigned' | 'noPayer' }
  | { by: 'category'; categoryId: Id }
  | { by: 'method'; paymentMethodId: Id }
  /** Those that have a part in the period. */
  | ({ by: 'days' } & Period)
  /** SQL cannot tell a country from a position, so `whereabouts` has the keys of the groups that lie in it. */
  | { by: 'country'; country: string | null; whereabouts: string[] };

export interface Photo {
  id: Id;
  tripId: Id;
  expenseId: Id;
  /** A name inside the photo folder, since iOS moves that folder on updates. */
  fileName: string;
  position: number;
  takenAt: Instant;
  lat: number | null;
  lng: number | null;
}

/** A sum in the home currency, with what could not be added to it. */
export interface Total {
  converted: Money['amount'];
  count: number;
  unconvertedCount: number;
  /** The unconverted local amounts, one sum a currency. */
  unconverted: Money[];
}
