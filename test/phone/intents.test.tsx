import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fill, press, save } from './ledger';
import { allowSpeech, launch, say } from './speech';
import { addPeople, openTab } from './team';

beforeEach(allowSpeech);

async function sayAndSee(sentence, text) {
  await say(sentence);
  await screen.findByText(text);
}

async function undo() {
  await press('Undo');
  await screen.findByText('Undone');
}

test('an expense is corrected, refunded, asked about and deleted by voice, each with its way back', async () => {
  await launch();
  await sayAndSee('jacket 80 euros card', 'Jacket');
  await sayAndSee('make that 90', '€80.00 → €90.00');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('€80.00 → €90.00. Changed · Jacket');
  await undo();
  await sayAndSee('returned the jacket, 30 euros back on the card', '−€30.00 · Jacket');
  await undo();
  await sayAndSee('don’t add 500 euros for dinner cash', 'Nothing saved');
  await sayAndSee('how much today', '€80.00 spent');
  await sayAndSee('delete the jacket', 'Delete this expense?');
  await press('Delete');
  await screen.findByText('No expenses yet');
});

test('cash and money handed over are recorded by voice, asked where they lack something, and undone', async () => {
  await launch();
  await addPeople('Ana\nBen');
  await openTab('Expenses');
  await sayAndSee('took out 200 euros, fee 3', '€200.00 withdrawn');
  await undo();
  await screen.findByText('No expenses yet');
  await say('Ben paid Ana back');
  await fill('Amount', '20');
  await save();
  await screen.findByText('€20.00 · Ben to Ana');
  await sayAndSee('Ana lent Ben 5 euros', '€5.00 · Ana to Ben');
  await undo();
  await sayAndSee('what does Ana owe', 'Ana · Owes €20.00');
  await press('Open');
  await waitFor(() => expect(screen.queryByTestId('reply-card')).toBeNull());
});
