import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import { feeField, idField, storedLine } from '@/lib/domain/fields';
import type { Category, PaymentMethod } from '@/types/lists';
import { flag, json, orderField, type Table } from './table';

const entryFields = {
  id: idField,
  name: storedLine(LIMITS.listName),
  sortOrder: orderField,
  removedAs: z._default(z.nullable(z.enum(['deleted', 'merged'])), null),
  heirId: z._default(z.nullable(idField), null),
};

// Whether a removed entry is in use is read and never stored, so the order in which snapshots arrive cannot matter.
export const categories: Table<Category> = {
  schema: z.object({
    ...entryFields,
    icon: z.string().check(z.regex(/^[a-z-]{1,40}$/)),
    color: z.string().check(z.regex(/^#[0-9a-f]{6}$/)),
  }),
  groups: { name: ['name'], look: ['icon', 'color'], order: ['sortOrder'], removal: ['removedAs', 'heirId'] },
  listed: `removedAs IS NULL OR EXISTS (SELECT 1 FROM expenses WHERE categoryId = categories.id)
    OR EXISTS (SELECT 1 FROM budgets WHERE categoryId = categories.id AND amount IS NOT NULL)`,
};

export const paymentMethods: Table<PaymentMethod> = {
  schema: z.object({
    ...entryFields,
    aliases: z.array(storedLine(LIMITS.listName)),
    isCash: z._default(z.nullable(z.boolean()), null),
    foreignFee: feeField,
  }),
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
