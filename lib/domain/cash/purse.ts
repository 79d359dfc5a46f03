import { convertAt, inRealUnits } from '@/lib/domain/money/decimal';
import { gaveRateOf, isUnpriced } from '@/lib/domain/rates/cashRates';
import { fromExact, toExact, type ExactAmount } from '@/lib/domain/settlement/units';
import type { CurrencyCode, Decimal, Money } from '@/types/basics';
import type { CashFlow, Holding, Outlay, OwnerId } from '@/types/cash';
import { FUND, type Handover } from '@/types/people';
import type { Exchange } from '@/types/rates';

/** All that moves a trip's cash. Exchanges are in order of day. */
export interface CashBooks {
  home: CurrencyCode;
  exchanges: Exchange[];
  handovers: Handover[];
  outlays: Outlay[];
}

/** What one owner did: the part of the books that names them. */
export interface Dealings extends Omit<CashBooks, 'handovers'> {
  received: Money[];
  handedOver: Money[];
}

export const dealingsOf = (books: CashBooks, isTheirs: (id: OwnerId) => boolean): Dealings => ({
  home: books.home,
  exchanges: books.exchanges.filter(({ ownerId }) => isTheirs(ownerId ?? null)),
  outlays: books.outlays.filter(({ payerId }) => isTheirs(payerId)),
  received: books.handovers.filter(({ toId }) => isTheirs(toId)),
  handedOver: books.handovers.filter(({ fromId }) => isTheirs(fromId)),
});

export const isFund = (id: OwnerId): boolean => id === FUND;

/** What a withdrawal took from its account. Null until its day's rate or the statement's figure is in. */
export function drawnBy(withdrawal: Exchange, home: CurrencyCode): Money | null {
  const { gaveAmount: amount, gaveCurrency: currency } = withdrawal;
  if (!isUnpriced(withdrawal, home)) return { amount, currency };
  const rate = gaveRateOf(withdrawal, home);
  return rate === null ? null : { amount: inRealUnits(convertAt(amount, rate, home), home), currency: home };
}

const NO_FLOWS: Record<CashFlow, ExactAmount> = {
  received: 0n,
  got: 0n,
  refunded: 0n,
  sold: 0n,
  spent: 0n,
  handedOver: 0n,
};

/**
 * Cash leaves in the currency paid. Anything else draws on an account in the home currency, which only the fund's
 * books follow: a person's bank balance is none of the trip's business.
 */
export function holdingsOf(dealings: Dealings, { withAccount }: { withAccount: boolean }): Holding[] {
  const { home } = dealings;
  const sums = new Map<CurrencyCode, Record<CashFlow, ExactAmount>>();
  function move(flow: CashFlow, { amount, currency }: Money) {
    const flows = sums.get(currency) ?? { ...NO_FLOWS };
    flows[flow] += toExact(amount);
    sums.set(currency, flows);
  }

  for (const money of dealings.received) move('received', money);
  for (const money of dealings.handedOver) move('handedOver', money);
  for (const exchange of dealings.exchanges) {
    move('got', { amount: exchange.gotAmount, currency: exchange.gotCurrency });
    const given = (withAccount || !exchange.isWithdrawal) && drawnBy(exchange, home);
    if (given) move('sold', given);
  }
  for (const outlay of dealings.outlays) {
    const flow = outlay.isRefund ? 'refunded' : 'spent';
    if (outlay.isCash) move(flow, outlay);
    else if (withAccount && outlay.atHome !== null) move(flow, { amount: outlay.atHome, currency: home });
  }

  return [...sums]
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .map(([currency, flows]) => {
      const left = flows.received + flows.got + flows.refunded - flows.sold - flows.spent - flows.handedOver;
      const figures = Object.entries({ ...flows, left }).map(([name, sum]) => [name, fromExact(sum)]);
      return { currency, ...(Object.fromEntries(figures) as Record<CashFlow | 'left', Decimal>) };
    });
}
