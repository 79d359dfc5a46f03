import type { Trip } from '@/types/trip';

export function BookButton(_props: { trip: Trip }) {
  return null;
}
