import type { Id } from '@/types/basics';
import type { PlanLine } from '@/types/settlement';
import { fewestPayments, paymentsThroughFund, type Balance, type Transfer } from './payments';
import { addTo, type Sums } from './spending';
import { fromExact } from './units';

/** A payment that "Mark as paid" recorded. */
export interface Tick extends Transfer {
  id: Id;
}

const keyOf = ({ fromId, toId, amount }: Transfer) => `${fromId} ${toId} ${amount}`;

const lineOf = ({ fromId, toId, amount }: Transfer, handoverId: Id | null): PlanLine => ({
  fromId,
  toId,
  amount: fromExact(amount),
  handoverId,
});

export function balancesBefore(balances: Balance[], ticks: Tick[]): Balance[] {
  const moved: Sums = new Map();
  for (const { fromId, toId, amount } of ticks) {
    addTo(moved, fromId, amount);
    addTo(moved, toId, -amount);
  }
  return balances.map(({ id, amount }) => ({ id, amount: amount - (moved.get(id) ?? 0n) }));
}

/**
 * Who pays whom, with the paid lines ticked. No plan is stored. Instead the latest ticks are taken back, as many
 * as are all lines of the plan that then results, so ticking a line never moves the others. Ticks from before the
 * figures last changed fit no such plan, and come before it.
 */
export function planFor(balances: Balance[], ticksInOrder: Tick[], hasFund: boolean): PlanLine[] {
  const settle = hasFund ? paymentsThroughFund : fewestPayments;
  for (let earlier = 0; ; earlier++) {
    const latest = ticksInOrder.slice(earlier);
    const tickIds = new Map(latest.map((tick) => [keyOf(tick), tick.id]));
    const lines = settle(balancesBefore(balances, latest)).map((line) =>
      lineOf(line, tickIds.get(keyOf(line)) ?? null),
    );
    if (lines.filter(({ handoverId }) => handoverId !== null).length === latest.length) {
      return [...ticksInOrder.slice(0, earlier).map((tick) => lineOf(tick, tick.id)), ...lines];
    }
  }
}

/** What is still to pay, then what is paid. `staysPut` holds lines just ticked among the open ones. */
export function openFirst(plan: PlanLine[], staysPut: (handoverId: Id) => boolean = () => false): PlanLine[] {
  const isAbove = ({ handoverId }: PlanLine) => handoverId === null || staysPut(handoverId);
  return [...plan.filter(isAbove), ...plan.filter((line) => !isAbove(line))];
}
