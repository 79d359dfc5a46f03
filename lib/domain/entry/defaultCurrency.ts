import { addDays } from '@/lib/domain/days';
import type { CurrencyCode, Day } from '@/types/basics';
import type { Entry } from '@/types/entry';

const LONGEST_TRANSIT = 7;

/** Gives the days without expenses that lead up to the first in local money the currency used before them. */
export function withDaysInTransit(byDay: Record<Day, CurrencyCode>, local: CurrencyCode[]): Record<Day, CurrencyCode> {
  const days = Object.entries(byDay).sort(([a], [b]) => (a < b ? 1 : -1));
  const index = days.findIndex(([, currency]) => !local.includes(currency));
  const [before, arrival] = [days[index], days[index - 1]];
  if (!before || !arrival) return byDay;
  const [lastDay, currency] = before;
  const filled = { ...byDay };
  for (let back = 1; back <= LONGEST_TRANSIT; back++) {
    const day = addDays(arrival[0], -back);
    if (day <= lastDay) break;
    filled[day] = currency;
  }
  return filled;
}

/** Only a question about today that offered the local money says what the user pays in here. */
export const answersForHere = ({ asked, heard, moment }: Entry, local: CurrencyCode[]): boolean =>
  asked.includes('currency') && heard.day === moment.day && heard.currency.options.some((code) => local.includes(code));
