import fc from 'fast-check';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { tripTotal } from '@/lib/storage/queries/totals';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';
import { searchExpenses } from './searchService';

async function start(homeCurrency = 'EUR') {
  const core = await createTestCore();
  const trip = await core.trips.add(tripInput({ homeCurrency }));
  function add(id, { transcript, rate, tripId = trip.id, ...changes } = {}) {
    const input = expenseInput(changes);
    const ownRate = rate && { source: 'typed', rate, amount: input.amount, currency: input.currency, homeCurrency };
    return core.expenses.add(tripId, input, { id, transcript, ownRate });
  }
  const name = (id, called) =>
    core.repository.write((ledger) =>
      ledger.put('people', [{ id, tripId: trip.id, name: called, joinedOn: null, leftOn: null, sortOrder: 0 }]),
    );
  const find = async (query) => (await searchExpenses(core.repository, query, trip.id)).ids.sort();
  return { ...core, trip, add, name, find };
}

describe('what a query finds', () => {
  let app;
  beforeAll(async () => {
    app = await start();
    await app.name('zoe', 'Zoë');
    await app.add('cafe', { item: 'Café crème', amount: '12.5', placeName: 'Łódź', payerId: 'zoe' });
    await app.add('hat', { item: 'Hat', amount: '112.5', note: '50% off at Joe’s', transcript: 'hat 112.50 um card' });
    await app.add('pho', { item: 'Phở', amount: '12', placeName: 'Đà Nẵng', shares: { zoe: '1' } });
    await app.add('ramen', { item: 'ラーメン', amount: '1500', currency: 'JPY', rate: '0.006', note: 'ref a_b "x"' });
    await app.add('back', { item: 'ВОЗВРАТ', amount: '80', kind: 'refund', transcript: 'gate 7 refund 80' });
  });

  it.each([
    ['  CREME   cafe ', 'cafe'],
    ['cafe\u0301', 'cafe'],
    ['lodz', 'cafe'],
    ['da nang', 'pho'],
    ['zoe', 'cafe pho'],
    ['zoe pho', 'pho'],
    ['um', 'hat'],
    ['возврат', 'back'],
    ['ラー', 'ramen'],
    ['12,50', 'cafe'],
    ['12.5', 'cafe'],
    ['€12.50', 'cafe'],
    ['１２．５', 'cafe'],
    ['12', 'cafe pho'],
    ['12,', 'cafe pho'],
    ['12.00', 'pho'],
    ['12 euros', 'cafe pho'],
    ['$12', ''],
    ['1,500', 'ramen'],
    ['1.500', 'ramen'],
    ['¥1 500', 'ramen'],
    ['1500 jpy', 'ramen'],
    ['1500 eur', ''],
    ['9.00', 'ramen'],
    ['−€80.00', 'back'],
    ['7', 'back'],
    ['%', 'hat'],
    ['_', 'ramen'],
    ["joe's", 'hat'],
    ['“x”', 'ramen'],
    ['h_t', ''],
    ['.*', ''],
    ["' OR 1=1 --", ''],
    ['', ''],
    [' \u200b ', ''],
  ])('%j finds %j', async (query, ids) => expect((await app.find(query)).join(' ')).toBe(ids));
});

it('sums each home currency apart, with refunds taken off and unconverted amounts named', async () => {
  const { repository, trips, add } = await start();
  const later = await trips.add(tripInput({ homeCurrency: 'USD', startDate: '2026-06-05' }));
  await add('hotel', { item: 'Hotel', amount: '300', day: '2026-06-02' });
  await add('refund', { item: 'Hotel', amount: '90.5', kind: 'refund', day: '2026-06-04' });
  await add('tax', { item: 'Hotel tax', amount: '20', currency: 'GBP', day: '2026-06-03' });
  await add('other', { item: 'Hotel', amount: '0.1', currency: 'USD', tripId: later.id });
  await add('lunch');
  const unconverted = [{ currency: 'GBP', amount: '20' }];
  expect(await searchExpenses(repository, 'hotel')).toEqual({
    ids: ['other', 'refund', 'tax', 'hotel'],
    totals: [
      { home: 'USD', total: { converted: '0.1', count: 1, unconvertedCount: 0, unconverted: [] } },
      { home: 'EUR', total: { converted: '209.5', count: 3, unconvertedCount: 1, unconverted } },
    ],
  });
});

it('gives the trip’s own total for a query that finds everything', () => {
  const entry = fc.record({
    amount: fc.integer({ min: 1, max: 1e9 }).map((cents) => String(cents / 100)),
    currency: fc.constantFrom('USD', 'GBP'),
    kind: fc.constantFrom('expense', 'refund'),
    rate: fc.constantFrom(undefined, '0.9137', '151.337'),
  });
  return fc.assert(
    fc.asyncProperty(fc.constantFrom('EUR', 'JPY', 'KWD'), fc.array(entry, { minLength: 1 }), async (home, entries) => {
      const { repository, trip, add } = await start(home);
      for (const [index, each] of entries.entries()) await add(`e${index}`, each);
      const total = await repository.read((ledger) => tripTotal(ledger, trip.id));
      expect((await searchExpenses(repository, 'lunch', trip.id)).totals).toEqual([{ home, total }]);
    }),
    { numRuns: 15 },
  );
});

it('follows saves, edits, renamed people and deletions, and otherwise reads no expense again', async () => {
  const { database, expenses, add, name, find } = await start();
  await name('ana', 'Ana');
  expect(await find('ana')).toEqual([]);
  await add('lunch', { payerId: 'ana' });
  expect(await find('ana')).toEqual(['lunch']);
  await name('ana', 'Bea');
  expect(await find('bea')).toEqual(['lunch']);
  await expenses.edit('lunch', { note: 'Sardines' });
  expect(await find('sard')).toEqual(['lunch']);

  const query = vi.spyOn(database, 'query');
  expect(await find('sardi')).toEqual(['lunch']);
  expect(query.mock.calls.map(([sql]) => sql.includes('expenses'))).toEqual([false]);

  await expenses.remove('lunch');
  expect(await find('sard')).toEqual([]);
});
