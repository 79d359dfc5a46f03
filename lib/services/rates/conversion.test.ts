import { describe, expect, test } from 'vitest';
import { formatMoney } from '@/lib/domain/money/format';
import { formatRate } from '@/lib/domain/rates/formatRate';
import { TODAY } from '@/test/support/core';
import { startRatesTrip } from '@/test/support/rates';
import { rowsOf } from '@/test/support/rateServer';
import { estimateRate } from './pricing';

const SATURDAY = '2026-10-17';
const FRIDAY = '2026-10-16';
const SATURDAYS_ANSWER = [
  ...rowsOf(SATURDAY, { USD: 1, EUR: 0.89057, IDR: 17989, KRW: 1339.49, KWD: 0.3093 }),
  ...rowsOf(FRIDAY, { GTQ: 7.6277, VND: 25827 }),
];

async function spendOnSaturday(amount, currency, home) {
  const { server, spend } = await startRatesTrip({ home, now: '2026-10-20T12:00:00.000Z' });
  server.rowsFor = () => SATURDAYS_ANSWER;
  return spend({ amount, currency, day: SATURDAY });
}

describe('worked values', () => {
  test.each([
    ['20', 'USD', 'EUR', '17.81', SATURDAY, '€17.81', '1 EUR = 1.1229 USD'],
    ['10000000', 'VND', 'EUR', '344.82', FRIDAY, '€344.82', '1 EUR = 29,001 VND'],
    ['12500000', 'IDR', 'USD', '694.87', SATURDAY, '$694.87', '1 USD = 17,989 IDR'],
    ['480', 'GTQ', 'KRW', '84292.15', FRIDAY, '₩84,292', '1 GTQ = 175.61 KRW'],
    ['20', 'USD', 'KWD', '6.186', SATURDAY, '6.186\u00a0KWD', '1 KWD = 3.2331 USD'],
  ])('%s %s in %s is %s', async (amount, currency, home, convertedAmount, rateDate, shown, rate) => {
    const expense = await spendOnSaturday(amount, currency, home);
    expect(expense).toMatchObject({ convertedAmount, rateDate, rateStatus: 'ok', rateProvisional: false });
    expect(formatMoney(expense.convertedAmount, home)).toBe(shown);
    expect(formatRate(expense.rate, currency, home)).toBe(rate);
  });

  test('the home currency keeps its third decimal', async () => {
    const expense = await spendOnSaturday('1.235', 'KWD', 'KWD');
    expect(expense).toMatchObject({ convertedAmount: '1.235', rate: '1', rateStatus: 'same' });
  });

  test('a currency that the table lacks is missing', async () => {
    const expense = await spendOnSaturday('100', 'MOP', 'EUR');
    expect(expense).toMatchObject({ convertedAmount: null, rateStatus: 'missing', rateProblem: 'unsupported' });
  });

  test('half a cent rounds away from zero', async () => {
    const { server, spend } = await startRatesTrip({ home: 'USD' });
    server.rowsFor = (day) => rowsOf(day, { KWD: 1 });
    expect((await spend({ amount: '1.005', currency: 'KWD' })).convertedAmount).toBe('1.01');
  });

  test('a back-dated expense takes the rate of its own day', async () => {
    const { server, spend } = await startRatesTrip({ home: 'USD', now: '2026-09-08T12:00:00.000Z' });
    server.rowsFor = (day) => rowsOf(day, { JPY: day === '2026-09-01' ? 159.84829647 : 153.32600506 });
    expect((await spend({ amount: '30000', currency: 'JPY', day: '2026-09-08' })).convertedAmount).toBe('195.66');
    expect((await spend({ amount: '30000', currency: 'JPY', day: '2026-09-01' })).convertedAmount).toBe('187.68');
  });

  test('each save asks for the day where it was made, whatever the zone is later', async () => {
    const { server, clock, connectivity, add, settled } = await startRatesTrip({ isOnline: false });
    clock.set('2026-07-04T00:31:00.000Z', 'America/Los_Angeles');
    const evening = await add(clock.now());
    clock.set('2026-07-03T23:00:00.000Z', 'Asia/Tokyo');
    const morning = await add(clock.now());
    clock.set('2026-07-09T00:00:00.000Z', 'Pacific/Auckland');
    connectivity.setOnline(true);
    expect((await settled(evening.id)).rateDate).toBe('2026-07-03');
    expect((await settled(morning.id)).rateDate).toBe('2026-07-04');
    expect(server.daysAsked().sort()).toEqual(['2026-07-03', '2026-07-04']);
  });
});

describe('an edit', () => {
  test('of the words or the amount keeps the rate and asks for nothing', async () => {
    const { server, rates, expenses, spend, settled } = await startRatesTrip();
    const { id, rate } = await spend();
    server.rowsFor = (day) => rowsOf(day, { EUR: 0.5 });
    await rates.fetchDay(TODAY);
    await expenses.edit(id, { note: 'With tip', item: 'Dinner', shares: {} });
    expect(await settled(id)).toMatchObject({ rate, convertedAmount: '17.81' });
    await expenses.edit(id, { amount: '40', paymentMethodId: 'cash' });
    expect(await settled(id)).toMatchObject({ rate, convertedAmount: '35.62' });
    expect(server.requests).toHaveLength(2);
  });

  test('of the day or the currency takes a new rate', async () => {
    const { server, expenses, spend, settled } = await startRatesTrip();
    const { id } = await spend();
    await expenses.edit(id, { currency: 'GTQ' });
    expect((await settled(id)).convertedAmount).toBe('2.34');
    server.rowsFor = (day) => rowsOf(day, { EUR: 1, GTQ: 8 });
    await expenses.edit(id, { day: '2026-06-02' });
    expect(await settled(id)).toMatchObject({ convertedAmount: '2.5', rateDate: '2026-06-02' });
  });
});

test('a cached day converts in the save itself, offline too, for any pair', async () => {
  const { server, connectivity, spend, add } = await startRatesTrip();
  await spend();
  connectivity.setOnline(false);
  expect(await add({ amount: '10000000', currency: 'VND' })).toMatchObject({ convertedAmount: '344.82' });
  expect(server.requests).toEqual([`/v2/rates?base=USD&date=${TODAY}`]);
});

test('an amount that would pass 12 digits waits with its reason, or is refused when the rate is known', async () => {
  const { server, rates, connectivity, expenses, spend, add, settled } = await startRatesTrip({ home: 'VND' });
  const [huge, small] = await Promise.all([spend({ amount: '999999999999' }), spend()]);
  expect(huge).toMatchObject({ rateStatus: 'missing', rateProblem: 'tooLarge' });
  expect(small.convertedAmount).toBe('516540');
  await expect(add({ amount: '999999999' })).rejects.toThrow('too large in VND');
  connectivity.setOnline(true);
  await rates.whenIdle();
  expect(server.requests).toHaveLength(1);
  await expenses.edit(huge.id, { amount: '1' });
  expect((await settled(huge.id)).convertedAmount).toBe('25827');
});

test('an estimate comes from the nearest cached day that has the pair, and enters no total', async () => {
  const { server, rates, repository, connectivity, spend, total } = await startRatesTrip();
  const tables = { '2026-06-01': { EUR: 0.5, GTQ: 5 }, '2026-06-05': { EUR: 0.8 }, '2026-06-09': { EUR: 0.9 } };
  server.rowsFor = (day) => rowsOf(day, tables[day]);
  await Promise.all(Object.keys(tables).map(rates.fetchDay));
  connectivity.setOnline(false);
  await spend({ day: '2026-06-06' });
  const estimate = (currency) => repository.read((ledger) => estimateRate(ledger, currency, 'EUR', '2026-06-06'));
  expect(await estimate('USD')).toEqual({ rate: '0.8', date: '2026-06-05' });
  expect(await estimate('GTQ')).toEqual({ rate: '0.1', date: '2026-06-01' });
  expect(await estimate('MOP')).toBeNull();
  expect(await total()).toMatchObject({ converted: '0', unconverted: [{ amount: '20', currency: 'USD' }] });
});
