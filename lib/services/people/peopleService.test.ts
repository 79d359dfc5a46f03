import { expect, test } from 'vitest';
import { describeRemoval, removalEffect } from '@/lib/domain/settlement/removal';
import { lastDayIfLeft, splitNames } from '@/lib/domain/settlement/roster';
import { tripMoney } from '@/lib/storage/queries/settlement';
import { createTeam } from '@/test/support/team';

const names = async (team) => (await team.column('person')).map(({ name }) => name);

async function removalText(team, name) {
  const money = await team.repository.read((ledger) => tripMoney(ledger, team.trip.id));
  return describeRemoval(removalEffect(money, team.idOf(name)), name, 'EUR');
}

test('a pasted list splits at line breaks, commas and semicolons, and loses its bullets', () => {
  expect(splitNames(' Ana  Lima\r\n2. Ben,민준 ;\n\n- Mary-Jo\tO’Neil, ')).toEqual([
    'Ana Lima',
    'Ben',
    '민준',
    'Mary-Jo',
    'O’Neil',
  ]);
});

test.each([
  [[' ZOE '], 'Zoë is already on this trip'],
  [['Ben', 'ben'], 'Ben is in the list twice'],
  [['team fund'], 'common fund'],
  [['Ben', 'x'.repeat(41)], '40 characters at most'],
  [[' '], 'Enter a name'],
  [Array.from({ length: 100 }, (_, index) => `P${index}`), '100 people at most. This would make 101'],
])('adding %# is refused whole', async (list, cause) => {
  const team = await createTeam(['Zoë']);
  await expect(team.people.add(team.trip.id, list)).rejects.toThrow(cause);
  expect(await names(team)).toEqual(['Zoë']);
});

test("a rename may change letter case, but not take another's name", async () => {
  const team = await createTeam('AB');
  await expect(team.people.edit(team.idOf('A'), { name: 'b' })).rejects.toThrow('already on this trip');
  await team.people.edit(team.idOf('A'), { name: 'a' });
  expect(await names(team)).toEqual(['a', 'B']);
});

test('one person at a time is me', async () => {
  const team = await createTeam('AB');
  const me = async () => (await team.repository.read((ledger) => ledger.get('trips', team.trip.id))).mePersonId;
  await team.people.edit(team.idOf('A'), { isMe: true });
  await team.people.edit(team.idOf('B'), { isMe: true });
  await team.people.edit(team.idOf('A'), { isMe: false });
  expect(await me()).toBe(team.idOf('B'));
  await team.people.edit(team.idOf('B'), { isMe: false });
  expect(await me()).toBeNull();
});

test('nobody leaves before they join', async () => {
  const team = await createTeam('A');
  await team.people.edit(team.idOf('A'), { joinedOn: '2026-06-04' });
  await expect(team.people.edit(team.idOf('A'), { leftOn: '2026-06-03' })).rejects.toThrow('before the first');
});

test('marking someone as left changes no share, and removing them does what the confirmation says', async () => {
  const team = await createTeam('ABC');
  await team.spend('30', 'ABC');
  await team.people.edit(team.idOf('C'), { leftOn: '2026-06-02' });
  expect(await team.column('share')).toEqual(['10', '10', '10']);
  expect(await removalText(team, 'C')).toEqual([
    'C comes off 1 expense, a share of €10.00.',
    'A and B rise to €15.00 each.',
  ]);
  await team.people.remove(team.idOf('C'));
  expect(await team.column('share')).toEqual(['15', '15']);
});

test('a removed person is named nowhere, and exact amounts become weights', async () => {
  const team = await createTeam('ABC');
  const id = team.idOf('C');
  await team.trips.edit(team.trip.id, { mePersonId: id, usualPayerId: id });
  await team.spend('60', { A: '10', B: '20', C: '30' }, 'C', { splitMode: 'amounts' });
  await team.spend('5', 'C', 'A');
  await team.spend('3', { A: '1', B: '2' }, 'C', { splitMode: 'amounts' });
  await team.hand('A', 'C', '4');
  await team.hand('B', 'A', '1');
  expect(await removalText(team, 'C')).toEqual([
    'C comes off 2 expenses, a share of €35.00.',
    'A rises to €21.00.\nB rises to €42.00.',
    '1 expense will be Unassigned.',
    '2 expenses that C paid will have no payer.',
    '1 record of money handed to or from C will be deleted.',
  ]);
  await team.people.remove(id);
  const [trips, expenses, handovers] = await team.repository.read((ledger) =>
    Promise.all(['trips', 'expenses', 'handovers'].map((kind) => ledger.list(kind))),
  );
  expect(JSON.stringify([trips, expenses, handovers])).not.toContain(id);
  expect(expenses.map(({ splitMode }) => splitMode)).toEqual(['weights', 'equal', 'amounts']);
  expect(handovers).toHaveLength(1);
  expect(await team.column('share')).toEqual(['21', '42']);
});

test('removing someone who paid into the fund says what the fund loses', async () => {
  const team = await createTeam('AB');
  for (const name of 'AB') await team.hand(name, 'fund', '300');
  await team.hand('fund', 'B', '20');
  expect(await removalText(team, 'B')).toEqual([
    '2 records of money handed to or from B will be deleted.',
    'The team fund will show €280.00 less than now.',
  ]);
});

test.each([
  ['today, during the trip', {}, '2026-06-07', '2026-06-07'],
  ['the last day of a trip that is over', {}, '2026-07-01', '2026-06-10'],
  ['their first day, if that is still to come', { joinedOn: '2026-06-08' }, '2026-06-07', '2026-06-08'],
  ['the day already chosen', { leftOn: '2026-06-03' }, '2026-06-07', '2026-06-03'],
])('someone marked as left stays until %s', (_, dates, today, lastDay) => {
  expect(lastDayIfLeft({ joinedOn: null, leftOn: null, ...dates }, '2026-06-10', today)).toBe(lastDay);
});
