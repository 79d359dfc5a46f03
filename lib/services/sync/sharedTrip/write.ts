import { originOf, sharedTripId, uncopied } from '@/lib/domain/sync/lineage';
import type { PhotoFolder } from '@/lib/services/photos/photoFolder';
import { requireTrip } from '@/lib/storage/queries/trips';
import { LISTS_SCOPE, type Kind, type Stamped } from '@/lib/storage/records';
import type { Id } from '@/types/basics';
import { startBackup } from '../backupFile';
import { renaming } from '../editions';
import type { Edition } from '../snapshot';
import { impersonal } from './personal';

/** A backup of one trip alone: its records, its photos, and the categories and payment methods that it uses. */
export async function writeSharedTrip(folder: PhotoFolder, tripId: Id, append: (piece: Uint8Array) => void) {
  const [entryIds, fileNames] = [new Set<Id | null>(), new Set<string>()];
  function noteUses(record: Stamped<Kind>) {
    if ('categoryId' in record && record.amount !== null) entryIds.add(record.categoryId);
    if ('paymentMethodId' in record) entryIds.add(record.paymentMethodId);
    if ('fileName' in record) fileNames.add(record.fileName);
  }

  const renamed = renaming(tripId, (id) => (id === tripId ? sharedTripId(id) : uncopied(id)));
  const trip: Edition = {
    ...renamed,
    records(kind, records) {
      records.forEach((record) => noteUses(record as Stamped<Kind>));
      return renamed.records(kind, records).map((record) => impersonal(kind, record));
    },
  };
  const lists: Edition = {
    subject: LISTS_SCOPE,
    records: (kind, entries) => entries.filter(({ id }) => entryIds.has(id)).map((entry) => impersonal(kind, entry)),
    deleted: () => [],
  };

  const file = startBackup(folder, append);
  await file.addSnapshot(originOf(tripId), { scopes: [tripId], edition: trip });
  // Sync can delete the trip at any time, and its snapshot is then empty.
  await folder.repository.read((ledger) => requireTrip(ledger, tripId));
  await file.addSnapshot(LISTS_SCOPE, { scopes: [LISTS_SCOPE], edition: lists });
  for (const fileName of fileNames) await file.addPhoto(fileName, uncopied(fileName));
  return file.finish({ isSharedTrip: true });
}
