import type { CurrencyCode, Money } from '@/types/basics';
import { FUND, type Handover } from '@/types/people';
import type { Exchange } from '@/types/rates';
import type { FundCurrency } from '@/types/settlement';
import { addTo, type Sums } from './spending';
import { fromFine, toFine } from './units';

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
