import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import { dayField, idField, noteField, storedLine } from '@/lib/domain/fields';
import type { Handover, Person } from '@/types/people';
import { PRICED_GROUP, pricedCodecs, pricedFields } from './rates';
import { flag, orderField, timestampFields, type Table } from './table';

export const people: Table<Person> = {
  schema: z.object({
    id: idField,
    tripId: idField,
    name: storedLine(LIMITS.personName),
    joinedOn: z.nullable(dayField),
    leftOn: z.nullable(dayField),
    sortOrder: orderField,
    isRemoved: z._default(z.boolean(), false),
  }),
  groups: { origin: ['tripId', 'sortOrder'], name: ['name'], dates: ['joinedOn', 'leftOn'], removal: ['isRemoved'] },
  codecs: { isRemoved: flag },
};

export const handovers: Table<Handover> = {
  schema: z.object({
    id: idField,
    tripId: idField,
    fromId: idField,
    toId: idField,
    note: noteField,
    settles: z.boolean(),
    ...pricedFields,
    ...timestampFields,
  }),
  groups: {
    origin: ['tripId', 'settles', 'createdAt'],
    money: PRICED_GROUP,
    people: ['fromId', 'toId'],
    text: ['note'],
    updated: ['updatedAt'],
  },
  codecs: { ...pricedCodecs, settles: flag },
};
