import type { Day, Decimal, Id, Money } from './basics';
import type { Holding } from './cash';
import type { ExpenseKind, Total } from './expense';
import type { Handover, Person } from './people';
import type { Exchange } from './rates';
import type { Trip } from './trip';

// Unless it names its own currency, a figure here is in the home currency, rounded to its smallest real unit.

/** A row of the table. As shown, balance = paid + handedOver − received − owed + covered − heldBack − dues. */
export interface PersonAccount {
  person: Person;
  /** Their part of every converted expense. These and Unassigned add up to the trip's total. */
  share: Decimal;
  /**
   * Their part of the expenses that have a payer: `share` once all have one, but for the fund's `rateDifference`.
   * By dues, their part of the personal ones alone.
   */
  owed: Decimal;
  /** What they paid for expenses that can be settled. */
  paid: Decimal;
  handedOver: Decimal;
  received: Decimal;
  /** The part of `owed` that gifts to the fund pay for. */
  covered: Decimal;
  /** Kept from what they would get back, because the fund has spent it on expenses that nobody shares yet. */
  heldBack: Decimal;
  /** Zero on a trip that settles by shares. */
  dues: Decimal;
  /** The part of `dues` that they have still to pay. */
  duesUnpaid: Decimal;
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
  /** Paid back to people. */
  refunds: Decimal;
  /** Paid back to the sender. */
  returned: Decimal;
  /** Spent, refunds and returned. */
  moneyOut: Decimal;
  left: Decimal;
  /** The part of the gifts that no expense has used. Zero by dues, where gifts are not told apart. */
  giftsLeft: Decimal;
  /** What is still to go back to the sender once everyone is settled. Below zero, it is to come from the sender. */
  toSender: Decimal;
  /** Entries without a rate. Those in cash are in `byCurrency` all the same. */
  unconvertedCount: number;
  /** Those among them that are to come out of its account, and are not in `byCurrency` yet. */
  undrawnCount: number;
  /** Exchanges that do not say whose money they were. */
  unownedCount: number;
  /** The exchanges that count as its own. */
  exchanges: Exchange[];
  byCurrency: Holding[];
}

/** Either end is a person, `FUND` or `OUTSIDE`. */
export interface Payment {
  fromId: Id;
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

/** What a trip says about how it is settled. */
export type Terms = Pick<Trip, 'homeCurrency' | 'settlesBy' | 'dues' | 'fundName' | 'organisation'>;

export interface Settlement extends Terms {
  /** What the figures are rounded to. */
  unit: Decimal;
  /** In the order in which the people were added. */
  accounts: PersonAccount[];
  /** The converted expenses that nobody shares. */
  unassigned: { amount: Decimal; count: number };
  /** The trip's total, with what is unconverted. */
  total: Total;
  /** Some dues are in a former home currency. There are no balances until they are set again. */
  hasOutdatedDues: boolean;
  /** There are dues, a payer or money handed over. Until then only the shares mean anything. */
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
  /** The trip settles by dues, and the sharers bear this all the same. */
  isPersonal: boolean;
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
  /** The dues that they would no longer owe. */
  dues: Decimal;
  /** Their share, which passes to the others or to Unassigned. */
  share: Decimal;
  /** Expenses that only they shared. */
  unassignedCount: number;
  rises: { person: Person; to: Decimal }[];
  balances: { person: Person; from: Decimal; to: Decimal }[];
}
