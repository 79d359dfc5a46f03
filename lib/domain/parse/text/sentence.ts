import {
  ARTICLES,
  BUYING_VERBS,
  CONJUNCTIONS,
  FILLER,
  HESITATIONS,
  PREPOSITIONS,
  type Phrases,
} from '@/lib/constants/vocabulary/grammar';
import { keywordTable, type Keyword } from './keywords';
import { tableOf, type Match, type PhraseTable } from './phrases';
import { tokenize, type Span, type Token } from './tokens';

/** What a word was read as. A `detail` is a number or a day that stays in the item, and an `aside` is no part of it. */
export type Role = 'price' | 'payment' | 'day' | 'people' | 'category' | 'correction' | 'detail' | 'aside';

const GLUE: Phrases = [ARTICLES, BUYING_VERBS, CONJUNCTIONS, FILLER, PREPOSITIONS].join(',');

const LONGEST_PHRASE = 5;

function withoutHesitations(tokens: Token[]): Token[] {
  const kept: Token[] = [];
  let resumeAt = -1;
  tokens.forEach((token, index) => {
    if (index < resumeAt) return;
    const hesitation = token.text === 'ER' || token.gap === 'none' ? null : tableOf(HESITATIONS).match(tokens, index);
    if (hesitation) resumeAt = hesitation.end;
    else kept.push(index === resumeAt ? { ...token, gap: 'pause', lead: ' ' } : token);
  });
  return kept;
}

/** The tokens, and which of them the readers have claimed so far. What nobody claims is the item. */
export class Sentence {
  readonly tokens: Token[];
  private readonly roles: (Role | undefined)[] = [];
  private readonly keywords: (Match<Keyword> | undefined)[] = [];
  private readonly glue: boolean[] = [];

  /** From another sentence it takes the words, with nothing claimed. */
  constructor(source: string | Token[] | Sentence) {
    if (source instanceof Sentence) {
      ({ tokens: this.tokens, keywords: this.keywords, glue: this.glue } = source);
      return;
    }
    this.tokens = typeof source === 'string' ? withoutHesitations(tokenize(source)) : source;
    for (const keyword of this.scan((index) => this.match(keywordTable(), index))) {
      for (let index = keyword.start; index < keyword.end; index++) this.keywords[index] = keyword;
    }
    for (const { start, end } of this.findAll(GLUE)) {
      for (let index = start; index < end; index++) {
        // "Check-in" and "A7".
        const isJoined =
          this.gap(index) === 'hyphen' ||
          this.gap(index + 1) === 'hyphen' ||
          (this.word(index) === 'a' && this.gap(index + 1) === 'none');
        this.glue[index] = !isJoined && !this.isInName(index) && (end - start > 1 || !this.keywords[index]);
      }
    }
  }

  get length(): number {
    return this.tokens.length;
  }

  word(index: number): string {
    return this.tokens[index]?.word ?? '';
  }

  /** As it was written. */
  textOf({ start, end }: Span = { start: 0, end: this.length }): string {
    return this.tokens
      .slice(start, end)
      .map(({ lead, text }, index) => (index > 0 ? lead : '') + text)
      .join('');
  }

  /** Both ends of the sentence count as pauses. */
  gap(index: number): Token['gap'] {
    return this.tokens[index]?.gap ?? 'pause';
  }

  /** No pause comes before this token. */
  runsOn(index: number): boolean {
    return this.gap(index) !== 'pause';
  }

  match<Value>(table: PhraseTable<Value>, index: number): Match<Value> | null {
    return table.match(this.tokens, index);
  }

  /** The number of tokens in the longest of the phrases that starts here, or 0. */
  at(phrases: Phrases, index: number): number {
    return (tableOf(phrases).match(this.tokens, index)?.end ?? index) - index;
  }

  /** Like `at`, but not across a pause. */
  next(phrases: Phrases, index: number): number {
    return this.gap(index) === 'pause' ? 0 : this.at(phrases, index);
  }

  /** The number of tokens in the longest of the phrases that ends just before here, or 0. */
  before(phrases: Phrases, end: number): number {
    const table = tableOf(phrases);
    if (!table.mayEndWith(this.word(end - 1))) return 0;
    for (let start = Math.max(0, end - LONGEST_PHRASE); start < end; start++) {
      if (table.match(this.tokens, start, end)?.end === end) return end - start;
    }
    return 0;
  }

  /** One of the phrases ends just before here, with no pause after it. */
  directlyAfter(phrases: Phrases, index: number): boolean {
    return this.runsOn(index) && this.before(phrases, index) > 0;
  }

  /** Where the phrases that follow each other from here end. */
  skip(phrases: Phrases, index: number): number {
    let end = index;
    for (let length = this.at(phrases, end); length > 0; length = this.at(phrases, end)) end += length;
    return end;
  }

  /** Where the phrases that lead up to here start. */
  skipBack(phrases: Phrases, end: number): number {
    let start = end;
    for (let length = this.before(phrases, start); length > 0; length = this.before(phrases, start)) start -= length;
    return start;
  }

  /** Everything that `read` finds among the unclaimed tokens, from left to right, without overlaps. */
  scan<Found extends Span>(read: (index: number) => Found | null): Found[] {
    const found: Found[] = [];
    for (let index = 0; index < this.length;) {
      const next = this.isFree(index) ? read(index) : null;
      if (next) found.push(next);
      index = Math.max(index + 1, next?.end ?? 0);
    }
    return found;
  }

  findAll(phrases: Phrases): Span[] {
    const table = tableOf(phrases);
    return this.scan((index) => table.match(this.tokens, index));
  }

  /** A quick test that lets a reader pass over a sentence. It may be true when no whole phrase is there. */
  mayHave(phrases: Phrases): boolean {
    const table = tableOf(phrases);
    for (const { word } of this.tokens) if (table.mayEndWith(word)) return true;
    return false;
  }

  claim({ start, end }: Span, role: Role | undefined): void {
    for (let index = start; index < end; index++) this.roles[index] = role;
  }

  /** Leaves what another reader has claimed. */
  claimFree({ start, end }: Span, role: Role): void {
    for (let index = start; index < end; index++) this.roles[index] ??= role;
  }

  has(role: Role, { start, end }: Span = { start: 0, end: this.length }): boolean {
    for (let index = start; index < end; index++) if (this.roles[index] === role) return true;
    return false;
  }

  role(index: number): Role | undefined {
    return this.roles[index];
  }

  isFree(index: number): boolean {
    return index >= 0 && index < this.length && this.roles[index] === undefined;
  }

  keyword(index: number): Match<Keyword> | undefined {
    return this.keywords[index];
  }

  /** Part of a known thing of several words, which is no number, currency or payment: Five Guys, pound cake, SIM card. */
  isInName(index: number): boolean {
    const keyword = this.keywords[index];
    return keyword !== undefined && keyword.end - keyword.start > 1;
  }

  isGlue(index: number): boolean {
    return this.glue[index] === true;
  }

  /** An unclaimed word that means something. */
  isContent(index: number): boolean {
    return this.isFree(index) && this.tokens[index]?.kind === 'word' && !this.isGlue(index);
  }

  /** A content word that runs on from the token before it. */
  continuesAt(index: number): boolean {
    return this.gap(index) !== 'pause' && this.isContent(index);
  }

  isUnknown(index: number): boolean {
    return this.isContent(index) && !this.keywords[index];
  }

  isPlural(index: number): boolean {
    return /[^su']s$/.test(this.word(index));
  }

  isCapitalised(index: number): boolean {
    return /^\p{Lu}/u.test(this.tokens[index]?.text ?? '');
  }

  /** Its capital is not there to open a sentence: the "Half" of Half Moon Bay. */
  isProperName(index: number): boolean {
    return index > 0 && this.runsOn(index) && /^\p{Lu}\p{Ll}/u.test(this.tokens[index]?.text ?? '');
  }

  hasContent({ start, end }: Span): boolean {
    for (let index = start; index < end; index++) if (this.isContent(index)) return true;
    return false;
  }
}
