import type { CurrencyCode, Day, Decimal, Id, Money, Timestamps } from './basics';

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
  settlesBy: 'shares' | 'dues';
  /** What each member owes by dues, unless they have their own. */
  dues: Money | null;
  /** These three are empty until the user gives them. */
  fundName: string;
  organisation: string;
  remarks: string;
}

export interface Budget {
  id: Id;
  tripId: Id;
  /** Null for the whole trip. */
  categoryId: Id | null;
  /** As typed. Null is no budget: the id is fixed, and a deleted id can never be used again. */
  amount: Decimal | null;
  /** The home currency at the time of typing. */
  currency: CurrencyCode;
  /** When it was typed, which gives its rate. */
  day: Day;
  /** Converts it once the trip has another home currency. It is stored, so that every device shows the same. */
  homeRate: { home: CurrencyCode; rate: Decimal } | null;
}
