import { View } from 'react-native';
import { Button } from '@/components/Shared/Button';
import { Field } from '@/components/Shared/Field';
import { ListRow } from '@/components/Shared/ListRow';
import { Notice } from '@/components/Shared/Notice';
import { formatDay } from '@/lib/domain/days';
import { leftToRefund, signed } from '@/lib/domain/expenses/refunds';
import { formatMoney, toTypedAmount } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import { useRefunded } from '@/lib/hooks/expenses/queries';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import type { Id, Money } from '@/types/basics';
import type { Expense } from '@/types/expense';
import { styles } from './style';

function LinkedRow({ entry, title }: { entry: Expense; title: string }) {
  const navigation = useAppNavigation();
  const { id: expenseId, tripId, amount, currency, homeCurrency } = entry;
  function open() {
    // Going back to one that is open below keeps an entry from being edited in two forms at once.
    const { routes } = navigation.getState();
    const index = routes.findIndex(
      ({ name, params }) => name === 'Expense' && params && 'expenseId' in params && params.expenseId === expenseId,
    );
    if (index < 0) navigation.push('Expense', { tripId, expenseId });
    else navigation.pop(routes.length - 1 - index);
  }
  return (
    <ListRow
      icon={entry.kind === 'refund' ? 'arrow-undo-outline' : 'receipt-outline'}
      title={title}
      detail={formatDay(entry.day)}
      value={formatMoney(signed(entry, amount), currency, homeCurrency)}
      onPress={open}
    />
  );
}

/** On an expense: its refunds, and the way to record one. */
export function RefundsOfExpense({ expense: { id, tripId } }: { expense: Expense }) {
  const navigation = useAppNavigation();
  const refunds = useRefunded(id)?.refunds ?? [];
  return (
    <View>
      {refunds.map((refund) => (
        <LinkedRow key={refund.id} entry={refund} title="Refunded" />
      ))}
      <Button
        kind="quiet"
        icon="arrow-undo-outline"
        label="Record a refund"
        style={styles.refund}
        onPress={() => navigation.push('Expense', { tripId, refundOf: id })}
      />
    </View>
  );
}

/** On a saved refund: what it was for. */
export function ExpenseOfRefund({ expenseId }: { expenseId: Id }) {
  const refunded = useRefunded(expenseId);
  if (refunded === null)
    return <Notice message="The expense that this was for has been deleted. The refund still counts." />;
  return (
    refunded && (
      <Field label="Refund of">
        <LinkedRow entry={refunded.expense} title={refunded.expense.item} />
      </Field>
    )
  );
}

/** On a new refund: what was paid, with the rest of it one tap away. */
export function RefundOffer({ expenseId, onTake }: { expenseId: Id; onTake: (typed: Money) => void }) {
  const refunded = useRefunded(expenseId);
  if (!refunded) return null;
  const { expense, refunds } = refunded;
  const { item, amount, currency, homeCurrency, day } = expense;
  const money = (figure: string) => formatMoney(figure, currency, homeCurrency);
  const left = refunds.every((refund) => refund.currency === currency) ? leftToRefund(expense, refunds) : null;
  const already = refunds.length > 0 ? ` It already has ${countOf(refunds.length, 'refund')}.` : '';
  return (
    <Notice icon="arrow-undo-outline" message={`${item} cost ${money(amount)} on ${formatDay(day)}.${already}`}>
      {left !== null && Number(left) > 0 && (
        <Button
          kind="quiet"
          label={`Refund ${refunds.length > 0 ? 'the other' : 'all'} ${money(left)}`}
          onPress={() => onTake({ amount: toTypedAmount(left, currency), currency })}
        />
      )}
    </Notice>
  );
}
