import type { CurrencyCode, Day, Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { Reader } from '../reader';

// No sentence reaches further back, and a refund is for something recent.
const DAYS_BACK = 62;
const REFUND_SEARCH = 500;

/** The currency of each recent day's last expense: one index look-up a day, however many expenses there are. */
export async function lastCurrencyByDay(ledger: Reader, tripId: Id, today: Day): Promise<Record<Day, CurrencyCode>> {
  const rows = await ledger.select<{ day: Day; currency: CurrencyCode }>(
    `SELECT day, (SELECT currency FROM expenses WHERE tripId = ? AND day = days.day
       ORDER BY occurredAt DESC LIMIT 1) AS currency
     FROM (SELECT DISTINCT day FROM expenseTotals WHERE tripId = ? AND day <= ? ORDER BY day DESC LIMIT ${DAYS_BACK}) AS days`,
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
