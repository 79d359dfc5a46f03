import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createCashTeam } from '@/test/support/cash';
import { playTrip, settleByDues, teamTrips } from '@/test/support/teamTrips';
import { FUND, OUTSIDE } from '@/types/people';
import { createCsvService } from './csvService';

async function filesOf(team) {
  const files = [];
  const csv = createCsvService(team, { share: { shareFile: async (file) => void files.push(file) } });
  await csv.exportTrips(team.trip.id);
  await csv.exportHandovers(team.trip.id);
  return files.map((file) => ({
    ...file,
    rows: Papa.parse(file.content, { header: true, skipEmptyLines: true }).data,
  }));
}

const sum = (rows, figureOf) => rows.reduce((total, row) => total + Number(figureOf(row)), 0);

/** What a spreadsheet would do, by the rules in the docs: plain floating point, and none of the app's code. */
function rebuild(expenses, moves, names, fund = 'Team fund') {
  const byDues = moves.some(({ kind }) => kind === 'dues');
  const home = [...expenses, ...moves][0]['home currency'];
  const fromFund = expenses.filter(({ payer }) => payer === fund);
  const handed = (name) => sum(moves, ({ from, to, counted }) => ((from === name) - (to === name)) * counted);
  const partOf = (name) => (row) => {
    const weights = row.weights.split('; ');
    return (row.counted * (weights[row.people.split('; ').indexOf(name)] ?? 0)) / sum(weights, Number);
  };

  const cash = {};
  const move = (currency, amount) => (cash[currency] = (cash[currency] ?? 0) + Number(amount));
  for (const row of fromFund) move(...(row.cash === 'yes' ? [row.currency, -row.amount] : [home, -row.counted]));
  for (const row of moves.filter(({ from }) => from === fund)) move(row.currency, -row.amount);
  for (const row of moves.filter(({ to }) => to === fund))
    move(row['got currency'] || row.currency, row.got || row.amount);

  const listed = sum(fromFund, ({ counted }) => counted);
  const hasForeign = Object.entries(cash).some(([currency, left]) => currency !== home && Math.abs(left) > 1e-6);
  const spent = hasForeign ? listed : -handed(fund) - (cash[home] ?? 0);
  const gifts = sum(moves, ({ kind, counted }) => ((kind === 'gift') - (kind === 'return')) * counted);

  function cost(name) {
    if (byDues) {
      const personal = expenses.filter((row) => row.personal === 'yes');
      return sum(moves, ({ from, dues }) => from === name && dues) + sum(personal, partOf(name));
    }
    const part = sum(fromFund, partOf(name));
    const realPart = part + (spent - listed) * (listed > 1e-6 && spent > 1e-6 ? part / listed : 1 / names.length);
    const covered = spent > 1e-6 ? realPart * Math.min(1, Math.max(0, gifts) / spent) : 0;
    return sum(expenses, partOf(name)) - part + realPart - covered;
  }
  const balances = names.map(
    (name) => sum(expenses, ({ payer, counted }) => payer === name && counted) + handed(name) - cost(name),
  );
  const left = -handed(fund) - spent;
  return { balances, cash, left, toSender: left - sum(balances, Number) };
}

test('the second file has dues, money handed over and exchanges, with the user’s text kept as text', async () => {
  const team = await createCashTeam('AB');
  await settleByDues(team, '600');
  await team.trips.edit(team.trip.id, { fundName: '=Mission', organisation: '은혜교회' });
  await team.give('A', FUND, '800 GTQ');
  await team.give(OUTSIDE, FUND, '500 USD');
  await team.give(FUND, OUTSIDE, '20 USD');
  await team.withdraw('B', '900 JPY');
  await team.payLine(1);
  const [, { name, content }] = await filesOf(team);
  expect(name).toBe('Lisbon-money-handed-over.csv');
  expect(content.replaceAll('"', '').split('\r\n')).toEqual([
    '\ufefftrip,date,kind,from,to,amount,currency,rate,counted,home currency,got,got currency,dues,settling,note',
    "Lisbon,2026-06-01,dues,A,'=Mission,,USD,,,USD,,,600,,",
    "Lisbon,2026-06-01,dues,B,'=Mission,,USD,,,USD,,,600,,",
    "Lisbon,2026-06-10,contribution,A,'=Mission,800,GTQ,0.125,100,USD,,,,no,",
    "Lisbon,2026-06-10,gift,,'=Mission,500,USD,1,500,USD,,,,no,",
    "Lisbon,2026-06-10,return,'=Mission,은혜교회,20,USD,1,20,USD,,,,no,",
    "Lisbon,2026-06-10,contribution,B,'=Mission,600,USD,1,600,USD,,,,yes,",
    'Lisbon,2026-06-10,withdrawal,B,B,6,USD,,,USD,900,JPY,,,',
    '',
  ]);
});

test('every balance can be rebuilt from the two files alone, under either way of settling', () =>
  fc.assert(
    fc.asyncProperty(teamTrips, fc.boolean(), async (trip, hasSettled) => {
      const team = await playTrip(trip);
      if (hasSettled) await team.followPlan();
      await team.play(trip.late);
      const [expenses, moves] = await filesOf(team);
      const rebuilt = rebuild(expenses.rows, moves.rows, [...'ABCD']);
      const { accounts, fund, unit } = await team.settlement();
      // The app rounds a share and the part that gifts cover, each to a whole unit.
      const allowed = Number(unit) * (trip.dues ? 1 : 2);
      accounts.forEach(({ balance }, index) =>
        expect(Math.abs(rebuilt.balances[index] - balance)).toBeLessThan(allowed),
      );
      for (const figure of ['left', 'toSender']) expect(rebuilt[figure]).toBeCloseTo(Number(fund[figure]), 4);
      for (const { currency, left } of fund.byCurrency) expect(rebuilt.cash[currency]).toBeCloseTo(Number(left), 4);
    }),
    { numRuns: 30 },
  ));
