import type { Total } from '@/types/expense';
import type { Trip } from '@/types/trip';

export function UnconvertedNote(_props: { trip: Trip; total: Total }) {
  return null;
}
