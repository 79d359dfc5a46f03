import type { Trip } from '@/types/trip';

export function HandoversScreen(_props: { trip: Trip }) {
  return null;
}
