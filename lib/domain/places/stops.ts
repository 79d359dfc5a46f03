import { formatMoney } from '@/lib/domain/money/format';
import type { Coordinates, Moment, Money } from '@/types/basics';
import type { Expense } from '@/types/expense';

/** A located expense, with its number along the route. */
export interface Stop extends Coordinates, Moment, Money, Pick<Expense, 'id' | 'item' | 'placeName' | 'homeCurrency'> {
  number: number;
}

export const stopName = ({ number, item }: Stop): string => `Pin ${number}: ${item}`;

export const stopAmount = ({ amount, currency, homeCurrency }: Stop): string =>
  formatMoney(amount, currency, homeCurrency);
