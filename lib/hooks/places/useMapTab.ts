import type { Pin } from '@/lib/domain/map/pins';
import type { Stop } from '@/lib/domain/map/stops';
import type { Id } from '@/types/basics';
import { useAppNavigation } from '../useAppNavigation';
import { useSheet } from '../useSheet';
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
