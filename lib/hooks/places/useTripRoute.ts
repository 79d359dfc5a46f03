import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { tripRoute } from '@/lib/storage/queries/places';
import type { Id } from '@/types/basics';

export const useTripRoute = (tripId: Id) =>
  useLedgerQuery({ key: ['tripRoute', tripId], reads: ['expenses'], read: (ledger) => tripRoute(ledger, tripId) }).data;
