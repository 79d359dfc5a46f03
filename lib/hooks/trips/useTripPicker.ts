import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { tripInProgress } from '@/lib/domain/talkShortcut';
import { overlaps, type DayRange } from '@/lib/domain/trips';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToday } from '@/lib/hooks/shared/useToday';
import { addSampleTrip } from '@/lib/services/trips/sampleTrip';
import type { TripSummary } from '@/lib/storage/queries/trips';
import { useTrips } from './queries';

export function useTripPicker() {
  const services = useServices();
  const addSample = useAction(() => addSampleTrip(services));
  const trips = useTrips();
  const today = useToday();
  const [range, setRange] = useState<DayRange | null>(null);
  const hasTrips = !!trips?.length;
  // Asked only once there is something to keep, since some browsers put the question to the user.
  const durability = useQuery({
    queryKey: ['durability'],
    queryFn: services.adapters.storage.isDurable,
    enabled: hasTrips,
  });

  const years = new Map<string, TripSummary[]>();
  for (const trip of trips ?? []) {
    const year = trip.startDate.slice(0, 4);
    if (!range || overlaps(trip, range, today)) years.set(year, [...(years.get(year) ?? []), trip]);
  }

  return {
    isLoading: !trips,
    hasTrips,
    years: [...years],
    inProgress: tripInProgress(trips ?? [], today),
    range,
    setRange,
    addSample,
    lastHomeCurrency: trips?.find(({ isSample }) => !isSample)?.homeCurrency,
    mayBeCleared: hasTrips && durability.data === false,
  };
}
