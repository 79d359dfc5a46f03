import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Field } from '@/components/Shared/Field';
import { CheckMark, ListRow } from '@/components/Shared/ListRow';
import { formatDay } from '@/lib/domain/days';
import { asRefundOf, asUnlinked } from '@/lib/domain/entry/refunds';
import { formatMoney } from '@/lib/domain/money/format';
import { useRefundMatches, type Asking } from '@/lib/hooks/voice/useQuestion';
import type { Trip } from '@/types/trip';

export function RefundQuestion({
  entry,
  asked,
  problems,
  revise,
  trip,
  onExpense,
}: Asking & { trip: Trip; onExpense: () => void }) {
  const matches = useRefundMatches(entry);
  const { targetId } = entry.answers;
  if (!matches) return null;
  return (
    <Field label={matches.length > 0 ? 'Refund of' : 'What is it?'} error={problems.target}>
      {matches.map((expense) => (
        <ListRow
          key={expense.id}
          title={expense.item}
          detail={`${formatMoney(expense.amount, expense.currency, trip.homeCurrency)} on ${formatDay(expense.day)}`}
          isSelected={targetId === expense.id}
          trailing={<CheckMark isChecked={targetId === expense.id} />}
          onPress={() => revise((latest) => asRefundOf(latest, expense))}
        />
      ))}
      <ChipRow>
        <Chip
          label={matches.length > 0 ? 'Something else' : 'A refund'}
          isSelected={targetId === null}
          onPress={() => revise(asUnlinked)}
        />
        {!asked.includes('intent') && <Chip label="Not a refund" onPress={onExpense} />}
      </ChipRow>
    </Field>
  );
}
