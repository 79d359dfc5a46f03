import { deferred } from '@/components/Shared/deferred';
import { usesSystemMap } from '@/lib/platform/mapSupport';

const { usePreload, component } = deferred('drawnMap', () => import('./DrawnMap'));

/** Starts the load while the route is still being read. */
export const usePreloadDrawnMap = () => usePreload(!usesSystemMap);

export const LazyDrawnMap = component(({ DrawnMap }) => DrawnMap);
