import { strToU8, Zip, ZipPassThrough } from 'fflate';
import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import { Refusal } from '@/lib/domain/errors';
import { idField, momentFields, optionalText } from '@/lib/domain/fields';
import { BadFile, decodeOr, megabytes, SYNC_LIMITS } from '@/lib/domain/sync/faults';
import { pace } from '@/lib/services/pace';
import type { PhotoFolder } from '@/lib/services/photos/photoFolder';
import { allPhotoFiles } from '@/lib/storage/queries/syncRecords';
import { listSubjects } from '@/lib/storage/queries/syncState';
import { LISTS_SCOPE } from '@/lib/storage/records';
import type { PickedFile } from '@/types/sync';
import { gzip, lengthOfAll } from './packing';
import { readSigned, readSnapshot, SIGNATURE, writeSnapshot, type Edition, type Snapshot } from './snapshot';
import { openZip } from './zipReader';

const MANIFEST = 'backup.json';

/** An unanswered entry as it was said. It is read again on restoring, so it outlasts any change to the parser. */
const sentenceSchema = z.object({
  id: idField,
  tripId: idField,
  transcript: optionalText(LIMITS.transcript),
  moment: z.object(momentFields),
  country: z.nullable(z.string().check(z.length(2))),
  isCutOff: z.boolean(),
});

export type WaitingSentence = z.infer<typeof sentenceSchema>;

const manifestSchema = z.object({
  snapshots: z.array(z.string()),
  photos: z.array(z.string()),
  waiting: z._default(z.array(sentenceSchema), []),
  isSharedTrip: z._default(z.boolean(), false),
});

type Manifest = z.infer<typeof manifestSchema>;

// More than the two headers and the manifest's line that each file in the zip brings.
const ENTRY_OVERHEAD = 500;

/** Makes the zip a piece at a time, and puts in nothing that `readBackup` would refuse. */
export function startBackup({ repository, photoFiles }: PhotoFolder, append: (piece: Uint8Array) => void) {
  const listed: Pick<Manifest, 'snapshots' | 'photos'> = { snapshots: [], photos: [] };
  let photosLeftOut = 0;
  const used = { backupBytes: 0, backupFiles: 0, textBytes: 0 };
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    append(piece);
  });

  function add(path: string, bytes: Uint8Array) {
    used.backupBytes += bytes.length + ENTRY_OVERHEAD;
    used.backupFiles++;
    const isOver = (Object.keys(used) as (keyof typeof used)[]).some((limit) => used[limit] > SYNC_LIMITS[limit]);
    if (isOver || bytes.length > SYNC_LIMITS.fileBytes) {
      throw new Refusal(
        `Your trips are too large for one backup, which holds ${megabytes(SYNC_LIMITS.backupBytes)} ` +
          `with ${megabytes(SYNC_LIMITS.textBytes)} of records. Export old trips and delete them to make room.`,
      );
    }
    const entry = new ZipPassThrough(path);
    // Fixed, because a zip cannot hold the date of a phone whose clock has fallen back to 1970.
    entry.mtime = '2026-01-02';
    zip.add(entry);
    entry.push(bytes, true);
  }

  /** Starts again if the subject changes meanwhile. `scopes` narrows it to one trip. */
  async function addSnapshot(id: string, part?: { scopes: string[]; edition: Edition }): Promise<void> {
    const subject = (await repository.read(listSubjects)).find((each) => each.id === id);
    if (!subject && !part) return;
    const { version = 0, scopes = [id] } = { ...subject, ...part };
    const lines = await writeSnapshot(repository, { id, version, scopes }, part?.edition);
    if (!lines) return addSnapshot(id, part);
    const name = `${part?.edition.subject ?? id}.snapshot`;
    used.textBytes += lengthOfAll(lines);
    add(name, await gzip(lines));
    listed.snapshots.unshift(name);
  }

  return {
    addSnapshot,
    async addPhoto(fileName: string, nameInZip = fileName) {
      const bytes = await photoFiles.read(fileName);
      if (!bytes) return void photosLeftOut++;
      add(`photos/${nameInZip}`, bytes);
      listed.photos.push(nameInZip);
      await pace();
    },
    /** Gives the number of photos whose files are not on this device. */
    finish(rest: Partial<Manifest>) {
      add(MANIFEST, strToU8(JSON.stringify({ ...SIGNATURE, ...listed, ...rest })));
      zip.end();
      return { photosLeftOut };
    },
  };
}

export async function writeBackup(
  folder: PhotoFolder,
  waiting: WaitingSentence[],
  append: (piece: Uint8Array) => void,
) {
  const backup = startBackup(folder, append);
  // The lists go last, so that they have every category that a trip came to use meanwhile.
  const tripIds = (await folder.repository.read(listSubjects)).map(({ id }) => id).filter((id) => id !== LISTS_SCOPE);
  for (const id of [...tripIds, LISTS_SCOPE]) await backup.addSnapshot(id);
  const fileNames = (await folder.repository.read(allPhotoFiles)).map(({ fileName }) => fileName);
  for (const fileName of new Set(fileNames)) await backup.addPhoto(fileName);
  return backup.finish({ waiting });
}

export interface Backup {
  snapshots: Snapshot[];
  waiting: WaitingSentence[];
  /** One trip from someone else's phone, and no backup of the user's own. */
  isSharedTrip: boolean;
  /** A backup lacks the files that its device had not received. */
  photos: Set<string>;
  readPhoto(fileName: string): Promise<Uint8Array>;
}

/** Checks every byte that a restore would use, so that a bad file changes nothing. */
export async function readBackup(file: PickedFile, onProgress: (done: number) => void): Promise<Backup> {
  const zip = await openZip(file);
  if (!zip.has(MANIFEST)) throw new BadFile('foreign');
  const signed = readSigned(await zip.read(MANIFEST));
  const manifest = decodeOr('damaged', () => manifestSchema.parse(signed));
  const names = [...manifest.snapshots, ...manifest.photos];
  const size = names.reduce((sum, name) => sum + zip.sizeOf(name), 0);
  if (size > SYNC_LIMITS.backupBytes || names.length > SYNC_LIMITS.backupFiles) throw new BadFile('tooLarge');

  let checked = 0;
  function read(name: string) {
    onProgress(checked / size);
    checked += zip.sizeOf(name);
    return zip.read(name);
  }
  const snapshots = [];
  let room = SYNC_LIMITS.textBytes;
  for (const name of manifest.snapshots) {
    const snapshot = await readSnapshot(await read(name), room);
    room -= snapshot.textBytes;
    snapshots.push(snapshot);
  }
  const photos = new Set(manifest.photos);
  for (const name of photos) await read(name);
  return { ...manifest, snapshots, photos, readPhoto: zip.read };
}
