import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Vocabulary } from '@/types/recogniser';
import { ROOT } from '../support/run.mjs';
import { commandExamples } from './commands';
import { countWords, type Example } from './countWords';
import { everydaySentences } from './everyday';

const SENTENCES = join(ROOT, 'test/sentences');
const ENGLISH_PIECE = /^ ?([\p{Script=Latin}']+|[\d.,?!$€£¥:-])?$/u;

/** The parser's labelled sentences, without those written to trip it up. */
function labelledExamples(): Example[] {
  const files = readdirSync(SENTENCES).filter((file) => /^(batch|talk)/.test(file));
  const lines = files.sort().flatMap((file) => readFileSync(join(SENTENCES, file), 'utf8').trim().split('\n'));
  return lines.map((line) => JSON.parse(line)).filter(({ ask }) => !ask.includes('amount'));
}

export async function makeVocabulary(): Promise<Vocabulary> {
  // Moonshine spells with Llama's pieces.
  const { vocabById } = (await import('llama-tokenizer-js')).default;
  const pieces = vocabById
    .map((piece) => piece.replaceAll('▁', ' '))
    .map((piece) => (ENGLISH_PIECE.test(piece) ? piece : ''));
  const everyday = everydaySentences().map((say) => ({ say, trip: {}, want: {} }));
  return { pieces, counts: countWords([...labelledExamples(), ...everyday, ...commandExamples()]) };
}
