import { byDirection } from '@/lib/domain/rates/cashRates';
import type { Id } from '@/types/basics';
import type { Holding, OwnerId, Purse } from '@/types/cash';
import { FUND } from '@/types/people';
import { dealingsOf, drawnBy, holdingsOf, isFund, type CashBooks } from './purse';
import { fundsExchanges } from './unowned';

/** What the fund holds, and how many of its expenses and withdrawals still wait for a rate. */
export function fundsPurse(books: CashBooks): { holdings: Holding[]; unconvertedCount: number } {
  const dealings = { ...dealingsOf(books, isFund), exchanges: fundsExchanges(books) };
  const waiting = dealings.outlays.filter(({ atHome }) => atHome === null).reduce((sum, { count }) => sum + count, 0);
  return {
    holdings: holdingsOf(dealings, { withAccount: true }),
    unconvertedCount: waiting + dealings.exchanges.filter((each) => drawnBy(each, books.home) === null).length,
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

/** The fund's, then the user's, then those of the others who have changed or withdrawn money. */
export function pursesOf(books: CashBooks, { hasFund, personIds, meId }: Holders): Purse[] {
  const funds = new Set(hasFund ? fundsExchanges(books) : []);
  const rest = { ...books, exchanges: books.exchanges.filter((exchange) => !funds.has(exchange)) };
  return [
    ...(hasFund ? [{ ownerId: FUND, holdings: fundsPurse(books).holdings }] : []),
    ...[...new Set([meId, ...personIds])].map((ownerId) => ({
      ownerId,
      holdings: personsHoldings(rest, (id) => (id ?? meId) === ownerId),
    })),
  ].filter(({ holdings }) => holdings.length > 0);
}
