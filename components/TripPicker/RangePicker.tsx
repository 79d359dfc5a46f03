import { useState } from 'react';
import { AppText } from '@/components/Shared/AppText';
import { MonthCalendar } from '@/components/Shared/MonthCalendar';
import { overlaps, type DayRange } from '@/lib/domain/trips';
import { useToday } from '@/lib/hooks/shared/useToday';
import { useTrips } from '@/lib/hooks/trips/queries';
import type { Day } from '@/types/basics';

export function RangePicker({ range, onPicked }: { range: DayRange | null; onPicked: (range: DayRange) => void }) {
  const [first, setFirst] = useState<Day | null>(null);
  const trips = useTrips() ?? [];
  const today = useToday();
  const tripsOn = (day: Day) =>
    trips.filter((trip) => overlaps(trip, { start: day, end: day }, today)).map(({ name }) => name);
  function pick(day: Day) {
    if (first === null) setFirst(day);
    else onPicked(first <= day ? { start: first, end: day } : { start: day, end: first });
  }
  return (
    <>
      <AppText tone="secondary" aria-live="polite">
        {first === null ? 'Tap the first day.' : 'Now tap the last day.'}
      </AppText>
      <MonthCalendar
        start={first ?? range?.start ?? null}
        end={first ? null : range?.end}
        eventsOn={tripsOn}
        onPick={pick}
      />
    </>
  );
}
