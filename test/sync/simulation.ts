import assert from 'node:assert/strict';
import { createTestClock, createTestSettings, emptyLedger, openTestDatabase } from '@/test/support/core';
import { createTestPhotoFiles } from '@/test/support/photoFiles';
import { createHistory, markPaidOnBoth, userActions } from './actions';
import { createCloud } from './cloud';
import { cloudText, createDevice, settle } from './device';
import { assertKept, assertNoTrace, assertWhole, unitedTicks } from './promises';
import { createRandom } from './random';

const STEPS = 42;
const CLOCKS = ['1999-01-01', '2026-06-09', '2026-06-10', '2026-06-10', '2026-06-11', '2050-01-01'];

class Crash extends Error {}

/** Preparing statements would take most of the simulation's time. */
function openDatabase(image) {
  const database = openTestDatabase(image);
  database.connection.pragma('temp_store = MEMORY');
  const prepare = database.connection.prepare.bind(database.connection);
  const statements = new Map();
  database.connection.prepare = (sql) => statements.get(sql) ?? statements.set(sql, prepare(sql)).get(sql);
  return database;
}

/** Calls `between` before and after each of the object's methods. */
const stepped = (target, between) =>
  Object.fromEntries(
    Object.entries(target).map(([name, member]) => [
      name,
      typeof member !== 'function'
        ? member
        : async (...args) => {
            await between();
            const result = await member(...args);
            await between();
            return result;
          },
    ]),
  );

/**
 * Three devices, used at random, over an iCloud that delays, reorders, repeats and spoils files, goes offline and
 * fills up. Clocks jump, users act in the middle of a sync, and a sync can crash between any two calls that leave it.
 * Throws if a promise is broken. Gives counts of what happened.
 */
export async function simulate(seed) {
  const random = createRandom(seed);
  const cloud = createCloud();
  const history = createHistory();
  const counts = { crashes: 0, actionsMidSync: 0 };
  let ids = 0;
  const newId = () => `${random.below(36 ** 3).toString(36)}${String(++ids).padStart(6, '0')}`;
  let isStormy = true;

  async function createPhone(original?) {
    const database = openDatabase(original?.database.connection.serialize() ?? (await emptyLedger()));
    const photoFiles = createTestPhotoFiles();
    original?.photoFiles.files.forEach((bytes, name) => photoFiles.files.set(name, bytes));
    const [replica, settings, clock] = [cloud.connect(), createTestSettings(), createTestClock()];
    const phone = { database, photoFiles, replica, clock, app: null, fuse: Infinity, launch };

    function step() {
      if (--phone.fuse < 0) throw new Crash();
    }
    // The user's own calls are not counted: a kill during those is tested on a real process.
    async function meanwhile() {
      const { fuse } = phone;
      if (!isStormy || fuse < 0 || !random.chance(0.01)) return;
      phone.fuse = Infinity;
      counts.actionsMidSync++;
      await (random.chance(0.6) ? act(phone) : replica.transfer(random.below(replica.transfers.length)));
      phone.fuse = fuse;
    }

    async function launch() {
      phone.fuse = Infinity;
      if (database.connection.inTransaction) database.connection.exec('ROLLBACK');
      const open = async () => stepped(await replica.adapter.open(), () => meanwhile().then(step));
      phone.app = await createDevice(
        { ...replica, adapter: { isSupported: true, open } },
        {
          ...{ settings, clock, newId, database: stepped(database, step), photoFiles: stepped(photoFiles, step) },
          forSync: (core) => ({ ...core, repository: stepped(core.repository, meanwhile) }),
        },
      );
    }
    await launch();
    return phone;
  }

  const act = (phone) => random.weighted(userActions(phone.app, random, history))();

  async function sync(phone) {
    if (random.chance(0.15)) phone.fuse = random.below(random.pick([30, 150, 400]));
    const status = await phone.app.sync.syncNow().catch((error) => assert(error instanceof Crash, error));
    if (phone.fuse < 0) {
      counts.crashes++;
      await phone.launch();
    } else if (status.reason) assert.equal(status.reason, 'The file does not exist.');
    phone.fuse = Infinity;
    assertWhole(await phone.app.contents());
  }

  function transferSome({ replica }) {
    for (let left = random.below(12); left > 0; left--) replica.transfer(random.below(replica.transfers.length));
  }

  async function catchUp(phone) {
    for (let pass = 0; pass < 2; pass++) {
      cloud.flush();
      await sync(phone);
    }
  }

  function damage() {
    const name = random.pick([...cloud.server.keys()]);
    const cut = (bytes) => bytes.slice(0, random.below(bytes.length));
    const flip = (bytes) => bytes.map((byte, index) => (index === 12 ? byte + 1 : byte));
    // A photo is not read again by the device that sent it, so only a change of its size can be mended.
    if (name) cloud.damage(name, name.endsWith('.jpg') ? cut : random.pick([cut, flip]));
  }

  const phones = [await createPhone(), await createPhone()];
  await phones[0].app.trips.add({ name: 'First', startDate: '2026-06-01', endDate: null, homeCurrency: 'EUR' });
  const thirdJoinsAt = random.below(STEPS / 3);
  for (let index = 0; index < STEPS; index++) {
    // Half of the time, it starts from a backup of the first phone.
    if (index === thirdJoinsAt) phones.push(await createPhone(random.pick([phones[0], undefined])));
    const phone = random.pick(phones);
    await random.weighted([
      [40, () => act(phone).then(() => act(phone))],
      [6, () => markPaidOnBoth(phone.app, random.pick(phones).app, random, history)],
      [12, () => sync(phone)],
      [12, () => catchUp(phone)],
      [12, () => transferSome(phone)],
      [3, () => (phone.replica.isOnline = random.chance(0.6))],
      [2, () => (cloud.isFull = random.chance(0.4))],
      [3, () => cloud.repeat(random.pick)],
      [3, () => phone.replica.truncate(random.pick([...phone.replica.files.keys()]))],
      [2, damage],
      [4, () => phone.clock.set(`${random.pick(CLOCKS)}T12:00:00.000Z`)],
    ])();
  }

  isStormy = false;
  cloud.isFull = false;
  for (const phone of phones) {
    phone.replica.isOnline = true;
    await phone.launch();
  }
  const devices = phones.map(({ app }) => app);
  const [{ setAside }] = await settle(cloud, devices);
  const contents = await devices[0].contents();
  for (const other of devices.slice(1)) assert.deepEqual(await other.contents(), contents, 'diverged');
  assertWhole(contents);
  assertKept(contents, history);

  await devices[0].sync.removeFiles(setAside.map(({ name }) => name));
  const newPhone = await createPhone();
  const statuses = await settle(cloud, [...devices, newPhone.app]);
  assert.deepEqual(new Set(statuses.map(({ state }) => state)), new Set(['upToDate']), 'not up to date');
  assert.deepEqual(await newPhone.app.contents(), contents, 'diverged: a new phone does not get everything');
  assertNoTrace(cloudText(cloud), history);
  for (const { database } of [...phones, newPhone]) database.connection.close();

  const named = (kind, name) => contents[kind].filter((each) => each.name.startsWith(name)).length;
  return {
    ...counts,
    added: history.added.size,
    deleted: history.deleted.size,
    refunds: contents.expenses.filter(({ kind }) => kind === 'refund').length,
    unitedTicks: unitedTicks(contents, history).length,
    recoveredTrips: named('trips', 'Recovered'),
    removedPeople: named('people', 'Removed person'),
    namesakes: contents.people.filter(({ name }) => / \d$/.test(name)).length,
  };
}

/** Adds up the counts of consecutive seeds. */
export async function simulateMany(count, firstSeed = 1) {
  const totals = {};
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    const counts = await simulate(seed).catch((error) => {
      throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
    });
    for (const [name, value] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + value;
  }
  return totals;
}
