import { expect, test } from 'vitest';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';

test('a record that version 1.0 stored under a name that shows nothing can still be written', async () => {
  const { trips, expenses, repository, database } = await createTestCore();
  const trip = await trips.add(tripInput());
  const { id } = await expenses.add(trip.id, expenseInput());
  await database.query('UPDATE expenses SET item = ?', ['\u200b']);
  await expenses.edit(id, { note: 'Kept' });
  expect(await repository.read((ledger) => ledger.get('expenses', id))).toMatchObject({ item: '\u200b', note: 'Kept' });
});
