import { copySuffix } from '@/lib/domain/sync/lineage';
import { deletedAmong, isDeleted, livingId } from '@/lib/storage/queries/syncRecords';
import type { Reader } from '@/lib/storage/reader';
import { byKind, type Kind } from '@/lib/storage/records';
import type { Id } from '@/types/basics';
import { FUND, OUTSIDE } from '@/types/people';
import type { Snapshot } from '../snapshot';

// A deleted id cannot be used again, so a record returns under a new one: the same each time, not to be doubled.

/** What can be brought back by itself. A person cannot: their part in each expense was given to the others. */
export const RETURNING_KINDS: Kind[] = ['exchanges', 'handovers', 'expenses', 'photos'];

const LINKS = [
  'id',
  'tripId',
  'expenseId',
  'refundOf',
  'payerId',
  'ownerId',
  'fromId',
  'toId',
  'mePersonId',
  'usualPayerId',
];

const fileNameWith = (suffix: string, fileName: string) => fileName.replace('.', `${suffix}.`);

function copyOfTrip(snapshot: Snapshot, tripId: Id, suffix: string): Snapshot {
  const newId = (kind: Kind | null, id: Id) => {
    if (kind === 'budgets') return id.replace(tripId, tripId + suffix);
    return id === FUND || id === OUTSIDE ? id : id + suffix;
  };
  function copyField(kind: Kind, field: string, value: unknown) {
    if (field === 'shares') {
      return Object.fromEntries(Object.entries(value as object).map(([id, weight]) => [newId(null, id), weight]));
    }
    if (field === 'fileName') return fileNameWith(suffix, value as string);
    return LINKS.includes(field) && value !== null ? newId(field === 'id' ? kind : null, value as Id) : value;
  }
  const copyRecord = (kind: Kind, record: object): unknown =>
    Object.fromEntries(Object.entries(record).map(([field, value]) => [field, copyField(kind, field, value)]));
  const isOwn = (kind: Kind, id: Id) => kind !== 'trips' && (kind !== 'budgets' || id.startsWith(`${tripId}.`));
  return {
    ...snapshot,
    subject: tripId + suffix,
    records: byKind((kind) => snapshot.records[kind].map((record) => copyRecord(kind, record))),
    deleted: byKind((kind) => snapshot.deleted[kind].filter((id) => isOwn(kind, id)).map((id) => newId(kind, id))),
  } as Snapshot;
}

async function withLivingTrip(ledger: Reader, snapshot: Snapshot): Promise<Snapshot> {
  const [trip] = snapshot.records.trips;
  if (!trip || !(await isDeleted(ledger, 'trips', trip.id))) return snapshot;
  let copy = 1;
  while (await isDeleted(ledger, 'trips', trip.id + copySuffix(trip.id, copy))) copy++;
  return copyOfTrip(snapshot, trip.id, copySuffix(trip.id, copy));
}

/** The snapshot as it could be stored here, with its records in the same order, and the ids that are new. */
export async function withLivingIds(ledger: Reader, original: Snapshot) {
  const snapshot = await withLivingTrip(ledger, original);
  const newIds = new Map<Id, Id>();
  for (const kind of RETURNING_KINDS) {
    const deleted = await deletedAmong(
      ledger,
      kind,
      snapshot.records[kind].map(({ id }) => id),
    );
    for (const id of deleted) newIds.set(id, await livingId(ledger, kind, id));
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
  };
}
