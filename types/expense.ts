import type { Id, Instant, Moment, Money, Timestamps } from './basics';
import type { Sharing } from './people';
import type { GivenRate, Priced } from './rates';

export interface Place {
  lat: number | null;
  lng: number | null;
  placeName: string | null;
}

/** What the user says or types about an expense. The rest is worked out. */
export interface ExpenseInput extends Money, Moment, Place, Sharing {
  item: string;
  note: string;
  categoryId: Id;
  paymentMethodId: Id;
}

/** A null `ownRate` takes the own rate away. */
export type ExpenseChanges = Partial<ExpenseInput> & { ownRate?: GivenRate | null };

export interface Expense extends ExpenseInput, Priced, Timestamps {
  id: Id;
  tripId: Id;
  source: 'voice' | 'manual';
  transcript: string | null;
}

export interface ListedExpense extends Expense {
  photoCount: number;
}

export type ExpenseFilter =
  { by: 'all' | 'noPhoto' | 'rateMissing' | 'unassigned' | 'noPayer' } | { by: 'category'; categoryId: Id };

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
