import { expect, test } from 'vitest';
import { SEEDED_CATEGORIES } from '@/lib/constants/seeds';
import { budgetLines, overallStatus } from './budget';

const linesFor = (budgets, spending) =>
  budgetLines(
    SEEDED_CATEGORIES,
    Object.entries(budgets).map(([categoryId, amount]) => ({ categoryId, amount, currency: 'EUR' })),
    Object.fromEntries(Object.entries(spending).map(([id, converted]) => [id, { converted }])),
    'EUR',
  );

test('categories over budget come first, by overrun, and one without a budget is never over', () => {
  const lines = linesFor(
    { food: '50', transport: '100', shopping: '0', activities: '10', other: null },
    { food: '60', transport: '20', lodging: '900', shopping: '25.5', activities: '10', other: '5' },
  );
  expect(lines.map(({ category, status }) => [category.id, status?.remaining, status?.isOver, status?.used])).toEqual([
    ['shopping', '-25.5', true, 1],
    ['food', '-10', true, 1],
    ['transport', '80', false, 0.2],
    ['activities', '0', false, 1],
    ['lodging', undefined, undefined, undefined],
    ['other', undefined, undefined, undefined],
  ]);
  expect(overallStatus(lines)).toMatchObject({ budget: '160', remaining: '44.5' });
});

test('with no budget there is no status, and an unspent budget of zero is empty', () => {
  expect(overallStatus(linesFor({}, { food: '1' }))).toBeNull();
  expect(overallStatus(linesFor({ food: '0' }, {}))).toMatchObject({ isOver: false, used: 0 });
});

test('refunds beyond the spending leave more than the budget, and an empty bar', () => {
  expect(overallStatus(linesFor({ food: '50' }, { food: '-20' }))).toMatchObject({ remaining: '70', used: 0 });
  expect(overallStatus(linesFor({ food: '0' }, { food: '-20' }))).toMatchObject({ remaining: '20', used: 0 });
});
