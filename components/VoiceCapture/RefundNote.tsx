import { View } from 'react-native';
import { ListRow } from '@/components/Shared/ListRow';
import { Notice } from '@/components/Shared/Notice';
import { formatDay } from '@/lib/domain/days';
import { formatMoney } from '@/lib/domain/money/format';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import type { AnySheetControl } from '@/lib/hooks/useSheet';
import { useRefundMatches } from '@/lib/hooks/voice/useQuestion';
import type { Entry } from '@/types/entry';
import type { Trip } from '@/types/trip';

export function RefundNote({ entry, trip, close }: { entry: Entry; trip: Trip; close: AnySheetControl['close'] }) {
  const navigation = useAppNavigation();
  const matches = useRefundMatches(entry) ?? [];
  const where = matches.length > 0 ? 'Open the expense that it was for' : 'Find the expense in the list';
  return (
    <View>
      <Notice message={`A refund is not an expense. ${where}, reduce it, then discard this entry.`} />
      {matches.map(({ id, item, amount, currency, day }) => (
        <ListRow
          key={id}
          icon="create-outline"
          title={`Reduce ${item}`}
          detail={formatDay(day)}
          value={formatMoney(amount, currency, trip.homeCurrency)}
          onPress={() => close(() => navigation.navigate('Expense', { tripId: trip.id, expenseId: id }))}
        />
      ))}
    </View>
  );
}
