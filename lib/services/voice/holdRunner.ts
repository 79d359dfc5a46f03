import { stepHold, type Hold, type HoldEffect, type HoldEvent, type HoldOutcome } from '@/lib/domain/hold/hold';
import type { SpeechAdapter, SpeechHints } from '@/types/speech';

interface HoldListener {
  hints(): SpeechHints;
  onChange(hold: Hold | null): void;
  onLevel(level: number): void;
  onOutcome(outcome: HoldOutcome): void;
}

/** Runs the hold's state machine against a recogniser and a timer. Returns the way to send it events. */
export function runHolds(speech: SpeechAdapter, listener: HoldListener): (event: HoldEvent) => void {
  let hold: Hold | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function listen() {
    try {
      speech.listen(listener.hints(), { onEvent: send, onLevel: listener.onLevel });
    } catch {
      send({ type: 'error', fault: 'broken' });
    }
  }

  function perform(effect: HoldEffect) {
    switch (effect.type) {
      case 'listen':
        return listen();
      case 'stop':
        return speech.stop();
      case 'abort':
        return speech.abort();
      case 'wait':
        clearTimeout(timer);
        timer = setTimeout(() => send({ type: 'timeout' }), effect.ms);
        return;
      default:
        clearTimeout(timer);
        return listener.onOutcome(effect);
    }
  }

  function send(event: HoldEvent) {
    const [next, ...effects] = stepHold(hold, event);
    if (next !== hold) listener.onChange((hold = next));
    effects.forEach(perform);
  }

  return send;
}
