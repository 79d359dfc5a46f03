import { countOf } from '@/lib/domain/text';
import type { CurrencyCode } from '@/types/basics';
import type { Exchange } from '@/types/rates';
import { awaitingDayRate, cashRatesOf } from './cashRates';
import { formatRate } from './formatRate';

/** How many entries follow the cash rate of a currency, or would if it had one. */
export type CashCounts = { currency: CurrencyCode; count: number }[];

/** What a change to the exchanges does to the entries already made, or null if nothing. */
export function describeRepricing(
  { before, after }: Record<'before' | 'after', Exchange[]>,
  cash: CashCounts,
  home: CurrencyCode,
): string | null {
  const [oldRates, newRates] = [cashRatesOf(before, home), cashRatesOf(after, home)];
  const waiting = awaitingDayRate(after, home, newRates).map(({ gotCurrency }) => gotCurrency);
  const sentences = cash.flatMap(({ currency, count }) => {
    const [was, rate] = [oldRates.get(currency), newRates.get(currency)];
    const opening = `${countOf(count, 'cash entry', 'cash entries')} in ${currency} will be converted again`;
    if (waiting.includes(currency)) return `${opening}, once the rate of the exchange’s day is in.`;
    if (rate === was) return [];
    const basis = (each?: string) => (each ? formatRate(each, currency, home) : 'the day’s rate');
    return `${opening}: at ${basis(rate)}, in place of ${basis(was)}.`;
  });
  return sentences.join(' ') || null;
}
