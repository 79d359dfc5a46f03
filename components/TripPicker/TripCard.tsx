import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Badge } from '@/components/Shared/Badge';
import { IconButton } from '@/components/Shared/Button';
import { TappableCard } from '@/components/Shared/Card';
import { IconTile } from '@/components/Shared/Icon';
import { formatDayRange } from '@/lib/domain/days';
import { formatMoney, formatUnconverted } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import type { TripSummary } from '@/lib/storage/queries/trips';
import { useStyles } from './style';

interface Props {
  trip: TripSummary;
  /** The picker's talk button logs to it. */
  isInProgress: boolean;
  onOpen: () => void;
  onMore: () => void;
}

export function TripCard({ trip, isInProgress, onOpen, onMore }: Props) {
  const styles = useStyles();
  const { name, startDate, endDate, homeCurrency, total } = trip;
  const unconverted = formatUnconverted(total, homeCurrency);
  return (
    <View>
      <TappableCard onPress={onOpen} style={[styles.trip, isInProgress && styles.inProgress]}>
        <View style={styles.tripTop}>
          <IconTile icon={isInProgress ? 'mic' : trip.isSample ? 'flask-outline' : 'airplane-outline'} />
          <View style={styles.words}>
            <AppText variant="name">{name}</AppText>
            <View style={styles.dates}>
              <AppText variant="caption">{formatDayRange(startDate, endDate)}</AppText>
              {isInProgress && <Badge label="In progress" />}
            </View>
          </View>
        </View>
        <View style={styles.tripTotal}>
          <AppText variant="amount" style={styles.total}>
            {formatMoney(total.converted, homeCurrency)}
          </AppText>
          <AppText variant="caption">{`${countOf(total.count, 'expense')} · ${homeCurrency}`}</AppText>
        </View>
        {unconverted && (
          <AppText variant="caption" tone="warning">
            {unconverted}
          </AppText>
        )}
      </TappableCard>
      <IconButton
        kind="quiet"
        label="Edit or delete"
        accessibilityHint={name}
        icon="ellipsis-vertical"
        onPress={onMore}
        style={styles.more}
      />
    </View>
  );
}
