import type { Trip } from '@/types/trip';

export function Examples(_props: { trip: Trip }) {
  return null;
}
