import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { describeRestored } from '@/lib/domain/sync/describe';
import { tripSettlement } from '@/lib/storage/queries/settlement';
import { expenseInput, TODAY, tripInput } from '@/test/support/core';
import { twoDevices } from '@/test/sync/device';
import { textOf, twoLeaders } from '@/test/sync/leaders';

const itemsOn = async (device) => (await device.list('expenses')).map(({ item }) => item).sort();

async function planOn(leader) {
  const { id } = await leader.trip();
  return (await leader.repository.read((ledger) => tripSettlement(ledger, id))).plan;
}

test('two leaders swap a trip both ways, twice, and end with the same books, each as themselves', async () => {
  const { ana, ben, trip, anaId, benId, shares } = await twoLeaders();
  const anas = { usualPayerId: anaId, iPaidMeans: 'fund', usualPaymentMethodId: 'card', currencySettledIn: 'GT' };
  await ana.trips.edit(trip.id, { ...anas, shareWithEveryone: true });
  const hotel = await ana.spend({ item: 'Hotel', amount: '300', payerId: anaId, shares });
  const taxi = await ana.spend({ item: 'Taxi', amount: '20', payerId: anaId, shares });
  await ana.addPhoto(hotel);
  expect(describeRestored(await ben.open(await ana.share()))).toBe('Added “Antigua”, with 2 expenses and 1 photo.');
  const unset = { usualPayerId: null, iPaidMeans: null, usualPaymentMethodId: null, currencySettledIn: null };
  expect(await ben.trip()).toMatchObject({ ...unset, mePersonId: benId, shareWithEveryone: true });

  await ben.trips.edit(trip.id, { usualPayerId: benId, iPaidMeans: 'me' });
  await ben.expenses.edit(hotel.id, { amount: '320' });
  await ben.addPhoto(await ben.spend({ item: 'Paint', amount: '50', payerId: benId, shares }));
  await ana.expenses.edit(hotel.id, { note: 'Two nights' });
  await ana.expenses.remove(taxi.id);
  expect(describeRestored(await ana.open(await ben.share()))).toMatch(
    /^Added 1 expense and 1 photo to “Antigua”. Made 1 change/,
  );
  expect(await ben.open(await ana.share())).toMatchObject({ expenses: 0, changed: 1, deleted: 1 });
  await ben.handovers.add(trip.id, [
    { fromId: benId, toId: anaId, amount: '35', currency: 'EUR', day: TODAY, note: '' },
  ]);
  const last = await ben.share();
  await ana.open(last);
  expect(describeRestored(await ana.open(last))).toBe('The file added nothing to “Antigua”.');

  const { trips: anasTrips, ...anasBooks } = await ana.contents();
  const { trips: bensTrips, ...bensBooks } = await ben.contents();
  expect(bensBooks).toEqual(anasBooks);
  expect(await planOn(ben)).toMatchObject([{ fromId: benId, toId: anaId, amount: '100' }]);
  expect(anasTrips).toMatchObject([{ ...anas, mePersonId: anaId }]);
  expect(bensTrips).toMatchObject([{ mePersonId: benId, usualPayerId: benId, iPaidMeans: 'me' }]);
  expect([ana.asked, ben.asked]).toEqual([[], [['Ana', 'Ben']]]);
});

test('a change or a deletion is shown, and is not made if it is unticked', async () => {
  const { ana, ben } = await twoLeaders();
  const [lunch, taxi] = [await ana.spend(), await ana.spend({ item: 'Taxi' })];
  await ben.open(await ana.share());
  await ben.expenses.edit(lunch.id, { amount: '16' });
  await ben.expenses.remove(taxi.id);
  const before = await ana.contents();
  await ana.open(await ben.share(), () => []);
  expect(ana.offered).toMatchObject([
    { action: 'delete', title: 'Taxi' },
    { action: 'change', detail: expect.stringContaining('€15.00 → €16.00') },
  ]);
  expect(await ana.contents()).toEqual(before);
});

test('the file holds no word and no id of another trip', async () => {
  const { ana, trip } = await twoLeaders();
  await ana.lists.saveCategory({ name: 'Secret spa', icon: 'gift', color: '#123456' });
  await ana.lists.savePaymentMethod({ name: 'Secret account', aliases: [] });
  await ana.lists.savePaymentMethod({ name: 'Card', aliases: ['secret visa'] }, 'card');
  const [spa, account] = [
    await ana.named('categories', 'Secret spa'),
    await ana.named('paymentMethods', 'Secret account'),
  ];
  const [other, gone] = [await ana.trips.add(tripInput({ name: 'Secret' })), await ana.trips.add(tripInput())];
  const [friend] = await ana.people.add(other.id, ['Secret friend']);
  const input = expenseInput({ item: 'Secret massage', categoryId: spa.id, paymentMethodId: account.id });
  const massage = await ana.expenses.add(other.id, input, { isCategoryChosen: true });
  const [deleted, photoId] = [await ana.expenses.add(other.id, input), await ana.addPhoto(massage)];
  await ana.expenses.remove(deleted.id);
  await ana.trips.remove(gone.id);
  await ana.voice.log(other.id, 'secret ferry');
  await ana.trips.edit(trip.id, { usualPaymentMethodId: account.id });
  await ana.addPhoto(await ana.spend());

  const traces = ['secret', photoId, ...[spa, account, other, gone, friend, massage, deleted].map(({ id }) => id)];
  const tracesIn = (file) => traces.filter((trace) => textOf(file).toLowerCase().includes(trace));
  expect(tracesIn(await ana.backUp())).toEqual(traces);
  expect(tracesIn(await ana.share())).toEqual([]);
  expect(textOf(await ana.share()).match(/(?<="name":")[A-Z]\w+/g)).toEqual(['Antigua', 'Ana', 'Ben', 'Food', 'Card']);
});

test('a trip that was deleted and opened again is still the same trip to the other phone', async () => {
  const { ana, ben, anaId, shares } = await twoLeaders();
  await ana.addPhoto(await ana.spend({ payerId: anaId, shares }));
  await ana.setBudget('food', '90');
  await ben.open(await ana.share());
  await ben.trips.remove((await ben.trip()).id);
  expect(await ben.open(await ana.share())).toMatchObject({ trips: 1, expenses: 1, photos: 1 });
  await ben.addPhoto(await ben.spend({ item: 'Paint', payerId: (await ben.trip()).mePersonId }));
  await ben.setBudget('food', '95');

  expect(await ana.open(await ben.share())).toMatchObject({ trips: 0, people: 0, expenses: 1, photos: 1, changed: 1 });
  await ana.spend({ item: 'Taxi', shares });
  expect(await ben.open(await ana.share())).toMatchObject({ trips: 0, people: 0, expenses: 1, photos: 0, changed: 0 });
  for (const leader of [ana, ben]) {
    expect(await itemsOn(leader)).toEqual(['Lunch', 'Paint', 'Taxi']);
    expect(await leader.list('budgets')).toMatchObject([{ amount: '95' }]);
    expect((await leader.named('expenses', 'Paint')).payerId).toBe((await leader.named('people', 'Ben')).id);
    expect(Object.keys((await leader.contents()).files)).toHaveLength(2);
  }
});

test('a "Recovered" trip can be shared, and carries no deletion of the trip before it', async () => {
  const [{ phone, tablet, trip, meet }, { ben }] = [await twoDevices(), await twoLeaders()];
  await phone.expenses.add(trip.id, expenseInput());
  await ben.open(await phone.shareTrip(trip.id));
  await phone.trips.remove(trip.id);
  await tablet.expenses.add(trip.id, expenseInput({ item: 'Taxi' }));
  const [recovered] = (await meet()).trips;
  await ben.restore(await phone.shareTrip(recovered.id));
  await phone.restore(await ben.shareTrip(trip.id), () => []);
  for (const device of [phone, ben]) {
    expect([await itemsOn(device), (await device.list('trips')).length]).toEqual([['Lunch', 'Taxi'], 1]);
  }
});

test('a line of the plan that both marked as paid is one payment', async () => {
  const { ana, ben, trip, anaId, shares } = await twoLeaders();
  await ana.spend({ payerId: anaId, shares });
  await ben.open(await ana.share());
  for (const leader of [ana, ben]) await leader.handovers.markPaid(trip.id, (await planOn(leader))[0]);
  expect(await ana.open(await ben.share())).toMatchObject({ handovers: 0 });
  await ben.open(await ana.share());
  expect(ben.offered).toEqual([]);
  expect([await ana.list('handovers'), await ben.list('handovers')]).toMatchObject(Array(2).fill([{ amount: '7.5' }]));
});

test('people who were removed here neither count as new nor are offered as the user', async () => {
  const { ana, ben, anaId, benId } = await twoLeaders();
  await ben.open(await ana.share());
  for (const id of [anaId, benId]) await ana.people.remove(id);
  expect([await ana.open(await ben.share()), ana.asked]).toMatchObject([{ people: 0 }, []]);
});

test('cancelling at "Which one are you?" leaves nothing behind', async () => {
  const { ana, ben } = await twoLeaders();
  await ana.addPhoto(await ana.spend());
  const before = await ben.contents();
  let isCancelled = false;
  const guide = { identify: async () => ((isCancelled = true), null), isCancelled: () => isCancelled };
  expect(await ben.restore(await ana.share(), undefined, guide)).toBeNull();
  expect(await ben.contents()).toEqual(before);
});

function posingAsShared(backup) {
  const entries = unzipSync(backup);
  const manifest = { ...JSON.parse(Buffer.from(entries['backup.json']).toString()), isSharedTrip: true };
  return zipSync({ ...entries, 'backup.json': Buffer.from(JSON.stringify(manifest)) });
}

test.each([
  ['a file that is cut short', /damaged/, async (ana) => (await ana.share()).subarray(0, -30)],
  ['a photo', /not a Voice Ledger backup or shared trip/, async () => Buffer.from('picture')],
  ['a backup that claims to be a shared trip', /damaged/, async (ana) => posingAsShared(await ana.backUp())],
])('%s is refused by name and changes nothing', async (_, cause, fileFrom) => {
  const { ana, ben } = await twoLeaders();
  await ana.trips.add(tripInput());
  const before = ben.database.connection.serialize();
  await expect(ben.open(await fileFrom(ana))).rejects.toThrow(cause);
  expect(ben.database.connection.serialize().equals(before)).toBe(true);
});
