import { expect, test } from './support/app';
import { logTwoDays, startTenDays } from './support/days';
import { button, createTrip, expenseRow, field, fillExpense, openTab, saveExpense } from './support/ledger';

test.use({ timezoneId: 'Europe/Lisbon' });

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).last();

test('a total budget gives an allowance and a forecast, and each figure leads to its expenses', async ({ page }) => {
  const tile = (label) => shown(page, label).locator('..');
  async function expectListed(name, summary) {
    await openTab(page, 'Budget');
    await button(page, name).click();
    await expect(shown(page, summary)).toBeVisible();
  }
  await startTenDays(page);
  await logTwoDays(page);
  await expenseRow(page, 'Hotel').click();
  await expect(page.getByText('€100.00 a day, 1 – 3 Jun 2026')).toBeVisible();
  await button(page, 'Country, Unknown').click();
  await field(page, 'Search countries').fill(' SPAIN');
  await button(page, 'Spain').click();
  await saveExpense(page);

  await openTab(page, 'Budget');
  await expect(tile('Daily average')).toContainText('€140.00');
  await expect(shown(page, 'Forecast')).toHaveCount(0);
  await button(page, 'Set an end date').click();
  await button(page, '10 Jun 2026').click();
  await expect(tile('Daily allowance')).toContainText('€138.89');
  await expect(tile('Left today')).toContainText('€8.89');
  await expect(tile('Forecast')).toContainText('€2,000.00on budget');
  const bars = page.getByRole('img', { name: /^A bar a day/ });
  await expect(bars).toHaveAccessibleName(/The most is €150\.00, on 1 Jun 2026\. 1 day above the allowance\./);

  await expectListed(/^Today €130\.00 €8\.89 left of/, '€130.00 counts here. The rest is spread over other days.');
  await expect(shown(page, '2 expenses · €330.00')).toBeVisible();
  await openTab(page, 'Budget');
  await bars.click({ position: { x: 10, y: 80 } });
  await expectListed(/^Yesterday €150\.00 €10\.00 above/, '2 expenses · €350.00');
  await expectListed(/^Prepaid €/, '1 expense · €600.00');
  await expectListed(/^Spain €/, '1 expense · €300.00');
  await expectListed(/^Portugal €/, '1 expense · €30.00');
  await expectListed(/^Card €/, '2 expenses · €900.00');
  await expectListed('2 expenses in Food', '2 expenses · €80.00');
  await expectListed('1 expense in Lodging', '1 expense · €300.00');
  await expect(button(page, 'Lodging')).toBeInViewport({ ratio: 1 });

  await button(page, 'Back').click();
  await button(page, /^Calendar/).click();
  await expect(button(page, '10 Jun 2026')).toHaveAccessibleDescription('Iberia');
  await expect(button(page, '11 Jun 2026')).toHaveAccessibleDescription('');
});

test('an amount takes a sum from the plus key, and is grouped only at rest', async ({ page }) => {
  const amount = field(page, 'Amount');
  await createTrip(page);
  await fillExpense(page, { item: 'Ferry', amount: '1200,5' });
  await button(page, 'Plus').click();
  await page.keyboard.type('10.75');
  await amount.blur();
  await expect(amount).toHaveValue('1,211.25');
  await amount.click();
  await page.keyboard.type('+1');
  await expect(amount).toHaveValue('1200,5+10.75+1');

  await field(page, 'Item').press('Tab');
  await page.keyboard.type('2500');
  await amount.blur();
  await expect(amount).toHaveValue('2,500');
  await amount.fill('30.5+10.75');
  await saveExpense(page);
  await expect(expenseRow(page, 'Ferry')).toContainText('€41.25');
});
