import { StyleSheet } from 'react-native';
import { Button } from '@/components/Shared/Button';
import { Stat } from '@/components/Shared/Headline';
import { cashLabel } from '@/lib/domain/cash/wording';
import { formatMoney } from '@/lib/domain/money/format';
import { useLeadingCash } from '@/lib/hooks/rates/queries';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import type { Trip } from '@/types/trip';

/** The way to the Cash screen, which shows what is left once there is cash. Until then, alone, it is only a link. */
export function CashTile({ trip, isOnlyTile }: { trip: Trip; isOnlyTile?: boolean }) {
  const navigation = useAppNavigation();
  const holding = useLeadingCash(trip);
  const open = () => navigation.navigate('Cash', { tripId: trip.id });
  if (!holding && isOnlyTile)
    return <Button kind="quiet" label="Add cash" icon="cash-outline" onPress={open} style={styles.link} />;
  if (!holding)
    return (
      <Stat isSlim label="Cash" value={holding === null ? 'Add cash' : '\u00a0'} tone="accentText" onPress={open} />
    );
  const { ownerId, left, currency } = holding;
  return (
    <Stat
      isSlim
      label={cashLabel(ownerId)}
      value={formatMoney(left, currency, trip.homeCurrency)}
      tone={left.startsWith('-') ? 'bad' : undefined}
      onPress={open}
    />
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1 } });
