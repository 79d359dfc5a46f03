import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { roundTo, sumOf } from '@/lib/domain/money/decimal';
import { FUND, OUTSIDE } from '@/types/people';
import { fewestPayments } from './payments';
import { settle } from './settle';
import { toExact } from './units';

const Exact = Big();
Exact.DP = 40;

function trips(homeCurrency, digits, { hasFund }) {
  // Converted amounts keep two decimals even where the currency has none.
  const stored = Math.max(2, digits);
  const amount = fc
    .oneof(
      fc.integer({ min: 1, max: 999_999 }),
      fc.integer({ min: 1, max: 6 }).map((tens) => tens * 12 * 10 ** stored),
    )
    .map((units) => new Big(units).div(10 ** stored).toFixed());
  return fc.integer({ min: 1, max: 8 }).chain((size) => {
    const ids = Array.from({ length: size }, (_, index) => `p${index}`);
    const party = fc.constantFrom(...ids, ...(hasFund ? [FUND, FUND] : []));
    const expense = fc.record({
      amount: fc.option(
        fc.oneof(
          amount,
          amount,
          amount.map((refunded) => `-${refunded}`),
        ),
        { freq: 20 },
      ),
      payerId: fc.option(party, { freq: 12 }),
      shares: fc.dictionary(fc.constantFrom(...ids), fc.constantFrom('1', '1', '1', '2', '0.7'), {
        noNullPrototype: true,
      }),
    });
    const handover = fc
      .record({ fromId: hasFund ? fc.oneof(party, fc.constant(OUTSIDE)) : party, toId: party, convertedAmount: amount })
      .map((each) => ({
        ...each,
        toId: each.fromId === OUTSIDE ? FUND : each.toId,
        amount: '1',
        currency: 'USD',
        homeCurrency,
      }));
    return fc.record({
      homeCurrency: fc.constant(homeCurrency),
      hasFund: fc.constant(hasFund),
      people: fc.constant(ids.map((id) => ({ id }))),
      expenses: fc.array(expense, { maxLength: 25, size: 'max' }),
      handovers: fc.array(handover, { maxLength: 6 }).map((all) => all.filter(({ fromId, toId }) => fromId !== toId)),
    });
  });
}

const settleTrip = ({ expenses, hasFund, ...trip }) =>
  settle({
    ...trip,
    groups: expenses.map((expense) => ({ ...expense, count: 1, amount: expense.amount && toExact(expense.amount) })),
    total: { converted: sumOf(expenses.map(({ amount }) => amount ?? '0')), count: expenses.length },
    // Its foreign money never comes out even, so the fund goes by its expenses.
    fund: hasFund
      ? { outlays: [{ payerId: FUND, amount: '0.5', currency: 'USD', isCash: true, atHome: '1' }], exchanges: [] }
      : null,
  });

const exactShare = (expenses, id) =>
  expenses
    .filter(({ amount, shares }) => amount && shares[id])
    .reduce(
      (sum, { amount, shares }) =>
        sum.plus(
          Exact(amount)
            .times(shares[id])
            .div(sumOf(Object.values(shares))),
        ),
      Exact(0),
    );

/** Passes the first open balance whole to each opposite one in turn. */
function fewestByBruteForce([first, ...rest]) {
  if (first === undefined) return 0;
  if (first === 0n) return fewestByBruteForce(rest);
  const tries = rest.flatMap((other, index) => (other * first < 0n ? [rest.with(index, other + first)] : []));
  return 1 + Math.min(...tries.map(fewestByBruteForce));
}

describe.each([
  ['JPY', 0],
  ['EUR', 2],
  ['KWD', 3],
])('home currency %s', (home, digits) => {
  const plainTrips = trips(home, digits, { hasFund: false });
  const anyTrips = fc.oneof(plainTrips, trips(home, digits, { hasFund: true }));
  const holds = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { numRuns: 200 });

  test('shares and Unassigned add up to the total as shown', () =>
    holds(anyTrips, (trip) => {
      const { accounts, unassigned, total } = settleTrip(trip);
      const figures = [...accounts.map(({ share }) => share), unassigned.amount];
      expect(figures.map((figure) => roundTo(figure, digits))).toEqual(figures);
      expect(sumOf(figures)).toBe(roundTo(total.converted, digits));
    }));

  test('nobody is a whole unit from their exact share', () =>
    holds(anyTrips, (trip) => {
      for (const { person, share } of settleTrip(trip).accounts) {
        expect(exactShare(trip.expenses, person.id).minus(share).abs().lt(`0.999999e-${digits}`)).toBe(true);
      }
    }));

  test('each row adds up to its balance, and the balances to what the fund holds for the team', () =>
    holds(anyTrips, (trip) => {
      const { accounts, fund } = settleTrip({
        ...trip,
        expenses: trip.expenses.filter(({ shares }) => Object.keys(shares).length),
      });
      for (const { paid, handedOver, covered, received, owed, balance } of accounts) {
        expect(sumOf([paid, handedOver, covered])).toBe(sumOf([received, owed, balance]));
      }
      expect(sumOf([...accounts.map(({ balance }) => balance), fund?.giftsLeft ?? '0'])).toBe(fund?.left ?? '0');
    }));

  test('the fund never promises more than it has, though nobody shares some of its expenses', () =>
    holds(trips(home, digits, { hasFund: true }), (trip) => {
      const { accounts, fund } = settleTrip(trip);
      const promised = sumOf([...accounts.map(({ balance }) => balance), fund.giftsLeft]);
      const isAnyPaidOut = fund.giftsLeft !== '0' || accounts.some(({ balance }) => Exact(balance).gt(0));
      expect(isAnyPaidOut && Exact(promised).gt(fund.left)).toBe(false);
    }));

  test('paying the plan in any order moves no other line, and leaves every balance at zero', () =>
    holds(fc.tuple(anyTrips, fc.infiniteStream(fc.nat())), ([trip, picks]) => {
      const expected = settleTrip(trip).plan;
      const handovers = [...trip.handovers];
      for (let open = expected; open.length > 0; open = open.filter(({ handoverId }) => !handoverId)) {
        const line = open[picks.next().value % open.length];
        line.handoverId = `h${handovers.length}`;
        handovers.push({
          ...line,
          id: line.handoverId,
          convertedAmount: line.amount,
          currency: home,
          homeCurrency: home,
          settles: true,
        });
        expect(settleTrip({ ...trip, handovers }).plan).toEqual(expected);
      }
      expect(settleTrip({ ...trip, handovers }).accounts.map(({ balance }) => balance)).toEqual(
        trip.people.map(() => '0'),
      );
    }));

  test('without a fund, the plan is as short as brute force finds', () =>
    holds(plainTrips, (trip) => {
      const { accounts, plan } = settleTrip(trip);
      expect(plan).toHaveLength(fewestByBruteForce(accounts.map(({ balance }) => toExact(balance))));
    }));

  test('the order of entry changes nothing', () => {
    const shuffled = (list) => fc.shuffledSubarray(list, { minLength: list.length });
    const withShuffles = (trip) => fc.tuple(fc.constant(trip), shuffled(trip.expenses), shuffled(trip.handovers));
    holds(anyTrips.chain(withShuffles), ([trip, expenses, handovers]) => {
      expect(settleTrip({ ...trip, expenses, handovers })).toEqual(settleTrip(trip));
    });
  });
});

const cancelling = (amounts) => [...amounts, -amounts.reduce((sum, amount) => sum + amount, 0n)];
const paymentsFor = (amounts) => fewestPayments(amounts.map((amount, index) => ({ id: `p${index}`, amount })));

test('small balances, where many subsets cancel, also take the fewest payments', () => {
  fc.assert(
    fc.property(fc.array(fc.bigInt(-9n, 9n), { minLength: 4, maxLength: 7 }).map(cancelling), (amounts) => {
      expect(paymentsFor(amounts)).toHaveLength(fewestByBruteForce(amounts));
    }),
    { numRuns: 500 },
  );
});

test('sixteen balances are searched exactly', () => {
  const fours = [1n, 100n, 10_000n, 1_000_000n].flatMap((scale) => [9n * scale, 8n * scale, -12n * scale, -5n * scale]);
  expect(paymentsFor(fours)).toHaveLength(12);
});

test('a hundred balances settle in fewer payments than there are people', () => {
  fc.assert(
    fc.property(fc.array(fc.bigInt(-99_999n, 99_999n), { minLength: 99, maxLength: 99 }).map(cancelling), (amounts) => {
      const payments = paymentsFor(amounts);
      const left = [...amounts];
      for (const { fromId, toId, amount } of payments) {
        left[Number(fromId.slice(1))] += amount;
        left[Number(toId.slice(1))] -= amount;
      }
      expect(new Set(left)).toEqual(new Set([0n]));
      expect(payments.length).toBeLessThan(100);
    }),
    { numRuns: 20 },
  );
});
