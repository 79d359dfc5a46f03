import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { SyncStatus } from '@/types/sync';

export function useSyncStatus() {
  const { sync, clock } = useServices();
  const { data, refetch } = useQuery({ queryKey: ['syncStatus'], queryFn: sync.status, gcTime: 0 });
  useEffect(() => sync.subscribe(() => void refetch()), [sync, refetch]);
  const status: SyncStatus | undefined = data;
  const setAside = status && 'setAside' in status ? status.setAside : [];
  // A newer version's file is sound, and is kept for when this device is updated.
  const unreadable = setAside.filter(({ fault }) => fault !== 'newer').map(({ name }) => name);

  return {
    status,
    now: clock.now(),
    setAside,
    hasUnreadable: unreadable.length > 0,
    syncing: useAction(sync.syncNow, { failure: 'Sync failed.' }),
    acceptAccount: sync.acceptAccount,
    removeUnreadable: () => sync.removeFiles(unreadable),
  };
}
