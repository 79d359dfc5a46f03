import type { CurrencyCode, Decimal, Money } from '@/types/basics';
import { FUND, type Handover } from '@/types/people';
import type { Exchange } from '@/types/rates';
import type { FundCurrency } from '@/types/settlement';
import { addTo, type Sums } from './spending';
import { fromFine, toFine } from './units';

/** A sum of the fund's expenses. `charged` is its cost at home, for those that have a rate and were not cash. */
export interface FundOutlay extends Money {
  charged: Decimal | null;
}

const at = (sums: Sums, currency: CurrencyCode) => sums.get(currency) ?? 0n;

/** The currencies of which the fund paid out, or sold for others that it needed, more than it was handed. */
function currenciesToBuy(moneyIn: Sums, moneyOut: Sums, exchanges: Exchange[]): Set<CurrencyCode> {
  const used = new Map(moneyOut);
  const isLacking = (currency: CurrencyCode) => at(used, currency) > at(moneyIn, currency);
  const lacking = new Set([...used.keys()].filter(isLacking));
  for (const currency of lacking) {
    for (const { gaveAmount, gaveCurrency } of exchanges.filter(({ gotCurrency }) => gotCurrency === currency)) {
      addTo(used, gaveCurrency, toFine(gaveAmount));
      if (isLacking(gaveCurrency)) lacking.add(gaveCurrency);
    }
  }
  return lacking;
}

/**
 * An exchange does not say whose money it was. It counts as the fund's when the fund had the money to sell, and
 * either needed the bought currency or is changing back what it bought.
 */
function exchangedByFund(moneyIn: Sums, moneyOut: Sums, exchanges: Exchange[]): Sums {
  const toBuy = currenciesToBuy(moneyIn, moneyOut, exchanges);
  const exchanged: Sums = new Map();
  const isFunds = ({ gaveAmount, gaveCurrency, gotCurrency }: Exchange) =>
    at(moneyIn, gaveCurrency) + at(exchanged, gaveCurrency) >= toFine(gaveAmount) &&
    (toBuy.has(gotCurrency) || at(exchanged, gaveCurrency) > 0n);
  // The purchase of the money sold may have been recorded later, so those passed over are looked at again.
  const open = new Set(exchanges);
  for (let next; (next = [...open].find(isFunds)); open.delete(next)) {
    addTo(exchanged, next.gaveCurrency, -toFine(next.gaveAmount));
    addTo(exchanged, next.gotCurrency, toFine(next.gotAmount));
  }
  return exchanged;
}

/** What the fund should hold in each currency. */
export function fundByCurrency(
  handovers: Handover[],
  { spent, exchanges }: { spent: FundOutlay[]; exchanges: Exchange[] },
  home: CurrencyCode,
): FundCurrency[] {
  const [moneyIn, moneyOut]: [Sums, Sums] = [new Map(), new Map()];
  for (const { fromId, toId, amount, currency } of handovers) {
    if (toId === FUND) addTo(moneyIn, currency, toFine(amount));
    if (fromId === FUND) addTo(moneyOut, currency, toFine(amount));
  }
  for (const { amount, currency, charged } of spent) {
    // A card abroad draws on the money at home, and takes no note from the envelope.
    if (charged !== null && !moneyIn.has(currency)) addTo(moneyOut, home, toFine(charged));
    else addTo(moneyOut, currency, toFine(amount));
  }
  const exchanged = exchangedByFund(moneyIn, moneyOut, exchanges);
  return [...new Set([...moneyIn.keys(), ...moneyOut.keys(), ...exchanged.keys()])].sort().map((currency) => ({
    currency,
    moneyIn: fromFine(at(moneyIn, currency)),
    exchanged: fromFine(at(exchanged, currency)),
    moneyOut: fromFine(at(moneyOut, currency)),
    left: fromFine(at(moneyIn, currency) + at(exchanged, currency) - at(moneyOut, currency)),
  }));
}
