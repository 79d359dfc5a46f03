import { getLocales } from 'expo-localization';
import { currenciesOfCountry } from '@/lib/constants/currencies';
import type { DecimalMark } from '@/lib/domain/money/format';
import type { CurrencyCode } from '@/types/basics';

/** The currency of the region that the phone is set to: where its owner lives, not where they are. */
export function regionCurrency(): CurrencyCode | undefined {
  const [{ currencyCode, regionCode }] = getLocales();
  return currencyCode ?? currenciesOfCountry(regionCode ?? '')[0];
}

/** The mark on the number pad. On iOS the engine's Intl misses the region and number format that the user chose. */
export const regionDecimalMark = (): DecimalMark => (getLocales()[0].decimalSeparator === ',' ? ',' : '.');
