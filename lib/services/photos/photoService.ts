import { LIMITS } from '@/lib/constants/limits';
import { Refusal } from '@/lib/domain/errors';
import { countOf } from '@/lib/domain/text';
import type { Core } from '@/lib/services/core';
import { findPosition } from '@/lib/services/places/position';
import { photosOf } from '@/lib/storage/queries/photos';
import type { Reader } from '@/lib/storage/reader';
import type { Id } from '@/types/basics';
import type { Photo } from '@/types/expense';
import type { LocationAdapter, PhotoFiles, PhotoPicker, PhotoSource, PickedPhoto } from '@/types/photoAdapters';
import { sweepPhotoFiles, withPhotoFiles } from './photoFolder';

interface Parts {
  location: LocationAdapter;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
}

export interface ShownPhoto extends Photo {
  /** Null until sync brings the file. */
  uri: string | null;
}

const PICKING_FOR = 'pickingPhotoFor';

const LIMIT = `Photo limit reached: an expense holds up to ${LIMITS.photosPerExpense} photos.`;
const NOT_STORED = 'The photo could not be stored, so nothing was added. Free some space on this device and try again.';

function refuseAsNotStored(error: unknown): never {
  throw error instanceof Refusal ? error : new Refusal(NOT_STORED, { cause: error });
}

async function roomOn(ledger: Reader, expenseId: Id, needed = 1) {
  const expense = await ledger.get('expenses', expenseId);
  if (!expense) throw new Refusal('This expense has been deleted.');
  const photos = await photosOf(ledger, expenseId);
  const room = LIMITS.photosPerExpense - photos.length;
  if (room < needed) throw new Refusal(`${LIMIT} Remove one to add another.`);
  return { expense, photos, room };
}

export function createPhotoService({ repository, clock, newId, settings }: Core, parts: Parts) {
  const { location, photoFiles, photoPicker } = parts;
  const folder = { repository, photoFiles };

  /** All of the pictures are added, or none. */
  async function attach(expenseId: Id, picked: PickedPhoto[]): Promise<Id[]> {
    const pictures: { id: Id; fileName: string; bytes: Uint8Array }[] = [];
    // One at a time: a camera's full picture takes a hundred megabytes to open.
    for (const read of picked) {
      const id = newId();
      pictures.push({ id, fileName: `${id}.jpg`, bytes: await read().catch(refuseAsNotStored) });
    }
    const fileNames = pictures.map(({ fileName }) => fileName);
    await withPhotoFiles(folder, fileNames, async () => {
      for (const { fileName, bytes } of pictures) await photoFiles.write(fileName, bytes);
      await repository.write(async (ledger) => {
        const { expense, photos } = await roomOn(ledger, expenseId, pictures.length);
        const shared = { tripId: expense.tripId, expenseId, takenAt: ledger.now, lat: expense.lat, lng: expense.lng };
        // Positions close up over removed photos, so that they stay within the limit.
        await ledger.update(
          'photos',
          photos.map(({ id }, position) => ({ id, position })),
        );
        await ledger.put(
          'photos',
          pictures.map(({ id, fileName }, index) => ({ ...shared, id, fileName, position: photos.length + index })),
        );
      });
    }).catch(refuseAsNotStored);
    return pictures.map(({ id }) => id);
  }

  async function noteWhereTaken(ids: Id[]) {
    const position = await findPosition(location, clock);
    if (!position) return;
    const patches = ids.map((id) => ({ id, ...position }));
    await repository.write((ledger) => ledger.update('photos', patches, { background: true }));
  }

  return {
    /** Opens the camera or the library, and gives the number of photos added. */
    async add(expenseId: Id, source: PhotoSource): Promise<number | 'denied'> {
      const { room } = await repository.read((ledger) => roomOn(ledger, expenseId));
      await settings.set(PICKING_FOR, expenseId).catch(refuseAsNotStored);
      const picked = await photoPicker.pick(source, room);
      if (picked === 'denied') return picked;
      if (picked.length === 0) return 0;
      const ids = await attach(expenseId, picked.slice(0, room));
      // Without a position of its own, a photo keeps its expense's.
      if (source === 'camera') noteWhereTaken(ids).catch(() => {});
      // A browser's file chooser has no limit.
      if (picked.length > room) throw new Refusal(`${LIMIT} ${countOf(picked.length - room, 'photo')} left out.`);
      return ids.length;
    },

    /** Adds the photos from a camera behind which Android closed the app, and gives their number. */
    async recover(): Promise<number> {
      const picked = await photoPicker.recover();
      const expenseId = picked.length > 0 && (await settings.get<Id>(PICKING_FOR));
      return expenseId ? (await attach(expenseId, picked)).length : 0;
    },

    remove: (id: Id) => repository.write((ledger) => ledger.remove('photos', [id])),

    async shown(expenseId: Id): Promise<ShownPhoto[]> {
      const photos = await repository.read((ledger) => photosOf(ledger, expenseId));
      return Promise.all(photos.map(async (photo) => ({ ...photo, uri: await photoFiles.uri(photo.fileName) })));
    },

    start(): () => void {
      void sweepPhotoFiles(folder);
      return repository.subscribe(({ tables }) => tables.has('photos') && void sweepPhotoFiles(folder));
    },
  };
}
