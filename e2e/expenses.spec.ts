import { expect, test } from './support/app';
import {
  addExpense,
  button,
  chooseOption,
  createTrip,
  expenseRow,
  field,
  fillExpense,
  saveExpense,
} from './support/ledger';

const total = (page) => page.getByText('Total spent').locator('..');

test.beforeEach(({ page }) => createTrip(page));

test('the ledger is newest first under day totals, and filters by category', async ({ page }) => {
  await addExpense(page, { item: 'Lunch', amount: '12,50' });
  await addExpense(page, { item: 'Old ferry', amount: '1,659.84', day: '2025-06-02' });
  await addExpense(page, { item: 'Coffee', amount: '€2.50' });
  await expect(total(page)).toContainText('€1,674.84');
  await expect(page.getByRole('heading', { name: 'Today' }).locator('..')).toContainText('€15.00');
  await expect(page.getByRole('heading', { name: 'Mon 2 Jun 2025' }).locator('..')).toContainText('€1,659.84');
  const tops = await Promise.all(
    ['Coffee', 'Lunch', 'Old ferry'].map(async (item) => (await expenseRow(page, item).boundingBox()).y),
  );
  expect(tops).toEqual([...tops].sort((a, b) => a - b));

  await button(page, 'Transport').click();
  await expect(page.getByText('1 expense · €1,659.84')).toBeVisible();
  await expect(expenseRow(page, 'Lunch')).toHaveCount(0);
  await addExpense(page, { item: 'Bread', amount: '1' });
  await expect(expenseRow(page, 'Bread')).toBeInViewport();
});

test('a bad amount gets a message by its field and keeps the entry', async ({ page }) => {
  await fillExpense(page, { item: 'Lunch', amount: '0' });
  await button(page, 'Save').click();
  await expect(page.getByText('The amount must be more than zero.')).toBeVisible();
  await field(page, 'Amount').fill('abc');
  await expect(page.getByText('Enter a number, such as 12.50.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Item')).toHaveValue('Lunch');
  await field(page, 'Amount').fill('1.500');
  await expect(page.getByText('Read as €1.50')).toBeVisible();
});

test('a double tap on Save makes one expense', async ({ page }) => {
  await fillExpense(page, { item: 'Lunch', amount: '15' });
  await button(page, 'Save').evaluate((save) => [save.click(), save.click()]);
  await expect(expenseRow(page, 'Lunch')).toHaveCount(1);
  await expect(total(page)).toContainText('€15.00');
});

test('a failed write says so and keeps the entry', async ({ page }) => {
  await fillExpense(page, { item: 'Lunch', amount: '15' });
  const [database] = page.workers();
  await database.evaluate(() => {
    self.realWrite = FileSystemSyncAccessHandle.prototype.write;
    FileSystemSyncAccessHandle.prototype.write = () => 0;
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(field(page, 'Amount')).toHaveValue('15');

  await database.evaluate(() => void (FileSystemSyncAccessHandle.prototype.write = self.realWrite));
  await saveExpense(page);
  await expect(total(page)).toContainText('€15.00');
});

test('an edit shows in the list, and its category is remembered for the item', async ({ page }) => {
  await addExpense(page, { item: 'Zorb', amount: '15' });
  await expenseRow(page, 'Zorb').click();
  await field(page, 'Amount').fill('18');
  await chooseOption(page, 'Category', 'Lodging');
  await saveExpense(page);
  await expect(expenseRow(page, 'Zorb')).toContainText('€18.00');
  await fillExpense(page, { item: 'zorb', amount: '1' });
  await expect(button(page, 'Category, Lodging')).toBeVisible();
});

test("the browser's Back goes back a screen, and asks before it drops what was typed", async ({ page }) => {
  await addExpense(page, { item: 'Lunch', amount: '15' });
  await fillExpense(page, { item: 'Tram', amount: '3' });
  await page.goBack();
  await button(page, 'Keep editing').click();
  await saveExpense(page);
  await expenseRow(page, 'Tram').click();
  await expect(field(page, 'Amount')).toHaveValue('3');
  await page.goBack();
  await expect(total(page)).toContainText('€18.00');
  await page.goBack();
  await expect(button(page, 'New trip')).toBeVisible();
});

test.describe('on a device that writes a decimal comma', () => {
  test.use({ locale: 'de-DE' });

  test('figures are read and shown its way', async ({ page }) => {
    await addExpense(page, { item: 'Hotel', amount: '1.500' });
    await expect(total(page)).toContainText('€1.500,00');
  });
});
