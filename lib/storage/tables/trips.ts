import type { Budget, Trip } from '@/types/trip';
import { flag, json, thousandths, type Table } from './table';

export const trips: Table<Trip> = {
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
  groups: { all: ['tripId', 'categoryId', 'amount', 'currency', 'day', 'homeRate'] },
  codecs: { amount: thousandths, homeRate: json() },
};
