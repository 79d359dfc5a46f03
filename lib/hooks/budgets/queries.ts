import { cuts, spentIn } from '@/lib/domain/budgets/dayParts';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { dailySpending, leftToday } from '@/lib/storage/queries/days';
import { RATE_CACHE } from '@/lib/storage/queries/ratesCache';
import type { Day } from '@/types/basics';
import type { Period } from '@/types/expense';
import type { Trip } from '@/types/trip';

/** Undefined while it is read, and null when the trip has no allowance today. */
export const useLeftToday = (trip: Trip, today: Day) =>
  useLedgerQuery({
    key: ['leftToday', trip.id, trip.startDate, trip.endDate, trip.homeCurrency, today],
    reads: ['expenses', 'budgets', 'categories', RATE_CACHE],
    read: (ledger) => leftToday(ledger, trip, today),
  }).data;

/** A period's part of the spending. Null when that is simply the sum of its entries, as none reaches outside it. */
export const useSpreadPart = ({ id, homeCurrency }: Trip, { from, to }: Period) =>
  useLedgerQuery({
    key: ['spreadPart', id, homeCurrency, from, to],
    reads: ['expenses'],
    async read(ledger) {
      const spending = await dailySpending(ledger, id);
      const isCut = spending.spread.some((spread) => cuts({ from, to }, spread));
      return isCut ? spentIn(spending, [{ from, to }], homeCurrency) : null;
    },
  }).data;
