import { drawnBy } from '@/lib/domain/cash/purse';
import { shownAmount } from '@/lib/domain/money/decimal';
import { currentPeople } from '@/lib/domain/presence';
import { duesOf } from '@/lib/domain/settlement/dues';
import { isGift, kindOf, type HandoverKind } from '@/lib/domain/settlement/handovers';
import { partyName } from '@/lib/domain/settlement/parties';
import type { Day, Id } from '@/types/basics';
import type { BookFrame } from '@/types/book';
import { FUND, type Handover } from '@/types/people';
import type { Exchange } from '@/types/rates';
import { csvHeader, toCsvLines, yesOrNo } from './expensesCsv';

const COLUMNS = [
  'trip',
  'date',
  'kind',
  'from',
  'to',
  'amount',
  'currency',
  'rate',
  'counted',
  'home currency',
  'got',
  'got currency',
  'dues',
  'settling',
  'note',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | null>> & { date: Day };

// In the file of expenses, a refund is something else.
const KIND_NAMES: Partial<Record<HandoverKind, string>> = { refund: 'payout' };

type Records = Pick<BookFrame, 'trip' | 'people' | 'handovers' | 'exchanges'>;

/** All that moves a balance and is no expense: money handed over, exchanges, and the dues that each member owes. */
export function handoversCsv({ trip, people, handovers, exchanges }: Records, fundsExchanges: Exchange[]): string {
  const nameOf = (id: Id) => partyName(id, people, trip);

  const duesRows = (trip.settlesBy === 'dues' ? currentPeople(people) : []).map((person): Row => {
    const { amount = '0', currency = trip.homeCurrency } = duesOf(person, trip.dues) ?? {};
    return { date: trip.startDate, kind: 'dues', from: person.name, to: nameOf(FUND), dues: amount, currency };
  });

  const handoverRow = (handover: Handover): Row => ({
    date: handover.day,
    kind: KIND_NAMES[kindOf(handover)] ?? kindOf(handover),
    from: isGift(handover) ? null : nameOf(handover.fromId),
    to: nameOf(handover.toId),
    amount: handover.amount,
    currency: handover.currency,
    rate: handover.rate,
    counted: shownAmount(handover),
    settling: yesOrNo(handover.settles),
    note: handover.note,
  });

  function exchangeRow(exchange: Exchange): Row {
    const ownerId = fundsExchanges.some(({ id }) => id === exchange.id) ? FUND : exchange.ownerId;
    return {
      date: exchange.day,
      kind: exchange.isWithdrawal ? 'withdrawal' : 'exchange',
      ...(ownerId && { from: nameOf(ownerId), to: nameOf(ownerId) }),
      ...drawnBy(exchange, trip.homeCurrency),
      got: exchange.gotAmount,
      'got currency': exchange.gotCurrency,
    };
  }

  const rows = [...duesRows, ...handovers.map(handoverRow), ...exchanges.map(exchangeRow)]
    .sort((one, other) => one.date.localeCompare(other.date))
    .map((row) => ({ ...row, trip: trip.name, 'home currency': trip.homeCurrency }));
  return csvHeader(COLUMNS) + toCsvLines(rows.map((row) => COLUMNS.map((column) => row[column] ?? '')));
}
