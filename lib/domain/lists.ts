import { OTHER_CATEGORY_ID, SEEDED_CATEGORIES, SEEDED_PAYMENT_METHODS } from '@/lib/constants/seeds';
import type { Id } from '@/types/basics';
import type { ListEntry } from '@/types/lists';
import { foldText } from './text';

/** The name of an entry that expenses point at, until its record arrives. */
export const UNNAMED = 'Unnamed';

export interface Succession {
  heirId: Id;
  /** It was the heir all along, made twice. Its budgets and habits go on too. */
  isSame: boolean;
}

/**
 * Where each removed entry's expenses belong, by its id. An entry is absent when they stay with it: nothing was
 * chosen to replace it, or two devices replaced two entries with each other.
 */
export function successionsOf(entries: ListEntry[]): Map<Id, Succession> {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const successions = new Map<Id, Succession>();
  for (const entry of entries) {
    const passed = new Set<ListEntry>();
    let last = entry;
    for (let heir; !passed.has(last) && (heir = byId.get(last.heirId ?? '')); last = heir) passed.add(last);
    if (passed.has(last) || last === entry) continue;
    successions.set(entry.id, { heirId: last.id, isSame: [...passed].every((each) => each.removedAs === 'merged') });
  }
  return successions;
}

const SEEDED_IDS = [...SEEDED_CATEGORIES, ...SEEDED_PAYMENT_METHODS].map(({ id }) => id);

// A seeded entry goes first because keywords and the cash rate go by its id.
const rankOf = ({ id, removedAs }: ListEntry) => `${+(removedAs !== null)}${+!SEEDED_IDS.includes(id)}${id}`;

/** Entries that share a name are one. Every device picks the same one to stay. */
export function mergeNamesakes(entries: ListEntry[]): { id: Id; removedAs: 'merged'; heirId: Id }[] {
  const staying = new Map<string, Id>();
  return entries
    .filter(({ name, heirId }) => heirId === null && name !== UNNAMED)
    .sort((one, other) => (rankOf(one) < rankOf(other) ? -1 : 1))
    .flatMap(({ id, name }) => {
      const heirId = staying.get(foldText(name));
      if (!heirId) staying.set(foldText(name), id);
      return heirId && id !== OTHER_CATEGORY_ID ? [{ id, removedAs: 'merged' as const, heirId }] : [];
    });
}
