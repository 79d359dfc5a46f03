import { describe, expect, test, vi } from 'vitest';
import { offeredPrices, withAmount, withAnswers, withoutDeleted } from '@/lib/domain/entry/answers';
import { refundMatches } from '@/lib/domain/entry/refunds';
import { expensesToRefund } from '@/lib/storage/queries/voice';
import { createTestClock, createTestCore, expenseInput, TODAY, tripInput } from '@/test/support/core';
import { createVoiceService } from './voiceService';

const NOON = `${TODAY}T12:00:00.000Z`;

async function setUp({ zone = 'UTC', people = [], habits = {}, ...input } = {}) {
  const core = await createTestCore({ clock: createTestClock(NOON, zone) });
  const trip = await core.trips.add(tripInput(input));
  const team = people.map((name, sortOrder) => ({
    id: name,
    tripId: trip.id,
    name,
    joinedOn: null,
    leftOn: null,
    sortOrder,
  }));
  await core.repository.write((ledger) => ledger.put('people', team));
  await core.trips.edit(trip.id, habits);
  const voice = createVoiceService(core, core);
  const saved = () => core.repository.read((ledger) => expensesToRefund(ledger, trip.id));
  return {
    ...core,
    trip,
    voice,
    saved,
    prices: async () => (await saved()).map(({ amount, currency }) => `${amount} ${currency}`).sort(),
    /** The waiting entry, or null when the sentence was saved. */
    async say(sentence, options) {
      const unfinished = await voice.log(trip.id, sentence, options);
      return unfinished && voice.waiting.find(unfinished.entryId);
    },
    async answer({ id }, changes = {}) {
      await voice.waiting.revise(id, (entry) => withAnswers(entry, changes));
      await voice.save(id);
    },
    async relaunch() {
      const { waiting } = createVoiceService(core, core);
      await waiting.load();
      return waiting.all();
    },
  };
}

function failWrites(database) {
  database.connection.pragma('query_only = ON');
  return () => database.connection.pragma('query_only = OFF');
}

test('a clear sentence is saved with its words, its day and the trip’s usual sharing', async () => {
  const { say, saved } = await setUp({
    people: ['Ana', 'Ben'],
    habits: { shareWithEveryone: true, usualPayerId: 'Ana' },
  });
  expect(await say('lunch 15 euros card yesterday')).toBeNull();
  expect(await say('taxi 9 euros cash for Ben')).toBeNull();
  const [taxi, lunch] = await saved();
  expect(lunch).toMatchObject({ item: 'Lunch', amount: '15', rateStatus: 'same', day: '2026-06-09', source: 'voice' });
  expect(lunch).toMatchObject({
    transcript: 'lunch 15 euros card yesterday',
    payerId: 'Ana',
    shares: { Ana: '1', Ben: '1' },
  });
  expect([taxi.payerId, taxi.shares]).toEqual(['Ana', { Ben: '1' }]);
});

test('words that were cut off are confirmed', async () => {
  const { say } = await setUp();
  expect((await say('card lunch 15 euros', { isCutOff: true })).asked).toEqual(['amount']);
});

describe('a waiting entry', () => {
  test('outlives the app with its answers, and is dated when it was said', async () => {
    const { say, voice, clock, relaunch, saved } = await setUp();
    const { id } = await say('taxi card');
    await voice.waiting.revise(id, (entry) => withAmount(entry, '12,50'));
    expect(await relaunch()).toMatchObject([{ id, answers: { typedAmount: '12,50' } }]);

    clock.set('2026-06-12T09:00:00.000Z');
    await Promise.all([voice.save(id), voice.save(id)]);
    expect(await saved()).toMatchObject([{ amount: '12.5', day: TODAY }]);
    expect(await relaunch()).toEqual([]);
  });

  test('is what a failed write leaves', async () => {
    const { voice, trip, database, prices } = await setUp();
    const mend = failWrites(database);
    const { entryId, problem } = await voice.log(trip.id, 'lunch 15 euros card');
    expect(problem).toMatch(/^Not saved/);
    await expect(voice.save(entryId)).rejects.toThrow();
    mend();
    await voice.save(entryId);
    expect(await prices()).toEqual(['15 EUR']);
  });

  test('does not come back when the app dies just after saving it', async () => {
    const { say, voice, settings, relaunch } = await setUp();
    const { id } = await say('taxi card');
    await voice.waiting.revise(id, (entry) => withAmount(entry, '12'));
    vi.spyOn(settings, 'set').mockRejectedValueOnce(new Error('killed'));
    await voice.save(id);
    expect(await relaunch()).toEqual([]);
  });

  test('goes with its trip', async () => {
    const { say, trips, trip, settings } = await setUp();
    await say('taxi card');
    await trips.remove(trip.id);
    await vi.waitFor(async () => expect(await settings.get('waitingEntries')).toEqual([]));
  });

  test('asks again for what has been deleted meanwhile', async () => {
    const { say } = await setUp({ people: ['Ana', 'Ben'] });
    const entry = await say('taxi card paid by Ana split between Ana and Ben');
    const mended = withoutDeleted(entry, { categories: [], paymentMethods: [], people: [{ id: 'Ben' }] });
    expect(mended.asked).toEqual(['amount', 'category', 'payment', 'people']);
    expect(mended.answers).toMatchObject({ categoryId: null, paymentMethodId: null, payerId: null, sharedBy: ['Ben'] });
  });
});

describe('amount and currency stay a pair', () => {
  test('another currency reads the same words again, even when Save follows at once', async () => {
    const { say, voice, prices } = await setUp({ zone: 'America/New_York' });
    const { id } = await say('lunch eight fifty cash');
    void voice.chooseCurrency(id, 'JPY');
    await voice.save(id);
    expect(await prices()).toEqual(['850 JPY']);
  });

  test('a number that the new currency changes is shown, and a typed one is left alone', async () => {
    const { say, voice } = await setUp({ zone: 'America/New_York' });
    const { id, asked } = await say('lunch eight fifty cash');
    expect(asked).toEqual(['currency']);
    await voice.chooseCurrency(id, 'JPY');
    expect(voice.waiting.find(id).asked).toContain('amount');

    await voice.waiting.revise(id, (entry) => withAmount(entry, '9.5'));
    await voice.chooseCurrency(id, 'KRW');
    await expect(voice.save(id)).rejects.toThrow('KRW has no decimals.');
  });

  test('two prices are offered whole, and can both be kept', async () => {
    const { say, voice, answer, prices } = await setUp({ homeCurrency: 'USD' });
    const entry = await say('lunch 6 dollars and 2,000 riel cash');
    expect(offeredPrices(entry)).toEqual([
      { amount: '6', currency: 'USD' },
      { amount: '2000', currency: 'KHR' },
    ]);
    await voice.chooseCurrency(entry.id, 'KHR');
    expect(voice.waiting.find(entry.id).answers).toMatchObject({ typedAmount: '2000', currency: 'KHR' });
    await answer(entry, { keepsAllPrices: true });
    expect(await prices()).toEqual(['2000 KHR', '6 USD']);
  });

  test('a refund selects nothing and finds its expense', async () => {
    const { say, voice, saved } = await setUp();
    await say('museum tickets 40 euros card');
    await say('lunch 30 euros card');
    const entry = await say('refund 20 euros for the museum ticket');
    await expect(voice.save(entry.id)).rejects.toThrow('Enter an amount.');
    expect(refundMatches(entry.heard, await saved())).toMatchObject([{ item: 'Museum tickets' }]);
  });
});

describe('what is asked once', () => {
  test('the category of an item', async () => {
    const { say, answer, saved } = await setUp();
    await answer(await say('zorblat 5 euros cash'), { categoryId: 'shopping' });
    expect(await say('zorblat 6 euros cash')).toBeNull();
    expect((await saved())[0].categoryId).toBe('shopping');
  });

  test('the payment method, if the user makes it the usual one', async () => {
    const { say, answer, saved } = await setUp();
    await answer(await say('lunch 5 euros'), { paymentMethodId: 'card' });
    const second = await say('lunch 6 euros');
    expect(second.answers.paymentMethodId).toBe('card');
    await answer(second, { makesPaymentUsual: true });
    expect(await say('lunch 7 euros')).toBeNull();
    expect((await saved())[0].paymentMethodId).toBe('card');
  });

  test('what “I paid” means', async () => {
    const { say, answer, saved } = await setUp({
      people: ['Ana'],
      habits: { mePersonId: 'Ana', usualPayerId: 'fund' },
    });
    await answer(await say('I paid 15 euros cash for lunch'), { payerId: 'Ana' });
    expect(await say('I paid 9 euros cash for a taxi')).toBeNull();
    expect((await saved()).map(({ payerId }) => payerId)).toEqual(['Ana', 'Ana']);
  });

  test('the default currency, on the first entry and in each new country', async () => {
    const { say, answer, clock } = await setUp({ zone: 'America/New_York' });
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
    const { say, expenses, trip, repository } = await setUp({ zone: 'America/New_York' });
    await expenses.add(trip.id, expenseInput());
    const stored = () => repository.read((ledger) => ledger.get('trips', trip.id));
    await vi.waitFor(async () => expect((await stored()).currencySettledIn).toBe('US'), 20_000);
    expect((await say('taxi card')).asked).toEqual(['amount']);
  });
});

test('a back-dated entry takes that day’s currency', async () => {
  const { say, expenses, trip, saved } = await setUp();
  await expenses.add(trip.id, expenseInput({ day: '2026-06-09', currency: 'GBP' }));
  await expenses.add(trip.id, expenseInput());
  await say('taxi 12 card yesterday');
  expect((await saved()).find(({ item }) => item === 'Taxi').currency).toBe('GBP');
});

test('a new payment method works by voice at once', async () => {
  const { say, repository, voice, trip, saved } = await setUp();
  await say('lunch 15 euros card');
  const method = { id: 'wise', name: 'Wise', aliases: ['green one'], sortOrder: 3 };
  await repository.write((ledger) => ledger.put('paymentMethods', [method]));
  await say('taxi 12 euros green one');
  expect((await saved())[0].paymentMethodId).toBe('wise');
  expect(await voice.hints(trip.id)).toContain('green one');
});
