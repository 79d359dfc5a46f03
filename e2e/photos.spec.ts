import { expect, expectAccessible, test } from './support/app';
import { addExpense, button, createTrip, expenseRow, field, openTrip, saveExpense } from './support/ledger';
import { addPhotos, addPhotosTo, chooseFiles, photoStore, receipt, thumbnails } from './support/photos';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test.beforeEach(async ({ page }) => {
  await createTrip(page);
  await addExpense(page, { item: 'Lunch', amount: '15' });
});

test('check 6: Take photo at five photos shows the limit and leaves five', async ({ page }) => {
  await expenseRow(page, 'Lunch').click();
  await addPhotos(page, 5);
  await expectAccessible(page);
  const choosers = [];
  page.on('filechooser', (chooser) => choosers.push(chooser));
  await button(page, 'Menu for photo 1').click();
  await button(page, 'Take photo').click();
  await expect(page.getByRole('alert')).toContainText('up to 5 photos');
  await expect(thumbnails(page)).toHaveCount(5);
  expect([choosers.length, await photoStore(page)]).toEqual([0, 5]);
});

test('check 7: No photo lists the two expenses of three that have none', async ({ page }) => {
  await addExpense(page, { item: 'Taxi', amount: '12' });
  await addExpense(page, { item: 'Museum', amount: '8' });
  await addPhotosTo(page, 'Taxi');
  await expect(page.getByRole('img', { name: '1 photo' })).toBeVisible();
  await button(page, 'No photo').click();
  await expect(expenseRow(page, 'Taxi')).toHaveCount(0);
  await expect(page.getByRole('img', { name: 'Missing photo' })).toHaveCount(2);
});

test('check 11: a deleted expense takes its photos and leaves the total', async ({ page }) => {
  await addExpense(page, { item: 'Taxi', amount: '12' });
  await addExpense(page, { item: 'Museum', amount: '8' });
  await addPhotosTo(page, 'Lunch');
  await expect(page.getByText('€35.00').filter({ visible: true }).first()).toBeVisible();
  await expenseRow(page, 'Taxi').click();
  await addPhotos(page, 2);
  await button(page, 'Delete expense').click();
  expect(await photoStore(page)).toBe(3);
  await button(page, 'Delete').click();
  await expect(page.getByText('€23.00').filter({ visible: true }).first()).toBeVisible();
  await expect(expenseRow(page, 'Taxi')).toHaveCount(0);
  await expect.poll(() => photoStore(page)).toBe(1);
});

test('once a receipt is photographed from the card, Undo cannot delete it unasked', async ({ page }) => {
  await expect(button(page, 'Undo')).toBeVisible();
  await chooseFiles(page, 'Photograph receipt', [await receipt(page)]);
  await expect(page.getByRole('img', { name: '1 photo' })).toBeVisible();
  await expect(button(page, 'Undo')).toHaveCount(0);
  await expect(button(page, 'Edit')).toBeVisible();
});

test('a large photo is scaled, and outlasts an edit and a reload', async ({ page }) => {
  await expenseRow(page, 'Lunch').click();
  await chooseFiles(page, 'Photograph receipt', [await receipt(page, { width: 3000, height: 4000 })]);
  await expect(thumbnails(page)).toHaveCount(1);
  await field(page, 'Item').fill('Dinner');
  await saveExpense(page);
  await page.reload();
  await openTrip(page);
  await expenseRow(page, 'Dinner').click();
  await expect(thumbnails(page).locator('img')).toHaveJSProperty('naturalWidth', 1732);
});

test('the chooser opens after the menu has gone, while the tap still counts', async ({ page }) => {
  await expenseRow(page, 'Lunch').click();
  await page.evaluate(() =>
    addEventListener('click', ({ target }) => {
      if (target.type !== 'file') return;
      window.atOpening = [document.querySelectorAll('[role=dialog]').length, navigator.userActivation.isActive];
    }),
  );
  await button(page, 'Add photo').click();
  await chooseFiles(page, 'Take photo', [await receipt(page)]);
  await expect(thumbnails(page)).toHaveCount(1);
  expect(await page.evaluate(() => window.atOpening)).toEqual([0, true]);
});

test('a file that is no image, or a full disk, gets a message and changes nothing', async ({ page }) => {
  await expenseRow(page, 'Lunch').click();
  await chooseFiles(page, 'Photograph receipt', [{ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('hi') }]);
  await expect(page.getByRole('alert')).toContainText('not an image');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await chooseFiles(page, 'Photograph receipt', [await receipt(page)]);
  await expect(page.getByRole('alert')).toContainText('Free some space');
  await expect(page.getByText('0 of 5')).toBeVisible();
  expect(await photoStore(page)).toBe(0);
});

test('the viewer turns by swipe and button, zooms, and deletes after asking', async ({ page }) => {
  async function dragLeft() {
    await page.mouse.move(320, 400);
    await page.mouse.down();
    await page.mouse.move(80, 400, { steps: 8 });
    await page.mouse.up();
  }
  await expenseRow(page, 'Lunch').click();
  await addPhotos(page, 3);
  await button(page, 'View photo 1').click();
  await expect(heading(page, 'Photo 1 of 3')).toBeVisible();
  await expectAccessible(page);
  await dragLeft();
  await expect(heading(page, 'Photo 2 of 3')).toBeVisible();

  const picture = page.getByRole('img', { name: 'Photo 2 of Lunch' });
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeCloseTo(390 * 2.5);
  const before = (await picture.boundingBox()).x;
  await dragLeft();
  await expect.poll(async () => (await picture.boundingBox()).x).toBeLessThan(before - 100);
  await expect(heading(page, 'Photo 2 of 3')).toBeVisible();

  await button(page, 'Next photo').click();
  await button(page, 'Delete photo').click();
  await button(page, 'Cancel').click();
  for (const title of ['Photo 3 of 3', 'Photo 2 of 2', 'Photo 1 of 1']) {
    await expect(heading(page, title)).toBeVisible();
    await button(page, 'Delete photo').click();
    await button(page, 'Delete').click();
  }
  await expect(page.getByText('0 of 5')).toBeVisible();
  await expect.poll(() => photoStore(page)).toBe(0);
});

test('a photo whose file has not arrived shows a placeholder, and can be removed', async ({ page }) => {
  await addPhotosTo(page, 'Lunch');
  await photoStore(page, 'clear');
  await page.reload();
  await openTrip(page);
  await expenseRow(page, 'Lunch').click();
  await expect(page.getByText('Not here yet')).toBeVisible();
  await button(page, 'Menu for photo 1').click();
  await button(page, 'Remove').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('0 of 5')).toBeVisible();
});
