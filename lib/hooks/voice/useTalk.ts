import { useRef } from 'react';
import { Keyboard } from 'react-native';
import type { HoldOutcome } from '@/lib/domain/hold/hold';
import type { Id } from '@/types/basics';
import type { SpeechObstacle, SpeechStatus } from '@/types/speech';
import { useServices } from '../useServices';
import { useSheet } from '../useSheet';
import { useToast } from '../useToast';
import { useHold } from './useHold';
import { useSpeechStatus } from './useSpeechStatus';

/** The talk button: a hold where the user can talk, and otherwise the permission question or the reason why not. */
export function useTalk(tripId: Id, onHeard: (transcript: string, isCutOff: boolean) => void) {
  const { speech, haptics } = useServices().doors;
  const toast = useToast();
  const { status, canTalk, recheck } = useSpeechStatus();
  const help = useSheet<SpeechObstacle>();
  const finger = useRef<{ onLift?: () => void } | null>(null);

  // A sheet that opened under the finger would take its lifting for a tap.
  function afterLift(action: () => void) {
    if (finger.current) finger.current.onLift = action;
    else action();
  }

  const { hold, level, send } = useHold(tripId, (outcome: HoldOutcome) => {
    if (outcome.type === 'heard') return onHeard(outcome.transcript, outcome.isCutOff);
    if (outcome.type === 'cancelled') return toast({ message: 'Cancelled' });
    haptics.warning();
    if (outcome.type === 'blocked') afterLift(() => help.open(outcome.obstacle));
    else toast({ message: "Didn't catch that" });
  });

  async function explain(found: SpeechStatus) {
    if (found === 'needsPermission') await speech.requestPermission().catch(() => undefined);
    const latest = found === 'needsPermission' ? await recheck() : found;
    if (latest === 'ready') toast({ message: 'Ready. Hold the button while you speak.' });
    else help.open(latest === 'needsPermission' ? 'denied' : latest);
  }

  function start(type: 'press' | 'toggle') {
    toast(null);
    Keyboard.dismiss();
    haptics.tap();
    send({ type, at: performance.now() });
  }

  async function begin(type: 'press' | 'toggle') {
    if (status === 'ready' || hold) return start(type);
    const touch = finger.current;
    const found = await recheck();
    if (found === 'ready' && finger.current === touch) start(type);
    else afterLift(() => void explain(found));
  }

  return {
    canTalk,
    hold,
    level,
    help,
    press() {
      if (finger.current) return;
      finger.current = {};
      void begin('press');
    },
    /** `isByUser` is false when the system took the touch away, as it does for a call. */
    lift(isByUser: boolean) {
      const onLift = finger.current?.onLift;
      finger.current = null;
      send(isByUser ? { type: 'release', at: performance.now() } : { type: 'interrupt' });
      onLift?.();
    },
    slide: (isOff: boolean) => send({ type: 'slide', isOff }),
    toggle: () => void begin('toggle'),
    cancel: () => send({ type: 'cancel' }),
  };
}

export type Talk = ReturnType<typeof useTalk>;
