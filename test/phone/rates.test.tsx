import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { NativeModules } from 'react-native';
import { rowsOf } from '../support/rateServer';
import { createTrip, fill, press, save } from './ledger';
import { renderApp } from './renderApp';

const sent = [];

beforeEach(() => {
  sent.length = 0;
  axios.defaults.adapter = async (config) => {
    sent.push(axios.getUri(config));
    return { config, status: 200, statusText: 'OK', headers: {}, data: JSON.stringify(rowsOf(config.params.date)) };
  };
});

async function saveDollarsOffline() {
  await renderApp();
  await createTrip();
  await press('Add expense');
  await fill('Item', 'Taxi');
  await fill('Amount', '20');
  await press(/^Currency,/);
  await fill('Search currencies', 'USD');
  await press(/^USD /);
  await save();
  await screen.findByRole('button', { name: 'Use own rate' });
}

test('an expense saved offline is converted when the phone joins a network', async () => {
  await saveDollarsOffline();
  expect(sent).toEqual([]);
  await act(async () => NativeModules.RNCNetInfo.join('cellular'));
  await screen.findAllByText('€17.81');
  expect(screen.queryByText(/unconverted/)).not.toBeOnTheScreen();
  expect(sent).toEqual([
    expect.stringMatching(/^https:\/\/api\.frankfurter\.dev\/v2\/rates\?base=USD&date=[\d-]{10}$/),
  ]);
});

test('with no connection, an exchange converts cash, and an own rate then takes its place', async () => {
  await saveDollarsOffline();
  await press('Trip options');
  await press(/Cash exchanges/);
  await press('Record an exchange');
  await fill('I gave', '90');
  await fill('I got', '100');
  await save();
  await screen.findByText('1 EUR = 1.1111 USD', { exact: true });
  await press('Back');
  await press(/Taxi/);
  await screen.findByText(/Your own rate, from cash exchanges/);
  await press('Set own rate');
  await fill('USD for 1 EUR', '1.25');
  await press('Use this rate');
  await screen.findByText('Your own rate, as you typed it');
  expect(screen.getAllByText('€16.00')).not.toHaveLength(0);
});
