import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';

// A deleted entry is listed for as long as something uses it.

export const useCategories = () =>
  useLedgerQuery({
    key: ['categories'],
    reads: ['categories', 'expenses', 'budgets'],
    read: (ledger) => ledger.list('categories'),
  }).data;

export const usePaymentMethods = () =>
  useLedgerQuery({
    key: ['paymentMethods'],
    reads: ['paymentMethods', 'expenses'],
    read: (ledger) => ledger.list('paymentMethods'),
  }).data;
