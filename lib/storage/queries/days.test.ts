import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayFigures, paceOf } from '@/lib/domain/budgets/allowance';
import { addDays } from '@/lib/domain/days';
import { decimalsOf } from '@/lib/domain/money/decimal';
import { addTotals } from '@/lib/domain/money/totals';
import { createBudgetService } from '@/lib/services/budgets/budgetService';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';
import { leftToday, spentOn, tripDays } from './days';
import { cacheTable } from './ratesCache';
import { tripTotal } from './totals';

const day = (number) => addDays('2026-06-01', number - 1);
const over = (first, last) => ({ spread: { from: day(first), to: day(last) } });

async function tenDays({ budget = '2000', ...changes } = {}) {
  const core = await createTestCore();
  const trip = await core.trips.add(tripInput({ startDate: day(1), endDate: day(10), ...changes }));
  const setBudget = (categoryId, amount) => createBudgetService(core).set(trip.id, categoryId, amount);
  await setBudget(null, budget);
  const days = () => core.repository.read((ledger) => tripDays(ledger, trip));
  function spend(number, amount, { rate, currency = trip.homeCurrency, ...more } = {}) {
    const ownRate = rate && { source: 'typed', rate, amount, currency, homeCurrency: trip.homeCurrency };
    return core.expenses.add(trip.id, expenseInput({ day: day(number), amount, currency, ...more }), { ownRate });
  }
  return {
    ...{ core, trip, setBudget, days, spend },
    leftOn: (number) => core.repository.read((ledger) => leftToday(ledger, trip, day(number))),
    paceOn: async (number) => paceOf(await days(), day(number)),
  };
}

async function workedExample(changes) {
  const trip = await tenDays(changes);
  await trip.spend(-20, '600');
  await trip.spend(1, '300', over(1, 3));
  await trip.spend(1, '50');
  await trip.spend(2, '30');
  return trip;
}

describe('ten days on 2,000, with flights prepaid and a hotel spread over three', () => {
  test('day 2 allows 138.89 and leaves 8.89, at an average of 140 and a forecast of 2,000', async () => {
    const { leftOn, paceOn } = await workedExample();
    expect(await leftOn(2)).toMatchObject({
      allowance: '138.89',
      part: { converted: '130' },
      left: '8.89',
      daysLeft: 9,
    });
    expect(await paceOn(2)).toMatchObject({
      prepaid: { converted: '600' },
      average: { amount: '140' },
      forecast: '2000',
    });
  });

  test('the first day divides all that is not prepaid, and is overspent', async () => {
    const { leftOn } = await workedExample();
    expect(await leftOn(1)).toMatchObject({ allowance: '140', left: '-10', daysLeft: 10, local: null });
  });

  test('the last day has all that is left, and the forecast is the total', async () => {
    const { leftOn, paceOn, spend } = await workedExample();
    await spend(10, '20');
    expect(await leftOn(10)).toMatchObject({ allowance: '1020', left: '1000', daysLeft: 1 });
    expect(await paceOn(10)).toMatchObject({ average: { amount: '40' }, forecast: '1000' });
  });

  test('an overspent day lowers the days after it, and a spent budget takes them below zero', async () => {
    const { leftOn, spend } = await workedExample();
    await spend(2, '320');
    expect([(await leftOn(2)).left, (await leftOn(3)).allowance]).toEqual(['-311.11', '100']);
    await spend(2, '880');
    expect(await leftOn(3)).toMatchObject({ allowance: '-10', left: '-110' });
  });

  test('before and after the trip there is no allowance or forecast', async () => {
    const { leftOn, paceOn } = await workedExample();
    expect([await leftOn(0), await leftOn(11)]).toEqual([null, null]);
    expect(await paceOn(0)).toMatchObject({ average: null, forecast: null });
    expect(await paceOn(40)).toMatchObject({ average: { amount: '38', days: 10 }, forecast: null });
  });

  test('with no end date there is an average, and no allowance or forecast', async () => {
    const { leftOn, paceOn } = await workedExample({ endDate: null });
    expect(await leftOn(2)).toBeNull();
    expect(await paceOn(2)).toMatchObject({ average: { amount: '140' }, forecast: null });
  });

  test('a refund gives back to its own day, or to the days it is spread over', async () => {
    const { leftOn, spend } = await workedExample();
    await spend(2, '10', { kind: 'refund' });
    expect(await leftOn(2)).toMatchObject({ allowance: '138.89', left: '18.89' });
    await spend(2, '90', { kind: 'refund', ...over(1, 3) });
    expect(await leftOn(2)).toMatchObject({ allowance: '142.22', part: { converted: '90' } });
  });

  test('an unconverted entry changes no figure, and is named once beside each that lacks it', async () => {
    const { leftOn, paceOn, spend } = await workedExample();
    await spend(1, '120', { currency: 'USD', ...over(1, 12) });
    await spend(5, '7', { currency: 'GBP' });
    const named = (amount) => ({ unconvertedCount: 1, unconverted: [{ amount, currency: 'USD' }] });
    expect(await leftOn(2)).toMatchObject({ left: '8.89', part: named('10'), counted: named('40'), local: null });
    expect((await paceOn(2)).average).toMatchObject({ amount: '140', counted: named('20') });
  });

  test('days to come have the allowance of today', async () => {
    const trip = await (await workedExample()).days();
    expect(dayFigures(trip, day(3), day(2))).toMatchObject({ allowance: '138.89', left: '38.89' });
    expect(dayFigures(trip, day(9), day(-5))).toMatchObject({ allowance: '140', left: '140' });
  });
});

test('what falls outside the trip comes off the budget first, so the last day ends with the budget', async () => {
  const { leftOn, paceOn, spend } = await tenDays();
  await spend(-9, '200', over(0, 1));
  await spend(1, '300', over(10, 12));
  expect(await paceOn(1)).toMatchObject({ prepaid: { converted: '100' }, afterwards: { converted: '200' } });
  expect([(await leftOn(1)).allowance, (await leftOn(10)).left]).toEqual(['170', '1500']);
});

test('the first days of a spread take the odd cents, or the odd yen', async () => {
  for (const [homeCurrency, parts] of [
    ['EUR', ['33.34', '33.33', '33.33', '0']],
    ['JPY', ['34', '33', '33', '0']],
  ]) {
    const { core, trip, spend } = await tenDays({ homeCurrency, budget: null });
    await spend(4, '100', over(1, 3));
    const on = async (number) =>
      (await core.repository.read((ledger) => spentOn(ledger, trip.id, day(number)))).converted;
    expect(await Promise.all([1, 2, 3, 4].map(on))).toEqual(parts);
  }
});

test('the forecast is never less than what is already paid', async () => {
  const { paceOn, spend } = await tenDays();
  await spend(-9, '1500', over(3, 10));
  await spend(1, '10');
  expect((await paceOn(1)).forecast).toBe('1510');
});

test('the category budgets serve until there is a total one', async () => {
  const { leftOn, setBudget } = await tenDays({ budget: null });
  expect(await leftOn(1)).toBeNull();
  await setBudget('food', '300');
  await setBudget('lodging', '700');
  expect((await leftOn(1)).allowance).toBe('100');
  await setBudget(null, '500');
  expect((await leftOn(1)).allowance).toBe('50');
});

test('what is left is also given in the money being spent, until that is left behind', async () => {
  const { core, leftOn, spend } = await tenDays({ budget: '1000' });
  await spend(-3, '100', { currency: 'USD', rate: '1' });
  expect((await leftOn(1)).local).toBeNull();
  await spend(1, '5000', { currency: 'JPY', rate: '0.006' });
  await spend(1, '10');
  expect(await leftOn(1)).toMatchObject({ left: '50', local: { currency: 'JPY', amount: '8333' } });

  await spend(2, '9000', { currency: 'KRW' });
  expect((await leftOn(2)).local).toEqual({ currency: 'JPY', amount: '15927' });
  const quotes = { EUR: { rate: '1', date: day(1) }, KRW: { rate: '1000', date: day(1) } };
  await core.repository.write((ledger) => cacheTable(ledger, day(1), quotes, true));
  expect(await leftOn(2)).toMatchObject({ left: '95.56', local: { currency: 'KRW', amount: '95560' } });
  await spend(2, '100', { currency: 'THB', rate: '0.03', kind: 'refund' });
  expect((await leftOn(2)).local.currency).toBe('KRW');

  await spend(3, '5');
  await spend(4, '5');
  expect((await leftOn(4)).local).toBeNull();
});

test('the days’ parts, with what falls before and after the trip, add up to the total in real units', async () => {
  const near = fc.integer({ min: -6, max: 16 });
  const entry = fc.record({
    paid: near,
    units: fc.integer({ min: 1, max: 500_000 }),
    kind: fc.constantFrom('expense', 'expense', 'refund'),
    money: fc.constantFrom({}, { currency: 'USD', rate: '147.3719' }, { currency: 'GBP' }, { currency: 'KRW' }),
    nights: fc.option(fc.tuple(near, fc.nat(24)), { freq: 2 }),
  });
  const homes = fc.constantFrom(['EUR', 2], ['JPY', 0], ['KWD', 3]);
  const property = fc.asyncProperty(
    homes,
    fc.array(entry, { maxLength: 12 }),
    async ([homeCurrency, digits], entries) => {
      const { core, trip, days, spend } = await tenDays({ homeCurrency });
      for (const { paid, units, kind, money, nights } of entries) {
        await spend(paid, String(units), { kind, ...money, ...(nights && over(nights[0], nights[0] + nights[1])) });
      }
      const read = await days();
      const parts = Array.from({ length: 10 }, (_, index) => dayFigures(read, day(index + 1), day(10)).part);
      const { prepaid, afterwards } = paceOf(read, day(10));
      const { converted, unconverted } = await core.repository.read((ledger) => tripTotal(ledger, trip.id));
      expect(addTotals([prepaid, ...parts, afterwards])).toMatchObject({ converted, unconverted });
      for (const part of parts) expect(decimalsOf(part.converted)).toBeLessThanOrEqual(digits);
    },
  );
  await fc.assert(property, { numRuns: 40 });
});
