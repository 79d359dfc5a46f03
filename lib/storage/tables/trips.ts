import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import {
  countryField,
  currencyField,
  dayField,
  endsAfterStart,
  idField,
  moneyField,
  noteField,
  optionalText,
  positiveField,
  storedLine,
} from '@/lib/domain/fields';
import type { Budget, Trip } from '@/types/trip';
import { duesField, flag, json, orNull, thousandths, timestampFields, type Table } from './table';

export const trips: Table<Trip> = {
  schema: z
    .object({
      id: idField,
      name: storedLine(LIMITS.tripName),
      startDate: dayField,
      endDate: z.nullable(dayField),
      homeCurrency: currencyField,
      isSample: z.boolean(),
      mePersonId: z.nullable(idField),
      shareWithEveryone: z.boolean(),
      usualPayerId: z.nullable(idField),
      usualPaymentMethodId: z.nullable(idField),
      iPaidMeans: z.nullable(z.enum(['fund', 'me'])),
      currencySettledIn: z.nullable(countryField),
      settlesBy: z._default(z.enum(['shares', 'dues']), 'shares'),
      dues: duesField,
      fundName: z._default(optionalText(LIMITS.personName), ''),
      organisation: z._default(optionalText(LIMITS.placeName), ''),
      remarks: z._default(noteField, ''),
      ...timestampFields,
    })
    .check(endsAfterStart),
  groups: {
    origin: ['isSample', 'createdAt'],
    name: ['name'],
    dates: ['startDate', 'endDate'],
    home: ['homeCurrency'],
    people: ['mePersonId', 'shareWithEveryone', 'usualPayerId', 'iPaidMeans'],
    habits: ['usualPaymentMethodId', 'currencySettledIn'],
    settling: ['settlesBy', 'dues'],
    fund: ['fundName'],
    organisation: ['organisation'],
    remarks: ['remarks'],
    updated: ['updatedAt'],
  },
  codecs: { isSample: flag, shareWithEveryone: flag, dues: json() },
};

export const budgets: Table<Budget> = {
  schema: z.object({
    id: idField,
    tripId: idField,
    categoryId: z.nullable(idField),
    amount: z.nullable(moneyField),
    currency: currencyField,
    day: dayField,
    homeRate: orNull(z.object({ home: currencyField, rate: positiveField })),
  }),
  groups: { all: ['tripId', 'categoryId', 'amount', 'currency', 'day', 'homeRate'] },
  codecs: { amount: thousandths, homeRate: json() },
};
