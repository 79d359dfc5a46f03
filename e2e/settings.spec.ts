import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { expect, test } from './support/app';
import { addExpense, button, chooseOption, createTrip, expenseRow, field } from './support/ledger';

test('check 12: a trip with 2 expenses exports a header and 2 rows', async ({ page }) => {
  await createTrip(page);
  await addExpense(page, { item: 'Lunch, "big"', amount: '15' });
  await addExpense(page, { item: 'Taxi', amount: '20', currency: 'USD' });
  await button(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export this trip').click();
  expect((await download).suggestedFilename()).toBe('Lisbon-2025.csv');
  const { data, meta } = Papa.parse(readFileSync(await (await download).path(), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  expect(meta.fields).toHaveLength(25);
  expect(data.map((row) => [row.item, Number(row.amount), row.currency])).toEqual([
    ['Lunch, "big"', 15, 'EUR'],
    ['Taxi', 20, 'USD'],
  ]);
});

test('deleting a category or payment method in use moves its expenses', async ({ page }) => {
  await createTrip(page);
  await addExpense(page, { item: 'Lunch', amount: '15', category: 'Food', payment: 'Card' });
  await button(page, 'Food').click();
  await button(page, 'Settings').click();

  await button(page, 'Categories').click();
  await button(page, 'Add category').click();
  await field(page, 'Name').fill('food');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('already used by Food');
  await field(page, 'Name').fill('Meals');
  await button(page, 'Save').click();
  await button(page, 'Food').click();
  await button(page, 'Delete').click();
  await chooseOption(page, 'Move them to', 'Meals');
  await button(page, 'Delete').click();
  await button(page, 'Back').click();

  await button(page, 'Payment methods').click();
  await button(page, /^Card/).click();
  await button(page, 'Delete').click();
  await chooseOption(page, 'Move them to', 'Transfer');
  await button(page, 'Delete').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await expect(expenseRow(page, 'Lunch')).toContainText('Transfer');
  await expect(expenseRow(page, 'Lunch').getByRole('img', { name: 'Meals' })).toBeVisible();
});

test('the appearance is kept', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Settings').click();
  await button(page, 'Light').click();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(242, 244, 247)');
});
