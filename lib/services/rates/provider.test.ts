import { expect, test } from 'vitest';
import { RATE_CACHE } from '@/lib/storage/queries/ratesCache';
import { TODAY } from '@/test/support/core';
import { startRatesTrip } from '@/test/support/rates';
import { rowsOf } from '@/test/support/rateServer';

async function expectMissing({ database, spend, total }, rateProblem) {
  expect(await spend()).toMatchObject({ rateStatus: 'missing', rateProblem, rate: null, convertedAmount: null });
  expect(await total()).toMatchObject({ count: 1, unconvertedCount: 1 });
  expect(await database.query(`SELECT * FROM ${RATE_CACHE}`)).toEqual([]);
}

test.each(['refuse', 'throttle', 'fail', 'drop', 'html'])('%s: missing, and nothing is cached', async (behaviour) => {
  const app = await startRatesTrip();
  app.server.behaviour = behaviour;
  await expectMissing(app, 'failed');
});

test.each([0, -1, '0.89', null, 1e-300, 1e300])('a rate of %j spoils its own currency and no other', async (rate) => {
  const { server, spend } = await startRatesTrip();
  server.rowsFor = (day) => [null, ...rowsOf(day, { JPY: rate, EUR: 0.89, '?': 1 })];
  expect(await spend()).toMatchObject({ convertedAmount: '17.8', rateStatus: 'ok' });
  expect(await spend({ currency: 'JPY' })).toMatchObject({ convertedAmount: null, rateStatus: 'missing' });
});

test('a provisional rate is not made final by an answer whose row for it is bad', async () => {
  const { server, clock, rates, spend, settled } = await startRatesTrip();
  server.rowsFor = () => rowsOf('2026-06-09', { EUR: 0.8, JPY: 150 });
  const { id } = await spend();
  clock.set('2026-06-11T12:00:00.000Z');
  server.rowsFor = (day) => rowsOf(day, { EUR: null, JPY: 151 });
  await rates.fetchDay(TODAY);
  expect(await settled(id)).toMatchObject({ convertedAmount: '16', rateProvisional: true });
  server.rowsFor = (day) => rowsOf(day, { EUR: 0.9 });
  await rates.fetchDay(TODAY);
  expect(await settled(id)).toMatchObject({ convertedAmount: '18', rateProvisional: false });
});

test.each([
  ['another base', [{ date: TODAY, base: 'EUR', quote: 'EUR', rate: 1 }]],
  ['another shape', { base: 'USD', date: TODAY, rates: { EUR: 0.89 } }],
])('an answer in %s is not believed', async (_, body) => {
  const app = await startRatesTrip();
  app.server.rowsFor = () => body;
  await expectMissing(app, 'failed');
});

test.each([
  ['no rows', []],
  ['rows over 14 days old', rowsOf('2026-05-26')],
  ['rows of a later day', rowsOf('2026-06-11')],
])('an answer with %s has no rate for the day', async (_, body) => {
  const app = await startRatesTrip();
  app.server.rowsFor = () => body;
  await expectMissing(app, 'unsupported');
});

test('the newest row within 14 days is used, and the older of the two gives the date', async () => {
  const { server, spend } = await startRatesTrip();
  server.rowsFor = () => [
    ...rowsOf('2026-06-09', { EUR: 0.8 }),
    ...rowsOf('2026-06-08', { EUR: 0.1 }),
    ...rowsOf('2026-05-27', { GTQ: 8 }),
  ];
  expect(await spend({ currency: 'GTQ' })).toMatchObject({ rate: '0.1', rateDate: '2026-05-27' });
});

test('an answer that hangs or trickles is given up after 8 s, and the save does not wait for it', async () => {
  const giveUp = async (behaviour) => {
    const { server, add, settled } = await startRatesTrip();
    server.behaviour = behaviour;
    const started = performance.now();
    const { id, rateStatus } = await add();
    expect(rateStatus).toBe('pending');
    expect(await settled(id)).toMatchObject({ rateStatus: 'missing', rateProblem: 'failed' });
    expect(performance.now() - started).toBeGreaterThan(7_900);
  };
  await Promise.all(['hang', 'trickle'].map(giveUp));
});
