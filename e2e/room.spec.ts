import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/app';
import { addTrip, button, createTrip, expenseRow, field, openTab, openTrip } from './support/ledger';
import { say, talkButton } from './support/speech';

const lead = (page: Page) => page.getByTestId('lead-figure');
const card = (page: Page) => page.getByTestId('saved-card');

/** How many of these have nothing over their top or bottom edge. */
const inTheClear = (elements: Locator) =>
  elements.evaluateAll(
    (all) =>
      all.filter((element) => {
        const { x, width, top, bottom } = element.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) => element.contains(document.elementFromPoint(x + width / 2, y)));
      }).length,
  );

const expectWholeRows = (page: Page, count: number) =>
  expect
    .poll(() => inTheClear(page.getByRole('button').filter({ has: page.getByRole('img') })))
    .toBeGreaterThanOrEqual(count);

async function expectAbove(upper: Locator, lower: Locator) {
  const [{ y, height }, below] = [await upper.boundingBox(), await lower.boundingBox()];
  expect(y + height).toBeLessThanOrEqual(below.y);
}

/** A card that has been touched stays up. */
async function sayAndKeepCard(page: Page, sentence: string) {
  await say(page, sentence);
  await card(page)
    .getByText(/^Saved/)
    .click();
}

for (const [device, insets] of Object.entries({ 'a browser': {}, 'an iPhone’s safe area': { top: 47, bottom: 34 } })) {
  test(`in ${device}, a team sees six rows at rest and three under the saved card`, async ({ page, context }) => {
    await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto('/');
    await button(page, 'Look around a sample').click();
    await openTrip(page, 'Sample:');
    await expect(lead(page)).toContainText(/Left today.*GTQ.*\$/);
    await expectWholeRows(page, 6);

    await sayAndKeepCard(page, 'lunch 12 euros card');
    await expect(page.getByText('+1 unconverted: €12.00')).toBeVisible();
    await expectWholeRows(page, 3);
    await expectAbove(expenseRow(page, 'Lunch'), card(page));

    await button(page, 'Undo').click();
    await expectAbove(page.getByRole('alert').filter({ hasText: 'Undone' }), lead(page));
  });
}

test('a back-dated row comes clear of the card, and the figure folds but stays', async ({ page }) => {
  await createTrip(page);
  for (const item of ['lunch', 'taxi', 'dinner', 'museum', 'train', 'pizza', 'breakfast']) {
    await say(page, `${item} 12 euros card`);
    await button(page, 'Dismiss').click();
  }
  await expectWholeRows(page, 6);
  const figure = lead(page).getByText('€');
  const { height } = await figure.boundingBox();

  await sayAndKeepCard(page, 'hotel yesterday 100 euros card');
  await expect.poll(() => inTheClear(expenseRow(page, 'Hotel'))).toBe(1);
  await expect(figure).toHaveText('€184.00');
  await expect.poll(async () => (await figure.boundingBox()).height).toBeLessThan(height * 0.6);
  expect(await inTheClear(figure)).toBe(1);
});

test('the picker’s button logs once to the trip in progress, and the link only opens it', async ({ page }) => {
  await page.goto('/?talk');
  await expect(page.getByText('No trip is in progress today.')).toBeVisible();
  await addTrip(page, { name: 'Rome', start: '2025-05-01', end: '2025-05-09' });
  await expect(talkButton(page)).toHaveCount(0);
  await addTrip(page);

  await say(page, 'lunch 15 euros card');
  await expect(card(page)).toContainText('€15.00 · Lunch');
  await openTab(page, 'Budget');
  await openTab(page, 'Expenses');
  await button(page, 'Back').click();
  await say(page, 'taxi card');
  await field(page, 'Amount').fill('12');
  await button(page, 'Save').click();
  await expect(lead(page)).toContainText('€27.00');

  await page.goto('/?talk&text=coffee+3+euros+cash');
  await expect(page.getByRole('heading', { name: 'Lisbon 2025' })).toBeVisible();
  await expect(lead(page)).toContainText('€27.00');
  expect(await page.evaluate('scriptedSpeech.started')).toEqual([]);
  await page.reload();
  await expect(page.getByText('2 expenses · EUR')).toBeVisible();
});
