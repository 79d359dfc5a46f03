import Big from 'big.js';
import { todaysAllowance, type TripDays } from '@/lib/domain/budgets/allowance';
import { tripBudget } from '@/lib/domain/budgets/budget';
import { spentIn } from '@/lib/domain/budgets/dayParts';
import { inRealUnits } from '@/lib/domain/money/decimal';
import { dayRate } from '@/lib/domain/rates/dayRate';
import type { Day, Decimal, Id, Money } from '@/types/basics';
import type { DailySpending, LeftToday } from '@/types/days';
import type { Expense, Spread, Total } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { totalledAmountOf } from '../migrations/second/shownAmounts';
import type { Reader } from '../reader';
import { nearestTable } from './ratesCache';
import { EMPTY_TOTAL, sumTotals } from './totals';

type DatedTrip = Pick<Trip, 'id' | 'startDate' | 'endDate' | 'homeCurrency'>;

const SPREAD_ROWS = `(SELECT spread, day, currency, convertedAmount IS NOT NULL AS isConverted, 1 AS count,
  ${totalledAmountOf('expenses')} AS amount
  FROM expenses INDEXED BY expensesSpread WHERE tripId = ? AND spread IS NOT NULL)`;

// The running sums hold a spread entry on the day it was paid, so it is taken off there.
const UNSPREAD_ROWS = `(SELECT day, currency, isConverted, count, amount FROM expenseTotals WHERE tripId = ?
  UNION ALL SELECT day, currency, isConverted, -count, -amount FROM ${SPREAD_ROWS})`;

/** Reads the running sums, and of the expenses only those that are spread. */
export async function dailySpending(ledger: Reader, tripId: Id): Promise<DailySpending> {
  const bySpread = await sumTotals(ledger, 'spread', SPREAD_ROWS, [tripId]);
  return {
    paid: await sumTotals(ledger, 'day', UNSPREAD_ROWS, [tripId, tripId]),
    spread: Object.entries(bySpread).map(([days, total]) => ({ ...(JSON.parse(days) as Spread), total })),
  };
}

/** A day's part: what was paid on it and not spread, and its share of what is spread over it. */
export async function spentOn(ledger: Reader, tripId: Id, day: Day): Promise<Total> {
  const trip = await ledger.get('trips', tripId);
  return trip ? spentIn(await dailySpending(ledger, tripId), [{ from: day, to: day }], trip.homeCurrency) : EMPTY_TOTAL;
}

const budgetOf = async (ledger: Reader, { id, homeCurrency }: DatedTrip) =>
  tripBudget(await ledger.list('categories'), await ledger.list('budgets', id), homeCurrency);

export const tripDays = async (ledger: Reader, trip: DatedTrip): Promise<TripDays> => ({
  ...trip,
  budget: await budgetOf(ledger, trip),
  spending: await dailySpending(ledger, trip.id),
});

/**
 * In the foreign money last paid in, at the rate which that entry got, so that a cash or own rate counts. Only the
 * trip's two latest days with entries are looked at: a currency left behind at a border soon drops out.
 */
async function inLocalMoney(ledger: Reader, trip: DatedTrip, today: Day, amount: Decimal): Promise<Money | null> {
  const home = trip.homeCurrency;
  const latest = await ledger.select<Pick<Expense, 'currency' | 'rate'>>(
    `SELECT used.currency, rate
     FROM (SELECT currency, MAX(day) AS day FROM expenseTotals WHERE tripId = ? AND currency != ? AND day IN (
       SELECT DISTINCT day FROM expenseTotals WHERE tripId = ? AND day BETWEEN ? AND ? ORDER BY day DESC LIMIT 2)
       GROUP BY currency) AS used
     JOIN expenses AS entry ON entry.rowid = (
       SELECT rowid FROM expenses INDEXED BY expensesByCurrency
       WHERE tripId = ? AND currency = used.currency AND day = used.day AND kind = 'expense'
       ORDER BY occurredAt DESC LIMIT 1)
     ORDER BY occurredAt DESC, entry.rowid DESC`,
    [trip.id, home, trip.id, trip.startDate, today, trip.id],
  );
  for (const { currency, rate: own } of latest) {
    const rate = own ?? dayRate((await nearestTable(ledger, today, [currency, home]))?.quotes, currency, home)?.rate;
    if (rate) return { currency, amount: inRealUnits(new Big(amount).div(rate), currency) };
  }
  return null;
}

/** Null unless the trip has a budget and an end date, and today is one of its days. */
export async function leftToday(ledger: Reader, trip: DatedTrip, today: Day): Promise<LeftToday | null> {
  // This follows every save, so a trip without an allowance reads as little as it can.
  const budget = trip.endDate === null ? null : await budgetOf(ledger, trip);
  if (budget === null) return null;
  const figures = todaysAllowance({ ...trip, budget, spending: await dailySpending(ledger, trip.id) }, today);
  return figures && { ...figures, local: await inLocalMoney(ledger, trip, today, figures.left) };
}
