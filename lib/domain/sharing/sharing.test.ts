import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumOf } from '@/lib/domain/money/decimal';
import { equalShares } from '@/lib/domain/presence';
import { sharersInFull, sharingInBrief } from './describe';
import { splitProblem, UNFILLED, withRestSpread, withSharers } from './split';

const people = [...'ABCDEFGHIJKL'].map((name) => ({ id: name, name }));

describe('who shared, in words', () => {
  it.each([
    ['', null, 'Unassigned', 'Unassigned'],
    ['BA', 'C', 'A, B · C paid', 'A, B'],
    ['ABC', null, '3 of 12', 'A, B, C'],
    ['ABCDEFGHIJ', 'fund', '10 of 12 · Team fund paid', 'All but K, L'],
    ['ABCDEFGHIJKL', null, 'Everyone', 'Everyone'],
  ])('%s, paid by %s', (ids, payerId, brief, full) => {
    const shares = equalShares([...ids]);
    expect(sharingInBrief({ shares, payerId, splitMode: 'equal' }, people)).toBe(brief);
    expect(sharersInFull(shares, people)).toBe(full);
  });
});

describe('an uneven split', () => {
  const bill = { amount: '30', currency: 'EUR' };

  it('cannot be saved with an empty part, or with parts that miss the amount', () => {
    const whole = { shares: { A: '20', B: '10' }, splitMode: 'amounts' };
    expect(splitProblem(whole, bill)).toBeNull();
    expect(splitProblem(withSharers(whole, ['A', 'B', 'C']), bill)).toContain('part above zero');
    expect(splitProblem(withSharers(whole, ['A']), bill)).toBe('The parts add up to €20.00, not €30.00.');
    expect(splitProblem({ shares: { A: UNFILLED }, splitMode: 'weights' }, bill)).toContain('weight above zero');
  });

  it('divides the rest among those with no part, to the last cent', () => {
    const open = { A: '20', B: UNFILLED, C: UNFILLED, D: UNFILLED };
    expect(withRestSpread(open, bill)).toEqual({ A: '20', B: '3.34', C: '3.33', D: '3.33' });
    expect(withRestSpread(open, { amount: '20.02', currency: 'EUR' })).toBeNull();
  });

  it('always adds up once the rest is divided', () => {
    const units = fc.integer({ min: 100, max: 999_999_999 });
    fc.assert(
      fc.property(
        units,
        fc.integer({ min: 1, max: 12 }),
        fc.constantFrom('JPY', 'EUR', 'KWD'),
        (whole, count, currency) => {
          const open = Object.fromEntries(people.slice(0, count).map(({ id }) => [id, UNFILLED]));
          const amount = String(whole);
          expect(sumOf(Object.values(withRestSpread(open, { amount, currency })))).toBe(amount);
        },
      ),
    );
  });
});
