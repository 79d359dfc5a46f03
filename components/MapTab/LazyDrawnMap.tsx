import { useQuery } from '@tanstack/react-query';
import { Loading } from '@/components/Shared/Loading';
import { usesSystemMap } from '@/lib/platform/mapSupport';
import type { SurfaceProps } from './surfaceProps';

// Not React.lazy, which holds its fallback on screen for 300 ms and never tries a failed load again.
const drawnMapQuery = { queryKey: ['drawnMap'], queryFn: () => import('./DrawnMap') };

/** Starts the load while the route is still being read. */
export const usePreloadDrawnMap = () => void useQuery({ ...drawnMapQuery, enabled: !usesSystemMap });

export function LazyDrawnMap(props: SurfaceProps) {
  const { data } = useQuery({ ...drawnMapQuery, throwOnError: true });
  return data ? <data.DrawnMap {...props} /> : <Loading />;
}
