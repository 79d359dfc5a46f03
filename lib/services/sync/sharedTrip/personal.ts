import { NOT_REMOVED } from '@/lib/constants/seeds';
import type { Kind, RecordOf, Stamped } from '@/lib/storage/records';

/**
 * What belongs to the user and not to the trip: the values that stand for it in a shared file, and the groups that go
 * without a stamp, so that they win no merge. The lists serve all of a user's trips, and so does a learned category.
 */
const PERSONAL: { [K in Kind]?: { blanks: Partial<RecordOf<K>>; groups: string[] } } = {
  trips: {
    blanks: {
      mePersonId: null,
      usualPayerId: null,
      iPaidMeans: null,
      usualPaymentMethodId: null,
      currencySettledIn: null,
    },
    groups: ['people', 'habits'],
  },
  expenses: { blanks: { categoryChosenAt: null }, groups: [] },
  categories: { blanks: { ...NOT_REMOVED, sortOrder: 0 }, groups: ['removal', 'order'] },
  paymentMethods: { blanks: { ...NOT_REMOVED, sortOrder: 0, aliases: [] }, groups: ['removal', 'order', 'aliases'] },
};

export function impersonal<K extends Kind>(kind: K, record: Stamped<K>): Stamped<K> {
  const stamps = Object.entries(record.stamps).filter(([group]) => !PERSONAL[kind]?.groups.includes(group));
  return { ...record, ...PERSONAL[kind]?.blanks, stamps: Object.fromEntries(stamps) };
}
