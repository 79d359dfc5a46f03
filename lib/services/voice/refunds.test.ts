import { expect, test } from 'vitest';
import { withAmount } from '@/lib/domain/entry/answers';
import { asRefundOf, asUnlinked, refundMatches } from '@/lib/domain/entry/refunds';
import { expenseInput } from '@/test/support/core';
import { setUpVoice } from '@/test/support/voice';

async function afterHotel(sentence, setup = {}) {
  const app = await setUpVoice({ people: ['Ana', 'Ben'], ...setup });
  const { voice, expenses, trip, repository } = app;
  const sharing = { payerId: 'Ana', shares: { Ana: '2', Ben: '1' }, splitMode: 'weights' };
  const hotel = await expenses.add(
    trip.id,
    expenseInput({ item: 'Hotel Sol', amount: '200', categoryId: 'lodging', ...sharing }),
  );
  await expenses.add(trip.id, expenseInput({ amount: '30' }));
  const entry = await app.say(sentence);
  const revise = (revision) => voice.waiting.revise(entry.id, revision).then(() => voice.waiting.find(entry.id));
  return {
    ...{ ...app, hotel, entry, sharing, revise },
    link: (usualMethodId = null) => revise((latest) => asRefundOf(latest, hotel, usualMethodId)),
    save: () => voice.save(entry.id).then(() => repository.read((ledger) => ledger.get('expenses', entry.id))),
  };
}

test('a spoken refund is saved only once the user has said what it is for, and takes after that expense', async () => {
  const { entry, hotel, sharing, saved, link, save } = await afterHotel('refund 20 euros for the hotel');
  await expect(save()).rejects.toThrow('Choose what this money is for.');
  expect(refundMatches(entry.heard, await saved())).toEqual([hotel]);
  expect((await link()).asked).toEqual(['amount']);
  expect(await save()).toMatchObject({
    ...{ kind: 'refund', refundOf: hotel.id, item: 'Hotel Sol', amount: '20', currency: 'EUR' },
    ...{ categoryId: 'lodging', paymentMethodId: 'card', ...sharing },
  });
  expect(await saved()).toContainEqual(hotel);
});

test('another payment or currency than the expense’s is kept as said, and put to the user', async () => {
  const { link, save } = await afterHotel('hotel refund 20 pounds cash');
  expect((await link()).asked.sort()).toEqual(['amount', 'currency', 'payment']);
  expect(await save()).toMatchObject({ currency: 'GBP', paymentMethodId: 'cash' });
});

test('the trip’s usual payment gives way to the expense’s', async () => {
  const { link, save } = await afterHotel('hotel refund 20 euros', { habits: { usualPaymentMethodId: 'cash' } });
  await link('cash');
  expect(await save()).toMatchObject({ paymentMethodId: 'card' });
});

test.each(['refund', 'expense'])(
  'it can stand alone as a %s, with nothing of an expense picked before',
  async (kind) => {
    const { link, revise, save } = await afterHotel('museum ticket refund 20 euros cash');
    await link();
    await revise((latest) => asUnlinked(latest, kind));
    expect(await save()).toMatchObject({ kind, refundOf: null, categoryId: 'activities', payerId: null, amount: '20' });
  },
);

test('more than was paid is queried, and a deleted expense is asked for again', async () => {
  const { voice, entry, expenses, hotel, link, revise, save } = await afterHotel('hotel refund 200 euros');
  await link();
  expect(await voice.excess(entry.id)).toBeNull();
  await revise((latest) => withAmount(latest, '2000'));
  expect(await voice.excess(entry.id)).toBe('Hotel Sol cost €200.00, and its refund is €2,000.00.');
  await expenses.remove(hotel.id);
  await expect(save()).rejects.toThrow('That expense has been deleted.');
});

test.each([
  ['200', 1],
  ['180', 0],
])(
  'one that the first release was to make by reducing an expense, now at %s, waits %i times',
  async (amount, count) => {
    const { voice, settings, expenses, hotel, entry, relaunch } = await afterHotel('hotel refund 20 euros');
    await voice.waiting.drop(entry.id);
    await settings.set('waitingEntries', [{ ...entry, reduces: { expenseId: hotel.id, amount: '200' } }]);
    await expenses.edit(hotel.id, { amount });
    expect(await relaunch()).toHaveLength(count);
  },
);

test('an entry has the phone’s country, unless it is for another day', async () => {
  const { say, saved } = await setUpVoice({ zone: 'Europe/Lisbon' });
  await say('lunch 15 euros card');
  await say('dinner 20 euros card yesterday');
  expect((await saved()).map(({ country }) => country)).toEqual(['PT', null]);
});
