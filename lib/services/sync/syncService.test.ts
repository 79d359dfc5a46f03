import { gzipSync } from 'node:zlib';
import { afterEach, expect, test, vi } from 'vitest';
import { formatCloudName } from '@/lib/domain/sync/cloudNames';
import { describeSetAside, describeStatus } from '@/lib/domain/sync/describe';
import { expenseInput } from '@/test/support/core';
import { settle, twoDevices } from '@/test/sync/device';
import { fingerprintOf } from './packing';

const shown = async ({ sync, clock }) => describeStatus(await sync.status(), clock.now());

afterEach(() => vi.useRealTimers());

test('"Up to date" comes only once iCloud has the files, and says when', async () => {
  const { cloud, phone, trip } = await twoDevices();
  await phone.expenses.add(trip.id, expenseInput(), { isCategoryChosen: true });
  await phone.addPhoto(await phone.expenses.add(trip.id, expenseInput()));
  expect((await shown(phone)).title).toBe('3 changes waiting');
  await phone.sync.syncNow();
  await phone.sync.syncNow();
  expect((await shown(phone)).title).toBe('3 changes and 1 photo waiting');
  cloud.flush();
  phone.clock.set('2026-06-10T14:05:00.000Z');
  await phone.sync.syncNow();
  expect(await shown(phone)).toEqual({ title: 'Up to date', detail: 'Today at 14:05' });
});

test('changes queue offline, as one file, and go when the connection returns', async () => {
  const { phone, trip, meet } = await twoDevices();
  phone.replica.isOnline = false;
  for (let count = 0; count < 3; count++) {
    await phone.expenses.add(trip.id, expenseInput());
    await phone.sync.syncNow();
  }
  expect(await shown(phone)).toMatchObject({ title: 'Offline', detail: expect.stringContaining('3 changes waiting') });
  expect([...phone.replica.files.values()].filter(({ isUploaded }) => !isUploaded)).toHaveLength(1);
  phone.replica.isOnline = true;
  expect((await meet()).expenses).toHaveLength(3);
});

test('a full account, a failure and a signed-out account each say so', async () => {
  const { cloud, phone, trip } = await twoDevices();
  cloud.isFull = true;
  await phone.expenses.add(trip.id, expenseInput());
  await phone.sync.syncNow();
  cloud.flush();
  await phone.sync.syncNow();
  expect((await shown(phone)).title).toBe('iCloud storage is full');
  vi.spyOn(phone.replica.adapter, 'open').mockRejectedValueOnce(new Error('The folder is locked.'));
  await phone.sync.syncNow();
  expect(await shown(phone)).toMatchObject({ title: 'Sync failed', detail: expect.stringContaining('is locked') });
  phone.replica.account = null;
  await phone.sync.syncNow();
  expect((await shown(phone)).title).toBe('Signed out of iCloud');
});

test('nothing goes to another account, or comes from it, until the user agrees', async () => {
  const { cloud, phone, tablet, trip, meet } = await twoDevices();
  await tablet.expenses.add(trip.id, expenseInput());
  await settle(cloud, [tablet]);
  await phone.expenses.add(trip.id, expenseInput());
  phone.replica.account = 'ben';
  const { writes } = cloud;
  expect(await settle(cloud, [phone])).toEqual([{ state: 'accountChanged' }]);
  expect([cloud.writes, (await phone.list('expenses')).length]).toEqual([writes, 1]);
  await phone.sync.acceptAccount();
  expect((await meet()).expenses).toHaveLength(2);
});

const packed = (...lines) => gzipSync(lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
const header = { app: 'voice-ledger', format: 1, subject: 'other' };

test.each([
  ['damaged', packed(header), (bytes) => bytes.subarray(0, 20)],
  ['damaged', packed(header), (bytes) => bytes.map((byte) => byte ^ 1)],
  ['damaged', Buffer.from('not packed at all')],
  ['damaged', packed({ ...header, subject: 'lists' })],
  ['damaged', packed(header, { kind: 'trips', records: [{ id: 'other', stamps: {} }] })],
  ['not made by this app', packed({ app: 'notes' })],
  ['newer version', packed({ ...header, format: 99 })],
  ['too large', Buffer.alloc(30_000_001)],
  ['too large', gzipSync(Buffer.alloc(151_000_000), { level: 1 })],
])('file %# is set aside as "%s", and the rest still syncs', async (cause, bytes, spoil = (same) => same) => {
  const { cloud, phone, trip, meet } = await twoDevices();
  const check = await fingerprintOf(bytes);
  const name = formatCloudName({ type: 'snapshot', subject: 'other', state: '1-1', check }, 'x');
  cloud.put(name, spoil(bytes));
  await phone.expenses.add(trip.id, expenseInput());
  for (let round = 0; round < 2; round++) {
    cloud.flush();
    await phone.sync.syncNow();
  }
  const status = await phone.sync.status();
  expect([status.state, describeSetAside(status.setAside)]).toEqual(['setAside', expect.stringContaining(cause)]);
  expect(cloud.server.has(name)).toBe(true);
  expect((await phone.sync.removeFiles([name])).state).toBe('upToDate');
  expect((await meet()).expenses).toHaveLength(1);
});

test("files that are not the app's are left alone, and no name in iCloud becomes a file here", async () => {
  const { cloud, meet } = await twoDevices();
  const names = ['../ledger.db', 'notes.txt', '..~~0-1~x.jpg', 'a/../b~~0-1~x.jpg', 'stranger~~0-1~x.jpg'];
  for (const name of names) cloud.put(name, Buffer.from('x'));
  expect((await meet()).files).toEqual({});
  expect([...cloud.server.keys()]).toEqual(expect.arrayContaining(names));
});

test('a burst of saves does no sync work, and one snapshot follows it', async () => {
  const { cloud, phone, trip } = await twoDevices();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const open = vi.spyOn(phone.replica.adapter, 'open');
  const { writes } = cloud;
  const stop = phone.sync.start();
  for (let count = 0; count < 10; count++) {
    await phone.expenses.add(trip.id, expenseInput());
    await vi.advanceTimersByTimeAsync(1000);
  }
  expect(open).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1500);
  expect(cloud.writes).toBe(writes + 1);
  cloud.flush();
  await vi.advanceTimersByTimeAsync(5000);
  expect((await shown(phone)).title).toBe('Up to date');
  stop();
  expect(vi.getTimerCount()).toBe(0);
});
