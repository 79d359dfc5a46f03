import type { Handover, Person } from '@/types/people';
import { PRICED_GROUP, pricedCodecs } from './rates';
import { flag, json, type Table } from './table';

export const people: Table<Person> = {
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
  groups: {
    origin: ['tripId', 'settles', 'tickNumber', 'createdAt'],
    money: PRICED_GROUP,
    people: ['fromId', 'toId'],
    text: ['note'],
    updated: ['updatedAt'],
  },
  codecs: { ...pricedCodecs, settles: flag },
};
