import { expect, test } from 'vitest';
import { FUND } from '@/types/people';
import { exchangeInput } from '@/test/support/rates';
import { createTeam } from '@/test/support/team';

const CASH = { currency: 'GTQ', paymentMethodId: 'cash' };

const exchange = ({ repository, trip, newId }, gave, got) =>
  repository.write((ledger) =>
    ledger.put('exchanges', [{ id: newId(), tripId: trip.id, ...exchangeInput(gave, got) }]),
  );

const purse = async (team) =>
  (await team.settlement()).fund.byCurrency.map(({ currency, left }) => `${left} ${currency}`);

test('once the foreign cash is spent, the plan returns exactly the home money that is left', async () => {
  const team = await createTeam('AB', 'USD');
  for (const name of 'AB') await team.hand(name, FUND, '10');
  await exchange(team, '10 USD', '74 GTQ');
  for (const amount of ['24', '24', '24', '2']) await team.spend(amount, 'AB', FUND, CASH);
  expect(await team.settlement()).toMatchObject({
    total: { converted: '9.99' },
    fund: { spent: '10', rateDifference: '0.01', left: '10' },
  });
  await team.payLine(0);
  expect(await team.plan()).toEqual(['fund>A 5 paid', 'fund>B 5']);
});

test("the fund's own exchanges move its money between currencies", async () => {
  const team = await createTeam('A', 'USD');
  await team.hand('A', FUND, '1200');
  await exchange(team, '1000 USD', '7400 GTQ');
  await team.spend('7030', 'A', FUND, CASH);
  expect((await team.settlement()).fund).toMatchObject({
    left: '250',
    byCurrency: [
      { currency: 'GTQ', left: '370' },
      { currency: 'USD', left: '200' },
    ],
  });
});

const BY_WAY_OF_DOLLARS = [
  ['1380000 KRW', '1000 USD'],
  ['900 USD', '6660 GTQ'],
];

test.each([
  ['in order', BY_WAY_OF_DOLLARS],
  ['the last one first', [...BY_WAY_OF_DOLLARS].reverse()],
])('won changed into quetzales by way of dollars is the fund’s, recorded %s', async (_, exchanges) => {
  const team = await createTeam('A', 'KRW');
  await team.hand('A', FUND, '2000000');
  await team.hand('A', FUND, '50', 'USD');
  for (const [gave, got] of exchanges) await exchange(team, gave, got);
  await team.spend('6000', 'A', FUND, CASH);
  expect(await purse(team)).toEqual(['660 GTQ', '620000 KRW', '150 USD']);
});

test('an exchange into a currency that the fund never uses is not the fund’s', async () => {
  const team = await createTeam('A', 'USD');
  await team.hand('A', FUND, '500');
  await exchange(team, '100 USD', '1700 MXN');
  expect(await purse(team)).toEqual(['500 USD']);
});

test('what the fund pays by card abroad comes out of its money at home, not out of the cash', async () => {
  const team = await createTeam('A', 'USD');
  await team.hand('A', FUND, '2000');
  await exchange(team, '1000 USD', '7400 GTQ');
  await team.spend('7030', 'A', FUND, CASH);
  const { id } = await team.spend('4000', 'A', FUND, { currency: 'GTQ', paymentMethodId: 'card' });
  const conversion = { id, rate: '0.125', convertedAmount: '500', rateStatus: 'ok' };
  await team.repository.write((ledger) => ledger.update('expenses', [conversion]));
  expect(await purse(team)).toEqual(['370 GTQ', '500 USD']);
  expect((await team.settlement()).fund.left).toBe('550');
});

test('a cent of difference changes one person’s figure by a cent', async () => {
  const team = await createTeam('ABCDEFGHIJKL', 'USD');
  await team.hand('A', FUND, '2000');
  await exchange(team, '2000 USD', '14950 GTQ');
  const spent = { ABCDEFGHIJ: ['1500', '4510'], ABCDEGHIJ: ['820'], ABCDEFGHIJKL: ['905'], ABCEFGHIJKL: ['6114.5'] };
  for (const [sharers, amounts] of Object.entries(spent)) {
    for (const amount of amounts) await team.spend(amount, sharers, FUND, CASH);
  }
  const weights = Object.fromEntries([...'ABCEFGHIJKL'].map((name) => [name, name === 'A' ? '1.5' : '1']));
  await team.spend('1100.5', weights, FUND, CASH);
  await team.spend('786.61', 'ABCDEFGHIJKL', 'A');
  const { fund, accounts } = await team.settlement();
  expect(fund.rateDifference).toBe('0.01');
  expect(accounts.filter(({ share, owed }) => share !== owed)).toHaveLength(1);
});
