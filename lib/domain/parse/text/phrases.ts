import type { Phrases } from '@/lib/constants/vocabulary/grammar';
import { tokenize, type Span, type Token } from './tokens';

export type Match<Value> = Span & { value: Value };

interface Branch<Value> {
  value?: Value;
  next?: Map<string, Branch<Value>>;
}

/** Builds on first use, so that starting the app pays for no vocabulary. */
export function lazy<Value>(build: () => Value): () => Value {
  let built: Value | undefined;
  return () => (built ??= build());
}

export const listOf = (phrases: Phrases): string[] => phrases.split(',').map((phrase) => phrase.trim());

/** Finds the longest known phrase at a place in a sentence. */
export class PhraseTable<Value> {
  private readonly root: Branch<Value> = {};

  constructor(private readonly keyOf: (word: string) => string = (word) => word) {}

  /** `merge` receives what the phrase meant so far. */
  update(phrase: string, merge: (known: Value | undefined) => Value): void {
    let branch = this.root;
    for (const { word } of tokenize(phrase)) {
      const key = this.keyOf(word);
      const child = branch.next?.get(key) ?? {};
      (branch.next ??= new Map()).set(key, child);
      branch = child;
    }
    branch.value = merge(branch.value);
  }

  add(phrases: Phrases, value: Value): this {
    for (const phrase of listOf(phrases)) this.update(phrase, () => value);
    return this;
  }

  match(tokens: Token[], start: number, limit = tokens.length): Match<Value> | null {
    let longest: Match<Value> | null = null;
    let branch: Branch<Value> | undefined = this.root;
    for (let index = start; branch?.next && index < limit; index++) {
      const token = tokens[index];
      if (!token || (index > start && token.gap === 'pause')) break;
      branch = branch.next.get(this.keyOf(token.word));
      if (branch?.value !== undefined) longest = { start, end: index + 1, value: branch.value };
    }
    return longest;
  }
}

const tables = new Map<Phrases, PhraseTable<true>>();

export function tableOf(phrases: Phrases): PhraseTable<true> {
  const table = tables.get(phrases) ?? new PhraseTable<true>().add(phrases, true);
  tables.set(phrases, table);
  return table;
}

export const numberTable = (phrasesByNumber: Record<number, Phrases>): (() => PhraseTable<number>) =>
  lazy(() =>
    Object.entries(phrasesByNumber).reduce(
      (table, [number, phrases]) => table.add(phrases, Number(number)),
      new PhraseTable<number>(),
    ),
  );
