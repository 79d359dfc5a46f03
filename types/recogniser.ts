import type { ModelLoading, SpeechHints, Transcript } from './speech';

/** A way of hearing a word or phrase of some class. `heard` differs from `written` for a homophone. */
export type Member = [written: string, weight: number, heard?: string];

/** What was counted from example sentences. A frequent word is a class by itself. */
export interface WordCounts {
  /** By the three classes, with spaces between. */
  trigrams: Record<string, number>;
  members: Record<string, Member[]>;
}

/** One row of a decoding step: the row of the last step that it continues, and the piece that it adds. */
export interface Continuation {
  row: number;
  piece: number;
}

/** Gives each row's logits for its next piece. */
export type Decoder = (rows: Continuation[]) => Promise<Float32Array[]>;

export interface AcousticModel {
  /** The text of each piece, by id. Empty for a piece that English has no use for. */
  pieces: string[];
  /** Takes mono samples at 16 kHz. */
  encode(samples: Float32Array): Promise<Decoder>;
}

/** The recogniser's files, as the build lists them in speech.json. Addresses are from the app's root. */
export interface SpeechFiles {
  worker: string;
  parts: Record<'runtime' | 'encoder' | 'decoder' | 'vocabulary', { address: string; bytes: number }>;
}

export interface Vocabulary {
  pieces: string[];
  counts: WordCounts;
}

/** Holds are numbered. */
export type ToRecogniser =
  | { type: 'load'; root: string; parts: SpeechFiles['parts'] }
  | { type: 'begin'; hold: number; hints: SpeechHints }
  | { type: 'sound'; hold: number; samples: Float32Array }
  | { type: 'finish' | 'drop'; hold: number };

export type FromRecogniser =
  | { type: 'loading'; loading: ModelLoading }
  | { type: 'preview'; hold: number; text: string }
  /** Null if the recogniser failed on it. */
  | { type: 'heard'; hold: number; transcripts: Transcript[] | null };
