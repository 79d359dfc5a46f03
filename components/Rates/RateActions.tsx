import { View } from 'react-native';
import { Button } from '@/components/Shared/Button';
import { convertAtOwnRate, hasOwnRate } from '@/lib/domain/rates/conversion';
import { useRetryRate } from '@/lib/hooks/rates/useRetryRate';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Decimal } from '@/types/basics';
import type { Conversion, GivenRate, OwnRate, Spending } from '@/types/rates';
import type { Trip } from '@/types/trip';
import { OwnRateSheet } from './OwnRateSheet';
import { styles } from './style';

interface Props {
  trip: Trip;
  /** Null while the form has no valid amount. */
  entry: Spending | null;
  conversion: Conversion | undefined;
  suggested: Decimal | undefined;
  onChange: (ownRate: GivenRate | null) => void;
}

function RetryButton({ trip, entry }: { trip: Trip; entry: Spending }) {
  const retry = useRetryRate(trip, entry);
  return <Button kind="quiet" label="Retry rate" isBusy={retry.isBusy} onPress={retry.run} />;
}

/** What can be done about the rate in a form. An own rate is stored with the rest of the form. */
export function RateActions({ trip, entry, conversion, suggested, onChange }: Props) {
  const sheet = useSheet<Spending>();
  const { homeCurrency } = trip;
  const { subject } = sheet;
  const isOwn = conversion !== undefined && hasOwnRate(conversion);
  const canRetry = conversion?.rateStatus === 'missing' && conversion.rateProblem !== 'tooLarge';

  async function give(money: Spending, own: OwnRate) {
    // Refuses an absurd figure while its sheet is still open.
    convertAtOwnRate(money, homeCurrency, own);
    onChange({ ...own, amount: money.amount, currency: money.currency, homeCurrency });
    sheet.close();
  }

  return (
    <View style={styles.actions}>
      <Button
        kind="quiet"
        label={isOwn ? 'Change own rate' : 'Set own rate'}
        disabled={!entry}
        onPress={() => entry && sheet.open(entry)}
      />
      {isOwn && <Button kind="quiet" label="Undo own rate" onPress={() => onChange(null)} />}
      {entry && canRetry && <RetryButton trip={trip} entry={entry} />}
      {subject && (
        <OwnRateSheet
          control={sheet}
          money={subject}
          home={homeCurrency}
          source={conversion?.rateSource === 'charged' ? 'charged' : 'typed'}
          suggested={suggested}
          onSubmit={(own) => give(subject, own)}
        />
      )}
    </View>
  );
}
