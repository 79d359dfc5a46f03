import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { HoldOutcome } from '@/lib/domain/hold/hold';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useToast } from '@/lib/hooks/shared/useToast';
import type { Id, Moment } from '@/types/basics';
import type { SpeechObstacle, SpeechStatus, Utterance } from '@/types/speech';
import { useHold } from './useHold';
import { useSpeechStatus } from './useSpeechStatus';

/** A hold that has ended with words, or with a recording whose words are still to come. */
export interface Captured {
  outcome: Extract<HoldOutcome, { type: 'heard' | 'recorded' }>;
  moment: Moment;
}

export const READY_TO_TALK = 'Ready. Hold the button while you speak.';

/** The talk button: a hold where the user can talk, and otherwise the permission question or the reason why not. */
export function useTalkButton(tripId: Id, onCaptured: (captured: Captured) => void) {
  const { adapters, clock } = useServices();
  const { speech, haptics } = adapters;
  const toast = useToast();
  const { status, canTalk, recheck } = useSpeechStatus();
  const help = useSheet<SpeechObstacle>();
  const finger = useRef<{ onLift?: () => void } | null>(null);

  // A sheet that opened under the finger would take its lifting for a tap.
  function afterLift(action: () => void) {
    if (finger.current) finger.current.onLift = action;
    else action();
  }

  function miss(obstacle?: SpeechObstacle) {
    haptics.warning();
    if (obstacle) afterLift(() => help.open(obstacle));
    else toast({ message: "Didn't catch that" });
  }

  const { hold, isHolding, level, send } = useHold(tripId, (outcome: HoldOutcome) => {
    if (outcome.type === 'heard' || outcome.type === 'recorded') onCaptured({ outcome, moment: clock.now() });
    else if (outcome.type === 'cancelled') toast({ message: 'Cancelled' });
    else miss(outcome.type === 'blocked' ? outcome.obstacle : undefined);
  });

  async function explain(found: SpeechStatus) {
    if (found === 'needsPermission') await speech.requestPermission().catch(() => undefined);
    const latest = found === 'needsPermission' ? await recheck() : found;
    if (latest === 'ready') toast({ message: READY_TO_TALK });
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
    isHolding,
    level,
    help,
    miss,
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

export type Talk = ReturnType<typeof useTalkButton>;

/** The talk button, with each hold turned into words. */
export function useTalk(tripId: Id, onHeard: (utterance: Utterance, moment: Moment) => void) {
  const [recordings, setRecordings] = useState(0);
  const button = useTalkButton(tripId, (captured) => void hear(captured));

  async function hear({ outcome, moment }: Captured) {
    if (outcome.type === 'heard') return onHeard(outcome, moment);
    setRecordings((count) => count + 1);
    const transcripts = await outcome.finish().catch(() => null);
    setRecordings((count) => count - 1);
    if (transcripts?.length) onHeard({ transcripts, ending: outcome.ending }, moment);
    else button.miss(transcripts ? undefined : 'broken');
  }

  return {
    ...button,
    hear,
    /** How many holds still wait for their words. */
    recordings,
  };
}
