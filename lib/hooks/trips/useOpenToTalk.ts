import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import type { Id } from '@/types/basics';

/** Shows a trip's talk button, from any screen. It closes none, since one may hold something typed. */
export function useOpenToTalk() {
  const navigation = useAppNavigation();
  return (tripId: Id) => {
    const { routes, index } = navigation.getState();
    const { name, params } = routes[index] ?? {};
    const isOpen = name === 'Trip' && params && 'tripId' in params && params.tripId === tripId;
    const ledger = { tripId, screen: 'Expenses', params: { filter: { by: 'all' } } } as const;
    if (isOpen) navigation.navigate('Trip', ledger);
    else navigation.push('Trip', ledger);
  };
}
