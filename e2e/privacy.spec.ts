import { expect } from './support/app';
import { button, createTrip, expenseRow, openTab } from './support/ledger';
import { addPeople } from './support/people';
import { addPhotosTo } from './support/photos';
import { test } from './support/rates';
import { makeBook, recordPrinting } from './support/sharing';
import { installSpeech, say } from './support/speech';

test.use({ serviceWorkers: 'allow', permissions: ['geolocation'], geolocation: { latitude: 38.71, longitude: -9.14 } });

test('from first launch to export, the only outside request is for a day’s rates', async ({
  page,
  context,
  baseURL,
  rateServer: _,
}) => {
  const outside = [];
  context.on('request', (request) => {
    const isOwn = request
      .url()
      .replace(/^blob:/, '')
      .startsWith(baseURL);
    if (!isOwn)
      outside.push(`${request.method()} ${request.url().replace(/\d{4}-\d\d-\d\d/, 'DAY')} ${request.postData()}`);
  });
  await installSpeech(page);
  await recordPrinting(page);

  await createTrip(page);
  await addPeople(page, ['Ana', 'Ben']);
  await openTab(page, 'Expenses');
  await say(page, 'lunch 15 euros card for everyone');
  await expect(expenseRow(page, 'Lunch')).toBeVisible();
  expect(outside).toEqual([]);

  await say(page, 'taxi 20 dollars cash');
  await expect(expenseRow(page, 'Taxi')).toContainText('€');
  await addPhotosTo(page, 'Taxi');
  await openTab(page, 'Map');
  await expect(button(page, 'Zoom in')).toBeVisible();
  await openTab(page, 'Budget');
  await openTab(page, 'People');
  await (await makeBook(page)).book.close();
  await button(page, 'Settings').click();
  for (const action of ['Export this trip', /^Back up to a file/]) {
    await Promise.all([page.waitForEvent('download'), button(page, action).click()]);
  }

  expect([...new Set(outside)]).toEqual(['GET https://api.frankfurter.dev/v2/rates?base=USD&date=DAY null']);
  expect(await page.evaluate('scriptedSpeech.started.every((start) => start.processLocally)')).toBe(true);
});
