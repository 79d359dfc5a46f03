import { tidyText } from '@/lib/domain/text';
import type { SpeechEvent, SpeechFault, SpeechObstacle } from '@/types/speech';

export const HOLD_MS = {
  shortest: 500,
  longest: 60_000,
  /** People let go during their last word. */
  tail: 300,
  /** A recogniser may never send `end`. */
  watchdog: 2000,
} as const;

export interface Hold {
  /** The button is down; it is up and the microphone still open; the last words are awaited. */
  phase: 'held' | 'trailing' | 'stopping';
  since: number;
  /** Started by a tap, so no finger is down and the next tap stops it. */
  isLatched: boolean;
  /** The finger has slid off the button, so letting go cancels. */
  isOff: boolean;
  recogniser: 'starting' | 'live' | 'ended';
  finals: string[];
  partial: string;
}

export type HoldEvent =
  | SpeechEvent
  | { type: 'press' | 'release' | 'toggle'; at: number }
  | { type: 'slide'; isOff: boolean }
  /** `interrupt` is the system taking the touch or the screen away. */
  | { type: 'cancel' | 'interrupt' | 'timeout' };

export type HoldOutcome =
  /** Words that were cut off may be half a price, so they are confirmed before they are saved. */
  | { type: 'heard'; transcript: string; isCutOff: boolean }
  | { type: 'blocked'; obstacle: SpeechObstacle }
  | { type: 'missed' | 'cancelled' };

/** There is one timer: `wait` replaces it, and it sends `timeout`. */
export type HoldEffect = { type: 'listen' | 'stop' | 'abort' } | { type: 'wait'; ms: number } | HoldOutcome;

/** A null hold is the idle button. */
type HoldStep = [hold: Hold | null, ...effects: HoldEffect[]];

export const transcriptOf = ({ finals, partial }: Hold): string => tidyText([...finals, partial].join(' '));

function outcomeOf(hold: Hold, isCutOff = false): HoldOutcome {
  const transcript = transcriptOf(hold);
  return transcript === '' ? { type: 'missed' } : { type: 'heard', transcript, isCutOff };
}

const abortWith = (outcome: HoldOutcome): HoldStep => [null, { type: 'abort' }, outcome];

function begin(since: number, isLatched: boolean, ...first: HoldEffect[]): HoldStep {
  const hold: Hold = { phase: 'held', since, isLatched, isOff: false, recogniser: 'starting', finals: [], partial: '' };
  return [hold, ...first, { type: 'wait', ms: HOLD_MS.longest }, { type: 'listen' }];
}

/** The next hold never waits for the last one's final words. */
const beginOver = (hold: Hold, since: number, isLatched: boolean): HoldStep =>
  begin(since, isLatched, { type: 'abort' }, outcomeOf(hold, hold.partial !== ''));

function release(hold: Hold, at: number): HoldStep {
  if (hold.isOff) return abortWith({ type: 'cancelled' });
  if (at - hold.since < HOLD_MS.shortest || hold.recogniser === 'starting') return abortWith({ type: 'missed' });
  return [
    { ...hold, phase: 'trailing' },
    { type: 'wait', ms: HOLD_MS.tail },
  ];
}

function timeOut(hold: Hold): HoldStep {
  if (hold.phase === 'held') return abortWith(outcomeOf(hold, true));
  if (hold.phase === 'stopping' || hold.recogniser === 'ended') return abortWith(outcomeOf(hold));
  return [{ ...hold, phase: 'stopping' }, { type: 'wait', ms: HOLD_MS.watchdog }, { type: 'stop' }];
}

function fail(hold: Hold, fault: SpeechFault): HoldStep {
  if (fault === 'silence') return [hold];
  const outcome = outcomeOf(hold, hold.phase === 'held');
  if (fault === 'broken') return hold.recogniser === 'starting' ? [hold] : abortWith(outcome);
  return abortWith(outcome.type === 'heard' ? outcome : { type: 'blocked', obstacle: fault });
}

function hear(hold: Hold, text: string, isFinal: boolean): Hold {
  if (text.trim() === '') return hold;
  const words = isFinal ? { finals: [...hold.finals, text], partial: '' } : { partial: text };
  return { ...hold, ...words, recogniser: 'live' };
}

/** Every hold has exactly one outcome. Words and `end` that come before its `start` belong to the hold before. */
export function stepHold(hold: Hold | null, event: HoldEvent): HoldStep {
  if (hold === null) {
    if (event.type === 'press' || event.type === 'toggle') return begin(event.at, event.type === 'toggle');
    return event.type === 'start' ? [null, { type: 'abort' }] : [null];
  }
  const isHeld = hold.phase === 'held';
  switch (event.type) {
    case 'press':
      return isHeld ? [hold] : beginOver(hold, event.at, false);
    case 'release':
      return isHeld ? release(hold, event.at) : [hold];
    case 'toggle':
      if (isHeld) return release(hold, event.at);
      // A browser's screen reader sends its tap right after a release of its own.
      return hold.phase === 'trailing' ? [hold] : beginOver(hold, event.at, true);
    case 'slide':
      return [isHeld && hold.isOff !== event.isOff ? { ...hold, isOff: event.isOff } : hold];
    case 'cancel':
      return abortWith({ type: 'cancelled' });
    case 'interrupt':
      return isHeld ? abortWith(hold.isOff ? { type: 'cancelled' } : outcomeOf(hold, true)) : [hold];
    case 'timeout':
      return timeOut(hold);
    case 'start':
      return [{ ...hold, recogniser: 'live' }];
    case 'error':
      return fail(hold, event.fault);
    case 'result':
      return [hold.recogniser === 'starting' ? hold : hear(hold, event.text, event.isFinal)];
    case 'end':
      if (hold.recogniser === 'starting') return [hold];
      return isHeld ? [{ ...hold, recogniser: 'ended' }] : [null, outcomeOf(hold)];
  }
}
