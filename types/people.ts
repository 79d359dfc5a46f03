import type { Day, Decimal, Id, Money, Timestamps } from './basics';
import type { Priced } from './rates';

/** Stands where a person's id can: the team's common fund. */
export const FUND = 'fund';

/** Stands for whoever is outside the team: the giver of a gift, and the sender, to whom what is left returns. */
export const OUTSIDE = 'outside';

export interface Person {
  id: Id;
  tripId: Id;
  name: string;
  joinedOn: Day | null;
  leftOn: Day | null;
  sortOrder: number;
  /** Off the trip, but kept in its books for money that they paid, handed over or received. */
  isRemoved?: boolean;
  /** In place of the trip's dues. */
  dues?: Money | null;
}

/** Each sharer's weight by person id. Empty means unassigned. */
export type Shares = Record<Id, Decimal>;

export interface Sharing {
  /** A person or `FUND`. */
  payerId: Id | null;
  shares: Shares;
  /** How the weights were entered: all 1, as ratios, or as exact local amounts. */
  splitMode: 'equal' | 'weights' | 'amounts';
  /** On a trip that settles by dues: borne by its sharers, not by the fund. */
  isPersonal?: boolean;
}

/** Money that changes hands without being spent: a repayment, a contribution, a refund or a gift. */
export interface Handover extends Priced, Timestamps {
  id: Id;
  tripId: Id;
  /** A person, `FUND` or `OUTSIDE`. */
  fromId: Id;
  /** A person, `FUND` or, from the fund, `OUTSIDE`. */
  toId: Id;
  note: string;
  /** Recorded by "Mark as paid" on a line of the plan. */
  settles: boolean;
  /** Counts the lines marked as paid between these two, so that one marked on two devices is known to be one. */
  tickNumber?: number | null;
}

/** What the user types about money handed over. */
export interface HandoverInput extends Money, Pick<Handover, 'fromId' | 'toId' | 'note' | 'day'> {}
