import type { Id } from '@/types/basics';
import type { Trip } from '@/types/trip';

export function BulkSharingBar(_props: { trip: Trip; expenseIds: Id[]; onDone: () => void }) {
  return null;
}
