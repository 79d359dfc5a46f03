import { CURRENCIES, currencyOf, type Currency } from '@/lib/constants/currencies';
import type { CurrencyCode } from '@/types/basics';
import { foldText } from '../text';

/** Currencies by code, name or symbol: the exact code first, then the likely ones, then by code. */
export function searchCurrencies(typed: string, likely: CurrencyCode[]): Currency[] {
  const query = foldText(typed);
  const first = [...new Set(likely)];
  const ordered = [...first.map(currencyOf), ...CURRENCIES.filter(({ code }) => !first.includes(code))];
  const matches = ordered.filter(({ code, name, plural, localSymbol }) => {
    const text = foldText(`${code} ${name} ${plural} ${localSymbol ?? ''}`);
    return query.split(' ').every((word) => text.includes(word));
  });
  const isExact = ({ code }: Currency) => code.toLowerCase() === query;
  return [...matches.filter(isExact), ...matches.filter((currency) => !isExact(currency))];
}
