import { getCountryForTimezone } from 'countries-and-timezones';
import { currenciesOfCountry } from '@/lib/constants/currencies';
import type { CurrencyCode } from '@/types/basics';

/** Where shops price in US dollars although they are not legal tender. CLDR lists the places where they are. */
const DOLLARS_CIRCULATE_IN = ['CD', 'KH', 'LB', 'LR', 'SO', 'VE'];

/** The zone's principal country, or null for a zone that has none, such as UTC. */
export const countryOfZone = (timeZone: string): string | null => getCountryForTimezone(timeZone)?.id ?? null;

/** What people pay in there, the country's own currency first. */
export function localCurrenciesOf(country: string): CurrencyCode[] {
  const codes = [...currenciesOfCountry(country), ...(DOLLARS_CIRCULATE_IN.includes(country) ? ['USD'] : [])];
  // A currency's code starts with that of the country that issues it.
  const isOwn = (code: CurrencyCode) => code.startsWith(country);
  return [...new Set([...codes.filter(isOwn), ...codes])];
}
