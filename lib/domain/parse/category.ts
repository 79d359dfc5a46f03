import { OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import { CATEGORY_GRAMMAR as GRAMMAR, CATEGORY_NAMES } from '@/lib/constants/vocabulary/categories';
import { PREPOSITIONS } from '@/lib/constants/vocabulary/grammar';
import { foldText } from '@/lib/domain/text';
import type { Id } from '@/types/basics';
import type { ParseContext, Reading } from '@/types/parse';
import type { Head } from './head';
import { doubtful, sure } from './reading';
import { standing } from './text/corrections';
import { stemOf } from './text/keywords';
import { lazy, PhraseTable, type Match } from './text/phrases';
import type { Sentence } from './text/sentence';

const seededNames = lazy(() =>
  Object.entries(CATEGORY_NAMES).reduce((table, [id, names]) => table.add(names, id), new PhraseTable<Id>()),
);

/** The categories' names as the user has them. */
export function categoryTable({ categories }: ParseContext): PhraseTable<Id> {
  const table = new PhraseTable<Id>((word) => (word === '&' ? 'and' : stemOf(word)));
  for (const { id, name } of categories) table.update(name, () => id);
  return table;
}

function givenAt(sentence: Sentence, index: number, names: PhraseTable<Id>): Match<Id> | null {
  const [own, seeded] = [sentence.match(names, index), sentence.match(seededNames(), index)];
  const name = own && own.end >= (seeded?.end ?? 0) ? own : seeded;
  if (!name) return null;
  const trailer = sentence.next(GRAMMAR.trailer, name.end);
  const end = name.end + trailer;
  if (sentence.continuesAt(end) && !sentence.before('category, under', index)) return null;
  const noun = sentence.skipBack('the, my, our', index);
  const leadIn = noun - sentence.before(GRAMMAR.leadIn, noun);
  const preposition = leadIn < noun ? leadIn : noun - sentence.before(PREPOSITIONS, noun);
  const filing = sentence.before(GRAMMAR.filing, preposition);
  if (filing || leadIn < noun || trailer) return { start: preposition - filing, end, value: name.value };
  // On its own, beside an item: "wine 22 euros card, shopping".
  const opensClause = sentence.gap(index) === 'pause' || !sentence.isFree(index - 1);
  const closesClause =
    sentence.gap(end) === 'pause' || (index > 0 && !sentence.isFree(end)) || sentence.at('please, thanks', end) > 0;
  const isInList =
    index === 0
      ? sentence.tokens[end]?.lead.trim() === ',' && name.value === 'food'
      : sentence.isFree(index - 1) && sentence.isContent(end);
  const hasItem =
    sentence.hasContent({ start: 0, end: index }) ||
    (index === 0 && sentence.hasContent({ start: end, end: sentence.length }));
  return opensClause && closesClause && hasItem && !isInList ? { start: index, end, value: name.value } : null;
}

/** A category that is given as such. */
export function findGivenCategory(sentence: Sentence, names: PhraseTable<Id>): Id | null {
  const found = sentence.scan((index) => givenAt(sentence, index, names));
  for (const mention of found) {
    // Only free words: the lead-in may reach back into another field.
    for (let index = mention.start; index < mention.end; index++) {
      if (sentence.isFree(index)) sentence.claim({ start: index, end: index + 1 }, 'category');
    }
  }
  return standing(sentence, found).pop()?.value ?? null;
}

export function readCategory(
  given: Id | null,
  item: string | null,
  head: Head | null,
  context: ParseContext,
): Reading<Id> {
  const ids = context.categories.map(({ id }) => id);
  const learned = item === null ? undefined : context.learnedCategories.get(foldText(item));
  const known = [given, learned, head?.isSure ? head.categoryId : null].find((id) => id && ids.includes(id));
  if (known) return sure(known);
  return doubtful([head?.categoryId ?? OTHER_CATEGORY_ID, OTHER_CATEGORY_ID, ...ids].filter((id) => ids.includes(id)));
}
