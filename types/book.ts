import type { Day, Id } from './basics';
import type { Expense, Total } from './expense';
import type { Category, PaymentMethod } from './lists';
import type { Handover, Person } from './people';
import type { Exchange } from './rates';
import type { Settlement } from './settlement';
import type { Trip } from './trip';

/** A refund's amounts are below zero here. */
export interface BookEntry extends Expense {
  /** From 1, in the order in which the expenses happened. */
  number: number;
  /** The number of the expense that this refunds. */
  refundsNumber: number | null;
  /** File names, in the user's order. */
  photos: string[];
}

/** A trip at one instant, so that every figure in its book agrees with every other. */
export interface Book {
  trip: Trip;
  people: Person[];
  categories: Category[];
  paymentMethods: PaymentMethod[];
  entries: BookEntry[];
  dayTotals: Record<Day, Total>;
  categoryTotals: Record<Id, Total>;
  /** Oldest first. */
  handovers: Handover[];
  exchanges: Exchange[];
  settlement: Settlement;
}

/** Data URIs by file name, without the photos that could not be read. Null leaves the pictures out. */
export type BookPictures = Map<string, string> | null;
