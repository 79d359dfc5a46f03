import type { Continuation, Decoder } from '@/types/recogniser';
import { Phrasing, spokenLengthOf, type WordModel } from './phrasing';

const START = 1;
const END = 2;
/** In log probability: how far below the best a piece, an unfinished text or a finished one is still followed. */
const PIECE_DEPTH = 13;
const BEAM_DEPTH = 9;
const FINISHED_DEPTH = 4;
/** The model gives a little chance to ending anywhere, and a short text would win by that. */
const LEAST_END = -4;
/** Pieces tried at each step, for each place in the beam. */
const FAN = 48;
/** The first word has nothing before it to go by, so the beam starts twice as wide. */
const WIDE_STEPS = 3;
/** Of texts that differ only in the item's name. More would crowd out other readings of the money. */
const MOST_ALIKE = 3;

/** A text as the acoustic model spelled it. */
export interface Spelling {
  text: string;
  /** That model's log probability for the whole, and for each piece. */
  sound: number;
  steps: [piece: string, logChance: number][];
  /** About how many letters it would take to spell out. */
  length: number;
  phrasing: Phrasing;
}

type Candidate = Spelling & Continuation;

export interface Found {
  biased: Spelling[];
  unbiased: Spelling;
  /** The log probability that there are no words at all. */
  wordless: number;
}

export interface Search {
  decode: Decoder;
  pieces: string[];
  words: WordModel;
  /** How many texts are followed at once. */
  width: number;
  mostSteps: number;
  /** Asked before each step. */
  isOutdated(): Promise<boolean>;
}

const logSum = (a: number, b: number) => Math.max(a, b) + Math.log1p(Math.exp(-Math.abs(a - b)));

/** Sorts and shortens the list in place, and gives the lowest value left. */
function keepBest(pieces: [piece: number, value: number][], most: number): number {
  pieces.sort((a, b) => b[1] - a[1]).splice(most);
  return pieces.at(-1)?.[1] ?? -Infinity;
}

function largestOf(values: Float32Array): number {
  let largest = values[0]!;
  for (let index = 1; index < values.length; index++) if (values[index]! > largest) largest = values[index]!;
  return largest;
}

/** The likeliest usable pieces, with their log probabilities. */
function likeliest(logits: Float32Array, pieces: string[], most: number): [piece: number, logChance: number][] {
  const top = largestOf(logits);
  const found: [piece: number, gap: number][] = [];
  let least = -PIECE_DEPTH;
  let total = 0;
  for (let piece = 0; piece < logits.length; piece++) {
    const gap = logits[piece]! - top;
    if (gap < -PIECE_DEPTH) continue;
    total += Math.exp(gap);
    if (gap < least || !(piece === END || pieces[piece])) continue;
    // Thousands can pass, and sorting them all would take a tenth of the search's time.
    if (found.push([piece, gap]) === 2 * most) least = keepBest(found, most);
  }
  keepBest(found, most);
  return found.map(([piece, gap]) => [piece, gap - Math.log(total)]);
}

/** Letter case and punctuation do not make another candidate. */
function merge(found: Map<string, Candidate>, candidate: Candidate) {
  const spaced = candidate.text.toLowerCase().replace(/[ ,.?!-]+/g, ' ');
  const key = candidate.piece === END ? spaced.trim() : spaced.trimStart();
  const twin = found.get(key);
  const kept = twin && twin.sound > candidate.sound ? twin : candidate;
  found.set(key, twin ? { ...kept, sound: logSum(twin.sound, candidate.sound) } : kept);
}

function prune(candidates: Candidate[], width: number, least: number): Candidate[] {
  const ranked = candidates
    .map((candidate) => {
      const { score, gist } = candidate.phrasing.prospect();
      return { candidate, gist, score: candidate.sound + score };
    })
    .sort((a, b) => b.score - a.score);
  const floor = Math.max(least, (ranked[0]?.score ?? 0) - BEAM_DEPTH);
  const alike = new Map<string, number>();
  const kept: Candidate[] = [];
  for (const { candidate, gist, score } of ranked) {
    if (kept.length === width || score < floor) break;
    const count = alike.get(gist) ?? 0;
    alike.set(gist, count + 1);
    if (count < MOST_ALIKE) kept.push(candidate);
  }
  return kept;
}

/** Finds the spellings that both models like and, beside them, the one that the acoustic model alone would give. */
export async function beamSearch({
  decode,
  pieces,
  words,
  width,
  mostSteps,
  isOutdated,
}: Search): Promise<Found | null> {
  const phrasing = Phrasing.empty(words);
  let unbiased: Candidate = { text: '', sound: 0, steps: [], length: 0, phrasing, row: 0, piece: START };
  let beam = [unbiased];
  const finished = new Map<string, Candidate>();
  let bestFinished = -Infinity;
  let wordless = -Infinity;

  function extend(from: Candidate, row: number, piece: number, logChance: number): Candidate {
    const added = pieces[piece] ?? '';
    return {
      text: from.text + added,
      sound: from.sound + logChance,
      steps: [...from.steps, [added, logChance]],
      length: from.length + spokenLengthOf(added),
      phrasing: from.phrasing.with(added),
      row,
      piece,
    };
  }

  for (let step = 0; step < mostSteps && (beam.length > 0 || unbiased.piece !== END); step++) {
    if (await isOutdated()) return null;
    const isInBeam = beam.some(({ text }) => text === unbiased.text);
    const rows = unbiased.piece === END || isInBeam ? beam : [...beam, unbiased];
    const found = (await decode(rows)).map((logits) =>
      likeliest(logits, pieces, Math.ceil((FAN * width) / rows.length)),
    );
    if (step === 0) wordless = found[0]?.find(([piece]) => piece === END)?.[1] ?? -Infinity;
    // The model sometimes ends at once on clear speech, so the search goes on regardless.
    const options = found.map((row) =>
      row.filter(([piece, logChance]) => piece !== END || (step > 0 && logChance > LEAST_END)),
    );

    if (unbiased.piece !== END) {
      const row = rows.findIndex(({ text }) => text === unbiased.text);
      unbiased = extend(unbiased, row, ...(options[row]?.[0] ?? [END, 0]));
    }

    const candidates = new Map<string, Candidate>();
    beam.forEach((from, row) => {
      for (const [piece, logChance] of options[row] ?? []) {
        const next = extend(from, row, piece, logChance);
        merge(piece === END ? finished : candidates, next);
        if (piece === END)
          bestFinished = Math.max(bestFinished, next.sound + (next.phrasing.readings()[0]?.score ?? 0));
      }
    });
    beam = prune([...candidates.values()], step < WIDE_STEPS ? 2 * width : width, bestFinished - FINISHED_DEPTH);
  }
  return { biased: [...finished.values()], unbiased, wordless };
}
