import { readFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { unzipSync, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { expenseInput, TODAY, tripInput } from '@/test/support/core';
import { releasedRecords } from '@/test/support/released';
import { createDevice, pickedFile } from '@/test/sync/device';

async function backedUp() {
  const phone = await createDevice();
  const trip = await phone.trips.add(tripInput());
  const [anna, ben] = (await phone.people.add(trip.id, ['Anna', 'Ben'])).map(({ id }) => id);
  await phone.trips.edit(trip.id, { mePersonId: anna, usualPayerId: 'fund' });
  const input = expenseInput({
    item: '점심 "😀"',
    note: 'two\nlines',
    payerId: anna,
    shares: { [anna]: '1', [ben]: '2' },
  });
  const expense = await phone.expenses.add(trip.id, input);
  await phone.addPhoto(expense);
  await phone.handovers.add(trip.id, [
    { fromId: ben, toId: 'fund', amount: '9', currency: 'EUR', day: TODAY, note: '' },
  ]);
  const budget = {
    id: `${trip.id}.food`,
    tripId: trip.id,
    categoryId: 'food',
    amount: '50',
    currency: 'EUR',
    day: TODAY,
  };
  await phone.repository.write((ledger) => ledger.put('budgets', [budget]));
  return { phone, trip, expense, file: await phone.backUp(), contents: await phone.contents() };
}

test('a backup restores everything into an empty app, and a second time adds nothing', async () => {
  const { file, contents } = await backedUp();
  const empty = await createDevice();
  expect(await empty.restore(file)).toMatchObject({ trips: 1, expenses: 1, photos: 1 });
  expect(await empty.restore(file)).toMatchObject({ trips: 0, expenses: 0, photos: 0 });
  expect(await empty.contents()).toEqual(contents);
});

test('a backup that was unpacked and zipped again in a folder still restores', async () => {
  const { file, contents } = await backedUp();
  const empty = await createDevice();
  await empty.restore(zipSync({ 'My backup': unzipSync(file), __MACOSX: { '._backup.json': new Uint8Array(9) } }));
  expect(await empty.contents()).toEqual(contents);
});

test('a copy that Info-ZIP made with its 64-bit records restores', async () => {
  const empty = await createDevice();
  await empty.restore(readFileSync('test/sync/zip64.zip'));
  expect(await empty.contents()).toMatchObject(releasedRecords(1).records);
});

test('restoring keeps later edits and additions, and a deleted expense stays deleted', async () => {
  const { phone, trip, expense, file } = await backedUp();
  await phone.trips.edit(trip.id, { name: 'Porto' });
  await phone.expenses.add(trip.id, expenseInput());
  await phone.expenses.remove(expense.id);
  const before = await phone.contents();
  expect(await phone.restore(file, () => [])).toMatchObject({ expenses: 0, photos: 0, declined: 1 });
  expect(await phone.contents()).toEqual(before);
});

test('a trip deleted since comes back only if the user says so, whole, and only once', async () => {
  const { phone, trip, file, contents } = await backedUp();
  await phone.trips.remove(trip.id);
  const ask = vi.fn(() => []);
  await phone.restore(file, ask);
  expect([ask.mock.calls, await phone.list('trips')]).toMatchObject([
    [[[{ action: 'bringBack', title: 'Trip “Lisbon”' }]]],
    [],
  ]);

  for (const suffix of ['b0x1', 'b0x2']) {
    await phone.restore(file, (all) => all);
    await phone.restore(file);
    const { files, ...records } = await phone.contents();
    const { files: filesBefore, ...recordsBefore } = contents;
    // Every id has changed, in whatever field it stands, and nothing else has.
    expect(records).toEqual(JSON.parse(JSON.stringify(recordsBefore).replace(/id\d{8}/g, `$&${suffix}`)));
    expect(Object.values(files)).toEqual(Object.values(filesBefore));
    await phone.trips.remove(trip.id + suffix);
  }
});

test('a restore that a full disk cut short changes nothing', async () => {
  const { file, contents } = await backedUp();
  const empty = await createDevice();
  empty.photoFiles.isFull = true;
  await expect(empty.restore(file)).rejects.toThrow('No space');
  expect(await empty.list('trips')).toEqual([]);
  empty.photoFiles.isFull = false;
  await empty.restore(file);
  expect(await empty.contents()).toEqual(contents);
});

const rezipped = (change) => (file) => {
  const entries = unzipSync(file);
  const named = (ending) => Object.keys(entries).find((name) => name.endsWith(ending));
  change(entries, named);
  return zipSync(entries, { level: 1 });
};
const inManifest = (changes) =>
  rezipped((entries) => {
    const manifest = JSON.parse(Buffer.from(entries['backup.json']).toString());
    entries['backup.json'] = Buffer.from(JSON.stringify({ ...manifest, ...changes }));
  });
const inSnapshot = (from, to) =>
  rezipped((entries, named) => {
    const text = gunzipSync(entries[named('.snapshot')]).toString();
    expect(text).toMatch(from);
    entries[named('.snapshot')] = gzipSync(text.replace(from, to));
  });
const withEntry = (ending, bytes) => rezipped((entries, named) => (entries[named(ending)] = bytes()));

/** Changes each entry of the zip's directory. */
const inDirectory = (change) => (file) => {
  const bytes = Buffer.from(file);
  for (let at = 0; (at = bytes.indexOf('PK\x01\x02', at + 1)) > 0;) change(bytes.subarray(at));
  return bytes;
};

function claimingToBeSmall(file) {
  const bomb = Buffer.from(withEntry('.jpg', () => new Uint8Array(40_000_000))(file));
  bomb.writeUInt32LE(100, bomb.lastIndexOf('photos/') - 46 + 24);
  return bomb;
}

test.each([
  ['an empty file', /not a Voice Ledger backup/, () => new Uint8Array(0)],
  ['a CSV', /not a Voice Ledger backup/, () => Buffer.from('trip,date\nLisbon,2026-06-01')],
  ['some other zip', /not a Voice Ledger backup/, () => zipSync({ 'word/document.xml': Buffer.from('<w/>') })],
  ["another app's backup", /not a Voice Ledger backup/, inManifest({ app: 'notes' })],
  ["a newer version's backup", /newer version/, inManifest({ format: 99 })],
  ['a copy with a password', /protected by a password/, inDirectory((entry) => (entry[8] |= 1))],
  ['a copy packed with LZMA', /zipped in a way/, inDirectory((entry) => (entry[10] = 14))],
  ['half a backup', /damaged/, (file) => file.subarray(0, file.length >> 1)],
  ['a backup that lacks a photo', /damaged/, rezipped((entries, named) => delete entries[named('.jpg')])],
  ['a photo name that leaves the folder', /damaged/, inSnapshot(/"fileName":"/, '"fileName":"../../')],
  ['a manifest that names a path', /damaged/, inManifest({ photos: ['../ledger.db'] })],
  ['a negative amount', /damaged/, inSnapshot('"amount":"15"', '"amount":"-15"')],
  ['a converted amount that is missing', /damaged/, inSnapshot('"convertedAmount":"15"', '"convertedAmount":null')],
  ['a photo of no expense', /damaged/, inSnapshot('"expenseId":"', '"expenseId":"x')],
  ['an expense of another trip', /damaged/, inSnapshot(/("kind":"expenses".*?"tripId":")/, '$1x')],
  ['a stamp that would stop the clock', /damaged/, inSnapshot(/"money":"\w{10}/, '"money":"zzzzzzzzzz')],
  ['a file past the limit', /too large/, (file) => ({ ...pickedFile(file), size: 2_000_000_001 })],
  ['a photo past the limit', /too large/, withEntry('.jpg', () => new Uint8Array(30_000_001))],
  ['a photo that unpacks to more than it claims', /too large/, claimingToBeSmall],
  ['records that unpack past the limit', /too large/, withEntry('.snapshot', () => gzipSync(Buffer.alloc(151e6)))],
])('%s is refused by name and changes nothing', async (_, cause, spoil) => {
  const empty = await createDevice();
  const before = empty.database.connection.serialize();
  await expect(empty.restore(spoil((await backedUp()).file))).rejects.toThrow(cause);
  expect([empty.database.connection.serialize().equals(before), empty.photoFiles.files.size]).toEqual([true, 0]);
});

test('whichever byte is spoiled, a backup restores exactly or not at all', async () => {
  const { file, contents } = await backedUp();
  let device = await createDevice();
  const nothing = await device.contents();
  for (let at = 0; at < file.length; at += 5) {
    const spoiled = file.map((byte, index) => (index === at ? byte ^ 0x55 : byte));
    const refusal = await device.restore(spoiled).then(
      () => null,
      ({ message }) => message,
    );
    expect(await device.contents()).toEqual(refusal ? nothing : contents);
    if (refusal) expect(refusal).toMatch(/^This file/);
    else device = await createDevice();
  }
});

test('a path in the zip is never written to', async () => {
  const { file, contents } = await backedUp();
  const empty = await createDevice();
  await empty.restore(
    zipSync({ ...unzipSync(file), '../../evil.jpg': Buffer.from('x'), '/abs.jpg': Buffer.from('x') }),
  );
  expect(await empty.contents()).toEqual(contents);
});
