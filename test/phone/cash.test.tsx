import { screen } from '@testing-library/react-native';
import { addExpense, createTrip, fill, press, save } from './ledger';
import { renderApp } from './renderApp';

test('a withdrawal with a fee leaves its cash whole, and a count records what is missing', async () => {
  await renderApp();
  await createTrip({ home: 'JPY' });
  await press('Add cash');
  await press('Record a withdrawal');
  await press(/^Currency,/);
  await press(/^JPY /);
  await fill('I withdrew', '30000');
  await fill('Fee, in JPY', '220');
  await save();
  await press('Count my cash');
  await fill('Counted, in JPY', '25500');
  await screen.findByText(/^¥4,500 is missing/);
  await press('Record as spent');
  await screen.findByText('Recorded ¥4,500 as spent.');
  await press('Back');
  await screen.findByRole('button', { name: 'Cash left, ¥25,500' });
  expect(screen.getAllByText('¥4,720')).not.toHaveLength(0);
  await addExpense({ item: 'Tea', amount: '500' });
  await screen.findByRole('button', { name: 'Cash left, ¥25,000' });
});
