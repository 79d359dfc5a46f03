/** What stands between the user and speech that stays on the device. */
export type SpeechObstacle =
  | 'denied'
  | 'noMicrophone'
  | 'downloadable'
  /** iOS fetches its model only when Dictation is turned on in the system's settings. */
  | 'needsDictation'
  | 'unavailable'
  /** The recogniser is there, and failed or was interrupted. The next try may work. */
  | 'broken';

export type SpeechStatus = 'ready' | 'needsPermission' | SpeechObstacle;

export type SpeechFault = 'silence' | SpeechObstacle;

/** One of a recogniser's few best guesses at what was said. */
export interface Transcript {
  text: string;
  /** Above 0 and up to 1. Left out when the recogniser does not say. */
  confidence?: number;
  /** Only those of which the confidence is known. */
  words?: { text: string; confidence: number }[];
}

export interface Utterance {
  /** The recogniser's best first. */
  transcripts: Transcript[];
  /** `unsettled` words may be one short. `cutOff` ones were interrupted, and may lack anything. */
  ending: 'whole' | 'unsettled' | 'cutOff';
}

/** Words for a recogniser to favour. */
export interface SpeechHints {
  /** The likeliest currency first, and its usual name first. */
  currencies: { names: string[]; soundalikes: string[] }[];
  payments: string[];
  people: string[];
}

export type SpeechEvent =
  /** A recogniser that records gives `finish`, which closes the microphone. Its results are then only for show. */
  | { type: 'start'; finish?: () => Promise<Transcript[]> }
  /** One stretch of speech. A partial replaces the partial before it, unless the recogniser has started over. */
  | { type: 'result'; transcripts: Transcript[]; isFinal: boolean; mayHaveRestarted?: boolean }
  | { type: 'error'; fault: SpeechFault }
  | { type: 'end' };

export interface SpeechListener {
  /** Goes on after `abort`, until the next `listen`: a recogniser can start late. */
  onEvent(event: SpeechEvent): void;
  /** From 0 to 1. Never called where the level cannot be had. */
  onLevel(level: number): void;
}

/** How far a recogniser that ships with the app has loaded. */
export type ModelLoading = { phase: 'fetching'; share: number } | { phase: 'failed' } | null;

/** Recognition on the device only. Where that cannot be had, the adapter refuses to listen. */
export interface SpeechAdapter {
  /** Asks the user nothing. Call it before `listen`: it chooses the model, and starts to load one that ships with the app. */
  status(): Promise<SpeechStatus>;
  requestPermission(): Promise<void>;
  /** Ends when the model is there, or its download is under way. */
  downloadModel(): Promise<void>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
  /** Null once there is nothing to wait for, and always where the system has the recogniser. */
  loading(): ModelLoading;
  onLoading(listener: () => void): () => void;
  listen(hints: SpeechHints, listener: SpeechListener): void;
  /** Asks for the last words, then `end`. */
  stop(): void;
  abort(): void;
}

export interface Haptics {
  tap(): void;
  success(): void;
  warning(): void;
}
