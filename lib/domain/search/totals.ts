import Big from 'big.js';
import type { CurrencyCode } from '@/types/basics';
import type { Total } from '@/types/expense';
import type { HomeTotal, Searchable } from '@/types/search';

function totalOf(entries: Searchable[]): Total {
  const sums = new Map<CurrencyCode | null, bigint>();
  for (const { unconvertedIn, counted } of entries) sums.set(unconvertedIn, (sums.get(unconvertedIn) ?? 0n) + counted);
  const sumIn = (currency: CurrencyCode | null) => new Big(`${sums.get(currency) ?? 0}e-3`).toFixed();
  return {
    converted: sumIn(null),
    count: entries.length,
    unconvertedCount: entries.filter(({ unconvertedIn }) => unconvertedIn).length,
    unconverted: [...sums.keys()].sort().flatMap((currency) => (currency ? { currency, amount: sumIn(currency) } : [])),
  };
}

export const totalsOf = (entries: Searchable[]): HomeTotal[] =>
  [...new Set(entries.map(({ home }) => home))].map((home) => ({
    home,
    total: totalOf(entries.filter((entry) => entry.home === home)),
  }));
