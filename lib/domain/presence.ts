import type { Day, Id } from '@/types/basics';
import type { Person, Shares, Sharing } from '@/types/people';
import type { Trip } from '@/types/trip';

/** "Everyone" on a day: the people then on the trip, or for what is booked before it starts, all who go. */
export function everyoneOn<Member extends Pick<Person, 'joinedOn' | 'leftOn'>>(
  people: Member[],
  day: Day,
  tripStart: Day,
): Member[] {
  if (day < tripStart) return people.filter(({ leftOn }) => (leftOn ?? tripStart) >= tripStart);
  return people.filter(({ joinedOn, leftOn }) => (joinedOn ?? day) <= day && day <= (leftOn ?? day));
}

export const equalShares = (personIds: Id[]): Shares => Object.fromEntries(personIds.map((id) => [id, '1']));

/** Who pays and shares a new expense that names nobody. */
export const defaultSharing = (trip: Trip, people: Person[], day: Day): Sharing => ({
  payerId: trip.usualPayerId,
  shares: trip.shareWithEveryone ? equalShares(everyoneOn(people, day, trip.startDate).map(({ id }) => id)) : {},
  splitMode: 'equal',
});
