import { leftToday } from '@/lib/storage/queries/days';
import { RATE_CACHE } from '@/lib/storage/queries/ratesCache';
import type { Day } from '@/types/basics';
import type { Trip } from '@/types/trip';
import { useLedgerQuery } from '../useLedgerQuery';

/** Undefined while it is read, and null when the trip has no allowance today. */
export const useLeftToday = (trip: Trip, today: Day) =>
  useLedgerQuery({
    key: ['leftToday', trip.id, trip.startDate, trip.endDate, trip.homeCurrency, today],
    reads: ['expenses', 'budgets', 'categories', RATE_CACHE],
    read: (ledger) => leftToday(ledger, trip, today),
  }).data;
