import { expect, test } from './support/app';
import { button, createTrip, expenseRow, field, fillExpense, openTab, openTrip, saveExpense } from './support/ledger';
import { untilStored } from './support/offline';
import { addPeople } from './support/people';
import { startTyping } from './support/speech';

const sentenceField = (page) => field(page, 'Type a sentence');

async function enter(page, sentence: string) {
  await page.keyboard.insertText(sentence);
  await page.keyboard.press('Enter');
}

/** The rows' items in the document's order, and from the top of the list down. */
const rowOrders = (page) =>
  page.getByText(/^Coffee [A-Z]+$/i).evaluateAll((items) => {
    const rows = items.map((item) => ({ text: item.textContent, top: item.getBoundingClientRect().top }));
    const read = rows.map(({ text }) => text);
    return { read, seen: rows.sort((a, b) => a.top - b.top).map(({ text }) => text) };
  });

test.beforeEach(({ page }) => createTrip(page));

test('sentences are typed one after another, also while the last is being saved', async ({ page }) => {
  await addPeople(page, ['Ana', 'Ben']);
  await openTab(page, 'Expenses');
  await startTyping(page);
  // Holds back every call to SQLite, so that the first save is sure to be under way.
  await page.evaluate(`{
    const post = Worker.prototype.postMessage, held = [];
    Worker.prototype.postMessage = function (...args) { held.push(() => post.apply(this, args)); };
    window.letGo = () => { Worker.prototype.postMessage = post; held.forEach((send) => send()); };
  }`);
  await enter(page, 'lunch 15 euros card');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await enter(page, 'taxi 12 euros cash');
  await expect(sentenceField(page)).toHaveValue('');
  await page.evaluate('letGo()');
  await expect(expenseRow(page, 'Taxi')).toHaveCount(1);
  await expect(expenseRow(page, 'Lunch')).toHaveCount(1);
  await expect(page.getByTestId('saved-card')).toBeVisible();
  await expect(sentenceField(page)).toBeFocused();
});

test('an item that shows nothing is asked for', async ({ page }) => {
  await fillExpense(page, { item: '\u200b', amount: '5' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Say what it was for.');
});

test('rows are read in the order in which they stand, after new ones and after scrolling', async ({ page }) => {
  const items = [...'BDFGHJKLNPRTVZ'].flatMap((letter) => [`Coffee ${letter}ozo`, `Coffee ${letter}uzu`]);
  await startTyping(page);
  for (const item of items) {
    await enter(page, `${item} 3 euros cash`);
    await expect(expenseRow(page, item)).toBeVisible();
  }
  expect((await rowOrders(page)).read.slice(0, 8)).toEqual(items.slice(-8).reverse());

  await expenseRow(page, items.at(-1)).focus();
  for (const item of items.slice(0, -1).reverse()) {
    await expect(expenseRow(page, item)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(expenseRow(page, item)).toBeFocused();
  }
  const { read, seen } = await rowOrders(page);
  expect(read).toEqual(seen);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('full storage is explained, and the entry is saved once there is room', async ({ page, context, baseURL }) => {
    await untilStored(page);
    const session = await context.newCDPSession(page);
    const limitStorage = (quotaSize?: number) =>
      session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
    await limitStorage(1);
    // A file that is already open keeps the room that it had been given.
    await page.reload();
    await openTrip(page);
    await fillExpense(page, { item: 'Lunch', amount: '15' });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText(/still here\. This device’s storage (is|may be) full\./);

    await limitStorage();
    await saveExpense(page);
    await page.reload();
    await openTrip(page);
    await expect(expenseRow(page, 'Lunch')).toHaveCount(1);
  });
});
