import { expect, expectAccessible, test } from './support/app';
import { addExpense, button, createTrip, expenseRow, field, openTab, openTrip, saveExpense } from './support/ledger';
import { addExpenseAt, openPlace } from './support/photos';

const pins = (page) => page.getByRole('button', { name: /^Pin \d/ });
const pinNames = (page) => pins(page).evaluateAll((all) => all.map((pin) => pin.ariaLabel));
const yesterday = () => new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The ends of the route's legs, on the page. */
const routePoints = (page) =>
  page.getByTestId('route').evaluate((path) =>
    [...path.getAttribute('d').matchAll(/([-\d.]+),([-\d.]+)/g)].map(([, x, y]) => {
      const point = new DOMPoint(Number(x), Number(y)).matrixTransform(path.getScreenCTM());
      return { x: point.x, y: point.y };
    }),
  );

async function expectLineThroughPins(page) {
  const centres = await Promise.all((await pins(page).all()).map(centreOf));
  const ends = centres.slice(1).flatMap((centre, index) => [centres[index], centre]);
  expect(await routePoints(page)).toEqual(
    ends.map(({ x, y }) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) })),
  );
}

async function setPermission(page, setting) {
  const browser = await page.context().newCDPSession(page);
  const { targetInfo } = await browser.send('Target.getTargetInfo');
  const { browserContextId } = targetInfo;
  await browser.send('Browser.setPermission', { permission: { name: 'geolocation' }, setting, browserContextId });
}

test.use({ timezoneId: 'UTC' });

test('check 10: three located expenses are pins 1 to 3 in time order, joined by a line', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await createTrip(page);
  for (const [item, latitude, longitude] of [
    ['Lunch', 38.7107, -9.1421],
    ['Castle', 38.7139, -9.1335],
  ]) {
    await context.setGeolocation({ latitude, longitude });
    await addExpense(page, { item, amount: '10' });
    await expenseRow(page, item).click();
    await expect(button(page, `Location, ${latitude}, ${longitude}`)).toBeVisible();
    await button(page, 'Back').click();
  }
  await addExpenseAt(page, 'Hotel', '38.7223, -9.1393', yesterday());
  await addExpense(page, { item: 'Flight', amount: '90', day: yesterday() });

  await openTab(page, 'Map');
  await expect.poll(() => pinNames(page)).toEqual(['Pin 1: Hotel', 'Pin 2: Lunch', 'Pin 3: Castle']);
  await expectLineThroughPins(page);
  await expect(page.getByText('1 expense without location')).toBeVisible();
  await expect(page.getByText('permission')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Pin 2: Lunch').click();
  await expect(field(page, 'Item')).toHaveValue('Lunch');
});

test('with location denied there is a notice, and a place is set and cleared by hand', async ({ page }) => {
  await createTrip(page);
  await setPermission(page, 'denied');
  for (const item of ['Lunch', 'Taxi', 'Museum']) await addExpense(page, { item, amount: '10' });
  await openTab(page, 'Map');
  await expect(page.getByText('3 expenses without location')).toBeVisible();
  await expect(page.getByText('Location permission is off')).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'Expenses');
  await expenseRow(page, 'Taxi').click();
  await openPlace(page);
  await button(page, 'Use my position').click();
  await expect(page.getByRole('alert')).toContainText('not allowed');
  await field(page, 'Place name').fill('  Airport ');
  await field(page, 'Coordinates').fill('38,71');
  await button(page, 'Done').click();
  await expect(page.getByText('Enter a latitude')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('dialog').getByTestId('map').click();
  await expect(field(page, 'Coordinates')).toHaveValue(/^1[78]\.\d+, -?0/);
  await button(page, 'Done').click();
  await saveExpense(page);

  await openTab(page, 'Map');
  await expect(page.getByText('2 expenses without location')).toBeVisible();
  await button(page, 'Pin 1: Taxi').click();
  await button(page, 'Location, Airport').click();
  await button(page, 'Clear').click();
  await saveExpense(page);
  await expect(page.getByText('3 expenses without location')).toBeVisible();
});

test('allowing location from the banner places the expense just added', async ({ page, context }) => {
  await createTrip(page);
  await addExpense(page, { item: 'Lunch', amount: '15' });
  await expect(button(page, 'Allow location')).toBeVisible();
  await context.setGeolocation({ latitude: 38.71, longitude: -9.14 });
  await context.grantPermissions(['geolocation']);
  await button(page, 'Allow location').click();
  await expect(button(page, 'Allow location')).toHaveCount(0);
  await openTab(page, 'Map');
  await expect(button(page, 'Pin 1: Lunch')).toBeVisible();
});

test('a declined offer does not return', async ({ page }) => {
  await createTrip(page);
  await addExpense(page, { item: 'Lunch', amount: '15' });
  await button(page, 'No thanks').click();
  await page.reload();
  await openTrip(page);
  await addExpense(page, { item: 'Taxi', amount: '12' });
  await expect(button(page, 'No thanks')).toHaveCount(0);
});

test('pins at one spot can each be reached, however many', async ({ page, context }) => {
  await context.setGeolocation({ latitude: 38.71, longitude: -9.14 });
  await context.grantPermissions(['geolocation']);
  await createTrip(page);
  for (const number of [1, 2, 3]) await addExpense(page, { item: `Coffee ${number}`, amount: '1' });
  await openTab(page, 'Map');
  await expect(page.getByTestId('map').getByText('€1.00')).toHaveCount(3);
  for (const number of [1, 2, 3]) {
    await button(page, `Pin ${number}: Coffee ${number}`).click();
    await expect(field(page, 'Item')).toHaveValue(`Coffee ${number}`);
    await button(page, 'Back').click();
  }
  await openTab(page, 'Expenses');
  for (const number of [4, 5, 6, 7, 8]) await addExpense(page, { item: `Coffee ${number}`, amount: '1' });
  await openTab(page, 'Map');
  await expect(page.getByTestId('map').getByText('8 expenses')).toBeVisible();
  await button(page, 'Pin 1: Coffee 1, and 7 more here').click();
  await expectAccessible(page);
  await button(page, /^Pin 8: Coffee 8/).click();
  await expect(field(page, 'Item')).toHaveValue('Coffee 8');
});

test('a route across the date line goes the short way, and the map pans, zooms and fits', async ({ page }) => {
  await createTrip(page);
  await addExpenseAt(page, 'Suva', '18.1 S 178.4 E');
  await addExpenseAt(page, 'Apia', '-13.8, -171.8');
  await openTab(page, 'Map');
  const [suva, apia] = [button(page, 'Pin 1: Suva'), button(page, 'Pin 2: Apia')];
  const across = async () => (await centreOf(apia)).x - (await centreOf(suva)).x;
  const fitted = await across();
  expect(fitted).toBeGreaterThan(180);
  await expectLineThroughPins(page);
  await expect(page.getByRole('img', { name: 'Scale: 500 km' })).toBeVisible();

  const start = await centreOf(suva);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, start.y - 80, { steps: 8 });
  await page.mouse.up();
  expect((await centreOf(suva)).y).toBeLessThan(start.y - 50);
  await button(page, 'Zoom out').click();
  await expect.poll(across).toBeCloseTo(fitted / 2.5, 0);
  await button(page, 'Fit to view').click();
  await expect.poll(() => centreOf(suva)).toEqual(start);
  await page.mouse.move(195, start.y);
  await page.mouse.wheel(0, 240);
  await expect.poll(across).toBeCloseTo(fitted / 2, 0);
});
