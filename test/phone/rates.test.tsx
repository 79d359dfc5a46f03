import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { NativeModules } from 'react-native';
import { rowsOf } from '../support/rateServer';
import { createTrip, fill, moveBackAMonth, press, save } from './ledger';
import { renderApp } from './renderApp';

const sent = [];
let lastHeaders;
let failures;

beforeEach(() => {
  sent.length = 0;
  failures = 0;
  axios.defaults.adapter = async (config) => {
    sent.push(axios.getUri(config));
    lastHeaders = config.headers.toJSON();
    if (failures-- > 0) throw new Error('Service unavailable');
    return { config, status: 200, statusText: 'OK', headers: {}, data: JSON.stringify(rowsOf(config.params.date)) };
  };
});

async function fillDollars() {
  await press('Add expense');
  await fill('Item', 'Taxi');
  await fill('Amount', '20');
  await press(/^Currency,/);
  await fill('Search currencies', 'USD');
  await press(/^USD /);
}

async function saveDollarsOffline() {
  await renderApp();
  await createTrip();
  await fillDollars();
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
  expect(lastHeaders).toMatchObject({ 'Cache-Control': 'no-cache', 'If-None-Match': expect.any(String) });
});

test('with no connection, an exchange converts cash, and an own rate then takes its place', async () => {
  await saveDollarsOffline();
  await press('Cash, Add cash');
  await press('Record an exchange');
  await fill('I gave', '90');
  await fill('I got', '100');
  await save();
  await screen.findByText(/On average 1 EUR = 1.1111 USD/);
  await press('Back');
  await press(/Taxi/);
  await screen.findByText(/Your own rate, from cash exchanges/);
  await press('Set own rate');
  await fill('USD for 1 EUR', '1.25');
  await press('Use this rate');
  await screen.findByText('Your own rate, as you typed it');
  expect(screen.getAllByText('€16.00')).not.toHaveLength(0);
});

test('a form that says it is trying again does', async () => {
  await renderApp();
  await createTrip();
  await act(async () => NativeModules.RNCNetInfo.join('cellular'));
  failures = 1;
  await fillDollars();
  await screen.findByText('The rate service failed; trying again');
  await screen.findByText('€17.81');
  expect(sent).toHaveLength(2);
});

test('a card’s charge outlasts a change of date, and a change of amount asks about it', async () => {
  await renderApp();
  await createTrip();
  await fillDollars();
  await press('Set own rate');
  await press('Card charge');
  await fill('Charged in EUR', '١٨٫٤٠');
  await press('Use this rate');
  await screen.findByText('Your own rate, from what the card charged');
  await save();
  await press('Dismiss');

  await press(/^Taxi/);
  await moveBackAMonth('Date');
  await fill('Amount', '40');
  expect(screen.getByRole('button', { name: 'Change own rate' })).toBeEnabled();
  await press('Save');
  await screen.findByText(/^The card charged €18\.40 for 20\.00\sUSD\. Say what/);
  await press('Keep €18.40');
  await save();
  await waitFor(() => expect(screen.getByRole('button', { name: /^Taxi/ })).toHaveTextContent(/40\.00\sUSD.*€18\.40/));

  await press(/^Taxi/);
  await fill('Amount', '80');
  await press('Same rate: €36.80');
  await save();
  await waitFor(() => expect(screen.getByRole('button', { name: /^Taxi/ })).toHaveTextContent(/€36\.80/));
});

test('the trip form stores nothing until its question about the currency is answered', async () => {
  async function renameAndChangeCurrency() {
    await press('Trip options');
    await press(/Name, dates and currency/);
    await fill('Trip name', 'Porto');
    await press(/^Home currency,/);
    await press(/^GBP /);
    await press('Save');
  }
  await renderApp();
  await createTrip();
  await renameAndChangeCurrency();
  await press('Cancel');
  await press('Close');
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('Edit trip')).not.toBeOnTheScreen());
  expect(screen.queryAllByText('Porto')).toEqual([]);

  await renameAndChangeCurrency();
  await press('Change to GBP');
  await screen.findAllByText('Porto');
});
