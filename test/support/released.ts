import { readFileSync } from 'node:fs';

export const releasedFile = (version, name) => readFileSync(`test/released/${version}/${name}`);

/** The first format's categories by item are no longer records of their own. */
export function releasedRecords(version) {
  const { itemCategories = [], ...records } = JSON.parse(releasedFile(version, 'records.json').toString());
  return { records, lessons: itemCategories };
}
