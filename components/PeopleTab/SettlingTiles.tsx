import { View } from 'react-native';
import { describeProgress } from '@/lib/domain/settlement/wording';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import type { Settlement } from '@/types/settlement';
import type { Trip } from '@/types/trip';
import { BookTile } from './BookTile';
import { FundTile } from './FundTile';
import { RemarksTile } from './RemarksTile';
import { useStyles } from './style';
import { Tile } from './Tile';

export function SettlingTiles({ trip, settlement }: { trip: Trip; settlement: Settlement }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasFund = settlement.fund !== null;
  return (
    <View style={styles.tiles}>
      <FundTile tripId={trip.id} settlement={settlement} />
      <Tile
        title="Money handed over"
        detail={hasFund ? 'Payments and gifts' : 'Repayments, team fund'}
        onPress={() => navigation.navigate('Handovers', { tripId: trip.id })}
        style={styles.wideTile}
      />
      <Tile
        title="Settle up"
        detail={describeProgress(settlement)}
        onPress={() => navigation.navigate('Plan', { tripId: trip.id })}
      />
      <BookTile tripId={trip.id} />
      {(hasFund || !!(trip.organisation || trip.remarks)) && <RemarksTile trip={trip} />}
    </View>
  );
}
