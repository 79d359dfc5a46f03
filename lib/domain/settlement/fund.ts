import type { CurrencyCode, Money } from '@/types/basics';
import { FUND, type Handover } from '@/types/people';
import type { Exchange } from '@/types/rates';
import type { FundCurrency } from '@/types/settlement';
import type { Transfer } from './payments';
import { addTo, type Spending, type Sums } from './spending';
import { addUp, fromFine, toFine, type Fine } from './units';

/**
 * What the envelope should hold in each currency. An exchange does not say whose money it was. It counts as the
 * fund's when the fund had the money to sell and paid out more of the bought currency than it was handed.
 */
export function fundByCurrency(handovers: Handover[], spent: Money[], exchanges: Exchange[]): FundCurrency[] {
  const [moneyIn, moneyOut, exchanged]: [Sums, Sums, Sums] = [new Map(), new Map(), new Map()];
  const at = (sums: Sums, currency: CurrencyCode) => sums.get(currency) ?? 0n;
  for (const { amount, currency } of spent) addTo(moneyOut, currency, toFine(amount));
  for (const { fromId, toId, amount, currency } of handovers) {
    if (toId === FUND) addTo(moneyIn, currency, toFine(amount));
    if (fromId === FUND) addTo(moneyOut, currency, toFine(amount));
  }
  for (const { gaveAmount, gaveCurrency, gotAmount, gotCurrency } of exchanges) {
    const couldSell = at(moneyIn, gaveCurrency) + at(exchanged, gaveCurrency) >= toFine(gaveAmount);
    const isChangedBack = at(exchanged, gaveCurrency) > 0n;
    if (!couldSell || !(isChangedBack || at(moneyOut, gotCurrency) > at(moneyIn, gotCurrency))) continue;
    addTo(exchanged, gaveCurrency, -toFine(gaveAmount));
    addTo(exchanged, gotCurrency, toFine(gotAmount));
  }
  return [...new Set([...moneyIn.keys(), ...moneyOut.keys(), ...exchanged.keys()])].sort().map((currency) => ({
    currency,
    moneyIn: fromFine(at(moneyIn, currency)),
    exchanged: fromFine(at(exchanged, currency)),
    moneyOut: fromFine(at(moneyOut, currency)),
    left: fromFine(at(moneyIn, currency) + at(exchanged, currency) - at(moneyOut, currency)),
  }));
}

/**
 * What the fund really spent, known once it has no foreign money left: all that it was handed, less what it handed
 * back and what it holds in the home currency. Null until then.
 */
export function realSpending(byCurrency: FundCurrency[], transfers: Transfer[], home: CurrencyCode): Fine | null {
  if (byCurrency.some(({ currency, left }) => currency !== home && left !== '0')) return null;
  const handed = transfers.map(({ fromId, toId, amount }) => (toId === FUND ? amount : fromId === FUND ? -amount : 0n));
  return addUp(handed) - addUp(byCurrency.map(({ left }) => toFine(left)));
}

export const listedSpending = ({ paid, unassigned }: Spending): Fine => (paid.get(FUND) ?? 0n) + unassigned.paidByFund;

/**
 * The fund's expenses, each converted and rounded by itself, can add up to a little more or less than it really
 * spent. Those who shared them bear the difference, so that an empty envelope reads zero.
 */
export function withRealSpending(spending: Spending, real: Fine | null): Spending {
  const listed = listedSpending(spending);
  if (real === null || real <= 0n || listed === 0n || listed === real) return spending;
  const scaled = (amount: Fine) => (amount * real) / listed;
  const paidByFund = scaled(spending.unassigned.paidByFund);
  const fund: Sums = new Map([...spending.shares.fund].map(([id, share]) => [id, scaled(share)]));
  return {
    ...spending,
    shares: { ...spending.shares, fund },
    paid: new Map(spending.paid).set(FUND, real - paidByFund),
    unassigned: { ...spending.unassigned, paidByFund },
  };
}
