import { useMemo, useState } from 'react';
import { dayFigures, nearestTripDay, type TripDays } from '@/lib/domain/budgets/allowance';
import { addDays, countDays } from '@/lib/domain/days';
import type { Day } from '@/types/basics';

const MOST_BARS = 31;

/** Without an end date, the days run until today, or the last that has a part. */
function lastDayOf({ startDate, endDate, spending }: TripDays, today: Day): Day {
  const days = [today, ...Object.keys(spending.paid), ...spending.spread.map(({ to }) => to)];
  return endDate ?? days.reduce((last, day) => (day > last ? day : last), startDate);
}

/** A trip's days in pages of one length, a month at most. The page shown is that of the chosen day. */
export function useDayPages(trip: TripDays, today: Day) {
  const [picked, choose] = useState<Day | null>(null);
  const { startDate } = trip;
  const endDate = lastDayOf(trip, today);
  const chosen = nearestTripDay({ startDate, endDate }, picked ?? today);
  const length = countDays(startDate, endDate);
  const size = Math.ceil(length / Math.ceil(length / MOST_BARS));
  const skipped = size * Math.floor((countDays(startDate, chosen) - 1) / size);
  const count = Math.min(size, length - skipped);
  const days = useMemo(
    () => Array.from({ length: count }, (_, index) => dayFigures(trip, addDays(startDate, skipped + index), today)),
    [trip, startDate, skipped, count, today],
  );
  return {
    days,
    from: addDays(startDate, skipped),
    to: addDays(startDate, skipped + count - 1),
    chosen,
    choose,
    turnBack: skipped > 0 ? () => choose(addDays(startDate, skipped - 1)) : null,
    turnOn: skipped + count < length ? () => choose(addDays(startDate, skipped + count)) : null,
  };
}
