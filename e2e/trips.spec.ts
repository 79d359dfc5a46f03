import { expect, test } from './support/app';
import {
  addExpense,
  addTrip,
  button,
  chooseDay,
  createTrip,
  expenseRow,
  field,
  openTrip,
  pickDay,
} from './support/ledger';

test('check 1: a first trip is listed under its year', async ({ page }) => {
  await page.goto('/');
  await addTrip(page, { name: 'Lisbon 2025', home: 'EUR' });
  await expect(page.getByRole('heading', { name: String(new Date().getFullYear()), exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Lisbon 2025' })).toContainText(/€0\.00.*EUR/);
});

test('years descend, and a range shows the trips that overlap it and offers a new one', async ({ page }) => {
  await page.goto('/');
  await addTrip(page, { name: 'Oslo', start: '2024-12-28', end: '2025-01-03' });
  await addTrip(page, { name: 'Lima', start: '2025-03-01', end: '2025-03-09' });
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['2025', '2024']);

  await page.getByRole('button', { name: 'Calendar' }).click();
  await pickDay(page, '2025-01-20');
  await pickDay(page, '2025-01-03');
  await expect(page.getByRole('button', { name: 'Oslo' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Lima' })).toHaveCount(0);

  await button(page, 'New trip on these dates').click();
  await field(page, 'Trip name').fill('  Bergen   again ');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Bergen again' })).toContainText('3 – 20 Jan 2025');
});

test('bad input gets a message by its field and keeps what was typed', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Create your first trip').click();
  await chooseDay(page, 'End', '2020-01-01');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Give the trip a name.', 'The end cannot be before the start.']);
  await field(page, 'Trip name').fill('x'.repeat(61));
  await expect(page.getByRole('alert').first()).toHaveText('Use 60 characters at most.');

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Trip name')).toHaveValue('x'.repeat(61));
});

test('a trip is renamed, and deleted only after a confirmation with its counts', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Look around a sample').click();
  await button(page, 'Edit or delete').click();
  await button(page, 'Edit trip').click();
  await field(page, 'Trip name').fill('Guatemala');
  await button(page, 'Save').click();
  await button(page, 'Edit or delete').click();
  await button(page, 'Delete trip').click();
  await expect(page.getByRole('dialog', { name: 'Delete “Guatemala”?' })).toContainText(
    '6 expenses, 0 photos, 4 people, 4 budgets',
  );
  await button(page, 'Delete').click();
  await expect(button(page, 'Create your first trip')).toBeVisible();
});

test('data survives a reload, and a second tab waits without harm', async ({ page, context }) => {
  await createTrip(page);
  await addExpense(page, { item: 'Lunch', amount: '15' });
  await page.reload();
  await openTrip(page);

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await addExpense(page, { item: 'Tram', amount: '3' });
  await page.close();
  await openTrip(second);
  await expect(expenseRow(second, 'Lunch')).toBeVisible();
  await expect(expenseRow(second, 'Tram')).toBeVisible();
});
