import { expect, expectAccessible, test } from './support/app';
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
import { sharer, TWELVE } from './support/sharing';
import { installSpeech, say } from './support/speech';

async function startTeam(page, names = ['Ana', 'Ben', 'Cy']) {
  await createTrip(page);
  await addPeople(page, names);
  await openTab(page, 'Expenses');
}

async function expectShares(page, shares) {
  await openTab(page, 'People');
  for (const [name, share] of Object.entries(shares)) await expect(personRow(page, name)).toContainText(share);
  await openTab(page, 'Expenses');
}

test('a solo traveller meets no sharing', async ({ page }) => {
  await createTrip(page);
  await fillExpense(page, { item: 'Lunch', amount: '15' });
  await expect(page.getByText(/shared by|paid by/i)).toHaveCount(0);
  await saveExpense(page);
  await expect(expenseRow(page, 'Lunch')).not.toContainText('Unassigned');
  await button(page, 'Trip options').click();
  await expect(page.getByText('Usual payment')).toBeVisible();
  await expect(page.getByText('Usual payer')).toHaveCount(0);
});

test('the form sets the sharers, the payer and weights', async ({ page }) => {
  await startTeam(page);
  await fillExpense(page, { item: 'Room', amount: '90' });
  await button(page, 'Everyone').click();
  await sharer(page, 'Cy').click();
  await chooseOption(page, 'Paid by', 'Cy');
  await chooseOption(page, 'Split', /^By weight/);
  await field(page, 'Ana’s weight').fill('two');
  await button(page, 'Save').click();
  await expect(page.getByText('Give each sharer a weight above zero, or untick them.')).toBeVisible();
  await field(page, 'Ana’s weight').fill('2');
  await expect(page.getByText('66.7%')).toBeVisible();
  await expectAccessible(page);
  await saveExpense(page);
  await expect(expenseRow(page, 'Room')).toContainText('Ana, Ben · uneven · Cy paid');
  await expectShares(page, { Ana: '€60.00', Ben: '€30.00' });
});

test('exact parts are saved only when they add up', async ({ page }) => {
  await startTeam(page);
  await fillExpense(page, { item: 'Dinner', amount: '50' });
  await button(page, 'Everyone').click();
  await chooseOption(page, 'Split', /^Exact parts/);
  await field(page, 'Ana’s part').pressSequentially('20,51');
  await expect(page.getByText('€29.49 left to assign')).toBeVisible();
  await button(page, 'Divide the rest equally').click();
  await expect(page.getByText('Nothing left to assign')).toBeVisible();
  await field(page, 'Amount').fill('45');
  await expect(page.getByText('€5.00 too much')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('The parts add up to €50.00, not €45.00.')).toBeVisible();
  await field(page, 'Amount').fill('50');
  await saveExpense(page);
  await expectShares(page, { Ana: '€20.51', Ben: '€14.75', Cy: '€14.74' });
  await expenseRow(page, 'Dinner').press('Enter');
  await expect(field(page, 'Ben’s part')).toHaveValue('14.75');
});

test('one of a hundred people can be found and left out', async ({ page }) => {
  await startTeam(page, [...Array.from({ length: 99 }, (_, n) => `Member ${n + 1}`), 'Zoë']);
  await fillExpense(page, { item: 'Coach', amount: '990' });
  await button(page, 'Everyone').click();
  await expect(page.getByRole('checkbox', { name: /^Member|^Zoë/ })).toHaveCount(12);
  await field(page, 'Find a person').fill(' zoe');
  await sharer(page, 'Zoë').click();
  await saveExpense(page);
  await expect(expenseRow(page, 'Coach')).toContainText('99 of 100');
});

test('unassigned expenses are shared all at once, with Undo', async ({ page }) => {
  await startTeam(page);
  for (const item of ['Bus', 'Bread']) await addExpense(page, { item, amount: '12' });
  await button(page, 'Unassigned').click();
  await button(page, 'Select all').click();
  await button(page, 'Set sharers').click();
  await expectAccessible(page);
  await button(page, /^Everyone/).click();
  await expect(page.getByText('Sharers set for 2 expenses')).toBeVisible();
  await expect(expenseRow(page, 'Bus')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(expenseRow(page, 'Bus')).toContainText('Unassigned');

  await button(page, 'Select all').click();
  await button(page, 'Set sharers').click();
  for (const name of ['Ana', 'Cy']) await sharer(page, name).click();
  await button(page, 'Share equally: 2 people').click();
  await button(page, 'No payer').click();
  await button(page, 'Select all').click();
  await button(page, 'Set payer').click();
  await button(page, 'Ben').click();
  await button(page, 'All').click();
  await expect(expenseRow(page, 'Bread')).toContainText('Ana, Cy · Ben paid');
});

test('the card after a save counts every quick tap', async ({ page }) => {
  await installSpeech(page);
  await startTeam(page, TWELVE);
  await say(page, 'lunch 120 euros cash');
  await button(page, 'Everyone').click();
  await expect(sharer(page, 'Lena')).toBeChecked();
  await page.getByRole('checkbox').evaluateAll((chips) => [0, 1, 2, 1].forEach((index) => chips[index].click()));
  await expect(page.getByText('10 of 12', { exact: true })).toHaveCount(2);
  await expectShares(page, { Ana: '€0.00', Ben: '€12.00', Chloe: '€0.00' });
});
