import type { Page } from '@playwright/test';
import { button } from './ledger';

export const TWELVE = 'Ana Ben Chloe David Esther Felix Grace Hannah Isaac Jisoo Kofi Lena'.split(' ');

export const sharer = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

/** Puts a recorder in the print dialog's place. Call it before the page loads. */
export const recordPrinting = (page: Page) =>
  page.addInitScript(
    'window.print = () => (top.printed = { name: top.document.title, html: "<!doctype html>" + document.documentElement.outerHTML })',
  );

/** From the People tab: makes the book, and opens what was sent to the printer in a page of its own. */
export async function makeBook(page: Page, receipts: string | RegExp = /^With \d/) {
  await page.evaluate('window.printed = null');
  await button(page, 'Make the book').click();
  await page.waitForFunction('window.printed || document.querySelector("[role=dialog]")');
  if (await page.getByRole('dialog').isVisible()) await button(page, receipts).click();
  await page.waitForFunction('window.printed');
  const { name, html } = await page.evaluate<{ name: string; html: string }>('window.printed');
  const book = await page.context().newPage();
  await book.setViewportSize({ width: 700, height: 990 });
  await book.setContent(html);
  const section = (title: string) => book.getByRole('region', { name: title, exact: true });
  /** The section's body rows, each as its cells' text. */
  const rows = (title: string) =>
    section(title)
      .locator('tbody tr')
      .evaluateAll((all) => all.map((row) => [...row.cells].map((cell) => cell.innerText.replace(/\s+/g, ' '))));
  return { name, book, section, rows };
}
