import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { IconButton } from '@/components/Shared/Button';
import { Card } from '@/components/Shared/Card';
import type { Pace, TripDays } from '@/lib/domain/budgets/allowance';
import { daysAfter, daysBefore } from '@/lib/domain/budgets/dayParts';
import { formatDayFrom, formatDayRange } from '@/lib/domain/days';
import { formatMoney } from '@/lib/domain/money/format';
import { useDayPages } from '@/lib/hooks/budgets/useDayPages';
import type { CurrencyCode, Day } from '@/types/basics';
import type { DayFigures } from '@/types/days';
import type { ExpenseFilter, Period } from '@/types/expense';
import { DayBars } from './DayBars';
import { SpendingRow } from './SpendingRow';
import { useStyles } from './style';

interface Props {
  trip: TripDays;
  pace: Pace;
  today: Day;
  onList: (filter: ExpenseFilter) => void;
}

function AgainstAllowance({ allowance, left, home }: DayFigures & { home: CurrencyCode }) {
  if (allowance === null || left === null) return null;
  const isOver = left.startsWith('-');
  const gap = `${formatMoney(left.replace('-', ''), home)} ${isOver ? 'above' : 'left of'}`;
  return (
    <AppText variant="caption" tone={isOver ? 'bad' : undefined}>
      {allowance.startsWith('-') ? 'No budget left for this day' : `${gap} its ${formatMoney(allowance, home)}`}
    </AppText>
  );
}

export function DaysCard({ trip, pace, today, onList }: Props) {
  const styles = useStyles();
  const [isList, setIsList] = useState(false);
  const { days, from, to, chosen, choose, turnBack, turnOn } = useDayPages(trip, today);
  const { startDate, endDate, homeCurrency: home } = trip;
  const listing = (period: Period) => ({ home, onPress: () => onList({ by: 'days', ...period }) });
  return (
    <Card style={styles.days}>
      <View style={styles.daysTop}>
        <AppText variant="name" aria-live="polite" style={styles.fills}>
          {formatDayRange(from, to)}
        </AppText>
        {(turnBack ?? turnOn) && (
          <>
            <IconButton
              kind="quiet"
              label="Earlier days"
              icon="chevron-back"
              disabled={!turnBack}
              onPress={() => turnBack?.()}
            />
            <IconButton
              kind="quiet"
              label="Later days"
              icon="chevron-forward"
              disabled={!turnOn}
              onPress={() => turnOn?.()}
            />
          </>
        )}
        {days.length > 1 && (
          <IconButton
            kind="quiet"
            label={isList ? 'Show the days as bars' : 'Show the days as a list'}
            icon={isList ? 'bar-chart-outline' : 'list-outline'}
            onPress={() => setIsList(!isList)}
          />
        )}
      </View>
      {!isList && days.length > 1 && <DayBars days={days} chosen={chosen} home={home} onChoose={choose} />}
      <View>
        {days
          .filter(({ day }) => isList || day === chosen)
          .map((figures) => (
            <SpendingRow
              key={figures.day}
              name={formatDayFrom(figures.day, today)}
              total={figures.part}
              {...listing({ from: figures.day, to: figures.day })}
            >
              <AgainstAllowance {...figures} home={home} />
            </SpendingRow>
          ))}
        {pace.prepaid.count > 0 && (
          <SpendingRow name="Prepaid" total={pace.prepaid} {...listing(daysBefore(startDate))} />
        )}
        {endDate && pace.afterwards.count > 0 && (
          <SpendingRow name="After the trip" total={pace.afterwards} {...listing(daysAfter(endDate))} />
        )}
      </View>
    </Card>
  );
}
