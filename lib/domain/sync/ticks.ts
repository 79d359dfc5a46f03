import type { Id } from '@/types/basics';
import type { Handover } from '@/types/people';

// Devices that mark the same line of the plan as paid each record it, and give it the same number.

type Ends = Pick<Handover, 'fromId' | 'toId'>;

export const nextTickNumber = (recorded: Handover[], { fromId, toId }: Ends): number =>
  recorded
    .filter((each) => each.fromId === fromId && each.toId === toId)
    .reduce((highest, { tickNumber }) => Math.max(highest, tickNumber ?? 0), 0) + 1;

/** All but the first record of each line. One that was edited says something of its own, and stays. */
export function repeatedTicks(handovers: Handover[]): Id[] {
  const order = ({ createdAt, id }: Handover) => createdAt + id;
  const ticks = handovers.filter(({ tickNumber }) => tickNumber).sort((a, b) => (order(a) < order(b) ? -1 : 1));
  const seen = new Set<string>();
  return ticks.flatMap(({ id, fromId, toId, amount, currency, tickNumber, createdAt, updatedAt }) => {
    const line = [fromId, toId, amount, currency, tickNumber].join();
    const isRepeat = seen.has(line) && updatedAt === createdAt;
    seen.add(line);
    return isRepeat ? [id] : [];
  });
}
