import { byDirection } from '@/lib/domain/rates/cashRates';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Holding, Outlay, OwnedHolding, OwnerId } from '@/types/cash';
import { FUND } from '@/types/people';
import type { Trip } from '@/types/trip';
import { dealingsOf, drawnBy, holdingsOf, isFund, type CashBooks } from './purse';
import { fundsExchanges } from './unowned';

const countIn = (outlays: Outlay[]) => outlays.reduce((sum, { count }) => sum + count, 0);

/** What the fund holds. Of its entries without a rate, those from its account are not yet drawn from anything. */
export function fundsPurse(books: CashBooks): { holdings: Holding[]; unconvertedCount: number; undrawnCount: number } {
  const dealings = { ...dealingsOf(books, isFund), exchanges: fundsExchanges(books) };
  const waiting = dealings.outlays.filter(({ atHome }) => atHome === null);
  const withdrawals = dealings.exchanges.filter((each) => drawnBy(each, books.home) === null).length;
  return {
    holdings: holdingsOf(dealings, { withAccount: true }),
    unconvertedCount: withdrawals + countIn(waiting),
    undrawnCount: withdrawals + countIn(waiting.filter(({ isCash }) => !isCash)),
  };
}

/** Only the currencies that they were seen to get. Nobody records the cash that they bring from home. */
function personsHoldings(books: CashBooks, isTheirs: (id: OwnerId) => boolean): Holding[] {
  const dealings = dealingsOf(books, isTheirs);
  if (dealings.exchanges.length === 0) return [];
  const followed = new Set([
    ...byDirection(dealings.exchanges, books.home).bought.map(({ gotCurrency }) => gotCurrency),
    ...dealings.exchanges.filter(({ isWithdrawal }) => isWithdrawal).map(({ gotCurrency }) => gotCurrency),
    ...dealings.received.map(({ currency }) => currency).filter((currency) => currency !== books.home),
  ]);
  return holdingsOf(dealings, { withAccount: false }).filter(({ currency }) => followed.has(currency));
}

export interface Holders {
  hasFund: boolean;
  personIds: Id[];
  /** What names no owner or payer is theirs. */
  meId: Id | null;
}

/** The fund's cash, then the user's, then that of the others who have changed or withdrawn money. */
export function cashLeft(books: CashBooks, { hasFund, personIds, meId }: Holders): OwnedHolding[] {
  const got = books.exchanges.map(({ gotCurrency }) => gotCurrency);
  // Within a purse, the foreign cash that was got last leads.
  const recency = ({ currency }: Holding) => (currency === books.home ? -2 : got.lastIndexOf(currency));
  const owned = (ownerId: OwnerId, holdings: Holding[]) =>
    holdings.sort((one, other) => recency(other) - recency(one)).map((holding) => ({ ...holding, ownerId }));

  const funds = new Set(hasFund ? fundsExchanges(books) : []);
  const rest = { ...books, exchanges: books.exchanges.filter((exchange) => !funds.has(exchange)) };
  return [
    ...(hasFund ? owned(FUND, fundsPurse(books).holdings) : []),
    ...[...new Set([meId, ...personIds])].flatMap((ownerId) =>
      owned(
        ownerId,
        personsHoldings(rest, (id) => (id ?? meId) === ownerId),
      ),
    ),
  ];
}

/** How many cash entries name no payer, in a currency that only others hold. They have come out of no purse. */
export function unplacedCash({ outlays }: CashBooks, holdings: OwnedHolding[], meId: Id | null): number {
  const holders = (currency: CurrencyCode) => holdings.filter((each) => each.currency === currency);
  return countIn(
    outlays
      .filter(({ payerId, isCash, currency }) => payerId === null && isCash && holders(currency).length > 0)
      .filter(({ currency }) => holders(currency).every(({ ownerId }) => ownerId !== meId)),
  );
}

/** What moves a person's cash and names nobody. It counts as the user's, whoever's phone it is on. */
export function unnamedCash({ outlays, exchanges }: CashBooks, holdings: OwnedHolding[]) {
  const held = holdings.filter(({ ownerId }) => ownerId !== FUND).map(({ currency }) => currency);
  return {
    expenses: countIn(outlays.filter(({ payerId, isCash, currency }) => !payerId && isCash && held.includes(currency))),
    exchanges: exchanges.filter(({ ownerId }) => !ownerId).length,
  };
}

/** The cash that the user pays from: the fund's where it is the usual payer, else their own, else the fund's. */
export function leadingHolding(holdings: OwnedHolding[], { usualPayerId, mePersonId }: Trip): OwnedHolding | null {
  const owners = usualPayerId === FUND ? [FUND, mePersonId] : [mePersonId, FUND];
  return owners.flatMap((id) => holdings.filter(({ ownerId }) => ownerId === id))[0] ?? null;
}
