import { addDays } from '@/lib/domain/days';
import type { CurrencyCode, Day } from '@/types/basics';
import type { Entry } from '@/types/entry';

const LONGEST_TRANSIT = 7;

/** Gives the empty days before the first expense in local money, or before today, the currency used until then. */
export function withDaysInTransit(byDay: Record<Day, CurrencyCode>, local: CurrencyCode[], today: Day) {
  const days = Object.entries(byDay).sort(([a], [b]) => (a < b ? 1 : -1));
  const index = days.findIndex(([, currency]) => !local.includes(currency));
  const before = days[index];
  if (!before) return byDay;
  const [lastDay, currency] = before;
  const arrival = days[index - 1]?.[0] ?? today;
  const filled = { ...byDay };
  for (let back = 1; back <= LONGEST_TRANSIT; back++) {
    const day = addDays(arrival, -back);
    if (day <= lastDay) break;
    filled[day] = currency;
  }
  return filled;
}

/** Only a question about today that offered the local money says what the user pays in here. */
export const answersForHere = ({ asked, heard, moment }: Entry, local: CurrencyCode[]): boolean =>
  asked.includes('currency') && heard.day === moment.day && heard.currency.options.some((code) => local.includes(code));
