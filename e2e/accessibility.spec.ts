import { axeViolations, expect, test } from './support/app';
import { enlargeText, layoutFaults, restoreText, switchAppearance, untilStill } from './support/layout';
import { TOURS } from './support/tour';

test.use({ viewport: { width: 320, height: 640 }, colorScheme: 'dark' });
test.describe.configure({ timeout: 600_000 });

test.beforeEach(async ({ page }) => {
  await page.addInitScript(`localStorage.setItem('appearance', '"system"')`);
  await page.goto('/');
});

/** An appearance changes nothing but colours. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

async function inspect(page, stop) {
  await untilStill(page);
  // A card that is not in use leaves after a few seconds, which on a slow machine is before the last look.
  await page
    .getByTestId(/^(saved|reply)-card$/)
    .evaluateAll((cards) => cards.forEach((card) => card.dispatchEvent(new FocusEvent('focusin', { bubbles: true }))));
  expect.soft([...(await axeViolations(page)), ...(await layoutFaults(page))], `${stop}, dark`).toEqual([]);

  await switchAppearance(page, 'light');
  expect.soft(await axeViolations(page, COLOUR_RULES), `${stop}, light`).toEqual([]);
  await switchAppearance(page, 'dark');

  await enlargeText(page);
  expect.soft(await layoutFaults(page), `${stop}, text at 200%`).toEqual([]);
  await restoreText(page);
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: no axe violation, clipped text or small target at 320 px`, ({ page }) =>
    tour(page, (stop) => inspect(page, stop)));
}

test('on a wide window the app is a centred column', async ({ page }) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await page.reload();
  const { x, width } = await page.getByRole('button', { name: 'Calendar' }).locator('..').boundingBox();
  expect([x + width / 2, width < 560]).toEqual([700, true]);
});
