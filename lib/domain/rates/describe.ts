import { formatDay } from '@/lib/domain/days';
import type { CurrencyCode } from '@/types/basics';
import type { Conversion, RateProblem } from '@/types/rates';
import { feeInRate, formatFee, withFee } from './cardFee';
import { formatRate } from './formatRate';

/** "1 EUR = 1.1111 USD + 3% card fee", or null while it has no rate. */
export function describeRate(conversion: Conversion, currency: CurrencyCode): string | null {
  if (conversion.rate === null) return null;
  const fee = feeInRate(conversion);
  const rate = formatRate(withFee(conversion.rate, null, fee), currency, conversion.homeCurrency);
  return fee ? `${rate} + ${formatFee(fee)} card fee` : rate;
}

/** Where a converted entry's rate came from. */
export function describeSource({ rateSource, rateDate }: Conversion): string | null {
  if (rateSource === 'typed') return 'Your own rate, as you typed it';
  if (rateSource === 'charged') return 'Your own rate, from what the card charged';
  if (rateSource === 'exchanges') return 'Your own rate, from cash exchanges';
  return rateDate && `Rate of ${formatDay(rateDate)}, from Frankfurter`;
}

/** Each fits one line on a small phone. */
export const PROBLEM_WORDS: Record<RateProblem, string> = {
  offline: 'Offline: it converts once connected',
  failed: 'The rate service failed; trying again',
  unsupported: 'No such rate is published for this day',
  tooLarge: 'Too large to convert: check the figure',
};
