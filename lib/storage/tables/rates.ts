import type { Exchange, Priced } from '@/types/rates';
import { flag, json, thousandths, type Table } from './table';

/** One group, so that an amount never merges apart from its currency, day or rate. */
export const PRICED_GROUP: (keyof Priced)[] = [
  ...(['amount', 'currency', 'occurredAt', 'utcOffset', 'day', 'homeCurrency', 'rate', 'rateDate'] as const),
  ...(['convertedAmount', 'rateStatus', 'rateSource', 'rateProvisional', 'rateProblem', 'cardFee'] as const),
];

export const pricedCodecs = { amount: thousandths, convertedAmount: thousandths, rateProvisional: flag };

export const exchanges: Table<Exchange> = {
  groups: {
    trip: ['tripId'],
    owner: ['ownerId'],
    money: ['day', 'gaveAmount', 'gaveCurrency', 'gotAmount', 'gotCurrency', 'gaveRate', 'isWithdrawal'],
  },
  codecs: { gaveAmount: thousandths, gotAmount: thousandths, gaveRate: json(), isWithdrawal: flag },
};
