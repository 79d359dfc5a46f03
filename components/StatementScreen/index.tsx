import type { Id } from '@/types/basics';
import type { Trip } from '@/types/trip';

export function StatementScreen(_props: { trip: Trip; personId: Id }) {
  return null;
}
