import { useState } from 'react';
import { useAction } from '@/lib/hooks/useAction';
import { useServices } from '@/lib/hooks/useServices';
import { useToday } from '@/lib/hooks/useToday';
import type { TripInput } from '@/lib/services/trips';
import type { Trip } from '@/types/trip';
import { useHomeChangePlan } from './queries';
import { useDayFetch } from './useDayFetch';

export function useHomeChange(
  current: Trip,
  { homeCurrency: currency, ...alongside }: TripInput,
  onChanged: () => void,
) {
  const { rates } = useServices();
  const today = useToday();
  // Held, so that the wording stays put while the sheet closes over the changed trip.
  const [trip] = useState(current);
  const plan = useHomeChangePlan(trip, currency, today);
  const wantsRate = plan !== undefined && plan.budgets > 0 && plan.budgetRate?.date !== today;
  const isFetching = useDayFetch(today, wantsRate) === null && wantsRate;
  const change = useAction(
    async () => {
      await rates.changeHomeCurrency(trip.id, currency, alongside);
      onChanged();
    },
    { failure: 'Nothing was changed.', isInline: true },
  );
  return { plan, former: trip.homeCurrency, isFetching, change };
}
