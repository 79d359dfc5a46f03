import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { addDays, formatDay } from '@/lib/domain/days';
import { clock } from '@/lib/platform/clock';
import { createTrip, fill, press, save } from './ledger';
import { renderApp } from './renderApp';

test('a sum from the number pad is spread over three nights, and counts against a ten-day budget', async () => {
  await renderApp();
  await createTrip();
  await press('Add expense');
  await fill('Item', 'Hotel');
  const amount = screen.getByLabelText('Amount');
  await userEvent.type(amount, '1000', { skipBlur: true });
  await press('Plus');
  await userEvent.type(amount, '200,6');
  expect(amount).toHaveDisplayValue('1,200.60');
  await userEvent.press(screen.getByRole('checkbox', { name: /Spread over several days/ }));
  await fill('Nights or days', '400');
  await press('Save');
  expect(await screen.findByText('Enter a number from 1 to 366.')).toBeOnTheScreen();
  await fill('Nights or days', '3');
  await save();

  await userEvent.press(await screen.findByRole('tab', { name: 'Budget' }));
  await press('Set a total budget');
  await fill('Amount', '5000');
  await save();
  const today = clock.now().day;
  const lastDay = addDays(today, 9);
  await press('Set an end date');
  if (lastDay.slice(0, 7) !== today.slice(0, 7)) await press('Next month');
  await press(formatDay(lastDay));
  const todaysRow = await screen.findByRole('button', { name: '€99.80 left of its €500.00' });

  fireEvent(screen.getByTestId('day-bars'), 'layout', { nativeEvent: { layout: { width: 330, height: 150 } } });
  await waitFor(() => expect(screen.UNSAFE_getByType(BarChart).props.stackData).toHaveLength(10));
  await userEvent.press(todaysRow);
  expect(await screen.findByText(/^€400\.20 counts here/)).toBeOnTheScreen();
});
