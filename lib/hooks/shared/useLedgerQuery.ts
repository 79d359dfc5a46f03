import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { Reader } from '@/lib/storage/reader';
import type { Repository } from '@/lib/storage/repository';
import { useServices } from './useServices';

interface LedgerQuery<Result> {
  key: QueryKey;
  /** The tables that `read` depends on. */
  reads: string[];
  read: (ledger: Reader) => Promise<Result>;
  enabled?: boolean;
}

export const ledgerQuery = <Result>(repository: Repository, { key, reads, read }: LedgerQuery<Result>) => ({
  queryKey: key,
  queryFn: () => repository.read(read),
  meta: { reads },
});

/** A read that follows the ledger. A screen out of view waits until it is back, so that it never slows a save. */
export function useLedgerQuery<Result>({ enabled = true, ...query }: LedgerQuery<Result>) {
  const { repository } = useServices();
  const { data, isStale } = useQuery({
    ...ledgerQuery(repository, query),
    subscribed: useIsFocused(),
    enabled,
    throwOnError: true,
  });
  // A screen never opens on figures that a write has outdated: a quick tap would act on them.
  const [hasBeenFresh, setHasBeenFresh] = useState(false);
  if (!isStale && !hasBeenFresh) setHasBeenFresh(true);
  return { data: hasBeenFresh || !isStale ? data : undefined, isStale };
}
