import type { CashBooks } from '@/lib/domain/cash/purse';
import { fundsPurse } from '@/lib/domain/cash/purses';
import { shownAmount } from '@/lib/domain/money/decimal';
import type { CurrencyCode } from '@/types/basics';
import type { Total } from '@/types/expense';
import { FUND, OUTSIDE, type Handover, type Person } from '@/types/people';
import type { Settlement } from '@/types/settlement';
import { roundAccounts } from './accounts';
import { listedSpending, realSpending, withRealSpending } from './fund';
import { bearUnassigned } from './heldBack';
import { balancesBefore, planFor } from './plan';
import { addUpSpending, type ExpenseGroup } from './spending';
import { fromFine, roundToUnit, toFine, unitOf, type Fine } from './units';

export interface TripMoney {
  homeCurrency: CurrencyCode;
  people: Person[];
  groups: ExpenseGroup[];
  total: Total;
  /** In the order in which they were recorded. */
  handovers: Handover[];
  /** Null on a trip without a fund. */
  fund: Pick<CashBooks, 'outlays' | 'exchanges'> | null;
}

const asDecimals = <Key extends string>(figures: Record<Key, Fine>) =>
  Object.fromEntries(Object.entries<Fine>(figures).map(([key, amount]) => [key, fromFine(amount)])) as Record<
    Key,
    string
  >;

/** Shares, balances, the fund and the plan. Every screen and export shows this one result. */
export function settle({ homeCurrency, people, groups, total, fund, ...money }: TripMoney): Settlement {
  const personIds = people.map(({ id }) => id);
  const parties = new Set([...personIds, FUND, OUTSIDE]);
  const handovers = money.handovers.filter(({ fromId, toId }) => parties.has(fromId) && parties.has(toId));
  const unconverted = handovers.filter(({ convertedAmount }) => convertedAmount === null);
  const transfers = handovers.flatMap((handover) => {
    const { id, fromId, toId, settles } = handover;
    const amount = shownAmount(handover);
    return amount === null ? [] : [{ id, fromId, toId, settles, amount: toFine(amount) }];
  });
  const spending = addUpSpending(groups, personIds);
  const unit = unitOf(homeCurrency, [
    toFine(total.converted),
    ...spending.paid.values(),
    ...[spending.unassigned, ...transfers].map(({ amount }) => amount),
  ]);
  const purse = fund && fundsPurse({ ...fund, handovers, home: homeCurrency });
  const byCurrency = purse?.holdings ?? [];
  const unconvertedCount =
    (purse?.unconvertedCount ?? 0) + unconverted.filter(({ fromId, toId }) => fromId === FUND || toId === FUND).length;
  const real = unconvertedCount === 0 ? realSpending(byCurrency, transfers, homeCurrency) : null;
  const borne = withRealSpending(spending, real);
  const table = roundAccounts({ personIds, spending, borne, transfers, total: toFine(total.converted), unit });

  const { received: moneyIn, handedOver: refunds, paid } = table.accountOf(FUND);
  const gifts = table.accountOf(OUTSIDE).handedOver;
  const spentOnNobody = roundToUnit(borne.unassigned.paidByFund, unit);
  const spent = paid + spentOnNobody;

  const ticks = transfers
    .filter(({ settles }) => settles)
    .map((tick) => ({ ...tick, amount: roundToUnit(tick.amount, unit) }));
  const claims = personIds.map((id) => ({ id, amount: table.accountOf(id).balance }));
  // By the balances before any line was paid, so that paying one does not move the others.
  const { giftsLeft, heldBack } = bearUnassigned(
    spentOnNobody,
    gifts - table.giftsUsed,
    balancesBefore(claims, ticks),
    unit,
  );
  const accounts = people.map((person, index) => {
    const [account, held = 0n] = [table.accountOf(person.id), heldBack[index]];
    return { person, figures: { ...account, heldBack: held, balance: account.balance - held } };
  });

  return {
    homeCurrency,
    unit: fromFine(unit),
    accounts: accounts.map(({ person, figures }) => ({ person, ...asDecimals(figures) })),
    unassigned: { amount: fromFine(table.unassigned), count: spending.unassigned.count },
    total,
    hasBalances: handovers.length > 0 || spending.lacking.noPayer < total.count,
    fund: fund && {
      ...asDecimals({
        contributions: moneyIn - gifts,
        gifts,
        moneyIn,
        spent,
        rateDifference: borne === spending ? 0n : spent - roundToUnit(listedSpending(spending), unit),
        refunds,
        moneyOut: spent + refunds,
        left: moneyIn - spent - refunds,
        giftsLeft,
      }),
      unconvertedCount,
      unownedCount: fund.exchanges.filter(({ ownerId }) => !ownerId).length,
      byCurrency,
    },
    unsettled: {
      expenses: { ...total, count: spending.unsettled.count, converted: fromFine(spending.unsettled.amount) },
      lacking: spending.lacking,
      handovers: unconverted.map(({ amount, currency }) => ({ amount, currency })),
    },
    plan: planFor(
      accounts.map(({ person, figures }) => ({ id: person.id, amount: figures.balance })),
      ticks,
      fund !== null,
    ),
  };
}
