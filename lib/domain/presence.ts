import type { Day } from '@/types/basics';
import type { Person } from '@/types/people';

/** "Everyone" on a day: the people then on the trip, or all of them for what is booked before it starts. */
export function everyoneOn<Member extends Pick<Person, 'joinedOn' | 'leftOn'>>(
  people: Member[],
  day: Day,
  tripStart: Day,
): Member[] {
  if (day < tripStart) return people;
  return people.filter(({ joinedOn, leftOn }) => (joinedOn ?? day) <= day && day <= (leftOn ?? day));
}
