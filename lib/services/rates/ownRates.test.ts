import { describe, expect, test } from 'vitest';
import { budgetAtHome } from '@/lib/domain/budgets/budget';
import { TODAY } from '@/test/support/core';
import { contribute, exchangeInput, startRatesTrip } from '@/test/support/rates';
import { rowsOf } from '@/test/support/rateServer';
import { freezeRates } from './freeze';

const CASH = { amount: '370', currency: 'GTQ', paymentMethodId: 'cash' };

const give = (expenses, { id, amount, currency, homeCurrency }, own) =>
  expenses.edit(id, { ownRate: { ...own, amount, currency, homeCurrency } });

describe("an expense's own rate", () => {
  test('converts a currency that the provider lacks, outlasts an edit of the amount, and can be undone', async () => {
    const { expenses, spend, settled } = await startRatesTrip();
    const expense = await spend({ amount: '100', currency: 'MOP' });
    await give(expenses, expense, { source: 'typed', rate: '0.11' });
    await expenses.edit(expense.id, { amount: '200' });
    expect(await settled(expense.id)).toMatchObject({ convertedAmount: '22', rateStatus: 'ok', rateSource: 'typed' });
    await expenses.edit(expense.id, { ownRate: null });
    expect(await settled(expense.id)).toMatchObject({ rateStatus: 'missing', rateSource: null });
  });

  test('is exactly what the card charged, whatever the payment method', async () => {
    const { expenses, spend, settled } = await startRatesTrip();
    const expense = await spend({ amount: '300000000007' });
    await give(expenses, expense, { source: 'charged', charged: '290000000000.01' });
    await expenses.edit(expense.id, { paymentMethodId: 'transfer' });
    expect(await settled(expense.id)).toMatchObject({ convertedAmount: '290000000000.01', rateSource: 'charged' });
  });

  test.each([
    [{ source: 'charged', charged: '103.45' }, '103.45'],
    [{ source: 'typed', rate: '0.14' }, '106.4'],
  ])('%j survives a change of date', async (own, convertedAmount) => {
    const { expenses, spend, settled } = await startRatesTrip({ home: 'USD' });
    const expense = await spend({ amount: '760', currency: 'GTQ' });
    await give(expenses, expense, own);
    await expenses.edit(expense.id, { day: '2026-06-02' });
    expect(await settled(expense.id)).toMatchObject({
      convertedAmount,
      rateSource: own.source,
      rateDate: '2026-06-02',
    });
  });

  test('as a charge is refused for another sum than the one it was given for', async () => {
    const { expenses, spend } = await startRatesTrip();
    const expense = await spend();
    await expenses.edit(expense.id, { amount: '200' });
    await expect(give(expenses, expense, { source: 'charged', charged: '18' })).rejects.toThrow('changed meanwhile');
  });

  test('is refused when it is absurd, or was typed for another currency', async () => {
    const { expenses, spend } = await startRatesTrip();
    const expense = await spend();
    const type = (rate) => give(expenses, expense, { source: 'typed', rate });
    await expect(type('999999999999')).rejects.toThrow('too large in EUR');
    await expect(type(`0.${'0'.repeat(40)}1`)).rejects.toThrow('No currency has such a rate');
    await expenses.edit(expense.id, { currency: 'JPY' });
    await expect(type('0.9')).rejects.toThrow('changed meanwhile');
  });

  test('can be given to all that is unconverted in a currency, and to nothing else', async () => {
    const app = await startRatesTrip();
    const { rates, connectivity, trip, spend, settled, total } = app;
    await spend({ day: '2026-06-01' });
    connectivity.setOnline(false);
    await Promise.all([spend(), spend({ day: '2026-06-02' }), spend({ currency: 'JPY' })]);
    const handoverId = await contribute(app, 'outside', '100', 'USD');
    const changed = await rates.setRateOfUnconverted(trip.id, { currency: 'USD', homeCurrency: 'EUR' }, '0.5');
    expect(await total()).toMatchObject({ converted: '37.81', unconvertedCount: 1 });
    expect((await settled(handoverId, 'handovers')).convertedAmount).toBe('50');
    await rates.clearOwnRates(trip.id, changed);
    expect(await total()).toMatchObject({ converted: '17.81', unconvertedCount: 3 });
  });
});

describe("a trip's exchanges", () => {
  test('convert its cash, earlier cash too, while a card takes the rate of the day', async () => {
    const { rates, expenses, trip, spend, add, stored } = await startRatesTrip({ home: 'USD' });
    const [earlier, card] = [
      await spend({ ...CASH, day: '2026-06-02' }),
      await spend({ ...CASH, paymentMethodId: 'card' }),
    ];
    await rates.addExchange(trip.id, exchangeInput('1000 USD', '7400 GTQ'), 'bank');
    expect(await stored(earlier.id)).toMatchObject({ convertedAmount: '50', rateSource: 'exchanges' });
    expect((await add(CASH)).convertedAmount).toBe('50');
    expect((await stored(card.id)).convertedAmount).toBe('48.51');

    await rates.editExchange(trip.id, 'bank', exchangeInput('1000 USD', '3700 GTQ'));
    await expenses.edit(card.id, { paymentMethodId: 'cash' });
    expect([(await stored(earlier.id)).convertedAmount, (await stored(card.id)).convertedAmount]).toEqual([
      '100',
      '100',
    ]);
    await rates.removeExchange(trip.id, 'bank');
    expect(await stored(earlier.id)).toMatchObject({ convertedAmount: '48.51', rateDate: '2026-06-02' });
  });

  test('between two foreign currencies wait for the rate of their day, and keep it', async () => {
    const { server, rates, connectivity, trip, spend, settled } = await startRatesTrip({ isOnline: false });
    await rates.addExchange(trip.id, exchangeInput('1000 USD', '7400 GTQ', '2026-06-02'), 'bank');
    const { id, rateStatus } = await spend(CASH);
    expect(rateStatus).toBe('missing');
    server.rowsFor = (day) => rowsOf(day, { EUR: day === TODAY ? 0.9 : 0.8, GTQ: 8 });
    connectivity.setOnline(true);
    expect(await settled(id)).toMatchObject({ convertedAmount: '40', rateSource: 'exchanges' });
    expect((await settled('bank', 'exchanges')).gaveRate).toEqual({ home: 'EUR', rate: '0.8' });
  });

  describe('of CAD for JPY, made before the day’s rates are out', () => {
    async function changeEarly() {
      const app = await startRatesTrip({ home: 'USD' });
      app.server.rowsFor = () => rowsOf('2026-06-09', { CAD: 1.25, JPY: 150 });
      await app.rates.addExchange(app.trip.id, exchangeInput('100 CAD', '10000 JPY'));
      const { id, convertedAmount } = await app.spend({ ...CASH, amount: '10000', currency: 'JPY' });
      expect(convertedAmount).toBe('80');
      async function worthNextDay() {
        app.server.rowsFor = (day) => rowsOf(day, { CAD: 1.6, JPY: 150 });
        app.clock.set('2026-06-11T12:00:00.000Z');
        app.connectivity.setOnline(true);
        return (await app.settled(id)).convertedAmount;
      }
      return { ...app, worthNextDay };
    }

    test('take the final rate once the day has passed', async () => {
      expect(await (await changeEarly()).worthNextDay()).toBe('62.5');
    });

    test('keep the rate that people have settled on', async () => {
      const { repository, trip, worthNextDay } = await changeEarly();
      await repository.write((ledger) => freezeRates(ledger, trip.id));
      expect(await worthNextDay()).toBe('80');
    });
  });

  test('reach the cash when they arrive from another device', async () => {
    const { repository, trip, spend, settled } = await startRatesTrip({ home: 'USD' });
    const { id } = await spend(CASH);
    const merged = { ...exchangeInput('1000 USD', '7400 GTQ'), id: 'merged', tripId: trip.id };
    await repository.write((ledger) => ledger.put('exchanges', [merged]));
    expect((await settled(id)).convertedAmount).toBe('50');
  });

  test('need two currencies, each with its own decimals', async () => {
    const { rates, trip } = await startRatesTrip();
    await expect(rates.addExchange(trip.id, exchangeInput('1 EUR', '2 EUR'))).rejects.toThrow('two different');
    await expect(rates.addExchange(trip.id, exchangeInput('1 EUR', '2.5 JPY'))).rejects.toThrow('no decimals');
  });
});

describe('a change of home currency', () => {
  async function withBudget(setup) {
    const app = await startRatesTrip({ home: 'JPY', ...setup });
    const budget = {
      id: 'food',
      tripId: app.trip.id,
      categoryId: 'food',
      amount: '15808',
      currency: 'JPY',
      day: TODAY,
    };
    await app.repository.write((ledger) => ledger.put('budgets', [budget]));
    return app;
  }

  test('converts each expense again at its own day, drops own rates and converts budgets', async () => {
    const { server, rates, expenses, trip, spend, settled } = await withBudget();
    server.rowsFor = (day) => rowsOf(day, { JPY: 158.08, EUR: day === TODAY ? 0.9 : 0.8 });
    const euros = await spend({ amount: '10', currency: 'EUR' });
    const yen = await spend({ amount: '15808', currency: 'JPY', day: '2026-06-02' });
    const own = await spend();
    await give(expenses, own, { source: 'typed', rate: '150' });
    await rates.changeHomeCurrency(trip.id, 'EUR');
    expect(await settled(euros.id)).toMatchObject({ convertedAmount: '10', rateStatus: 'same', homeCurrency: 'EUR' });
    expect((await settled(yen.id)).convertedAmount).toBe('80');
    expect(await settled(own.id)).toMatchObject({ convertedAmount: '18', rateSource: 'provider' });
    expect(budgetAtHome(await settled('food', 'budgets'), 'EUR')).toBe('90');
  });

  test('leaves no figure in the old currency, even offline and with the app killed at once', async () => {
    const { rates, trip, stop, spend, stored, total } = await withBudget({ isOnline: false });
    await spend({ amount: '5000', currency: 'JPY' });
    stop();
    await rates.changeHomeCurrency(trip.id, 'EUR');
    expect(await total()).toMatchObject({ converted: '0', unconverted: [{ amount: '5000', currency: 'JPY' }] });
    expect(budgetAtHome(await stored('food', 'budgets'), 'EUR')).toBeNull();
  });

  test('made on another device is carried through here', async () => {
    const { repository, trip, spend, settled } = await withBudget();
    const { id } = await spend();
    await repository.write((ledger) => ledger.update('trips', [{ id: trip.id, homeCurrency: 'EUR' }]));
    expect(await settled(id)).toMatchObject({ convertedAmount: '17.81', homeCurrency: 'EUR' });
  });
});
