import { Pressable, View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { ranked } from '@/lib/domain/budgets/breakdown';
import { formatDay } from '@/lib/domain/days';
import { formatMoney } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import { useSize } from '@/lib/hooks/shared/useSize';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import type { CurrencyCode, Day } from '@/types/basics';
import type { DayFigures } from '@/types/days';
import { Bars, Drawing } from './LazyCharts';
import { Legend } from './Legend';
import { useStyles } from './style';

const MOST_DATES = 11;

interface Props {
  days: DayFigures[];
  chosen: Day;
  home: CurrencyCode;
  onChoose: (day: Day) => void;
}

function describe(days: DayFigures[], home: CurrencyCode): string {
  const [most] = ranked(days, ({ part }) => part.converted);
  const over = days.filter(({ left }) => left?.startsWith('-')).length;
  return [
    `A bar a day, for ${countOf(days.length, 'day')}.`,
    most?.fraction && `The most is ${formatMoney(most.part.converted, home)}, on ${formatDay(most.day)}.`,
    most?.allowance && `${countOf(over, 'day')} above the allowance.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Each day's part, filling that day's allowance or rising above it. */
export function DayBars({ days, chosen, home, onChoose }: Props) {
  const styles = useStyles();
  const { accent, accentEdge, bad } = useTheme();
  const [size, onLayout] = useSize();
  const bars = days.map(({ part, allowance }) => {
    const spent = Math.max(0, Number(part.converted));
    const allowed = Math.max(0, Number(allowance ?? spent));
    return [
      { value: Math.min(spent, allowed), color: accent },
      { value: Math.abs(spent - allowed), color: spent > allowed ? bad : accentEdge },
    ];
  });
  const top = days
    .flatMap(({ part, allowance }) => [part.converted, allowance ?? '0'])
    .reduce((most, amount) => (Number(amount) > Number(most) ? amount : most), '0');
  const dateEvery = Math.ceil(days.length / MOST_DATES);
  const legend = [
    { label: 'Used', color: accent },
    { label: 'Allowance', color: accentEdge },
    { label: 'Above it', color: bad },
  ];
  return (
    <>
      <View accessible role="img" aria-label={describe(days, home)}>
        <AppText variant="badge" tone="secondary">
          {formatMoney(top, home)}
        </AppText>
        <View style={styles.plot} onLayout={onLayout} testID="day-bars">
          <Drawing>{size && <Bars bars={bars} most={Number(top) || 1} width={size.width} />}</Drawing>
          {/* Too narrow to be buttons. The list has one for each day. */}
          {days.map(({ day }, index) => (
            <Pressable key={day} accessible={false} tabIndex={-1} onPress={() => onChoose(day)} style={styles.slot}>
              <View style={[styles.column, day === chosen && styles.chosenColumn]} />
              {index % dateEvery === 0 && (
                <AppText variant="badge" tone="secondary" isCentered allowFontScaling={false} style={styles.date}>
                  {Number(day.slice(-2))}
                </AppText>
              )}
            </Pressable>
          ))}
        </View>
      </View>
      {days[0]?.allowance && <Legend entries={legend} />}
    </>
  );
}
