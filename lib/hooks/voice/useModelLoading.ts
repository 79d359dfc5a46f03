import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '@/lib/hooks/shared/useServices';

/** A model that is on the device already is read in less, and then there is nothing to tell. */
const SLOW_MS = 1000;

export function useModelLoading() {
  const { speech } = useServices().adapters;
  const loading = useSyncExternalStore(speech.onLoading, speech.loading);
  const isFetching = loading?.phase === 'fetching' && loading.share < 1;
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(setIsSlow, SLOW_MS, true);
    return () => clearTimeout(timer);
  }, [isFetching]);
  return {
    loading,
    isWorthShowing: loading?.phase === 'failed' || (isFetching && isSlow),
    retry: () => void speech.downloadModel(),
  };
}
