import type { CurrencyCode, Day, Id, Instant, Moment, Money } from './basics';
import type { Expense, ExpenseFilter, ExpenseInput } from './expense';
import type { AskedField, ParseResult } from './parse';
import type { Handover } from './people';
import type { Exchange } from './rates';
import type { Transcript } from './speech';

/** A sum as it stands in its field. It is read against its currency at the moment of saving. */
export interface TypedSum {
  typed: string;
  currency: CurrencyCode;
}

/** What would be saved now: the parser's best readings, with the user's changes. */
export interface Answers {
  item: string | null;
  /** As it stands in the field. It is read against `currency` at the moment of saving. */
  typedAmount: string;
  /** The user gave the amount, so a change of currency leaves it alone. */
  isAmountGiven: boolean;
  currency: CurrencyCode | null;
  paymentMethodId: Id | null;
  categoryId: Id | null;
  /** Null leaves it to the trip's defaults. */
  sharedBy: Id[] | null;
  /** For an exchange, whose money it was. */
  payerId: Id | null;
  day: Day | null;
  /** The price of each of the sentence's expenses, when it has several. */
  prices: Money[];
  keepsAllPrices: boolean;
  makesPaymentUsual: boolean;
  /** What a refund or a change is for, once that is known. Null is a refund of nothing in the ledger. */
  targetId?: Id | null;
  exchange?: { isWithdrawal: boolean; gave: TypedSum; fee: TypedSum };
  handover?: { giverIds: Id[]; takerId: Id | null };
}

export type Question = AskedField | 'target';

/** A sentence on its way to the ledger. Plain JSON, since it is kept while its questions wait. */
export interface Entry {
  /** Also the id of the expense or exchange, so saving twice makes one. */
  id: Id;
  tripId: Id;
  /** When it was said, and in which country. */
  moment: Moment;
  country: string | null;
  heard: ParseResult;
  /** What the recogniser gave, if it was spoken. */
  transcripts?: Transcript[];
  isCutOff: boolean;
  asked: Question[];
  answers: Answers;
}

export type EntryProblems = Partial<Record<Question | 'item' | 'gave' | 'fee', string>>;

/** What one sentence or form has put in the ledger, and a later sentence can point at. */
export type Recorded = { id: Id; day: Day; createdAt: Instant } & Money &
  ({ expense: Expense } | { handovers: Handover[] } | { exchange: Exchange });

export type Destination =
  | { screen: 'Cash' | 'Handovers' | 'Plan' | 'Budget' | 'People' | 'Examples' }
  | { screen: 'Expense'; expenseId: Id }
  | { screen: 'Expenses'; filter: ExpenseFilter }
  | { screen: 'Statement'; personId: Id }
  | { screen: 'Search'; query: string };

/** The card after a sentence that saved no expense. */
export interface Reply {
  kind: 'done' | 'answer' | 'nothing';
  title: string;
  detail: string;
  opens?: Destination;
  undo?: () => Promise<void>;
  /** Takes the sentence for an expense after all. */
  logAnyway?: () => Promise<Logged>;
}

/** An entry that waits, with a `problem` if a write failed. */
export interface Unfinished {
  entryId: Id;
  problem: string | null;
}

/** Null when a sentence is dealt with. */
export type Logged = Unfinished | { toDelete: Recorded[] } | null;

/** A waiting entry as the expense form takes it over. */
export interface SpokenDraft {
  id: Id;
  transcript: string;
  input: Required<ExpenseInput>;
}
