import { foldText } from '@/lib/domain/text';
import type { Member } from '@/types/recogniser';

/** The classes that hold more than one word. */
export const CLASS = {
  edge: '<edge>',
  ones: '<ones>',
  teens: '<teens>',
  tens: '<tens>',
  figure: '<figure>',
  currency: '<currency>',
  person: '<person>',
  payment: '<payment>',
  thing: '<thing>',
  place: '<place>',
  rare: '<rare>',
  unknown: '<unknown>',
} as const;

export const SCALE_CLASSES = ['hundred', 'thousand', 'million'];
export const NUMBER_CLASSES: string[] = [CLASS.ones, CLASS.teens, CLASS.tens, CLASS.figure, ...SCALE_CLASSES];

const WORD = /\d+(?:[.,:]\d+)*|\p{Sc}|\p{L}+(?:'\p{L}*)?/gu;

/** Words, figures and currency signs, without punctuation. */
export const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

export const lettersOf = (word: string): string => (/^[a-z]*$/.test(word) ? word : foldText(word).replace(/'/g, ''));

export interface Term {
  wordClass: string;
  written: string;
  /** Given its class. */
  probability: number;
  letters: string;
  /** The offsets in `letters` at which a space is heard. */
  breaks: number[];
}

export function termsOf(wordClass: string, members: Member[]): Term[] {
  const total = members.reduce((sum, [, weight]) => sum + weight, 0);
  const terms = new Map<string, Term>();
  for (const [written, weight, heard = written] of members) {
    const words = wordsOf(heard).map(lettersOf);
    const breaks = words.slice(1).map((_, index) => words.slice(0, index + 1).join('').length);
    const key = `${written.toLowerCase()}|${words.join(' ')}`;
    const known = terms.get(key) ?? { wordClass, written, probability: 0, letters: words.join(''), breaks };
    terms.set(key, { ...known, probability: known.probability + weight / total });
  }
  return [...terms.values()].filter(({ letters }) => letters !== '');
}

/** The terms that begin with the same letters. Branches are made when they are first walked. */
export class Lexicon {
  /** The terms that end here. */
  readonly whole: Term[];
  readonly hasBreak: boolean;
  private readonly chances = new Map<object, number>();
  private readonly branches = new Map<string, Lexicon | null>();

  constructor(
    private readonly terms: Term[],
    readonly depth = 0,
  ) {
    this.whole = terms.filter(({ letters }) => letters.length === depth);
    this.hasBreak = terms.some(({ breaks }) => breaks.includes(depth));
  }

  /** The probability that the next term lies under this branch, given that of each class. */
  chanceAfter(classes: Map<string, number>): number {
    let chance = this.chances.get(classes);
    if (chance === undefined) {
      chance = this.terms.reduce((sum, term) => sum + term.probability * (classes.get(term.wordClass) ?? 0), 0);
      this.chances.set(classes, chance);
    }
    return chance;
  }

  next(letter: string): Lexicon | null {
    let branch = this.branches.get(letter);
    if (branch === undefined) {
      const terms = this.terms.filter(({ letters }) => letters[this.depth] === letter);
      branch = terms.length > 0 ? new Lexicon(terms, this.depth + 1) : null;
      this.branches.set(letter, branch);
    }
    return branch;
  }
}
