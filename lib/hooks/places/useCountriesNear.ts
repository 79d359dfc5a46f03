import { useQuery } from '@tanstack/react-query';
import { needsBorders, type Whereabouts } from '@/lib/domain/country';
import { loadCountriesNear } from '@/lib/domain/places/atlas';

/** Loads the borders, but only if one of these has a position and no country. */
export function useCountriesNear(entries: Whereabouts[]) {
  const { data, isLoading } = useQuery({
    queryKey: ['countriesNear'],
    queryFn: async () => ({ countriesNear: await loadCountriesNear() }),
    enabled: entries.some(needsBorders),
  });
  return { countriesNear: data?.countriesNear, isLoading };
}
