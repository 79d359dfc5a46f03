import type { ComponentType } from 'react';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Screen } from '@/components/Shared/Screen';
import { useTrip } from '@/lib/hooks/trips/queries';
import type { Id } from '@/types/basics';
import type { Trip } from '@/types/trip';

/** Makes a route of a screen that needs its trip, which another device can delete while it is open. */
export function withTrip<Props extends { trip: Trip }>(TripScreen: ComponentType<Props>) {
  return function TripRoute({ route }: { route: { params: Omit<Props, 'trip'> & { tripId: Id } } }) {
    const trip = useTrip(route.params.tripId);
    if (trip === undefined) return null;
    if (trip) return <TripScreen {...({ ...route.params, trip } as unknown as Props)} />;
    return (
      <Screen title="Trip">
        <EmptyState icon="trash-outline" title="This trip was deleted" message="Go back to choose another." />
      </Screen>
    );
  };
}
