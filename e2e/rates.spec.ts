import { expect, expectAccessible } from './support/app';
import { addExpense, button, createTrip, expenseRow, field, fillExpense, saveExpense } from './support/ledger';
import { test } from './support/rates';

const TAXI = { item: 'Taxi', amount: '20', currency: 'USD' };

test.use({ timezoneId: 'America/Los_Angeles' });

// The evening of 3 July there, and already the 4th in UTC.
test.beforeEach(({ page }) => page.clock.setSystemTime('2026-07-04T00:31:00Z'));

test('check 4: a foreign expense shows its converted amount, from the cached rate of its day', async ({
  page,
  context,
  rateServer,
}) => {
  await createTrip(page);
  await addExpense(page, TAXI);
  await expect(expenseRow(page, 'Taxi')).toContainText(/20\.00\sUSD/);
  await expect(expenseRow(page, 'Taxi')).toContainText('€17.81');

  await context.setOffline(true);
  await fillExpense(page, { item: 'Motorbike', amount: '10,000,000', currency: 'VND' });
  await expect(page.getByText('€344.82')).toBeVisible();
  await saveExpense(page);
  await expenseRow(page, 'Motorbike').click();
  await expect(page.getByText('1 EUR = 29,001 VND')).toBeVisible();
  await expect(page.getByText('Rate of 3 Jul 2026, from Frankfurter')).toBeVisible();
  await expectAccessible(page);
  expect(rateServer.requests).toEqual(['/v2/rates?base=USD&date=2026-07-03']);
});

test('check 5: offline the rate is missing, and going online clears the badge', async ({
  page,
  context,
  rateServer,
}) => {
  await createTrip(page);
  await context.setOffline(true);
  await addExpense(page, TAXI);
  await expect(expenseRow(page, 'Taxi')).toContainText('Rate missing');
  await expect(page.getByText(/^\+1 unconverted: 20\.00\sUSD$/).first()).toBeVisible();
  await expectAccessible(page);

  // Run through the timer's early rounds, so that only the reconnection can explain what follows.
  for (let round = 0; round < 5; round++) {
    await page.clock.fastForward('11:00');
    await page.waitForTimeout(200);
  }
  await context.setOffline(false);
  await expect(expenseRow(page, 'Taxi')).toContainText('€17.81');
  await expect(expenseRow(page, 'Taxi')).not.toContainText('Rate missing');
  await expect(page.getByText('unconverted')).toHaveCount(0);
  expect(rateServer.daysAsked()).toEqual(['2026-07-03']);
});

test('an expense left waiting by a closed app is converted at the next start', async ({ page, rateServer }) => {
  rateServer.behaviour = 'hang';
  await createTrip(page);
  await addExpense(page, TAXI);
  await expect(expenseRow(page, 'Taxi')).toContainText('Getting rate');
  rateServer.behaviour = 'answer';
  await page.reload();
  await expect(page.getByText('€17.81').first()).toBeVisible();
});

test('a currency that the provider lacks says so, and "Retry rate" asks again', async ({ page, rateServer }) => {
  const { rowsFor } = rateServer;
  rateServer.rowsFor = (date) => [{ date, base: 'USD', quote: 'JPY', rate: 158.08 }];
  await createTrip(page);
  await addExpense(page, { ...TAXI, day: '2026-07-01' });
  await expenseRow(page, 'Taxi').click();
  await expect(page.getByText('No such rate is published')).toBeVisible();
  rateServer.rowsFor = rowsFor;
  await button(page, 'Retry rate').click();
  await expect(page.getByText('1 EUR = 1.1229 USD')).toBeVisible();
  await expect(button(page, 'Retry rate')).toHaveCount(0);
});

test('an estimate is marked, stays out of the total and fills in an own rate', async ({
  page,
  context,
  rateServer,
}) => {
  await createTrip(page);
  await addExpense(page, { ...TAXI, day: '2026-07-01' });
  await expect(expenseRow(page, 'Taxi')).toContainText('€17.81');
  // Its estimate is the same figure, so that alone does not show that its rate has come.
  await expect(page.getByTestId('lead-figure')).toContainText('€17.81');
  await context.setOffline(true);
  await addExpense(page, { item: 'Boat', amount: '100', currency: 'USD', day: '2026-07-02' });
  await expect(expenseRow(page, 'Boat')).toContainText(/≈\s€89\.06/);

  await addExpense(page, { item: 'Noodles', amount: '45', currency: 'MOP' });
  await expect(page.getByText('+2 unconverted').filter({ visible: true })).toBeVisible();

  await button(page, 'Use own rate').click();
  await page.getByRole('button', { name: 'US Dollar' }).click();
  await expect(field(page, 'USD for 1 EUR')).toHaveValue('1.1229');
  await field(page, 'USD for 1 EUR').fill(' 1,25 ');
  await expectAccessible(page);
  await button(page, 'Use this rate').click();
  await expect(page.getByText('€97.81').first()).toBeVisible();
  await button(page, 'Take back').click();
  await expect(expenseRow(page, 'Boat')).toContainText('Rate missing');
  expect(rateServer.daysAsked()).not.toContain('2026-07-02');
});

test('the fields stay where they are while the conversion comes in', async ({ page, rateServer }) => {
  rateServer.behaviour = 'fail';
  await page.setViewportSize({ width: 320, height: 844 });
  await createTrip(page);
  await fillExpense(page, { ...TAXI, amount: '' });
  const place = async () => (await button(page, /^Category,/).boundingBox()).y;
  const before = await place();
  await field(page, 'Amount').fill('20');
  await expect(page.getByText('The rate service failed')).toBeVisible();
  expect(await place()).toBe(before);
  rateServer.behaviour = 'answer';
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByText('€17.81')).toBeVisible();
  expect(await place()).toBe(before);
});
