import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCashTeam } from '@/test/support/cash';

const owner = fc.constantFrom('A', 'B', 'fund');
const currency = fc.constantFrom('USD', 'GTQ', 'EUR');
const money = fc.record({ amount: fc.integer({ min: 1, max: 90_000 }).map((cents) => cents / 100), currency });
const pick = fc.nat();

const step = fc.oneof(
  fc.record({ does: fc.constant('change'), owner, money, got: money }),
  fc.record({ does: fc.constant('withdraw'), owner, money }),
  fc.record({ does: fc.constant('give'), owner, money, to: owner }),
  {
    weight: 3,
    arbitrary: fc.record({
      does: fc.constant('pay'),
      owner,
      money,
      method: fc.constantFrom('cash', 'cash', 'card'),
      kind: fc.constantFrom('expense', 'expense', 'refund'),
    }),
  },
  fc.record({ does: fc.constant('edit'), owner, money, pick }),
  fc.record({ does: fc.constant('delete'), pick }),
);

const written = ({ amount, currency: code }) => `${amount} ${code}`;

async function carryOut(team, paid, { does, owner: by, money: sum, got, to, method, kind, pick: index }) {
  const chosen = paid[index % paid.length];
  if (does === 'change' && sum.currency !== got.currency) await team.change(by, written(sum), written(got));
  if (does === 'withdraw') await team.withdraw(by, written(sum));
  if (does === 'give' && to !== by) await team.give(by, to, written(sum));
  if (does === 'pay') paid.push((await team.pay(by, written(sum), method, { kind })).id);
  if (does === 'edit' && chosen)
    await team.expenses.edit(chosen, { ...sum, amount: `${sum.amount}`, payerId: team.idOf(by) });
  if (does === 'delete' && chosen) await team.expenses.remove(paid.splice(paid.indexOf(chosen), 1)[0]);
}

const cents = (amount) => Math.round(amount * 100);

const DOLLARS_PER_UNIT = { USD: 1, GTQ: 1 / 8, EUR: 1 / 0.9 };

/** Entry by entry, in cents, with no sums kept anywhere. */
async function replay({ repository, trip }) {
  const list = (kind) => repository.read((ledger) => ledger.list(kind, trip.id));
  const purses = {};
  const move = (id, code, amount) => (purses[`${id} ${code}`] = (purses[`${id} ${code}`] ?? 0) + amount);
  for (const { fromId, toId, amount, currency: code } of await list('handovers')) {
    move(fromId, code, -cents(amount));
    move(toId, code, cents(amount));
  }
  for (const { ownerId, isWithdrawal, gaveAmount, gaveCurrency, gotAmount, gotCurrency } of await list('exchanges')) {
    move(ownerId, gotCurrency, cents(gotAmount));
    if (!isWithdrawal) move(ownerId, gaveCurrency, -cents(gaveAmount));
    else if (ownerId === 'fund') move(ownerId, 'USD', -Math.round(cents(gotAmount) * DOLLARS_PER_UNIT[gotCurrency]));
  }
  for (const { payerId, paymentMethodId, kind, amount, currency: code, convertedAmount } of await list('expenses')) {
    const sign = kind === 'refund' ? 1 : -1;
    if (paymentMethodId === 'cash') move(payerId, code, sign * cents(amount));
    else if (payerId === 'fund') move(payerId, 'USD', sign * cents(convertedAmount));
  }
  return purses;
}

test('after any entries, edits and deletions, each purse equals a plain replay of its entries', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async (steps) => {
      const team = await createCashTeam('AB');
      const paid = [];
      for (const each of steps) await carryOut(team, paid, each);
      const expected = await replay(team);
      const { holdings, books } = await team.readCash();
      const shown = Object.fromEntries(holdings.map((each) => [`${each.ownerId} ${each.currency}`, cents(each.left)]));
      expect(expected).toMatchObject(shown);
      const withdrawn = books.exchanges
        .filter((each) => each.isWithdrawal)
        .map((each) => `${each.ownerId} ${each.gotCurrency}`);
      const funds = Object.keys(expected).filter((key) => key.startsWith('fund'));
      expect(Object.keys(shown)).toEqual(expect.arrayContaining([...funds, ...withdrawn]));
      const inBook = (await team.settlement()).fund?.byCurrency ?? [];
      expect(inBook.map((each) => cents(each.left))).toEqual(funds.sort().map((key) => expected[key]));
    }),
    { numRuns: 40 },
  ));
