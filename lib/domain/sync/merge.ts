import { SEED_STAMP, type Stamp } from '@/lib/domain/stamps';
import { foldText } from '@/lib/domain/text';
import type { Id } from '@/types/basics';

interface Versioned {
  stamps: Record<string, Stamp>;
}

/**
 * Takes each group of fields from the side with the later stamp, and gives `local` itself when none is later.
 * The order and the number of merges make no difference to the result.
 */
export function mergeRecord<Item extends Versioned>(
  groups: Record<string, (keyof Item)[]>,
  local: Item,
  incoming: Item,
): Item {
  let merged = local;
  for (const [group, fields] of Object.entries(groups)) {
    const [ours = SEED_STAMP, theirs = SEED_STAMP] = [local.stamps[group], incoming.stamps[group]];
    // Equal stamps on unequal values are seeds from two versions of the app. Either will do, if all choose alike.
    const values = (record: Item) => JSON.stringify(fields.map((field) => record[field]));
    if (theirs < ours || (theirs === ours && values(incoming) <= values(local))) continue;
    merged = {
      ...merged,
      ...Object.fromEntries(fields.map((field) => [field, incoming[field]])),
      stamps: { ...merged.stamps, [group]: theirs },
    };
  }
  return merged;
}

/** New names for all but the first of those who share one: "Anna" and "Anna 2". */
export function numberNamesakes(named: { id: Id; name: string }[], maxLength: number): { id: Id; name: string }[] {
  const taken = new Set(named.map(({ name }) => foldText(name)));
  const seen = new Set<string>();
  return named.flatMap(({ id, name }) => {
    if (!seen.has(foldText(name))) {
      seen.add(foldText(name));
      return [];
    }
    const numbered = (number: number) => `${[...name].slice(0, maxLength - `${number}`.length - 1).join('')} ${number}`;
    let number = 2;
    while (taken.has(foldText(numbered(number)))) number++;
    taken.add(foldText(numbered(number)));
    return [{ id, name: numbered(number) }];
  });
}
