import { useState } from 'react';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { TripInput } from '@/lib/services/trips/tripService';
import type { Trip } from '@/types/trip';
import { useHomeChangePlan } from './queries';

export function useHomeChange(
  current: Trip,
  { homeCurrency: currency, ...alongside }: TripInput,
  onChanged: () => void,
) {
  const { rates } = useServices();
  // Held, so that the wording stays put while the sheet closes over the changed trip.
  const [trip] = useState(current);
  const plan = useHomeChangePlan(trip);
  const change = useAction(
    async () => {
      await rates.changeHomeCurrency(trip.id, currency, alongside);
      onChanged();
    },
    { failure: 'Nothing was changed.', isInline: true },
  );
  return { plan, former: trip.homeCurrency, change };
}
