import Big from 'big.js';
import { sumOf } from '@/lib/domain/money/decimal';
import type { CurrencyCode, Day, Decimal, Id } from '@/types/basics';
import type { SqlValue } from '@/types/database';
import type { Total } from '@/types/expense';
import type { Reader } from '../reader';

export const EMPTY_TOTAL: Total = { converted: '0', count: 0, unconvertedCount: 0, unconverted: [] };

/** Sums a money column as text, units apart from thousandths: the sum can pass 64 bits. Read it with `readSum`. */
export const exactSum = (column: string): string => `SUM(${column} / 1000) || ':' || SUM(${column} % 1000)`;

export function readSum(sum: string | null): Decimal {
  const [units = 0, parts = 0] = sum?.split(':') ?? [];
  return new Big(parts).times('0.001').plus(units).toFixed();
}

interface TotalRow {
  key: string;
  /** Null for the converted part. */
  local: CurrencyCode | null;
  count: number;
  sum: string;
}

/** Totals of any rows that have `currency`, `isConverted`, `count` and `amount`, as the running sums do. */
export async function sumTotals(ledger: Reader, key: string, source: string, params: SqlValue[]) {
  const rows = await ledger.select<TotalRow>(
    `SELECT ${key} AS key, IIF(isConverted, NULL, currency) AS local, SUM(count) AS count, ${exactSum('amount')} AS sum
     FROM ${source} GROUP BY 1, 2 HAVING SUM(count) > 0 ORDER BY 1, 2`,
    params,
  );
  const totals: Record<string, Total> = {};
  for (const { key: group, local, count, sum } of rows) {
    const total = (totals[group] ??= { ...EMPTY_TOTAL, unconverted: [] });
    total.count += count;
    if (local === null) {
      total.converted = sumOf([total.converted, readSum(sum)]);
    } else {
      total.unconvertedCount += count;
      total.unconverted.push({ currency: local, amount: readSum(sum) });
    }
  }
  return totals;
}

export const totalsByTrip = (ledger: Reader): Promise<Record<Id, Total>> =>
  sumTotals(ledger, 'tripId', 'expenseTotals', []);

export const tripTotal = async (ledger: Reader, tripId: Id): Promise<Total> =>
  (await sumTotals(ledger, 'tripId', 'expenseTotals WHERE tripId = ?', [tripId]))[tripId] ?? EMPTY_TOTAL;

export const totalsByCategory = (ledger: Reader, tripId: Id): Promise<Record<Id, Total>> =>
  sumTotals(ledger, 'categoryId', 'expenseTotals WHERE tripId = ?', [tripId]);

export const totalsByDay = (ledger: Reader, tripId: Id, from: Day, to: Day): Promise<Record<Day, Total>> =>
  sumTotals(ledger, 'day', 'expenseTotals WHERE tripId = ? AND day BETWEEN ? AND ?', [tripId, from, to]);
