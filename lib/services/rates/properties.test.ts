import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCIES } from '@/lib/constants/currencies';
import { sumOf } from '@/lib/domain/money/decimal';
import { convert } from '@/lib/domain/rates/conversion';
import { readAnswer } from '@/lib/domain/rates/readAnswer';
import { expensePage } from '@/lib/storage/queries/expenses';
import { sampleEntries } from '@/lib/storage/queries/rates';
import { tripTotal } from '@/lib/storage/queries/totals';
import { createTestCore, expenseInput, TODAY, tripInput } from '@/test/support/core';
import { createTestConnectivity, exchangeInput } from '@/test/support/rates';
import { rowsOf } from '@/test/support/rateServer';
import { createRateService } from './rateService';
import { breathe } from './reprice';

const halfUp = (top, bottom) => (2n * top + bottom) / (2n * bottom);

const asDecimal = (units, digits) =>
  digits === 0
    ? String(units)
    : String(units)
        .padStart(digits + 1, '0')
        .replace(new RegExp(`(\\d{${digits}})$`), '.$1')
        .replace(/\.?0*$/, '');

/** In whole numbers alone: the quotient to 12 significant digits, then the product to the stored decimals. */
function exactly(units, local, home, perDollar) {
  let scale = 0n;
  while (perDollar.home * 10n ** scale < perDollar.local * 10n ** 11n) scale++;
  const rate = halfUp(perDollar.home * 10n ** scale, perDollar.local);
  const digits = Math.max(2, home.digits);
  const converted = halfUp(units * rate * 10n ** BigInt(digits), 10n ** (scale + BigInt(local.digits)));
  return converted >= 10n ** BigInt(12 + digits) ? null : asDecimal(converted, digits);
}

const ofAnySize = (least, most) =>
  fc
    .integer({ min: least, max: most })
    .chain((length) => fc.bigInt(10n ** BigInt(length - 1), 10n ** BigInt(length) - 1n));

test('every pair of currencies converts as exact arithmetic does, at any size', () => {
  const figures = fc.array(ofAnySize(4, 11), { minLength: CURRENCIES.length, maxLength: CURRENCIES.length });
  fc.assert(
    fc.property(figures, fc.infiniteStream(ofAnySize(1, 12)), (drawn, amounts) => {
      const perDollar = CURRENCIES.map(({ code }, index) => (code === 'USD' ? 100_000n : drawn[index]));
      const answer = Object.fromEntries(CURRENCIES.map(({ code }, at) => [code, Number(asDecimal(perDollar[at], 5))]));
      const tables = new Map([[TODAY, { quotes: readAnswer(rowsOf(TODAY, answer), TODAY), isFinal: true }]]);
      CURRENCIES.forEach((local, from) =>
        CURRENCIES.forEach((home, to) => {
          const units = amounts.next().value;
          const entry = { amount: asDecimal(units, local.digits), currency: local.code, day: TODAY };
          const { convertedAmount } = convert(entry, { home: home.code, cash: () => undefined, methods: [], tables });
          expect(convertedAmount).toBe(exactly(units, local, home, { local: perDollar[from], home: perDollar[to] }));
        }),
      );
    }),
    { numRuns: 2, endOnFailure: true },
  );
});

// No two pairs or days have the same rate, so a figure shows where it came from.
const TABLES = {
  '2026-06-01': { USD: 1, EUR: 2, GTQ: 10 },
  '2026-06-02': { USD: 1, EUR: 4, GTQ: 100 },
  '2026-06-03': { USD: 1, EUR: 8, GTQ: 1000 },
};

const fields = fc.record({
  amount: fc.integer({ min: 1, max: 999 }).map((tens) => String(tens * 10)),
  currency: fc.constantFrom('EUR', 'USD', 'GTQ', 'MOP'),
  day: fc.constantFrom(...Object.keys(TABLES)),
  paymentMethodId: fc.constantFrom('cash', 'card'),
});
const ACTIONS = 'add add add edit edit remove answer answer fail wait wait online offline home exchange'.split(' ');
const steps = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(), fields), { minLength: 10, maxLength: 50 });

test('in any order of edits, deletes, failures and late answers, each expense ends with its own rate', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const { repository, expenses, trips, ...core } = await createTestCore();
      const connectivity = createTestConnectivity();
      const unanswered = [];
      let isLate = true;
      const fetchQuotes = (day) =>
        new Promise((resolve, reject) => {
          const answer = () => resolve(readAnswer(rowsOf(day, TABLES[day]), day));
          if (isLate) unanswered.push({ answer, fail: reject });
          else answer();
        });
      const rates = createRateService({ ...core, repository }, { connectivity, rateProvider: { fetchQuotes } });
      const { id: tripId } = await trips.add(tripInput());
      const stop = rates.start();
      const wanted = new Map();
      let [home, hasExchange] = ['EUR', false];

      async function check(isSettled) {
        const [page, total] = await repository.read(async (ledger) => [
          await expensePage(ledger, tripId, { by: 'all' }, { after: null, size: 99 }),
          await tripTotal(ledger, tripId),
        ]);
        expect([page.expenses.length, total.count]).toEqual([wanted.size, wanted.size]);
        expect(total.converted).toBe(sumOf(page.expenses.map(({ convertedAmount }) => convertedAmount ?? '0')));
        for (const expense of page.expenses) {
          const { amount, currency, day, paymentMethodId } = wanted.get(expense.id);
          expect(expense).toMatchObject({ amount, currency, day, homeCurrency: home });
          const isBought = hasExchange && paymentMethodId === 'cash' && currency === 'GTQ';
          if (!isSettled && (expense.rate === null || isBought)) continue;
          const dayRate = TABLES[day][home] / TABLES[day][currency];
          const rate = isBought ? (TABLES['2026-06-01'][home] / 2) * 0.75 : dayRate;
          expect(expense.rate).toBe(currency === 'MOP' ? null : String(rate));
          if (expense.rate) expect(Number(expense.convertedAmount)).toBeCloseTo(amount * rate, 2);
          else expect(expense.rateStatus).toBe('missing');
        }
      }

      for (const [action, pick, input] of script) {
        const id = [...wanted.keys()][pick % wanted.size];
        if (action === 'add') wanted.set((await expenses.add(tripId, expenseInput(input))).id, input);
        else if (action === 'edit' && id) await expenses.edit(id, wanted.set(id, input).get(id));
        else if (action === 'remove' && wanted.delete(id)) await expenses.remove(id);
        else if (action === 'answer' || action === 'fail')
          unanswered.splice(pick % unanswered.length, 1)[0]?.[action]();
        else if (action === 'online' || action === 'offline') connectivity.setOnline(action === 'online');
        else if (action === 'home') await rates.changeHomeCurrency(tripId, (home = home === 'EUR' ? 'USD' : 'EUR'));
        else if (action === 'exchange') {
          hasExchange = true;
          await rates.addExchange(tripId, exchangeInput('3 EUR', '4 GTQ', '2026-06-01'));
        } else await breathe();
        await check(false);
      }

      isLate = false;
      unanswered.forEach(({ answer }) => answer());
      await rates.whenIdle();
      connectivity.setOnline(true);
      await rates.whenIdle();
      stop();
      await check(true);
    }),
    { numRuns: 60 },
  );
});

test("finding what a trip's rates need never reads through its expenses", async () => {
  const { database } = await createTestCore();
  const plan = [];
  const select = async (sql, params) => {
    plan.push(...(await database.query(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail));
    return [];
  };
  await sampleEntries({ select }, 'expenses', 'trip');
  expect(plan.filter((step) => step.includes('expenses'))).toEqual([
    expect.stringContaining('(rowid=?)'),
    expect.stringContaining('(tripId=? AND <expr>>?)'),
    expect.stringContaining('(tripId=? AND <expr>=?)'),
  ]);
});
