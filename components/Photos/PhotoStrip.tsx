import type { Expense } from '@/types/expense';

export function PhotoStrip(_props: { expense: Expense }) {
  return null;
}
