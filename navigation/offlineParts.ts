import { Platform } from 'react-native';

const AFTER_OPENING_MS = 400;

/**
 * A browser fetches these parts when they are first used, which it cannot do offline. So they are fetched once
 * a trip is on screen. Returns the way to call that off.
 */
export function loadOfflineParts(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const timer = setTimeout(() => {
    void Promise.allSettled([
      import('@/components/BudgetTab/Donut'),
      import('@/components/MapTab/DrawnMap'),
      import('world-atlas/countries-110m.json'),
      import('@/lib/domain/book/bookHtml'),
      import('@/lib/services/sync/engine'),
    ]);
  }, AFTER_OPENING_MS);
  return () => clearTimeout(timer);
}
