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

/** Builds again only when the source has changed. The user's lists rarely do between two sentences. */
export function rebuiltOnChange<Source, Value>(
  keyOf: (source: Source) => string,
  build: (source: Source) => Value,
): (source: Source) => Value {
  let last: { key: string; value: Value } | undefined;
  return (source) => {
    const key = keyOf(source);
    if (last?.key !== key) last = { key, value: build(source) };
    return last.value;
  };
}

export const listOf = (phrases: Phrases): string[] => phrases.split(',').map((phrase) => phrase.trim());

/** Finds the longest known phrase at a place in a sentence. */
export class PhraseTable<Value> {
  private readonly root: Branch<Value> = { value: undefined, next: undefined };
  private readonly lastWords = new Set<string>();

  constructor(private readonly keyOf?: (word: string) => string) {}

  /** `merge` receives what the phrase meant so far. */
  update(phrase: string, merge: (known: Value | undefined) => Value): void {
    let branch = this.root;
    let key = '';
    for (const { word } of tokenize(phrase)) {
      key = this.keyOf?.(word) ?? word;
      const child = branch.next?.get(key) ?? { value: undefined, next: undefined };
      (branch.next ??= new Map()).set(key, child);
      branch = child;
    }
    branch.value = merge(branch.value);
    this.lastWords.add(key);
  }

  mayEndWith(word: string): boolean {
    return this.lastWords.has(this.keyOf?.(word) ?? word);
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
      branch = branch.next.get(this.keyOf?.(token.word) ?? token.word);
      if (branch?.value !== undefined) longest = { start, end: index + 1, value: branch.value };
    }
    return longest;
  }
}

const tables = new Map<Phrases, PhraseTable<true>>();

export function tableOf(phrases: Phrases): PhraseTable<true> {
  let table = tables.get(phrases);
  if (!table) tables.set(phrases, (table = new PhraseTable<true>().add(phrases, true)));
  return table;
}

/** Gives each phrase the name of its group. */
export const groupTable = <Group extends string>(groups: Record<Group, Phrases>): (() => PhraseTable<Group>) =>
  lazy(() =>
    (Object.keys(groups) as Group[]).reduce(
      (table, group) => table.add(groups[group], group),
      new PhraseTable<Group>(),
    ),
  );

export const numberTable = (
  phrasesByNumber: Record<number, Phrases>,
  keyOf?: (word: string) => string,
): (() => PhraseTable<number>) =>
  lazy(() =>
    Object.entries(phrasesByNumber).reduce(
      (table, [number, phrases]) => table.add(phrases, Number(number)),
      new PhraseTable<number>(keyOf),
    ),
  );
