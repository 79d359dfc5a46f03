import { expect, test } from 'vitest';
import { learnedCategories } from '@/lib/storage/queries/lessons';
import { expenseInput, tripInput } from '@/test/support/core';
import { twoLeaders } from '@/test/sync/leaders';

const namesOn = async (leader, kind) => (await leader.list(kind)).map(({ name }) => name);
const spendPrivately = async (leader, changes?) =>
  leader.expenses.add((await leader.trips.add(tripInput())).id, expenseInput(changes));

async function addGiftsAndVisa(leader, color, terms) {
  await leader.lists.saveCategory({ name: 'Gifts', icon: 'gift', color });
  await leader.lists.savePaymentMethod({ name: 'Visa', ...terms });
  const [gifts, visa] = [await leader.named('categories', 'Gifts'), await leader.named('paymentMethods', 'Visa')];
  return { categoryId: gifts.id, paymentMethodId: visa.id };
}

test('a category and a method that are new arrive with their terms, last in the lists', async () => {
  const { ana, ben } = await twoLeaders();
  await ana.spend(await addGiftsAndVisa(ana, '#111111', { aliases: ['blue'], isCash: false, foreignFee: '3' }));
  await ben.open(await ana.share());
  expect((await ben.list('categories')).at(-1)).toMatchObject({ name: 'Gifts', color: '#111111' });
  expect((await ben.list('paymentMethods')).at(-1)).toMatchObject({ name: 'Visa', aliases: [], foreignFee: '3' });
});

test('where both made "Gifts" and "Visa", each keeps their own, and the budget stays one', async () => {
  const { ana, ben } = await twoLeaders();
  const hers = await addGiftsAndVisa(ana, '#111111', { aliases: ['blue'], foreignFee: '3' });
  const his = await addGiftsAndVisa(ben, '#222222', { aliases: ['green'], foreignFee: null });
  const lists = () => Promise.all([ana, ben].flatMap(({ list }) => [list('categories'), list('paymentMethods')]));
  const before = await lists();
  await ana.spend(hers);
  await ana.setBudget(hers.categoryId, '50');
  await ben.open(await ana.share());
  expect([ben.offered, await ben.list('expenses')]).toMatchObject([[], [his]]);

  await ben.setBudget(his.categoryId, '60');
  await ben.spend(his);
  await ana.open(await ben.share());
  expect(ana.offered).toMatchObject([{ title: 'Budget for Gifts' }]);
  expect([await ana.list('expenses'), await ana.list('budgets')]).toMatchObject([[hers, hers], [{ amount: '60' }]]);
  expect(await lists()).toEqual(before);
});

test('a renamed method is offered, unticked where other trips use it, and brings no fee or alias', async () => {
  const { ana, ben } = await twoLeaders();
  await spendPrivately(ben);
  await ana.lists.savePaymentMethod({ name: 'Church card', aliases: [], isCash: false, foreignFee: '3' }, 'card');
  await ana.lists.savePaymentMethod({ name: 'Envelope', aliases: [], isCash: true }, 'transfer');
  await ana.spend();
  await ana.spend({ paymentMethodId: 'transfer' });
  await ben.open(await ana.share());
  expect(await ben.list('paymentMethods')).toMatchObject([{}, { name: 'Card' }, { name: 'Envelope', isCash: true }]);

  await ben.open(await ana.share(), (choices) => choices);
  expect(ben.offered).toMatchObject([{ detail: 'Name: Card → Church card\nThis would change your other trips too' }]);
  expect(await ben.named('paymentMethods', 'Church card')).toMatchObject({
    aliases: ['card', 'credit', 'debit'],
    foreignFee: null,
  });
});

test('a category that the user had replaced is offered back, so that the trip keeps its budget', async () => {
  const { ana, ben } = await twoLeaders();
  await spendPrivately(ben, { item: 'Picnic' });
  await ben.lists.removeCategory('food', 'other');
  await ana.spend();
  await ana.setBudget('food', '200');
  await ben.open(await ana.share());
  expect(ben.offered).toMatchObject([{ detail: 'Status: replaced by Other → in use' }]);
  expect(await ben.list('expenses')).toMatchObject([{ item: 'Picnic', categoryId: 'other' }, { categoryId: 'food' }]);
  expect(await ben.list('budgets')).toMatchObject([{ categoryId: 'food', amount: '200' }]);
});

test('a cleared budget is cleared where it is, and brings no nameless category where it is not', async () => {
  const { ana, ben } = await twoLeaders();
  const { categoryId } = await addGiftsAndVisa(ana, '#111111', { aliases: [] });
  const before = await namesOn(ben, 'categories');
  await ana.setBudget(categoryId, null);
  await ana.setBudget('food', '200');
  await ben.open(await ana.share());
  await ana.setBudget('food', null);
  await ben.open(await ana.share());
  expect([await namesOn(ben, 'categories'), await ben.list('budgets')]).toMatchObject([before, [{ amount: null }]]);
});

test('what one user taught the app stays theirs', async () => {
  const { ana, ben } = await twoLeaders();
  const { id } = await ana.spend({ item: 'Coffee', categoryId: 'activities' }, { isCategoryChosen: true });
  await ben.open(await ana.share());
  await ben.expenses.edit(id, { amount: '4' });
  await ana.open(await ben.share());
  expect(await ben.repository.read(learnedCategories)).toEqual(new Map());
  expect(await ana.repository.read(learnedCategories)).toEqual(new Map([['coffee', 'activities']]));
});
