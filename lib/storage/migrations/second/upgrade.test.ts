import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { describe, expect, onTestFinished, test } from 'vitest';
import { adoptFormerLessons, learnedCategories } from '@/lib/storage/queries/lessons';
import { tripSettlement } from '@/lib/storage/queries/settlement';
import { openTestDatabase } from '@/test/support/core';
import { releasedFile } from '@/test/support/released';
import { createCloud } from '@/test/sync/cloud';
import { createDevice, settle } from '@/test/sync/device';
import { MIGRATIONS } from '../migrate';

// Version 1.0 wrote these files, and the figures that it showed for them.
const stored = (name) => releasedFile(1, `threeTrips/${name}`);
const firstDatabase = () => gunzipSync(stored('ledger.db.gz'));
const shownThen = JSON.parse(stored('figures.json').toString());

const FIGURES = {
  ...shownThen,
  // Three rows of ¥948.50, each shown as ¥949, came to ¥2,845.50. They now add up as shown.
  Yen: {
    total: { ...shownThen.Yen.total, converted: '2847' },
    unassigned: '0',
    shares: ['949', '949', '949'],
    balances: ['1878', '-929', '-949'],
  },
};

async function figuresOf(device) {
  const figures = {};
  for (const { id, name } of await device.list('trips')) {
    const { total, unassigned, accounts } = await device.repository.read((ledger) => tripSettlement(ledger, id));
    const column = (field) => accounts.map((account) => account[field]);
    figures[name] = { total, unassigned: unassigned.amount, shares: column('share'), balances: column('balance') };
  }
  return figures;
}

const OPENINGS = {
  database: () => createDevice(undefined, { database: openTestDatabase(firstDatabase()) }),
  async 'backup file'() {
    const device = await createDevice();
    await device.restore(stored('backup.zip'));
    return device;
  },
  async 'iCloud folder'() {
    const cloud = createCloud();
    const device = await createDevice(cloud.connect());
    for (const [name, bytes] of Object.entries(unzipSync(stored('icloud.zip')))) cloud.put(name, bytes);
    expect(await settle(cloud, [device])).toMatchObject([{ state: 'upToDate', setAside: [] }]);
    return device;
  },
};

describe.each(Object.entries(OPENINGS))('the first format’s %s', (_, open) => {
  test('has the totals, shares and balances that it had', async () => {
    expect(await figuresOf(await open())).toEqual(FIGURES);
  });

  test('gives the same records as the others, each budget in its trip’s currency', async () => {
    const { files: _files, ...records } = await (await OPENINGS.database()).contents();
    const contents = await (await open()).contents();
    expect(contents).toMatchObject(records);
    expect(contents.budgets.map(({ amount, currency }) => `${amount} ${currency}`)).toEqual([
      '60 EUR',
      '60 USD',
      '9000 JPY',
    ]);
  });

  test('keeps what its trips taught, and forgets what a deleted one did', async () => {
    const { repository, trips, list } = await open();
    const learned = async () => Object.fromEntries(await repository.read(learnedCategories));
    await repository.write(adoptFormerLessons);
    expect(await learned()).toEqual({
      'cafe friends': 'activities',
      'cafe team': 'activities',
      'cafe yen': 'activities',
    });
    for (const { id } of await list('trips')) await trips.remove(id);
    expect(await learned()).toEqual({});
  });
});

test('a migration that is cut off after any statement loses nothing', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'migration-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const running = mkdtempSync(join(folder, 'running-'));
  writeFileSync(join(running, 'ledger.db'), firstDatabase());
  const database = openTestDatabase(join(running, 'ledger.db'));
  // With no cache to speak of, half-done work reaches the disk.
  await database.exec('PRAGMA journal_mode = WAL; PRAGMA cache_size = 1');

  const leftOnDisk = [];
  async function exec(sql) {
    if (!sql.includes(MIGRATIONS[1])) return database.exec(sql);
    for (const statement of sql.split(/(?<=;)\n+(?=[A-Z-]+ )/)) {
      await database.exec(statement);
      leftOnDisk.push(join(folder, String(leftOnDisk.length)));
      cpSync(running, leftOnDisk.at(-1), { recursive: true });
    }
  }
  const whole = await (await createDevice(undefined, { database: { ...database, exec } })).contents();

  expect(leftOnDisk.length).toBeGreaterThan(50);
  for (const copy of leftOnDisk) {
    const device = await createDevice(undefined, { database: openTestDatabase(join(copy, 'ledger.db')) });
    expect(await device.contents()).toEqual(whole);
    expect(await figuresOf(device)).toEqual(FIGURES);
    device.database.connection.close();
  }
});
