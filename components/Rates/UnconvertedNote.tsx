import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { formatUnconverted } from '@/lib/domain/money/format';
import { useUnconvertedRate } from '@/lib/hooks/rates/useUnconvertedRate';
import { useSheet, type AnySheetControl } from '@/lib/hooks/useSheet';
import type { Money } from '@/types/basics';
import type { Total } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { OwnRateSheet } from './OwnRateSheet';

export function UnconvertedNote({ trip, total }: { trip: Trip; total: Total }) {
  const sheet = useSheet<Money>();
  return (
    <>
      <Notice tone="warning" message={formatUnconverted(total, trip.homeCurrency)}>
        {total.unconverted.map((money) => (
          <Button
            key={money.currency}
            kind="quiet"
            label={`Set own ${money.currency} rate`}
            onPress={() => sheet.open(money)}
          />
        ))}
      </Notice>
      {sheet.subject && (
        <UnconvertedRateSheet key={trip.homeCurrency} control={sheet} trip={trip} money={sheet.subject} />
      )}
    </>
  );
}

function UnconvertedRateSheet({ control, trip, money }: { control: AnySheetControl; trip: Trip; money: Money }) {
  return (
    <OwnRateSheet
      {...useUnconvertedRate(trip, money.currency, control)}
      control={control}
      money={money}
      home={trip.homeCurrency}
      scope={`It converts everything in ${money.currency} on this trip that has no rate yet.`}
    />
  );
}
