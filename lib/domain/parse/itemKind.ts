import { OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import type { PriceRange } from '@/lib/constants/sizes';
import { CATEGORY_GRAMMAR as GRAMMAR, CATEGORY_NAMES } from '@/lib/constants/vocabulary/categories';
import { LINKS } from '@/lib/constants/vocabulary/grammar';
import type { Id } from '@/types/basics';
import { keywordTable, stemOf, type Keyword } from './text/keywords';
import { lazy, PhraseTable, type Match } from './text/phrases';
import type { Sentence } from './text/sentence';

/** What the item is, going by its main word. */
export interface ItemKind {
  categoryId: Id;
  range: PriceRange;
  isSure: boolean;
  /** Plural, or one of a list. */
  isSeveral: boolean;
}

/** The words between two links: "bus | to the museum | and back". */
interface Part {
  /** The index of the preposition or conjunction that opens it, or -1. */
  link: number;
  end: number;
  keywords: Match<Keyword>[];
}

const LONGEST_KEYWORD = 6;
const JOURNEY: ItemKind = { categoryId: 'transport', range: 'any', isSure: false, isSeveral: false };

const containers = lazy(() => new PhraseTable<true>(stemOf).add(GRAMMAR.containers, true));

/** A shipped keyword, or the name of one of the user's categories. */
function keywordAt(sentence: Sentence, start: number, limit: number, names: PhraseTable<Id>): Match<Keyword> | null {
  const shipped = sentence.isGlue(start) ? null : keywordTable().match(sentence.tokens, start, limit);
  const own = names.match(sentence.tokens, start, limit);
  // "The other thing" is not Other.
  const isAdjective = own?.value === OTHER_CATEGORY_ID && own.end < limit;
  if (!own || isAdjective || own.value === shipped?.value.categoryId) return shipped;
  return own.end >= (shipped?.end ?? 0)
    ? { ...own, value: { categoryId: own.value, range: 'any', strength: 'head' } }
    : shipped;
}

function partsOf(sentence: Sentence, words: number[], names: PhraseTable<Id>): Part[] {
  const inItem = new Set(words);
  const parts: Part[] = [];
  for (const index of words) {
    let part = parts[parts.length - 1];
    if (part && index < part.end) continue;
    let limit = index + 1;
    while (limit < index + LONGEST_KEYWORD && inItem.has(limit)) limit++;
    const keyword = keywordAt(sentence, index, limit, names);
    const link = keyword ? 0 : sentence.at(LINKS, index);
    if (part && sentence.at(GRAMMAR.contents, index) && sentence.match(containers(), index - 1)) {
      part.keywords = part.keywords.map((found) => ({ ...found, value: { ...found.value, strength: 'hint' } }));
    } else if (!part || link || !inItem.has(index - 1) || sentence.tokens[index]?.lead.includes(',')) {
      parts.push((part = { link: link ? index : -1, end: index, keywords: [] }));
    }
    part.end = keyword?.end ?? index + Math.max(1, link);
    if (keyword) part.keywords.push(keyword);
  }
  return parts;
}

/** English puts the head last, as in "airport coffee", except in a name such as Hotel Colosseum. */
function lastOf(sentence: Sentence, { keywords }: Part, strength: Keyword['strength']): Match<Keyword> | undefined {
  const candidates = keywords.filter(({ value }) => value.strength === strength);
  const [first] = candidates;
  const last = candidates[candidates.length - 1];
  const isNamedAfterASight = last?.value.categoryId === 'activities' && sentence.isCapitalised(last.start);
  return first && isNamedAfterASight && sentence.at(GRAMMAR.titles, first.start) ? first : last;
}

const kindWithoutPrice = ({ value }: Match<Keyword>, isSure: boolean): ItemKind => ({
  ...JOURNEY,
  categoryId: value.categoryId,
  isSure,
});

/** When the main part names nothing known, the rest may: "tickets for the museum", "stuff from the pharmacy". */
function kindFromRest(sentence: Sentence, main: Part, rest: Part[]): ItemKind | null {
  const general = lastOf(sentence, main, 'general');
  const hint = lastOf(sentence, main, 'hint');
  for (const part of rest) {
    const found = lastOf(sentence, part, 'head');
    const isSeller = sentence.at(GRAMMAR.seller, part.link) > 0;
    if (general && !(sentence.at(GRAMMAR.venue, part.link) && found && general.value.categoryId === 'lodging')) break;
    const event = found ?? lastOf(sentence, part, 'general');
    if (sentence.at(GRAMMAR.destination, part.link) && event?.value.categoryId !== 'activities') {
      const isFare = sentence.before(GRAMMAR.fares, part.link) > 0;
      if (isFare || !hint) return { ...JOURNEY, isSure: isFare };
    }
    if (!found) continue;
    const isListed = part.link < 0 || sentence.at(GRAMMAR.sameKind, part.link) > 0;
    // In "stopped in town for lunch" no article makes the last word a place or a purpose.
    const isMeal = found.start === part.link + 1 && found.value.range === 'meal';
    return kindWithoutPrice(found, isListed || isSeller || isMeal || hint !== undefined);
  }
  if (general) return kindWithoutPrice(general, true);
  const guess = hint ?? rest.flatMap(({ keywords }) => keywords)[0];
  return guess ? kindWithoutPrice(guess, false) : null;
}

export function findItemKind(sentence: Sentence, words: number[], names: PhraseTable<Id>): ItemKind | null {
  const [main, ...rest] = partsOf(sentence, words, names);
  if (!main) return null;
  // The user's own category is the more exact word, wherever it stands.
  const head =
    main.keywords.find(({ value }) => !(value.categoryId in CATEGORY_NAMES)) ?? lastOf(sentence, main, 'head');
  if (!head) return kindFromRest(sentence, main, rest);
  // A bus or a bus ticket costs so much, but a bus something may not.
  const end = head.end + (sentence.isFree(head.end) ? sentence.next(GRAMMAR.samePrice, head.end) : 0);
  return {
    categoryId: head.value.categoryId,
    range: end === main.end || sentence.role(end) === 'detail' ? head.value.range : 'any',
    isSure: true,
    isSeveral: sentence.isPlural(end - 1) || rest.length > 0,
  };
}
