import { expect, expectAccessible, test } from './support/app';
import { button, createTrip, expenseRow, field, openTab } from './support/ledger';
import { addPeople, editPerson } from './support/people';
import { say } from './support/speech';

const reply = (page) => page.getByTestId('reply-card');

async function sayAndSee(page, sentence, text) {
  await say(page, sentence);
  await expect(reply(page)).toContainText(text);
}

test.beforeEach(({ page }) => createTrip(page));

test('an expense is corrected, refunded and deleted by voice, each with its way back', async ({ page }) => {
  await say(page, 'jacket 80 euros card');
  await sayAndSee(page, 'make that 90', '€80.00 → €90.00');
  await expect(expenseRow(page, 'Jacket')).toContainText('€90.00');
  await expectAccessible(page);
  await say(page, 'undo');
  await expect(expenseRow(page, 'Jacket')).toContainText('€80.00');
  await sayAndSee(page, 'actually that was cash', 'Card → Cash');
  await button(page, 'Undo').click();
  await expect(expenseRow(page, 'Jacket')).toContainText('Card');

  await say(page, 'returned the jacket, 30 euros back on the card');
  await expect(page.getByTestId('saved-card')).toContainText('−€30.00 · Jacket');
  await button(page, 'Undo').click();
  await expect(expenseRow(page, 'Jacket')).toHaveCount(1);

  await say(page, 'delete the jacket');
  await expect(page.getByText('Jacket, €80.00, and its photos will be gone for good.')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByText('No expenses yet')).toBeVisible();
});

test('a withdrawal and money handed over are no spending, and are undone', async ({ page }) => {
  await addPeople(page, ['Sam', 'Ben']);
  await editPerson(page, 'Sam', { isMe: true });
  await openTab(page, 'Expenses');
  await sayAndSee(page, 'withdrew 300 euros, fee 4', '€300.00 withdrawn');
  await button(page, 'Undo').click();
  await sayAndSee(page, 'took out 200 euros, fee 3', '€3.00 fee on Card');
  await sayAndSee(page, 'I lent Ben 50', '€50.00 · Sam to Ben');
  await sayAndSee(page, 'Ben paid me back 20', '€20.00 · Ben to Sam');
  await button(page, 'Undo').click();
  await sayAndSee(page, 'what does Ben owe', 'Ben · Owes €50.00');
  await sayAndSee(page, 'how much have we spent', '€3.00 spent');
  await sayAndSee(page, 'how much cash do I have', 'My cash: €150.00');
  await button(page, 'Open').click();
  await expect(page.getByRole('heading', { name: 'Cash', exact: true })).toBeVisible();
});

test('a denial writes nothing until Log it anyway, whose summary opens the full form', async ({ page }) => {
  await sayAndSee(page, 'almost bought a jacket for 80 euros card', 'Nothing saved');
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await button(page, 'Log it anyway').click();
  await button(page, 'Open the full form').click();
  await expect(field(page, 'Amount')).toHaveValue('80');
  await field(page, 'Item').fill('Raincoat');
  await button(page, 'Save').click();
  await expect(expenseRow(page, 'Raincoat')).toContainText('€80.00');
  await expect(button(page, /to finish/)).toHaveCount(0);
});
