import { moveToDay } from '@/lib/domain/days';
import { Refusal } from '@/lib/domain/errors';
import { decimalsProblem } from '@/lib/domain/money/readAmount';
import { isRepriced } from '@/lib/domain/rates/conversion';
import { describeCashToChange, waitsForCash } from '@/lib/domain/settlement/fundCash';
import { endsProblem } from '@/lib/domain/settlement/handovers';
import { nextTickNumber } from '@/lib/domain/sync/ticks';
import type { Core } from '@/lib/services/core';
import { freezeRates } from '@/lib/services/rates/freeze';
import { priceEntry } from '@/lib/services/rates/pricing';
import { tripSettlement } from '@/lib/storage/queries/settlement';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Handover, HandoverInput } from '@/types/people';
import type { Payment } from '@/types/settlement';

async function checkInput(ledger: Writer, tripId: Id, input: HandoverInput) {
  const personIds = (await ledger.list('people', tripId)).map(({ id }) => id);
  const problem = endsProblem(input, personIds) ?? decimalsProblem(input.amount, input.currency);
  if (problem) throw new Refusal(problem);
}

async function requireHandover(ledger: Writer, id: Id): Promise<Handover> {
  const handover = await ledger.get('handovers', id);
  if (!handover) throw new Refusal('This record has been deleted.');
  return handover;
}

export function createHandoverService({ repository, clock, newId }: Core) {
  async function record(ledger: Writer, tripId: Id, input: HandoverInput, settles: boolean): Promise<Handover> {
    const trip = await requireTrip(ledger, tripId);
    await checkInput(ledger, tripId, input);
    const handover: Handover = {
      ...input,
      ...moveToDay(clock.now(), input.day),
      ...(await priceEntry(ledger, { trip, entry: input })),
      id: newId(),
      tripId,
      settles,
      tickNumber: settles ? nextTickNumber(await ledger.list('handovers', tripId), input) : null,
      createdAt: ledger.now,
      updatedAt: ledger.now,
    };
    await ledger.put('handovers', [handover]);
    return handover;
  }

  /** Several at once, as when everyone puts the same sum into the fund: all of them and `alongside`, or none. */
  const add = (
    tripId: Id,
    inputs: HandoverInput[],
    alongside?: (ledger: Writer) => Promise<void>,
  ): Promise<Handover[]> =>
    repository.write(async (ledger) => {
      const added = [];
      for (const input of inputs) added.push(await record(ledger, tripId, input, false));
      await alongside?.(ledger);
      return added;
    });

  /** Returns the handover as it was, for `restore`. */
  const edit = (id: Id, changes: Partial<HandoverInput>): Promise<Handover> =>
    repository.write(async (ledger) => {
      const previous = await requireHandover(ledger, id);
      const entry = { ...previous, ...changes, ...moveToDay(previous, changes.day ?? previous.day) };
      const trip = await requireTrip(ledger, previous.tripId);
      await checkInput(ledger, trip.id, entry);
      const conversion = isRepriced(entry, previous) && (await priceEntry(ledger, { trip, entry, previous }));
      await ledger.update('handovers', [{ ...entry, ...conversion }]);
      return previous;
    });

  /** Returns the handover as it was, for `restore`. */
  const remove = (id: Id): Promise<Handover> =>
    repository.write(async (ledger) => {
      const previous = await requireHandover(ledger, id);
      await ledger.remove('handovers', [id]);
      return previous;
    });

  /** Undoes an edit or a deletion, with the rate that the handover had. A deleted id is never used again. */
  const restore = (handover: Handover): Promise<void> =>
    repository.write(async (ledger) => {
      const trip = await requireTrip(ledger, handover.tripId);
      if (trip.homeCurrency !== handover.homeCurrency) throw new Refusal('The home currency has changed since.');
      await checkInput(ledger, trip.id, handover);
      if (await ledger.get('handovers', handover.id)) await ledger.update('handovers', [handover]);
      else await ledger.put('handovers', [{ ...handover, id: newId() }]);
    });

  /** Records a line of the plan only while it is still open, so a second tap or a stale screen pays nothing twice. */
  const markPaid = (tripId: Id, { fromId, toId, amount }: Payment): Promise<Handover> =>
    repository.write(async (ledger) => {
      const settlement = await tripSettlement(ledger, tripId);
      const { plan, homeCurrency: currency } = settlement;
      const isOpen = plan.some(
        (line) => line.handoverId === null && line.fromId === fromId && line.toId === toId && line.amount === amount,
      );
      if (!isOpen) throw new Refusal('This payment is no longer in the plan. Check the new figures.');
      const firstStep = waitsForCash(settlement, { fromId, toId, amount }) && describeCashToChange(settlement);
      if (firstStep) throw new Refusal(firstStep);
      await freezeRates(ledger, tripId);
      return record(ledger, tripId, { fromId, toId, amount, currency, note: '', day: clock.now().day }, true);
    });

  return {
    add,
    edit,
    restore,
    markPaid,
    remove,
    /** Undoes `add`. */
    discard: (ids: Id[]) => repository.write((ledger) => ledger.remove('handovers', ids)),
  };
}
