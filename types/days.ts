import type { Day, Decimal, Money } from './basics';
import type { Spread, Total } from './expense';

/** A trip's entries as the daily figures see them. Each is in exactly one of the two. */
export interface DailySpending {
  /** Those that are not spread, by the day they were paid. */
  paid: Record<Day, Total>;
  /** Those that are, with one total for all that cover the same days. */
  spread: (Spread & { total: Total })[];
}

export interface DayFigures {
  day: Day;
  /** What was paid on it, and its part of what is spread over it. */
  part: Total;
  /** Null without a budget or an end date. Below zero once the budget is gone. */
  allowance: Decimal | null;
  /** The allowance less the part. Below zero on an overspent day. */
  left: Decimal | null;
}

/** In the home currency. */
export interface Allowance {
  allowance: Decimal;
  part: Total;
  /** Below zero on an overspent day. */
  left: Decimal;
  /** Today included. */
  daysLeft: number;
  /** All that `left` was worked out from. Its unconverted entries are missing from the figures. */
  counted: Total;
}

export interface LeftToday extends Allowance {
  /** `left` in the foreign money being spent. Null if there is none, or it has no rate. */
  local: Money | null;
}
