import type { CurrencyCode, Day, Decimal, Id, Money } from './basics';
import type { Category, PaymentMethod } from './lists';
import type { Person } from './people';
import type { Trip } from './trip';

export interface ParseContext {
  today: Day;
  homeCurrency: CurrencyCode;
  /** Most recent first. */
  usedCurrencies: CurrencyCode[];
  /** The last currency used on each day, for back-dated entries. */
  currencyByDay: Record<Day, CurrencyCode>;
  /** Where the phone is: none when unknown, two where US dollars circulate too. */
  localCurrencies: CurrencyCode[];
  /** A first entry or a new country: the default currency is still an open question. */
  moved: boolean;
  /** `formerly` holds the deleted categories that one has replaced. */
  categories: (Pick<Category, 'id' | 'name'> & { formerly?: Pick<Category, 'id' | 'name'>[] })[];
  /** Category ids by the item's `foldText`. */
  learnedCategories: Map<string, Id>;
  paymentMethods: Pick<PaymentMethod, 'id' | 'name' | 'aliases'>[];
  lastPaymentMethodId: Id | null;
  usualPaymentMethodId: Id | null;
  people: Pick<Person, 'id' | 'name' | 'joinedOn' | 'leftOn'>[];
  mePersonId: Id | null;
  tripStart: Day;
  hasFund: boolean;
  iPaidMeans: Trip['iPaidMeans'];
}

export interface Reading<Value> {
  /** The best reading, or null when nothing should be selected. */
  value: Value | null;
  /** 0 to 1. Under 0.7 the field is asked for. */
  confidence: number;
  /** The readings weighed, best first. */
  options: Value[];
}

export type AskedField = 'amount' | 'currency' | 'payment' | 'category' | 'people';

export interface ParseResult {
  transcript: string;
  /** Why the transcript was refused unread, as a message for the user. Every field is then empty and asked for. */
  problem: string | null;
  /** Null when no words are left: the item is then the category's name. */
  item: string | null;
  /** What did not fit in the item. */
  note: string;
  day: Day;
  amount: Reading<Decimal>;
  currency: Reading<CurrencyCode>;
  payment: Reading<Id>;
  category: Reading<Id>;
  /** Null with full confidence when the sentence names no sharers. */
  sharedBy: Reading<Id[]>;
  /** A person or `FUND`. Null with full confidence when the sentence names no payer. */
  payer: Reading<Id>;
  /** The doubtful fields. Empty means save at once. */
  ask: AskedField[];
  /** Every price in a sentence that has several, each of which could be saved. */
  prices: Money[];
  /** The amount is possible for the item, but far from what it mostly costs. */
  isUnusualPrice: boolean;
  /** Money coming in, which is never saved unasked. */
  isRefund: boolean;
  /** The payer's doubt is whether "I paid" means the fund, so the answer is worth remembering. */
  asksWhatIPaidMeans: boolean;
}
