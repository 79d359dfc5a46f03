import { formatDay } from '@/lib/domain/days';
import { shownAmount } from '@/lib/domain/money/decimal';
import { figureIn } from '@/lib/domain/money/format';
import { describeRate } from '@/lib/domain/rates/describe';
import type { CurrencyCode, Money } from '@/types/basics';
import type { Total } from '@/types/expense';
import type { Priced, RateSource } from '@/types/rates';
import { detail, type Content } from './markup';
import type { Column } from './table';

const OWN_RATES: Record<Exclude<RateSource, 'provider'>, string> = {
  typed: 'own rate',
  charged: 'as charged',
  exchanges: 'cash exchanges',
};

/** Always with its code: the reader may not know which dollar or peso a sign means. */
export const withCode = ({ amount, currency }: Money): string => `${figureIn(currency, amount)} ${currency}`;

export const totalCell = ({ converted, unconvertedCount }: Total, home: CurrencyCode): Content => [
  figureIn(home, converted),
  detail(unconvertedCount > 0 && `+${unconvertedCount} unconverted`),
];

function rateCell(entry: Priced): Content {
  const { rate, rateDate, rateSource, rateStatus, rateProvisional } = entry;
  if (rateStatus === 'same') return '–';
  if (rate === null) return 'No rate yet';
  const origin = rateSource && rateSource !== 'provider' ? OWN_RATES[rateSource] : rateDate && formatDay(rateDate);
  return [describeRate(entry, entry.currency), detail(rateProvisional ? `${origin}, provisional` : origin)];
}

export const isForeign = ({ rateStatus }: Priced): boolean => rateStatus !== 'same';

interface MoneyColumns {
  home: CurrencyCode;
  showsRates: boolean;
  total?: Total;
}

export const moneyColumns = ({ home, showsRates, total }: MoneyColumns): (Column<Priced> | false)[] => [
  showsRates && { head: 'Amount', width: 16, isFigure: true, cell: withCode },
  showsRates && { head: 'Rate', width: 22, isFigure: true, cell: rateCell },
  {
    head: home,
    width: 15,
    isFigure: true,
    cell(entry) {
      const amount = shownAmount(entry);
      return amount === null ? 'Unconverted' : figureIn(home, amount);
    },
    foot: total && totalCell(total, home),
  },
];

export const numberColumn = (count: number): Column<{ number: number }> => ({
  head: 'No.',
  width: count < 1000 ? 6 : 9,
  cell: ({ number }) => number,
});
