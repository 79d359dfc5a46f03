import type { PriceRange } from '@/lib/constants/sizes';
import { ACTIVITIES } from '@/lib/constants/vocabulary/keywords/activities';
import { FOOD } from '@/lib/constants/vocabulary/keywords/food';
import { LODGING } from '@/lib/constants/vocabulary/keywords/lodging';
import { OTHER } from '@/lib/constants/vocabulary/keywords/other';
import { SHOPPING } from '@/lib/constants/vocabulary/keywords/shopping';
import { TRANSPORT } from '@/lib/constants/vocabulary/keywords/transport';
import type { KeywordGroups, KeywordStrength } from '@/lib/constants/vocabulary/keywords/types';
import type { Id } from '@/types/basics';
import { lazy, PhraseTable } from './phrases';

export interface Keyword {
  categoryId: Id;
  range: PriceRange;
  strength: KeywordStrength;
}

export const KEYWORDS_BY_CATEGORY: Record<Id, KeywordGroups> = {
  food: FOOD,
  transport: TRANSPORT,
  lodging: LODGING,
  shopping: SHOPPING,
  activities: ACTIVITIES,
  other: OTHER,
};

/** One key for a word, its plural and its possessive. It need not be a word itself. */
export function stemOf(word: string): string {
  const bare = word.includes("'") ? word.replace(/'s$|'/g, '') : word;
  if (bare.length <= 3) return bare;
  if (bare.endsWith('ie')) return `${bare.slice(0, -2)}y`;
  if (!bare.endsWith('s') || bare.endsWith('ss')) return bare;
  if (bare.endsWith('ies')) return `${bare.slice(0, -3)}y`;
  return bare.slice(0, /(ss|ch|sh|x|o|bus)es$/.test(bare) ? -2 : -1);
}

export const keywordTable = lazy(() => {
  const table = new PhraseTable<Keyword>(stemOf);
  for (const [categoryId, groups] of Object.entries(KEYWORDS_BY_CATEGORY)) {
    for (const { words, range, strength = 'head' } of groups) table.add(words, { categoryId, range, strength });
  }
  return table;
});
