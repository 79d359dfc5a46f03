import type { Id } from '@/types/basics';

export function PhotoViewer(_props: { expenseId: Id; photoId: Id }) {
  return null;
}
