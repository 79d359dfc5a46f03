import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addExpense, createTrip, fill, press, save } from './ledger';
import { renderApp } from './renderApp';
import { addPeople, openTab } from './team';

beforeEach(async () => {
  await renderApp();
  await createTrip();
  await addPeople('Ana, Ben, Cy');
  await openTab('Expenses');
});

test('the form splits by exact parts, typed on a decimal keypad', async () => {
  await press('Add expense');
  await fill('Item', 'Dinner');
  await fill('Amount', '50');
  await press('Everyone');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Cy', checked: true }));
  await press(/^Split,/);
  await press(/^Exact parts/);
  await fill('Ana’s part', '20,50');
  expect(screen.getByLabelText('Ana’s part').props.inputMode).toBe('decimal');
  await screen.findByText('€29.50 left to assign');
  await press('Divide the rest equally');
  await save();
  await screen.findByText('Ana, Ben · uneven');
  await openTab('People');
  await screen.findByText('€29.50');
});

test('a selection takes its sharers once the sheet has closed, and Undo takes them back', async () => {
  await addExpense({ item: 'Bus', amount: '12' });
  await press('Dismiss');
  await press('Select');
  await press('Select all');
  await press('Set sharers');
  await press(/^Everyone/);
  await screen.findByText('Sharers set for 1 expense');
  await waitFor(() => expect(screen.getByRole('button', { name: /^Bus/ })).toHaveTextContent(/Everyone/));
  await press('Undo');
  await waitFor(() => expect(screen.getByRole('button', { name: /^Bus/ })).toHaveTextContent(/Unassigned/));
});
