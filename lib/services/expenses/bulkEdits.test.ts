import { expect, test, vi } from 'vitest';
import { describeRemoval } from '@/lib/domain/expenses/removal';
import { createPhotoService } from '@/lib/services/photos/photoService';
import { learnedCategories } from '@/lib/storage/queries/lessons';
import { removalOf } from '@/lib/storage/queries/selection';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';
import { createTestPhotoFiles } from '@/test/support/photoFiles';

async function start() {
  const core = await createTestCore();
  const trip = await core.trips.add(tripInput());
  const add = (id, changes = {}) => core.expenses.add(trip.id, expenseInput({ item: id, ...changes }), { id });
  for (const id of ['a', 'b', 'c']) await add(id);
  const column = async (field) =>
    (await core.repository.read((ledger) => ledger.list('expenses'))).map((each) => each[field]);
  return { ...core, trip, add, column };
}

test('a category set for many is remembered, and Undo spares what has changed since', async () => {
  const { expenses, repository, trip, column } = await start();
  const { count, undo } = await expenses.setCategory(trip.id, ['a', 'b', 'gone'], 'shopping');
  expect([count, await column('categoryId')]).toEqual([2, ['shopping', 'shopping', 'food']]);
  expect((await repository.read(learnedCategories)).get('a')).toBe('shopping');
  await expenses.edit('b', { categoryId: 'lodging' });
  await undo();
  expect(await column('categoryId')).toEqual(['food', 'lodging', 'food']);
  expect([...(await repository.read(learnedCategories))]).toEqual([['b', 'lodging']]);
  await expect(expenses.setCategory(trip.id, ['a'], 'gone')).rejects.toThrow('That category has been deleted.');
});

test('deleting many says what goes and what stays, and takes their photos', async () => {
  const app = await start();
  const { expenses, repository, trip, add, column } = app;
  const photoFiles = createTestPhotoFiles();
  const photoPicker = { pick: async () => [async () => Uint8Array.of(1)] };
  const photos = createPhotoService(app, { photoFiles, photoPicker, location: { permission: async () => 'denied' } });
  photos.start();
  for (const id of ['a', 'c']) await photos.add(id, 'library');
  await add('d', { amount: '7', currency: 'GBP' });
  await add('refundA', { kind: 'refund', refundOf: 'a', amount: '5' });
  await add('refundB', { kind: 'refund', refundOf: 'b', amount: '1' });

  const ids = ['a', 'b', 'd', 'refundA'];
  expect(describeRemoval(await repository.read((ledger) => removalOf(ledger, trip.id, ids)), 'EUR')).toEqual({
    title: 'Delete 3 expenses and 1 refund?',
    message:
      '3 expenses, 1 refund and 1 photo will be gone for good: €25.00 + £7.00 unconverted in all. ' +
      '1 linked refund will stay, and still count.',
  });
  await expenses.removeMany(ids);
  expect(await column('id')).toEqual(['c', 'refundB']);
  await vi.waitFor(() => expect(photoFiles.files.size).toBe(1));
});
