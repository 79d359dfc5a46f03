import { expect, test } from 'vitest';
import { learnedCategories } from '@/lib/storage/queries/lessons';
import { expenseInput } from '@/test/support/core';
import { cloudText, twoDevices } from '@/test/sync/device';

async function taught() {
  const devices = await twoDevices();
  const { phone, tablet, trip, meet } = devices;
  const teach = (item, categoryId) =>
    phone.expenses.add(trip.id, expenseInput({ item, categoryId }), { isCategoryChosen: true });
  const learned = () => meet().then(async () => Object.fromEntries(await tablet.repository.read(learnedCategories)));
  return { ...devices, teach, learned };
}

test('Undo takes a lesson back on every device, and the one before it holds again', async () => {
  const { phone, teach, learned } = await taught();
  const first = await teach('Zörp', 'food');
  const second = await teach('zorp', 'lodging');
  expect(await learned()).toEqual({ zorp: 'lodging' });
  await phone.voice.undo([second.id]);
  expect(await learned()).toEqual({ zorp: 'food' });
  await phone.voice.undo([first.id]);
  expect(await learned()).toEqual({});
});

test('a deleted trip takes the names that it taught out of iCloud', async () => {
  const { phone, trip, cloud, teach, learned } = await taught();
  await teach('Zorp', 'food');
  await learned();
  expect(cloudText(cloud)).toMatch(/zorp/i);
  await phone.trips.remove(trip.id);
  expect(await learned()).toEqual({});
  expect(cloudText(cloud)).not.toMatch(/zorp/i);
});
