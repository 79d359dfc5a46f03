import Big from 'big.js';
import { currencyOf } from '@/lib/constants/currencies';
import type { CurrencyCode, Decimal, Money } from '@/types/basics';
import type { Total } from '@/types/expense';
import type { Conversion } from '@/types/rates';
import { decimalsOf, digitsFor, shownAmount } from './decimal';

export type DecimalMark = '.' | ',';

let deviceMark: DecimalMark = '.';

export const deviceDecimalMark = (): DecimalMark => deviceMark;

/** Called at launch with the mark on the phone's number pad, which the engine's own locale can get wrong. */
export function setDeviceDecimalMark(mark: DecimalMark): void {
  deviceMark = mark;
}

const MINUS = '−';
const NO_BREAK_SPACE = '\u00a0';

/** A figure for a text field: no grouping, so it can be edited and read back. */
export const toTyped = (amount: Decimal, mark = deviceMark): string => amount.replace('.', mark);

/** An amount for a text field, with its currency's decimals unless it is whole. */
export const toTypedAmount = (amount: Decimal, currency: CurrencyCode): string =>
  toTyped(
    amount.includes('.') ? new Big(amount).toFixed(Math.max(digitsFor(amount, currency), decimalsOf(amount))) : amount,
  );

// Grouped here because Intl would pass the figure through a binary float on the phone's engine.
export function formatNumber(amount: Decimal, digits?: number, mark = deviceMark): string {
  const [whole = '', fraction] = new Big(amount).abs().toFixed(digits, Big.roundHalfUp).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, mark === '.' ? ',' : '.');
  const figure = fraction === undefined ? grouped : grouped + mark + fraction;
  return amount.startsWith('-') && /[1-9]/.test(figure) ? MINUS + figure : figure;
}

export const figureIn = (currency: CurrencyCode, amount: Decimal): string =>
  formatNumber(amount, digitsFor(amount, currency));

/** "€15.00", "¥1,500", "480.00 GTQ". Many currencies use "$", so only the home currency may show it. */
export function formatMoney(amount: Decimal, currency: CurrencyCode, home: CurrencyCode = currency): string {
  const { symbol } = currencyOf(currency);
  const figure = figureIn(currency, amount);
  const isClear = symbol !== null && !/[A-Za-z.]$/.test(symbol) && (currency === home || !symbol.includes('$'));
  if (!isClear) return figure + NO_BREAK_SPACE + currency;
  return figure.startsWith(MINUS) ? MINUS + symbol + figure.slice(1) : symbol + figure;
}

/** An entry's worth at home, or null while it has no rate. */
export function formatConverted(conversion: Conversion): string | null {
  const amount = shownAmount(conversion);
  return amount && formatMoney(amount, conversion.homeCurrency);
}

export const formatAmounts = (amounts: Money[], home: CurrencyCode): string =>
  amounts.map(({ amount, currency }) => formatMoney(amount, currency, home)).join(', ');

/** "+2 unconverted: 20.00 USD, ¥1,500", or null when everything is in the total. */
export const formatUnconverted = (
  { unconvertedCount, unconverted }: Pick<Total, 'unconvertedCount' | 'unconverted'>,
  home: CurrencyCode,
): string | null =>
  unconvertedCount === 0 ? null : `+${unconvertedCount} unconverted: ${formatAmounts(unconverted, home)}`;

/** A total on one short line, with nothing left out: "€15.00 + 20.00 USD unconverted". */
export function formatWholeTotal(total: Total, home: CurrencyCode): string {
  const converted = formatMoney(total.converted, home);
  if (total.unconvertedCount === 0) return converted;
  const rest = `${formatAmounts(total.unconverted, home)} unconverted`;
  return total.count === total.unconvertedCount ? rest : `${converted} + ${rest}`;
}
