import { expect, test } from 'vitest';
import { createBudgetService } from '@/lib/services/budgets/budgetService';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';
import { exchangeInput, startRatesTrip } from '@/test/support/rates';
import { setUpVoice } from '@/test/support/voice';
import { createListService } from './listService';

async function start() {
  const core = await createTestCore();
  const list = (kind) => core.repository.read((ledger) => ledger.list(kind));
  return { ...core, list, lists: createListService(core), trip: await core.trips.add(tripInput()) };
}

test('deleting a category moves its expenses and drops its budgets', async () => {
  const app = await start();
  await app.expenses.add(app.trip.id, expenseInput(), { isCategoryChosen: true });
  await createBudgetService(app).set(app.trip.id, 'food', '50');
  await app.lists.removeCategory('food', 'shopping');
  expect(await app.list('expenses')).toMatchObject([{ categoryId: 'shopping', amount: '15' }]);
  expect(await app.list('budgets')).toMatchObject([{ amount: null }]);
  expect((await app.list('categories')).map(({ id }) => id)).not.toContain('food');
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

test('an entry in use cannot be deleted without an heir', async () => {
  const { lists, list, expenses, trip } = await start();
  await expenses.add(trip.id, expenseInput());
  await expect(lists.removeCategory('food', null)).rejects.toThrow('where its expenses go');
  expect(await list('categories')).toContainEqual(expect.objectContaining({ id: 'food', removedAs: null }));
});

test("a deleted category's keywords, name and learned items go to its heir, and on to that one's", async () => {
  const app = await setUpVoice();
  const lists = createListService(app);
  async function add(name) {
    await lists.saveCategory({ name, icon: 'cafe', color: '#22c55e' });
    return (await app.repository.read((ledger) => ledger.list('categories'))).at(-1).id;
  }
  const [meals, board] = [await add('Team meals'), await add('Upkeep')];
  await app.expenses.add(app.trip.id, expenseInput({ item: 'Zorp' }), { isCategoryChosen: true });
  await lists.removeCategory('food', meals);
  for (const item of ['lunch', 'zorp', 'food']) expect(await app.say(`${item} 15 euros card`)).toBeNull();
  expect((await app.saved()).map(({ categoryId }) => categoryId)).toEqual(Array(4).fill(meals));

  await lists.removeCategory(meals, board);
  const { categoryOf } = await app.voice.guesses(app.trip.id);
  expect(['Coffee', 'Zorp', 'Team meals'].map(categoryOf)).toEqual([board, board, board]);
});

test('a deleted entry that is made again is the same one', async () => {
  const { lists, list } = await start();
  await lists.removePaymentMethod('cash', null);
  await lists.savePaymentMethod({ name: 'cash', aliases: [] });
  expect((await list('paymentMethods')).map(({ id }) => id)).toEqual(['card', 'transfer', 'cash']);
});

test.each([
  ['deleting cash into a card', (lists) => lists.removePaymentMethod('cash', 'card')],
  ['deleting a card into cash', (lists) => lists.removePaymentMethod('card', 'cash')],
  ['renaming cash', (lists) => lists.savePaymentMethod({ name: 'Wallet', aliases: [] }, 'cash')],
  ['an alias that sounds like cash', (lists) => lists.savePaymentMethod({ name: 'Card', aliases: ['notes'] }, 'card')],
])('%s changes no figure', async (_, change) => {
  const app = await startRatesTrip();
  await app.rates.addExchange(app.trip.id, exchangeInput('100 EUR', '200 USD'));
  const before = [await app.spend({ paymentMethodId: 'cash' }), await app.spend({ paymentMethodId: 'card' })];
  expect(before[0].convertedAmount).not.toBe(before[1].convertedAmount);
  await change(createListService(app));
  for (const { id, rate, convertedAmount } of before) {
    expect(await app.settled(id)).toMatchObject({ rate, convertedAmount });
  }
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
