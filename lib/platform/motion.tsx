import { useState } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { Motion, MovingProps } from '@/types/motion';

function createMotion(shared: SharedValue<number>, start: number) {
  // Reading the shared value from here would wait for the phone's drawing thread.
  let target = start;
  return {
    shared,
    target: () => target,
    moveTo(value: number, duration = 0) {
      if (value === target) return;
      target = value;
      shared.set(duration > 0 ? withTiming(value, { duration }) : value);
    },
  };
}

export function useMotion(start: number): Motion {
  const shared = useSharedValue(start);
  return useState(() => createMotion(shared, start))[0];
}

export function Moving({ by, styleAt, style, ...props }: MovingProps) {
  const { shared } = by as ReturnType<typeof createMotion>;
  return <Animated.View {...props} style={[style, useAnimatedStyle(() => styleAt(shared.get()))]} />;
}
