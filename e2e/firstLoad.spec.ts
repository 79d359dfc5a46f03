import { expect, test } from './support/app';
import { addTrip, button, expenseRow } from './support/ledger';
import { installSpeech, say } from './support/speech';

const SCREENS = '**/screens-*.js';

test.use({ serviceWorkers: 'block' });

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
