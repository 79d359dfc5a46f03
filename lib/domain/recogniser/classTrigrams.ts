const DISCOUNT = 0.8;
/** For a class that the examples never show. */
const UNSEEN = 1e-3;

/** The probability of each class after the two before it. */
export type ClassModel = (before: string, last: string) => Map<string, number>;

/** Interpolated Kneser–Ney smoothing. */
export function classModelOf(trigrams: Record<string, number>, classes: string[]): ClassModel {
  const contexts = new Map<string, { total: number; counts: Map<string, number> }>();
  const cache = new Map<string, Map<string, number>>();

  // A shorter context counts each longer one once, however often that was seen.
  function add(context: string[], next: string, count: number) {
    const key = context.join(' ');
    const seen = contexts.get(key) ?? { total: 0, counts: new Map<string, number>() };
    contexts.set(key, seen);
    if (context.length > 0 && !seen.counts.has(next)) add(context.slice(1), next, 1);
    seen.counts.set(next, (seen.counts.get(next) ?? 0) + count);
    seen.total += count;
  }
  for (const [trigram, count] of Object.entries(trigrams)) {
    const [before = '', last = '', next = ''] = trigram.split(' ');
    add([before, last], next, count);
  }

  function blend(context: string, next: string, shorter: number): number {
    const seen = contexts.get(context);
    if (!seen) return shorter;
    const own = Math.max(0, (seen.counts.get(next) ?? 0) - DISCOUNT);
    return (own + DISCOUNT * seen.counts.size * shorter) / seen.total;
  }

  return (before, last) => {
    const context = `${before} ${last}`;
    const chances =
      cache.get(context) ??
      new Map(classes.map((next) => [next, blend(context, next, blend(last, next, blend('', next, UNSEEN)))]));
    cache.set(context, chances);
    return chances;
  };
}
