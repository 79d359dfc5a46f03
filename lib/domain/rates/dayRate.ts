import type { CurrencyCode, Day, Decimal, Moment } from '@/types/basics';
import type { Quotes } from '@/types/rates';
import { rateOf } from './rate';

/** Every table is asked for in dollars: one request serves all pairs, and says nothing of where the traveller is. */
export const BASE_CURRENCY = 'USD';

export interface DayRate {
  rate: Decimal;
  /** The older of the two figures used. */
  date: Day;
}

/** Home units for one unit of `currency`, or null when the table lacks either. */
export function dayRate(quotes: Quotes | undefined, currency: CurrencyCode, home: CurrencyCode): DayRate | null {
  const [local, own] = [currency, home].map((code) =>
    code === BASE_CURRENCY ? { rate: '1', date: null } : quotes?.[code],
  );
  if (!local || !own) return null;
  const [date] = [local.date, own.date].filter((each) => each !== null).sort();
  return date ? { rate: rateOf(own.rate, local.rate), date } : null;
}

/** Here and in UTC: east of Europe, the day ends before its rates are published. */
export const hasPassed = (day: Day, now: Moment): boolean => day < now.day && day < now.occurredAt.slice(0, 10);
