import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { DayField } from '@/components/Shared/DayField';
import { FieldRow, TextField } from '@/components/Shared/Field';
import { CheckRow } from '@/components/Shared/ListRow';
import { partOf } from '@/lib/domain/budgets/dayParts';
import { readSpread, type SpreadDraft } from '@/lib/domain/budgets/spreadDraft';
import { formatDayRange } from '@/lib/domain/days';
import { formatMoney } from '@/lib/domain/money/format';
import type { CurrencyCode, Day, Decimal } from '@/types/basics';
import type { Trip } from '@/types/trip';
import { styles } from './style';

interface Props {
  trip: Trip;
  entry: { amount: Decimal | null; currency: CurrencyCode; day: Day };
  value: SpreadDraft | null;
  error?: string;
  onChange: (value: SpreadDraft | null) => void;
}

export function SpreadFields({ trip, entry: { amount, currency, day }, value, error, onChange }: Props) {
  const spread = value && readSpread(value);
  const daily = spread && amount && partOf({ amount, currency }, spread, [{ from: null, to: spread.from }]);
  const from = day < trip.startDate ? trip.startDate : day;
  return (
    <>
      <CheckRow
        icon="calendar-outline"
        title="Spread over several days"
        detail={value ? 'Only the daily figures change.' : undefined}
        isChecked={value !== null}
        onChange={(isChecked) => onChange(isChecked ? { from, days: '' } : null)}
      />
      {value && (
        <View style={styles.spread}>
          <FieldRow>
            <DayField label="First day" value={value.from} onChange={(first) => onChange({ ...value, from: first })} />
            <TextField
              label="Nights or days"
              placeholder="How many?"
              inputMode="numeric"
              autoFocus={value.days === ''}
              value={value.days}
              error={error}
              onChangeText={(days) => onChange({ ...value, days })}
            />
          </FieldRow>
          {daily && (
            <AppText variant="caption" aria-live="polite">
              {`${formatMoney(daily, currency, trip.homeCurrency)} a day, ${formatDayRange(spread.from, spread.to)}`}
            </AppText>
          )}
        </View>
      )}
    </>
  );
}
