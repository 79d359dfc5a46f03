import { axeViolations, expect, test } from './support/app';
import { enlargeText, layoutFaults } from './support/layout';
import { launch, TOURS } from './support/tour';

test.use({ viewport: { width: 320, height: 640 } });
test.describe.configure({ timeout: 400_000 });

for (const [name, tour] of Object.entries(TOURS)) {
  for (const appearance of ['dark', 'light'] as const) {
    test(`${name}, ${appearance}: no axe violation, clipped text or small target at 320 px`, async ({ page }) => {
      await launch(page, appearance);
      await tour(page, async (stop) => {
        await page.waitForTimeout(300);
        expect.soft([...(await axeViolations(page)), ...(await layoutFaults(page))], stop).toEqual([]);
      });
    });
  }

  test(`${name}: nothing is clipped with text at 200%`, async ({ page }) => {
    await launch(page, 'dark');
    await tour(page, async (stop) => {
      await page.waitForTimeout(300);
      await enlargeText(page);
      expect.soft(await layoutFaults(page), stop).toEqual([]);
    });
  });
}

test('on a wide window the app is a centred column', async ({ page }) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await launch(page, 'dark');
  const { x, width } = await page.getByRole('button', { name: 'Calendar' }).locator('..').boundingBox();
  expect([x + width / 2, width < 560]).toEqual([700, true]);
});
