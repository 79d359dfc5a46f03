import { removalEffect } from '@/lib/domain/settlement/removal';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { ownsExchange } from '@/lib/storage/queries/cash';
import { tripHandovers } from '@/lib/storage/queries/people';
import { tripMoney, tripSettlement } from '@/lib/storage/queries/settlement';
import { personStatement } from '@/lib/storage/queries/settlementStatement';
import type { Id } from '@/types/basics';
import type { Person } from '@/types/people';

const reads = ['trips', 'people', 'expenses', 'handovers', 'exchanges', 'paymentMethods'];

export const useSettlement = (tripId: Id) =>
  useLedgerQuery({ key: ['settlement', tripId], reads, read: (ledger) => tripSettlement(ledger, tripId) }).data;

/** Null once the person has been removed. */
export const useStatement = (tripId: Id, personId: Id) =>
  useLedgerQuery({
    key: ['statement', personId],
    reads,
    read: (ledger) => personStatement(ledger, tripId, personId),
  }).data;

export const useHandovers = (tripId: Id) =>
  useLedgerQuery({ key: ['handovers', tripId], reads: ['handovers'], read: (ledger) => tripHandovers(ledger, tripId) })
    .data;

/** Undefined until it is up to date, since a confirmation must not show an earlier answer. */
export function useRemovalEffect({ id, tripId }: Person) {
  const { data, isStale } = useLedgerQuery({
    key: ['removal', id],
    reads,
    read: async (ledger) => ({
      ...removalEffect(await tripMoney(ledger, tripId), id),
      ownsCash: await ownsExchange(ledger, id),
    }),
  });
  return isStale ? undefined : data;
}
