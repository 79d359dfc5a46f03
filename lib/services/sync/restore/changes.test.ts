import { expect, test } from 'vitest';
import { describeRestored } from '@/lib/domain/sync/describe';
import { createExchanges } from '@/lib/services/rates/exchanges';
import { freezeRates } from '@/lib/services/rates/freeze';
import { cacheTable } from '@/lib/storage/queries/ratesCache';
import { expenseInput, TODAY, tripInput } from '@/test/support/core';
import { exchangeInput } from '@/test/support/rates';
import { createDevice } from '@/test/sync/device';

const DUES = { amount: '600', currency: 'EUR' };

async function twoCopies(prepare = async () => {}) {
  const [phone, tablet] = [await createDevice(), await createDevice()];
  await phone.repository.write(prepare);
  const trip = await phone.trips.add(tripInput());
  const [ana] = await phone.people.add(trip.id, ['Ana']);
  await phone.expenses.add(trip.id, expenseInput({ currency: 'USD' }));
  tablet.clock.set('2026-06-11T00:00:00.000Z');
  await tablet.restore(await phone.backUp());
  return { phone, tablet, trip, ana };
}

async function editFirst(device, kind, changes, options?) {
  const [{ id }] = await device.list(kind);
  await device.repository.write((ledger) => ledger.update(kind, [{ ...changes, id }], options));
}

test.each([
  ['Settles by: shares → dues', 'trips', { settlesBy: 'dues' }],
  ['Dues: none → €600.00', 'trips', { dues: DUES }],
  ['Name of the fund: none → Kitty', 'trips', { fundName: 'Kitty' }],
  ['Organisation: none → Grace Church', 'trips', { organisation: 'Grace Church' }],
  ['Remarks: none → It rained', 'trips', { remarks: 'It rained' }],
  ['Own dues: none → €600.00', 'people', { dues: DUES }],
  ['Personal: no → yes', 'expenses', { isPersonal: true }],
  ['Country: none → P', 'expenses', { country: 'PT' }],
  ['Spread over: none → 1', 'expenses', { spread: { from: '2026-06-01', to: TODAY } }],
])('a restore shows “%s”, and takes it when it is picked', async (line, kind, changes) => {
  const { phone, tablet } = await twoCopies();
  await editFirst(tablet, kind, changes);
  await phone.restore(await tablet.backUp(), (choices) => choices.filter(({ detail }) => detail.includes(line)));
  expect(await phone.list(kind)).toMatchObject([changes]);
});

test('a restore that adds only money handed over says so', async () => {
  const { phone, tablet, trip, ana } = await twoCopies();
  await tablet.handovers.add(trip.id, [{ fromId: ana.id, toId: 'fund', ...DUES, day: TODAY, note: '' }]);
  expect(describeRestored(await phone.restore(await tablet.backUp()))).toBe('Restored 1 record of money handed over.');
});

test('a rate that was frozen by settling on the other device is frozen here', async () => {
  const quotes = { EUR: { rate: '0.9', date: '2026-06-09' } };
  const { phone, tablet, trip } = await twoCopies((ledger) => cacheTable(ledger, TODAY, quotes, false));
  expect(await phone.list('expenses')).toMatchObject([{ rateProvisional: true }]);
  await tablet.repository.write((ledger) => freezeRates(ledger, trip.id));
  await phone.restore(await tablet.backUp());
  expect(await phone.list('expenses')).toMatchObject([{ convertedAmount: '13.5', rateProvisional: false }]);
});

test('a rate that the other device failed to get later on is not offered as a change', async () => {
  const { phone, tablet } = await twoCopies();
  const fetched = { rate: '0.9', convertedAmount: '13.5', rateStatus: 'ok', rateSource: 'provider' };
  await editFirst(phone, 'expenses', fetched, { background: true });
  await editFirst(tablet, 'expenses', { rateStatus: 'missing', rateProblem: 'offline' }, { background: true });
  await phone.restore(await tablet.backUp());
  expect(await phone.list('expenses')).toMatchObject([fetched]);
});

test('the figures that a new exchange moved are one choice, apart from a real edit', async () => {
  const { phone, tablet, trip } = await twoCopies();
  await createExchanges(phone).addExchange(trip.id, exchangeInput('100 EUR', '800 GTQ'));
  const cash = expenseInput({ item: 'Tacos', amount: '80', currency: 'GTQ', paymentMethodId: 'cash' });
  for (let count = 0; count < 5; count++) await phone.expenses.add(trip.id, cash);
  await tablet.restore(await phone.backUp(), (choices) => choices);
  await createExchanges(tablet).addExchange(trip.id, exchangeInput('100 EUR', '1200 GTQ'));
  await editFirst(tablet, 'expenses', { note: 'With Ana' });
  await phone.restore(await tablet.backUp(), (choices) => {
    expect(choices).toMatchObject([
      { action: 'add' },
      { title: 'Lunch' },
      { title: 'A newer rate for 5 entries', detail: `Lisbon\n${'Tacos: €10.00 → €8.00\n'.repeat(3)}and 2 more` },
    ]);
    return choices;
  });
  expect(await phone.contents()).toEqual(await tablet.contents());
});
