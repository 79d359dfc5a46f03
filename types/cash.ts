import type { CurrencyCode, Decimal, Id, Money } from './basics';

/** Whose cash it is: a person, `FUND`, or null where no name is given, as on a trip of one. */
export type OwnerId = Id | null;

/** A sum of the expenses, or the refunds, of one payer in one currency. */
export interface Outlay extends Money {
  payerId: OwnerId;
  isCash: boolean;
  isRefund: boolean;
  count: number;
  /** Their worth in the home currency, or null for those without a rate. */
  atHome: Decimal | null;
}

export type CashFlow = 'received' | 'got' | 'refunded' | 'sold' | 'spent' | 'handedOver';

/** An owner's money in one currency: left = received + got + refunded − sold − spent − handedOver. */
export interface Holding extends Record<CashFlow | 'left', Decimal> {
  currency: CurrencyCode;
}

export interface OwnedHolding extends Holding {
  ownerId: OwnerId;
}
