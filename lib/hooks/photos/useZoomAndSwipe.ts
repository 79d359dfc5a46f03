import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { clamp, type Point } from '@/lib/domain/places/viewport';
import type { Size } from '@/types/geometry';

const READING_ZOOM = 2.5;
const MOST_ZOOM = 8;
const SWIPE_DISTANCE = 60;
const SWIPE_SPEED = 600;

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
  const page = useSharedValue(index);
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    page.set(withTiming(index));
    zoom.set(1);
    x.set(0);
    y.set(0);
  }, [id, index, page, x, y, zoom]);

  function place(scale: number, at: Point, ease = (value: number) => value) {
    const within = (offset: number, side: number) => clamp(offset, (side * (1 - scale)) / 2, (side * (scale - 1)) / 2);
    zoom.set(ease(scale));
    x.set(ease(within(at.x, size.width)));
    y.set(ease(within(at.y, size.height)));
    setZoomedId(scale > 1 ? id : undefined);
  }

  function zoomTo(scale: number, focus: Point, ease?: (value: number) => number) {
    const about = (offset: number, centre: number) => centre + ((offset - centre) * scale) / zoom.get();
    place(scale, { x: about(x.get(), focus.x - size.width / 2), y: about(y.get(), focus.y - size.height / 2) }, ease);
  }

  const isZoomed = zoomedId !== undefined;
  const toggleZoom = (focus: Point = { x: size.width / 2, y: size.height / 2 }) =>
    zoomTo(isZoomed ? 1 : READING_ZOOM, focus, withTiming);

  const drag = Gesture.Pan()
    .withTestId('photo-drag')
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY, translationX }) => {
      if (isZoomed) place(zoom.get(), { x: x.get() + changeX, y: y.get() + changeY });
      else page.set(clamp(index - translationX / size.width, -0.15, count - 0.85));
    })
    .onEnd(({ translationX, velocityX }, isComplete) => {
      const isSwipe = Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_SPEED;
      const next = isComplete && isSwipe && !isZoomed ? clamp(index - Math.sign(translationX), 0, count - 1) : index;
      page.set(withTiming(next));
      if (next !== index) onTurn(next);
    });
  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomTo(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM), { x: focalX, y: focalY }),
    );
  const doubleTap = Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(24).onStart(toggleZoom);

  return {
    gesture: Gesture.Simultaneous(drag, pinch, doubleTap),
    rowStyle: useAnimatedStyle(() => ({ transform: [{ translateX: -page.get() * size.width }] })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
    })),
    isZoomed,
    toggleZoom,
  };
}
