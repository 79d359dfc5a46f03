import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Id } from './basics';
import type { ExpenseFilter } from './expense';

export type TripTabRoutes = {
  Expenses: { filter?: ExpenseFilter } | undefined;
  Map: undefined;
  Budget: undefined;
  People: undefined;
};

export type StackRoutes = {
  Trips: undefined;
  Trip: { tripId: Id } & Partial<NavigatorScreenParams<TripTabRoutes>>;
  /** Without an expense, it is the form for a new one, for a refund of `refundOf`, or for a waiting entry. */
  Expense: { tripId: Id; expenseId?: Id; refundOf?: Id; entryId?: Id };
  Photo: { expenseId: Id; photoId: Id };
  Cash: { tripId: Id };
  Statement: { tripId: Id; personId: Id };
  Handovers: { tripId: Id };
  Fund: { tripId: Id };
  Plan: { tripId: Id };
  /** Without a trip, it searches them all. */
  Search: { tripId?: Id; query?: string };
  Settings: { tripId?: Id };
  Categories: undefined;
  PaymentMethods: undefined;
};
