import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumOf } from '@/lib/domain/money/decimal';
import { equalShares } from '@/lib/domain/presence';
import { sharersInFull, sharingInBrief } from './describe';
import { absentSharers, describeFollowing, followDay } from './everyone';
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

describe('moving an expense to another day', () => {
  const trip = { startDate: '2026-06-01' };
  const person = (id, joinedOn = null, leftOn = null) => ({ id, name: id, joinedOn, leftOn });
  const team = [person('A'), person('B', null, '2026-06-03'), person('C', '2026-06-05'), person('D')];
  const move = (shares, splitMode) =>
    followDay({ payerId: 'A', shares, splitMode }, trip, team, '2026-06-10', '2026-06-02');

  it('takes "everyone" along, with the weights of those who stay', () => {
    const before = { A: '2', C: '1', D: '1' };
    expect(move(before, 'weights').shares).toEqual({ A: '2', B: '1', D: '1' });
    expect(describeFollowing(before, move(before, 'weights').shares, team, '2026-06-02')).toMatch(
      /C comes off, and B is added/,
    );
  });

  it.each([
    [{ A: '1', C: '1' }, 'equal'],
    [{ A: '5', C: '6', D: '7' }, 'amounts'],
  ])('leaves %j as chosen, and flags who was not there', (shares, splitMode) => {
    expect(move(shares, splitMode).shares).toEqual(shares);
    expect(absentSharers(shares, trip, team, '2026-06-02')).toEqual([team[2]]);
  });
});
