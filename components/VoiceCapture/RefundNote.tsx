import { View } from 'react-native';
import { ListRow } from '@/components/Shared/ListRow';
import { Notice } from '@/components/Shared/Notice';
import { formatDay } from '@/lib/domain/days';
import { leftAfterRefund } from '@/lib/domain/entry/refunds';
import { formatMoney } from '@/lib/domain/money/format';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import type { AnySheetControl } from '@/lib/hooks/useSheet';
import { useRefundMatches, type Asking } from '@/lib/hooks/voice/useQuestion';
import type { Decimal } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { Trip } from '@/types/trip';

interface Props extends Pick<Asking, 'entry' | 'revise'> {
  trip: Trip;
  close: AnySheetControl['close'];
}

export function RefundNote({ entry, revise, trip, close }: Props) {
  const navigation = useAppNavigation();
  const matches = useRefundMatches(entry) ?? [];
  const advice =
    matches.length > 0
      ? 'Open the expense that it was for, and reduce or delete it.'
      : 'Find the expense in the list, reduce it, then discard this entry.';

  function open({ id: expenseId, amount }: Expense) {
    revise((latest) => ({ ...latest, reduces: { expenseId, amount } }));
    close(() => navigation.navigate('Expense', { tripId: trip.id, expenseId }));
  }

  return (
    <View>
      <Notice message={`A refund is not an expense. ${advice}`} />
      {matches.map((expense) => {
        const money = (amount: Decimal) => formatMoney(amount, expense.currency, trip.homeCurrency);
        const left = leftAfterRefund(entry.heard, expense);
        return (
          <ListRow
            key={expense.id}
            icon="create-outline"
            title={`Reduce ${expense.item}${left ? ` to ${money(left)}` : ''}`}
            detail={`${money(expense.amount)} on ${formatDay(expense.day)}`}
            onPress={() => open(expense)}
          />
        );
      })}
    </View>
  );
}
