import type { Connectivity } from '@/types/adapters';

// Where `navigator.connection` exists, as in Chromium, netinfo listens to that alone and misses the `online` event.
export const connectivity: Connectivity = {
  isOnline: async () => navigator.onLine,

  onChanceToRetry(listener) {
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('online', () => listener(), { signal });
    document.addEventListener('visibilitychange', () => document.hidden || listener(), { signal });
    return () => listening.abort();
  },
};
