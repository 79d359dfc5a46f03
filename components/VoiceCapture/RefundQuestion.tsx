import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Field } from '@/components/Shared/Field';
import { CheckMark, ListRow } from '@/components/Shared/ListRow';
import { formatDay } from '@/lib/domain/days';
import { asRefundOf, asUnlinked } from '@/lib/domain/entry/refunds';
import { formatMoney } from '@/lib/domain/money/format';
import { useRefundMatches, type Asking } from '@/lib/hooks/voice/useQuestion';
import type { ExpenseKind } from '@/types/expense';
import type { Trip } from '@/types/trip';

export function RefundQuestion({ entry, revise, trip }: Pick<Asking, 'entry' | 'revise'> & { trip: Trip }) {
  const matches = useRefundMatches(entry);
  const { meaning } = entry.answers;
  if (!matches) return null;
  const unlinked = (kind: ExpenseKind, label: string) => (
    <Chip
      label={label}
      isSelected={meaning?.kind === kind && meaning.refundOf === null}
      onPress={() => revise((latest) => asUnlinked(latest, kind))}
    />
  );
  return (
    <Field label={matches.length > 0 ? 'Refund of' : 'What is it?'}>
      {matches.map((expense) => (
        <ListRow
          key={expense.id}
          title={expense.item}
          detail={`${formatMoney(expense.amount, expense.currency, trip.homeCurrency)} on ${formatDay(expense.day)}`}
          isSelected={meaning?.refundOf === expense.id}
          trailing={<CheckMark isChecked={meaning?.refundOf === expense.id} />}
          onPress={() => revise((latest) => asRefundOf(latest, expense, trip.usualPaymentMethodId))}
        />
      ))}
      <ChipRow>
        {unlinked('refund', matches.length > 0 ? 'Something else' : 'A refund')}
        {unlinked('expense', 'Not a refund')}
      </ChipRow>
    </Field>
  );
}
