import { View } from 'react-native';
import { formatMoney } from '@/lib/domain/money/format';
import { describeProgress } from '@/lib/domain/settlement/wording';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import type { Settlement } from '@/types/settlement';
import type { Trip } from '@/types/trip';
import { BookTile } from './BookTile';
import { useStyles } from './style';
import { Tile } from './Tile';

export function SettlingTiles({ trip, settlement }: { trip: Trip; settlement: Settlement }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { fund, homeCurrency } = settlement;
  const waiting = fund && fund.unconvertedCount > 0 ? `, +${fund.unconvertedCount} without a rate` : '';
  return (
    <View style={styles.tiles}>
      <Tile
        title="Money handed over"
        detail={fund ? `Fund holds ${formatMoney(fund.left, homeCurrency)}${waiting}` : 'Repayments, team fund'}
        onPress={() => navigation.navigate('Handovers', { tripId: trip.id })}
        style={styles.wideTile}
      />
      <Tile
        title="Settle up"
        detail={describeProgress(settlement)}
        onPress={() => navigation.navigate('Plan', { tripId: trip.id })}
      />
      <BookTile tripId={trip.id} />
    </View>
  );
}
