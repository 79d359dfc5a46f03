import { createHash } from 'node:crypto';

/** The same seed gives the same choices. */
export function createRandom(seed) {
  let pool = Buffer.alloc(0);
  let refills = 0;
  function next() {
    if (pool.length === 0) pool = createHash('sha512').update(`${seed} ${refills++}`).digest();
    const value = pool.readUInt32LE() / 2 ** 32;
    pool = pool.subarray(4);
    return value;
  }
  const below = (count) => Math.floor(next() * count);
  const pick = (items) => items[below(items.length)];
  return {
    below,
    pick,
    chance: (odds) => next() < odds,
    /** Takes pairs of a weight and a choice. */
    weighted: (pairs) => pick(pairs.flatMap(([weight, choice]) => Array(weight).fill(choice))),
  };
}
