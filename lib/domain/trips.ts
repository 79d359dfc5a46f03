import type { Day } from '@/types/basics';
import type { Trip } from '@/types/trip';

export interface DayRange {
  start: Day;
  end: Day;
}

/** A trip with no end date runs until today, or is its first day if that is still ahead. */
export function overlaps({ startDate, endDate }: Pick<Trip, 'startDate' | 'endDate'>, range: DayRange, today: Day) {
  const lastDay = endDate ?? (today > startDate ? today : startDate);
  return startDate <= range.end && range.start <= lastDay;
}
