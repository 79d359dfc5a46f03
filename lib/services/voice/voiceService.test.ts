import { describe, expect, test, vi } from 'vitest';
import { offeredPrices, withAmount, withoutDeleted } from '@/lib/domain/entry/answers';
import { TODAY } from '@/test/support/core';
import { setUpVoice } from '@/test/support/voice';

function failWrites(database) {
  database.connection.pragma('query_only = ON');
  return () => database.connection.pragma('query_only = OFF');
}

test('a clear sentence is saved with its words, its day and the trip’s usual sharing', async () => {
  const { say, saved } = await setUpVoice({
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
  const { say } = await setUpVoice();
  const spoken = (text, ending) => say({ transcripts: [{ text }], ending });
  expect((await spoken('lunch 15 euros card', 'cutOff')).asked).toEqual(['amount']);
  expect((await spoken('dinner card forty', 'unsettled')).asked).toEqual(['amount']);
  expect(await spoken('dinner forty card', 'unsettled')).toBeNull();
});

test('rival amounts stay on offer after a change of currency', async () => {
  const { say, voice } = await setUpVoice();
  const { id } = await say({ transcripts: [{ text: 'taxi 60 card' }, { text: 'taxi 16 card' }], ending: 'whole' });
  await voice.chooseCurrency(id, 'GBP');
  expect(voice.waiting.find(id).heard.amount.options).toEqual(['60', '16']);
});

describe('a waiting entry', () => {
  test('outlives the app with its answers, and is dated when it was said', async () => {
    const { say, voice, clock, relaunch, saved } = await setUpVoice();
    const { id } = await say('taxi card');
    await voice.waiting.revise(id, (entry) => withAmount(entry, '12,50'));
    expect(await relaunch()).toMatchObject([{ id, answers: { typedAmount: '12,50' } }]);

    clock.set('2026-06-12T09:00:00.000Z');
    await Promise.all([voice.save(id), voice.save(id)]);
    expect(await saved()).toMatchObject([{ amount: '12.5', day: TODAY }]);
    expect(await relaunch()).toEqual([]);
  });

  test('is what a failed write leaves', async () => {
    const { voice, trip, database, prices } = await setUpVoice();
    const mend = failWrites(database);
    const { entryId, problem } = await voice.log(trip.id, 'lunch 15 euros card');
    expect(problem).toMatch(/^Not saved/);
    await expect(voice.save(entryId)).rejects.toThrow();
    mend();
    await voice.save(entryId);
    expect(await prices()).toEqual(['15 EUR']);
  });

  test('does not come back when the app dies just after saving it', async () => {
    const { say, voice, database, relaunch } = await setUpVoice();
    const { id } = await say('taxi card');
    await voice.waiting.revise(id, (entry) => withAmount(entry, '12'));
    await database.exec("CREATE TRIGGER killed BEFORE DELETE ON waitingEntries BEGIN SELECT RAISE(ABORT, ''); END");
    await voice.save(id);
    await database.exec('DROP TRIGGER killed');
    expect(await relaunch()).toEqual([]);
  });

  test('goes with its trip', async () => {
    const { say, trips, trip, voice, database } = await setUpVoice();
    await say('taxi card');
    await trips.remove(trip.id);
    expect(await database.query('SELECT * FROM waitingEntries')).toEqual([]);
    await vi.waitFor(() => expect(voice.waiting.all()).toEqual([]));
  });

  test('is in the database as soon as it is asked about, and is no change to sync', async () => {
    const { say, database } = await setUpVoice();
    const versions = await database.query('SELECT * FROM scopeVersions');
    const { id } = await say('taxi card');
    expect(await database.query('SELECT id FROM waitingEntries')).toEqual([{ id }]);
    expect(await database.query('SELECT * FROM scopeVersions')).toEqual(versions);
  });

  test('that the first release left among the settings is carried over', async () => {
    const { say, voice, settings, relaunch } = await setUpVoice();
    const entry = await say('taxi card');
    await voice.waiting.drop(entry.id);
    await settings.set('waitingEntries', [entry, { ...entry, id: 'orphan', tripId: 'deleted' }]);
    expect(await relaunch()).toEqual([entry]);
    expect(await settings.get('waitingEntries')).toEqual([]);
    expect(await relaunch()).toEqual([entry]);
  });

  test('asks again for what has been deleted meanwhile', async () => {
    const { say } = await setUpVoice({ people: ['Ana', 'Ben'] });
    const entry = await say('taxi card paid by Ana split between Ana and Ben');
    const mended = withoutDeleted(entry, { categories: [], paymentMethods: [], people: [{ id: 'Ben' }] });
    expect(mended.asked).toEqual(['amount', 'category', 'payment', 'people']);
    expect(mended.answers).toMatchObject({ categoryId: null, paymentMethodId: null, payerId: null, sharedBy: ['Ben'] });
  });
});

describe('amount and currency stay a pair', () => {
  test('another currency reads the same words again, even when Save follows at once', async () => {
    const { say, voice, prices } = await setUpVoice({ zone: 'America/New_York' });
    const { id } = await say('lunch eight fifty cash');
    void voice.chooseCurrency(id, 'JPY');
    await voice.save(id);
    expect(await prices()).toEqual(['850 JPY']);
  });

  test('a number that the new currency changes is shown, and a typed one is left alone', async () => {
    const { say, voice } = await setUpVoice({ zone: 'America/New_York' });
    const { id, asked } = await say('lunch eight fifty cash');
    expect(asked).toEqual(['currency']);
    await voice.chooseCurrency(id, 'JPY');
    expect(voice.waiting.find(id).asked).toContain('amount');

    await voice.waiting.revise(id, (entry) => withAmount(entry, '9.5'));
    await voice.chooseCurrency(id, 'KRW');
    await expect(voice.save(id)).rejects.toThrow('KRW has no decimals.');
  });

  test('two prices are offered whole, and can both be kept', async () => {
    const { say, voice, answer, prices } = await setUpVoice({ homeCurrency: 'USD' });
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
});

test('a new payment method works by voice at once', async () => {
  const { say, repository, voice, trip, saved } = await setUpVoice();
  await say('lunch 15 euros card');
  const method = { id: 'wise', name: 'Wise', aliases: ['green one'], sortOrder: 3 };
  await repository.write((ledger) => ledger.put('paymentMethods', [method]));
  await say('taxi 12 euros green one');
  expect((await saved())[0].paymentMethodId).toBe('wise');
  expect((await voice.hints(trip.id)).payments).toContain('green one');
});
