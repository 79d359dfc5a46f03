import { useMemo, useState } from 'react';
import { fitView, type Viewport } from '@/lib/domain/places/viewport';
import type { Coordinates } from '@/types/basics';
import type { Size } from '@/types/geometry';

/** A view fitted to the places until the user moves it, and fitted again when the places change. */
export function useViewport(places: Coordinates[], size: Size) {
  const fitted = useMemo(() => fitView(places, size), [places, size]);
  const [moved, setMoved] = useState<{ places: Coordinates[]; view: Viewport } | null>(null);
  const viewOf = (state: typeof moved) => (state?.places === places ? state.view : fitted);
  return {
    view: viewOf(moved),
    move: (change: (view: Viewport) => Viewport) => setMoved((state) => ({ places, view: change(viewOf(state)) })),
    fit: () => setMoved(null),
  };
}
