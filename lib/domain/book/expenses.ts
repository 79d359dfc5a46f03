import Big from 'big.js';
import { formatDay } from '@/lib/domain/days';
import { isRefund } from '@/lib/domain/expenses/refunds';
import { figureIn, formatNumber } from '@/lib/domain/money/format';
import { isBorneBySharers } from '@/lib/domain/settlement/dues';
import { partyName } from '@/lib/domain/settlement/parties';
import { sharersInFull, sharersOf } from '@/lib/domain/sharing/describe';
import type { Day, Id } from '@/types/basics';
import type { Book, BookEntry } from '@/types/book';
import type { Person } from '@/types/people';
import { isForeign, moneyColumns, numberColumn, totalCell } from './figures';
import { detail, markup, remark, section, type Content } from './markup';
import { table } from './table';

const MOST_PARTS = 12;

function sharersCell({ shares, splitMode, currency }: BookEntry, people: Person[]): Content {
  const uneven = (splitMode === 'equal' ? [] : sharersOf(shares, people)).filter(
    ({ id }) => splitMode === 'amounts' || shares[id] !== '1',
  );
  const partOf = ({ id, name }: Person, part = shares[id] ?? '1') =>
    splitMode === 'amounts' ? `${name} ${figureIn(currency, part)}` : `${name} ×${formatNumber(part)}`;
  const parts = uneven.length > MOST_PARTS ? 'Unevenly' : uneven.map((person) => partOf(person)).join(', ');
  return [sharersInFull(shares, people), detail(parts)];
}

// A table a day: iOS does not repeat a table's head on a new page, and this way one is never far off.
export function expensesSection(book: Book): Content {
  const { trip, people, entries, dayTotals, settlement } = book;
  if (entries.length === 0) return section('Expenses', remark('No expenses have been recorded.'));
  const days = new Map<Day, BookEntry[]>(
    Object.keys(dayTotals)
      .sort()
      .map((day) => [day, []]),
  );
  for (const entry of entries) days.get(entry.day)?.push(entry);
  const nameIn = (list: { id: Id; name: string }[], wanted: Id) => list.find(({ id }) => id === wanted)?.name;
  const money = { home: trip.homeCurrency, showsRates: entries.some(isForeign) };
  const itemCell = ({ item, kind, refundsNumber, categoryId, paymentMethodId, placeName, note }: BookEntry) => [
    item,
    detail(kind === 'refund' && (refundsNumber ? `Refund of no. ${refundsNumber}` : 'Refund')),
    detail(
      [nameIn(book.categories, categoryId), nameIn(book.paymentMethods, paymentMethodId), placeName]
        .filter(Boolean)
        .join(' · '),
    ),
    detail(note),
  ];
  const dayTable = ([day, rows]: [Day, BookEntry[]]) =>
    table(rows, [
      numberColumn(entries.length),
      { head: formatDay(day), width: 23, cell: itemCell, foot: rows.length > 1 && 'Day’s total' },
      settlement.hasBalances && {
        head: 'Paid by',
        width: 12,
        cell: ({ payerId, kind }) =>
          payerId ? [kind === 'refund' && 'Back to ', partyName(payerId, people, trip)] : '–',
      },
      {
        head: 'Shared by',
        width: 17,
        cell: (entry) => [
          sharersCell(entry, people),
          detail(trip.settlesBy === 'dues' && isBorneBySharers(entry) && 'Personal'),
        ],
      },
      ...moneyColumns({ ...money, total: rows.length > 1 ? dayTotals[day] : undefined }),
    ]);
  return section(
    'Expenses',
    remark(
      money.showsRates &&
        'A rate with a date is Frankfurter’s reference rate for that day; the others are the treasurer’s own. ' +
          'Rates are printed rounded, and used in full.',
    ),
    remark(
      people.length > MOST_PARTS && 'Where the sharers or their parts are too many to print, the CSV export has them.',
    ),
    [...days].map(dayTable),
    markup`<p class="grand"><span>All expenses${entries.some(isRefund) && ' less refunds'}, in ${trip.homeCurrency}</span>
      <span class="figure">${totalCell(settlement.total, trip.homeCurrency)}</span></p>`,
  );
}

export function categoriesSection({ trip, entries, categories, categoryTotals, settlement }: Book): Content {
  const all = settlement.total;
  const rows = categories
    .flatMap(({ id, name }) => (categoryTotals[id] ? [{ name, ...categoryTotals[id] }] : []))
    .sort((first, second) => new Big(second.converted).cmp(first.converted));
  // A category with more refunded than spent is no part of anything.
  const hasParts = all.converted !== '0' && rows.every(({ converted }) => !converted.startsWith('-'));
  const percentOf = (amount: string) => new Big(amount).times(100).div(all.converted).toFixed(1);
  return (
    rows.length > 0 &&
    section(
      'Totals by category',
      table(rows, [
        { head: 'Category', width: 28, cell: ({ name }) => name, foot: 'Total' },
        hasParts && {
          head: 'Part of the total',
          width: 40,
          cell: ({ converted }) =>
            markup`<span class="part">${formatNumber(percentOf(converted), 1)}%</span><span class="track"><i style="width:${percentOf(converted)}%"></i></span>`,
        },
        {
          head: entries.some(isRefund) ? 'Entries' : 'Expenses',
          width: 14,
          isFigure: true,
          cell: ({ count }) => count,
          foot: all.count,
        },
        {
          head: trip.homeCurrency,
          width: 18,
          isFigure: true,
          cell: (total) => totalCell(total, trip.homeCurrency),
          foot: totalCell(all, trip.homeCurrency),
        },
      ]),
    )
  );
}
