import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import { dayField, idField, noteField, storedLine } from '@/lib/domain/fields';
import type { Handover, Person } from '@/types/people';
import { PRICED_GROUP, pricedCodecs, pricedFields } from './rates';
import { duesField, flag, json, orderField, orNull, timestampFields, type Table } from './table';

export const people: Table<Person> = {
  schema: z.object({
    id: idField,
    tripId: idField,
    name: storedLine(LIMITS.personName),
    joinedOn: z.nullable(dayField),
    leftOn: z.nullable(dayField),
    sortOrder: orderField,
    isRemoved: z._default(z.boolean(), false),
    dues: duesField,
  }),
  groups: {
    origin: ['tripId', 'sortOrder'],
    name: ['name'],
    dates: ['joinedOn', 'leftOn'],
    removal: ['isRemoved'],
    dues: ['dues'],
  },
  codecs: { isRemoved: flag, dues: json() },
};

export const handovers: Table<Handover> = {
  schema: z.object({
    id: idField,
    tripId: idField,
    fromId: idField,
    toId: idField,
    note: noteField,
    settles: z.boolean(),
    tickNumber: orNull(z.int()),
    ...pricedFields,
    ...timestampFields,
  }),
  groups: {
    origin: ['tripId', 'settles', 'tickNumber', 'createdAt'],
    money: PRICED_GROUP,
    people: ['fromId', 'toId'],
    text: ['note'],
    updated: ['updatedAt'],
  },
  codecs: { ...pricedCodecs, settles: flag },
};
