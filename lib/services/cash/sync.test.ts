import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createExchanges } from '@/lib/services/rates/exchanges';
import { tripSettlement } from '@/lib/storage/queries/settlement';
import { withdrawalInput } from '@/test/support/cash';
import { openTestDatabase, tripInput } from '@/test/support/core';
import { releasedFile } from '@/test/support/released';
import { createCloud } from '@/test/sync/cloud';
import { createDevice, settle } from '@/test/sync/device';

const all = (choices) => choices;

const withdraw = (device, { id: ownerId, tripId }) =>
  createExchanges(device).addExchange(tripId, { ...withdrawalInput('800 GTQ'), ownerId }, 'machine');

async function withAna(device) {
  const [ana] = await device.people.add((await device.trips.add(tripInput())).id, ['Ana']);
  return ana;
}

test('an exchange of the first format stays the fund’s, and is asked about until the user says whose it was', async () => {
  const database = openTestDatabase(gunzipSync(releasedFile(1, 'ledger.db.gz')));
  const device = await createDevice(undefined, { database });
  const [exchange] = await device.list('exchanges');
  async function fund() {
    const settlement = await device.repository.read((ledger) => tripSettlement(ledger, exchange.tripId));
    return [settlement.fund.unownedCount, ...settlement.fund.byCurrency.map(({ left }) => left)];
  }
  const say = (ownerId) => createExchanges(device).editExchange(exchange.tripId, exchange.id, { ...exchange, ownerId });
  expect(await fund()).toEqual([1, '1264.5', '300']);
  await say('fund');
  expect(await fund()).toEqual([0, '1264.5', '300']);
  await say((await device.list('people'))[0].id);
  expect(await fund()).toEqual([0, '-2435.5', '800']);
});

test('a withdrawal keeps an owner when another device removes them', async () => {
  const cloud = createCloud();
  const devices = [await createDevice(cloud.connect()), await createDevice(cloud.connect())];
  const ana = await withAna(devices[0]);
  await settle(cloud, devices);
  await withdraw(devices[0], ana);
  await devices[1].people.remove(ana.id);
  await settle(cloud, devices);
  for (const device of devices) {
    const [owner] = await device.list('people');
    expect(await device.list('exchanges')).toMatchObject([{ isWithdrawal: true, ownerId: owner.id }]);
  }
});

test('a deleted trip comes back from a backup with its withdrawal’s owner', async () => {
  const device = await createDevice();
  const ana = await withAna(device);
  await withdraw(device, ana);
  const file = await device.backUp();
  await device.trips.remove(ana.tripId);
  await device.restore(file, all);
  expect(await device.list('people')).toMatchObject([{ name: 'Ana', id: (await device.list('exchanges'))[0].ownerId }]);
});

test('a restore shows a change of owner, of a method’s mark and of its fee', async () => {
  const [phone, tablet] = [await createDevice(), await createDevice()];
  await withdraw(phone, await withAna(phone));
  tablet.clock.set('2026-06-11T00:00:00.000Z');
  await tablet.restore(await phone.backUp());
  await tablet.repository.write(async (ledger) => {
    await ledger.update('exchanges', [{ id: 'machine', ownerId: 'fund' }]);
    await ledger.update('paymentMethods', [
      { id: 'card', foreignFee: '3' },
      { id: 'transfer', isCash: true },
    ]);
  });
  const shown = [];
  await phone.restore(await tablet.backUp(), (choices) => {
    shown.push(...choices.map(({ detail }) => detail.split('\n').at(-1)));
    return [];
  });
  expect(shown.sort()).toEqual(['Counts as cash: no → yes', 'Fee abroad: none → 3%', 'Whose money: Ana → the fund']);
});
