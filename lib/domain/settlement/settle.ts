import type { CashBooks } from '@/lib/domain/cash/purse';
import { fundsPurse } from '@/lib/domain/cash/purses';
import { fundsExchanges } from '@/lib/domain/cash/unowned';
import { shownAmount } from '@/lib/domain/money/decimal';
import { currentPeople } from '@/lib/domain/presence';
import type { Total } from '@/types/expense';
import { FUND, OUTSIDE, type Handover, type Person } from '@/types/people';
import type { Settlement, Terms } from '@/types/settlement';
import { roundAccounts } from './accounts';
import { duesOf, isOutdated, unpaidDues } from './dues';
import { listedSpending, realSpending, withDifferenceOn, withRealSpending } from './fund';
import { bearUnassigned } from './heldBack';
import { balancesBefore, planFor } from './plan';
import { addTo, type ExpenseGroup, type Sums } from './spending';
import { createTally, type Tally } from './tally';
import { addUp, fromExact, roundToUnit, toExact, unitOf, type ExactAmount } from './units';

/** A trip's money, but for who paid and shared each expense. */
interface TripBooks extends Terms {
  people: Person[];
  total: Total;
  /** In the order in which they were recorded. */
  handovers: Handover[];
  /** Null on a trip without a fund. */
  fund: Pick<CashBooks, 'outlays' | 'exchanges'> | null;
}

export interface TripMoney extends TripBooks {
  groups: ExpenseGroup[];
  /** Those among `groups` that are marked personal. Only dues need them. */
  personal: ExpenseGroup[];
}

export const termsOf = ({ homeCurrency, settlesBy, dues, fundName, organisation }: Terms): Terms => ({
  homeCurrency,
  settlesBy,
  dues,
  fundName,
  organisation,
});

const asDecimals = <Key extends string>(figures: Record<Key, ExactAmount>) =>
  Object.fromEntries(Object.entries<ExactAmount>(figures).map(([key, amount]) => [key, fromExact(amount)])) as Record<
    Key,
    string
  >;

/** Shares, balances, the fund and the plan. Every screen and export shows this one result. */
export function settle({ groups, personal, ...books }: TripMoney): Settlement {
  const tally = createTally(books.people, books.settlesBy);
  tally.add(groups, personal);
  return settleTally(books, tally);
}

export function settleTally(books: TripBooks, tally: Tally): Settlement {
  const { homeCurrency, people, total, fund } = books;
  const byDues = books.settlesBy === 'dues';
  const personIds = people.map(({ id }) => id);
  const parties = new Set([...personIds, FUND, OUTSIDE]);
  const handovers = books.handovers.filter(({ fromId, toId }) => parties.has(fromId) && parties.has(toId));
  const unconverted = handovers.filter(({ convertedAmount }) => convertedAmount === null);
  const transfers = handovers.flatMap((handover) => {
    const { id, fromId, toId, settles } = handover;
    const amount = shownAmount(handover);
    return amount === null ? [] : [{ id, fromId, toId, settles, amount: toExact(amount) }];
  });
  const asked = people.map((person) => (byDues ? duesOf(person, books.dues) : null));
  const hasOutdatedDues = asked.some((each) => isOutdated(each, homeCurrency));
  const dues = asked.map((each) => (each && !hasOutdatedDues ? toExact(each.amount) : 0n));
  const spending = tally.shared;
  const unit = unitOf(homeCurrency, [
    toExact(total.converted),
    ...dues,
    ...spending.paid.values(),
    ...[spending.unassigned, ...transfers].map(({ amount }) => amount),
  ]);
  const cash = fund && { ...fund, handovers, home: homeCurrency };
  const purse = cash && fundsPurse(cash);
  const byCurrency = purse?.holdings ?? [];
  const unconvertedCount =
    (purse?.unconvertedCount ?? 0) + unconverted.filter(({ fromId, toId }) => fromId === FUND || toId === FUND).length;
  const real = unconvertedCount === 0 ? realSpending(byCurrency, transfers, homeCurrency) : null;
  const teamIds = currentPeople(people).map(({ id }) => id);
  const borne = byDues ? withDifferenceOn([OUTSIDE], tally.borne, real) : withRealSpending(teamIds, tally.borne, real);
  const table = roundAccounts({ personIds, spending, borne, transfers, total: toExact(total.converted), unit, byDues });

  const { received: moneyIn, handedOver: handedOut, paid } = table.accountOf(FUND);
  const { handedOver: gifts, received: returned } = table.accountOf(OUTSIDE);
  const spentOnNobody = roundToUnit(borne.unassigned.paidByFund, unit);
  const spent = paid + spentOnNobody;
  const left = moneyIn - spent - handedOut;

  const ticks = transfers
    .filter(({ settles }) => settles)
    .map((tick) => ({ ...tick, amount: roundToUnit(tick.amount, unit) }));
  const claims = personIds.map((id) => ({ id, amount: table.accountOf(id).balance }));
  // By the balances before any line was paid, so that paying one does not move the others.
  const { giftsLeft, heldBack } = byDues
    ? { giftsLeft: 0n, heldBack: [] }
    : bearUnassigned(spentOnNobody, gifts - returned - table.giftsUsed, balancesBefore(claims, ticks), unit);
  const putIn: Sums = new Map();
  for (const { fromId, toId, amount } of transfers) if (toId === FUND) addTo(putIn, fromId, amount);
  const accounts = people.map((person, index) => {
    const [account, held = 0n, due = 0n] = [table.accountOf(person.id), heldBack[index], dues[index]];
    const balance = account.balance - held - due;
    const duesUnpaid = unpaidDues(due, putIn.get(person.id) ?? 0n, balance);
    return { person, figures: { ...account, heldBack: held, dues: due, duesUnpaid, balance } };
  });
  const balances = accounts.map(({ person, figures }) => ({ id: person.id, amount: figures.balance }));
  const remainder = byDues ? left - addUp(balances.map(({ amount }) => amount)) : giftsLeft;
  const toSender = hasOutdatedDues ? 0n : remainder;

  return {
    ...termsOf(books),
    unit: fromExact(unit),
    accounts: accounts.map(({ person, figures }) => ({ person, ...asDecimals(figures) })),
    unassigned: { amount: fromExact(table.unassigned), count: spending.unassigned.count },
    total,
    hasOutdatedDues,
    hasBalances: !hasOutdatedDues && (byDues || handovers.length > 0 || spending.lacking.noPayer < total.count),
    fund: cash && {
      ...asDecimals({
        contributions: moneyIn - gifts,
        gifts,
        moneyIn,
        spent,
        rateDifference: borne === tally.borne ? 0n : spent - roundToUnit(listedSpending(spending), unit),
        refunds: handedOut - returned,
        returned,
        moneyOut: spent + handedOut,
        left,
        giftsLeft,
        toSender,
      }),
      unconvertedCount,
      undrawnCount: purse?.undrawnCount ?? 0,
      exchanges: fundsExchanges(cash),
      unownedCount: cash.exchanges.filter(({ ownerId }) => !ownerId).length,
      byCurrency,
    },
    unsettled: {
      expenses: { ...total, count: borne.unsettled.count, converted: fromExact(borne.unsettled.amount) },
      lacking: spending.lacking,
      handovers: unconverted.map(({ amount, currency }) => ({ amount, currency })),
    },
    plan: hasOutdatedDues ? [] : planFor([...balances, { id: OUTSIDE, amount: toSender }], ticks, fund !== null),
  };
}
