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
    link: () => revise((latest) => asRefundOf(latest, hotel)),
    refunds: async () => (await app.list('expenses')).filter(({ kind }) => kind === 'refund'),
    save: () => voice.save(entry.id).then(() => repository.read((ledger) => ledger.get('expenses', entry.id))),
  };
}

test('a refund that names one expense is saved at once, and takes after it', async () => {
  const { entry, hotel, sharing, saved, refunds } = await afterHotel('refund 20 euros for the hotel');
  expect(entry).toBeNull();
  expect(await refunds()).toMatchObject([
    {
      ...{ refundOf: hotel.id, item: 'Hotel Sol', amount: '20', currency: 'EUR' },
      ...{ categoryId: 'lodging', paymentMethodId: 'card', ...sharing },
    },
  ]);
  expect(await saved()).toContainEqual(hotel);
});

test('one that several expenses fit is saved only once the user has said which', async () => {
  const { entry, hotel, saved, link, save } = await afterHotel('refund 20 euros');
  await expect(save()).rejects.toThrow('Choose what this money is for.');
  expect(
    refundMatches(entry.heard, await saved())
      .matches.map(({ item }) => item)
      .sort(),
  ).toEqual(['Hotel Sol', 'Lunch']);
  await link();
  expect(await save()).toMatchObject({ kind: 'refund', refundOf: hotel.id, amount: '20' });
});

test.each(['refund 20 euros for the taxi to the hotel', 'lunch box refunded 20 euros'])(
  'a shared word does not tie “%s” to anything',
  async (sentence) => {
    const { entry } = await afterHotel(sentence);
    expect(entry.asked).toContain('target');
  },
);

test('another currency than the expense’s is put to the user, and a spoken payment is kept', async () => {
  const { entry, save } = await afterHotel('hotel refund 20 pounds cash');
  expect(entry.asked).toEqual(['currency']);
  expect(await save()).toMatchObject({ currency: 'GBP', paymentMethodId: 'cash' });
});

test('the trip’s usual payment gives way to the expense’s', async () => {
  const { refunds } = await afterHotel('hotel refund 20 euros', { habits: { usualPaymentMethodId: 'cash' } });
  expect(await refunds()).toMatchObject([{ paymentMethodId: 'card' }]);
});

test.each(['refund', 'expense'])(
  'it can stand alone as a %s, with nothing of an expense picked before',
  async (kind) => {
    const { voice, entry, link, revise, save } = await afterHotel('museum ticket refund 20 euros cash');
    await link();
    await (kind === 'refund' ? revise(asUnlinked) : voice.chooseIntent(entry.id, kind));
    expect(await save()).toMatchObject({ kind, refundOf: null, categoryId: 'activities', payerId: null, amount: '20' });
  },
);

test('more than was paid is queried, and a deleted expense is asked for again', async () => {
  const { voice, entry, expenses, hotel, revise, save } = await afterHotel('hotel refund 2000 euros');
  expect(await voice.excess(entry.id)).toBe('Hotel Sol cost €200.00, and its refund is €2,000.00.');
  await revise((latest) => withAmount(latest, '200'));
  expect(await voice.excess(entry.id)).toBeNull();
  await expenses.remove(hotel.id);
  await expect(save()).rejects.toThrow('That expense has been deleted.');
});

test.each([
  ['200', 1],
  ['180', 0],
])(
  'one that the first release was to make by reducing an expense, now at %s, waits %i times',
  async (amount, count) => {
    const { voice, settings, expenses, hotel, entry, relaunch } = await afterHotel('refund 20 euros');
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
