import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createTrip, fill, press, save } from './ledger';
import { renderApp } from './renderApp';
import { addPeople, openTab } from './team';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const checkbox = (name) => screen.findByRole('checkbox', { name });

test('dues are set, paid and settled, a personal expense stays marked, and the second CSV is shared', async () => {
  await renderApp();
  await createTrip();
  await addPeople('Ana, Ben');
  await openTab('Expenses');
  await press('Add expense');
  await fill('Item', 'Outing');
  await fill('Amount', '40');
  await press(/^Paid by,/);
  await press(/^Team fund/);
  await save();

  await openTab('People');
  await press(/^Team fund/);
  await press(/Fund, dues and sender/);
  await press('By dues');
  await press('Save');
  await screen.findByText('Enter an amount.');
  await fill('Dues each, in EUR', '600');
  await save();
  await press(/^Ana/);
  await save();
  await press('Back');
  await screen.findByText('Dues: 1 of 2 paid. Not yet: Ben.');
  await press('Edit Ben');
  await fill('Their dues, in EUR', '250,50');
  await save();
  await screen.findByText('Owes €250.50');

  await openTab('Expenses');
  await press(/^Outing/);
  await userEvent.press(await checkbox(/Personal expense/));
  await save();
  await press(/^Outing/);
  expect(await checkbox(/Personal expense/)).toBeChecked();
  await press('Back');
  await openTab('People');
  await screen.findByText('Owes €270.50');

  await press(/Settle up/);
  await press('Mark as paid: Team fund returns to the sender €850.50');
  await screen.findByText('✓ Paid');
  await press('Back');
  await press(/Money handed over/);
  await press('Export as CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(jest.mocked(shareAsync).mock.lastCall[0]).text()).toContain(
    '"return","Team fund","Sender","850.5"',
  );
});
