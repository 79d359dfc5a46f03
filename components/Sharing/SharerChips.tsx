import type { Expense } from '@/types/expense';
import type { Trip } from '@/types/trip';

export function SharerChips(_props: { trip: Trip; expense: Expense }) {
  return null;
}
