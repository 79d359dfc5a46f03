import type { Trip } from '@/types/trip';
export function BudgetTab(_props: { trip: Trip }) {
  return null;
}
