import type { Expense } from '@/types/expense';

export function Estimate(_props: { expense: Expense }) {
  return null;
}
