import type { Coordinates } from '@/types/basics';
import type { Expense } from '@/types/expense';

/** A located expense, with its number along the route. */
export interface Stop
  extends Coordinates, Pick<Expense, 'id' | 'item' | 'placeName' | 'occurredAt' | 'utcOffset' | 'day'> {
  number: number;
}

export const stopName = ({ number, item }: Stop): string => `Pin ${number}: ${item}`;
