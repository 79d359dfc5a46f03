import { getLocales } from 'expo-localization';
import { currenciesOfCountry } from '@/lib/constants/currencies';
import type { CurrencyCode } from '@/types/basics';

/** The currency of the region that the phone is set to: where its owner lives, not where they are. */
export function regionCurrency(): CurrencyCode | undefined {
  const [{ currencyCode, regionCode }] = getLocales();
  return currencyCode ?? currenciesOfCountry(regionCode ?? '')[0];
}
