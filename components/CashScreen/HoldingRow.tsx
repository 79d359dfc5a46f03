import { FigureRow } from '@/components/PeopleTab/FigureRow';
import { currencyOf } from '@/lib/constants/currencies';
import { describeFlows } from '@/lib/domain/cash/wording';
import { formatMoney } from '@/lib/domain/money/format';
import type { CurrencyCode } from '@/types/basics';
import type { Holding } from '@/types/cash';

export function HoldingRow({ holding, home }: { holding: Holding; home: CurrencyCode }) {
  const { currency, left } = holding;
  return (
    <FigureRow
      title={currencyOf(currency).name}
      figure={formatMoney(left, currency, home)}
      tone={left.startsWith('-') ? 'bad' : undefined}
      detail={describeFlows(holding)}
    />
  );
}
