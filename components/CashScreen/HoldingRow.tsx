import { FigureRow } from '@/components/PeopleTab/FigureRow';
import { currencyOf } from '@/lib/constants/currencies';
import { describeFlows } from '@/lib/domain/cash/wording';
import { formatMoney } from '@/lib/domain/money/format';
import { formatRate } from '@/lib/domain/rates/formatRate';
import type { CurrencyCode, Decimal } from '@/types/basics';
import type { Holding } from '@/types/cash';

export function HoldingRow({ holding, home, rate }: { holding: Holding; home: CurrencyCode; rate?: Decimal }) {
  const { currency, left } = holding;
  return (
    <FigureRow
      title={currencyOf(currency).name}
      figure={formatMoney(left, currency, home)}
      tone={left.startsWith('-') ? 'bad' : undefined}
      detail={describeFlows(holding) + (rate ? `\nOn average ${formatRate(rate, currency, home)}` : '')}
    />
  );
}
