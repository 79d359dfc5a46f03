import { AppText } from '@/components/Shared/AppText';
import { formatMoney } from '@/lib/domain/money/format';
import { describeDuesPaid, unpaidAccounts } from '@/lib/domain/settlement/duesWording';
import { fundNameOf } from '@/lib/domain/settlement/parties';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import type { Id } from '@/types/basics';
import type { Settlement } from '@/types/settlement';
import { useStyles } from './style';
import { Tile } from './Tile';

export function FundTile({ tripId, settlement }: { tripId: Id; settlement: Settlement }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { fund, homeCurrency, settlesBy } = settlement;
  if (!fund) return null;
  const waiting = fund.unconvertedCount > 0 ? `, +${fund.unconvertedCount} without a rate` : '';
  const dues = describeDuesPaid(settlement);
  return (
    <Tile
      title={fundNameOf(settlement)}
      detail={`Holds ${formatMoney(fund.left, homeCurrency)}${waiting} · settles by ${settlesBy}`}
      onPress={() => navigation.navigate('Fund', { tripId })}
      style={styles.fullTile}
    >
      {dues && (
        <AppText variant="caption" tone={unpaidAccounts(settlement).length > 0 ? 'warning' : 'good'}>
          {dues}
        </AppText>
      )}
    </Tile>
  );
}
