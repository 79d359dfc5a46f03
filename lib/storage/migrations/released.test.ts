import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { openTestDatabase } from '@/test/support/core';
import { createDevice } from '@/test/sync/device';
import { tripTotal } from '../queries/totals';

const schemaOf = ({ database }) => database.query('SELECT name, sql FROM sqlite_schema ORDER BY name');

describe.each(readdirSync('test/released'))('format %s', (version) => {
  const stored = (name) => readFileSync(`test/released/${version}/${name}`);
  const { itemCategories: _, ...records } = JSON.parse(stored('records.json').toString());
  const openStored = () => createDevice(undefined, { database: openTestDatabase(gunzipSync(stored('ledger.db.gz'))) });

  test('its database opens whole', async () => {
    const device = await openStored();
    expect(await device.contents()).toMatchObject(records);
    expect(await device.repository.read((ledger) => tripTotal(ledger, records.trips[0].id))).toMatchObject({
      converted: '577.12',
      unconverted: [{ amount: '1500', currency: 'JPY' }],
    });
  });

  test('its database ends with the schema of a fresh one, so no released migration has changed', async () => {
    expect(await schemaOf(await openStored())).toEqual(await schemaOf(await createDevice()));
  });

  test('its backup file restores whole', async () => {
    const device = await createDevice();
    await device.restore(stored('backup.zip'));
    expect(await device.contents()).toMatchObject(records);
  });
});
