import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { addExpense, createTrip, openTrip } from './ledger';
import { renderApp } from './renderApp';

test('a new trip takes a manual expense, and still has it after a relaunch', async () => {
  await renderApp();
  await createTrip();
  await addExpense({ item: 'Tram tickets', amount: '12,50' });
  expect(await screen.findByRole('button', { name: /Tram tickets/ })).toHaveTextContent(/12\.50/);

  screen.unmount();
  await renderApp();
  await openTrip();
  expect(await screen.findByRole('button', { name: /Tram tickets/ })).toHaveTextContent(/12\.50/);
});

test("figures follow the mark on the phone's number pad, whatever its language", async () => {
  const locales = getLocales();
  jest.mocked(getLocales).mockReturnValue([{ ...locales[0], decimalSeparator: ',' }]);
  await renderApp();
  await createTrip();
  await addExpense({ item: 'Tram tickets', amount: '1.500' });
  expect(await screen.findByRole('button', { name: /Tram tickets/ })).toHaveTextContent(/€1\.500,00/);
  jest.mocked(getLocales).mockReturnValue(locales);
});
