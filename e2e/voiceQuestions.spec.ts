import { expect, expectAccessible, test } from './support/app';
import { enlargeText } from './support/layout';
import { button, createTrip, expenseRow, field, openTab, openTrip } from './support/ledger';
import { addPeople } from './support/people';
import { startTyping } from './support/speech';

const sheet = (page) => page.getByRole('dialog');
const choice = (page, name) => sheet(page).getByRole('button', { name });

async function enter(page, sentence) {
  await startTyping(page);
  await field(page, 'Type a sentence').fill(sentence);
  await field(page, 'Type a sentence').press('Enter');
}

test.use({ timezoneId: 'UTC' });
test.beforeEach(async ({ page }) => {
  await createTrip(page);
});

test('a bad amount is named beside its field, and what was typed stays', async ({ page }) => {
  await enter(page, 'taxi card');
  for (const [typed, problem] of [
    ['', 'Enter an amount'],
    ['abc', 'Enter a number'],
    ['0', 'more than zero'],
  ]) {
    await field(page, 'Amount').fill(typed);
    await button(page, 'Save').click();
    await expect(sheet(page).getByRole('alert')).toContainText(problem);
    await expect(field(page, 'Amount')).toHaveValue(typed);
  }
  await field(page, 'Amount').fill(' 12,5 ');
  await page.keyboard.press('Enter');
  await expect(expenseRow(page, 'Taxi')).toContainText('€12.50');
});

test('closing the sheet or the app keeps entries, and Discard drops one', async ({ page }) => {
  await enter(page, 'taxi card');
  await field(page, 'Amount').fill('12');
  await button(page, 'Close').click();
  await enter(page, 'ferry cash');
  await button(page, 'Close').click();

  await page.reload();
  await openTrip(page);
  for (const heard of ['taxi card', 'ferry cash']) {
    await button(page, '2 entries to finish').click();
    await expect(sheet(page)).toContainText(heard);
    await button(page, 'Close').click();
  }
  await button(page, '2 entries to finish').click();
  await expect(field(page, 'Amount')).toHaveValue('12');
  await button(page, 'Save').click();
  await button(page, '1 entry to finish').click();
  await button(page, 'Discard').click();
  // The entry leaves the screen before it leaves the disk. Writes keep their order, so a later one shows that it has.
  await enter(page, 'lunch 15 euros card');
  await expect(expenseRow(page, 'Lunch')).toBeVisible();

  await page.reload();
  await openTrip(page);
  await expect(expenseRow(page, 'Taxi')).toBeVisible();
  await expect(page.getByText(/ferry|to finish/i)).toHaveCount(0);
});

test('payment and category are asked once', async ({ page }) => {
  await enter(page, 'zorblat 5 euros');
  await expect(choice(page, 'Other')).toHaveAttribute('aria-pressed', 'true');
  await expect(field(page, 'Amount')).toHaveCount(0);
  await button(page, 'Card').click();
  await choice(page, 'Shopping').click();
  await page.getByRole('checkbox', { name: /usual/ }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await enter(page, 'zorblat 6 euros');
  await expect(page.getByTestId('saved-card')).toContainText(/€6\.00.*Shopping · Card/);
});

test('any currency can be chosen, and the number follows it', async ({ page }) => {
  await enter(page, 'lunch eight fifty pesos cash');
  await choice(page, 'Another currency').click();
  await field(page, 'Search currencies').fill('MXN');
  await page.keyboard.press('Enter');
  await expect(sheet(page)).toContainText('850.00');
  await button(page, 'Save').click();
  await expect(expenseRow(page, 'Lunch')).toContainText('850.00');
});

test('two prices can both be kept, and Undo takes both back', async ({ page }) => {
  await enter(page, 'lunch 6 dollars and 2,000 riel cash');
  await choice(page, 'Keep both').click();
  await button(page, 'Save').click();
  await expect(expenseRow(page, 'Lunch')).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(expenseRow(page, 'Lunch')).toHaveCount(0);
});

test('a refund is saved against the expense that the user picks, and more than was paid is queried', async ({
  page,
}) => {
  await enter(page, 'hotel 200 euros card');
  await expect(expenseRow(page, 'Hotel')).toBeVisible();
  await enter(page, 'refund 150 euros');
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('Choose what this money is for.');
  await choice(page, /^Hotel €200/).click();
  await button(page, 'Save').click();
  await expect(expenseRow(page, 'Hotel')).toContainText(['−€150.00', '€200.00']);
  await button(page, 'Undo').click();
  await enter(page, 'hotel refund 250 euros');
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('Hotel cost €200.00, and its refund is €250.00.');
  await expect(button(page, 'Save anyway')).toBeVisible();
  await field(page, 'Amount').fill('20');
  await button(page, 'Save').click();
  await expect(expenseRow(page, 'Hotel')).toContainText(['−€20.00', '€200.00']);
  await expect(page.getByText(/to finish/)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(expenseRow(page, 'Hotel')).toContainText(['€200.00']);
  await expect(expenseRow(page, 'Hotel')).toHaveCount(1);
});

test('a name that fits nobody asks who shared it', async ({ page }) => {
  await addPeople(page, ['Ana', 'Ben']);
  await openTab(page, 'Expenses');
  await enter(page, 'dinner 60 euros card split between Ana and Xavier');
  await expect(sheet(page).getByRole('checkbox', { name: 'Ana' })).toBeChecked();
  await sheet(page).getByRole('checkbox', { name: 'Ben' }).click();
  await expect(sheet(page)).toContainText('for Ana and Ben');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByTestId('saved-card').getByRole('checkbox', { checked: true })).toHaveCount(2);
});

test('with large text on a small screen, the saved card stays below the header', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await addPeople(page, ['Ana', 'Ben']);
  await openTab(page, 'Expenses');
  await enter(page, 'museum tickets yesterday 30 euros card paid by Ana');
  const card = page.getByTestId('saved-card');
  await card.getByText('Museum tickets').click();
  await enlargeText(page);
  const back = await button(page, 'Back').boundingBox();
  expect((await card.boundingBox()).y).toBeGreaterThan(back.y + back.height);
  await expectAccessible(page);
  await button(page, 'Undo').click();
  await expect(card).toHaveCount(0);
});
