import { View } from 'react-native';
import { lazyScreen } from '@/components/lazyScreen';
import { AppText } from '@/components/Shared/AppText';
import { IconButton } from '@/components/Shared/Button';
import { Card } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import { Sheet } from '@/components/Shared/Sheet';
import { Tappable } from '@/components/Shared/Tappable';
import { formatDayRange } from '@/lib/domain/days';
import type { DayRange } from '@/lib/domain/trips';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useStyles } from './style';

const RangePicker = lazyScreen((screens) => screens.RangePicker);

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
