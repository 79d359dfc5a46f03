import type { Id } from '@/types/basics';
import { FUND, OUTSIDE, type Handover, type Person } from '@/types/people';
import { partyName, receiverName, type PartyNames } from './parties';

export type HandoverKind = 'contribution' | 'gift' | 'repayment' | 'refund' | 'return';

type Ends = Pick<Handover, 'fromId' | 'toId'>;

export function kindOf({ fromId, toId }: Ends): HandoverKind {
  if (fromId === OUTSIDE) return 'gift';
  if (toId === OUTSIDE) return 'return';
  if (toId === FUND) return 'contribution';
  return fromId === FUND ? 'refund' : 'repayment';
}

export function endsProblem({ fromId, toId }: Ends, personIds: Id[]): string | null {
  if (fromId === toId) return 'Choose two different people.';
  if (fromId === OUTSIDE && toId !== FUND) return 'A gift from outside goes to the team fund.';
  if (toId === OUTSIDE && fromId !== FUND) return 'Only the team fund returns money to the sender.';
  const isGone = [fromId, toId].some((id) => id !== FUND && id !== OUTSIDE && !personIds.includes(id));
  return isGone ? 'Someone in this payment is no longer on the trip.' : null;
}

/** A gift can come from anyone outside. Only a line of the plan is known to come from the sender. */
export const isGift = ({ fromId, settles }: Ends & { settles?: boolean }): boolean => fromId === OUTSIDE && !settles;

/** "Ana to Ben", "Ana to the team fund", "Gift to the team fund". */
export function describeEnds(ends: Ends, people: Person[], names?: PartyNames): string {
  const giver = isGift(ends) ? 'Gift' : partyName(ends.fromId, people, names);
  return `${giver} to ${receiverName(ends.toId, people, names)}`;
}
