import { expect, test } from 'vitest';
import { planText } from '@/lib/domain/settlement/sharedText';
import { FUND, OUTSIDE } from '@/types/people';
import { createTeam } from '@/test/support/team';

const TWELVE = 'ABCDEFGHIJKL';

/** Balances of +40, +30, −30, −20 and −20. */
async function fiveOpenBalances() {
  const team = await createTeam('ABCDE');
  await team.spend('30', 'C', 'A');
  await team.spend('10', 'D', 'A');
  await team.spend('30', { D: '1', E: '2' }, 'B');
  return team;
}

test('five balances settle in three payments, where greedy takes four', async () => {
  const team = await fiveOpenBalances();
  expect(await team.column('balance')).toEqual(['40', '30', '-30', '-20', '-20']);
  expect(await team.plan()).toEqual(['C>B 30', 'D>A 20', 'E>A 20']);
});

test('a paid line is ticked, the others stay, and deleting its record opens it again', async () => {
  const team = await fiveOpenBalances();
  const paid = await team.payLine(1);
  expect(planText('Lisbon', await team.settlement())).toBe(
    'Lisbon: settling up\n\nC pays B €30.00\nE pays A €20.00\nD pays A €20.00 (paid)',
  );
  await team.handovers.remove(paid.id);
  expect(await team.plan()).toEqual(['C>B 30', 'D>A 20', 'E>A 20']);
});

test('after an expense changes, what was paid stays listed and the rest is planned anew', async () => {
  const team = await fiveOpenBalances();
  await team.payLine(1);
  await team.spend('5', 'D', 'A');
  expect(await team.plan()).toEqual(['D>A 20 paid', 'C>B 30', 'D>A 5', 'E>A 20']);
  await team.payLine(3);
  expect(await team.plan()).toEqual(['D>A 20 paid', 'C>B 30', 'D>A 5', 'E>A 20 paid']);
});

test('a line tapped twice is paid once', async () => {
  const team = await fiveOpenBalances();
  const [line] = (await team.settlement()).plan;
  const outcomes = await Promise.allSettled([1, 2].map(() => team.handovers.markPaid(team.trip.id, line)));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(await team.column('balance')).toEqual(['40', '0', '0', '-20', '-20']);
});

test('the fund returns 50 to those who put in 300, and is owed 70 by those who put in 180', async () => {
  const team = await createTeam(TWELVE);
  for (const name of TWELVE) await team.hand(name, FUND, 'KL'.includes(name) ? '180' : '300');
  await team.spend('3000', TWELVE, FUND);
  expect(await team.column('share')).toEqual(Array(12).fill('250'));
  expect((await team.settlement()).fund).toMatchObject({ moneyIn: '3360', moneyOut: '3000', left: '360' });
  expect(await team.plan()).toEqual(['K>fund 70', 'L>fund 70', ...[...'ABCDEFGHIJ'].map((name) => `fund>${name} 50`)]);
});

test("a church's gift covers shares in proportion, and the fund ends empty", async () => {
  const team = await createTeam(TWELVE);
  for (const name of TWELVE) await team.hand(name, FUND, '300');
  await team.hand(OUTSIDE, FUND, '2000');
  await team.spend('4800', TWELVE, FUND);
  expect(await team.column('share')).toEqual(Array(12).fill('400'));
  expect(await team.plan()).toEqual([...TWELVE].map((name, index) => `fund>${name} ${index < 8 ? '66.67' : '66.66'}`));
  for (let index = 0; index < 12; index++) await team.payLine(index);
  expect((await team.settlement()).fund).toMatchObject({ gifts: '2000', refunds: '800', left: '0', giftsLeft: '0' });
});

test('a gift covers only what the fund paid, and the rest of it is not shared out', async () => {
  const team = await createTeam('AB');
  await team.hand(OUTSIDE, FUND, '100');
  await team.spend('60', { A: '2', B: '1' }, FUND);
  await team.spend('10', 'AB', 'A');
  expect(await team.column('covered')).toEqual(['40', '20']);
  expect(await team.plan()).toEqual(['B>fund 5', 'fund>A 5', 'fund>outside 40']);
  expect((await team.settlement()).fund).toMatchObject({ left: '40', giftsLeft: '40' });
});

test('a trip without a fund shows none', async () => {
  expect((await (await fiveOpenBalances()).settlement()).fund).toBeNull();
});

test('an edit and a deletion can each be undone', async () => {
  const team = await createTeam('AB');
  const { id } = await team.hand('A', 'B', '10');
  const before = await team.handovers.edit(id, { amount: '12', day: '2026-06-02' });
  expect(await team.column('balance')).toEqual(['12', '-12']);
  await team.handovers.restore(before);
  expect(await team.column('balance')).toEqual(['10', '-10']);
  await team.handovers.remove(id);
  await team.handovers.restore(before);
  const [restored, ...more] = await team.repository.read((ledger) => ledger.list('handovers'));
  expect([restored, more]).toEqual([{ ...before, id: expect.not.stringMatching(id) }, []]);
});

test.each([
  ['A', 'A', '1', 'two different people'],
  [OUTSIDE, 'A', '1', 'goes to the team fund'],
  ['A', OUTSIDE, '1', 'Only the team fund returns'],
  ['A', 'stranger', '1', 'no longer on the trip'],
  ['A', FUND, '1.001', '2 decimals at most'],
  ['A', FUND, '0', 'more than zero'],
])('%s to %s, %s, is refused', async (from, to, amount, cause) => {
  await expect((await createTeam('A')).hand(from, to, amount)).rejects.toThrow(cause);
});
