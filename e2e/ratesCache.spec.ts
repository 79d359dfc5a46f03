import { expect, test } from '@playwright/test';
import { rowsOf, startRateServer } from '../test/support/rateServer';
import { RATES_ADDRESS } from './support/app';
import { addExpense, createTrip, expenseRow } from './support/ledger';

/** Runs in the page. Playwright's own routing would turn the browser's cache off. */
function redirect([provider, standIn]: string[]) {
  const [send, open] = [window.fetch, XMLHttpRequest.prototype.open];
  window.fetch = (input, init) =>
    input instanceof Request && input.url.startsWith(provider)
      ? send(new Request(input.url.replace(provider, standIn), input), init)
      : send(typeof input === 'string' ? input.replace(provider, standIn) : input, init);
  XMLHttpRequest.prototype.open = function (method, url, ...rest) {
    open.call(this, method, String(url).replace(provider, standIn), ...rest);
  };
}

test('the final rate is not the provisional answer out of the browser’s cache', async ({ page }) => {
  const server = await startRateServer();
  await page.addInitScript(redirect, [RATES_ADDRESS, server.address]);
  await page.clock.setFixedTime('2026-06-10T12:00:00Z');
  server.rowsFor = () => rowsOf('2026-06-09', { EUR: 0.5 });
  await createTrip(page);
  await addExpense(page, { item: 'Taxi', amount: '20', currency: 'USD' });
  await expect(expenseRow(page, 'Taxi')).toContainText('€10.00');

  server.rowsFor = (day) => rowsOf(day, { EUR: 0.6 });
  await page.clock.setFixedTime('2026-06-12T12:00:00Z');
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(expenseRow(page, 'Taxi')).toContainText('€12.00');
  await server.close();
});
