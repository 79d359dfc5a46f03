import Big from 'big.js';
import { countryName, countryOf, type CountriesNear, type Whereabouts } from '@/lib/domain/country';
import { sumOf } from '@/lib/domain/money/decimal';
import { addTotals } from '@/lib/domain/money/totals';
import type { Decimal, Id } from '@/types/basics';
import type { ExpenseFilter, Total } from '@/types/expense';
import type { PaymentMethod } from '@/types/lists';

/** A part of the trip's spending, with the filter that lists it. */
export interface Portion {
  name: string;
  total: Total;
  filter: ExpenseFilter;
}

/** Largest first, each with its fraction of the whole. One that refunds have taken below zero has none. */
export function ranked<Item>(items: Item[], amountOf: (item: Item) => Decimal): (Item & { fraction: number })[] {
  const whole = Number(sumOf(items.map(amountOf).filter((amount) => !amount.startsWith('-'))));
  return items
    .map((item) => ({ ...item, fraction: whole > 0 ? Math.max(0, Number(amountOf(item)) / whole) : 0 }))
    .sort((a, b) => new Big(amountOf(b)).cmp(amountOf(a)));
}

export const formatFraction = (fraction: number): string =>
  fraction > 0 && fraction < 0.005 ? '<1%' : `${Math.round(100 * fraction)}%`;

export const portionsByMethod = (methods: PaymentMethod[], totals: Record<Id, Total>): Portion[] =>
  Object.entries(totals).map(([paymentMethodId, total]) => ({
    name: methods.find(({ id }) => id === paymentMethodId)?.name ?? 'Unknown',
    total,
    filter: { by: 'method', paymentMethodId },
  }));

export function portionsByCountry(
  groups: (Whereabouts & { key: string; total: Total })[],
  countriesNear: CountriesNear | undefined,
): Portion[] {
  const placed = groups.map((group) => ({ ...group, told: countryOf(group, countriesNear) }));
  return [...new Set(placed.map(({ told }) => told))].map((country) => {
    const own = placed.filter(({ told }) => told === country);
    return {
      name: countryName(country),
      total: addTotals(own.map(({ total }) => total)),
      filter: { by: 'country', country, whereabouts: own.map(({ key }) => key) },
    };
  });
}
