import { leadingHolding } from '@/lib/domain/cash/purses';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { planHomeChange } from '@/lib/services/rates/homeCurrency';
import { estimateRate, knownRates } from '@/lib/services/rates/pricing';
import { tripCash, tripExchanges } from '@/lib/storage/queries/cash';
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

export const useCash = (trip: Trip) =>
  useLedgerQuery({
    key: ['cash', trip.id, trip.homeCurrency, trip.mePersonId],
    reads: ['trips', 'people', 'exchanges', 'handovers', 'expenses', 'paymentMethods'],
    read: (ledger) => tripCash(ledger, trip),
  }).data;

/** The one figure for the Expenses tab. Null until there is any. */
export const useLeadingCash = (trip: Trip) =>
  useLedgerQuery({
    key: ['leadingCash', trip.id, trip.homeCurrency, trip.mePersonId, trip.usualPayerId],
    reads: ['people', 'exchanges', 'handovers', 'expenses', 'paymentMethods'],
    async read(ledger) {
      // It is read again at every save, so a trip without cash stops here.
      if ((await tripExchanges(ledger, trip.id)).length === 0) return null;
      return leadingHolding((await tripCash(ledger, trip)).holdings, trip);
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
