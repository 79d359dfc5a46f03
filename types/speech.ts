/** What stands between the user and speech that stays on the device. */
export type SpeechObstacle =
  | 'denied'
  | 'noMicrophone'
  | 'downloadable'
  | 'downloading'
  /** iOS fetches its model only when Dictation is turned on in the system's settings. */
  | 'needsDictation'
  | 'unavailable';

export type SpeechStatus = 'ready' | 'needsPermission' | SpeechObstacle;

/** `broken` is any other way of stopping early, such as a call. */
export type SpeechFault = 'silence' | 'broken' | SpeechObstacle;

export type SpeechEvent =
  | { type: 'start' }
  /** One stretch of speech. A partial replaces the partial before it. */
  | { type: 'result'; text: string; isFinal: boolean }
  | { type: 'error'; fault: SpeechFault }
  | { type: 'end' };

export interface SpeechListener {
  /** Goes on after `abort`, until the next `listen`: a recogniser can start late. */
  onEvent(event: SpeechEvent): void;
  /** From 0 to 1. Never called where the level cannot be had. */
  onLevel(level: number): void;
}

/** Recognition on the device only. Where that cannot be had, the door refuses to listen. */
export interface SpeechDoor {
  /** Asks the user nothing. Call it before `listen`: it chooses the model. */
  status(): Promise<SpeechStatus>;
  requestPermission(): Promise<void>;
  /** Ends when the model is there or the system has taken the download over. */
  downloadModel(): Promise<void>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
  /** `hints` are words to favour. */
  listen(hints: string[], listener: SpeechListener): void;
  /** Asks for the last words, then `end`. */
  stop(): void;
  abort(): void;
}

export interface Haptics {
  tap(): void;
  success(): void;
  warning(): void;
}
