import type { Decimal } from '@/types/basics';
import type { Total } from '@/types/expense';
import { sumOf } from './decimal';

export function addTotals(totals: Total[]): Total {
  const unconverted = new Map<string, Decimal>();
  for (const { currency, amount } of totals.flatMap((total) => total.unconverted)) {
    unconverted.set(currency, sumOf([unconverted.get(currency) ?? '0', amount]));
  }
  return {
    converted: sumOf(totals.map(({ converted }) => converted)),
    count: totals.reduce((sum, { count }) => sum + count, 0),
    unconvertedCount: totals.reduce((sum, { unconvertedCount }) => sum + unconvertedCount, 0),
    unconverted: [...unconverted].sort().map(([currency, amount]) => ({ currency, amount })),
  };
}
