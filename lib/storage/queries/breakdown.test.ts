import { expect, test } from 'vitest';
import { portionsByCountry, portionsByMethod } from '@/lib/domain/budgets/breakdown';
import { countryOf } from '@/lib/domain/country';
import { refundOf } from '@/lib/domain/expenses/refunds';
import { loadCountriesNear } from '@/lib/domain/places/atlas';
import { createCsvService } from '@/lib/services/csv/csvService';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';
import { totalsByMethod, totalsByWhereabouts } from './breakdown';
import { filteredTotal } from './expenses';

const countriesNear = await loadCountriesNear();

test.each([
  ['Lisbon', 38.707, -9.136, 'EUR', 'PT'],
  ['Venice', 45.434, 12.339, 'EUR', 'IT'],
  ['Rome', 41.89, 12.492, 'EUR', 'IT'],
  ['Paris', 48.857, 2.352, 'EUR', 'FR'],
  ['Berlin', 52.52, 13.4, 'EUR', 'DE'],
  ['Manhattan', 40.706, -74.009, 'USD', 'US'],
  ['Siem Reap, in dollars', 13.36, 103.86, 'USD', 'KH'],
  ['Yangon, in dollars', 16.8, 96.16, 'USD', 'MM'],
  ['Bangkok, in yen', 13.75, 100.5, 'JPY', 'TH'],
  ['the middle of Lesotho', -29.52, 28.61, 'ZAR', 'LS'],
  ['south of Lesotho', -31.59, 28.78, 'ZAR', 'ZA'],
  ['Taveuni, on the date line', -16.8, 180, 'USD', 'FJ'],
  ['Geneva, in francs', 46.204, 6.143, 'CHF', 'CH'],
  ['the Rhine at Strasbourg', 48.574, 7.802, 'EUR', null],
  ['the Atlantic', 30, -40, 'EUR', null],
  ['the Atlantic, in yen', 30, -40, 'JPY', 'JP'],
  ['nowhere', null, null, 'USD', null],
])('the country of %s', (_, lat, lng, currency, country) => {
  expect(countryOf({ country: null, currency, lat, lng }, countriesNear)).toBe(country);
  expect(countryOf({ country: 'GT', currency, lat, lng }, countriesNear)).toBe('GT');
});

test('the total of each country and method is that of the expenses which it lists, and the CSV agrees', async () => {
  const core = await createTestCore();
  const { id } = await core.trips.add(tripInput());
  const add = (changes) => core.expenses.add(id, expenseInput(changes));
  await add({ amount: '1', country: 'PT', lat: 40.42, lng: -3.7 });
  const inPorto = await add({ amount: '20', lat: 41.15, lng: -8.61, paymentMethodId: 'cash' });
  await add({ ...refundOf(inPorto), amount: '5' });
  await add({ amount: '300' });
  await add({ amount: '4000', currency: 'JPY' });

  const { read } = core.repository;
  const portions = await read(async (ledger) => [
    ...portionsByCountry(await totalsByWhereabouts(ledger, id), countriesNear),
    ...portionsByMethod(await ledger.list('paymentMethods'), await totalsByMethod(ledger, id)),
  ]);
  expect(
    Object.fromEntries(portions.map(({ name, total }) => [name, [total.converted, total.unconvertedCount]])),
  ).toEqual({
    Portugal: ['16', 0],
    Japan: ['0', 1],
    Unknown: ['300', 0],
    Card: ['301', 1],
    Cash: ['15', 0],
  });
  for (const { filter, total } of portions)
    expect(await read((ledger) => filteredTotal(ledger, id, filter))).toEqual(total);

  let csv;
  await createCsvService(core, { share: { shareFile: ({ content }) => (csv = content) } }).exportTrips(id);
  expect(csv.match(/"(PT|JP|ES)"/g)).toEqual(['"PT"', '"PT"', '"PT"', '"JP"']);
});
