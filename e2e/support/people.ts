import { expect, type Page } from '@playwright/test';
import { button, chooseCurrency, chooseDay, chooseOption, field, openTab } from './ledger';

const noSheet = (page: Page) => expect(page.getByRole('dialog')).toHaveCount(0);

/** A row of the People tab's table, by its name. It opens the person's statement. */
export const personRow = (page: Page, name: string) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }), visible: true });

/** From any tab of a trip. Ends on the People tab. */
export async function addPeople(page: Page, names: string[]) {
  await openTab(page, 'People');
  await button(page, 'Add person').click();
  await field(page, 'Name').fill(names.join('\n'));
  await field(page, 'Name').press('Enter');
  await expect(button(page, `Edit ${names.at(-1)}`)).toBeVisible();
  await button(page, 'Done').click();
}

/** On the People tab. Days are YYYY-MM-DD. */
export async function editPerson(page: Page, person: string, { name = '', isMe = false, first = '', last = '' }) {
  await button(page, `Edit ${person}`).click();
  if (name) await field(page, 'Name').fill(name);
  if (isMe) await page.getByRole('checkbox', { name: 'This is me' }).click();
  if (first) await chooseDay(page, 'First day', first);
  if (last) await chooseDay(page, 'Last day', last);
  await button(page, 'Save').click();
  await noSheet(page);
}

export const openHandovers = (page: Page) => button(page, /^Money handed over/).click();

export const openFund = (page: Page) => button(page, /Holds .* settles by/).click();

/** From the fund's screen or the trip's options. Leaves the form open. */
export async function chooseDues(page: Page, amount: string) {
  await button(page, /^Fund, dues and sender/).click();
  await button(page, 'By dues').click();
  await page.getByRole('textbox', { name: /^Dues each/ }).fill(amount);
}

export const openPlan = (page: Page) => button(page, /^Settle up/).click();

interface Handover {
  kind: 'Into the fund' | 'Gift to the fund' | 'Repayment' | 'Out of the fund';
  amount: string;
  currency?: string;
  /** Names, or "Everyone" for money into the fund. */
  from?: string[];
  to?: string;
}

/** On the screen that `openHandovers` opens. */
export async function recordMoney(page: Page, { kind, amount, currency, from = [], to }: Handover) {
  await button(page, 'Record money').click();
  await button(page, kind).click();
  await field(page, 'Amount').fill(amount);
  if (currency) await chooseCurrency(page, 'Currency', currency);
  for (const name of from) {
    if (kind === 'Repayment') await chooseOption(page, 'From', name);
    else await page.getByRole('checkbox', { name, exact: true }).click();
  }
  if (to) await chooseOption(page, 'To', to);
  await button(page, 'Save').click();
  await noSheet(page);
}
