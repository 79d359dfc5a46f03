import { expect, type Page } from '@playwright/test';
import { button, expenseRow, field, fillExpense, saveExpense } from './ledger';

/** A picture of a till receipt, drawn by the browser, as a file to choose. */
export async function receipt(page: Page, { name = 'receipt.png', width = 600, height = 900 } = {}) {
  const address = await page.evaluate(
    ([width, height]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pen = canvas.getContext('2d')!;
      // The background is left transparent, as in many saved receipts.
      pen.font = `${width / 16}px monospace`;
      ['TASCA DO CHICO', '', 'Bacalhau      12.50', 'Agua           2.50', '', 'TOTAL EUR     15.00'].forEach(
        (line, index) => pen.fillText(line, width / 8, (width / 9) * (index + 3)),
      );
      return canvas.toDataURL();
    },
    [width, height],
  );
  return { name, mimeType: 'image/png', buffer: Buffer.from(address.split(',')[1], 'base64') };
}

/** Presses a button that opens the file chooser, and chooses. */
export async function chooseFiles(page: Page, buttonName: string, files: Awaited<ReturnType<typeof receipt>>[]) {
  const opening = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await opening).setFiles(files);
}

export const thumbnails = (page: Page) => page.getByRole('button', { name: /^View photo/ });

/** On an expense's detail screen. */
export async function addPhotos(page: Page, count = 1) {
  await expect(page.getByText(/^\d of 5$/)).toBeVisible();
  const before = await thumbnails(page).count();
  await button(page, 'Add photo').click();
  await chooseFiles(page, 'Choose from library', Array(count).fill(await receipt(page)));
  await expect(thumbnails(page)).toHaveCount(before + count);
}

/** From the list, and back to it. */
export async function addPhotosTo(page: Page, item: string, count = 1) {
  await expenseRow(page, item).click();
  await addPhotos(page, count);
  await button(page, 'Back').click();
}

/** Counts the browser's photo files, or with `clear` deletes them behind the app's back. */
export const photoStore = (page: Page, call: 'count' | 'clear' = 'count') =>
  page.evaluate(
    (call) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('photos');
        opening.onupgradeneeded = () => opening.result.createObjectStore('files');
        opening.onsuccess = () => {
          const request = opening.result.transaction('files', 'readwrite').objectStore('files')[call]();
          request.onsuccess = () => resolve(request.result);
        };
      }),
    call,
  );

export const openPlace = (page: Page) => button(page, /^Location,/).click();

/** Adds an expense whose pin is typed by hand. */
export async function addExpenseAt(page: Page, item: string, coordinates: string, day?: string) {
  await fillExpense(page, { item, amount: '10', day });
  await openPlace(page);
  await field(page, 'Coordinates').fill(coordinates);
  await button(page, 'Done').click();
  await saveExpense(page);
}
