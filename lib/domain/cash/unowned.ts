import { addTo, type Sums } from '@/lib/domain/settlement/spending';
import { toExact } from '@/lib/domain/settlement/units';
import type { CurrencyCode } from '@/types/basics';
import { FUND } from '@/types/people';
import type { Exchange } from '@/types/rates';
import { dealingsOf, holdingsOf, isFund, type CashBooks } from './purse';

// The first format did not record whose money an exchange was. Until the user says, such an exchange counts where
// that format put it, so that no balance moves unasked.

const at = (sums: Sums, currency: CurrencyCode) => sums.get(currency) ?? 0n;

/** The currencies of which the fund paid out, or sold for others that it needed, more than it was handed. */
function currenciesToBuy(moneyIn: Sums, moneyOut: Sums, exchanges: Exchange[]): Set<CurrencyCode> {
  const used = new Map(moneyOut);
  const isLacking = (currency: CurrencyCode) => at(used, currency) > at(moneyIn, currency);
  const lacking = new Set([...used.keys()].filter(isLacking));
  for (const currency of lacking) {
    for (const { gaveAmount, gaveCurrency } of exchanges.filter(({ gotCurrency }) => gotCurrency === currency)) {
      addTo(used, gaveCurrency, toExact(gaveAmount));
      if (isLacking(gaveCurrency)) lacking.add(gaveCurrency);
    }
  }
  return lacking;
}

/** Its own, and those without an owner where it had the money to sell, and needed the currency or was changing back. */
export function fundsExchanges(books: CashBooks): Exchange[] {
  const candidates = books.exchanges.filter(
    ({ ownerId, isWithdrawal }) => ownerId === FUND || !(ownerId || isWithdrawal),
  );
  if (candidates.every(({ ownerId }) => ownerId)) return candidates;

  const [moneyIn, moneyOut, exchanged]: [Sums, Sums, Sums] = [new Map(), new Map(), new Map()];
  for (const holding of holdingsOf({ ...dealingsOf(books, isFund), exchanges: [] }, { withAccount: true })) {
    addTo(moneyIn, holding.currency, toExact(holding.received));
    addTo(moneyOut, holding.currency, toExact(holding.spent) + toExact(holding.handedOver));
  }
  const toBuy = currenciesToBuy(moneyIn, moneyOut, candidates);
  const isFunds = ({ ownerId, gaveAmount, gaveCurrency, gotCurrency }: Exchange) =>
    ownerId === FUND ||
    (at(moneyIn, gaveCurrency) + at(exchanged, gaveCurrency) >= toExact(gaveAmount) &&
      (toBuy.has(gotCurrency) || at(exchanged, gaveCurrency) > 0n));
  // The purchase of the money sold may have been recorded later, so those passed over are looked at again.
  const open = new Set(candidates);
  for (let next; (next = [...open].find(isFunds)); open.delete(next)) {
    if (!next.isWithdrawal) addTo(exchanged, next.gaveCurrency, -toExact(next.gaveAmount));
    addTo(exchanged, next.gotCurrency, toExact(next.gotAmount));
  }
  return candidates.filter((exchange) => !open.has(exchange));
}
