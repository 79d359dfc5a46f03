import { awaitingDayRate, cashRatesOf } from '@/lib/domain/rates/cashRates';
import { useLedgerQuery } from '@/lib/hooks/useLedgerQuery';
import { planHomeChange } from '@/lib/services/rates/homeCurrency';
import { estimateRate, knownRates } from '@/lib/services/rates/pricing';
import { cashCounts } from '@/lib/storage/queries/rates';
import { RATE_CACHE } from '@/lib/storage/queries/ratesCache';
import type { CurrencyCode, Day, Id } from '@/types/basics';
import type { Spending } from '@/types/rates';
import type { Trip } from '@/types/trip';

/** One read serves every row of a day and currency. Null when no cached day has the pair. */
export const useEstimatedRate = (currency: CurrencyCode, home: CurrencyCode, day: Day, enabled = true) =>
  useLedgerQuery({
    key: ['estimatedRate', currency, home, day],
    reads: [RATE_CACHE],
    read: (ledger) => estimateRate(ledger, currency, home, day),
    enabled,
  }).data;

/** Does not depend on the amount, so typing one reads nothing. */
export const useKnownRates = (trip: Trip, entry: Spending) =>
  useLedgerQuery({
    key: ['knownRates', trip.id, trip.homeCurrency, entry.currency, entry.day, entry.paymentMethodId],
    reads: [RATE_CACHE, 'exchanges', 'paymentMethods'],
    read: (ledger) => knownRates(ledger, trip, [entry]),
  }).data;

/** A trip's exchanges, latest first, with the averages that come of them. */
export const useExchanges = ({ id, homeCurrency }: Trip) =>
  useLedgerQuery({
    key: ['exchanges', id, homeCurrency],
    reads: ['exchanges'],
    async read(ledger) {
      const exchanges = (await ledger.list('exchanges', id)).sort((a, b) => b.day.localeCompare(a.day));
      const rates = cashRatesOf(exchanges, homeCurrency);
      return { exchanges, averages: [...rates], waiting: awaitingDayRate(exchanges, homeCurrency) };
    },
  }).data;

export const useCashCounts = (tripId: Id) =>
  useLedgerQuery({
    key: ['cashCounts', tripId],
    reads: ['expenses', 'handovers', 'paymentMethods'],
    read: (ledger) => cashCounts(ledger, tripId),
  }).data;

export const useHomeChangePlan = (trip: Trip) =>
  useLedgerQuery({
    key: ['homeChangePlan', trip.id],
    reads: ['expenses', 'handovers', 'budgets', 'exchanges'],
    read: (ledger) => planHomeChange(ledger, trip),
  }).data;
