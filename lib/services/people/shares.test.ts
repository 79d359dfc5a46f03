import { expect, test } from 'vitest';
import { defaultSharing } from '@/lib/domain/presence';
import { statementText } from '@/lib/domain/settlement/sharedText';
import { describeUnsettled } from '@/lib/domain/settlement/wording';
import { personStatement } from '@/lib/storage/queries/settlementStatement';
import { totalsByCategory } from '@/lib/storage/queries/totals';
import { createTeam } from '@/test/support/team';

const TWELVE = 'ABCDEFGHIJKL';
const times = (count, value) => Array(count).fill(value);

async function spendForEveryone({ repository, trip, spend }, amount, day) {
  const people = await repository.read((ledger) => ledger.list('people', trip.id));
  return spend(amount, '', null, { ...defaultSharing({ ...trip, shareWithEveryone: true }, people, day), day });
}

test.each([
  ['1', 'EUR', 'ABC', ['0.34', '0.33', '0.33']],
  ['100', 'USD', TWELVE, [...times(4, '8.34'), ...times(8, '8.33')]],
  ['500', 'JPY', 'ABC', ['167', '167', '166']],
  ['1', 'KWD', 'ABC', ['0.334', '0.333', '0.333']],
])('%s %s among %s', async (amount, home, letters, shares) => {
  const team = await createTeam(letters, home);
  await team.spend(amount, letters);
  expect(await team.column('share')).toEqual(shares);
});

test('shares are rounded once, not for each expense', async () => {
  const team = await createTeam('ABC');
  await team.spend('5', 'ABC', 'A');
  await team.spend('10', 'ABC', 'A');
  expect(await team.column('share')).toEqual(['5', '5', '5']);
  expect(await team.column('balance')).toEqual(['10', '-5', '-5']);
});

test('weights of 2 and 1 split 90 into 60 and 30', async () => {
  const team = await createTeam('AB');
  await team.spend('90', { A: '2', B: '1' });
  expect(await team.column('share')).toEqual(['60', '30']);
});

test('someone who joins on day 4 is left out of day 3, can be ticked by hand, and earlier shares stay', async () => {
  const team = await createTeam('ABCD');
  await spendForEveryone(team, '40', '2026-06-02');
  await team.people.edit(team.idOf('D'), { joinedOn: '2026-06-04' });
  await spendForEveryone(team, '30', '2026-06-03');
  expect(await team.column('share')).toEqual(['20', '20', '20', '10']);
  await team.spend('4', 'ABCD', null, { day: '2026-06-03' });
  expect(await team.column('share')).toEqual(['21', '21', '21', '11']);
});

test('flights booked before the trip are shared by those who join late too', async () => {
  const team = await createTeam(TWELVE);
  for (const late of 'KL') await team.people.edit(team.idOf(late), { joinedOn: '2026-06-04' });
  await spendForEveryone(team, '1200', '2026-05-01');
  expect(await team.column('share')).toEqual(times(12, '100'));
});

test('a repayment moves two balances and no total', async () => {
  const team = await createTeam('AB');
  await team.spend('30', 'AB', 'A');
  const byCategory = () => team.repository.read((ledger) => totalsByCategory(ledger, team.trip.id));
  const before = await byCategory();
  await team.hand('B', 'A', '10');
  expect(await team.column('balance')).toEqual(['5', '-5']);
  expect((await team.settlement()).total.converted).toBe('30');
  expect(await byCategory()).toEqual(before);
});

test('an expense with no payer, no sharers or no rate stays in the total and out of the balances', async () => {
  const team = await createTeam('AB');
  await team.spend('30', 'AB', 'A');
  await team.spend('10', 'A');
  await team.spend('7', '', 'B');
  await team.spend('20', '', null, { currency: 'USD' });
  await team.hand('B', 'A', '5', 'USD');
  const settlement = await team.settlement();
  expect(settlement.accounts).toMatchObject([
    { share: '25', owed: '15', paid: '30', balance: '15' },
    { share: '15', owed: '15', paid: '0', balance: '-15' },
  ]);
  expect(settlement.unassigned).toEqual({ amount: '7', count: 1 });
  expect(settlement.unsettled.lacking).toEqual({ unassigned: 2, noPayer: 2, rateMissing: 1 });
  expect(describeUnsettled(settlement).replaceAll('\u00a0', ' ')).toBe(
    'The balances leave out 3 expenses (€17.00, 20.00 USD) and money handed over without a rate (5.00 USD).',
  );
});

test('shares stay exact past what a JavaScript number holds', async () => {
  const team = await createTeam('AB');
  for (let count = 0; count < 201; count++) await team.spend('999999999999.99', 'AB');
  expect(await team.column('share')).toEqual(['100499999999999', '100499999999998.99']);
});

test("a statement lists what a person shared, paid and handed over, and its parts add up to the table's share", async () => {
  const team = await createTeam('ABC');
  await team.spend('10', 'ABC', 'B', { item: 'Taxi', day: '2026-06-02' });
  await team.spend('10', 'ABC', 'B', { item: 'Bus', day: '2026-06-03' });
  await team.spend('8', 'C', 'A', { item: 'Hat', day: '2026-06-04' });
  await team.spend('9', 'BC', 'B', { item: 'Not theirs' });
  await team.hand('A', 'B', '2');
  const statement = await team.repository.read((ledger) => personStatement(ledger, team.trip.id, team.idOf('A')));
  expect(statementText('Lisbon', statement)).toBe(`Lisbon: statement for A

Share: €6.67

Paid for expenses: €8.00
Handed over: €2.00
Share of expenses: −€6.67
Gets back €3.33

Money handed over
10 Jun 2026, A to B: €2.00

Expenses
4 Jun 2026, Hat: No share (€8.00 for someone else · paid by A)
3 Jun 2026, Bus: €3.34 (€10.00 among 3 · paid by B)
2 Jun 2026, Taxi: €3.33 (€10.00 among 3 · paid by B)`);
});

test('a statement says when an expense was split unevenly', async () => {
  const team = await createTeam('AB');
  await team.spend('90', { A: '2', B: '1' });
  const statement = await team.repository.read((ledger) => personStatement(ledger, team.trip.id, team.idOf('A')));
  expect(statementText('Lisbon', statement)).toContain('€60.00 (€90.00 unevenly among 2)');
});
