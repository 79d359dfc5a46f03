import { expect, test } from 'vitest';
import { countryOfZone, localCurrenciesOf } from './localCurrency';

test.each([
  ['Asia/Bangkok', ['THB']],
  ['Asia/Vientiane', ['LAK']],
  ['Asia/Saigon', ['VND']],
  ['Asia/Calcutta', ['INR']],
  ['Europe/Kiev', ['UAH']],
  ['Europe/Amsterdam', ['EUR']],
  ['Asia/Phnom_Penh', ['KHR', 'USD']],
  ['Asia/Beirut', ['LBP', 'USD']],
  ['Africa/Maseru', ['LSL', 'ZAR']],
  ['America/Guayaquil', ['USD']],
])('in %s people pay in %j', (zone, currencies) => {
  expect(localCurrenciesOf(countryOfZone(zone))).toEqual(currencies);
});

test.each(['UTC', 'Etc/GMT+3', 'Mars/Olympus', ''])('“%s” tells no country', (zone) => {
  expect(countryOfZone(zone)).toBeNull();
});
