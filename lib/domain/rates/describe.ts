import { formatDay } from '@/lib/domain/days';
import type { CurrencyCode } from '@/types/basics';
import type { Conversion, RateProblem } from '@/types/rates';
import { tooLargeIn } from './conversion';

/** Where a converted entry's rate came from. */
export function describeSource({ rateSource, rateDate, rateProvisional }: Conversion): string | null {
  if (rateSource === 'typed') return 'Your own rate, as you typed it';
  if (rateSource === 'charged') return 'Your own rate, from what the card charged';
  if (rateSource === 'exchanges') return 'Your own rate: the average of this trip’s cash exchanges';
  if (rateDate === null) return null;
  const source = `Rate of ${formatDay(rateDate)}, from Frankfurter`;
  return rateProvisional ? `${source}. It is checked once more when this day has passed.` : source;
}

export function describeProblem(problem: RateProblem, currency: CurrencyCode, home: CurrencyCode): string {
  return {
    offline: 'You are offline. The rate is fetched when the connection returns.',
    failed: 'The rate service failed to answer. It will be tried again.',
    unsupported: `The rate service has no rate from ${currency} to ${home} for this day.`,
    tooLarge: tooLargeIn(home),
  }[problem];
}
