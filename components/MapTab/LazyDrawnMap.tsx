import { useQuery } from '@tanstack/react-query';
import { Loading } from '@/components/Shared/Loading';
import type { SurfaceProps } from './surfaceProps';

// Not React.lazy, which holds its fallback on screen for 300 ms and never tries a failed load again.
export function LazyDrawnMap(props: SurfaceProps) {
  const { data } = useQuery({ queryKey: ['drawnMap'], queryFn: () => import('./DrawnMap'), throwOnError: true });
  return data ? <data.DrawnMap {...props} /> : <Loading />;
}
