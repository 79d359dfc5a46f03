import * as z from 'zod/mini';
import { idField, listNameField } from '@/lib/domain/fields';
import type { Category, ItemCategory, PaymentMethod } from '@/types/lists';
import { json, orderField, type Table } from './table';

export const categories: Table<Category> = {
  schema: z.object({
    id: idField,
    name: listNameField,
    icon: z.string().check(z.regex(/^[a-z-]{1,40}$/)),
    color: z.string().check(z.regex(/^#[0-9a-f]{6}$/)),
    sortOrder: orderField,
  }),
  groups: { name: ['name'], look: ['icon', 'color'], order: ['sortOrder'] },
};

export const paymentMethods: Table<PaymentMethod> = {
  schema: z.object({ id: idField, name: listNameField, aliases: z.array(listNameField), sortOrder: orderField }),
  groups: { name: ['name'], aliases: ['aliases'], order: ['sortOrder'] },
  codecs: { aliases: json() },
};

export const itemCategories: Table<ItemCategory> = {
  schema: z.object({ id: z.string().check(z.maxLength(500)), categoryId: idField }),
  groups: { all: ['categoryId'] },
};
