import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import {
  coordinateFields,
  idField,
  noteField,
  optionalText,
  placeNameField,
  sharingFields,
  storedLine,
} from '@/lib/domain/fields';
import type { Expense } from '@/types/expense';
import type { Shares } from '@/types/people';
import { PRICED_GROUP, pricedCodecs, pricedFields } from './rates';
import { json, timestampFields, type Codec, type Table } from './table';

// Sorted, so that SQL can group the expenses that the same people share.
const sortedShares: Codec<Shares> = {
  ...json(),
  encode: (shares) => JSON.stringify(shares, Object.keys(shares).sort()),
};

export const expenses: Table<Expense> = {
  schema: z.object({
    id: idField,
    tripId: idField,
    item: storedLine(LIMITS.item),
    note: noteField,
    categoryId: idField,
    paymentMethodId: idField,
    ...pricedFields,
    ...coordinateFields,
    placeName: z.nullable(placeNameField),
    ...sharingFields,
    source: z.enum(['voice', 'manual']),
    transcript: z.nullable(optionalText(LIMITS.transcript)),
    ...timestampFields,
  }),
  groups: {
    origin: ['tripId', 'source', 'transcript', 'createdAt'],
    money: PRICED_GROUP,
    // Apart from the rest: deleting a method or a category rewrites these on many expenses at once.
    payment: ['paymentMethodId'],
    category: ['categoryId'],
    people: ['payerId', 'shares', 'splitMode'],
    place: ['lat', 'lng', 'placeName'],
    text: ['item', 'note'],
    updated: ['updatedAt'],
  },
  codecs: { ...pricedCodecs, shares: sortedShares },
};
