import { expect, test } from './support/app';
import { firstLoadSizes } from './support/firstLoad';
import { addTrip, button, expenseRow } from './support/ledger';
import { installSpeech, say } from './support/speech';

const SCREENS = '**/screens-*.js';

test('screens that did not download say so, and what was said at the picker is saved once they do', async ({
  page,
}) => {
  await installSpeech(page);
  await page.goto('/');
  await addTrip(page, {});
  await page.route(SCREENS, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await say(page, 'lunch 15 euros card');
  await expect(page.getByText('The app has not finished downloading.')).toBeVisible();

  await page.unroute(SCREENS);
  await button(page, 'Try again').click();
  await expect(expenseRow(page, 'Lunch')).toContainText('€15.00');
});

test('the list of trips needs under 600 kB of gzipped JavaScript', async ({ page }) => {
  const sizes = await firstLoadSizes(page);
  expect(sizes).toHaveLength(4);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(600_000);
});
