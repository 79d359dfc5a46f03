import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { TappableCard } from '@/components/Shared/Card';
import { Icon, type IconName } from '@/components/Shared/Icon';
import { formatMoney } from '@/lib/domain/money/format';
import { describeProgress } from '@/lib/domain/settlement/wording';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import type { Settlement } from '@/types/settlement';
import type { Trip } from '@/types/trip';
import { useStyles } from './style';

function Tile({
  icon,
  title,
  detail,
  onPress,
}: {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <TappableCard onPress={onPress} style={styles.tile}>
      <View style={styles.tileTop}>
        <Icon name={icon} tone="accentText" />
        <Icon name="chevron-forward" size={16} tone="secondary" />
      </View>
      <AppText variant="control">{title}</AppText>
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
        icon="wallet-outline"
        title="Money handed over"
        detail={fund ? `Fund holds ${formatMoney(fund.left, homeCurrency)}${waiting}` : 'Repayments, team fund'}
        onPress={() => navigation.navigate('Handovers', { tripId: trip.id })}
      />
      <Tile
        icon="checkmark-done-outline"
        title="Settle up"
        detail={describeProgress(settlement)}
        onPress={() => navigation.navigate('Plan', { tripId: trip.id })}
      />
    </View>
  );
}
