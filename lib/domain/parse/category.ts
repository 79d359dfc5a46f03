import { OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import { CATEGORY_GRAMMAR as GRAMMAR, CATEGORY_NAMES } from '@/lib/constants/vocabulary/categories';
import { PREPOSITIONS } from '@/lib/constants/vocabulary/grammar';
import { foldText } from '@/lib/domain/text';
import type { Id } from '@/types/basics';
import type { ParseContext, Reading } from '@/types/parse';
import type { ItemKind } from './itemKind';
import { doubtful, sure } from './reading';
import { afterCorrections } from './text/corrections';
import { stemOf } from './text/keywords';
import { groupTable, PhraseTable, rebuiltOnChange, type Match } from './text/phrases';
import type { Sentence } from './text/sentence';

const seededNames = groupTable(CATEGORY_NAMES);

type Categories = ParseContext['categories'];

const withFormer = (categories: Categories) => [...categories.flatMap(({ formerly = [] }) => formerly), ...categories];

/** The categories' names as the user has them, or had them before they were replaced. */
export const categoryTable = rebuiltOnChange(
  (categories: Categories) =>
    withFormer(categories)
      .map(({ id, name }) => id + name)
      .join('\n'),
  (categories) => {
    const table = new PhraseTable<Id>((word) => (word === '&' ? 'and' : stemOf(word)));
    for (const { id, name } of withFormer(categories)) table.update(name, () => id);
    return table;
  },
);

/** On its own, beside an item: "wine 22 euros card, shopping". "Food, drinks and ice" is a list. */
function standsAlone(sentence: Sentence, { start, end, value }: Match<Id>): boolean {
  if (start === 0) {
    const next = sentence.keyword(end)?.value.categoryId;
    return !sentence.runsOn(end) && next !== value && sentence.hasContent({ start: end, end: sentence.length });
  }
  const opensClause = !sentence.runsOn(start) || !sentence.isFree(start - 1);
  const closesClause = !sentence.runsOn(end) || !sentence.isFree(end) || sentence.at(GRAMMAR.closing, end) > 0;
  const isInList = sentence.isFree(start - 1) && sentence.isContent(end);
  return opensClause && closesClause && !isInList && sentence.hasContent({ start: 0, end: start });
}

function nameAt(sentence: Sentence, index: number, names: PhraseTable<Id>): Match<Id> | null {
  const own = sentence.match(names, index);
  const seeded = sentence.match(seededNames(), index);
  return own && own.end >= (seeded?.end ?? 0) ? own : seeded;
}

/** The first of the user's categories that the unclaimed words name. */
export function namedCategory(sentence: Sentence, { categories }: ParseContext): Match<Id> | undefined {
  return sentence
    .scan((index) => nameAt(sentence, index, categoryTable(categories)))
    .find(({ value }) => categories.some(({ id }) => id === value));
}

function givenAt(sentence: Sentence, index: number, names: PhraseTable<Id>): Match<Id> | null {
  const name = nameAt(sentence, index, names);
  if (!name) return null;
  const end = name.end + sentence.next(GRAMMAR.trailer, name.end);
  if (sentence.continuesAt(end) && !sentence.before(GRAMMAR.plainLeadIn, index)) return null;
  const noun = sentence.skipBack(GRAMMAR.owner, index);
  const leadIn = sentence.before(GRAMMAR.leadIn, noun);
  const start = noun - (leadIn || sentence.before(PREPOSITIONS, noun));
  const filing = sentence.before(GRAMMAR.filing, start);
  if (filing || leadIn || end > name.end) return { ...name, start: start - filing, end };
  return standsAlone(sentence, name) ? name : null;
}

/** A category that is given as such. */
export function findGivenCategory(sentence: Sentence, names: PhraseTable<Id>): Id | null {
  const found = sentence.scan((index) => givenAt(sentence, index, names));
  // The lead-in may reach back into another field.
  for (const mention of found) sentence.claimFree(mention, 'category');
  return afterCorrections(sentence, found).pop()?.value ?? null;
}

export function readCategory(
  given: Id | null,
  item: string | null,
  kind: ItemKind | null,
  context: Pick<ParseContext, 'categories' | 'learnedCategories'>,
): Reading<Id> {
  const ids = context.categories.map(({ id }) => id);
  const learned =
    item === null || context.learnedCategories.size === 0 ? null : context.learnedCategories.get(foldText(item));
  const listed = (id: Id | null | undefined) =>
    ids.find((each) => each === id) ??
    context.categories.find(({ formerly }) => formerly?.some((former) => former.id === id))?.id;
  const known = listed(given) ?? listed(learned) ?? listed(kind?.isSure ? kind.categoryId : null);
  if (known) return sure(known);
  const likeliest = listed(kind?.categoryId) ?? OTHER_CATEGORY_ID;
  return doubtful([likeliest, OTHER_CATEGORY_ID, ...ids].filter((id) => ids.includes(id)));
}
