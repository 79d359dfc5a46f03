import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Captured } from '@/lib/hooks/voice/useTalk';
import type { Id } from '@/types/basics';

const passed = new Map<Id, Captured[]>();
const takers = new Set<() => void>();

/** Leaves what was said elsewhere for the trip's own screen, which the caller then opens. */
export function passSpeech(tripId: Id, captured: Captured): void {
  passed.set(tripId, [...(passed.get(tripId) ?? []), captured]);
  takers.forEach((take) => take());
}

/** Gives the screen in view whatever was left for its trip, each once. */
export function usePassedSpeech(tripId: Id, onCaptured: (captured: Captured) => void) {
  const take = useEffectEvent(onCaptured);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const takeAll = () =>
      passed
        .get(tripId)
        ?.splice(0)
        .forEach((captured) => take(captured));
    takeAll();
    takers.add(takeAll);
    return () => void takers.delete(takeAll);
  }, [tripId, isFocused]);
}
