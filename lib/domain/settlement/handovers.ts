import type { Id } from '@/types/basics';
import { FUND, OUTSIDE, type Handover, type Person } from '@/types/people';
import { partyName, receiverName } from './parties';

export type HandoverKind = 'contribution' | 'gift' | 'repayment' | 'refund';

type Ends = Pick<Handover, 'fromId' | 'toId'>;

export function kindOf({ fromId, toId }: Ends): HandoverKind {
  if (fromId === OUTSIDE) return 'gift';
  if (toId === FUND) return 'contribution';
  return fromId === FUND ? 'refund' : 'repayment';
}

export function endsProblem({ fromId, toId }: Ends, personIds: Id[]): string | null {
  if (fromId === toId) return 'Choose two different people.';
  if (toId === OUTSIDE || (fromId === OUTSIDE && toId !== FUND)) return 'A gift from outside goes to the team fund.';
  const isGone = [fromId, toId].some((id) => id !== FUND && id !== OUTSIDE && !personIds.includes(id));
  return isGone ? 'Someone in this payment is no longer on the trip.' : null;
}

/** "Ana to Ben", "Ana to the team fund", "Gift to the team fund". */
export function describeEnds({ fromId, toId }: Ends, people: Person[]): string {
  return `${fromId === OUTSIDE ? 'Gift' : partyName(fromId, people)} to ${receiverName(toId, people)}`;
}
