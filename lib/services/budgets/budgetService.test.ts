import { expect, test } from 'vitest';
import { budgetAtHome } from '@/lib/domain/budgets/budget';
import { startRatesTrip } from '@/test/support/rates';
import { rowsOf } from '@/test/support/rateServer';
import { createBudgetService } from './budgetService';

async function withSixtyDollars(setup) {
  const app = await startRatesTrip({ home: 'USD', ...setup });
  app.server.rowsFor = (day) => rowsOf(day, { EUR: 0.8907, JPY: 158.08 });
  await createBudgetService(app).set(app.trip.id, 'food', '60');
  const budgetIn = async (home) => budgetAtHome(await app.settled(`${app.trip.id}.food`, 'budgets'), home);
  const changeTo = (home) => app.rates.changeHomeCurrency(app.trip.id, home).then(() => budgetIn(home));
  return { ...app, budgetIn, changeTo };
}

test('a budget is converted from what was typed, so it comes back as it was', async () => {
  const { changeTo } = await withSixtyDollars({});
  expect([await changeTo('EUR'), await changeTo('JPY'), await changeTo('USD')]).toEqual(['53.44', '9485', '60']);
});

test('with no rate at hand a budget waits, and converts when the connection returns', async () => {
  const { changeTo, budgetIn, connectivity } = await withSixtyDollars({ isOnline: false });
  expect(await changeTo('EUR')).toBeNull();
  expect(await budgetIn('USD')).toBe('60');
  connectivity.setOnline(true);
  expect(await budgetIn('EUR')).toBe('53.44');
});
