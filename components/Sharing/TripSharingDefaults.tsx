import type { Trip } from '@/types/trip';

export function TripSharingDefaults(_props: { trip: Trip }) {
  return null;
}
