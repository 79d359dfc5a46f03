import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { tripContents, tripHasFund, tripSummaries } from '@/lib/storage/queries/trips';
import type { Id } from '@/types/basics';

export const TRIPS_QUERY = { key: ['trips'], reads: ['trips', 'expenses'], read: tripSummaries };

export const useTrips = () => useLedgerQuery(TRIPS_QUERY).data;

/** Null once the trip is deleted. */
export const useTrip = (tripId: Id) =>
  useLedgerQuery({ key: ['trip', tripId], reads: ['trips'], read: (ledger) => ledger.get('trips', tripId) }).data;

export const useTripContents = (tripId: Id) =>
  useLedgerQuery({
    key: ['tripContents', tripId],
    reads: ['expenses', 'photos', 'people', 'budgets', 'handovers', 'exchanges'],
    read: (ledger) => tripContents(ledger, tripId),
  }).data;

export const useHasFund = (tripId: Id) =>
  useLedgerQuery({
    key: ['hasFund', tripId],
    reads: ['trips', 'expenses', 'handovers', 'exchanges'],
    read: (ledger) => tripHasFund(ledger, tripId),
  }).data;
