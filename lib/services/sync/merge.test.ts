import { expect, test } from 'vitest';
import { expenseInput, TODAY, tripInput } from '@/test/support/core';
import { createCloud } from '@/test/sync/cloud';
import { cloudText, createDevice, settle, twoDevices } from '@/test/sync/device';

const write = (device, job) => device.repository.write(job);

test('a phone with 40 expenses and a tablet with an old 25 of them both end with 40', async () => {
  const { phone, tablet, trip, meet } = await twoDevices();
  for (let count = 0; count < 25; count++) await phone.expenses.add(trip.id, expenseInput());
  await meet();
  for (let count = 0; count < 15; count++) await phone.expenses.add(trip.id, expenseInput());
  expect(await tablet.list('expenses')).toHaveLength(25);
  expect((await meet()).expenses).toHaveLength(40);
});

test('edits to different parts of an expense both stay, and an amount keeps its own currency', async () => {
  const { phone, tablet, trip, meet } = await twoDevices();
  const { id } = await phone.expenses.add(trip.id, expenseInput());
  await meet();
  await phone.expenses.edit(id, { amount: '1500', currency: 'JPY', note: 'With tip' });
  tablet.clock.set('2026-06-11T00:00:00.000Z');
  await tablet.expenses.edit(id, { amount: '16', placeName: 'Alfama' });
  expect((await meet()).expenses).toMatchObject([
    { amount: '16', currency: 'EUR', convertedAmount: '16', note: 'With tip', placeName: 'Alfama' },
  ]);
});

test("a later position does not beat the user's own place, and a clock stuck in 1999 loses no edit", async () => {
  const { phone, tablet, trip, meet } = await twoDevices();
  const { id } = await phone.expenses.add(trip.id, expenseInput());
  await meet();
  tablet.clock.set('1999-01-01T00:00:00.000Z');
  await tablet.expenses.edit(id, { lat: 1, lng: 1 });
  phone.clock.set('2030-01-01T00:00:00.000Z');
  await write(phone, (ledger) => ledger.update('expenses', [{ id, lat: 2, lng: 2 }], { background: true }));
  expect((await meet()).expenses).toMatchObject([{ lat: 1, lng: 1 }]);
});

test('an expense added to a trip that was deleted elsewhere lands in "Recovered", with its photo', async () => {
  const { phone, tablet, trip, meet } = await twoDevices();
  const [anna] = await phone.people.add(trip.id, ['Anna']);
  await phone.expenses.add(trip.id, expenseInput({ item: 'Old' }));
  await meet();
  await phone.trips.remove(trip.id);
  const late = await tablet.expenses.add(trip.id, expenseInput({ item: 'Late', shares: { [anna.id]: '1' } }));
  await tablet.addPhoto(late);
  const { trips, expenses, people, files } = await meet();
  expect(trips).toMatchObject([{ name: 'Recovered', homeCurrency: 'EUR' }]);
  expect(expenses).toMatchObject([{ item: 'Late', tripId: trips[0].id, shares: {} }]);
  expect([people.length, Object.keys(files).length]).toEqual([0, 1]);
});

test('what points at a removed person is mended, and no money goes', async () => {
  const { phone, tablet, trip, meet } = await twoDevices();
  const [anna, ben] = (await phone.people.add(trip.id, ['Anna', 'Ben'])).map(({ id }) => id);
  await meet();
  await phone.people.remove(anna);
  await tablet.expenses.add(
    trip.id,
    expenseInput({ payerId: anna, shares: { [anna]: '5', [ben]: '10' }, splitMode: 'amounts' }),
  );
  await tablet.handovers.add(trip.id, [
    { fromId: anna, toId: ben, amount: '9', currency: 'EUR', day: TODAY, note: '' },
  ]);
  await tablet.trips.edit(trip.id, { mePersonId: anna, usualPayerId: anna });
  const { trips, expenses, handovers, people } = await meet();
  expect(expenses).toMatchObject([{ payerId: null, splitMode: 'weights' }]);
  expect(expenses[0].shares).toEqual({ [ben]: '10' });
  expect(trips).toMatchObject([{ mePersonId: null, usualPayerId: null }]);
  expect(people.find(({ id }) => id === handovers[0].fromId).name).toBe('Removed person');
});

test('two people added under one name both stay, told apart', async () => {
  const { phone, tablet, trip, meet } = await twoDevices();
  await phone.people.add(trip.id, ['José']);
  await tablet.people.add(trip.id, ['jose']);
  expect((await meet()).people.map(({ name }) => name)).toEqual(['José', 'jose 2']);
});

test('a trip that arrives before the lists need not wait for them', async () => {
  const { cloud, phone, tablet, trip, meet } = await twoDevices();
  const gifts = { id: 'gifts', name: 'Gifts', icon: 'gift', color: '#123456', sortOrder: 6 };
  await write(phone, (ledger) => ledger.put('categories', [gifts]));
  await phone.expenses.add(trip.id, expenseInput({ categoryId: 'gifts' }));
  await phone.sync.syncNow();
  const [lists] = phone.replica.transfers.splice(0, 1);
  await settle(cloud, [tablet]);
  expect(await tablet.list('expenses')).toMatchObject([{ categoryId: 'gifts' }]);
  lists.run();
  expect((await meet()).categories).toContainEqual(expect.objectContaining(gifts));
});

test('deleted contents leave iCloud, though the device that wrote them never comes back', async () => {
  const { cloud, phone, tablet, trip, meet } = await twoDevices();
  const secret = await tablet.expenses.add(trip.id, expenseInput({ item: 'Surprise ring' }));
  await tablet.addPhoto(secret);
  await meet();
  expect(cloudText(cloud)).toMatch(/Surprise ring[^]*picture|picture[^]*Surprise ring/);
  await phone.expenses.remove(secret.id);
  await settle(cloud, [phone]);
  expect(cloudText(cloud)).not.toMatch(/Surprise ring|picture/);
  await phone.trips.remove(trip.id);
  await settle(cloud, [phone]);
  expect(cloudText(cloud)).not.toContain('Lisbon');
});

test('a new phone gets everything and uploads nothing, and an emptied iCloud deletes nothing', async () => {
  const { cloud, phone, trip, meet } = await twoDevices();
  await phone.addPhoto(await phone.expenses.add(trip.id, expenseInput()));
  const before = await meet();
  const { writes } = cloud;
  const newPhone = await createDevice(cloud.connect());
  await settle(cloud, [newPhone]);
  expect([await newPhone.contents(), cloud.writes]).toEqual([before, writes]);

  const folder = await newPhone.replica.adapter.open();
  for (const name of [...cloud.server.keys()]) await folder.remove(name);
  cloud.flush();
  expect(await meet()).toEqual(before);
  expect(cloud.server.size).toBe(2);
});

test('a save goes through in the middle of a long merge', async () => {
  const cloud = createCloud();
  const [phone, tablet] = [await createDevice(cloud.connect()), await createDevice(cloud.connect())];
  const trip = await phone.trips.add(tripInput());
  for (let count = 0; count < 450; count++) await phone.expenses.add(trip.id, expenseInput());
  await settle(cloud, [phone]);
  const own = await tablet.trips.add(tripInput());
  let mergedBeforeSave;
  const stop = tablet.repository.subscribe(async ({ tables }) => {
    if (!tables.has('expenses') || tables.has('trips')) return;
    stop();
    const alongside = async (ledger) => void (mergedBeforeSave = (await ledger.list('expenses', trip.id)).length);
    await tablet.expenses.add(own.id, expenseInput(), { alongside });
  });
  await settle(cloud, [tablet]);
  expect([mergedBeforeSave, (await tablet.list('expenses')).length]).toEqual([100, 451]);
});

test('a deleted id cannot be stored again', async () => {
  const { phone, trip } = await twoDevices();
  const { id } = await phone.expenses.add(trip.id, expenseInput());
  await phone.expenses.remove(id);
  await expect(phone.expenses.add(trip.id, expenseInput(), { id })).rejects.toThrow('has been deleted');
});

test("moving an expense to another method or category does not undo another device's correction", async () => {
  const { phone, tablet, trip, meet } = await twoDevices();
  const { id } = await phone.expenses.add(trip.id, expenseInput());
  await meet();
  await tablet.expenses.edit(id, { amount: '50', item: 'Dinner' });
  phone.clock.set('2026-06-11T00:00:00.000Z');
  await phone.expenses.edit(id, { paymentMethodId: 'transfer', categoryId: 'other' });
  expect((await meet()).expenses).toMatchObject([
    { amount: '50', item: 'Dinner', paymentMethodId: 'transfer', categoryId: 'other' },
  ]);
});
