import { expect, expectAccessible, test } from './support/app';
import { passTime } from './support/clock';
import { untilStill } from './support/layout';
import { addExpense, button, createTrip, expenseRow, field } from './support/ledger';
import { hear, holdAndSpeak, installSpeech, say, talkButton } from './support/speech';

const sheet = (page) => page.getByRole('dialog');
const card = (page) => page.getByTestId('saved-card');
const emptyLedger = (page) => page.getByText('No expenses yet');

test.describe('with speech on the device', () => {
  test.use({ timezoneId: 'America/New_York' });
  test.beforeEach(async ({ page }) => {
    await installSpeech(page);
    await createTrip(page);
  });

  test('check 2', async ({ page }) => {
    await holdAndSpeak(page, 'lunch 15 euros card');
    await expect(page.getByText('lunch 15 euros card')).toBeVisible();
    await expectAccessible(page);
    await page.mouse.up();

    await expect(expenseRow(page, 'Lunch')).toContainText('€15.00');
    await expect(expenseRow(page, 'Lunch')).toContainText('Card');
    await expect(card(page)).toContainText('Food · Card');
    await expect(sheet(page)).toHaveCount(0);
    await expect(page.getByText('unconverted')).toHaveCount(0);
    expect(await page.evaluate('scriptedSpeech.started')).toEqual([
      { lang: 'en-US', processLocally: true, continuous: true },
    ]);
    await expectAccessible(page);
  });

  test('check 3', async ({ page }) => {
    await say(page, 'lunch 15 euros card');
    await say(page, 'taxi card');

    await expect(field(page, 'Amount')).toBeFocused();
    await expect(sheet(page).getByRole('textbox')).toHaveCount(1);
    await expect(sheet(page).getByRole('button')).toHaveText([/./, /./, 'EUR', 'Discard', 'Save']);
    await expectAccessible(page);
    await page.keyboard.type('12');
    await button(page, 'Save').dblclick();

    await expect(expenseRow(page, 'Taxi')).toHaveText([/€12\.00/]);
    await expect(sheet(page)).toHaveCount(0);
  });

  test('sixteen against sixty is one tap on a chip', async ({ page }) => {
    await holdAndSpeak(page, 'taxi');
    await hear(page, 'taxi 60 euros card', { isFinal: true, rivals: ['taxi 16 euros card'] });
    await page.mouse.up();
    await sheet(page).getByText('€16.00').click();
    await button(page, 'Save').click();
    await expect(expenseRow(page, 'Taxi')).toContainText('€16.00');
  });

  test('a short hold and a silent one save nothing', async ({ page }) => {
    await talkButton(page).click();
    await expect(page.getByText("Didn't catch that")).toBeVisible();

    await holdAndSpeak(page, '');
    await expect(page.getByText("Didn't catch that")).toBeHidden();
    await page.mouse.up();
    await expect(page.getByText("Didn't catch that")).toBeVisible();
    await expect(emptyLedger(page)).toBeVisible();
  });

  test('sliding off cancels, and sliding back does not', async ({ page }) => {
    await holdAndSpeak(page, 'lunch 15 euros card');
    await page.mouse.move(195, 300, { steps: 4 });
    await expect(page.getByText('Let go to cancel')).toBeVisible();
    await page.mouse.up();
    await expect(page.getByText('Cancelled')).toBeVisible();

    await holdAndSpeak(page, 'coffee 3 euros cash');
    await page.mouse.move(195, 300, { steps: 4 });
    const { x, y } = await talkButton(page).boundingBox();
    await page.mouse.move(x + 39, y + 39, { steps: 20 });
    await page.mouse.up();
    await expect(expenseRow(page, 'Coffee')).toBeVisible();
    await expect(expenseRow(page, 'Lunch')).toHaveCount(0);
  });

  for (const key of ['Enter', 'Space']) {
    test(`${key} starts and stops it, and the stretches of speech are joined`, async ({ page }) => {
      await talkButton(page).press(key);
      await hear(page, 'lunch', { isFinal: true });
      await hear(page, ' 15 euros', { isFinal: true });
      await hear(page, ' card');
      await expect(page.getByText('Tap again to finish')).toBeVisible();
      await passTime(page, 600);
      await page.keyboard.press(key);
      await expect(expenseRow(page, 'Lunch')).toContainText('€15.00');
    });
  }

  test('the card undoes a save, opens it, and follows the form too', async ({ page }) => {
    await say(page, 'lunch 15 euros card');
    await button(page, 'Undo').click();
    await expect(emptyLedger(page)).toBeVisible();

    await addExpense(page, { item: 'Stamps', amount: '2' });
    await button(page, 'Edit').click();
    await expect(field(page, 'Item')).toHaveValue('Stamps');
  });

  test('the card goes by itself unless it was touched', async ({ page }) => {
    await say(page, 'lunch 15 euros card');
    await expect(card(page)).toBeVisible();
    await passTime(page, 8000);
    await expect(card(page)).toHaveCount(0);

    await say(page, 'coffee 3 euros cash');
    await card(page).getByText('Coffee').click();
    await passTime(page, 8000);
    await untilStill(page);
    await expect(card(page)).toBeVisible();
  });

  test('a sentence can be typed, and one that is too long stays in the field', async ({ page }) => {
    await button(page, 'Use the keyboard').click();
    await expect(field(page, 'Type a sentence')).toBeFocused();
    const tooLong = 'lunch '.repeat(200);
    await field(page, 'Type a sentence').fill(tooLong);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText('1,000 characters at most');
    await expect(field(page, 'Type a sentence')).toHaveValue(tooLong);

    await field(page, 'Type a sentence').fill('  LUNCH 12,50 Euros card ');
    await field(page, 'Type a sentence').press('Enter');
    await expect(expenseRow(page, /^lunch$/i)).toContainText('€12.50');
    await expect(field(page, 'Type a sentence')).toHaveValue('');
  });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a finger holds it, and a tap does not leave it listening', async ({ page, context }) => {
    await installSpeech(page);
    await createTrip(page);
    await talkButton(page).tap();
    await expect(page.getByText("Didn't catch that")).toBeVisible();

    const { x, y } = await talkButton(page).boundingBox();
    const screen = await context.newCDPSession(page);
    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 39, y: y + 39 }] });
    await hear(page, 'lunch 15 euros card');
    await passTime(page, 1200);
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(expenseRow(page, 'Lunch')).toBeVisible();
    expect(await page.evaluate('scriptedSpeech.started.length')).toBe(2);
  });
});

test('a browser that cannot record leaves the typed sentence', async ({ page }) => {
  await installSpeech(page, { availability: 'unavailable' });
  await page.addInitScript('delete window.AudioWorkletNode');
  await createTrip(page);
  await talkButton(page).click({ delay: 600 });
  await expect(sheet(page)).toContainText('will not send your voice to a server');
  await expectAccessible(page);
  await button(page, 'Type instead').click();
  await expect(field(page, 'Type a sentence')).toBeFocused();
  expect(await page.evaluate('scriptedSpeech.started')).toEqual([]);
});

test('a denied microphone is explained', async ({ page }) => {
  await installSpeech(page, { error: 'not-allowed' });
  await createTrip(page);
  await talkButton(page).click({ delay: 600 });
  await expect(sheet(page)).toContainText('Allow the microphone');
});

test('talking goes on when the meter’s microphone never opens', async ({ page }) => {
  await installSpeech(page);
  await page.addInitScript('navigator.mediaDevices.getUserMedia = () => new Promise(() => {})');
  await createTrip(page);
  await say(page, 'lunch 15 euros card');
  await expect(expenseRow(page, 'Lunch')).toBeVisible();
});

test('the meter follows the sound, and lets the microphone go afterwards', async ({ page }) => {
  await installSpeech(page);
  await page.addInitScript(`navigator.mediaDevices.getUserMedia = async () => {
    const audio = new AudioContext();
    const tone = audio.createOscillator();
    const { stream } = tone.connect(audio.createMediaStreamDestination());
    tone.start();
    return (window.microphone = stream);
  }`);
  await createTrip(page);
  await holdAndSpeak(page, 'lunch 15 euros card');
  const middleBar = page.getByTestId('level-meter').locator('div').nth(11);
  await expect.poll(async () => (await middleBar.boundingBox()).height).toBeGreaterThan(30);
  await page.mouse.up();
  await expect.poll(() => page.evaluate('microphone.active')).toBe(false);
});
