import { BASE_CURRENCY } from '@/lib/domain/rates/dayRate';
import type { CurrencyCode, Day, Decimal, Instant } from '@/types/basics';
import type { Quotes, RateTable } from '@/types/rates';
import { IN_LIST, type Reader } from '../reader';
import type { Writer } from '../writer';

export const RATE_CACHE = 'rateCache';

interface CachedRow {
  date: Day;
  fetchedAt: Instant;
  isFinal: number;
  target: CurrencyCode | null;
  rate: Decimal;
  published: Day;
}

const asList = (values: string[]) => JSON.stringify([...new Set(values)]);

/** The cached tables of these days, cut down to these currencies. */
export async function cachedTables(ledger: Reader, days: Day[], currencies: CurrencyCode[]) {
  const tables = new Map<Day, RateTable>();
  if (days.length === 0) return tables;
  const rows = await ledger.select<CachedRow>(
    `SELECT rateDays.*, target, rate, published FROM rateDays
     LEFT JOIN rateCache ON rateCache.date = rateDays.date AND target ${IN_LIST} WHERE rateDays.date ${IN_LIST}`,
    [asList(currencies), asList(days)],
  );
  for (const { date, fetchedAt, isFinal, target, rate, published } of rows) {
    const table = tables.get(date) ?? { quotes: {}, fetchedAt, isFinal: Boolean(isFinal) };
    if (target) table.quotes[target] = { rate, date: published };
    tables.set(date, table);
  }
  return tables;
}

/** The cached table closest to `day` that has all of these currencies. */
export async function nearestTable(ledger: Reader, day: Day, currencies: CurrencyCode[]): Promise<RateTable | null> {
  const targets = currencies.filter((currency) => currency !== BASE_CURRENCY);
  const [nearest] = await ledger.select<{ date: Day }>(
    `SELECT date FROM rateDays
     WHERE (SELECT COUNT(*) FROM rateCache WHERE date = rateDays.date AND target ${IN_LIST}) = ?
     ORDER BY ABS(julianday(date) - julianday(?)), date LIMIT 1`,
    [asList(targets), targets.length, day],
  );
  return nearest ? ((await cachedTables(ledger, [nearest.date], targets)).get(nearest.date) ?? null) : null;
}

export async function cacheTable(ledger: Writer, day: Day, quotes: Quotes, isFinal: boolean): Promise<void> {
  await ledger.execute(RATE_CACHE, 'INSERT OR REPLACE INTO rateDays VALUES (?, ?, CAST(? AS INTEGER))', [
    day,
    ledger.now,
    Number(isFinal),
  ]);
  // A stand-in that the last answer did not replace must not pass for the day's own figure.
  if (isFinal) await ledger.execute(RATE_CACHE, 'DELETE FROM rateCache WHERE date = ? AND published < date', [day]);
  await ledger.execute(
    RATE_CACHE,
    "INSERT OR REPLACE INTO rateCache SELECT ?, ?, key, value ->> 'rate', value ->> 'date' FROM json_each(?)",
    [day, BASE_CURRENCY, JSON.stringify(quotes)],
  );
}
