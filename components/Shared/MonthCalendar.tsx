import { useId, useState } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { BAR_TEXT_SCALE, RADIUS, SIZE } from '@/lib/constants/theme';
import { shiftByMonths, formatDay, formatMonth } from '@/lib/domain/days';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { Day } from '@/types/basics';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Tappable } from './Tappable';

interface Props {
  start: Day | null;
  end?: Day | null;
  /** The month to open on when nothing is chosen. */
  near?: Day;
  /** Days before it cannot be picked. */
  earliest?: Day;
  /** What is on a day. One with anything gets a dot. */
  eventsOn?: (day: Day) => string[];
  onPick: (day: Day) => void;
}

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const NoHeader = () => null;

// The library's own header and days lack names for a screen reader and are too small for a thumb.
export function MonthCalendar({ start, end, near, earliest, eventsOn, onPick }: Props) {
  const styles = useStyles();
  const today = useToday();
  const id = useId();
  const [month, setMonth] = useState(start ?? near ?? today);
  const turn = (months: number) => setMonth(shiftByMonths(month, months));

  function renderDay({ date }: { date?: { dateString: Day; day: number } }) {
    if (!date) return null;
    const day = date.dateString;
    const isEdge = day === start || day === end;
    const isInside = !!start && !!end && start < day && day < end;
    const events = eventsOn?.(day).join(', ') || undefined;
    return (
      <Tappable
        aria-label={formatDay(day)}
        accessibilityHint={events}
        aria-describedby={events && `${id}${day}`}
        disabled={!!earliest && day < earliest}
        isSelected={isEdge || isInside}
        onPress={() => onPick(day)}
        style={[styles.day, day === today && styles.today, isInside && styles.inside, isEdge && styles.edge]}
      >
        <AppText tone={isEdge ? 'onAccent' : 'text'} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {date.day}
        </AppText>
        {events && (
          <View id={`${id}${day}`} role="img" aria-label={events} style={[styles.dot, isEdge && styles.dotOnEdge]} />
        )}
      </Tappable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton kind="quiet" label="Previous year" icon="play-back-outline" onPress={() => turn(-12)} />
        <IconButton kind="quiet" label="Previous month" icon="chevron-back" onPress={() => turn(-1)} />
        <AppText variant="name" isCentered aria-live="polite" style={styles.fill}>
          {formatMonth(month)}
        </AppText>
        <IconButton kind="quiet" label="Next month" icon="chevron-forward" onPress={() => turn(1)} />
        <IconButton kind="quiet" label="Next year" icon="play-forward-outline" onPress={() => turn(12)} />
      </View>
      <View style={styles.row} aria-hidden>
        {WEEKDAYS.map((name) => (
          <AppText key={name} variant="caption" isCentered maxFontSizeMultiplier={1} style={styles.fill}>
            {name}
          </AppText>
        ))}
      </View>
      <Calendar
        key={month}
        initialDate={month}
        firstDay={1}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={renderDay}
        style={styles.grid}
        // The library reads its theme once, so a colour would outlast a change of appearance.
        theme={{ calendarBackground: 'transparent', weekVerticalMargin: 1 }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Wider than the sheet's text, so that seven days reach 44 px on the narrowest phone.
  calendar: { gap: 4, marginHorizontal: -14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0, minHeight: 6 * (SIZE.touch + 2) },
  day: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 5,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentText,
  },
  dotOnEdge: { backgroundColor: colors.onAccent },
  inside: { backgroundColor: colors.accentEdge },
  edge: { backgroundColor: colors.accentFill },
}));
