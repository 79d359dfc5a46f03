import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/app';
import {
  button,
  chooseDay,
  chooseOption,
  createTrip,
  expenseRow,
  field,
  fillExpense,
  openTab,
  saveExpense,
} from './support/ledger';
import { addPeople, editPerson, openHandovers, openPlan, personRow, recordMoney } from './support/people';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** Ends on the People tab. */
async function spend(page: Page, item: string, amount: string, sharers: string[], payer?: string) {
  await openTab(page, 'Expenses');
  await fillExpense(page, { item, amount });
  for (const name of sharers) await page.getByRole('checkbox', { name, exact: true }).click();
  if (payer) await chooseOption(page, 'Paid by', payer);
  await saveExpense(page);
  await openTab(page, 'People');
}

test('check 9: 30 shared by A and B, and 10 by A alone, settle as A 25 and B 15', async ({ page }) => {
  await createTrip(page);
  await openTab(page, 'People');
  await expectAccessible(page);
  await button(page, 'Add person').click();
  await page.keyboard.type('A\nB\n');
  await expect(personRow(page, 'B')).toBeVisible();
  await expect(field(page, 'Name')).toBeFocused();
  await spend(page, 'Dinner', '30', ['A', 'B']);
  await spend(page, 'Coffee', '10', ['A']);
  await expect(personRow(page, 'A')).toHaveText('A€25.00');
  await expect(personRow(page, 'B')).toHaveText('B€15.00');
  await expectAccessible(page);
});

test('a pasted list adds everyone, and a name that is taken stays in the field', async ({ page }) => {
  await createTrip(page);
  await openTab(page, 'People');
  await button(page, 'Add person').click();
  await page.evaluate(() => navigator.clipboard.writeText('Ana Lima\r\nBen; Zoë;Dara\n'));
  await field(page, 'Name').press('ControlOrMeta+V');
  await field(page, 'Name').press('Enter');
  await expect(button(page, /^Edit (Ana Lima|Ben|Zoë|Dara)$/)).toHaveCount(4);

  await field(page, 'Name').fill('Eli, zoe');
  await button(page, 'Add person').click();
  await expect(shown(page, 'Zoë is already on this trip')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Eli, zoe');
  await expect(button(page, 'Edit Eli')).toHaveCount(0);
});

test('a person is renamed, marked as left, and removed after being told what changes', async ({ page }) => {
  await createTrip(page);
  await addPeople(page, ['A', 'B', 'C']);
  await spend(page, 'Dinner', '30', ['A', 'B', 'C']);
  await editPerson(page, 'A', { name: 'Ana', isMe: true });
  await expect(personRow(page, 'Ana')).toHaveText('AnaMe€10.00');

  await button(page, 'Edit C').click();
  await expectAccessible(page);
  await button(page, 'Remove').click();
  await expect(shown(page, 'Ana and B rise to €15.00 each.')).toBeVisible();
  await expect(shown(page, /their last day is then \d+ \w+ \d{4},/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Mark as left').click();
  await expect(personRow(page, 'C')).toHaveText(/^C€10\.00Until /);

  await button(page, 'Edit C').click();
  await button(page, 'Remove').click();
  await page.getByRole('dialog', { name: 'Remove C?' }).getByRole('button', { name: 'Remove' }).click();
  await expect(personRow(page, 'B')).toHaveText('B€15.00');
  await expect(personRow(page, 'C')).toHaveCount(0);
});

test('a repayment is recorded, edited and deleted, and each step can be undone', async ({ page }) => {
  await createTrip(page);
  await addPeople(page, ['A', 'B']);
  await spend(page, 'Dinner', '30', ['A', 'B'], 'A');
  await openHandovers(page);
  await recordMoney(page, { kind: 'Repayment', amount: '10,50', from: ['B'], to: 'A' });
  const record = button(page, /^B to A/);

  await record.click();
  await field(page, 'Amount').fill('12');
  await button(page, 'Save').click();
  await expect(record).toContainText('€12.00');
  await button(page, 'Undo').click();
  await expect(record).toContainText('€10.50');

  await record.click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete this record?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(record).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(record).toContainText('€10.50');

  await button(page, 'Back').click();
  await expect(personRow(page, 'A')).toHaveText('AGets back €4.50Paid €30.00 − Received €10.50Share €15.00');
  await personRow(page, 'B').click();
  await expect(button(page, /^Dinner/)).toContainText('€15.00');
  await expectAccessible(page);
  await button(page, 'Share this statement').click();
  await expect.poll(() => clipboard(page)).toContain('Handed over: €10.50\nShare of expenses: −€15.00\nOwes €4.50');
});

test('a fund with a gift in it is settled line by line, and ends empty', async ({ page }) => {
  await createTrip(page);
  await addPeople(page, ['A', 'B']);
  await openHandovers(page);
  await button(page, 'Record money').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(['Enter an amount.', 'Choose who gave it.']);
  await expectAccessible(page);
  await button(page, 'Close').click();
  await recordMoney(page, { kind: 'Into the fund', amount: '50', from: ['Everyone'] });
  await recordMoney(page, { kind: 'Gift to the fund', amount: '30' });
  await expectAccessible(page);
  await button(page, 'Back').click();
  await spend(page, 'Paint', '90', ['A', 'B'], 'Team fund');
  await spend(page, 'Snack', '4', ['A']);

  await openPlan(page);
  await expect(shown(page, 'The balances leave out 1 expense (€4.00).')).toBeVisible();
  await button(page, 'Mark as paid: Team fund pays B €20.00').click();
  await expect(button(page, /^Mark as unpaid: Team fund pays B/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Share the plan').click();
  await expect.poll(() => clipboard(page)).toContain('Team fund pays A €20.00\nTeam fund pays B €20.00 (paid)');
  await button(page, 'Mark as paid: Team fund pays A €20.00').click();
  await expect(button(page, /^Mark as unpaid/)).toHaveCount(2);

  await button(page, '1 without a payer').click();
  await expect(expenseRow(page, 'Snack')).toBeVisible();
  await expect(expenseRow(page, 'Paint')).toHaveCount(0);
  await openTab(page, 'People');
  await expect(button(page, /^Team fund/)).toContainText('Holds €0.00');
});

test('Unassigned is a row of the table, and leads to those expenses', async ({ page }) => {
  await createTrip(page);
  await addPeople(page, ['A']);
  await spend(page, 'Dinner', '30', ['A']);
  await spend(page, 'Taxi', '12', []);
  await expect(personRow(page, 'Unassigned')).toContainText('€12.00');
  await personRow(page, 'Unassigned').click();
  await expect(expenseRow(page, 'Taxi')).toBeVisible();
  await expect(expenseRow(page, 'Dinner')).toHaveCount(0);
});

test('a double tap pays a line and leaves it paid, and a later tap opens it again', async ({ page }) => {
  await createTrip(page);
  await addPeople(page, ['A', 'B']);
  await spend(page, 'Dinner', '30', ['A', 'B'], 'A');
  await openPlan(page);
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await button(page, /^Mark as paid/).click();
  await button(page, /^Mark as unpaid/).click();
  await button(page, 'Share the plan').click();
  await expect.poll(() => clipboard(page)).toContain('B pays A €15.00 (paid)');

  await page.clock.setFixedTime(now + 1000);
  await button(page, /^Mark as unpaid/).click();
  await expect(button(page, /^Mark as paid/)).toBeVisible();
});

test('someone removed stays in the table with the money that they repaid', async ({ page }) => {
  await createTrip(page);
  await addPeople(page, ['A', 'B', 'C']);
  await spend(page, 'Hotel', '300', ['A', 'B', 'C'], 'A');
  await openPlan(page);
  await button(page, /^Mark as paid: B/).click();
  await expect(button(page, /^Mark as/).first()).toHaveAccessibleName(/^Mark as unpaid: B/);
  await button(page, 'Back').click();
  await openPlan(page);
  await expect(button(page, /^Mark as/).first()).toHaveAccessibleName(/^Mark as paid: C/);
  await button(page, 'Back').click();

  await button(page, 'Edit B').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'Settled → Gets back €100.00')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('dialog', { name: 'Remove B?' }).getByRole('button', { name: 'Remove' }).click();
  await expect(personRow(page, 'B')).toContainText('Removed from the trip');
  await expect(personRow(page, 'A')).toContainText('Received €100.00');
  await button(page, 'Undo').click();
  await expect(personRow(page, 'B')).toContainText('Settled');
});

test('choosing the payer and then an earlier date charges nobody who had not arrived', async ({ page }) => {
  await createTrip(page, { start: '2026-06-01' });
  await addPeople(page, ['A', 'B', 'C']);
  await editPerson(page, 'C', { first: '2026-06-05' });
  await button(page, 'Trip options').click();
  await page.getByRole('checkbox', { name: 'Share new expenses with everyone' }).click();
  await button(page, 'Close').click();
  await openTab(page, 'Expenses');
  await fillExpense(page, { item: 'Bus', amount: '30' });
  await chooseOption(page, 'Paid by', 'A');
  await chooseDay(page, 'Date', '2026-06-02');
  await expect(shown(page, 'Shared by everyone on 2 Jun 2026: C comes off.')).toBeVisible();
  await saveExpense(page);
  await openTab(page, 'People');
  await expect(personRow(page, 'B')).toContainText('Owes €15.00');
  await expect(personRow(page, 'C')).toContainText('Settled');
});
