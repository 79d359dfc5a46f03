import type { Id } from '@/types/basics';
import { FUND, OUTSIDE, type Person } from '@/types/people';

export const FUND_NAME = 'Team fund';

const OUTSIDE_NAME = 'Gift from outside';

/** Names either end of a payment: a person, the fund or an outside giver. */
export function partyName(id: Id, people: Pick<Person, 'id' | 'name'>[]): string {
  if (id === FUND) return FUND_NAME;
  if (id === OUTSIDE) return OUTSIDE_NAME;
  return people.find((person) => person.id === id)?.name ?? 'Someone removed';
}

/** The same in the middle of a sentence. */
export const receiverName = (id: Id, people: Person[]): string =>
  id === FUND ? `the ${FUND_NAME.toLowerCase()}` : partyName(id, people);
