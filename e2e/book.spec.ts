import { expect, expectAccessible, test } from './support/app';
import { addExpense, button, createTrip, fillExpense, openTab, saveExpense } from './support/ledger';
import { addPeople } from './support/people';
import { makeBook, recordPrinting } from './support/sharing';

test('the book prints what was typed as text, with its receipts scaled down', async ({ page }) => {
  await recordPrinting(page);
  await createTrip(page);
  await addPeople(page, ['Ana', 'Ben']);
  await openTab(page, 'Expenses');
  await addExpense(page, { item: 'Tip', amount: '2' });
  await fillExpense(page, { item: '<b>x</b>', amount: '30' });
  await button(page, 'Everyone').click();
  await saveExpense(page);
  await button(page, 'Edit').click();
  const picture = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 1500, height: 2000 }).toDataURL('image/jpeg'),
  );
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await button(page, 'Choose from library').click();
  const buffer = Buffer.from(picture.split(',')[1], 'base64');
  await (await chooser).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'View photo 1')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'People');
  await button(page, 'Make the book').click();
  await expect(button(page, 'With 1 receipt photo')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();

  const { name, book, section, rows } = await makeBook(page);
  expect(name).toBe('Lisbon-2025-settlement-book');
  expect(await rows('Expenses')).toEqual([
    ['1', 'Tip Other · Cash', 'Unassigned', '2.00'],
    ['2', '<b>x</b> Other · Cash', 'Everyone', '30.00'],
    ['', 'Day’s total', '', '32.00'],
  ]);
  await expect(section('Receipts')).toContainText('No. 2 <b>x</b>');
  await expect(book.getByRole('img', { name: 'Receipt for expense 2' })).toHaveJSProperty('naturalHeight', 1200);
  expect(await rows('Expenses without a receipt')).toEqual([['1', expect.any(String), 'Tip', '2.00 EUR']]);

  const bare = await makeBook(page, 'Without receipts');
  await expect(bare.section('Receipts')).toContainText('This copy leaves out 1 receipt photo.');
});
