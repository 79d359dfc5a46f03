import { afterEach, expect, test, vi } from 'vitest';
import * as rules from '@/lib/domain/sync/merge';
import { simulateMany } from '@/test/sync/simulation';
import * as links from './links';
import * as merge from './merge';

const { mergeSnapshot } = merge;
const { mergeRecord } = rules;

const mergingOnly = (change) =>
  vi
    .spyOn(merge, 'mergeSnapshot')
    .mockImplementation((repository, snapshot) => mergeSnapshot(repository, change(snapshot)));

afterEach(() => vi.restoreAllMocks());

test.each([
  [
    'keeps the older edit',
    /lost: an edit/,
    () =>
      vi.spyOn(rules, 'mergeRecord').mockImplementation((groups, local, incoming) => {
        const isOlder = 'amount' in local && incoming.stamps.money < local.stamps.money;
        return isOlder
          ? incoming
          : local.stamps.money < incoming.stamps.money
            ? local
            : mergeRecord(groups, local, incoming);
      }),
  ],
  [
    'takes an amount apart from its currency',
    /torn|never stop/,
    () =>
      vi.spyOn(rules, 'mergeRecord').mockImplementation((groups, local, incoming) => {
        const merged = mergeRecord(groups, local, incoming);
        return merged !== local && 'currency' in local ? { ...merged, currency: local.currency } : merged;
      }),
  ],
  [
    'ignores deleted expenses',
    /returned|diverged|never stop/,
    () => mergingOnly((snapshot) => ({ ...snapshot, deleted: { ...snapshot.deleted, expenses: [] } })),
  ],
  [
    'drops photos',
    /lost|diverged|never stop/,
    () => mergingOnly((snapshot) => ({ ...snapshot, records: { ...snapshot.records, photos: [] } })),
  ],
  [
    'leaves links to removed people',
    /dangling|no longer on the trip/,
    () => {
      const { mendLinks } = links;
      vi.spyOn(links, 'mendLinks').mockImplementation(async (ledger, kind, records, going) => {
        if (!going?.people) await mendLinks(ledger, kind, records, going);
      });
    },
    121,
  ],
])('the simulation catches a merge that %s', async (_, complaint, breakMerge, firstSeed = 1) => {
  breakMerge();
  // All 200 histories, beginning with one that is known to catch a rare fault.
  const histories = simulateMany(201 - firstSeed, firstSeed).then(() => simulateMany(firstSeed - 1));
  await expect(histories).rejects.toThrow(complaint);
});
