import { expect, test } from 'vitest';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';
import { createBudgetService } from './budgets';
import { createListService } from './lists';

async function start() {
  const core = await createTestCore();
  const list = (kind) => core.repository.read((ledger) => ledger.list(kind));
  return { ...core, list, lists: createListService(core), trip: await core.trips.add(tripInput()) };
}

test('deleting a category moves its expenses and remembered items, and drops its budgets', async () => {
  const app = await start();
  await app.expenses.add(app.trip.id, expenseInput(), { isCategoryChosen: true });
  await createBudgetService(app).set(app.trip.id, 'food', '50');
  await app.lists.removeCategory('food', 'shopping');
  expect(await app.list('expenses')).toMatchObject([{ categoryId: 'shopping', amount: '15' }]);
  expect(await app.list('itemCategories')).toEqual([{ id: 'lunch', categoryId: 'shopping' }]);
  expect(await app.list('budgets')).toEqual([]);
  await expect(app.lists.removeCategory('other', 'shopping')).rejects.toThrow('stays');
});

test('deleting a payment method moves its expenses, and the last one stays', async () => {
  const { lists, list, expenses, trips, trip } = await start();
  await expenses.add(trip.id, expenseInput());
  await trips.edit(trip.id, { usualPaymentMethodId: 'card' });
  await lists.removePaymentMethod('card', 'cash');
  await lists.removePaymentMethod('transfer', 'cash');
  await expect(lists.removePaymentMethod('cash', 'cash')).rejects.toThrow('at least one');
  expect(await list('expenses')).toMatchObject([{ paymentMethodId: 'cash' }]);
  expect(await list('trips')).toMatchObject([{ usualPaymentMethodId: null }]);
});

test('a name or alias cannot stand for two entries, in any letter case', async () => {
  const { lists, list } = await start();
  await expect(lists.saveCategory({ name: ' FOOD ', icon: 'cafe', color: '#22c55e' })).rejects.toThrow('used by Food');
  await expect(lists.savePaymentMethod({ name: 'Wise', aliases: ['Debit'] })).rejects.toThrow('used by Card');
  await lists.savePaymentMethod({ name: 'Bank card', aliases: ['debit'] }, 'card');
  expect((await list('paymentMethods')).map(({ name }) => name)).toEqual(['Cash', 'Bank card', 'Transfer']);
});

test('a new category goes last, and can be moved up', async () => {
  const { lists, list } = await start();
  await lists.saveCategory({ name: 'Ministry', icon: 'heart-outline', color: '#22c55e' });
  await lists.shiftCategory((await list('categories')).at(-1).id, -1);
  await lists.shiftCategory('food', -1);
  expect((await list('categories')).map(({ name }) => name).join()).toBe(
    'Food,Transport,Lodging,Shopping,Activities,Ministry,Other',
  );
});
