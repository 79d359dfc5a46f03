import type { CurrencyCode, Day, Decimal, Id, Timestamps } from './basics';

export interface Trip extends Timestamps {
  id: Id;
  name: string;
  startDate: Day;
  endDate: Day | null;
  homeCurrency: CurrencyCode;
  isSample: boolean;
  /** The person who holds the phone. */
  mePersonId: Id | null;
  /** A new expense that names nobody is shared by everyone, not left unassigned. */
  shareWithEveryone: boolean;
  /** A person or the fund. */
  usualPayerId: Id | null;
  usualPaymentMethodId: Id | null;
  /** What "I paid" means on a trip with a fund, once the user has said. */
  iPaidMeans: 'fund' | 'me' | null;
  /** The country where the question of the default currency was last settled. */
  currencySettledIn: string | null;
}

export interface Budget {
  id: Id;
  tripId: Id;
  categoryId: Id;
  /** In the home currency. Null is no budget: the id is fixed, and a deleted id can never be used again. */
  amount: Decimal | null;
}
