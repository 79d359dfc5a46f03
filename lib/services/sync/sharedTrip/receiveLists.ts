import { NOT_REMOVED } from '@/lib/constants/seeds';
import { successionsOf, UNNAMED } from '@/lib/domain/lists';
import { backgroundStamp, OLDEST_STAMP, SEED_STAMP } from '@/lib/domain/stamps';
import { foldText } from '@/lib/domain/text';
import type { Stamped } from '@/lib/storage/records';
import type { Id } from '@/types/basics';
import type { ListKind } from '@/types/lists';

type Entry = Stamped<ListKind>;

/** All that a shared file can say of an entry that is here already: its name, and whether it is cash. */
function updated(own: Entry, theirs: Entry): Entry {
  const { name = SEED_STAMP, terms = SEED_STAMP } = theirs.stamps;
  return {
    ...own,
    name: foldText(theirs.name) === foldText(own.name) ? own.name : theirs.name,
    ...('isCash' in theirs && terms && { isCash: theirs.isCash }),
    stamps: { ...own.stamps, name, ...(terms && { terms }) },
  };
}

const revived = (entry: Entry): Entry => ({
  ...entry,
  ...NOT_REMOVED,
  stamps: { ...entry.stamps, removal: backgroundStamp(entry.stamps.removal ?? SEED_STAMP, OLDEST_STAMP) },
});

/**
 * Fits a shared trip's categories or payment methods into this user's list. Where both made "Gifts", each phone keeps
 * its own, so that no other trip is touched. A trip that is new here is offered an entry that the user had replaced.
 */
export function receiveEntries(incoming: Entry[], here: Entry[], isNewTrip: boolean) {
  const byId = new Map(here.filter(({ name }) => name !== UNNAMED).map((entry) => [entry.id, entry]));
  const localIds = new Map<Id, Id>();
  for (const [id, { heirId, isSame }] of successionsOf(here)) if (isSame) localIds.set(id, heirId);
  const records = new Map<Id, Entry>();
  let lastInOrder = Math.max(-1, ...[...byId.values()].map(({ sortOrder }) => sortOrder));

  for (const theirs of incoming) {
    const known = byId.get(localIds.get(theirs.id) ?? theirs.id);
    const own =
      known ?? [...byId.values()].find(({ name, heirId }) => !heirId && foldText(name) === foldText(theirs.name));
    if (!own) {
      records.set(theirs.id, { ...theirs, sortOrder: ++lastInOrder });
      continue;
    }
    const entry = updated(own, theirs);
    records.set(own.id, isNewTrip && own.heirId ? revived(entry) : entry);
    if (known) continue;
    // Kept on record, so that the two are still known to be one after either is renamed.
    const stamps = { ...theirs.stamps, removal: OLDEST_STAMP };
    records.set(theirs.id, { ...theirs, removedAs: 'merged', heirId: own.id, stamps });
    localIds.set(theirs.id, own.id);
  }
  return { records: [...records.values()], localId: (id: Id) => localIds.get(id) ?? id };
}
