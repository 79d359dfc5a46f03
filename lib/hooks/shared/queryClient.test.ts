import { QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';
import { createQueryClient } from './queryClient';

test('after a save, an urgent query is read before the others, even if it starts over', async () => {
  const { repository, trips, expenses } = await createTestCore();
  const trip = await trips.add(tripInput());
  const client = createQueryClient(repository);
  const shown = [];
  for (const name of ['total', 'list']) {
    const queryFn = () => repository.read((ledger) => ledger.list('expenses', trip.id));
    const meta = { reads: ['expenses'], isUrgent: name === 'list' };
    new QueryObserver(client, { queryKey: [name], queryFn, meta }).subscribe(
      ({ data }) => data?.length && shown.push(name),
    );
  }
  await vi.waitUntil(() => client.isFetching() === 0);

  expenses.onAdded(() => client.resetQueries({ queryKey: ['list'] }));
  await expenses.add(trip.id, expenseInput());
  await vi.waitFor(() => expect(shown).toEqual(['list', 'total']));
});
