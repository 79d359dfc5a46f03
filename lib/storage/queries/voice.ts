import type { CurrencyCode, Day, Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { Reader } from '../reader';
import { EMPTY_TOTAL, sumTotals } from './totals';

// A back-dated entry, and a refund, are for something recent.
const DAYS_BACK = 62;
const REFUND_SEARCH = 500;

/** The currency of each recent day's last expense: one index look-up a day, however many expenses there are. */
export async function lastCurrencyByDay(ledger: Reader, tripId: Id, today: Day): Promise<Record<Day, CurrencyCode>> {
  const rows = await ledger.select<{ day: Day; currency: CurrencyCode }>(
    `SELECT day, (SELECT currency FROM expenses WHERE tripId = ? AND day = days.day AND kind = 'expense'
       ORDER BY occurredAt DESC LIMIT 1) AS currency
     FROM (SELECT DISTINCT day FROM expenseTotals WHERE tripId = ? AND day <= ? ORDER BY day DESC LIMIT ${DAYS_BACK}) AS days
     WHERE currency IS NOT NULL`,
    [tripId, tripId, today],
  );
  return Object.fromEntries(rows.map(({ day, currency }) => [day, currency]));
}

/** Newest first. */
export const expensesToRefund = (ledger: Reader, tripId: Id): Promise<Expense[]> =>
  ledger.find(
    'expenses',
    `WHERE tripId = ? AND kind = 'expense' ORDER BY day DESC, occurredAt DESC LIMIT ${REFUND_SEARCH}`,
    [tripId],
  );

/** What was paid on some days or in the whole trip, in one category or in all. */
export async function totalWithin(
  ledger: Reader,
  tripId: Id,
  categoryId: Id | null,
  days: { from: Day; to: Day } | null,
) {
  const source =
    'expenseTotals WHERE tripId = ? AND categoryId = COALESCE(?, categoryId) AND day BETWEEN COALESCE(?, day) AND COALESCE(?, day)';
  return (
    (await sumTotals(ledger, 'tripId', source, [tripId, categoryId, days?.from ?? null, days?.to ?? null]))[tripId] ??
    EMPTY_TOTAL
  );
}
