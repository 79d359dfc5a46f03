import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createBudgetService } from '@/lib/services/budgets/budgetService';
import { openTestDatabase } from '@/test/support/core';
import { createCloud } from '@/test/sync/cloud';
import { createDevice, settle } from '@/test/sync/device';

const firstFormat = () => openTestDatabase(gunzipSync(readFileSync('test/released/1/ledger.db.gz')));

test('entries deleted in the first format stay deleted, and can be made and budgeted again', async () => {
  const database = firstFormat();
  await database.exec(`PRAGMA foreign_keys = ON;
    INSERT INTO categories VALUES ('gone', '{}', 'Gone', 'gift', '#123456', 9);
    INSERT OR IGNORE INTO budgets SELECT id || '.lodging', id, '{}', 'lodging', 1000 FROM trips;
    UPDATE expenses SET categoryId = 'other', paymentMethodId = 'cash';
    DELETE FROM categories WHERE id IN ('gone', 'lodging'); DELETE FROM paymentMethods WHERE id = 'card'`);
  const device = await createDevice(undefined, { database });
  const listed = [...(await device.list('categories')), ...(await device.list('paymentMethods'))];
  expect(listed.filter(({ id }) => ['gone', 'lodging', 'card'].includes(id))).toEqual([]);

  await device.lists.saveCategory({ name: 'Lodging', icon: 'gift', color: '#123456' });
  const [trip] = await device.list('trips');
  await createBudgetService(device).set(trip.id, 'lodging', '70');
  expect(await device.list('budgets')).toContainEqual(expect.objectContaining({ categoryId: 'lodging', amount: '70' }));
});

test('two devices that agreed in the first format agree again, one after the other is updated', async () => {
  const cloud = createCloud();
  const updated = await createDevice(cloud.connect(), { database: firstFormat() });
  const database = firstFormat();
  await database.exec("INSERT OR REPLACE INTO heldStates SELECT scope, 'abc-1', version FROM scopeVersions");
  await settle(cloud, [updated]);
  await settle(cloud, [updated, await createDevice(cloud.connect(), { database })]);
  expect([...cloud.server.keys()].filter((name) => name.includes('~abc-1~'))).toEqual([]);
});
