import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { ListRow } from '@/components/Shared/ListRow';
import { Loading } from '@/components/Shared/Loading';
import { Notice } from '@/components/Shared/Notice';
import { countOf } from '@/lib/domain/text';
import { useHomeChange } from '@/lib/hooks/rates/useHomeChange';
import type { TripInput } from '@/lib/services/trips/tripService';
import type { Trip } from '@/types/trip';
import { styles } from './style';

interface Props {
  trip: Trip;
  /** The whole form, none of which is stored until the user agrees. */
  input: TripInput;
  onChanged: () => void;
  onCancel: () => void;
}

export function HomeCurrencyChange({ trip, input, onChanged, onCancel }: Props) {
  const currency = input.homeCurrency;
  const { plan, former, change } = useHomeChange(trip, input, onChanged);
  if (!plan) return <Loading />;
  const { expenses, handovers, budgets, ownRates, exchanges } = plan;
  return (
    <View style={styles.change}>
      <AppText tone="secondary">{`Totals and shares will be in ${currency}, not ${former}.`}</AppText>
      <View>
        <ListRow
          icon="receipt-outline"
          title={countOf(expenses, 'expense') + (handovers > 0 ? ` and ${countOf(handovers, 'payment')}` : '')}
          detail="Converted again from what was paid, each at the rate of its own day."
        />
        {budgets > 0 && (
          <ListRow
            icon="pie-chart-outline"
            title={countOf(budgets, 'budget')}
            detail="Kept as typed, and converted at the rate of the day each was set."
          />
        )}
        {ownRates > 0 && (
          <ListRow
            icon="create-outline"
            title={countOf(ownRates, 'own rate')}
            tone="warning"
            detail={`Removed: a rate into ${former} does not hold for ${currency}.`}
          />
        )}
        {trip.settlesBy === 'dues' && (
          <ListRow
            icon="people-outline"
            title="Dues"
            tone="warning"
            detail={`Not converted: set them again in ${currency}.`}
          />
        )}
        {exchanges > 0 && (
          <ListRow
            icon="swap-horizontal"
            title={countOf(exchanges, 'cash exchange')}
            detail={`Kept. The average is worked out again in ${currency}.`}
          />
        )}
      </View>
      <Notice tone="bad" message={change.error} />
      <ButtonRow>
        <Button kind="plain" label="Cancel" onPress={onCancel} />
        <Button label={`Change to ${currency}`} isBusy={change.isBusy} onPress={change.run} />
      </ButtonRow>
    </View>
  );
}
