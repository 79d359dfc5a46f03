import { expect, type Page } from '@playwright/test';
import { button, field, openTab } from './ledger';

export const TWELVE = 'Ana Ben Chloe David Esther Felix Grace Hannah Isaac Jisoo Kofi Lena'.split(' ');

export const sharer = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

/** Pastes the names into the People tab, and stays there. */
export async function addTeam(page: Page, names: string[]) {
  await openTab(page, 'People');
  await button(page, 'Add person').click();
  await field(page, 'Name').fill(names.join('\n'));
  await field(page, 'Name').press('Enter');
  await expect(button(page, `Edit ${names.at(-1)}`)).toBeVisible();
  await button(page, 'Done').click();
}

/** A person's row on the People tab. */
export const shareRow = (page: Page, name: string) =>
  page
    .getByRole('button', { name: new RegExp(`^${name}\\b.*\\d`) })
    .filter({ has: page.getByText(name, { exact: true }) });

/** Puts a recorder in the print dialog's place. Call it before the page loads. */
export const recordPrinting = (page: Page) =>
  page.addInitScript(
    'window.print = () => (top.printed = { name: top.document.title, html: "<!doctype html>" + document.documentElement.outerHTML })',
  );

/** From the People tab: makes the book, and opens what was sent to the printer in a page of its own. */
export async function makeBook(page: Page) {
  await page.evaluate('window.printed = null');
  await button(page, 'Make the book').click();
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
