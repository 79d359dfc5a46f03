import type { Id } from '@/types/basics';
import { useLedgerQuery } from '../useLedgerQuery';

export const usePeople = (tripId: Id) =>
  useLedgerQuery({ key: ['people', tripId], reads: ['people'], read: (ledger) => ledger.list('people', tripId) }).data;
