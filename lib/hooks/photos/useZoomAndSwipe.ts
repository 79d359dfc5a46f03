import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, type Point } from '@/lib/domain/places/viewport';
import { useMotion } from '@/lib/platform/motion';
import type { Size } from '@/types/geometry';

const READING_ZOOM = 2.5;
const MOST_ZOOM = 8;
const SWIPE_DISTANCE = 60;
const SWIPE_SPEED = 600;
const EASE_MS = 300;

interface Pages {
  size: Size;
  index: number;
  count: number;
  /** Of the page on show. Zoom starts afresh when it changes. */
  id: string | undefined;
  onTurn: (index: number) => void;
}

/** A row of pages: a drag turns the page, or moves about it once it is zoomed. */
export function useZoomAndSwipe({ size, index, count, id, onTurn }: Pages) {
  const [zoomedId, setZoomedId] = useState<string>();
  if (zoomedId !== undefined && zoomedId !== id) setZoomedId(undefined);
  const page = useMotion(index);
  const zoom = useMotion(1);
  const x = useMotion(0);
  const y = useMotion(0);

  useEffect(() => {
    page.moveTo(index, EASE_MS);
    zoom.moveTo(1);
    x.moveTo(0);
    y.moveTo(0);
  }, [id, index, page, x, y, zoom]);

  function place(scale: number, at: Point, ms = 0) {
    const within = (offset: number, side: number) => clamp(offset, (side * (1 - scale)) / 2, (side * (scale - 1)) / 2);
    zoom.moveTo(scale, ms);
    x.moveTo(within(at.x, size.width), ms);
    y.moveTo(within(at.y, size.height), ms);
    setZoomedId(scale > 1 ? id : undefined);
  }

  function zoomTo(scale: number, focus: Point, ms = 0) {
    const about = (offset: number, centre: number) => centre + ((offset - centre) * scale) / zoom.target();
    place(
      scale,
      { x: about(x.target(), focus.x - size.width / 2), y: about(y.target(), focus.y - size.height / 2) },
      ms,
    );
  }

  const isZoomed = zoomedId !== undefined;
  const toggleZoom = (focus: Point = { x: size.width / 2, y: size.height / 2 }) =>
    zoomTo(isZoomed ? 1 : READING_ZOOM, focus, EASE_MS);

  const drag = Gesture.Pan()
    .withTestId('photo-drag')
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) => {
      if (isZoomed) place(zoom.target(), { x: x.target() + changeX, y: y.target() + changeY });
      else page.moveTo(clamp(index - translationX / size.width, -0.15, count - 0.85));
    })
    .onEnd(({ translationX, velocityX }, isComplete) => {
      const isSwipe = Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_SPEED;
      const next = isComplete && isSwipe && !isZoomed ? clamp(index - Math.sign(translationX), 0, count - 1) : index;
      page.moveTo(next, EASE_MS);
      if (next !== index) onTurn(next);
    });
  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomTo(clamp(zoom.target() * scaleChange, 1, MOST_ZOOM), { x: focalX, y: focalY }),
    );
  const doubleTap = Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(24).onStart(toggleZoom);

  return {
    gesture: Gesture.Simultaneous(drag, pinch, doubleTap),
    motions: { page, zoom, x, y },
    isZoomed,
    toggleZoom,
  };
}
