import { expect } from './support/app';
import { cashTile, fillWithdrawal, openCash, saveSheet } from './support/cash';
import {
  addExpense,
  button,
  chooseCurrency,
  chooseOption,
  createTrip,
  expenseRow,
  field,
  fillExpense,
  openTab,
  saveExpense,
} from './support/ledger';
import { addPeople, openHandovers, openPlan, personRow, recordMoney } from './support/people';
import { test } from './support/rates';
import { installSpeech, say } from './support/speech';

test('a traveller withdraws, spends, counts, and adds the statement’s figure', async ({ page, rateServer: _ }) => {
  await createTrip(page, { home: 'USD' });
  await openCash(page);
  await fillWithdrawal(page, '30,000', 'JPY', '220');
  await saveSheet(page);
  await expect(page.getByText('1 USD = 158.08 JPY, the day’s rate')).toBeVisible();
  await button(page, 'Back').click();
  await addExpense(page, { item: 'Ramen', amount: '4500', currency: 'JPY', payment: 'Cash' });
  await expect(cashTile(page)).toContainText('¥25,500');
  await expect(expenseRow(page, 'Withdrawal fee')).toContainText('Card');
  await expect(expenseRow(page, 'Ramen')).toContainText('$28.47');

  await openCash(page);
  await button(page, 'Count my cash').click();
  await field(page, 'Counted, in JPY').fill('26000');
  await expect(page.getByText('That is ¥500 more than the ledger has.')).toBeVisible();
  await field(page, 'Counted, in JPY').fill('25000');
  await button(page, 'Record as spent').click();
  await expect(page.getByText('Spent\u00a05,000')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('Spent\u00a04,500')).toBeVisible();

  await button(page, /^¥30,000 withdrawn/).click();
  await field(page, 'Cost on the statement, in USD').fill('200');
  await expect(page.getByText('1 cash entry in JPY will be converted again: at 1 USD = 150 JPY')).toBeVisible();
  await saveSheet(page);
  await button(page, 'Back').click();
  await expect(expenseRow(page, 'Ramen')).toContainText('$30.00');
});

test('a card’s fee is set once, and shown on the rate’s line', async ({ page, rateServer: _ }) => {
  await createTrip(page);
  await addExpense(page, { item: 'Before', amount: '100', currency: 'USD', payment: 'Card' });
  await button(page, 'Settings').click();
  await button(page, 'Payment methods').click();
  await button(page, /^Card/).click();
  await field(page, 'Fee abroad, in %').fill('300');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a percentage below 100')).toBeVisible();
  await field(page, 'Fee abroad, in %').fill('3');
  await saveSheet(page);
  await button(page, 'Add payment method').click();
  await field(page, 'Name').fill('Team cash');
  await expect(page.getByRole('checkbox', { name: 'This is cash' })).toBeChecked();
  await saveSheet(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await fillExpense(page, { item: 'After', amount: '100' });
  await expect(page.getByText('1 EUR = 1.1229 USD + 3% card fee')).toBeVisible();
  await saveExpense(page);
  await expect(expenseRow(page, 'After')).toContainText('€91.73');
  await expect(expenseRow(page, 'Before')).toContainText('€89.06');
});

test('a treasurer’s fund pays for everyone, and changes its quetzales back before it pays out', async ({ page }) => {
  await installSpeech(page);
  await createTrip(page, { home: 'USD' });
  await addPeople(page, ['Ana', 'Ben']);
  await openHandovers(page);
  await recordMoney(page, { kind: 'Into the fund', amount: '300', from: ['Everyone'] });
  await button(page, 'Back').click();
  await openTab(page, 'Expenses');
  await openCash(page);
  await button(page, 'Record an exchange').click();
  await field(page, 'I gave').fill('400');
  await chooseCurrency(page, 'To currency', 'GTQ');
  await field(page, 'I got').fill('3000');
  await button(page, 'Save').click();
  await expect(page.getByText('Say whose money it was.')).toBeVisible();
  await chooseOption(page, 'Whose money', 'Team fund');
  await saveSheet(page);
  await button(page, 'Back').click();

  await fillExpense(page, { item: 'Paint', amount: '750', currency: 'GTQ', payment: 'Cash' });
  await chooseOption(page, 'Paid by', 'Team fund');
  await expect(page.getByText('Shared by 2 of 2')).toBeVisible();
  await saveExpense(page);
  await say(page, 'cement 750 quetzales cash from the fund');
  await expect(cashTile(page)).toContainText('1,500.00');

  await openTab(page, 'People');
  await expect(personRow(page, 'Ben')).toContainText('Gets back $200.00');
  await openPlan(page);
  await expect(page.getByText(/^First change 1,500.00.GTQ back, or hand it out/)).toBeVisible();
  await button(page, /^Mark as paid: .*Ana/).click();
  await expect(button(page, /^Mark as paid: .*Ben/)).toBeDisabled();
  await button(page, 'Change it back').click();
  await field(page, 'I got').fill('200');
  await saveSheet(page);
  await button(page, /^Mark as paid: .*Ben/).click();
  await expect(page.getByRole('heading', { name: 'All settled' })).toBeVisible();
});

test('the fund’s expense stays Unassigned when the user takes everyone off', async ({ page }) => {
  await createTrip(page);
  await addPeople(page, ['Ana', 'Ben']);
  await openTab(page, 'Expenses');
  await fillExpense(page, { item: 'Cement', amount: '600' });
  await button(page, 'None').click();
  await button(page, /^Paid by,/).click();
  await button(page, /^Team fund/).click();
  await expect(page.getByText('Shared by 0 of 2')).toBeVisible();
});
