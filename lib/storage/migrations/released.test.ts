import { readdirSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { openTestDatabase } from '@/test/support/core';
import { releasedFile, releasedRecords } from '@/test/support/released';
import { createDevice } from '@/test/sync/device';
import { learnedCategories } from '../queries/lessons';
import { tripTotal } from '../queries/totals';
import { MIGRATIONS } from './migrate';

const schemaOf = ({ database }) => database.query('SELECT name, sql FROM sqlite_schema ORDER BY name');

describe.each(readdirSync('test/released'))('format %s', (version) => {
  const stored = (name) => releasedFile(version, name);
  const { records, lessons } = releasedRecords(version);
  const storedDatabase = () => openTestDatabase(gunzipSync(stored('ledger.db.gz')));
  const openStored = () => createDevice(undefined, { database: storedDatabase() });

  test('its database opens whole', async () => {
    const device = await openStored();
    expect(await device.contents()).toMatchObject(records);
    expect([...(await device.repository.read(learnedCategories))]).toEqual(lessons.map(Object.values));
    expect(await device.repository.read((ledger) => tripTotal(ledger, records.trips[0].id))).toMatchObject({
      converted: '577.12',
      unconverted: [{ amount: '1500', currency: 'JPY' }],
    });
  });

  test('its migrations still make the schema and the seeds that they made at its release', async () => {
    const [fresh, released] = [openTestDatabase(), storedDatabase()];
    await fresh.exec(MIGRATIONS.slice(0, Number(version)).join('\n'));
    expect(await schemaOf({ database: fresh })).toEqual(await schemaOf({ database: released }));
    for (const sql of ['SELECT * FROM categories', 'SELECT * FROM paymentMethods']) {
      expect(await fresh.query(sql)).toEqual(await released.query(`${sql} WHERE stamps = '{}'`));
    }
  });

  test('its database ends with the schema of a fresh one', async () => {
    expect(await schemaOf(await openStored())).toEqual(await schemaOf(await createDevice()));
  });

  test('its backup file restores whole', async () => {
    const device = await createDevice();
    await device.restore(stored('backup.zip'));
    expect(await device.contents()).toMatchObject(records);
  });
});
