import * as z from 'zod/mini';
import {
  amountField,
  currencyField,
  dayField,
  feeField,
  idField,
  momentFields,
  moneyField,
  positiveField,
} from '@/lib/domain/fields';
import type { Exchange, Priced } from '@/types/rates';
import { flag, json, thousandths, type Table } from './table';

export const pricedFields = {
  amount: amountField,
  currency: currencyField,
  ...momentFields,
  homeCurrency: currencyField,
  rate: z.nullable(positiveField),
  rateDate: z.nullable(dayField),
  convertedAmount: z.nullable(moneyField),
  rateStatus: z.enum(['ok', 'pending', 'missing', 'same']),
  rateSource: z.nullable(z.enum(['provider', 'typed', 'charged', 'exchanges'])),
  rateProvisional: z.boolean(),
  rateProblem: z.nullable(z.enum(['offline', 'unsupported', 'failed', 'tooLarge'])),
  cardFee: feeField,
};

/** One group, so that an amount never merges apart from its currency, day or rate. */
export const PRICED_GROUP = Object.keys(pricedFields) as (keyof Priced)[];

export const pricedCodecs = { amount: thousandths, convertedAmount: thousandths, rateProvisional: flag };

export const exchanges: Table<Exchange> = {
  schema: z.object({
    id: idField,
    tripId: idField,
    day: dayField,
    gaveAmount: amountField,
    gaveCurrency: currencyField,
    gotAmount: amountField,
    gotCurrency: currencyField,
    gaveRate: z._default(
      z.nullable(z.object({ home: currencyField, rate: positiveField, isProvisional: z.optional(z.boolean()) })),
      null,
    ),
    ownerId: z._default(z.nullable(idField), null),
    isWithdrawal: z._default(z.boolean(), false),
  }),
  groups: {
    trip: ['tripId'],
    owner: ['ownerId'],
    money: ['day', 'gaveAmount', 'gaveCurrency', 'gotAmount', 'gotCurrency', 'gaveRate', 'isWithdrawal'],
  },
  codecs: { gaveAmount: thousandths, gotAmount: thousandths, gaveRate: json(), isWithdrawal: flag },
};
