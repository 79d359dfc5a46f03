import { expect, expectAccessible, test } from './support/app';
import { addExpense, button, chooseCurrency, createTrip, field, openTab } from './support/ledger';
import { goOffline } from './support/offline';

const cards = (page) => page.getByRole('button').filter({ hasText: /remaining|Over budget|Set budget/ });

async function setBudget(page, category, amount) {
  await cards(page).filter({ hasText: category }).click();
  await field(page, 'Amount').fill(amount);
  await button(page, 'Save').click();
}

test('check 8: a category over budget is listed first, in red', async ({ page }) => {
  await createTrip(page);
  await addExpense(page, { item: 'Dinner', amount: '60', category: 'Food' });
  await addExpense(page, { item: 'Tram', amount: '20', category: 'Transport' });
  await openTab(page, 'Budget');
  await setBudget(page, 'Transport', '100');
  await expect(cards(page).first()).toContainText(/Transport.*€80\.00/);
  await setBudget(page, 'Food', '50');
  await expect(cards(page).first()).toContainText(/Food.*€60\.00 of €50\.00.*−€10\.00.*Over budget/);
  await expect(cards(page).first().getByText('−€10.00')).toHaveCSS('color', 'rgb(255, 107, 134)');

  await cards(page).first().click();
  await button(page, 'No budget').click();
  await expect(cards(page).first()).toContainText('Transport');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('an unconverted expense is noted and spends no budget, with no connection', async ({ page }) => {
    await createTrip(page);
    await goOffline(page);
    await addExpense(page, { item: 'Dinner', amount: '60', currency: 'USD', category: 'Food' });
    await openTab(page, 'Budget');
    await setBudget(page, 'Food', '50');
    await expect(cards(page).first()).toContainText(/€0\.00 of €50\.00.*\+1 unconverted: 60\.00\sUSD/);
  });
});

test('a budget outlives a change of home currency with no rates, and comes back as typed', async ({ page }) => {
  async function changeHome(code, totalBudget) {
    await button(page, 'Trip options').click();
    await button(page, /^Name, dates and currency/).click();
    await chooseCurrency(page, 'Home currency', code);
    if (totalBudget) await field(page, 'Total budget').fill(totalBudget);
    await button(page, 'Save').click();
    await button(page, `Change to ${code}`).click();
  }
  await createTrip(page, { home: 'USD' });
  await openTab(page, 'Budget');
  await setBudget(page, 'Food', '60');
  await changeHome('EUR', '1500');
  await expect(button(page, 'Total budget, €1,500.00')).toBeVisible();
  await expect(button(page, /^Food/)).toContainText(/€0\.00 of 60\.00\sUSD.*Rate missing/);
  await expectAccessible(page);
  await changeHome('USD');
  await expect(button(page, /^Food/)).toContainText('$0.00 of $60.00');
  await button(page, 'Edit the total budget').click();
  await expect(page.getByText('It was set as €1,500.00.')).toBeVisible();
});
