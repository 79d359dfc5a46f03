import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { loadCountries } from '@/lib/domain/places/atlas';
import { toOutlines, type Outline } from '@/lib/domain/places/drawing';
import { metresPerPixel, type Viewport } from '@/lib/domain/places/viewport';

const FINE_FROM_SCALE = 5000;

// The fine atlas is off by a kilometre or two, which closer in would put a harbour town's pins in the sea.
const LEAST_METRES_PER_PIXEL = 150;

/** Countries' outlines in the detail that suits the view. Null at city scale, and until they have loaded. */
export function useCoastlines(view: Viewport): Outline[] | null {
  const detail = view.scale < FINE_FROM_SCALE ? 'coarse' : 'fine';
  const enabled = detail === 'coarse' || metresPerPixel(view) >= LEAST_METRES_PER_PIXEL;
  const { data } = useQuery({
    queryKey: ['coastlines', detail],
    queryFn: () => loadCountries(detail).then(toOutlines),
    enabled,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  return (enabled && data) || null;
}
