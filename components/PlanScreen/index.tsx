import type { Trip } from '@/types/trip';

export function PlanScreen(_props: { trip: Trip }) {
  return null;
}
