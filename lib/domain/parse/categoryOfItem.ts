import type { Id } from '@/types/basics';
import type { ParseContext } from '@/types/parse';
import { categoryTable, readCategory } from './category';
import { findItemKind } from './itemKind';
import { findItemWords } from './item';
import { isAsked } from './reading';
import { Sentence } from './text/sentence';

/** The category of a typed item: the user's last choice for it, else a sure keyword's, else none. */
export function categoryOfItem(
  item: string,
  context: Pick<ParseContext, 'categories' | 'learnedCategories'>,
): Id | null {
  const sentence = new Sentence(item);
  const kind = findItemKind(sentence, findItemWords(sentence), categoryTable(context.categories));
  const category = readCategory(null, item, kind, context);
  return isAsked(category) ? null : category.value;
}
