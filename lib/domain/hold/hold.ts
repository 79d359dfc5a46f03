import type { SpeechEvent, SpeechFault, SpeechObstacle, Transcript, Utterance } from '@/types/speech';
import { NO_WORDS, transcriptsOf, withResult, type Words } from './words';

export const HOLD_MS = {
  shortest: 500,
  longest: 60_000,
  /** People let go during their last word. */
  tail: 300,
  /** Android drops its final result if it is stopped while words are still coming. Each new one earns this long. */
  settling: 400,
  /** A recogniser may never send `end`. */
  watchdog: 2000,
} as const;

const MOST_SETTLINGS = 4;

export interface Hold {
  /** The button is down; it is up and the microphone still open; the last words are awaited. */
  phase: 'held' | 'trailing' | 'stopping';
  since: number;
  /** Started by a tap, so no finger is down and the next tap stops it. */
  isLatched: boolean;
  /** The finger has slid off the button, so letting go cancels. */
  isOff: boolean;
  recogniser: 'starting' | 'live' | 'ended';
  words: Words;
  settlings: number;
  finish?: () => Promise<Transcript[]>;
}

export type HoldEvent =
  | SpeechEvent
  | { type: 'press' | 'release' | 'toggle'; at: number }
  | { type: 'slide'; isOff: boolean }
  /** `interrupt` is the system taking the touch or the screen away. */
  | { type: 'cancel' | 'interrupt' | 'timeout' };

export type HoldOutcome =
  | ({ type: 'heard' } & Utterance)
  /** Its words come whenever the recogniser is ready, and the next hold need not wait for them. */
  | { type: 'recorded'; finish: () => Promise<Transcript[]>; ending: Utterance['ending'] }
  | { type: 'blocked'; obstacle: SpeechObstacle }
  | { type: 'missed' | 'cancelled' };

/** There is one timer: `wait` replaces it, and it sends `timeout`. */
export type HoldEffect = { type: 'listen' | 'stop' | 'abort' } | { type: 'wait'; ms: number } | HoldOutcome;

/** A null hold is the idle button. */
type HoldStep = [hold: Hold | null, ...effects: HoldEffect[]];

const abortWith = (outcome: HoldOutcome): HoldStep => [null, { type: 'abort' }, outcome];

function outcomeOf({ words, recogniser }: Hold, isCutOff = false): HoldOutcome {
  const transcripts = transcriptsOf(words);
  const isUnsettled = words.partial.length > 0 || recogniser === 'ended';
  const ending = isCutOff ? 'cutOff' : isUnsettled ? 'unsettled' : 'whole';
  return transcripts.length === 0 ? { type: 'missed' } : { type: 'heard', transcripts, ending };
}

/** Ends the hold with what there is, and waits for nothing. */
const close = (hold: Hold, isCutOff = false): HoldStep =>
  hold.finish
    ? [null, { type: 'recorded', finish: hold.finish, ending: isCutOff ? 'cutOff' : 'whole' }]
    : abortWith(outcomeOf(hold, isCutOff));

function begin(since: number, isLatched: boolean, ...first: HoldEffect[]): HoldStep {
  const hold: Hold = {
    phase: 'held',
    since,
    isLatched,
    isOff: false,
    recogniser: 'starting',
    words: NO_WORDS,
    settlings: 0,
  };
  return [hold, ...first, { type: 'wait', ms: HOLD_MS.longest }, { type: 'listen' }];
}

/** The next hold never waits for the last one's final words. */
function beginOver(hold: Hold, since: number, isLatched: boolean): HoldStep {
  const [, ...effects] = close(hold, !hold.finish && hold.words.partial.length > 0);
  return begin(since, isLatched, ...effects);
}

function release(hold: Hold, at: number): HoldStep {
  if (hold.isOff) return abortWith({ type: 'cancelled' });
  if (at - hold.since < HOLD_MS.shortest || hold.recogniser === 'starting') return abortWith({ type: 'missed' });
  return [
    { ...hold, phase: 'trailing' },
    { type: 'wait', ms: HOLD_MS.tail },
  ];
}

function timeOut(hold: Hold): HoldStep {
  if (hold.phase !== 'trailing' || hold.recogniser === 'ended' || hold.finish)
    return close(hold, hold.phase === 'held');
  return [{ ...hold, phase: 'stopping' }, { type: 'wait', ms: HOLD_MS.watchdog }, { type: 'stop' }];
}

function fail(hold: Hold, fault: SpeechFault): HoldStep {
  if (fault === 'silence') return [hold];
  // Android answers `stop` with an error when nothing was said.
  const hasOutcome =
    hold.finish || transcriptsOf(hold.words).length > 0 || (fault === 'broken' && hold.phase === 'stopping');
  return hasOutcome ? close(hold, hold.phase === 'held') : abortWith({ type: 'blocked', obstacle: fault });
}

function hear(hold: Hold, result: Extract<SpeechEvent, { type: 'result' }>): HoldStep {
  const words = withResult(hold.words, result);
  if (words === hold.words) return [hold];
  const next: Hold = { ...hold, words, recogniser: 'live' };
  const isStillComing = hold.phase === 'trailing' && !hold.finish && !result.isFinal;
  if (!isStillComing || hold.settlings === MOST_SETTLINGS) return [next];
  return [
    { ...next, settlings: hold.settlings + 1 },
    { type: 'wait', ms: HOLD_MS.settling },
  ];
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
      if (!isHeld) return [hold];
      return hold.isOff ? abortWith({ type: 'cancelled' }) : close(hold, true);
    case 'timeout':
      return timeOut(hold);
    case 'start':
      return [{ ...hold, recogniser: 'live', finish: event.finish }];
    case 'error':
      return fail(hold, event.fault);
    case 'result':
      return hold.recogniser === 'starting' ? [hold] : hear(hold, event);
    case 'end':
      if (hold.recogniser === 'starting') return [hold];
      return isHeld ? [{ ...hold, recogniser: 'ended' }] : [null, outcomeOf(hold)];
  }
}
