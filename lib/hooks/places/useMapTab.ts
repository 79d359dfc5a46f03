import type { Pin } from '@/lib/domain/places/pins';
import type { Stop } from '@/lib/domain/places/stops';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Id } from '@/types/basics';
import { useTripRoute } from './useTripRoute';

export function useMapTab(tripId: Id) {
  const navigation = useAppNavigation();
  const sharedPin = useSheet<Stop[]>();
  const openStop = ({ id }: Stop) => navigation.navigate('Expense', { tripId, expenseId: id });
  return {
    route: useTripRoute(tripId),
    sharedPin,
    openStop,
    openPin: ({ stops }: Pin) => (stops.length === 1 ? openStop(stops[0]) : sharedPin.open(stops)),
  };
}
