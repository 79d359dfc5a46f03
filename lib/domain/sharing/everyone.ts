import { formatDay } from '@/lib/domain/days';
import { everyoneOn } from '@/lib/domain/presence';
import { joinWithAnd } from '@/lib/domain/text';
import type { Day, Id } from '@/types/basics';
import type { Person, Shares, Sharing } from '@/types/people';
import type { Trip } from '@/types/trip';
import { isSharedByExactly, withSharers } from './split';

export const everyoneIds = (trip: Trip, people: Person[], day: Day): Id[] =>
  everyoneOn(people, day, trip.startDate).map(({ id }) => id);

/** Sharers who were everyone on one day become everyone on another. Exact parts cannot follow: only the user knows them. */
export function followDay(sharing: Sharing, trip: Trip, people: Person[], from: Day, to: Day): Sharing {
  const [before, after] = [everyoneIds(trip, people, from), everyoneIds(trip, people, to)];
  const { shares, splitMode } = sharing;
  const follows = splitMode !== 'amounts' && after.length > 0 && isSharedByExactly(shares, before);
  return follows && !isSharedByExactly(shares, after) ? { ...sharing, ...withSharers(sharing, after) } : sharing;
}

const namesOf = (people: Person[]) => joinWithAnd(people.map(({ name }) => name));

/** "Shared by everyone on 2 Jun 2026: Cy comes off, and Dan is added." */
export function describeFollowing(before: Shares, after: Shares, people: Person[], day: Day): string {
  const off = people.filter(({ id }) => id in before && !(id in after));
  const on = people.filter(({ id }) => id in after && !(id in before));
  const changes = [
    off.length > 0 && `${namesOf(off)} ${off.length === 1 ? 'comes' : 'come'} off`,
    on.length > 0 && `${namesOf(on)} ${on.length === 1 ? 'is' : 'are'} added`,
  ];
  return `Shared by everyone on ${formatDay(day)}: ${changes.filter(Boolean).join(', and ')}.`;
}

export function absentSharers(shares: Shares, trip: Trip, people: Person[], day: Day): Person[] {
  const present = everyoneIds(trip, people, day);
  return people.filter(({ id }) => id in shares && !present.includes(id));
}

export const describeAbsent = (absent: Person[], day: Day): string =>
  `${namesOf(absent)} ${absent.length === 1 ? 'shares this but is' : 'share this but are'} not on the trip on ${formatDay(day)}.`;
