export const SAMPLE_RATE = 16_000;

const FRAME = SAMPLE_RATE / 50;
/** In decibels: the faintest voice, how far a voice rises above the room, and how far its softest sounds fall. */
const FAINTEST = -60;
const ABOVE_ROOM = 9;
const BELOW_PEAK = 35;
/** The loudness at which the model is given speech. */
const LOUDNESS = -18;
/** In frames. */
const SHORTEST_SPEECH = 8;
const MARGIN = 10;
/** In samples. The model loses its place in longer speech. */
const LONGEST_STRETCH = 15 * SAMPLE_RATE;

/** In samples. */
export interface Span {
  start: number;
  end: number;
}

export interface Speech {
  /** Where there is a voice, with a margin for soft sounds. Steady noise has none. */
  spans: Span[];
  voiceEnd: number;
  /** How far the voice's peaks rise above the room, in decibels. */
  aboveRoom: number;
  isClippedAtStart: boolean;
  isClippedAtEnd: boolean;
}

export function decibelsOf(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index]! ** 2;
  return 10 * Math.log10(energy / samples.length + 1e-12);
}

export function findSpeech(samples: Float32Array): Speech {
  const levels = Array.from({ length: Math.floor(samples.length / FRAME) }, (_, frame) =>
    decibelsOf(samples.subarray(frame * FRAME, (frame + 1) * FRAME)),
  );
  // A microphone gives nothing at all while it opens, which is not how quiet the room is.
  const firstSound = levels.findIndex((level) => level > -100);
  const sorted = levels.slice(firstSound).sort((a, b) => a - b);
  const room = sorted[Math.floor(sorted.length / 10)] ?? 0;
  const peak = sorted.at(-SHORTEST_SPEECH) ?? -Infinity;
  const hasVoice = peak >= Math.max(FAINTEST, room + ABOVE_ROOM);
  const threshold = hasVoice ? Math.max(room + ABOVE_ROOM / 2, peak - BELOW_PEAK) : Infinity;

  const spans: Span[] = [];
  let voiceEnd = 0;
  levels.forEach((level, frame) => {
    if (level < threshold) return;
    voiceEnd = (frame + 1) * FRAME;
    const span = { start: Math.max(0, frame - MARGIN) * FRAME, end: voiceEnd + MARGIN * FRAME };
    const last = spans.at(-1);
    if (last && span.start <= last.end && span.end - last.start <= LONGEST_STRETCH) last.end = span.end;
    else spans.push({ ...span, start: Math.max(span.start, last?.end ?? 0) });
  });
  const isVoice = (level = -Infinity) => level > Math.max(threshold, (room + peak) / 2, peak - BELOW_PEAK / 2);
  return {
    spans,
    voiceEnd,
    aboveRoom: peak - room,
    isClippedAtStart: isVoice(levels[firstSound]),
    isClippedAtEnd: isVoice(levels.at(-1)),
  };
}

const lengthOf = (spans: Span[]) => spans.reduce((sum, { start, end }) => sum + end - start, 0);

/** In groups that are short enough for the model. */
export function inStretches(spans: Span[]): Span[][] {
  const stretches: Span[][] = [];
  for (const span of spans) {
    const last = stretches.at(-1);
    if (last && lengthOf([...last, span]) <= LONGEST_STRETCH) last.push(span);
    else stretches.push([span]);
  }
  return stretches;
}

/** The spans joined, at one loudness. What lies beyond the recording is silence. */
export function cutOut(samples: Float32Array, spans: Span[]): Float32Array {
  const joined = new Float32Array(lengthOf(spans));
  let offset = 0;
  for (const { start, end } of spans) {
    joined.set(samples.subarray(start, end), offset);
    offset += end - start;
  }
  const gain = 10 ** ((LOUDNESS - decibelsOf(joined)) / 20);
  return joined.map((sample) => sample * gain);
}
