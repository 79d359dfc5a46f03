import { copySuffix } from '@/lib/domain/sync/lineage';
import { CHILD_KINDS, deletedAmong, isDeleted, livingId } from '@/lib/storage/queries/syncRecords';
import type { Reader } from '@/lib/storage/reader';
import type { Kind } from '@/lib/storage/records';
import type { Id } from '@/types/basics';
import { edited, renaming } from '../editions';
import type { Snapshot } from '../snapshot';

// A deleted id cannot be used again, so a record returns under a new one: the same each time, not to be doubled.

/** What can be brought back by itself. A person cannot: their part in each expense was given to the others. */
export const RETURNING_KINDS: Kind[] = ['exchanges', 'handovers', 'expenses', 'photos'];

async function withLivingTrip(ledger: Reader, snapshot: Snapshot): Promise<Snapshot> {
  const [trip] = snapshot.records.trips;
  if (!trip || !(await isDeleted(ledger, 'trips', trip.id))) return snapshot;
  let copy = 1;
  while (await isDeleted(ledger, 'trips', trip.id + copySuffix(trip.id, copy))) copy++;
  return edited(
    snapshot,
    renaming(trip.id, (id) => id + copySuffix(trip.id, copy)),
  );
}

/** The snapshot as it could be stored here, with its records in the same order, and the ids that are new. */
export async function withLivingIds(ledger: Reader, original: Snapshot) {
  const snapshot = await withLivingTrip(ledger, original);
  const newIds = new Map<Id, Id>();
  const gone = new Set<Id>();
  for (const kind of CHILD_KINDS) {
    const deleted = await deletedAmong(
      ledger,
      kind,
      snapshot.records[kind].map(({ id }) => id),
    );
    for (const id of deleted) {
      if (RETURNING_KINDS.includes(kind)) newIds.set(id, await livingId(ledger, kind, id));
      else gone.add(id);
    }
  }
  const living = (id: Id) => newIds.get(id) ?? id;
  const renewed = RETURNING_KINDS.map((kind) => [
    kind,
    snapshot.records[kind].map((record) => ({ ...record, id: living(record.id) })),
  ]);
  const photos = snapshot.records.photos.map(({ id, expenseId, fileName, ...photo }) => ({
    ...photo,
    id: living(id),
    expenseId: living(expenseId),
    fileName: newIds.has(id) ? `${living(id).replace(/[^a-z0-9]/g, '')}.jpg` : fileName,
  }));
  const tripIds = snapshot === original ? [] : snapshot.records.trips.map(({ id }) => id);
  return {
    snapshot: { ...snapshot, records: { ...snapshot.records, ...Object.fromEntries(renewed), photos } } as Snapshot,
    returning: new Set([...tripIds, ...newIds.values()]),
    gone,
  };
}
