import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { expect, expectAccessible } from './support/app';
import {
  addExpense,
  addTrip,
  button,
  createTrip,
  expenseRow,
  field,
  openTab,
  openTrip,
  saveExpense,
} from './support/ledger';
import { addPeople, editPerson, personRow } from './support/people';
import { addPhotosTo, chooseFiles } from './support/photos';
import { routeRates, test } from './support/rates';
import { installSpeech, say } from './support/speech';

async function openSharing(page: Page) {
  await button(page, 'Trip options').click();
  await button(page, 'Share this trip').click();
}

async function share(page: Page) {
  await openSharing(page);
  const downloading = page.waitForEvent('download');
  await button(page, 'Send the file').click();
  return readFileSync(await (await downloading).path());
}

const open = (page: Page, buttonName: string, buffer: Buffer) =>
  chooseFiles(page, buttonName, [{ name: 'trip.zip', mimeType: 'application/zip', buffer }]);

async function expectOutcome(page: Page, text: string) {
  await expect(page.getByRole('dialog')).toContainText(text);
  await button(page, 'Done').click();
}

async function send(from: Page, to: Page) {
  const file = await share(from);
  await openSharing(to);
  await open(to, 'Open their file', file);
}

test('two browsers swap one trip both ways, twice, and agree, each user as themselves', async ({
  page: ana,
  browser,
  rateServer,
}) => {
  await createTrip(ana, { name: 'Honeymoon' });
  await addExpense(ana, { item: 'Champagne', amount: '80' });
  await ana.goto('/');
  await addTrip(ana, { name: 'Antigua' });
  await openTrip(ana, 'Antigua');
  await addPeople(ana, ['Ana', 'Ben']);
  await editPerson(ana, 'Ana', { isMe: true });
  await openTab(ana, 'Expenses');
  await say(ana, 'hotel 300 euros card for everyone with my own money');
  await addPhotosTo(ana, 'Hotel');
  await say(ana, 'taxi 20 euros card for everyone with my own money');
  await expect(expenseRow(ana, 'Taxi')).toBeVisible();
  const first = await share(ana);
  const text = Object.entries(unzipSync(first))
    .map(([name, bytes]) => (name.endsWith('.snapshot') ? gunzipSync(bytes) : name))
    .join();
  expect([/Hotel/.test(text), /Honeymoon|Champagne/.test(text)]).toEqual([true, false]);

  const context = await browser.newContext();
  await installSpeech(context);
  await routeRates(context, rateServer);
  const ben = await context.newPage();
  await ben.goto('/');
  await open(ben, 'Open a shared trip', first.subarray(0, -50));
  await expectOutcome(ben, 'damaged or incomplete');
  await open(ben, 'Open a shared trip', first);
  await expect(ben.getByRole('heading', { name: 'Which one are you?' })).toBeVisible();
  await expectAccessible(ben);
  await button(ben, 'Ben').click();
  await expectOutcome(ben, 'Added “Antigua”, with 2 expenses and 1 photo.');
  await openTrip(ben, 'Antigua');
  await say(ben, 'dinner 100 dollars card for everyone with my own money');
  await expect(expenseRow(ben, 'Dinner')).toContainText('€89.06');
  await expenseRow(ben, 'Hotel').click();
  await field(ben, 'Amount').fill('320');
  await saveExpense(ben);
  await say(ana, 'museum 30 euros card for everyone with my own money');

  await send(ben, ana);
  await expect(ana.getByRole('checkbox', { name: /Hotel.*€300\.00 → €320\.00/ })).toBeChecked();
  await button(ana, 'Merge').click();
  await expectOutcome(ana, 'Added 1 expense to “Antigua”. Made 1 change.');
  await expenseRow(ana, 'Taxi').click();
  await button(ana, 'Delete expense').click();
  await button(ana, 'Delete').click();
  await say(ben, 'lunch 10 euros card for everyone with my own money');

  await send(ana, ben);
  await button(ben, 'Merge and delete 1').click();
  await expectOutcome(ben, 'Added 1 expense to “Antigua”. Made 1 deletion.');
  const last = await share(ben);
  await button(ana, 'Settings').click();
  await open(ana, 'Restore from a file', last);
  await expect(ana.getByText('Added 1 expense to “Antigua”.')).toBeVisible();
  await button(ana, 'Back').click();

  // Ana paid 320 + 30 and Ben 89.06 + 10, so each share is 224.53.
  for (const page of [ana, ben]) {
    await openTab(page, 'People');
    await expect(personRow(page, 'Ana')).toContainText('€224.53');
    await expect(personRow(page, 'Ben')).toContainText(/Owes\s*€125\.47/);
  }
  await context.close();
});
