import type { Trip } from '@/types/trip';

export function PeopleTab(_props: { trip: Trip }) {
  return null;
}
