import { OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import type { PriceRange } from '@/lib/constants/sizes';
import { CATEGORY_GRAMMAR as GRAMMAR, CATEGORY_NAMES } from '@/lib/constants/vocabulary/categories';
import { CONJUNCTIONS, PREPOSITIONS } from '@/lib/constants/vocabulary/grammar';
import type { Id } from '@/types/basics';
import { keywordTable, stemOf, type Keyword } from './text/keywords';
import { lazy, PhraseTable, type Match } from './text/phrases';
import type { Sentence } from './text/sentence';

/** What the item is, going by its main word. */
export interface Head {
  categoryId: Id;
  range: PriceRange;
  isSure: boolean;
  isPlural: boolean;
}

/** The words between two prepositions: "bus | to the museum". */
interface Part {
  /** The index of the word that opens it, or -1 for the first part. */
  link: number;
  last: number;
  keywords: Match<Keyword>[];
}

const containers = lazy(() => new PhraseTable<true>(stemOf).add(GRAMMAR.containers, true));

function keywordAt(sentence: Sentence, start: number, limit: number, names: PhraseTable<Id>): Match<Keyword> | null {
  const shipped = sentence.isGlue(start) ? null : keywordTable().match(sentence.tokens, start, limit);
  const own = names.match(sentence.tokens, start, limit);
  const isOwn =
    own && own.value !== OTHER_CATEGORY_ID && own.end >= (shipped?.end ?? 0) && own.value !== shipped?.value.categoryId;
  return isOwn ? { ...own, value: { categoryId: own.value, range: 'any', strength: 'head' } } : shipped;
}

function partsOf(sentence: Sentence, words: number[], names: PhraseTable<Id>): Part[] {
  const inItem = new Set(words);
  const parts: Part[] = [];
  let resumeAt = 0;
  for (const index of words) {
    if (index < resumeAt) continue;
    let limit = index + 1;
    while (limit < index + 6 && inItem.has(limit)) limit++;
    const keyword = keywordAt(sentence, index, limit, names);
    const link = keyword ? 0 : sentence.at(PREPOSITIONS, index) || sentence.at(CONJUNCTIONS, index);
    const previous = parts[parts.length - 1];
    const isContents = previous && sentence.word(index) === 'of' && sentence.match(containers(), index - 1);
    if (isContents)
      previous.keywords = previous.keywords.map((found) => ({ ...found, value: { ...found.value, strength: 'hint' } }));
    else if (!previous || link || !inItem.has(index - 1) || sentence.tokens[index]?.lead.includes(','))
      parts.push({ link: link ? index : -1, last: index, keywords: [] });
    const part = parts[parts.length - 1];
    resumeAt = keyword?.end ?? index + Math.max(1, link);
    if (part) part.last = resumeAt - 1;
    if (keyword) part?.keywords.push(keyword);
  }
  return parts;
}

/** English puts the head last, as in "airport coffee", except in a name such as Hotel Colosseum. */
function headOf(sentence: Sentence, { keywords }: Part, strength: Keyword['strength']): Match<Keyword> | undefined {
  const candidates = keywords.filter(({ value }) => value.strength === strength);
  const [first] = candidates;
  const last = candidates[candidates.length - 1];
  return first &&
    last &&
    sentence.at(GRAMMAR.titles, first.start) &&
    sentence.isCapitalised(last.start) &&
    sentence.isCapitalised(first.end)
    ? first
    : last;
}

export function findHead(sentence: Sentence, words: number[], names: PhraseTable<Id>): Head | null {
  const parts = partsOf(sentence, words, names);
  const [main, second] = parts;
  if (!main) return null;
  const result = ({ value, end }: Match<Keyword>, isSure: boolean, range = value.range): Head => ({
    categoryId: value.categoryId,
    range,
    isSure,
    isPlural: sentence.isPlural(end - 1) || parts.length > 1,
  });
  // The user's own category is the more exact word, wherever it stands in the main part.
  const own = main.keywords.find(({ value }) => !(value.categoryId in CATEGORY_NAMES));
  const head = own ?? headOf(sentence, main, 'head');
  if (head) return result(head, true, head.end > main.last ? head.value.range : 'any');

  const general = headOf(sentence, main, 'general');
  const hint = headOf(sentence, main, 'hint');
  const hasDestination = second !== undefined && sentence.at(GRAMMAR.destination, second.link) > 0;
  for (const part of parts.slice(1)) {
    const found = headOf(sentence, part, 'head');
    if (!found) continue;
    const isJourney = sentence.at(GRAMMAR.destination, part.link) > 0 && found.value.categoryId !== 'activities';
    if (isJourney && !general) return { categoryId: 'transport', range: 'any', isSure: false, isPlural: false };
    if (isJourney && sentence.before(GRAMMAR.fares, part.link)) break;
    const isSameKind =
      part.link < 0 ||
      sentence.at(CONJUNCTIONS, part.link) > 0 ||
      sentence.at(`${GRAMMAR.seller}, with, of, on`, part.link) > 0;
    if (general && !isSameKind && !hint && general.value.categoryId === 'shopping') return result(general, true);
    return result(found, isSameKind || general !== undefined || hint !== undefined || isClause(sentence, part), 'any');
  }
  if (hasDestination && sentence.before(GRAMMAR.fares, second.link))
    return { categoryId: 'transport', range: 'journey', isSure: true, isPlural: true };
  if (general) return result(general, true, 'any');
  const anyHint = hint ?? parts.flatMap(({ keywords }) => keywords)[0];
  if (anyHint) return result(anyHint, false, 'any');
  return hasDestination ? { categoryId: 'transport', range: 'any', isSure: false, isPlural: false } : null;
}

/** In "stopped in town for lunch", what follows "for" is the thing bought, since no article makes it a place. */
const isClause = (sentence: Sentence, { link, keywords }: Part) =>
  sentence.word(link) === 'for' && keywords[0]?.start === link + 1 && keywords[0].value.categoryId === 'food';
