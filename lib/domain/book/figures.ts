import { currencyOf } from '@/lib/constants/currencies';
import { formatDay } from '@/lib/domain/days';
import { formatNumber } from '@/lib/domain/money/format';
import { formatRate } from '@/lib/domain/rates/formatRate';
import type { CurrencyCode, Decimal, Money } from '@/types/basics';
import type { Total } from '@/types/expense';
import type { Priced, RateSource } from '@/types/rates';
import { detail, type Content } from './markup';
import type { Column } from './table';

const OWN_RATES: Record<Exclude<RateSource, 'provider'>, string> = {
  typed: 'own rate',
  charged: 'as charged',
  exchanges: 'cash exchanges',
};

export const figureIn = (currency: CurrencyCode, amount: Decimal): string =>
  formatNumber(amount, currencyOf(currency).digits);

/** Always with its code: the reader may not know which dollar or peso a sign means. */
export const withCode = ({ amount, currency }: Money): string => `${figureIn(currency, amount)} ${currency}`;

/** Enough decimals to show every stored figure whole: a conversion into yen or won keeps two. */
export const storedDecimals = (rows: Priced[], home: CurrencyCode): number =>
  rows.reduce(
    (most, { convertedAmount }) => Math.max(most, convertedAmount?.split('.')[1]?.length ?? 0),
    currencyOf(home).digits,
  );

export const totalCell = ({ converted, unconvertedCount }: Total, decimals: number): Content => [
  formatNumber(converted, decimals),
  detail(unconvertedCount > 0 && `+${unconvertedCount} unconverted`),
];

function rateCell(entry: Priced): Content {
  const { rate, rateDate, rateSource, rateStatus, rateProvisional } = entry;
  if (rateStatus === 'same') return '–';
  if (rate === null) return 'No rate yet';
  const origin = rateSource && rateSource !== 'provider' ? OWN_RATES[rateSource] : rateDate && formatDay(rateDate);
  return [
    formatRate(rate, entry.currency, entry.homeCurrency),
    detail(rateProvisional ? `${origin}, provisional` : origin),
  ];
}

export const isForeign = ({ rateStatus }: Priced): boolean => rateStatus !== 'same';

interface MoneyColumns {
  home: CurrencyCode;
  decimals: number;
  showsRates: boolean;
  total?: Total;
}

export const moneyColumns = ({ home, decimals, showsRates, total }: MoneyColumns): (Column<Priced> | false)[] => [
  showsRates && { head: 'Amount', width: 16, isFigure: true, cell: withCode },
  showsRates && { head: 'Rate', width: 22, isFigure: true, cell: rateCell },
  {
    head: home,
    width: 15,
    isFigure: true,
    cell: ({ convertedAmount }) => (convertedAmount === null ? 'Unconverted' : formatNumber(convertedAmount, decimals)),
    foot: total && totalCell(total, decimals),
  },
];
