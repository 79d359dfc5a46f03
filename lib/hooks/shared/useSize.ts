import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/types/geometry';

/** A view's size, and its `onLayout`. A hidden screen measures as nothing, which is ignored. */
export function useSize() {
  const [size, setSize] = useState<Size | null>(null);
  function onLayout({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent) {
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, onLayout] as const;
}
