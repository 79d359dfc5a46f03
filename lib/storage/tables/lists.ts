import type { Category, PaymentMethod } from '@/types/lists';
import { flag, json, type Table } from './table';

// Whether a removed entry is in use is read and never stored, so the order in which snapshots arrive cannot matter.
export const categories: Table<Category> = {
  groups: { name: ['name'], look: ['icon', 'color'], order: ['sortOrder'], removal: ['removedAs', 'heirId'] },
  listed: `removedAs IS NULL OR EXISTS (SELECT 1 FROM expenses WHERE categoryId = categories.id)
    OR EXISTS (SELECT 1 FROM budgets WHERE categoryId = categories.id AND amount IS NOT NULL)`,
};

export const paymentMethods: Table<PaymentMethod> = {
  groups: {
    name: ['name'],
    aliases: ['aliases'],
    terms: ['isCash', 'foreignFee'],
    order: ['sortOrder'],
    removal: ['removedAs', 'heirId'],
  },
  // Two devices can delete every method between them, and then one stays.
  listed: `removedAs IS NULL OR EXISTS (SELECT 1 FROM expenses WHERE paymentMethodId = paymentMethods.id)
    OR id = (SELECT id FROM paymentMethods ORDER BY removedAs IS NOT NULL, heirId IS NOT NULL, sortOrder, id)`,
  codecs: { aliases: json(), isCash: flag },
};
