import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/app';
import {
  button,
  chooseOption,
  createTrip,
  expenseRow,
  fillExpense,
  openTab,
  openTrip,
  saveExpense,
} from './support/ledger';
import { addPeople, personRow } from './support/people';
import { addPhotosTo, chooseFiles, photoStore, thumbnails } from './support/photos';

async function download(page: Page, name: string) {
  const downloading = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await downloading).path());
}

const restore = (page: Page, buffer: Buffer) =>
  chooseFiles(page, 'Restore from a file', [{ name: 'backup.zip', mimeType: 'application/zip', buffer }]);

async function openSettings(page: Page) {
  await page.goto('/');
  await button(page, 'Settings').click();
}

async function backedUpTrip(page: Page) {
  await createTrip(page);
  await addPeople(page, ['Ana', 'Ben']);
  await openTab(page, 'Expenses');
  await fillExpense(page, { item: 'Dinner', amount: '30.01' });
  for (const name of ['Ana', 'Ben']) await page.getByRole('checkbox', { name, exact: true }).click();
  await chooseOption(page, 'Paid by', 'Ana');
  await saveExpense(page);
  await addPhotosTo(page, 'Dinner', 2);
  await button(page, 'Settings').click();
  return download(page, 'Back up to a file');
}

async function whatIsKept(page: Page) {
  await openSettings(page);
  const csv = (await download(page, 'Export all trips')).toString();
  await button(page, 'Back').click();
  await openTrip(page);
  await openTab(page, 'People');
  const settlement = [await personRow(page, 'Ana').innerText(), await personRow(page, 'Ben').innerText()];
  await openTab(page, 'Expenses');
  await expenseRow(page, 'Dinner').click();
  const pictures = thumbnails(page).locator('img');
  await expect(pictures).toHaveCount(2);
  const photos = await pictures.evaluateAll((images: HTMLImageElement[]) =>
    Promise.all(images.map(async ({ src }) => new Uint8Array(await (await fetch(src)).arrayBuffer()).join())),
  );
  return { csv, settlement, photos };
}

test('a backup restored into an empty app gives the same CSV, settlement and photos', async ({ page }) => {
  const backup = await backedUpTrip(page);
  await expect(page.getByText('On this device only')).toBeVisible();
  const before = await whatIsKept(page);
  expect([before.csv, ...before.settlement].join()).toMatch(/Dinner[^]*Ana[^]*€15[^]*Ben[^]*€15/);

  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.goto('/');
  await expect(button(page, 'Create your first trip')).toBeVisible();
  expect(await photoStore(page)).toBe(0);

  await button(page, 'Settings').click();
  await restore(page, backup.subarray(0, backup.length - 100));
  await expect(page.getByRole('alert')).toContainText('damaged or incomplete');
  await restore(page, backup);
  await expect(page.getByText('Restored 1 trip, 1 expense and 2 photos.')).toBeVisible();
  await expectAccessible(page);
  expect(await whatIsKept(page)).toEqual(before);
});

test('a trip deleted since the backup comes back only when asked for, and only once', async ({ page }) => {
  const backup = await backedUpTrip(page);
  const before = await whatIsKept(page);
  await page.goto('/');
  await button(page, 'Edit or delete').click();
  await button(page, 'Delete trip').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Create your first trip')).toBeVisible();

  await button(page, 'Settings').click();
  await restore(page, backup);
  await expect(page.getByRole('dialog')).toContainText(/Lisbon 2025.*With 1 expense and 2 photos/);
  await expectAccessible(page);
  await button(page, 'Restore').click();
  await expect(page.getByText('added no trips')).toBeVisible();
  await restore(page, backup);
  await page.getByRole('checkbox', { name: /Lisbon 2025/ }).click();
  await button(page, 'Restore').click();
  await expect(page.getByText('Restored 1 trip, 1 expense and 2 photos.')).toBeVisible();
  await restore(page, backup);
  await expect(page.getByText('added no trips')).toBeVisible();
  expect(await whatIsKept(page)).toEqual(before);
});

test("another device's deletions are shown, and only what is picked happens", async ({ page, browser }) => {
  const first = await backedUpTrip(page);
  const before = await whatIsKept(page);

  const other = await (await browser.newContext({ baseURL: new URL(page.url()).origin })).newPage();
  await openSettings(other);
  await restore(other, first);
  await expect(other.getByText('Restored 1 trip')).toBeVisible();
  await button(other, 'Back').click();
  await openTrip(other);
  await expenseRow(other, 'Dinner').click();
  await button(other, /^Delete/).click();
  await other.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await button(other, 'Settings').click();
  const second = await download(other, 'Back up to a file');
  await other.context().close();

  await openSettings(page);
  await restore(page, second);
  const dinner = page.getByRole('checkbox', { name: /Dinner.*€30\.01.*With 2 photos/ });
  await expect(dinner).not.toBeChecked();
  await button(page, 'Restore').click();
  await expect(page.getByText('Kept 1 thing')).toBeVisible();
  expect(await whatIsKept(page)).toEqual(before);

  await openSettings(page);
  await restore(page, second);
  await dinner.click();
  await button(page, 'Restore and delete 1').click();
  await expect(page.getByText('Made 1 deletion.')).toBeVisible();
  expect((await download(page, 'Export all trips')).toString()).not.toContain('Dinner');
});
