import { describe, expect, test, vi } from 'vitest';
import { expenseInput, TODAY } from '@/test/support/core';
import { setUpVoice } from '@/test/support/voice';

describe('what is asked once', () => {
  test('the category of an item', async () => {
    const { say, answer, saved } = await setUpVoice();
    await answer(await say('zorblat 5 euros cash'), { categoryId: 'shopping' });
    expect(await say('zorblat 6 euros cash')).toBeNull();
    expect((await saved())[0].categoryId).toBe('shopping');
  });

  test('the payment method, if the user makes it the usual one', async () => {
    const { say, answer, saved } = await setUpVoice();
    await answer(await say('lunch 5 euros'), { paymentMethodId: 'card' });
    const second = await say('lunch 6 euros');
    expect(second.answers.paymentMethodId).toBe('card');
    await answer(second, { makesPaymentUsual: true });
    expect(await say('lunch 7 euros')).toBeNull();
    expect((await saved())[0].paymentMethodId).toBe('card');
  });

  test('what “I paid” means', async () => {
    const { say, answer, saved } = await setUpVoice({
      people: ['Ana'],
      habits: { mePersonId: 'Ana', usualPayerId: 'fund' },
    });
    await answer(await say('I paid 15 euros cash for lunch'), { payerId: 'Ana' });
    expect(await say('I paid 9 euros cash for a taxi')).toBeNull();
    expect((await saved()).map(({ payerId }) => payerId)).toEqual(['Ana', 'Ana']);
  });

  test('the default currency, on the first entry and in each new country', async () => {
    const { say, answer, clock } = await setUpVoice({ zone: 'America/New_York' });
    const first = await say('lunch 15 card');
    expect(first.asked).toEqual(['currency']);
    await answer(first, { currency: 'EUR' });
    expect(await say('taxi 12 card')).toBeNull();

    clock.set(`${TODAY}T20:00:00.000Z`, 'Europe/London');
    expect(await say('flight 200 euros card')).toBeNull();
    const abroad = await say('taxi 12 card');
    expect(abroad.heard.currency.options.toSorted()).toEqual(['EUR', 'GBP']);
    await answer(abroad, { currency: 'EUR' });
    expect(await say('taxi 12 card')).toBeNull();
  });

  test('a first entry by the form settles the default currency too', async () => {
    const { say, expenses, trip, repository } = await setUpVoice({ zone: 'America/New_York' });
    await expenses.add(trip.id, expenseInput());
    const stored = () => repository.read((ledger) => ledger.get('trips', trip.id));
    await vi.waitFor(async () => expect((await stored()).currencySettledIn).toBe('US'), 20_000);
    expect((await say('taxi card')).asked).toEqual(['amount']);
  });
});

test('a back-dated entry takes that day’s currency', async () => {
  const { say, expenses, trip, saved } = await setUpVoice();
  await expenses.add(trip.id, expenseInput({ day: '2026-06-09', currency: 'GBP' }));
  await expenses.add(trip.id, expenseInput());
  await say('taxi 12 card yesterday');
  expect((await saved()).find(({ item }) => item === 'Taxi').currency).toBe('GBP');
});

describe('from Seoul to Hanoi', () => {
  async function arrive() {
    const app = await setUpVoice({ zone: 'Asia/Seoul' });
    await app.say('bibimbap 9000 won card');
    app.clock.set('2026-06-14T02:00:00.000Z', 'Asia/Ho_Chi_Minh');
    return app;
  }

  test.each([
    ['about last night', 'dinner last night 25000 card', 'KRW'],
    ['that did not offer dong', 'souvenir 300 pesos card', 'PHP'],
  ])('a question %s leaves today’s currency open', async (_, sentence, currency) => {
    const { say, answer } = await arrive();
    await answer(await say(sentence), { currency });
    expect((await say('taxi 50000 card')).heard.currency.value).toBe('VND');
  });

  test('a day without expenses before the first in dong is not taken for dong', async () => {
    const { say } = await arrive();
    const offered = async () => (await say('taxi yesterday 30000 card')).heard.currency.options;
    expect(await offered()).toEqual(['KRW', 'VND']);
    await say('pho 50000 dong card');
    expect(await offered()).toEqual(['KRW', 'VND']);
  });

  test('Undo takes back the currency, the usual payment and the category', async () => {
    const { say, answer, voice, prices } = await arrive();
    const entry = await say('zorblat 50000');
    await answer(entry, { currency: 'KRW', makesPaymentUsual: true, categoryId: 'shopping' });
    await voice.undo([entry.id]);
    expect(await prices()).toEqual(['9000 KRW']);
    expect((await say('zorblat 50000')).asked.toSorted()).toEqual(['category', 'currency', 'payment']);
  });
});

test('Undo brings back the category that an item had before', async () => {
  const { say, voice, expenses, trip, saved } = await setUpVoice();
  const choose = (categoryId) =>
    expenses.add(trip.id, expenseInput({ item: 'Zorblat', categoryId }), { isCategoryChosen: true });
  await choose('shopping');
  await voice.undo([(await choose('lodging')).id]);
  await say('zorblat 6 euros cash');
  expect((await saved()).map(({ categoryId }) => categoryId)).toEqual(['shopping', 'shopping']);
});
