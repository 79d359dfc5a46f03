import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from '@/lib/domain/money/decimal';
import { createTestCore, expenseInput, openTestDatabase, TODAY, tripInput } from '@/test/support/core';
import { expensePage, recentChoices } from './queries/expenses';
import { totalsByCategory, tripTotal } from './queries/totals';
import { fieldsOf, KINDS } from './records';

async function withTrip() {
  const core = await createTestCore();
  return { ...core, trip: await core.trips.add(tripInput()) };
}

test('every column of every table is stamped in exactly one group', async () => {
  const { database } = await createTestCore();
  for (const kind of KINDS) {
    const columns = (await database.query(`PRAGMA table_info(${kind})`)).map(({ name }) => name);
    expect([...fieldsOf(kind), 'stamps'].sort()).toEqual(columns.sort());
  }
});

test("users' text and the largest amount come back exactly", async () => {
  const { repository, expenses, trip } = await withTrip();
  const input = expenseInput({ item: `'); DROP TABLE trips; --"`, note: '["점심"]\n😀 \\', amount: '999999999999.99' });
  const { id } = await expenses.add(trip.id, input);
  expect(await repository.read((ledger) => ledger.get('expenses', id))).toMatchObject(input);
});

test('a write that fails leaves nothing, and the writes around it are kept', async () => {
  const { repository, expenses, trip } = await withTrip();
  const outcomes = await Promise.allSettled([
    expenses.add(trip.id, expenseInput()),
    expenses.add(trip.id, expenseInput(), { alongside: () => Promise.reject(new Error('disk full')) }),
    expenses.add(trip.id, expenseInput({ item: ' ' })),
    expenses.add(trip.id, expenseInput({ shares: { nobody: '1' } })),
    expenses.add(trip.id, expenseInput()),
  ]);
  expect(outcomes.map(({ status }) => status[0]).join('')).toBe('frrrf');
  expect(await repository.read((ledger) => tripTotal(ledger, trip.id))).toMatchObject({ count: 2, converted: '30' });
});

test('an entry submitted twice makes one expense', async () => {
  const { repository, expenses, trip } = await withTrip();
  await Promise.all([1, 2].map(() => expenses.add(trip.id, expenseInput(), { id: 'entry' })));
  expect(await repository.read((ledger) => ledger.list('expenses'))).toHaveLength(1);
});

test('a database from a newer version is refused, untouched', async () => {
  const database = openTestDatabase();
  await database.exec('PRAGMA user_version = 999; CREATE TABLE future (x)');
  const before = database.connection.serialize();
  await expect(createTestCore({ database })).rejects.toThrow('newer version');
  expect(database.connection.serialize()).toEqual(before);
});

test('deleting a trip takes its contents and leaves only markers', async () => {
  const { database, trips, expenses, trip } = await withTrip();
  const expense = await expenses.add(trip.id, expenseInput());
  await trips.remove(trip.id);
  expect(await database.query('SELECT 1 FROM expenses UNION ALL SELECT 1 FROM expenseTotals')).toEqual([]);
  expect(await database.query('SELECT * FROM deletions ORDER BY kind')).toEqual([
    { kind: 'expenses', id: expense.id, scope: trip.id },
    { kind: 'trips', id: trip.id, scope: trip.id },
  ]);
});

test("stamps rise when the clock goes back, and a background write stays under the user's next edit", async () => {
  const { repository, clock, expenses, trip } = await withTrip();
  const { id } = await expenses.add(trip.id, expenseInput());
  const stamps = async () => (await repository.read((ledger) => ledger.findStamped('expenses', '')))[0].stamps;
  const added = await stamps();
  clock.set('2001-01-01T00:00:00.000Z');
  await expenses.edit(id, { note: 'edited' });
  await repository.write((ledger) => ledger.update('expenses', [{ id, lat: 1, lng: 2 }], { background: true }));
  const { text, place, money } = await stamps();
  expect(money).toBe(added.money);
  expect(added.place < place && place < text).toBe(true);
});

test('a total stays exact past what a JavaScript number holds', async () => {
  const { repository, expenses, trip } = await withTrip();
  for (let count = 0; count < 101; count++) await expenses.add(trip.id, expenseInput({ amount: '999999999999.99' }));
  expect((await repository.read((ledger) => tripTotal(ledger, trip.id))).converted).toBe('100999999999998.99');
});

test('the last currency is that of the latest expense that has happened', async () => {
  const { repository, expenses, trip } = await withTrip();
  await expenses.add(trip.id, expenseInput({ currency: 'THB', paymentMethodId: 'cash' }));
  await expenses.add(trip.id, expenseInput({ currency: 'JPY', day: '2026-06-02' }));
  await expenses.add(trip.id, expenseInput({ currency: 'USD', day: '2026-07-01' }));
  expect(await repository.read((ledger) => recentChoices(ledger, trip.id, `${TODAY}T23:00:00.000Z`))).toEqual({
    usedCurrencies: ['THB', 'JPY', 'USD'],
    lastPaymentMethodId: 'cash',
  });
});

test('after any adds, edits and deletes, the pages and the running totals match the expenses', async () => {
  const input = fc.record({
    amount: fc.integer({ min: 1, max: 1e9 }).map((cents) => String(cents / 100)),
    currency: fc.constantFrom('EUR', 'USD'),
    day: fc.constantFrom('2026-06-08', '2026-06-09'),
    categoryId: fc.constantFrom('food', 'other'),
  });
  const step = fc.tuple(fc.constantFrom('add', 'add', 'edit', 'remove'), fc.nat(), input.map(expenseInput));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { size: 'medium' }), async (steps) => {
      const { repository, expenses, trip } = await withTrip();
      const ids = [];
      for (const [action, index, fields] of steps) {
        if (action === 'add' || ids.length === 0) ids.push((await expenses.add(trip.id, fields)).id);
        else if (action === 'edit') await expenses.edit(ids[index % ids.length], fields);
        else await expenses.remove(ids.splice(index % ids.length, 1)[0]);
      }
      await repository.read(async (ledger) => {
        const listed = [];
        let after = null;
        do {
          const page = await expensePage(ledger, trip.id, { by: 'all' }, { after, size: 7 });
          listed.push(...page.expenses);
          after = page.next;
        } while (after);
        expect(listed.map(({ id }) => id).sort()).toEqual(ids.sort());
        for (const [categoryId, total] of Object.entries(await totalsByCategory(ledger, trip.id))) {
          const amounts = (currency) =>
            listed.filter((each) => each.categoryId === categoryId && each.currency === currency).map((e) => e.amount);
          expect(total.converted).toBe(sumOf(amounts('EUR')));
          expect(total.unconverted[0]?.amount ?? '0').toBe(sumOf(amounts('USD')));
        }
        expect((await tripTotal(ledger, trip.id)).count).toBe(ids.length);
      });
    }),
    { numRuns: 30 },
  );
});
