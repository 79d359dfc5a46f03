import { originOf } from '@/lib/domain/sync/lineage';
import { byKind, type Kind } from '@/lib/storage/records';
import type { Id } from '@/types/basics';
import { FUND, OUTSIDE } from '@/types/people';
import type { Edition, Snapshot } from './snapshot';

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

export const stemOf = (fileName: string): string => fileName.replace('.jpg', '');

/** One trip with all its ids and photo files renamed, and without the markers of any trip before it. */
export function renaming(tripId: Id, rename: (id: Id) => Id): Edition {
  const newId = (kind: Kind | null, id: Id) => {
    if (kind === 'budgets') return id.replace(tripId, rename(tripId));
    return id === FUND || id === OUTSIDE ? id : rename(id);
  };
  function newField(kind: Kind, field: string, value: unknown) {
    if (field === 'shares') {
      return Object.fromEntries(Object.entries(value as object).map(([id, weight]) => [newId(null, id), weight]));
    }
    if (field === 'fileName') return `${rename(stemOf(value as string))}.jpg`;
    return LINKS.includes(field) && value !== null ? newId(field === 'id' ? kind : null, value as Id) : value;
  }
  const newRecord = <Item extends object>(kind: Kind, record: Item) =>
    Object.fromEntries(Object.entries(record).map(([field, value]) => [field, newField(kind, field, value)])) as Item;
  const isOwn = (kind: Kind, id: Id) => kind !== 'trips' && (kind !== 'budgets' || id.startsWith(`${tripId}.`));
  return {
    subject: originOf(rename(tripId)),
    records: (kind, records) => records.map((record) => newRecord(kind, record)),
    deleted: (kind, ids) => ids.filter((id) => isOwn(kind, id)).map((id) => newId(kind, id)),
  };
}

export const edited = (snapshot: Snapshot, edition: Partial<Edition>): Snapshot =>
  ({
    ...snapshot,
    subject: edition.subject ?? snapshot.subject,
    records: byKind((kind) => edition.records?.(kind, snapshot.records[kind]) ?? snapshot.records[kind]),
    deleted: byKind((kind) => edition.deleted?.(kind, snapshot.deleted[kind]) ?? snapshot.deleted[kind]),
  }) as Snapshot;
