import { countOf } from '@/lib/domain/text';
import type { CurrencyCode } from '@/types/basics';
import type { OwnerId } from '@/types/cash';
import type { Exchange } from '@/types/rates';
import { awaitingDayRate, ownersRatesOf } from './cashRates';
import { formatRate } from './formatRate';

/** How many of an owner's entries follow the cash rate of a currency, or would if it had one. */
export type CashCounts = { ownerId: OwnerId; currency: CurrencyCode; count: number }[];

/** What a change to the exchanges does to the entries already made, or null if nothing. */
export function describeRepricing(
  { before, after }: Record<'before' | 'after', Exchange[]>,
  cash: CashCounts,
  home: CurrencyCode,
): string | null {
  // An exchange that waits will move some rate, whatever its day's turns out to be. Two trial rates show whose.
  const waiting = awaitingDayRate(after, home);
  const at = (rate: string) =>
    ownersRatesOf(
      after.map((each) => (waiting.includes(each) ? { ...each, gaveRate: { home, rate } } : each)),
      home,
    );
  const [oldRates, newRates, otherRates] = [ownersRatesOf(before, home), at('1'), at('2')];
  const counts = new Map<string, number>();
  for (const { ownerId, currency, count } of cash) {
    const [was, rate] = [oldRates(ownerId, currency), newRates(ownerId, currency)];
    const isOpen = rate !== otherRates(ownerId, currency);
    if (rate === was && !isOpen) continue;
    const basis = (each?: string) => (each ? formatRate(each, currency, home) : 'the day’s rate');
    const how = isOpen
      ? ', once the rate of the exchange’s day is in'
      : `: at ${basis(rate)}, in place of ${basis(was)}`;
    const change = `in ${currency} will be converted again${how}.`;
    counts.set(change, (counts.get(change) ?? 0) + count);
  }
  return (
    [...counts].map(([change, count]) => `${countOf(count, 'cash entry', 'cash entries')} ${change}`).join(' ') || null
  );
}
