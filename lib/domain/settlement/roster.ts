import { LIMITS } from '@/lib/constants/limits';
import { formatDay, formatDayRange } from '@/lib/domain/days';
import { personNameField } from '@/lib/domain/fields';
import { foldText } from '@/lib/domain/text';
import type { Day } from '@/types/basics';
import type { Person, Sharing } from '@/types/people';
import type { Trip } from '@/types/trip';
import { FUND_NAME } from './parties';

const SHOWN_LENGTH = 20;

/** Why these names cannot join those already on the trip, or null if they can. */
export function namesProblem(
  names: string[],
  others: Pick<Person, 'name' | 'isRemoved'>[],
  fundName = '',
): string | null {
  if (names.length === 0) return 'Enter a name.';
  if (others.length + names.length > LIMITS.peoplePerTrip) {
    return `A trip holds ${LIMITS.peoplePerTrip} people at most. This would make ${others.length + names.length}.`;
  }
  const taken = new Map(
    others.map(({ name, isRemoved }) => [
      foldText(name),
      isRemoved ? `${name} was removed, and can be put back from their row.` : `${name} is already on this trip.`,
    ]),
  );
  for (const name of [FUND_NAME, fundName]) taken.set(foldText(name), `“${name}” is the name of the common fund.`);
  for (const name of names) {
    const issue = personNameField.safeParse(name).error?.issues[0];
    if (issue)
      return names.length > 1 ? `“${[...name].slice(0, SHOWN_LENGTH).join('')}…”: ${issue.message}` : issue.message;
    const clash = taken.get(foldText(name));
    if (clash) return `${clash} Add an initial or a surname to tell them apart.`;
    taken.set(foldText(name), `${name} is in the list twice.`);
  }
  return null;
}

type Stay = Pick<Person, 'joinedOn' | 'leftOn'>;

export const datesProblem = ({ joinedOn, leftOn }: Stay): string | null =>
  joinedOn !== null && leftOn !== null && leftOn < joinedOn ? 'The last day cannot be before the first.' : null;

/**
 * The dates that "Mark as left" gives. The last day is today, but not after the trip's end nor before they join.
 * Someone who drops out before the trip starts never joins.
 */
export function stayIfLeft(
  { joinedOn, leftOn }: Stay,
  { startDate, endDate }: Pick<Trip, 'startDate' | 'endDate'>,
  today: Day,
): Stay & { leftOn: Day } {
  if (leftOn !== null) return { joinedOn, leftOn };
  if (today < startDate) return { joinedOn: null, leftOn: today };
  const latest = endDate !== null && endDate < today ? endDate : today;
  return { joinedOn, leftOn: joinedOn !== null && joinedOn > latest ? joinedOn : latest };
}

/** Exact amounts no longer add up to the expense once one is gone, so the rest become weights. */
export function sharingWithout(personId: string, { payerId, shares, splitMode }: Sharing): Sharing {
  const { [personId]: removed, ...rest } = shares;
  const isWeighted = removed !== undefined && splitMode === 'amounts';
  return {
    payerId: payerId === personId ? null : payerId,
    shares: rest,
    splitMode: Object.keys(rest).length === 0 ? 'equal' : isWeighted ? 'weights' : splitMode,
  };
}

/** "From 4 Jun 2026", "Until 8 Jun 2026", or null for someone who is there throughout. */
export function describeStay({ joinedOn, leftOn, isRemoved }: Person): string | null {
  if (isRemoved) return 'Removed from the trip';
  if (joinedOn !== null) return formatDayRange(joinedOn, leftOn);
  return leftOn && `Until ${formatDay(leftOn)}`;
}
