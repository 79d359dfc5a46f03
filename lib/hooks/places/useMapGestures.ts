import { useState, type WheelEvent } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { panView, zoomView, type Point, type Viewport } from '@/lib/domain/places/viewport';
import type { Size } from '@/types/geometry';

const WHEEL_PIXELS_TO_DOUBLE = 240;

export function useMapGestures(
  size: Size,
  move: (change: (view: Viewport) => Viewport) => void,
  onTap?: (at: Point) => void,
) {
  const [isDragging, setIsDragging] = useState(false);
  const zoom = (factor: number, focus: Point) => move((view) => zoomView(view, factor, focus, size));

  const drag = Gesture.Pan()
    .withTestId('map-drag')
    .runOnJS(true)
    .averageTouches(true)
    .onStart(() => setIsDragging(true))
    .onChange(({ changeX, changeY }) => move((view) => panView(view, { x: changeX, y: changeY })))
    // A mouse that drags from a pin also clicks it, just after letting go.
    .onEnd(() => void setTimeout(setIsDragging, 0, false));
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoom(scaleChange, { x: focalX, y: focalY }));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .enabled(onTap !== undefined)
    .onStart(({ x, y }) => onTap?.({ x, y }));

  function onWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent) {
    const { left, top } = currentTarget.getBoundingClientRect();
    zoom(2 ** (-deltaY / WHEEL_PIXELS_TO_DOUBLE), { x: clientX - left, y: clientY - top });
  }

  return { gesture: Gesture.Race(Gesture.Simultaneous(drag, pinch), tap), mouse: { onWheel }, isDragging };
}
