import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { IconButton } from '@/components/Shared/Button';
import { Card } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import { MonthCalendar } from '@/components/Shared/MonthCalendar';
import { Sheet } from '@/components/Shared/Sheet';
import { Tappable } from '@/components/Shared/Tappable';
import { formatDayRange } from '@/lib/domain/days';
import { overlaps, type DayRange } from '@/lib/domain/trips';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useToday } from '@/lib/hooks/shared/useToday';
import { useTrips } from '@/lib/hooks/trips/queries';
import type { Day } from '@/types/basics';
import { useStyles } from './style';

function RangePicker({ range, onPicked }: { range: DayRange | null; onPicked: (range: DayRange) => void }) {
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

export function CalendarButton({
  range,
  onChange,
}: {
  range: DayRange | null;
  onChange: (range: DayRange | null) => void;
}) {
  const styles = useStyles();
  const sheet = useSheet();
  return (
    <Card style={styles.calendar}>
      <Tappable onPress={sheet.open} style={styles.calendarButton}>
        <View style={styles.calendarDisc}>
          <Icon name="calendar-outline" size={26} tone="onAccent" />
        </View>
        <View style={styles.words}>
          <AppText variant="name">{range ? formatDayRange(range.start, range.end) : 'Calendar'}</AppText>
          <AppText variant="caption">{range ? 'Trips on these dates' : 'Pick dates to find or plan a trip'}</AppText>
        </View>
      </Tappable>
      {range && <IconButton kind="quiet" label="Clear dates" icon="close" onPress={() => onChange(null)} />}
      <Sheet control={sheet} title="Pick dates">
        <RangePicker
          range={range}
          onPicked={(picked) => {
            onChange(picked);
            sheet.close();
          }}
        />
      </Sheet>
    </Card>
  );
}
