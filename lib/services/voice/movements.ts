import { isCashMethod } from '@/lib/domain/cash/methods';
import { describeExchange, purseName } from '@/lib/domain/cash/wording';
import { formatDayFrom } from '@/lib/domain/days';
import { exchangeOf } from '@/lib/domain/entry/exchanges';
import { handoversOf } from '@/lib/domain/entry/handovers';
import { describeGiving, formatGiven } from '@/lib/domain/entry/recorded';
import { Refusal } from '@/lib/domain/errors';
import { formatAmounts } from '@/lib/domain/money/format';
import { describeRepricing } from '@/lib/domain/rates/exchangeEffect';
import { joinDetails } from '@/lib/domain/text';
import { tripExchanges } from '@/lib/storage/queries/cash';
import { cashCounts } from '@/lib/storage/queries/rates';
import { removeEntries } from '@/lib/storage/queries/waitingEntries';
import type { Money } from '@/types/basics';
import type { Entry, Reply } from '@/types/entry';
import type { TripContext } from './context';
import type { Parts } from './parts';

export async function saveExchange(parts: Parts, entry: Entry, got: Money, context: TripContext): Promise<Reply> {
  const { repository, rates, cash } = parts;
  const { id, tripId } = entry;
  const { homeCurrency: home, today, people } = context;
  const { exchange, fee } = exchangeOf(entry, got);
  const { before, counts, card } = await repository.read(async (ledger) => ({
    before: await tripExchanges(ledger, tripId),
    counts: await cashCounts(ledger, tripId),
    card: (await ledger.list('paymentMethods')).find((method) => !isCashMethod(method)),
  }));
  if (!fee) await rates.addExchange(tripId, exchange, id);
  else if (card) await cash.withdrawWithFee(tripId, exchange, { ...fee, paymentMethodId: card.id }, id);
  else throw new Refusal('A fee goes on a card. Add one in Settings first.');
  return {
    kind: 'done',
    title: describeExchange(exchange, home),
    detail: joinDetails([
      'Saved',
      purseName(exchange.ownerId ?? null, people, context.mePersonId),
      fee && `${formatAmounts([fee], home)} fee on ${card?.name}`,
      exchange.day !== today && formatDayFrom(exchange.day, today),
      describeRepricing({ before, after: [...before, { ...exchange, id, tripId }] }, counts, home),
    ]),
    opens: { screen: 'Cash' },
    undo: () => cash.undoWithFee(tripId, id),
  };
}

export async function saveHandover(
  { handovers }: Parts,
  entry: Entry,
  money: Money,
  context: TripContext,
): Promise<Reply> {
  const added = await handovers.add(entry.tripId, handoversOf(entry, money), (ledger) =>
    removeEntries(ledger, [entry.id]),
  );
  const { day = context.today, note } = added[0] ?? {};
  return {
    kind: 'done',
    title: `${formatGiven(added, context.homeCurrency)} · ${describeGiving(added, context.people, context.trip)}`,
    detail: joinDetails([
      'Saved',
      'Money handed over',
      day !== context.today && formatDayFrom(day, context.today),
      note,
    ]),
    opens: { screen: 'Handovers' },
    undo: () => handovers.discard(added.map(({ id }) => id)),
  };
}
