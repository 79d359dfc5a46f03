import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createBudgetService } from '@/lib/services/budgets/budgetService';
import { expenseInput } from '@/test/support/core';
import { createDevice, twoDevices } from '@/test/sync/device';
import { mergeSnapshot } from './merge';
import { readSnapshot } from './snapshot';

const GIFTS = { name: 'Gifts', icon: 'gift', color: '#123456' };

const namesIn = async (device, kind) => (await device.list(kind)).map(({ name }) => name);
const lastId = async (device, kind) => (await device.list(kind)).at(-1).id;

test('an expense keeps a category and a method that another device deleted as unused', async () => {
  const { phone, tablet, trip, meet } = await twoDevices();
  await phone.lists.removeCategory('food', null);
  await phone.lists.removePaymentMethod('card', null);
  await phone.lists.removePaymentMethod('transfer', null);
  await tablet.expenses.add(trip.id, expenseInput());
  expect((await meet()).expenses).toMatchObject([{ categoryId: 'food', paymentMethodId: 'card' }]);
  expect(await namesIn(phone, 'categories')).toContain('Food');
  expect(await namesIn(phone, 'paymentMethods')).toEqual(['Cash', 'Card']);
});

test('an expense follows the replacement that was chosen on another device, and the habit does not', async () => {
  const { phone, tablet, trip, meet } = await twoDevices();
  await phone.lists.removeCategory('food', 'shopping');
  await phone.lists.removeCategory('shopping', 'lodging');
  await phone.lists.removePaymentMethod('card', 'cash');
  await tablet.expenses.add(trip.id, expenseInput());
  await tablet.trips.edit(trip.id, { usualPaymentMethodId: 'card' });
  const { expenses, trips } = await meet();
  expect(expenses).toMatchObject([{ categoryId: 'lodging', paymentMethodId: 'cash' }]);
  expect(trips).toMatchObject([{ usualPaymentMethodId: null }]);
  expect(await namesIn(tablet, 'categories')).toEqual(['Transport', 'Lodging', 'Activities', 'Other']);
});

test('a category that was emptied and then deleted does not come back', async () => {
  const { phone, tablet, trip, meet } = await twoDevices();
  const { id } = await phone.expenses.add(trip.id, expenseInput());
  await meet();
  await phone.expenses.edit(id, { categoryId: 'other' });
  await phone.lists.removeCategory('food', null);
  await meet();
  expect(await namesIn(tablet, 'categories')).not.toContain('Food');
});

test('two devices that delete every method between them, each into another, keep one', async () => {
  const { phone, tablet, meet } = await twoDevices();
  for (const id of ['card', 'transfer']) await phone.lists.removePaymentMethod(id, 'cash');
  await tablet.lists.removePaymentMethod('cash', 'card');
  await meet();
  expect(await namesIn(phone, 'paymentMethods')).toEqual(['Cash']);
});

test('a category or method made on both devices is one, with the expenses, budget, aliases and fee of both', async () => {
  const { phone, tablet, trip, meet } = await twoDevices();
  for (const [device, name, alias, foreignFee] of [
    [phone, 'Gifts', 'green', null],
    [tablet, 'gifts', 'travel money', '3'],
  ]) {
    await device.lists.saveCategory({ ...GIFTS, name });
    await device.lists.savePaymentMethod({ name: 'Wise', aliases: [alias], foreignFee });
    const [categoryId, paymentMethodId] = [await lastId(device, 'categories'), await lastId(device, 'paymentMethods')];
    await device.expenses.add(trip.id, expenseInput({ categoryId, paymentMethodId }));
  }
  await createBudgetService(tablet).set(trip.id, await lastId(tablet, 'categories'), '50');
  await tablet.trips.edit(trip.id, { usualPaymentMethodId: await lastId(tablet, 'paymentMethods') });
  const { expenses, budgets, trips } = await meet();

  const [gifts, wise] = [(await tablet.list('categories')).slice(6), (await tablet.list('paymentMethods')).slice(3)];
  expect([gifts, wise]).toMatchObject([
    [{ name: 'Gifts' }],
    [{ name: 'Wise', aliases: ['green', 'travel money'], foreignFee: '3' }],
  ]);
  expect(expenses).toMatchObject(Array(2).fill({ categoryId: gifts[0].id, paymentMethodId: wise[0].id }));
  expect(budgets.filter(({ amount }) => amount)).toMatchObject([{ categoryId: gifts[0].id, amount: '50' }]);
  expect(trips).toMatchObject([{ usualPaymentMethodId: wise[0].id }]);
});

test("the first format's marker of a deleted category removes it, and rewrites no expense", async () => {
  const { phone, trip } = await twoDevices();
  await phone.expenses.add(trip.id, expenseInput());
  const lines = [
    { app: 'voice-ledger', format: 1, subject: 'lists' },
    { kind: 'categories', deleted: ['food', 'lodging', 'unheard'] },
  ];
  const snapshot = await readSnapshot(gzipSync(lines.map((line) => `${JSON.stringify(line)}\n`).join('')));
  const empty = await createDevice();
  for (const device of [phone, empty]) await mergeSnapshot(device.repository, snapshot);
  expect(await namesIn(phone, 'categories')).toEqual(['Food', 'Transport', 'Shopping', 'Activities', 'Other']);
  expect(await namesIn(empty, 'categories')).toEqual(['Transport', 'Shopping', 'Activities', 'Other']);
});
