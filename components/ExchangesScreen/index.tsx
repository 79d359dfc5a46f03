import type { Trip } from '@/types/trip';

export function ExchangesScreen(_props: { trip: Trip }) {
  return null;
}
