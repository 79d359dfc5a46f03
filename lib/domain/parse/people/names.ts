import { ARTICLES } from '@/lib/constants/vocabulary/grammar';
import { PEOPLE_WORDS as WORDS } from '@/lib/constants/vocabulary/people';
import type { Id } from '@/types/basics';
import type { ParseContext } from '@/types/parse';
import { currencyWordAt } from '../money/currencyWords';
import { smallAt } from '../money/numerals';
import { ANY_CORRECTION } from '../text/corrections';
import { rebuiltOnChange } from '../text/phrases';
import type { Sentence } from '../text/sentence';
import { tokenize, type Span } from '../text/tokens';
import { isNear, spellingOf, type Spelling } from './nearNames';

/** A name and everyone whom it fits: nobody for a stranger, several for "David". */
export interface Name extends Span {
  ids: Id[];
  isExact: boolean;
  isMe?: boolean;
  /** Written as a thing is: "tea with ginger", on a trip with a Ginger. */
  mayBeAThing?: boolean;
}

const LONGEST_NAME = 3;
const POSSESSIVE = "'s";
const NO_NAMES = [WORDS.split, WORDS.everyone, WORDS.splitManner, WORDS.except, WORDS.placeTitle].join();

export const isSomeone = ({ ids, isMe }: Name): boolean => ids.length > 0 || isMe === true;

/** Dictation splits and joins names freely (Min-jun, Min Jun, Minjun), so they compare without gaps. */
function formsOf(name: string): Spelling[] {
  const parts = tokenize(name).map(({ word }) => word);
  const pairs = parts.slice(1).map((part, index) => parts[index] + part);
  return [...new Set([parts.join(''), ...parts.filter(({ length }) => length > 1), ...pairs])].map(spellingOf);
}

const spellingsOf = rebuiltOnChange(
  (people: ParseContext['people']) => people.map(({ id, name }) => id + name).join('\n'),
  (people) => people.map(({ id, name }) => ({ id, forms: formsOf(name) })),
);

/** Matches what is said against the trip's people. */
export class Roster {
  private readonly people: { id: Id; forms: Spelling[] }[];

  constructor(
    readonly sentence: Sentence,
    readonly context: ParseContext,
  ) {
    this.people = context.people.length > 0 ? spellingsOf(context.people) : [];
  }

  nameAt(start: number): Name | null {
    const { sentence, context } = this;
    if (!sentence.isFree(start) || !sentence.at(WORDS.me, start)) return this.personAt(start, '');
    return { start, end: start + 1, ids: context.mePersonId ? [context.mePersonId] : [], isExact: true, isMe: true };
  }

  /** "Tom's". */
  ownerAt(start: number): Name | null {
    return this.personAt(start, POSSESSIVE);
  }

  /** The number of tokens that name the fund. Its own name counts only if it could name nothing else. */
  fundAt(start: number): number {
    const { sentence, context } = this;
    if (sentence.isInName(start)) return 0;
    const own = context.fundName ? sentence.at(context.fundName, start) : 0;
    return own && sentence.before(WORDS.fundNoun, start + own) ? own : sentence.at(WORDS.fund, start);
  }

  /** A word that may be the name of someone who is not on the trip. */
  strangerAt(start: number): Name | null {
    const isStranger = this.sentence.isUnknown(start) && !this.isMoneyAt(start) && !this.sentence.at(NO_NAMES, start);
    return isStranger ? { start, end: start + 1, ids: [], isExact: false } : null;
  }

  /** "The driver", "our translator". */
  describedAt(start: number): Name | null {
    const noun = start + this.sentence.at(WORDS.owner, start);
    return noun > start && this.sentence.isContent(noun) && !this.isMoneyAt(noun)
      ? { start, end: noun + 1, ids: [], isExact: false }
      : null;
  }

  isMoneyAt(index: number): boolean {
    return smallAt(this.sentence, index) !== null || currencyWordAt(this.sentence, index)?.certainty === 'firm';
  }

  /** Where the verb is in "Tom has just paid". */
  verbAfter(nameEnd: number): number {
    return this.sentence.skip(WORDS.adverb, nameEnd);
  }

  /** "Paid" follows, with the name before it as its subject. */
  paysAt(index: number): boolean {
    const verb = this.verbAfter(index);
    return (
      this.sentence.runsOn(index) && this.sentence.at(WORDS.paid, verb) > 0 && !this.sentence.at(WORDS.paidBy, verb)
    );
  }

  /** In "for A and B paid" the last name may be the payer's. */
  endsInPaid(index: number): boolean {
    return this.paysAt(index) && !this.sentence.runsOn(index + this.sentence.at(WORDS.paid, index));
  }

  /** "A, B and C". It stops before a name that opens the next clause: "for A, B paid". */
  listAt(start: number): Name[] {
    const { sentence } = this;
    const first = this.nameAt(start) ?? this.strangerInListAt(start);
    const names = first ? [first] : [];
    let isClosed = false;
    for (let last = first; last;) {
      const corrected = sentence.skip(ANY_CORRECTION, last.end);
      const isCorrection = corrected > last.end;
      const next = isCorrection ? corrected : last.end + sentence.at(WORDS.and, last.end);
      const isJoined = next > last.end;
      last = this.nameAt(next);
      if (!isCorrection)
        last ??= isJoined
          ? (this.strangerAt(next) ?? this.describedAt(next))
          : this.strangerInListAt(next, names.length > 1);
      if (!last || this.opensClause(last, isJoined) || (isClosed && !isJoined)) break;
      // "A and B, no, C and D" starts again.
      if (isCorrection) names.splice(isClosed && sentence.at(WORDS.and, last.end) ? 0 : -1);
      names.push(last);
      isClosed = isJoined;
    }
    return names;
  }

  private opensClause({ start, end }: Name, isJoined: boolean): boolean {
    const isI = this.sentence.at(WORDS.i, start) > 0;
    const hasVerb = [WORDS.paid, WORDS.bought].some((verbs) => this.sentence.next(verbs, this.verbAfter(end)));
    return isI ? !isJoined || hasVerb : !isJoined && this.paysAt(end);
  }

  /** An unknown word counts as a name only when a known one follows it, or it continues a list. */
  private strangerInListAt(start: number, continuesList = false): Name | null {
    const stranger = this.strangerAt(start);
    if (continuesList) return stranger;
    const and = this.sentence.at(WORDS.and, start + 1);
    const next = stranger && this.nameAt(start + 1 + and);
    return next && !this.opensClause(next, and > 0) && (and > 0 || this.sentence.isCapitalised(start))
      ? stranger
      : null;
  }

  private personAt(start: number, suffix: string): Name | null {
    const { sentence } = this;
    const spans: { end: number; said: string }[] = [];
    for (let end = start + 1, said = ''; end <= start + LONGEST_NAME && sentence.isFree(end - 1); end++) {
      if (end > start + 1 && !sentence.runsOn(end - 1)) break;
      said += sentence.word(end - 1);
      if (said.endsWith(POSSESSIVE) === (suffix !== ''))
        spans.push({ end, said: said.slice(0, said.length - suffix.length) });
    }
    const fitting = (fits: (form: Spelling) => boolean) =>
      this.people.filter(({ forms }) => forms.some(fits)).map(({ id }) => id);
    for (const { end, said } of [...spans].reverse()) {
      const ids = fitting(({ text }) => text === said);
      const thing = sentence.keyword(start);
      if (ids.length === 0 || (thing?.end ?? 0) > end) continue;
      // The first word has a capital whatever it is.
      const isPart = !this.people.some(({ forms }) => forms[0]?.text === said);
      const isLowerCase = end === start + 1 && (!sentence.isCapitalised(start) || (start === 0 && isPart));
      if (this.isAPlace(start, end) || (isLowerCase && this.isPlainWord(start))) return null;
      const isNextToAThing = sentence.runsOn(end) && sentence.isFree(end) && sentence.keyword(end) !== undefined;
      const mayBeAThing = isLowerCase && (thing?.value.strength === 'head' || isNextToAThing);
      return { start, end, ids, isExact: true, mayBeAThing };
    }
    for (const { end, said } of spans) {
      if (!this.mayBeAName(start) || !this.mayBeAName(end - 1)) continue;
      const spelling = spellingOf(said);
      const ids = fitting((form) => isNear(spelling, form));
      if (ids.length > 0) return this.isAPlace(start, end) ? null : { start, end, ids, isExact: false };
    }
    return null;
  }

  private isAPlace(start: number, end: number): boolean {
    const { sentence } = this;
    const hasNoun = sentence.next(WORDS.placeNoun, end) > 0 && sentence.isCapitalised(end);
    return hasNoun || sentence.directlyAfter(WORDS.placeTitle, start);
  }

  /** "For an hour" and "the hotel bill", on a trip with an An and a Bill. */
  private isPlainWord(index: number): boolean {
    const { sentence } = this;
    const endsAThing = sentence.keyword(index - 1) !== undefined || sentence.before(ARTICLES, index) > 0;
    return sentence.isGlue(index) || (sentence.keyword(index) !== undefined && sentence.runsOn(index) && endsAThing);
  }

  /** "With rice" is not with Rick, unless dictation gave it a capital. */
  private mayBeAName(index: number): boolean {
    const { sentence } = this;
    const isThing = sentence.keyword(index) !== undefined && (index === 0 || !sentence.isCapitalised(index));
    return sentence.isContent(index) && !isThing && !sentence.isInName(index) && !this.isMoneyAt(index);
  }
}
