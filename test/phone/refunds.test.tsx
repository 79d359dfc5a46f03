import { fireEvent, screen } from '@testing-library/react-native';
import { addExpense, createTrip, fill, press, save } from './ledger';
import { renderApp } from './renderApp';

async function buyJacket() {
  await renderApp();
  await createTrip();
  await addExpense({ item: 'Jacket', amount: '80' });
}

test('a refund is recorded from its expense, after a question when it is more than was paid', async () => {
  await buyJacket();
  await press(/Jacket/);
  await press('Record a refund');
  await screen.findByText(/^Jacket cost €80\.00 on/);
  await fill('Amount', '85');
  await press('Save');
  await screen.findByText('Jacket cost €80.00, and its refund is €85.00.');
  await press('Save anyway');
  expect(await screen.findByRole('button', { name: /^Refunded/ })).toHaveTextContent(/−€85\.00/);
  await press('Back');
  expect((await screen.findAllByText('−€5.00'))[0]).toBeOnTheScreen();
});

test('a refund in a sentence is saved once its expense is picked', async () => {
  await buyJacket();
  if (!screen.queryByLabelText('Type a sentence')) await press('Use the keyboard');
  await fill('Type a sentence', 'refund 30 euros');
  fireEvent(screen.getByLabelText('Type a sentence'), 'submitEditing');
  await press(/€80\.00 on/);
  await save();
  expect(await screen.findByText('−€30.00')).toBeOnTheScreen();
  expect((await screen.findAllByText('€50.00'))[0]).toBeOnTheScreen();
});
