import { expect, type Page } from '@playwright/test';
import { button, chooseCurrency, field } from './ledger';

export const cashTile = (page: Page) => button(page, /^Add cash$|^Cash, |ash left, /);

/** From the Expenses tab. */
export const openCash = (page: Page) => cashTile(page).click();

export async function saveSheet(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** On the Cash screen. It leaves the form unsaved. */
export async function fillWithdrawal(page: Page, amount: string, currency: string, fee = '') {
  await button(page, 'Record a withdrawal').click();
  await chooseCurrency(page, 'Currency', currency);
  await field(page, 'I withdrew').fill(amount);
  await field(page, `Fee, in ${currency}`).fill(fee);
}
