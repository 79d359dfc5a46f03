// CSS transitions run off the interface's thread, where Reanimated cannot in a browser, and need no download.
import { useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Motion, MovingProps } from '@/types/motion';

function createMotion(start: number) {
  const listeners = new Set<() => void>();
  let move = { value: start, ms: 0 };
  return {
    latest: () => move,
    target: () => move.value,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    moveTo(value: number, ms = 0) {
      if (value === move.value) return;
      move = { value, ms };
      listeners.forEach((listener) => listener());
    },
  };
}

export const useMotion = (start: number): Motion => useState(() => createMotion(start))[0];

export function Moving({ by, styleAt, style, ...props }: MovingProps) {
  const { subscribe, latest } = by as ReturnType<typeof createMotion>;
  const { value, ms } = useSyncExternalStore(subscribe, latest);
  const view = useRef<View>(null);
  // A transition needs a computed style to start from, which a view that moves as it appears would lack.
  useLayoutEffect(() => void getComputedStyle(view.current as unknown as Element).opacity, []);
  const easing = { transitionProperty: 'opacity, transform, height', transitionDuration: `${ms}ms` };
  return <View ref={view} {...props} style={[style, styleAt(value), easing as ViewStyle]} />;
}
