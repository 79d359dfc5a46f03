import { countriesUsing } from '@/lib/constants/currencies';
import type { CurrencyCode, Day, Moment } from '@/types/basics';
import type { Expense } from '@/types/expense';

/** Where the phone is tells nothing about another day. */
export const countryOn = (day: Day, now: Moment, here: string | null): string | null => (day === now.day ? here : null);

const soleCountries = new Map<CurrencyCode, string | null>();

function soleCountryOf(currency: CurrencyCode): string | null {
  if (!soleCountries.has(currency)) {
    const [first = null, ...others] = countriesUsing(currency);
    soleCountries.set(currency, others.length === 0 ? first : null);
  }
  return soleCountries.get(currency) ?? null;
}

/** The one recorded, or else the only one that uses its currency. Null is unknown. */
export const countryOf = ({ country, currency }: Pick<Expense, 'country' | 'currency'>): string | null =>
  country ?? soleCountryOf(currency);
