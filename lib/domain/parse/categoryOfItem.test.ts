import { expect, test } from 'vitest';
import { SEEDED_CATEGORIES } from '@/lib/constants/seeds';
import { categoryOfItem } from './categoryOfItem';

const context = { categories: SEEDED_CATEGORIES, learnedCategories: new Map([['wine', 'shopping']]) };

test.each([
  ['Airport coffee', 'food'],
  ['2 buses to the museum', 'transport'],
  ['SIM card', 'shopping'],
  ['Laundry', 'other'],
  ['  WINE ', 'shopping'],
  ['That thing', null],
  ['', null],
])('“%s” is filed under %s', (item, id) => {
  expect(categoryOfItem(item, context)).toBe(id);
});

test('a category that is gone is never proposed', () => {
  const categories = SEEDED_CATEGORIES.filter(({ id }) => id !== 'food');
  expect(categoryOfItem('Coffee', { ...context, categories })).toBeNull();
});
