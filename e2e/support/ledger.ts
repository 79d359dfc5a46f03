import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** A row of the expense list, by its item. */
export const expenseRow = (page: Page, item: string) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(item, { exact: true }) })
    .filter({ has: page.getByRole('img') });

export async function chooseCurrency(page: Page, label: string, code: string) {
  await button(page, new RegExp(`^${label},`)).click();
  await field(page, 'Search currencies').fill(code);
  await button(page, new RegExp(`^${code} `)).click();
}

export async function chooseOption(page: Page, label: string, name: string) {
  await button(page, new RegExp(`^${label},`)).click();
  await button(page, name).click();
}

/** `day` is YYYY-MM-DD. Turns the open calendar to its month and taps it. */
export async function pickDay(page: Page, day: string) {
  const date = new Date(`${day}T00:00:00Z`);
  const shown = new Date(
    `1 ${await page
      .getByRole('dialog')
      .last()
      .getByText(/^[A-Z][a-z]+ \d{4}$/)
      .first()
      .innerText()} UTC`,
  );
  const turns = {
    year: date.getUTCFullYear() - shown.getUTCFullYear(),
    month: date.getUTCMonth() - shown.getUTCMonth(),
  };
  for (const [unit, count] of Object.entries(turns)) {
    for (let turn = 0; turn < Math.abs(count); turn++)
      await button(page, `${count > 0 ? 'Next' : 'Previous'} ${unit}`).click();
  }
  await button(page, date.toUTCString().slice(5, 16).replace(/^0/, '')).click();
}

export async function chooseDay(page: Page, label: string, day: string) {
  await button(page, new RegExp(`^${label},`)).click();
  await pickDay(page, day);
}

/** From the trip picker, and back to it. */
export async function addTrip(page: Page, { name = 'Lisbon 2025', home = 'EUR', start = '', end = '' } = {}) {
  await button(page, /^(Create your first trip|New trip)$/).click();
  await field(page, 'Trip name').fill(name);
  if (start) await chooseDay(page, 'Start', start);
  if (end) await chooseDay(page, 'End', end);
  await chooseCurrency(page, 'Home currency', home);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function openTrip(page: Page, name = 'Lisbon 2025') {
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('tab', { name: 'Expenses' })).toBeVisible();
}

/** From a fresh install to a new trip's Expenses tab. */
export async function createTrip(page: Page, trip: Parameters<typeof addTrip>[1] = {}) {
  await page.goto('/');
  await addTrip(page, trip);
  await openTrip(page, trip.name);
}

interface Entry {
  item: string;
  amount: string;
  currency?: string;
  category?: string;
  payment?: string;
  day?: string;
}

/** Opens the manual form and fills it in, leaving it unsaved. */
export async function fillExpense(page: Page, { item, amount, currency, category, payment, day }: Entry) {
  await button(page, 'Add expense').click();
  await field(page, 'Item').fill(item);
  await field(page, 'Amount').fill(amount);
  if (currency) await chooseCurrency(page, 'Currency', currency);
  if (category) await chooseOption(page, 'Category', category);
  if (payment) await chooseOption(page, 'Payment', payment);
  if (day) await chooseDay(page, 'Date', day);
}

export async function saveExpense(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('tab', { name: 'Expenses' })).toBeVisible();
}

export async function addExpense(page: Page, entry: Entry) {
  await fillExpense(page, entry);
  await saveExpense(page);
}
