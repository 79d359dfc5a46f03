import { useLedgerQuery } from '../useLedgerQuery';

export const useCategories = () =>
  useLedgerQuery({ key: ['categories'], reads: ['categories'], read: (ledger) => ledger.list('categories') }).data;

export const usePaymentMethods = () =>
  useLedgerQuery({
    key: ['paymentMethods'],
    reads: ['paymentMethods'],
    read: (ledger) => ledger.list('paymentMethods'),
  }).data;
