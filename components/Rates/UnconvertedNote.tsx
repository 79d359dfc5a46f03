import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { ListRow } from '@/components/Shared/ListRow';
import { Sheet } from '@/components/Shared/Sheet';
import { currencyOf } from '@/lib/constants/currencies';
import { formatMoney, formatUnconverted } from '@/lib/domain/money/format';
import { useUnconvertedRate } from '@/lib/hooks/rates/useUnconvertedRate';
import { useSheet, type AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import type { Money } from '@/types/basics';
import type { Total } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { OwnRateSheet } from './OwnRateSheet';
import { styles } from './style';

export function UnconvertedNote({ trip, total }: { trip: Trip; total: Total }) {
  const { warningTint } = useTheme();
  const choosing = useSheet();
  const sheet = useSheet<Money>();
  const [first, second] = total.unconverted;
  return (
    <>
      {first && (
        <View style={[styles.note, { backgroundColor: warningTint }]}>
          <AppText variant="caption" tone="warning" style={styles.noteText}>
            {formatUnconverted(total, trip.homeCurrency)}
          </AppText>
          <Button kind="quiet" label="Use own rate" onPress={() => (second ? choosing.open() : sheet.open(first))} />
        </View>
      )}
      <Sheet control={choosing} title="Which currency?">
        <View>
          {total.unconverted.map((money) => (
            <ListRow
              key={money.currency}
              title={currencyOf(money.currency).name}
              value={formatMoney(money.amount, money.currency, trip.homeCurrency)}
              onPress={() => choosing.close(() => sheet.open(money))}
            />
          ))}
        </View>
      </Sheet>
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
