import { describeExchangeRate } from '@/lib/domain/cash/wording';
import { formatDay } from '@/lib/domain/days';
import { isGift } from '@/lib/domain/settlement/handovers';
import { partyName } from '@/lib/domain/settlement/parties';
import type { Day } from '@/types/basics';
import type { Book } from '@/types/book';
import { FUND } from '@/types/people';
import { isForeign, moneyColumns, withCode } from './figures';
import { detail, remark, section, type Content } from './markup';
import { inTimeOrder } from './order';
import { table } from './table';

const DATE_COLUMN = { head: 'Date', width: 14, cell: ({ day }: { day: Day }) => formatDay(day) };

/** The paid lines of the plan apart from all other money handed over, each oldest first. */
export function bySettling({ handovers, settlement }: Book) {
  const inPlan = new Set(settlement.plan.map(({ handoverId }) => handoverId));
  const all = [...handovers].sort(inTimeOrder);
  return { settling: all.filter(({ id }) => inPlan.has(id)), others: all.filter(({ id }) => !inPlan.has(id)) };
}

/** What no other section shows in full. A cash journal has the fund's money, but not its rates. */
export function handoversSection(book: Book): Content {
  const { trip, people } = book;
  const rows = bySettling(book).others.filter((row) => isForeign(row) || (row.fromId !== FUND && row.toId !== FUND));
  if (rows.length === 0) return null;
  return section(
    'Money handed over',
    remark(
      !!book.settlement.fund &&
        'Between people, or in a foreign currency. The cash journals have all of the fund’s money.',
    ),
    table(rows, [
      DATE_COLUMN,
      {
        head: 'From',
        width: 24,
        cell: (row) => [isGift(row) ? 'Gift from outside' : partyName(row.fromId, people, trip), detail(row.note)],
      },
      { head: 'To', width: 16, cell: ({ toId }) => partyName(toId, people, trip) },
      ...moneyColumns({ home: trip.homeCurrency, showsRates: rows.some(isForeign) }),
    ]),
  );
}

export function exchangesSection({ trip, people, exchanges }: Book): Content {
  if (exchanges.length === 0) return null;
  return section(
    'Cash exchanged',
    table(exchanges, [
      DATE_COLUMN,
      people.length > 0 && {
        head: 'Whose',
        width: 24,
        cell: ({ ownerId }) => (ownerId ? partyName(ownerId, people, trip) : 'Not recorded'),
      },
      {
        head: 'Gave',
        width: 22,
        isFigure: true,
        cell: (row) => [
          row.gaveCurrency !== row.gotCurrency && withCode({ amount: row.gaveAmount, currency: row.gaveCurrency }),
          detail(row.isWithdrawal && 'from an account'),
        ],
      },
      {
        head: 'Got',
        width: 22,
        isFigure: true,
        cell: (row) => withCode({ amount: row.gotAmount, currency: row.gotCurrency }),
      },
      { head: 'Rate', width: 36, isFigure: true, cell: (row) => describeExchangeRate(row, trip.homeCurrency) },
    ]),
  );
}
