import type { PriceRange } from '@/lib/constants/sizes';
import type { Phrases } from '../grammar';

/**
 * A `head` settles the category. A `general` word settles it only when the phrase has no head: "tour", "supplies".
 * A `hint` only chooses what is selected when the category is asked for: "ticket", "fee".
 */
export type KeywordStrength = 'head' | 'general' | 'hint';

/** Plurals and possessives match too. A phrase of several words also shields them from the other readers. */
export type KeywordGroups = { words: Phrases; range: PriceRange; strength?: KeywordStrength }[];
