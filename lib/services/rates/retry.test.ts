import { afterEach, describe, expect, test, vi } from 'vitest';
import { readAnswer } from '@/lib/domain/rates/readAnswer';
import { createTestCore, expenseInput, TODAY, tripInput } from '@/test/support/core';
import { createTestConnectivity, startRatesTrip } from '@/test/support/rates';
import { rowsOf } from '@/test/support/rateServer';
import { freezeRates } from './freeze';
import { createRateService } from './rateService';

afterEach(() => void vi.useRealTimers());

test('60 expenses over 4 days, logged offline, take 4 requests once online', async () => {
  const { server, rates, connectivity, add, settled, total } = await startRatesTrip({ isOnline: false });
  let last;
  for (let index = 0; index < 60; index++) {
    last = await add({ day: `2026-06-0${1 + (index % 4)}`, currency: index % 3 ? 'USD' : 'JPY' });
  }
  expect(await settled(last.id)).toMatchObject({ rateStatus: 'missing', rateProblem: 'offline' });
  expect(server.requests).toEqual([]);
  connectivity.setOnline(true);
  await rates.whenIdle();
  expect(server.daysAsked().sort()).toEqual(['2026-06-01', '2026-06-02', '2026-06-03', '2026-06-04']);
  expect(await total()).toMatchObject({ count: 60, unconvertedCount: 0, converted: '714.6' });
});

test('expenses left pending by a killed app recover at start-up, however many', async () => {
  const { rates, stop, add, total } = await startRatesTrip();
  await rates.whenIdle();
  stop();
  for (let index = 0; index < 250; index++) await add();
  expect((await total()).unconvertedCount).toBe(250);
  const stopAgain = rates.start();
  await rates.whenIdle();
  stopAgain();
  expect(await total()).toMatchObject({ unconvertedCount: 0, converted: '4452.5' });
});

test('"Retry rate" resolves with the expense converted', async () => {
  const { server, rates, spend, stored } = await startRatesTrip();
  server.behaviour = 'fail';
  const { id } = await spend();
  server.behaviour = 'answer';
  await rates.fetchDay(TODAY);
  expect((await stored(id)).convertedAmount).toBe('17.81');
});

test('a missing rate that arrives from another device is fetched, with no write after that', async () => {
  const { repository, connectivity, rates, spend, settled } = await startRatesTrip({ isOnline: false });
  const missing = await spend();
  connectivity.setOnline(true);
  await rates.whenIdle();
  await repository.write((ledger) => ledger.put('expenses', [{ ...missing, id: 'merged', day: '2026-06-03' }]));
  expect((await settled('merged')).convertedAmount).toBe('17.81');
  const onChange = vi.fn();
  repository.subscribe(onChange);
  connectivity.setOnline(true);
  await rates.whenIdle();
  expect(onChange).not.toHaveBeenCalled();
});

test('a currency that a finished day lacks is asked for again only after a day', async () => {
  const { server, clock, connectivity, spend, settled } = await startRatesTrip();
  const { id } = await spend({ currency: 'MOP', day: '2026-06-02' });
  server.rowsFor = (day) => rowsOf(day, { EUR: 0.8, MOP: 8 });
  connectivity.setOnline(true);
  expect((await settled(id)).rateStatus).toBe('missing');
  clock.set('2026-06-11T13:00:00.000Z');
  connectivity.setOnline(true);
  expect((await settled(id)).convertedAmount).toBe('2');
  expect(server.requests).toHaveLength(2);
});

test('behind a log-in page, a timer tries again at growing intervals and stops on success', async () => {
  vi.useFakeTimers();
  const core = await createTestCore();
  const fetchQuotes = vi.fn().mockRejectedValue(new Error('HTML'));
  const stop = createRateService(core, {
    connectivity: createTestConnectivity(),
    rateProvider: { fetchQuotes },
  }).start();
  const { id } = await core.expenses.add((await core.trips.add(tripInput())).id, expenseInput({ currency: 'USD' }));
  const counts = [];
  for (const seconds of [1, 5, 10, 5, 40, 5]) {
    await vi.advanceTimersByTimeAsync(seconds * 1000);
    counts.push(fetchQuotes.mock.calls.length);
  }
  expect(counts).toEqual([1, 2, 2, 3, 3, 4]);
  fetchQuotes.mockResolvedValue(readAnswer(rowsOf(TODAY), TODAY));
  await vi.advanceTimersByTimeAsync(140_000);
  expect((await core.repository.read((ledger) => ledger.get('expenses', id))).rateStatus).toBe('ok');
  expect(vi.getTimerCount()).toBe(0);
  stop();
});

describe("an earlier day's figure taken for today", () => {
  async function withProvisional() {
    const app = await startRatesTrip();
    app.server.rowsFor = () => rowsOf('2026-06-09', { EUR: 0.5 });
    const { id, ...expense } = await app.spend();
    expect(expense).toMatchObject({ convertedAmount: '10', rateStatus: 'ok', rateProvisional: true });
    app.server.rowsFor = (day) => rowsOf(day, { EUR: 0.6 });
    function comeBack(instant, zone = 'UTC') {
      app.clock.set(instant, zone);
      app.connectivity.setOnline(true);
      return app.settled(id);
    }
    return { ...app, comeBack };
  }

  test('is fetched once more when the day has passed here and in UTC, and then frozen', async () => {
    const { server, comeBack } = await withProvisional();
    expect((await comeBack('2026-06-10T13:00:00.000Z', 'Pacific/Auckland')).rateProvisional).toBe(true);
    expect((await comeBack('2026-06-11T01:00:00.000Z', 'America/Los_Angeles')).rateProvisional).toBe(true);
    const final = { convertedAmount: '12', rateDate: TODAY, rateProvisional: false };
    expect(await comeBack('2026-06-11T09:00:00.000Z')).toMatchObject(final);
    expect(await comeBack('2026-06-13T09:00:00.000Z')).toMatchObject(final);
    expect(server.requests).toHaveLength(2);
  });

  test('stays when that fetch fails, and is frozen when the day turns out to have no figure of its own', async () => {
    const { server, comeBack } = await withProvisional();
    server.behaviour = 'fail';
    expect(await comeBack('2026-06-11T09:00:00.000Z')).toMatchObject({ convertedAmount: '10', rateProvisional: true });
    Object.assign(server, { behaviour: 'answer', rowsFor: () => rowsOf('2026-06-09', { EUR: 0.5 }) });
    expect(await comeBack('2026-06-11T10:00:00.000Z')).toMatchObject({ convertedAmount: '10', rateProvisional: false });
  });

  test('is frozen at once by a settling payment', async () => {
    const { server, repository, trip, comeBack } = await withProvisional();
    await repository.write((ledger) => freezeRates(ledger, trip.id));
    expect(await comeBack('2026-06-11T09:00:00.000Z')).toMatchObject({ convertedAmount: '10', rateProvisional: false });
    expect(server.requests).toHaveLength(1);
  });
});

test("today's table is fetched ahead only for a trip with a foreign expense, and again the next day", async () => {
  const { server, rates, clock, connectivity, trip, spend, add } = await startRatesTrip();
  await spend({ currency: 'EUR' });
  await rates.openTrip(trip.id);
  expect(server.requests).toEqual([]);
  await spend({ day: '2026-06-02' });
  await rates.openTrip(trip.id);
  await rates.openTrip(trip.id);
  clock.set('2026-06-11T07:00:00.000Z');
  connectivity.setOnline(true);
  await rates.whenIdle();
  expect(server.daysAsked()).toEqual(['2026-06-02', TODAY, '2026-06-11']);
  connectivity.setOnline(false);
  expect((await add({ day: '2026-06-11' })).rateStatus).toBe('ok');
});
