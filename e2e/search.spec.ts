import { expect, test } from './support/app';
import { addExpense, addTrip, button, createTrip, expenseRow, field, openTrip } from './support/ledger';
import { addPhotos } from './support/photos';

test('search counts and sums in a trip and across trips, and follows an edit', async ({ page }) => {
  const query = field(page, 'Search expenses');
  const sum = page.getByTestId('found-sum');
  await createTrip(page, { name: 'Boston', home: 'USD' });
  await addExpense(page, { item: 'Cafe Nero', amount: '4' });
  await button(page, 'Back').click();
  await addTrip(page);
  await openTrip(page);
  await addExpense(page, { item: 'Café Nicola', amount: '12.50' });
  await addExpense(page, { item: 'Airport cafe', amount: '3', currency: 'GBP' });
  await addExpense(page, { item: 'Tram', amount: '3' });

  await button(page, 'Search').click();
  await expect(query).toBeFocused();
  await page.keyboard.type('CAFE');
  await expect(sum).toHaveText('2 expenses€12.50+1 unconverted: £3.00');
  await button(page, 'All trips').click();
  await expect(sum).toContainText('3 expenses€12.50 + 4.00 USD');
  await query.fill('%');
  await expect(page.getByText('Nothing found')).toBeVisible();

  await query.fill('nicola 12,5');
  await expenseRow(page, 'Café Nicola').click();
  await field(page, 'Item').fill('Nicola’s');
  await button(page, 'Save').click();
  await expect(expenseRow(page, 'Nicola’s')).toBeVisible();
  await expect(query).toHaveValue('nicola 12,5');
});

test('selected rows take a category, with Undo, and are deleted after a question', async ({ page }) => {
  await createTrip(page);
  for (const item of ['Lunch', 'Taxi', 'Hotel']) await addExpense(page, { item, amount: '10', category: 'Activities' });
  await expenseRow(page, 'Taxi').click();
  await addPhotos(page, 2);
  await button(page, 'Back').click();
  const selectTwo = async () => {
    await button(page, 'Select').click();
    for (const name of ['Lunch', 'Taxi']) await page.getByRole('checkbox', { name }).click();
  };

  await selectTwo();
  await button(page, 'Set category').click();
  await button(page, 'Shopping').click();
  await expect(page.getByRole('img', { name: 'Shopping' })).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(page.getByRole('img', { name: 'Activities' })).toHaveCount(3);

  await selectTwo();
  await button(page, 'Delete').click();
  await expect(page.getByText('2 expenses and 2 photos will be gone for good: €20.00 in all.')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByTestId('lead-figure')).toContainText('€10.00');
  await expect(expenseRow(page, 'Hotel')).toBeVisible();
});
