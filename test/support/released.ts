import { readFileSync } from 'node:fs';

export const releasedFile = (version, name) => readFileSync(`test/released/${version}/${name}`);

/** `itemCategories` is what the app has learned. Only the first format had it as records. */
export function releasedRecords(version) {
  const { itemCategories = [], ...records } = JSON.parse(releasedFile(version, 'records.json').toString());
  return { records, lessons: itemCategories };
}
