import type { Place } from '@/types/expense';
import type { Trip } from '@/types/trip';

export function PlaceField(_props: { trip: Trip; value: Place; onChange: (value: Place) => void }) {
  return null;
}
