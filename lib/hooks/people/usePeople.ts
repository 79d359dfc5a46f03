import { currentPeople } from '@/lib/domain/presence';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import type { Id } from '@/types/basics';

/** With those who were removed but are still in the books. */
export const useAllPeople = (tripId: Id) =>
  useLedgerQuery({ key: ['people', tripId], reads: ['people'], read: (ledger) => ledger.list('people', tripId) }).data;

/** Those on the trip, and anyone removed who is `named`. */
export function usePeople(tripId: Id, named?: (Id | null)[]) {
  const people = useAllPeople(tripId);
  return people && currentPeople(people, named);
}
