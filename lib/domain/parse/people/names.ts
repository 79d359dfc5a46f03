import { distance } from 'fastest-levenshtein';
import { PEOPLE_WORDS as WORDS, SPOKEN_NAMES } from '@/lib/constants/vocabulary/people';
import type { Id } from '@/types/basics';
import type { ParseContext } from '@/types/parse';
import { currencyWordAt } from '../money/currencyWords';
import { smallAt } from '../money/numerals';
import { ANY_CORRECTION } from '../text/corrections';
import type { Sentence } from '../text/sentence';
import { tokenize, type Span } from '../text/tokens';

/** A name and everyone whom it fits: nobody for a stranger, several for "David". */
export interface Name extends Span {
  ids: Id[];
  isExact: boolean;
  isMe?: boolean;
}

const LONGEST_NAME = 3;

/** One spelling for the ways that a name is written: Sara and Sarah, Lucas and Lukas, Stephen and Steven. */
const soundOf = (name: string): string =>
  name
    .replace(/ph|v/g, 'f')
    .replace(/ck|ch(?=[rl])|c(?![eihy])|q/g, 'k')
    .replace(/ch/g, 'sh')
    .replace(/g(?=[eiy])/g, 'j')
    .replace(/z/g, 's')
    .replace(/(ey|ie|ee)$|y/g, 'i')
    .replace(/([aeioug])h/g, '$1')
    .replace(/(.)\1/g, '$1');

function isNear(said: string, name: string): boolean {
  const [a, b] = [soundOf(SPOKEN_NAMES.get(said) ?? said), soundOf(SPOKEN_NAMES.get(name) ?? name)];
  const shortest = Math.min(said.length, name.length);
  const slips = shortest >= 7 ? 2 : shortest >= 4 || said.length + name.length >= 7 ? 1 : 0;
  return a === b || (a[0] === b[0] && Math.min(distance(a, b), distance(said, name)) <= slips);
}

/** Matches what is said against the trip's people. */
export class Roster {
  private readonly people: { id: Id; whole: string; forms: string[] }[];

  constructor(
    readonly sentence: Sentence,
    readonly context: ParseContext,
  ) {
    this.people = context.people.map(({ id, name }) => {
      const parts = tokenize(name).map(({ word }) => word);
      // Dictation splits and joins names freely: Min-jun, Min Jun, Minjun.
      const pairs = parts.slice(1).map((part, index) => parts[index] + part);
      return {
        id,
        whole: parts.join(''),
        forms: [parts.join(''), ...parts.filter((part) => part.length > 1), ...pairs],
      };
    });
  }

  private saidAt(start: number): (Span & { said: string })[] {
    const spans = [];
    let said = '';
    for (let end = start + 1; end <= start + LONGEST_NAME && this.sentence.isFree(end - 1); end++) {
      if (end > start + 1 && this.sentence.gap(end - 1) === 'pause') break;
      said += this.sentence.word(end - 1);
      spans.unshift({ start, end, said });
    }
    return spans;
  }

  /** `suffix` is what the name must end with: "'s" for a possessive. */
  nameAt(start: number, suffix = ''): Name | null {
    const { sentence, context } = this;
    if (!suffix && sentence.isFree(start) && sentence.at(WORDS.me, start)) {
      return { start, end: start + 1, ids: context.mePersonId ? [context.mePersonId] : [], isExact: true, isMe: true };
    }
    const spans = this.saidAt(start)
      .filter(({ said }) => said.endsWith("'s") === (suffix !== ''))
      .map((span) => ({ ...span, said: span.said.slice(0, span.said.length - suffix.length) }));
    for (const { end, said } of spans) {
      const ids = this.people.filter(({ forms }) => forms.includes(said)).map(({ id }) => id);
      if (ids.length > 0 && (sentence.keyword(start)?.end ?? 0) <= end) return { start, end, ids, isExact: true };
    }
    for (const { end, said } of spans.reverse()) {
      const isWord = (index: number) =>
        !sentence.isContent(index) || (sentence.keyword(index) && (index === 0 || !sentence.isCapitalised(index)));
      if (isWord(start) || isWord(end - 1) || smallAt(sentence, end - 1)) continue;
      const ids = this.people.filter(({ forms }) => forms.some((form) => isNear(said, form))).map(({ id }) => id);
      if (ids.length > 0) return { start, end, ids, isExact: false };
    }
    return null;
  }

  /** A word that can only be somebody's name, though nobody's here. */
  strangerAt(start: number): Name | null {
    const { sentence } = this;
    const isStranger =
      sentence.isUnknown(start) &&
      !smallAt(sentence, start) &&
      currencyWordAt(sentence, start)?.certainty !== 'firm' &&
      !sentence.at(`${WORDS.split},${WORDS.everyone},${WORDS.splitManner},${WORDS.except}`, start);
    return isStranger ? { start, end: start + 1, ids: [], isExact: false } : null;
  }

  /** "The driver", "our translator". */
  private describedAt(start: number): Name | null {
    const noun = start + this.sentence.at(WORDS.owner, start);
    return noun > start && this.sentence.isContent(noun) ? { start, end: noun + 1, ids: [], isExact: false } : null;
  }

  /** "A, B and C". It stops before a name that is the subject of "paid". */
  listAt(first: number): Name[] {
    const { sentence } = this;
    const names: Name[] = [];
    let isClosed = false;
    for (let index = first; ;) {
      const correction = names.length > 0 ? sentence.skip(ANY_CORRECTION, index) - index : 0;
      const and = names.length > 0 && !correction ? sentence.at(WORDS.and, index) : 0;
      const start = index + and + correction;
      const known = this.nameAt(start);
      const name = known ?? (correction ? null : (this.strangerAt(start) ?? (and ? this.describedAt(start) : null)));
      if (!name || (isClosed && !and && !correction)) break;
      const paysNext = sentence.next(WORDS.paid, name.end) > 0 && !sentence.at(WORDS.paidBy, name.end);
      const isSubject =
        sentence.word(start) === 'i' &&
        (!and || paysNext || sentence.next(`${WORDS.bought}, think, mean`, name.end) > 0) &&
        names.length > 0;
      if (isSubject || (paysNext && names.length > 0 && !and && !correction)) break;
      if (!known && !and && !this.leadsToName(name.end)) break;
      if (correction) names.pop();
      names.push(name);
      isClosed = and > 0;
      index = name.end;
    }
    return names;
  }

  private leadsToName(index: number): boolean {
    const and = this.sentence.at(WORDS.and, index);
    const name = this.nameAt(index + and);
    return (
      name !== null &&
      !(name.isMe && this.sentence.next(`${WORDS.paid},${WORDS.bought}`, name.end)) &&
      (and > 0 || this.sentence.isCapitalised(index - 1))
    );
  }
}
