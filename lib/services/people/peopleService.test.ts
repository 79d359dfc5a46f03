import { expect, test } from 'vitest';
import { everyoneOn } from '@/lib/domain/presence';
import { readNames } from '@/lib/domain/settlement/nameList';
import { describeBalanceChanges, describeRemoval, removalEffect } from '@/lib/domain/settlement/removal';
import { stayIfLeft } from '@/lib/domain/settlement/roster';
import { sharingInBrief } from '@/lib/domain/sharing/describe';
import { tripMoney } from '@/lib/storage/queries/settlement';
import { TODAY } from '@/test/support/core';
import { createTeam } from '@/test/support/team';

const names = async (team) => (await team.column('person')).map(({ name }) => name);

const effectOf = async (team, name) =>
  removalEffect(await team.repository.read((ledger) => tripMoney(ledger, team.trip.id)), team.idOf(name));

const removalText = async (team, name) => describeRemoval(await effectOf(team, name), name, 'EUR');

test.each([
  [' Ana  Lima\r\n2. Ben;민준 ;\n\n- Mary-Jo\tO’Neil, ', ['Ana Lima', 'Ben', '민준', 'Mary-Jo', 'O’Neil'], null],
  ['Smith, John\nTom Lee, Jr.', ['Smith, John', 'Tom Lee, Jr.'], ['Smith', 'John', 'Tom Lee, Jr.']],
  ['Tom Lee, Jr.', ['Tom Lee, Jr.'], null],
  ['Tom Lee, III, Srini', ['Tom Lee, III', 'Srini'], ['Tom Lee, III, Srini']],
  ['Ana,\nBen,\n', ['Ana', 'Ben'], null],
  ['Ana, Ben', ['Ana', 'Ben'], ['Ana, Ben']],
  ['Ana, Ben, Cy\nDan', ['Ana', 'Ben', 'Cy', 'Dan'], ['Ana, Ben, Cy', 'Dan']],
])('the list %j is read as its people', (text, likely, other) => {
  expect(readNames(text)).toEqual({ likely, other });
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

const stored = (team) =>
  team.repository.read((ledger) =>
    Promise.all(['trips', 'expenses', 'handovers', 'people'].map((kind) => ledger.list(kind))),
  );

test('someone who only shared is named nowhere once removed, and Undo brings back their parts and roles', async () => {
  const team = await createTeam('ABC');
  const id = team.idOf('B');
  await team.trips.edit(team.trip.id, { mePersonId: id, usualPayerId: id });
  await team.spend('60', { A: '10', B: '30', C: '20' }, 'A', { splitMode: 'amounts' });
  await team.spend('5', 'B', 'A');
  const edited = await team.spend('3', 'ABC', 'A');
  expect(await removalText(team, 'B')).toEqual([
    'B comes off 3 expenses, a share of €36.00.',
    'A rises to €21.50.\nC rises to €41.50.',
    '1 expense will be Unassigned.',
  ]);
  const removal = await team.people.remove(id);
  expect(JSON.stringify(await stored(team))).not.toContain(id);
  expect((await stored(team))[1].map(({ splitMode }) => splitMode)).toEqual(['weights', 'equal', 'equal']);
  expect(await team.column('share')).toEqual(['21.5', '41.5']);

  await team.expenses.edit(edited.id, { shares: { [team.idOf('A')]: '1' } });
  await team.people.undoRemoval(removal);
  expect(await names(team)).toEqual(['A', 'B', 'C']);
  expect(await team.column('share')).toEqual(['13', '35', '20']);
  const [[trip], [dinner]] = await stored(team);
  const back = (await team.column('person'))[1].id;
  expect([trip.mePersonId, trip.usualPayerId, dinner.splitMode]).toEqual([back, back, 'amounts']);
});

test('removing someone keeps what they paid and repaid, shows each balance that changes, and can be undone', async () => {
  const team = await createTeam('ABC');
  await team.spend('270', 'ABC', 'A');
  await team.spend('30', 'ABC', 'C');
  await team.hand('B', 'A', '100');
  await team.hand('C', 'A', '70');
  expect((await removalText(team, 'C')).at(-1)).toBe(
    'C stays in the table for 1 expense that they paid and 1 record of money handed over.',
  );
  expect(describeBalanceChanges(await effectOf(team, 'C'), 'EUR')).toEqual([
    { names: 'A and B, each', change: 'Settled → Owes €50.00' },
    { names: 'C', change: 'Settled → Gets back €100.00' },
  ]);
  const removal = await team.people.remove(team.idOf('C'));
  expect(await team.column('received')).toEqual(['170', '0', '0']);
  expect(await team.column('balance')).toEqual(['-50', '-50', '100']);
  const people = await team.column('person');
  expect(everyoneOn(people, TODAY, TODAY).map(({ name }) => name)).toEqual(['A', 'B']);
  expect(sharingInBrief((await stored(team))[1][1], people)).toBe('Everyone · C paid');

  await team.people.undoRemoval(removal);
  expect(await team.column('balance')).toEqual(['0', '0', '0']);
  expect(everyoneOn(await team.column('person'), TODAY, TODAY)).toHaveLength(3);
});

test('removing someone who paid into the fund takes nothing out of it', async () => {
  const team = await createTeam('AB');
  for (const name of 'AB') await team.hand(name, 'fund', '300');
  await team.people.remove(team.idOf('B'));
  expect((await team.settlement()).fund.left).toBe('600');
  expect(await team.plan()).toEqual(['fund>A 300', 'fund>B 300']);
});

const TRIP = { startDate: '2026-06-01', endDate: '2026-06-10' };

test.each([
  ['today, during the trip', {}, '2026-06-07', '2026-06-07'],
  ['the last day of a trip that is over', {}, '2026-07-01', '2026-06-10'],
  ['their first day, if that is still to come', { joinedOn: '2026-06-08' }, '2026-06-07', '2026-06-08'],
  ['the day already chosen', { leftOn: '2026-06-03' }, '2026-06-07', '2026-06-03'],
])('someone marked as left stays until %s', (_, dates, today, lastDay) => {
  expect(stayIfLeft({ joinedOn: null, leftOn: null, ...dates }, TRIP, today).leftOn).toBe(lastDay);
});

test.each([null, '2026-06-04'])('someone who drops out before the trip is in no "everyone"', (joinedOn) => {
  const early = { joinedOn: null, leftOn: TRIP.startDate };
  const people = [stayIfLeft({ joinedOn, leftOn: null }, TRIP, '2026-05-20'), early];
  for (const day of ['2026-05-10', '2026-05-20', '2026-05-25', '2026-06-01']) {
    expect(everyoneOn(people, day, TRIP.startDate)).toEqual([early]);
  }
});
