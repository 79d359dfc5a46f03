import { joinStretches } from '@/lib/domain/hold/words';
import type { AcousticModel } from '@/types/recogniser';
import type { Transcript } from '@/types/speech';
import type { WordModel } from './phrasing';
import { asRecorded } from './recordingDoubt';
import { transcribe } from './transcribe';
import { cutOut, findSpeech, inStretches, SAMPLE_RATE, type Speech } from './voiceActivity';

/** How many transcripts the search follows at once. */
const WIDTH = { preview: 2, full: 8 };
/** In samples. After this much quiet, the sentence may be over, and is decoded in full ahead of the release. */
const PAUSE = SAMPLE_RATE * 0.1;
const PREVIEW_EVERY = SAMPLE_RATE * 0.4;

export interface Recogniser {
  model: AcousticModel;
  words: WordModel;
}

/** One hold's sound, in memory only, and the decoding that it is due. */
export class Dictation {
  isFinished = false;
  private buffer = new Float32Array(SAMPLE_RATE * 8);
  private length = 0;
  private found: Speech | null = null;
  private previewed = 0;
  /** The last full decoding, and where the voice in it ended. */
  private decoded: { voiceEnd: number; transcripts: Transcript[] } | null = null;

  add(samples: Float32Array): void {
    if (this.length + samples.length > this.buffer.length) {
      const larger = new Float32Array(2 * (this.length + samples.length));
      larger.set(this.buffer);
      this.buffer = larger;
    }
    this.buffer.set(samples, this.length);
    this.length += samples.length;
    this.found = null;
  }

  private get speech(): Speech {
    return (this.found ??= findSpeech(this.buffer.subarray(0, this.length)));
  }

  private get isPaused(): boolean {
    return this.isFinished || this.length - this.speech.voiceEnd >= PAUSE;
  }

  private hasVoiceAfter(voiceEnd: number): boolean {
    return this.speech.voiceEnd > voiceEnd + PAUSE / 2;
  }

  /** The transcripts of all that has been said, or null if some of it is still to be decoded. */
  get transcripts(): Transcript[] | null {
    if (this.speech.spans.length === 0) return [];
    return this.decoded && !this.hasVoiceAfter(this.decoded.voiceEnd) ? this.decoded.transcripts : null;
  }

  get isDue(): boolean {
    return this.transcripts === null && (this.isPaused || this.speech.voiceEnd - this.previewed >= PREVIEW_EVERY);
  }

  /**
   * Decodes what there is, and gives the best text, or null if a pause called for starting over. `breathe` comes
   * between two steps, to let more sound in.
   */
  async decode({ model, words }: Recogniser, breathe = async () => {}): Promise<string | null> {
    const { speech, isPaused: isFull } = this;
    const samples = this.buffer.subarray(0, this.length);
    const isOutdated = async () => {
      await breathe();
      return this.isPaused && (!isFull || this.hasVoiceAfter(speech.voiceEnd));
    };
    this.previewed = speech.voiceEnd;

    const stretches: Transcript[][] = [];
    for (const spans of inStretches(speech.spans).slice(isFull ? 0 : -1)) {
      const width = isFull ? WIDTH.full : WIDTH.preview;
      const transcripts = await transcribe(cutOut(samples, spans), { model, words, width, isOutdated });
      if (!transcripts) return null;
      stretches.push(transcripts);
    }
    const transcripts = joinStretches(stretches).map((transcript) => asRecorded(transcript, speech));
    if (isFull) this.decoded = { voiceEnd: speech.voiceEnd, transcripts };
    return transcripts[0]?.text ?? '';
  }
}
