import { expect, test } from 'vitest';
import { isRestoreUnfinished } from '@/lib/storage/queries/syncState';
import { expenseInput, openTestDatabase, TODAY, tripInput } from '@/test/support/core';
import { exchangeInput } from '@/test/support/rates';
import { createCloud } from '@/test/sync/cloud';
import { createDevice, settle } from '@/test/sync/device';

const all = (choices) => choices;
const only = (title) => (choices) => choices.filter((choice) => choice.title === title);
const itemsOn = async (device) => (await device.list('expenses')).map(({ item }) => item).sort();
const removePhoto = (device, id) => device.repository.write((ledger) => ledger.remove('photos', [id]));

/** Restores with nothing picked, and gives what was offered. */
async function offered(device, file) {
  let lines = [];
  await device.restore(file, (choices) => {
    lines = choices.map(({ action, title, detail }) => `${action} ${title}: ${detail}`).sort();
    return [];
  });
  return lines;
}

/** A phone, and a tablet that was restored from its backup a day later. */
async function twoCopies() {
  const [phone, tablet] = [await createDevice(), await createDevice()];
  const [lisbon, porto] = [await phone.trips.add(tripInput()), await phone.trips.add(tripInput({ name: 'Porto' }))];
  const lunch = await phone.expenses.add(lisbon.id, expenseInput());
  const taxi = await phone.expenses.add(lisbon.id, expenseInput({ item: 'Taxi' }));
  await phone.addPhoto(await phone.expenses.add(porto.id, expenseInput({ item: 'Wine' })));
  await phone.addPhoto(taxi);
  const photoId = await phone.addPhoto(lunch);
  const file = await phone.backUp();
  tablet.clock.set('2026-06-11T00:00:00.000Z');
  await tablet.restore(file);
  async function deleteOnTablet() {
    await tablet.trips.remove(porto.id);
    await tablet.expenses.remove(taxi.id);
    await removePhoto(tablet, photoId);
  }
  return { phone, tablet, lisbon, porto, lunch, taxi, file, deleteOnTablet };
}

const THE_THREE = [
  'Photo 1 of Lunch: Lisbon',
  'Taxi: Lisbon · €15.00 · 10 Jun 2026\nWith 1 photo',
  'Trip “Porto”: With 1 expense and 1 photo',
];

test('what was deleted where the backup was made is shown, and goes only if it is picked', async () => {
  const { phone, tablet, deleteOnTablet } = await twoCopies();
  await deleteOnTablet();
  const [file, before] = [await tablet.backUp(), await phone.contents()];
  expect(await offered(phone, file)).toEqual(THE_THREE.map((line) => `delete ${line}`));
  expect(await phone.contents()).toEqual(before);

  expect(await phone.restore(file, only('Taxi'))).toMatchObject({ deleted: 1, declined: 2 });
  expect(await itemsOn(phone)).toEqual(['Lunch', 'Wine']);
  await phone.restore(file, all);
  expect(await phone.contents()).toEqual(await tablet.contents());
});

test('trips, expenses and photos deleted since come back if they are picked, and only once', async () => {
  const { phone, tablet, file, deleteOnTablet } = await twoCopies();
  await deleteOnTablet();
  expect(await offered(tablet, file)).toEqual(THE_THREE.map((line) => `bringBack ${line}`));
  expect(await tablet.restore(file, only('Taxi'))).toMatchObject({ trips: 0, expenses: 1, photos: 1 });
  expect(await tablet.restore(file, all)).toMatchObject({ trips: 1, expenses: 1, photos: 2 });
  expect(await tablet.restore(file)).toMatchObject({ trips: 0, expenses: 0, photos: 0 });

  async function picturesOn(device) {
    const { photos, expenses, files } = await device.contents();
    return photos
      .map((each) => `${expenses.find(({ id }) => id === each.expenseId).item} ${files[each.fileName]}`)
      .sort();
  }
  expect(await picturesOn(tablet)).toEqual(await picturesOn(phone));
});

test('an expense that was deleted and brought back elsewhere is never here twice', async () => {
  const { phone, tablet, taxi, file } = await twoCopies();
  await tablet.expenses.remove(taxi.id);
  await tablet.restore(file, all);
  const [later, empty] = [await tablet.backUp(), await createDevice()];
  for (const [device, backup, pick] of [
    [phone, later, () => []],
    [phone, later, all],
    [empty, later, all],
    [empty, file, all],
  ]) {
    await device.restore(backup, pick);
    expect([await itemsOn(device), (await device.list('photos')).length]).toEqual([['Lunch', 'Taxi', 'Wine'], 3]);
  }
});

test('a later edit is shown with both values, and overwrites only if it is picked', async () => {
  const { phone, tablet, lisbon, lunch } = await twoCopies();
  await tablet.expenses.edit(lunch.id, { amount: '50', categoryId: 'other' });
  await tablet.trips.edit(lisbon.id, { name: 'Lisboa' });
  await tablet.lists.removePaymentMethod('transfer', null);
  await tablet.expenses.add(lisbon.id, expenseInput({ item: 'Tram' }));
  const file = await tablet.backUp();
  expect(await offered(phone, file)).toEqual([
    'change Lunch: Lisbon · €15.00 · 10 Jun 2026\nAmount: €15.00 → €50.00\nCategory: Food → Other',
    'change Trip “Lisbon”: Name: Lisbon → Lisboa',
    'delete Payment method “Transfer”: Status: in use → deleted',
  ]);
  expect(await phone.list('expenses')).toEqual(
    expect.arrayContaining([lunch, expect.objectContaining({ item: 'Tram' })]),
  );
  await phone.restore(file, all);
  expect(await phone.contents()).toEqual(await tablet.contents());
});

test('an exchange that would convert expenses here again is asked about', async () => {
  const { phone, tablet, lisbon } = await twoCopies();
  await phone.expenses.add(lisbon.id, expenseInput({ currency: 'USD', paymentMethodId: 'cash' }));
  const exchange = { id: 'changed', tripId: lisbon.id, ...exchangeInput('100 EUR', '200 USD'), gaveRate: null };
  await tablet.repository.write((ledger) => ledger.put('exchanges', [exchange]));
  expect(await offered(phone, await tablet.backUp())).toEqual([expect.stringMatching(/^add Exchange of €100.00/)]);
  expect(await phone.list('exchanges')).toEqual([]);
});

test.each([
  ['only shared', false, /^delete Anna/],
  ['paid', true, /^change Anna.*on the trip → removed/s],
])('a removed person who %s stays on every expense and payment unless that is picked', async (_, hasPaid, offer) => {
  const { phone, tablet, lisbon, lunch } = await twoCopies();
  const [{ id }] = await phone.people.add(lisbon.id, ['Anna']);
  await phone.expenses.edit(lunch.id, { payerId: hasPaid ? id : null, shares: { [id]: '1' } });
  await tablet.restore(await phone.backUp(), all);
  await tablet.people.remove(id);
  await phone.handovers.add(lisbon.id, [
    { fromId: id, toId: 'fund', amount: '9', currency: 'EUR', day: TODAY, note: '' },
  ]);
  const before = await phone.contents();
  expect(await offered(phone, await tablet.backUp())).toContainEqual(expect.stringMatching(offer));
  expect(await phone.contents()).toEqual(before);
});

test('what was saved from a trip deleted elsewhere joins that trip here, if it is kept', async () => {
  const cloud = createCloud();
  const [phone, tablet, spare] = [
    await createDevice(cloud.connect()),
    await createDevice(cloud.connect()),
    await createDevice(),
  ];
  const trip = await phone.trips.add(tripInput());
  await spare.restore(await phone.backUp());
  await settle(cloud, [phone, tablet]);
  await phone.trips.remove(trip.id);
  await tablet.expenses.add(trip.id, expenseInput());
  await settle(cloud, [phone, tablet]);
  await spare.restore(await phone.backUp(), () => []);
  expect(await spare.contents()).toMatchObject({ trips: [{ name: 'Lisbon' }], expenses: [{ tripId: trip.id }] });
  await spare.restore(await phone.backUp(), all);
  expect(await spare.contents()).toMatchObject({ trips: [{ name: 'Recovered' }], expenses: [{ item: 'Lunch' }] });
});

test("a backup's deletions do not reach other devices through a phone that has not synced yet", async () => {
  const { phone, tablet, deleteOnTablet } = await twoCopies();
  const cloud = createCloud();
  const [synced, fresh] = [await createDevice(cloud.connect()), await createDevice(cloud.connect())];
  await synced.restore(await phone.backUp());
  await deleteOnTablet();
  await fresh.restore(await tablet.backUp());
  await settle(cloud, [fresh, synced]);
  expect(await synced.contents()).toEqual(await phone.contents());
});

test('expenses keep a category and a method that the new phone deleted as unused, or follow the one chosen', async () => {
  const { phone, lisbon } = await twoCopies();
  await phone.expenses.add(lisbon.id, expenseInput({ categoryId: 'lodging' }));
  const fresh = await createDevice();
  await fresh.lists.removePaymentMethod('card', null);
  await fresh.lists.removeCategory('food', null);
  await fresh.lists.removeCategory('lodging', 'shopping');
  await fresh.restore(await phone.backUp());
  const kept = (await fresh.list('expenses')).map(
    ({ categoryId, paymentMethodId }) => `${categoryId} ${paymentMethodId}`,
  );
  expect(kept).toEqual(['food card', 'food card', 'food card', 'shopping card']);
  expect(await fresh.list('paymentMethods')).toContainEqual(expect.objectContaining({ name: 'Card' }));
});

test('a category made on both devices is one after a restore', async () => {
  const { phone, tablet, lisbon } = await twoCopies();
  for (const device of [phone, tablet]) {
    await device.lists.saveCategory({ name: 'Gifts', icon: 'gift', color: '#123456' });
    await device.expenses.add(lisbon.id, expenseInput({ categoryId: (await device.list('categories')).at(-1).id }));
  }
  await tablet.restore(await phone.backUp());
  const gifts = (await tablet.list('categories')).slice(6);
  expect(gifts).toMatchObject([{ name: 'Gifts' }]);
  expect((await tablet.list('expenses')).filter(({ categoryId }) => categoryId === gifts[0].id)).toHaveLength(2);
});

test('an unanswered entry travels with a backup, and is asked again until it is answered', async () => {
  const { phone, tablet, lisbon } = await twoCopies();
  const { entryId } = await phone.voice.log(lisbon.id, 'ferry 12 euros');
  const file = await phone.backUp();
  expect(await tablet.restore(file)).toMatchObject({ questions: 1 });
  expect(await tablet.restore(file)).toMatchObject({ questions: 0 });
  expect(tablet.voice.waiting.all()).toEqual(phone.voice.waiting.all());
  await tablet.expenses.add(lisbon.id, expenseInput(), { id: entryId });
  await tablet.voice.waiting.drop(entryId);
  expect(await tablet.restore(file)).toMatchObject({ questions: 0 });
});

async function longBackup() {
  const { phone, lisbon } = await twoCopies();
  for (let count = 0; count < 247; count++) await phone.expenses.add(lisbon.id, expenseInput());
  return phone.backUp();
}

test('a restore reports its progress, and cancelling it at any point leaves nothing behind', async () => {
  const file = await longBackup();
  const steps = [];
  await (await createDevice()).restore(file, all, { onProgress: (step) => steps.push(step) });
  const restoring = steps.filter(({ step }) => step === 'restoring').map(({ done }) => done);
  expect([restoring.length > 5, restoring.at(-1) > 0.9]).toEqual([true, true]);
  expect(restoring).toEqual([...restoring].sort((one, other) => one - other));

  const device = await createDevice();
  const nothing = await device.contents();
  for (const at of steps.keys()) {
    let left = at;
    expect(await device.restore(file, all, { isCancelled: () => left-- <= 0 })).toBeNull();
    expect([await device.contents(), await device.repository.read(isRestoreUnfinished)]).toEqual([nothing, false]);
  }
});

test('an app that is killed in a restore opens with none of it, and knows', async () => {
  const [file, device] = [await longBackup(), await createDevice()];
  const nothing = await device.contents();
  const { connection } = device.database;
  let image;
  await expect(
    device.restore(file, all, {
      onProgress() {
        if (connection.prepare('SELECT COUNT(*) FROM expenses').pluck().get() < 200) return;
        // What a killed process leaves on disk is what it had committed.
        if (connection.inTransaction) connection.exec('ROLLBACK');
        image = connection.serialize();
        throw new Error('Killed');
      },
    }),
  ).rejects.toThrow();
  const reopened = await createDevice(undefined, { database: openTestDatabase(image) });
  expect([await reopened.contents(), await reopened.repository.read(isRestoreUnfinished)]).toEqual([nothing, true]);
  expect(await reopened.restore(file)).toMatchObject({ expenses: 250 });
  expect(await reopened.repository.read(isRestoreUnfinished)).toBe(false);
});
