import { SAME_CURRENCY } from '@/lib/domain/cash/exchangeForm';
import { Refusal } from '@/lib/domain/errors';
import { decimalsProblem } from '@/lib/domain/money/readAmount';
import type { Core } from '@/lib/services/core';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import { FUND } from '@/types/people';
import type { Exchange, ExchangeInput } from '@/types/rates';
import { repriceTrip } from './reprice';

async function check(ledger: Writer, tripId: Id, input: ExchangeInput) {
  const { gaveAmount, gaveCurrency, gotAmount, gotCurrency, ownerId } = input;
  if (gaveCurrency === gotCurrency && !(input.isWithdrawal && gaveAmount === gotAmount)) {
    throw new Refusal(SAME_CURRENCY);
  }
  const problem = decimalsProblem(gaveAmount, gaveCurrency) ?? decimalsProblem(gotAmount, gotCurrency);
  if (problem) throw new Refusal(problem);
  if (ownerId && ownerId !== FUND && (await ledger.get('people', ownerId))?.tripId !== tripId) {
    throw new Refusal('This person is no longer on the trip.');
  }
}

export async function putExchange(ledger: Writer, tripId: Id, input: ExchangeInput, id: Id): Promise<void> {
  await check(ledger, tripId, input);
  await ledger.put('exchanges', [{ ...input, id, tripId, gaveRate: null }]);
}

export const keptGaveRate = (previous: Exchange | null, { day, gaveCurrency }: ExchangeInput) =>
  previous?.day === day && previous.gaveCurrency === gaveCurrency ? previous.gaveRate : null;

/** Each change resolves once the trip's cash has its new rate. */
export function createExchanges({ repository, newId }: Core) {
  async function change(tripId: Id, job: (ledger: Writer) => Promise<void>) {
    await repository.write(async (ledger) => {
      await requireTrip(ledger, tripId);
      await job(ledger);
    });
    await repriceTrip(repository, tripId);
  }

  return {
    /** A form gives its own `id`, so that submitting it twice makes one exchange. */
    addExchange: (tripId: Id, input: ExchangeInput, id = newId()) =>
      change(tripId, (ledger) => putExchange(ledger, tripId, input, id)),

    editExchange: (tripId: Id, id: Id, input: ExchangeInput) =>
      change(tripId, async (ledger) => {
        await check(ledger, tripId, input);
        const previous = await ledger.get('exchanges', id);
        if (!previous) throw new Refusal('This exchange has been deleted.');
        await ledger.update('exchanges', [{ ...input, id, gaveRate: keptGaveRate(previous, input) }]);
      }),

    removeExchange: (tripId: Id, id: Id) => change(tripId, (ledger) => ledger.remove('exchanges', [id])),
  };
}
