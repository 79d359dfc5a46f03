import { expect, test, vi } from 'vitest';
import { refuseNonPicture } from '@/lib/domain/pictures';
import { photosOf } from '@/lib/storage/queries/photos';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';
import { createTestPhotoFiles } from '@/test/support/photoFiles';
import { sweepPhotoFiles, withPhotoFiles } from './photoFolder';
import { createPhotoService } from './photoService';

const picture = async () => Uint8Array.of(1, 2, 3);
const pictures = (count) => Array(count).fill(picture);
const never = () => new Promise(() => {});

async function setUp() {
  const core = await createTestCore();
  const parts = {
    photoFiles: createTestPhotoFiles(),
    photoPicker: { pick: vi.fn(async () => [picture]), recover: async () => [] },
    location: { permission: async () => 'granted', lastKnown: async () => ({ lat: 41.15, lng: -8.61 }) },
  };
  const photos = createPhotoService(core, parts);
  photos.start();
  const trip = await core.trips.add(tripInput());
  const expense = await core.expenses.add(trip.id, expenseInput({ lat: 38.71, lng: -9.14 }));
  const rows = () => core.repository.read((ledger) => photosOf(ledger, expense.id));
  return {
    ...core,
    ...parts,
    photos,
    trip,
    expense,
    rows,
    counts: async () => ({ rows: (await rows()).length, files: parts.photoFiles.files.size }),
    add(picked, source = 'library') {
      parts.photoPicker.pick.mockResolvedValueOnce(picked);
      return photos.add(expense.id, source);
    },
    async relaunch() {
      const relaunched = createPhotoService(await createTestCore(core), parts);
      relaunched.start();
      return relaunched;
    },
  };
}

test('a sixth photo is refused before the camera opens', async () => {
  const { add, counts, photoPicker } = await setUp();
  await add(pictures(5));
  await expect(add([picture], 'camera')).rejects.toThrow('up to 5 photos');
  expect(photoPicker.pick).toHaveBeenCalledTimes(1);
  expect(await counts()).toEqual({ rows: 5, files: 5 });
});

test('of too many chosen, those that fit are added and the rest are reported', async () => {
  const { add, counts } = await setUp();
  await expect(add(pictures(7))).rejects.toThrow('2 photos left out');
  expect(await counts()).toEqual({ rows: 5, files: 5 });
});

test('two additions at once cannot pass the limit', async () => {
  const { add, counts } = await setUp();
  await Promise.allSettled([add(pictures(3)), add(pictures(3))]);
  expect(await counts()).toEqual({ rows: 3, files: 3 });
});

test('a photo added after a removal comes last, at a position under five', async () => {
  const { add, rows, photos } = await setUp();
  await add(pictures(5));
  const [first, ...kept] = await rows();
  await photos.remove(first.id);
  await add([picture]);
  expect((await rows()).slice(0, 4).map(({ id }) => id)).toEqual(kept.map(({ id }) => id));
  expect((await rows()).map(({ position }) => position)).toEqual([0, 1, 2, 3, 4]);
});

test('a library photo follows its expense’s place, and a camera’s keeps its own', async () => {
  const { add, rows, expenses, expense } = await setUp();
  const taken = { lat: 41.15, lng: -8.61 };
  await add([picture]);
  await add([picture], 'camera');
  await expect.poll(rows).toMatchObject([{ lat: 38.71, lng: -9.14 }, taken]);
  for (const place of [
    { lat: 38.8, lng: -9.39 },
    { lat: null, lng: null },
    { lat: 0, lng: 0 },
  ]) {
    await expenses.edit(expense.id, place);
    expect(await rows()).toMatchObject([place, taken]);
  }
});

test('a file that is no image, or a full disk, is explained and changes nothing', async () => {
  const { add, counts, photoFiles } = await setUp();
  await expect(add([picture, async () => refuseNonPicture('text')])).rejects.toThrow('not an image');
  const { write } = photoFiles;
  photoFiles.write = (...file) => write(...file).then(() => (photoFiles.isFull = true));
  await expect(add(pictures(2))).rejects.toThrow('Free some space');
  expect(await counts()).toEqual({ rows: 0, files: 0 });
});

test("a library photo keeps its expense's place, and a camera photo where it was taken", async () => {
  const { add, rows, clock } = await setUp();
  clock.set('2026-06-11T09:30:00.000Z');
  await add([picture]);
  await add([picture], 'camera');
  const takenAt = expect.stringContaining('2026-06-11T09:30');
  await expect.poll(rows).toMatchObject([
    { takenAt, lat: 38.71, lng: -9.14 },
    { takenAt, lat: 41.15, lng: -8.61 },
  ]);
});

test('a photo remains when its expense is edited', async () => {
  const { add, expenses, expense, photos } = await setUp();
  await add([picture]);
  await expenses.edit(expense.id, { item: 'Dinner', amount: '20' });
  expect(await photos.shown(expense.id)).toMatchObject([{ uri: expect.stringContaining('AQID') }]);
});

test.each([
  ['expense', ({ expenses, expense }) => expenses.remove(expense.id)],
  ['trip', ({ trips, trip }) => trips.remove(trip.id)],
])('files go with their %s', async (_, remove) => {
  const app = await setUp();
  await app.add(pictures(2));
  await remove(app);
  await expect.poll(app.counts).toEqual({ rows: 0, files: 0 });
});

test('an expense deleted while the camera is open leaves no file', async () => {
  const { add, counts, expenses, expense } = await setUp();
  await expect(add([() => expenses.remove(expense.id).then(picture)])).rejects.toThrow('has been deleted');
  expect(await counts()).toEqual({ rows: 0, files: 0 });
});

test('a crash between file and row leaves nothing after the next launch', async () => {
  const { add, counts, photoFiles, relaunch } = await setUp();
  await add([picture]);
  const { write } = photoFiles;
  photoFiles.write = (...file) => write(...file).then(never);
  void add([picture]);
  await expect.poll(counts).toEqual({ rows: 1, files: 2 });
  await relaunch();
  await expect.poll(counts).toEqual({ rows: 1, files: 1 });
});

test('a file that could not be deleted goes at the next launch', async () => {
  const { add, counts, photoFiles, expenses, expense, relaunch } = await setUp();
  await add([picture]);
  vi.spyOn(photoFiles, 'remove').mockRejectedValueOnce(new Error('busy'));
  await expenses.remove(expense.id);
  expect(await counts()).toEqual({ rows: 0, files: 1 });
  await relaunch();
  await expect.poll(counts).toEqual({ rows: 0, files: 0 });
});

test('a sweep spares a file whose row is still to come, and takes every other', async () => {
  const app = await setUp();
  const { repository, photoFiles, trip, expense } = app;
  const names = Array.from({ length: 60 }, (_, index) => `f${index}.jpg`);
  const row = { id: 'p', tripId: trip.id, expenseId: expense.id, position: 0, takenAt: expense.createdAt };
  await withPhotoFiles(app, names, async () => {
    for (const name of names) await photoFiles.write(name, await picture());
    await sweepPhotoFiles(app);
    await repository.write((ledger) => ledger.put('photos', [{ ...row, fileName: 'f7.jpg', lat: null, lng: null }]));
  });
  expect(await photoFiles.list()).toEqual(['f7.jpg']);
});

test('a photo taken while the system had closed the app reaches its expense', async () => {
  const { photos, expense, photoPicker, counts, relaunch } = await setUp();
  photoPicker.pick.mockImplementation(never);
  void photos.add(expense.id, 'camera');
  await vi.waitFor(() => expect(photoPicker.pick).toHaveBeenCalled());
  photoPicker.recover = async () => [picture];
  expect(await (await relaunch()).recover()).toBe(1);
  expect(await counts()).toEqual({ rows: 1, files: 1 });
});
