import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import type { Id } from '@/types/basics';
import type { Unsettled } from '@/types/settlement';

/** Leads to the expenses that lack something, from a tab or from a screen above the trip. */
export function useOpenExpenses(tripId: Id) {
  const navigation = useAppNavigation();
  return (by: keyof Unsettled['lacking']) =>
    navigation.popTo('Trip', { tripId, screen: 'Expenses', params: { filter: { by } } });
}
