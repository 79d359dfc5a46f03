import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import type { Reader } from '@/lib/storage/reader';
import { useServices } from './useServices';

interface LedgerQuery<Result> {
  key: QueryKey;
  /** The tables that `read` depends on. */
  reads: string[];
  read: (ledger: Reader) => Promise<Result>;
  enabled?: boolean;
  /** Keeps the last key's result on screen while the new one loads. */
  keepsPrevious?: boolean;
}

/** A read that follows the ledger. A screen out of view waits until it is back, so that it never slows a save. */
export function useLedgerQuery<Result>({ key, reads, read, enabled = true, keepsPrevious }: LedgerQuery<Result>) {
  const { repository } = useServices();
  return useQuery({
    queryKey: key,
    queryFn: () => repository.read(read),
    meta: { reads },
    subscribed: useIsFocused(),
    enabled,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
    throwOnError: true,
  });
}
