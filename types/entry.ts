import type { CurrencyCode, Id, Moment, Money } from './basics';
import type { ExpenseTraits } from './expense';
import type { AskedField, ParseResult } from './parse';
import type { Transcript } from './speech';

export type Meaning = Pick<ExpenseTraits, 'kind' | 'refundOf'>;

/** What would be saved now: the parser's best readings, with the user's changes. */
export interface Answers {
  /** As it stands in the field. It is read against `currency` at the moment of saving. */
  typedAmount: string;
  /** The user gave the amount, so a change of currency leaves it alone. */
  isAmountGiven: boolean;
  currency: CurrencyCode | null;
  paymentMethodId: Id | null;
  categoryId: Id | null;
  /** Null leaves it to the trip's defaults. */
  sharedBy: Id[] | null;
  payerId: Id | null;
  /** The sentence's prices, when it has several. */
  prices: Money[];
  keepsAllPrices: boolean;
  makesPaymentUsual: boolean;
  /** What money that sounded like a refund is, once the user has said. */
  meaning?: Meaning;
}

/** A sentence on its way to the ledger. Plain JSON, since it is kept while its questions wait. */
export interface Entry {
  /** Also the expense's id, so saving twice makes one expense. */
  id: Id;
  tripId: Id;
  /** When it was said, and in which country. */
  moment: Moment;
  country: string | null;
  heard: ParseResult;
  /** What the recogniser gave, if it was spoken. */
  transcripts?: Transcript[];
  isCutOff: boolean;
  asked: AskedField[];
  answers: Answers;
}

export type EntryProblems = Partial<Record<AskedField, string>>;
