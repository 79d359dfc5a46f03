import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import { currencyField, dayField, endsAfterStart, idField, moneyField, storedLine } from '@/lib/domain/fields';
import type { Budget, Trip } from '@/types/trip';
import { flag, thousandths, timestampFields, type Table } from './table';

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
      currencySettledIn: z.nullable(z.string().check(z.length(2))),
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
    updated: ['updatedAt'],
  },
  codecs: { isSample: flag, shareWithEveryone: flag },
};

export const budgets: Table<Budget> = {
  schema: z.object({ id: idField, tripId: idField, categoryId: idField, amount: z.nullable(moneyField) }),
  groups: { all: ['tripId', 'categoryId', 'amount'] },
  codecs: { amount: thousandths },
};
