import { expect, expectAccessible } from './support/app';
import { openCash } from './support/cash';
import { addExpense, button, chooseCurrency, createTrip, expenseRow, field } from './support/ledger';
import { test } from './support/rates';

async function openOption(page, name) {
  await button(page, 'Trip options').click();
  await page.getByRole('button', { name }).click();
}

test('what the card charged replaces the rate of the day, and can be undone', async ({ page, rateServer: _ }) => {
  await createTrip(page);
  await addExpense(page, { item: 'Taxi', amount: '20', currency: 'USD', payment: 'Card' });
  await expenseRow(page, 'Taxi').click();
  await button(page, 'Set own rate').click();
  await button(page, 'Card charge').click();
  await field(page, 'Charged in EUR').fill('18.405');
  await button(page, 'Use this rate').click();
  await expect(page.getByText('EUR has 2 decimals at most.')).toBeVisible();
  await field(page, 'Charged in EUR').fill('18,40');
  await button(page, 'Use this rate').click();
  await expect(page.getByText('Your own rate, from what the card charged')).toBeVisible();
  await button(page, 'Save').click();
  await expect(expenseRow(page, 'Taxi')).toContainText('€18.40');

  await expenseRow(page, 'Taxi').click();
  await button(page, 'Undo own rate').click();
  await expect(page.getByText('1 EUR = 1.1229 USD')).toBeVisible();
});

test('an exchange converts cash and leaves the card alone, until it is deleted', async ({ page, rateServer: _ }) => {
  await createTrip(page, { home: 'USD' });
  await addExpense(page, { item: 'Market', amount: '370', currency: 'GTQ', payment: 'Cash' });
  await addExpense(page, { item: 'Hotel', amount: '370', currency: 'GTQ', payment: 'Card' });
  await openCash(page);
  await expectAccessible(page);
  await button(page, 'Record an exchange').click();
  await field(page, 'I gave').fill('1,000');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter an amount.')).toBeVisible();
  await field(page, 'I got').fill('7 400');
  await expect(page.getByText('1 cash entry in GTQ will be converted again: at 1 USD = 7.4 GTQ, in')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('On average 1 USD = 7.4 GTQ')).toBeVisible();
  await button(page, 'Back').click();
  await expect(expenseRow(page, 'Market')).toContainText('$50.00');
  await expect(expenseRow(page, 'Hotel')).toContainText('$48.51');

  await openCash(page);
  await page.getByRole('button', { name: 'for $1,000.00' }).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('at the day’s rate, in place of 1 USD = 7.4 GTQ')).toBeVisible();
  await button(page, 'Delete exchange').click();
  await expect(page.getByText('No cash yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(expenseRow(page, 'Market')).toContainText('$48.51');
});

test('changing the home currency asks first, then converts everything again', async ({ page, rateServer: _ }) => {
  await createTrip(page, { home: 'JPY' });
  await addExpense(page, { item: 'Museum', amount: '10', currency: 'EUR' });
  await addExpense(page, { item: 'Train', amount: '15808', currency: 'JPY' });
  await openOption(page, 'Name, dates and currency');
  await chooseCurrency(page, 'Home currency', 'EUR');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('2 expenses');
  await expectAccessible(page);
  await button(page, 'Change to EUR').click();
  await expect(expenseRow(page, 'Train')).toContainText('€89.06');
  await expect(page.getByText('€99.06').first()).toBeVisible();
});

test('deleting a trip names its exchanges', async ({ page }) => {
  await createTrip(page);
  await openCash(page);
  await button(page, 'Record an exchange').click();
  await field(page, 'I gave').fill('100');
  await chooseCurrency(page, 'To currency', 'COP');
  await field(page, 'I got').fill('451234.56');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goto('/');
  await button(page, 'Edit or delete').click();
  await button(page, 'Delete trip').click();
  await expect(page.getByRole('dialog')).toContainText('and 1 cash exchange.');
});
