import type { Page } from '@playwright/test';

const SETTLE_MS = 2000;

/** Keeps the screen for the guides when `npm run pictures` runs the test, and otherwise does nothing. */
export async function picture(page: Page, name: string) {
  if (!process.env.PICTURES) return;
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${process.env.PICTURES}/${name}.png` });
}
