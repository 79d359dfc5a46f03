import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTeam } from '@/test/support/team';
import { FUND } from '@/types/people';

const entry = fc.record({
  kind: fc.constantFrom('expense', 'refund'),
  amount: fc.integer({ min: 1, max: 1e7 }).map((cents) => String(cents / 100)),
  currency: fc.constantFrom('EUR', 'EUR', 'EUR', 'USD'),
  payer: fc.constantFrom('A', FUND, null),
  weights: fc.dictionary(fc.constantFrom(...'AB'), fc.constantFrom('1', '1', '0.5')),
});

const runningSums = ({ database }) =>
  database.query(
    'SELECT payerId, isConverted, shares, count, units * 1000 + thousandths AS sum FROM splitTotals ORDER BY 1, 2, 3',
  );

const recounted = ({ database }) =>
  database.query(
    `SELECT COALESCE(payerId, '') AS payerId, convertedAmount IS NOT NULL AS isConverted, shares, COUNT(*) AS count,
       COALESCE(SUM(IIF(kind = 'refund', -convertedAmount, convertedAmount)), 0) AS sum
     FROM expenses GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`,
  );

test('after any adds, edits and deletes, the running sums are those of the expenses, and go with the trip', async () => {
  const step = fc.tuple(fc.constantFrom('add', 'add', 'edit', 'remove'), fc.nat(), entry);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const team = await createTeam('AB');
      const ids = [];
      for (const [action, index, { kind, amount, currency, payer, weights }] of steps) {
        if (action === 'add' || ids.length === 0) {
          ids.push((await team.spend(amount, weights, payer, { kind, currency })).id);
        } else if (action === 'edit') {
          const shares = Object.fromEntries(Object.entries(weights).map(([name, weight]) => [team.idOf(name), weight]));
          const edits = [{ amount }, { currency }, { payerId: team.idOf(payer) }, { shares, splitMode: 'weights' }];
          await team.expenses.edit(ids[index % ids.length], edits[(index >> 4) % 4]);
        } else {
          await team.expenses.remove(ids.splice(index % ids.length, 1)[0]);
        }
      }
      expect(await runningSums(team)).toEqual(await recounted(team));
      await team.trips.remove(team.trip.id);
      expect(await runningSums(team)).toEqual([]);
    }),
    { numRuns: 60 },
  );
});

test('an expense that names someone who is gone is shared by the rest, and has no payer', async () => {
  const team = await createTeam('ABC');
  await team.spend('30', 'ABC', 'C');
  await team.repository.write((ledger) => ledger.remove('people', [team.idOf('C')]));
  expect(await team.column('share')).toEqual(['15', '15']);
  expect(await team.column('balance')).toEqual(['0', '0']);
});
