import type { Page } from '@playwright/test';
import { addExpense, button, chooseCurrency, chooseDay, field, fillExpense, openTrip, saveExpense } from './ledger';

/** From an empty picker into day 2 of a trip on €2,000, which has yet to get 10 June 2026 as its end. */
export async function startTenDays(page: Page) {
  await page.clock.setSystemTime('2026-06-02T12:00:00Z');
  await page.goto('/');
  await button(page, 'Create your first trip').click();
  await field(page, 'Trip name').fill('Iberia');
  await chooseDay(page, 'Start', '2026-06-01');
  await chooseCurrency(page, 'Home currency', 'EUR');
  await field(page, 'Total budget').fill('2000');
  await button(page, 'Save').click();
  await openTrip(page, 'Iberia');
}

export async function logTwoDays(page: Page) {
  await addExpense(page, { item: 'Flights', amount: '600', day: '2026-05-12', payment: 'Card' });
  await fillExpense(page, { item: 'Hotel', amount: '300', day: '2026-06-01' });
  await page.getByRole('checkbox', { name: 'Spread over several days' }).click();
  await field(page, 'Nights or days').fill('3');
  await saveExpense(page);
  await addExpense(page, { item: 'Dinner', amount: '50', day: '2026-06-01', payment: 'Cash' });
  await addExpense(page, { item: 'Lunch', amount: '30' });
}
