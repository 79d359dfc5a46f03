import { copySuffix } from '@/lib/domain/sync/lineage';
import { withPhotoFiles, type PhotoFolder } from '@/lib/services/photos/photoFolder';
import { deletedAmong, isDeleted, storedAmong } from '@/lib/storage/queries/syncRecords';
import type { Reader } from '@/lib/storage/reader';
import { KINDS, type Kind } from '@/lib/storage/records';
import type { Id } from '@/types/basics';
import { FUND, OUTSIDE } from '@/types/people';
import type { PickedFile, Restored } from '@/types/sync';
import { readBackup } from './backupFile';
import { mergeSnapshot } from './merge';
import { pagesOf } from './pace';
import type { Snapshot } from './snapshot';

/** Is given the names of the trips that were deleted since the backup, and answers whether to bring them back. */
export type AskToBringBack = (tripNames: string[]) => Promise<boolean>;

const LINKS = ['id', 'tripId', 'expenseId', 'payerId', 'fromId', 'toId', 'mePersonId', 'usualPayerId'];
const PHOTOS_AT_ONCE = 25;

const fileNameWith = (suffix: string, fileName: string) => fileName.replace('.', `${suffix}.`);

/** A deleted trip's ids cannot be used again, so it returns under new ones: the same each time, not to be doubled. */
function copyOf(snapshot: Snapshot, tripId: Id, suffix: string): Snapshot {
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
  const byKind = (copy: (kind: Kind) => unknown[]) => Object.fromEntries(KINDS.map((kind) => [kind, copy(kind)]));
  const copyRecord = (kind: Kind, record: object) =>
    Object.fromEntries(Object.entries(record).map(([field, value]) => [field, copyField(kind, field, value)]));
  const isOwn = (kind: Kind, id: Id) => kind !== 'trips' && (kind !== 'budgets' || id.startsWith(`${tripId}.`));
  return {
    ...snapshot,
    subject: tripId + suffix,
    records: byKind((kind) => snapshot.records[kind].map((record) => copyRecord(kind, record))),
    deleted: byKind((kind) => snapshot.deleted[kind].filter((id) => isOwn(kind, id)).map((id) => newId(kind, id))),
  } as Snapshot;
}

async function planFor(ledger: Reader, snapshot: Snapshot) {
  const [trip] = snapshot.records.trips;
  if (!trip || !(await isDeleted(ledger, 'trips', trip.id))) return { snapshot, suffix: '', deletedName: null };
  let copy = 1;
  while (await isDeleted(ledger, 'trips', trip.id + copySuffix(trip.id, copy))) copy++;
  const suffix = copySuffix(trip.id, copy);
  const isBack = await ledger.get('trips', trip.id + suffix);
  return { snapshot, suffix, deletedName: isBack ? null : trip.name };
}

export async function restoreBackup(folder: PhotoFolder, file: PickedFile, ask: AskToBringBack): Promise<Restored> {
  const { repository, photoFiles } = folder;
  const backup = await readBackup(file);
  const plans = await Promise.all(backup.snapshots.map((each) => repository.read((ledger) => planFor(ledger, each))));
  const deletedNames = plans.flatMap(({ deletedName }) => deletedName ?? []);
  const bringsBack = deletedNames.length > 0 && (await ask(deletedNames));
  const restored = { trips: 0, expenses: 0, photos: 0, expensesLeftDeleted: 0 };
  const filesHere = new Set(await photoFiles.list());

  for (const { snapshot: original, suffix, deletedName } of plans) {
    if (deletedName !== null && !bringsBack) continue;
    const [trip] = original.records.trips;
    const snapshot = trip && suffix ? copyOf(original, trip.id, suffix) : original;
    const among = (query: typeof storedAmong, kind: Kind) =>
      repository.read((ledger) =>
        query(
          ledger,
          kind,
          snapshot.records[kind].map(({ id }) => id),
        ),
      );
    const had = { trips: await among(storedAmong, 'trips'), expenses: await among(storedAmong, 'expenses') };
    await mergeSnapshot(repository, snapshot);
    for (const kind of ['trips', 'expenses'] as const)
      restored[kind] += (await among(storedAmong, kind)).size - had[kind].size;
    restored.expensesLeftDeleted += (await among(deletedAmong, 'expenses')).size;

    const photoIds = await among(storedAmong, 'photos');
    const lacking = original.records.photos
      .map(({ id, fileName }) => ({ id: id + suffix, from: fileName, to: fileNameWith(suffix, fileName) }))
      .filter(({ id, to }) => photoIds.has(id) && !filesHere.has(to));
    for (const page of pagesOf(lacking, PHOTOS_AT_ONCE)) {
      await withPhotoFiles(
        folder,
        page.map(({ to }) => to),
        async () => {
          for (const { from, to } of page) {
            const bytes = await backup.readPhoto(from);
            if (!bytes) continue;
            await photoFiles.write(to, bytes);
            restored.photos++;
          }
        },
      );
    }
  }
  return restored;
}
