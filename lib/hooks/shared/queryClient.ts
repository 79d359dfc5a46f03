import { QueryClient, type Query } from '@tanstack/react-query';
import type { Repository } from '@/lib/storage/repository';

declare module '@tanstack/react-query' {
  interface Register {
    /** `reads` names the tables whose changes make the query stale. An urgent one is read again first. */
    queryMeta: { reads: string[]; isUrgent?: boolean };
  }
}

/** A cache that the ledger keeps fresh: nothing is read again until a table that it came from changes. */
export function createQueryClient(repository: Repository): QueryClient {
  const client = new QueryClient({
    // By default React Query pauses while offline, and a saved expense would not appear.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
  repository.subscribe(({ tables }) => {
    const cache = client.getQueryCache();
    const stale = cache.findAll({ predicate: ({ meta }) => meta?.reads.some((t) => tables.has(t)) ?? false });
    for (const query of stale) {
      // A read under way may predate the write, and would otherwise be kept as fresh.
      if (query.state.fetchStatus === 'fetching') void query.cancel({ revert: true });
      const refetchType = query.meta?.isUrgent ? 'active' : 'none';
      void client.invalidateQueries({ queryKey: query.queryKey, exact: true, refetchType });
    }
    // The rest join the queue a turn later, so that a list that starts over after a save is still ahead of them.
    const rest = { type: 'active', stale: true, predicate: (query: Query) => stale.includes(query) } as const;
    void repository.read(async () => void client.refetchQueries(rest, { cancelRefetch: false }));
  });
  return client;
}
