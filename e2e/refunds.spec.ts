import { expect, test } from './support/app';
import {
  addExpense,
  button,
  chooseOption,
  createTrip,
  expenseRow,
  field,
  fillExpense,
  openTab,
  saveExpense,
} from './support/ledger';
import { addPeople, personRow } from './support/people';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();

test('a refund made from its expense lowers the total, the budget and each share, and the two are linked', async ({
  page,
}) => {
  await createTrip(page);
  await addPeople(page, ['Ana', 'Ben', 'Cy']);
  await openTab(page, 'Expenses');
  await fillExpense(page, { item: 'Hotel', amount: '300' });
  await button(page, 'Everyone').click();
  await chooseOption(page, 'Paid by', 'Ana');
  await saveExpense(page);

  await expenseRow(page, 'Hotel').click();
  await button(page, 'Record a refund').click();
  await field(page, 'Amount').fill('900');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Hotel cost €300.00, and its refund is €900.00.');
  await button(page, 'Keep editing').click();
  await field(page, 'Amount').fill('90');
  await button(page, 'Save').click();
  await button(page, /^Refunded .*−€90\.00/).click();
  await button(page, /^Hotel .*€300\.00/).click();
  await expect(field(page, 'Amount')).toHaveValue('300');
  await button(page, 'Back').click();

  await expect(expenseRow(page, 'Hotel').first()).toContainText(/−€90\.00.*Refund.*Everyone · Ana got it back/);
  await expect(shown(page, '€210.00')).toBeVisible();
  await openTab(page, 'Budget');
  await expect(button(page, /^Lodging/)).toContainText('€210.00 spent');
  await openTab(page, 'People');
  await expect(personRow(page, 'Ana')).toContainText(/Gets back €140\.00.*€70\.00/);
});

test('a refund can be typed into the form, and outlives a deleted expense', async ({ page }) => {
  await createTrip(page);
  await fillExpense(page, { item: 'Deposit', amount: '5' });
  await page.getByRole('checkbox', { name: 'This is a refund' }).click();
  await saveExpense(page);
  await addExpense(page, { item: 'Jacket', amount: '80' });
  await expenseRow(page, 'Jacket').click();
  await button(page, 'Record a refund').click();
  await button(page, 'Refund all €80.00').click();
  await button(page, 'Save').click();
  await button(page, 'Delete expense').click();
  await expect(page.getByRole('dialog')).toContainText('Its 1 refund will stay');
  await button(page, 'Delete').click();
  await expect(shown(page, '−€85.00')).toBeVisible();
  await expenseRow(page, 'Jacket').click();
  await expect(page.getByText(/has been deleted\. The refund still counts/)).toBeVisible();
});
