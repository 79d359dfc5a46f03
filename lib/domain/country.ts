import { getAllCountries, getCountry } from 'countries-and-timezones';
import { countriesUsing } from '@/lib/constants/currencies';
import type { Coordinates, CurrencyCode, Day, Moment } from '@/types/basics';
import type { Expense } from '@/types/expense';
import { foldText } from './text';

/** The countries that a position may be in. Null stands for land that has no code. */
export type CountriesNear = (position: Coordinates) => (string | null)[];

export type Whereabouts = Pick<Expense, 'country' | 'currency' | 'lat' | 'lng'>;

/** Where the phone is tells nothing about another day. */
export const countryOn = (day: Day, now: Moment, here: string | null): string | null => (day === now.day ? here : null);

const users = new Map<CurrencyCode, string[]>();

function usersOf(currency: CurrencyCode): string[] {
  const countries = users.get(currency) ?? countriesUsing(currency);
  users.set(currency, countries);
  return countries;
}

/** The one recorded, or else the only one that its position and its currency leave. Null is unknown. */
export function countryOf({ country, currency, lat, lng }: Whereabouts, countriesNear?: CountriesNear): string | null {
  if (country !== null) return country;
  const near = (lat !== null && lng !== null && countriesNear?.({ lat, lng })) || [];
  const [first = null, second] =
    near.length === 1 ? near : usersOf(currency).filter((user) => near.length === 0 || near.includes(user));
  return second ? null : first;
}

export const needsBorders = ({ country, lat }: Whereabouts): boolean => country === null && lat !== null;

export const isCountry = (code: string): boolean => getCountry(code) !== null;

export const countryName = (code: string | null): string =>
  code === null ? 'Unknown' : (getCountry(code)?.name ?? code);

/** By name or code: the exact code first, then by name. */
export function searchCountries(typed: string): { id: string; name: string }[] {
  const query = foldText(typed);
  const order = (id: string, name: string) => (id.toLowerCase() === query ? '' : foldText(name));
  return Object.values(getAllCountries())
    .map(({ id, name }) => ({ id, name, key: order(id, name) }))
    .filter(({ key }) => key === '' || key.includes(query))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
}
