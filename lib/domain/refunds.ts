import Big from 'big.js';
import type { Decimal } from '@/types/basics';
import type { ExpenseKind, ExpenseTraits } from '@/types/expense';

export const PLAIN_EXPENSE: ExpenseTraits = {
  kind: 'expense',
  refundOf: null,
  spread: null,
  country: null,
  isPersonal: false,
};

/** One of an entry's amounts as it counts: below zero for a refund. */
export const signed = ({ kind }: { kind?: ExpenseKind }, amount: Decimal): Decimal =>
  kind === 'refund' ? new Big(0).minus(amount).toFixed() : amount;
