import type { CurrencyCode, Day, Decimal, Id, Money } from './basics';
import type { Expense } from './expense';
import type { Category, PaymentMethod } from './lists';
import type { Person, Shares } from './people';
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
  fundName: string;
  settlesBy: Trip['settlesBy'];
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

export type Intent = 'expense' | 'refund' | 'exchange' | 'handover' | 'change' | 'delete' | 'question' | 'none';

/** `amount` covers an exchange's other sums, `people` every party, and `category` the item's name. */
export type AskedField = 'intent' | 'amount' | 'currency' | 'payment' | 'category' | 'people' | 'date';

export type SpokenField =
  'item' | 'amount' | 'currency' | 'payment' | 'category' | 'sharedBy' | 'payer' | 'date' | 'spread';

export interface ExpenseReading {
  /** Null when no words are left: the item is then the category's name. */
  item: string | null;
  /** The item holds words that nobody would write in a ledger. */
  isItemUnclear: boolean;
  /** What did not fit in the item. */
  note: string;
  /** The likeliest day, even where `date` selects none. */
  day: Day;
  date: Reading<Day>;
  /** HH:mm. */
  time: string | null;
  spread: Expense['spread'];
  amount: Reading<Decimal>;
  currency: Reading<CurrencyCode>;
  payment: Reading<Id>;
  category: Reading<Id>;
  /** Null with full confidence when the sentence names no sharers. */
  sharedBy: Reading<Id[]>;
  /** What each of the sharers had, where the sentence says so. */
  parts: Shares | null;
  /** A person or `FUND`. Null with full confidence when the sentence names no payer. */
  payer: Reading<Id>;
  /** On a trip that settles by dues: borne by its sharers, not by the fund. */
  isPersonal: boolean;
  /** The fields that the sentence gives, as against those that the trip does. */
  spoken: SpokenField[];
  /** The amount is possible for the item, but far from what it mostly costs. */
  isUnusualPrice: boolean;
  /** What a dictated figure may have been: 9.50 for "socks 950". */
  amountWithPoint?: Decimal;
  /** The payer's doubt is whether "I paid" means the fund, so the answer is worth remembering. */
  asksWhatIPaidMeans: boolean;
}

/** The cash received is the result's amount, and its owner the result's payer. */
export interface ExchangeReading {
  isWithdrawal: boolean;
  gave: Money | null;
  fee: Money | null;
}

export interface HandoverReading {
  /** People, `FUND` or `OUTSIDE`. Each gave the result's amount. */
  from: Reading<Id[]>;
  to: Reading<Id>;
}

/** How a sentence points at an entry. With nothing given, it is the last one. */
export interface Reference {
  words: string[];
  amount: Decimal | null;
  day: Day | null;
  /** The people whose entry it is. */
  personIds: Id[];
  /** It says something more that is not matched, such as "the one before" or "the card one". */
  isVague: boolean;
  /** "The last taxi". */
  isLatest: boolean;
  /** A bare "undo", which takes back a change if that was the last thing done. */
  isUndo?: boolean;
}

/** The new values are the result's `spoken` fields. */
export interface ChangeReading {
  /** Given when the sharers named join the entry's own, of whom these leave. Otherwise they replace them. */
  leaving?: Id[];
  /** "The bus was actually 200" could as well be another bus. */
  mayBeNew?: boolean;
  /** Whether the amount is the new one, or a step from the old one. */
  step: 'to' | 'up' | 'down';
  /** Given when a budget is changed: its category, `WHOLE_TRIP`, or null if it names none that there is. */
  budgetOf?: Id | null;
}

export const WHOLE_TRIP = 'trip';

export type Query =
  | { about: 'spent' | 'left'; categoryId: Id | null; days: { from: Day; to: Day } | null }
  | { about: 'balance'; personId: Id | null }
  | { about: 'conversion'; into: CurrencyCode }
  | { about: 'search'; text: string }
  | { about: 'cash' | 'fund' | 'dues' | 'unknown' };

/** Whatever the intent, the fields that it has no use for are those of the sentence read as an expense. */
export interface ParseResult extends ExpenseReading {
  transcript: string;
  /** Why the transcript was refused unread, as a message for the user. Every field is then empty and asked for. */
  problem: string | null;
  intent: Reading<Intent> & { value: Intent };
  /** The doubtful fields. Empty means carry it out at once. */
  ask: AskedField[];
  /** Each expense of a sentence that has several. */
  several: (ExpenseReading & { transcript: string })[];
  /** A purchase that follows something else, and is a sentence of its own. */
  next?: string;
  exchange?: ExchangeReading;
  handover?: HandoverReading;
  reference?: Reference;
  change?: ChangeReading;
  query?: Query;
}
