import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Hold, HoldEvent, HoldOutcome } from '@/lib/domain/hold/hold';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useMotion } from '@/lib/platform/motion';
import { runHolds } from '@/lib/services/voice/holdRunner';
import type { Id } from '@/types/basics';
import type { SpeechHints } from '@/types/speech';

const LEVEL_EASE_MS = 90;

/** The hold's state machine, running for as long as the screen is there. */
export function useHold(tripId: Id, onOutcome: (outcome: HoldOutcome) => void) {
  const { adapters, voice } = useServices();
  const [hold, setHold] = useState<Hold | null>(null);
  const latest = useRef(hold);
  const level = useMotion(0);
  const hints = useRef<SpeechHints>({ currencies: [], payments: [], people: [] });
  const runner = useRef<(event: HoldEvent) => void>(null);
  const send = useCallback((event: HoldEvent) => runner.current?.(event), []);

  // Read ahead of the hold, which cannot wait for them. Recognition works without.
  const refreshHints = useCallback(() => {
    voice.hints(tripId).then(
      (words) => (hints.current = words),
      () => undefined,
    );
  }, [voice, tripId]);

  const finish = useEffectEvent((outcome: HoldOutcome) => {
    level.moveTo(0, LEVEL_EASE_MS);
    onOutcome(outcome);
  });
  const takeHints = useEffectEvent(() => {
    refreshHints();
    return hints.current;
  });

  useEffect(() => {
    runner.current = runHolds(adapters.speech, {
      hints: () => takeHints(),
      onChange(next) {
        latest.current = next;
        setHold(next);
      },
      onLevel: (value) => level.moveTo(value, LEVEL_EASE_MS),
      onOutcome: (outcome) => finish(outcome),
    });
    const leaving = AppState.addEventListener('change', (state) => state !== 'active' && send({ type: 'interrupt' }));
    return () => leaving.remove();
  }, [adapters.speech, level, send]);

  useFocusEffect(
    useCallback(() => {
      refreshHints();
      return () => send({ type: 'interrupt' });
    }, [refreshHints, send]),
  );

  // An outcome can be logged before the hold's end has been drawn.
  const isHolding = () => latest.current !== null;

  return { hold, isHolding, level, send };
}
