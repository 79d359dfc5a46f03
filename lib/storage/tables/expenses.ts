import type { Expense } from '@/types/expense';
import type { Shares } from '@/types/people';
import { PRICED_GROUP, pricedCodecs } from './rates';
import { flag, json, type Codec, type Table } from './table';

// Sorted, so that SQL can group the expenses that the same people share.
const sortedShares: Codec<Shares> = {
  ...json(),
  encode: (shares) => JSON.stringify(shares, Object.keys(shares).sort()),
};

export const expenses: Table<Expense> = {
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
