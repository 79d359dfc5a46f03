import type { Day, Id } from '@/types/basics';
import { FUND, type Person, type Shares, type Sharing } from '@/types/people';
import type { Trip } from '@/types/trip';

/** Those who can be chosen. Someone removed is among them only where a record still names them. */
export const currentPeople = <Member extends Pick<Person, 'id' | 'isRemoved'>>(
  people: Member[],
  named: (Id | null)[] = [],
): Member[] => people.filter(({ id, isRemoved }) => !isRemoved || named.includes(id));

/** "Everyone" on a day: the people then on the trip, or for what is booked before it starts, all who go. */
export function everyoneOn<Member extends Pick<Person, 'joinedOn' | 'leftOn' | 'isRemoved'>>(
  people: Member[],
  day: Day,
  tripStart: Day,
): Member[] {
  const isPresent = ({ joinedOn, leftOn }: Member) =>
    day < tripStart ? tripStart <= (leftOn ?? tripStart) : (joinedOn ?? day) <= day && day <= (leftOn ?? day);
  return people.filter((person) => !person.isRemoved && isPresent(person));
}

export const equalShares = (personIds: Id[]): Shares => Object.fromEntries(personIds.map((id) => [id, '1']));

/** Who pays and shares a new expense that names no sharers. What the fund pays is everyone's. */
export function defaultSharing(trip: Trip, people: Person[], day: Day, payerId = trip.usualPayerId): Sharing {
  const sharers = trip.shareWithEveryone || payerId === FUND ? everyoneOn(people, day, trip.startDate) : [];
  return { payerId, shares: equalShares(sharers.map(({ id }) => id)), splitMode: 'equal' };
}
