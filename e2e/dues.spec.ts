import { readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import {
  button,
  chooseOption,
  createTrip,
  expenseRow,
  field,
  fillExpense,
  openTab,
  saveExpense,
} from './support/ledger';
import { addPeople, chooseDues, openFund, openHandovers, openPlan, personRow, recordMoney } from './support/people';
import { makeBook, recordPrinting, sharer } from './support/sharing';

test('a church’s team settles by dues, returns what is left, and hands in the book and the second CSV', async ({
  page,
}) => {
  await recordPrinting(page);
  await createTrip(page, { home: 'USD' });
  await addPeople(page, ['Ana', 'Ben', 'Cy']);
  await expect(page.getByText(/dues|sender|Remarks/i)).toHaveCount(0);
  await openHandovers(page);
  await recordMoney(page, { kind: 'Gift to the fund', amount: '500' });
  await button(page, 'Back').click();

  await openFund(page);
  await chooseDues(page, '600');
  await field(page, 'Sent by').fill('Grace Church');
  await field(page, 'Name of the fund').fill('Mission fund');
  await button(page, 'Save').click();
  for (const name of ['Ana', 'Ben']) {
    await button(page, `${name} $600.00`).click();
    await button(page, 'Save').click();
    await expect(button(page, `${name} $600.00`)).toHaveCount(0);
  }
  await button(page, 'Back').click();

  await openTab(page, 'Expenses');
  for (const [item, amount, payer] of [
    ['Cement', '1400', 'Mission fund'],
    ['Bus', '100', 'Ben'],
    ['Hammock', '30', 'Mission fund'],
  ]) {
    await fillExpense(page, { item, amount });
    await chooseOption(page, 'Paid by', payer);
    await button(page, item === 'Hammock' ? 'None' : 'Everyone').click();
    if (item === 'Hammock') await sharer(page, 'Ana').click();
    await saveExpense(page);
  }
  await sharer(page, 'Personal').click();
  await expect(expenseRow(page, 'Hammock')).toContainText('personal');

  await openTab(page, 'People');
  await expect(button(page, /^Mission fund/)).toContainText('Dues: 2 of 3 paid. Not yet: Cy.');
  await expect(personRow(page, 'Ana')).toContainText(/Owes \$30\.00.*Share \$530\.00/s);
  await expect(personRow(page, 'Cy')).toContainText(/Owes \$600\.00.*Dues unpaid/);
  await button(page, /^Remarks/).click();
  await field(page, 'Treasurer’s remarks').fill('Cement cost more than quoted.');
  await button(page, 'Save').click();

  await openPlan(page);
  for (const line of [
    'Ana pays',
    'Cy pays',
    'Mission fund pays Ben',
    'Mission fund returns to Grace Church \\$800\\.00',
  ]) {
    await button(page, new RegExp(`^Mark as paid: ${line}`)).click();
  }
  await expect(page.getByRole('heading', { name: 'All settled' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Mission fund/)).toContainText('Holds $0.00');

  const { section, rows } = await makeBook(page);
  expect(await rows('Summary')).toContainEqual(['Returned to Grace Church', '800.00']);
  await expect(section('Summary')).toContainText('Cement cost more than quoted.');
  expect((await rows('Cash journal, USD')).pop().slice(-3)).toEqual(['2,330.00', '2,330.00', '0.00']);

  await page.bringToFront();
  await openHandovers(page);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export as CSV').click()]);
  expect(readFileSync(await download.path(), 'utf8')).toContain('"return","Mission fund","Grace Church","800","USD"');
});
