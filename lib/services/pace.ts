const SLICE_MS = 8;

let restedAt = 0;

/** Awaited between the steps of long work, it lets touches and saves through every few milliseconds. */
export async function pace(): Promise<void> {
  if (performance.now() - restedAt < SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  restedAt = performance.now();
}

/** Records are read, packed and merged this many at a time, so that a save never waits long. */
export const PAGE_SIZE = 100;

export const pagesOf = <Item>(items: Item[], size = PAGE_SIZE): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, page) => items.slice(page * size, (page + 1) * size));
