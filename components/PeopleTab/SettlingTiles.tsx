import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { TappableCard } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import { formatMoney } from '@/lib/domain/money/format';
import { describeProgress } from '@/lib/domain/settlement/wording';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import type { Settlement } from '@/types/settlement';
import type { Trip } from '@/types/trip';
import { useStyles } from './style';

function Tile({ title, detail, onPress }: { title: string; detail: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <TappableCard onPress={onPress} style={styles.tile}>
      <View style={styles.named}>
        <AppText variant="control" tone="accentText" style={styles.shrinks}>
          {title}
        </AppText>
        <View style={styles.figure}>
          <Icon name="chevron-forward" size={14} tone="accentText" />
        </View>
      </View>
      <AppText variant="caption">{detail}</AppText>
    </TappableCard>
  );
}

export function SettlingTiles({ trip, settlement }: { trip: Trip; settlement: Settlement }) {
  const navigation = useAppNavigation();
  const { fund, homeCurrency } = settlement;
  const waiting = fund && fund.unconvertedCount > 0 ? `, +${fund.unconvertedCount} without a rate` : '';
  return (
    <View style={useStyles().tiles}>
      <Tile
        title="Money handed over"
        detail={fund ? `Fund holds ${formatMoney(fund.left, homeCurrency)}${waiting}` : 'Repayments, team fund'}
        onPress={() => navigation.navigate('Handovers', { tripId: trip.id })}
      />
      <Tile
        title="Settle up"
        detail={describeProgress(settlement)}
        onPress={() => navigation.navigate('Plan', { tripId: trip.id })}
      />
    </View>
  );
}
