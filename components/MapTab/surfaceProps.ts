import type { Pin, PinLayout } from '@/lib/domain/places/pins';
import type { Viewport } from '@/lib/domain/places/viewport';
import type { Coordinates } from '@/types/basics';
import type { Size } from '@/types/geometry';

/** A map either shows the route, whose pins open, or lets the user choose a place. */
export interface MapPurpose {
  onOpenPin?: (pin: Pin) => void;
  chosen?: Coordinates | null;
  onChoose?: (place: Coordinates) => void;
}

/** What the system's map and the drawn one are both given. */
export interface SurfaceProps extends MapPurpose {
  layout: PinLayout;
  size: Size;
  view: Viewport;
  move: (change: (view: Viewport) => Viewport) => void;
}
