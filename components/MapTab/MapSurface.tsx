import { usesSystemMap } from '@/lib/platform/mapSupport';
import { LazyDrawnMap } from './LazyDrawnMap';
import type { SurfaceProps } from './surfaceProps';
import { SystemMap } from './SystemMap';

export function MapSurface(props: SurfaceProps) {
  return usesSystemMap ? <SystemMap {...props} /> : <LazyDrawnMap {...props} />;
}
