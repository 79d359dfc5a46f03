import type { Id } from '@/types/basics';
import { FUND, OUTSIDE, type Person } from '@/types/people';
import type { Trip } from '@/types/trip';

export const FUND_NAME = 'Team fund';

/** What a trip calls its fund and whoever sent the team. A `Settlement` has both too. */
export type PartyNames = Pick<Trip, 'fundName' | 'organisation'>;

type Named = Pick<Person, 'id' | 'name'>;

const USUAL_NAMES: Record<Id, string> = { [FUND]: FUND_NAME, [OUTSIDE]: 'Sender' };

function givenName(id: Id, people: Named[], names?: PartyNames): string | undefined {
  if (id === FUND) return names?.fundName;
  if (id === OUTSIDE) return names?.organisation;
  return people.find((person) => person.id === id)?.name;
}

/** Names either end of a payment: a person, the fund or the sender. */
export const partyName = (id: Id, people: Named[], names?: PartyNames): string =>
  givenName(id, people, names) || (USUAL_NAMES[id] ?? 'Someone removed');

/** The same in the middle of a sentence. */
export const receiverName = (id: Id, people: Named[], names?: PartyNames): string =>
  givenName(id, people, names) || (id in USUAL_NAMES ? 'the ' : '') + partyName(id, people).toLowerCase();

export const fundNameOf = (names: PartyNames): string => partyName(FUND, [], names);

/** "Grace Church" or "the sender". */
export const senderOf = (names: PartyNames): string => receiverName(OUTSIDE, [], names);
