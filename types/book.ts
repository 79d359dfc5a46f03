import type { Day, Id } from './basics';
import type { Expense, Total } from './expense';
import type { Category, PaymentMethod } from './lists';
import type { Handover, Person } from './people';
import type { Exchange } from './rates';
import type { Settlement } from './settlement';
import type { Budget, Trip } from './trip';

export interface ReceiptedExpense extends Expense {
  /** File names, in the user's order. */
  photos: string[];
}

/** A refund's amounts are below zero here. */
export interface BookEntry extends ReceiptedExpense {
  /** From 1, in the order in which the expenses happened. Its receipts have the same number. */
  number: number;
  /** The number of the expense that this refunds. */
  refundsNumber: number | null;
  isCash: boolean;
}

/** All of a trip but its expenses. */
export interface BookFrame {
  trip: Trip;
  people: Person[];
  categories: Category[];
  paymentMethods: PaymentMethod[];
  cashMethodIds: Id[];
  budgets: Budget[];
  /** In the order in which they were recorded. */
  handovers: Handover[];
  /** Oldest first. */
  exchanges: Exchange[];
  hasFund: boolean;
}

/** Every total is worked out from `entries`, so that each figure in the book agrees with every other. */
export interface Book extends BookFrame {
  entries: BookEntry[];
  dayTotals: Record<Day, Total>;
  categoryTotals: Record<Id, Total>;
  settlement: Settlement;
}

/** Data URIs by file name, without the photos that could not be read. Null leaves the pictures out. */
export type BookPictures = Map<string, string> | null;

export interface BookProgress {
  step: 'reading' | 'photos' | 'writing';
  done: number;
  count: number;
}
