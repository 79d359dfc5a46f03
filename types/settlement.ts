import type { CurrencyCode, Day, Decimal, Id, Money } from './basics';
import type { Holding } from './cash';
import type { ExpenseKind, Total } from './expense';
import type { Handover, Person } from './people';

// Unless it names its own currency, a figure here is in the home currency, rounded to its smallest real unit.

/** A row of the table. As shown, balance = paid + handedOver − received − owed + covered − heldBack. */
export interface PersonAccount {
  person: Person;
  /** Their part of every converted expense. These and Unassigned add up to the trip's total. */
  share: Decimal;
  /** Their part of the expenses that have a payer: `share` once all have one, but for the fund's `rateDifference`. */
  owed: Decimal;
  /** What they paid for expenses that can be settled. */
  paid: Decimal;
  handedOver: Decimal;
  received: Decimal;
  /** The part of `owed` that gifts to the fund pay for. */
  covered: Decimal;
  /** Kept from what they would get back, because the fund has spent it on expenses that nobody shares yet. */
  heldBack: Decimal;
  /** Above zero they get money back, below zero they owe. */
  balance: Decimal;
}

export interface FundAccount {
  contributions: Decimal;
  gifts: Decimal;
  /** Contributions and gifts. */
  moneyIn: Decimal;
  spent: Decimal;
  /** The part of `spent` that is in no expense: what rates and rounding add once the foreign money is gone. */
  rateDifference: Decimal;
  refunds: Decimal;
  /** Spent and refunds. */
  moneyOut: Decimal;
  left: Decimal;
  /** The part of the gifts that no expense has used. It stays in the fund. */
  giftsLeft: Decimal;
  /** Entries without a rate. Those in cash are in `byCurrency` all the same. */
  unconvertedCount: number;
  /** Exchanges that do not say whose money they were. */
  unownedCount: number;
  byCurrency: Holding[];
}

export interface Payment {
  /** A person or `FUND`. */
  fromId: Id;
  /** A person or `FUND`. */
  toId: Id;
  amount: Decimal;
}

export interface PlanLine extends Payment {
  /** The handover that "Mark as paid" recorded, or null while the line is open. */
  handoverId: Id | null;
}

/** What the balances and the plan leave out. */
export interface Unsettled {
  /** Each such expense once, whatever it lacks. */
  expenses: Total;
  /** How many expenses lack each thing, under the name of the list's filter. One can lack several. */
  lacking: Record<'unassigned' | 'noPayer' | 'rateMissing', number>;
  /** Money handed over that has no rate yet, an entry each. */
  handovers: Money[];
}

export interface Settlement {
  homeCurrency: CurrencyCode;
  /** What the figures are rounded to. */
  unit: Decimal;
  /** In the order in which the people were added. */
  accounts: PersonAccount[];
  /** The converted expenses that nobody shares. */
  unassigned: { amount: Decimal; count: number };
  /** The trip's total, with what is unconverted. */
  total: Total;
  /** Some expense has a payer, or money was handed over. Until then only the shares mean anything. */
  hasBalances: boolean;
  /** Null on a trip that does not use it. */
  fund: FundAccount | null;
  unsettled: Unsettled;
  plan: PlanLine[];
}

/** An expense that a person shared or paid. A refund's figures are below zero. */
export interface StatementLine extends Money {
  expenseId: Id;
  kind: ExpenseKind;
  day: Day;
  item: string;
  payerId: Id | null;
  sharerCount: number;
  isShared: boolean;
  isEven: boolean;
  /** Null without a rate. The lines add up to the person's `share`. */
  part: Decimal | null;
  /** As shown. Null without a rate. */
  convertedAmount: Decimal | null;
}

export interface Statement {
  settlement: Settlement;
  account: PersonAccount;
  /** Newest first. */
  lines: StatementLine[];
  handovers: Handover[];
}

/** What removing a person would change. */
export interface RemovalEffect {
  sharedCount: number;
  /** Expenses that they paid, and records of money handed to or from them. With either they stay in the books. */
  paidCount: number;
  handoverCount: number;
  /** They have changed or withdrawn money, which keeps them in the books too. */
  ownsCash?: boolean;
  /** Their share, which passes to the others or to Unassigned. */
  share: Decimal;
  /** Expenses that only they shared. */
  unassignedCount: number;
  rises: { person: Person; to: Decimal }[];
  balances: { person: Person; from: Decimal; to: Decimal }[];
}
