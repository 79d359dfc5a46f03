import type { Trip } from '@/types/trip';

export function MapTab(_props: { trip: Trip }) {
  return null;
}
