import { AppText } from '@/components/Shared/AppText';
import { formatEstimate } from '@/lib/domain/rates/formatRate';
import { useEstimatedRate } from '@/lib/hooks/rates/queries';
import type { Expense } from '@/types/expense';

export function Estimate({ expense }: { expense: Expense }) {
  return expense.convertedAmount === null ? <EstimatedFigure expense={expense} /> : null;
}

// Apart, so that a converted row subscribes to nothing.
function EstimatedFigure({ expense: { amount, currency, homeCurrency, day } }: { expense: Expense }) {
  const estimate = useEstimatedRate(currency, homeCurrency, day);
  return estimate ? <AppText variant="caption">{formatEstimate(amount, estimate.rate, homeCurrency)}</AppText> : null;
}
