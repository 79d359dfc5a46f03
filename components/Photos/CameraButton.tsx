import type { Expense } from '@/types/expense';

export function CameraButton(_props: { expense: Expense }) {
  return null;
}
