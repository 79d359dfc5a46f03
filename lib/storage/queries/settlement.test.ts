import fc from 'fast-check';
import { expect, test } from 'vitest';
import { settle } from '@/lib/domain/settlement/settle';
import { createTeam } from '@/test/support/team';
import { FUND } from '@/types/people';
import { tripMoney } from './settlement';

const entry = fc.record({
  amount: fc.integer({ min: 1, max: 1e7 }).map((cents) => String(cents / 100)),
  currency: fc.constantFrom('EUR', 'EUR', 'EUR', 'USD'),
  payer: fc.constantFrom('A', 'B', FUND, null),
  weights: fc.dictionary(fc.constantFrom(...'ABCD'), fc.constantFrom('1', '1', '1', '1', '2', '9', '10', '0.5')),
});

const runningSums = ({ database }) =>
  database.query('SELECT tripId FROM splitTotals UNION ALL SELECT tripId FROM partTotals');

test('after any adds, edits and deletes, the running sums settle as the expenses themselves do', async () => {
  const step = fc.tuple(fc.constantFrom('add', 'add', 'edit', 'remove'), fc.nat(), entry);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const team = await createTeam('ABCD');
      const ids = [];
      for (const [action, index, { amount, currency, payer, weights }] of steps) {
        if (action === 'add' || ids.length === 0) {
          ids.push((await team.spend(amount, weights, payer, { currency })).id);
        } else if (action === 'edit') {
          const shares = Object.fromEntries(Object.entries(weights).map(([name, weight]) => [team.idOf(name), weight]));
          const edits = [{ amount }, { currency }, { payerId: team.idOf(payer) }, { shares, splitMode: 'weights' }];
          await team.expenses.edit(ids[index % ids.length], edits[(index >> 4) % 4]);
        } else {
          await team.expenses.remove(ids.splice(index % ids.length, 1)[0]);
        }
      }
      const money = await team.repository.read((ledger) => tripMoney(ledger, team.trip.id));
      expect(await team.settlement()).toEqual(settle(money));
      await team.repository.write((ledger) => ledger.remove('expenses', ids));
      expect(await runningSums(team)).toEqual([]);
    }),
    { numRuns: 60 },
  );
});

test('deleting a trip takes its running sums', async () => {
  const team = await createTeam('AB');
  await team.spend('30', 'AB', 'A');
  expect(await runningSums(team)).toHaveLength(3);
  await team.trips.remove(team.trip.id);
  expect(await runningSums(team)).toEqual([]);
});

test('an expense that names someone who is gone is shared by the rest, and has no payer', async () => {
  const team = await createTeam('ABC');
  await team.spend('30', 'ABC', 'C');
  await team.repository.write((ledger) => ledger.remove('people', [team.idOf('C')]));
  expect(await team.column('share')).toEqual(['15', '15']);
  expect(await team.column('balance')).toEqual(['0', '0']);
});
