import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import {
  coordinateFields,
  countryField,
  dayField,
  idField,
  instantField,
  noteField,
  optionalText,
  placeNameField,
  sharingFields,
  storedLine,
} from '@/lib/domain/fields';
import type { Expense } from '@/types/expense';
import type { Shares } from '@/types/people';
import { PRICED_GROUP, pricedCodecs, pricedFields } from './rates';
import { flag, json, orNull, timestampFields, type Codec, type Table } from './table';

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
    kind: z._default(z.enum(['expense', 'refund']), 'expense'),
    refundOf: orNull(idField),
    spread: orNull(z.object({ from: dayField, to: dayField }).check(z.refine(({ from, to }) => from <= to))),
    country: orNull(countryField),
    isPersonal: z._default(z.boolean(), false),
    categoryChosenAt: orNull(instantField),
    ...timestampFields,
  }),
  groups: {
    origin: ['tripId', 'kind', 'refundOf', 'source', 'transcript', 'createdAt'],
    money: PRICED_GROUP,
    // Apart from the rest: deleting a method or a category rewrites these on many expenses at once.
    payment: ['paymentMethodId'],
    category: ['categoryId', 'categoryChosenAt'],
    people: ['payerId', 'shares', 'splitMode'],
    place: ['lat', 'lng', 'placeName'],
    text: ['item', 'note'],
    // Groups of their own, which an edit on a device of the first format cannot reset.
    spread: ['spread'],
    country: ['country'],
    personal: ['isPersonal'],
    updated: ['updatedAt'],
  },
  codecs: { ...pricedCodecs, shares: sortedShares, spread: json(), isPersonal: flag },
};
