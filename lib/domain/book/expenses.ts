import Big from 'big.js';
import { formatDay } from '@/lib/domain/days';
import { figureIn, formatNumber } from '@/lib/domain/money/format';
import { isRefund } from '@/lib/domain/refunds';
import { partyName } from '@/lib/domain/settlement/parties';
import { sharersInFull, sharersOf } from '@/lib/domain/sharing/describe';
import type { Day, Id } from '@/types/basics';
import type { Book, BookEntry } from '@/types/book';
import type { Person } from '@/types/people';
import { isForeign, moneyColumns, totalCell } from './figures';
import { detail, markup, remark, section, type Content } from './markup';
import { table } from './table';

function sharersCell({ shares, splitMode, currency }: BookEntry, people: Person[]): Content {
  const parts = (splitMode === 'equal' ? [] : sharersOf(shares, people)).flatMap(({ id, name }) => {
    const part = shares[id] ?? '1';
    if (splitMode === 'amounts') return `${name} ${figureIn(currency, part)}`;
    return part === '1' ? [] : `${name} ×${formatNumber(part)}`;
  });
  return [sharersInFull(shares, people), detail(parts.join(', '))];
}

// A table a day: iOS does not repeat a table's head on a new page, and this way one is never far off.
export function expensesSection(book: Book): Content {
  const { trip, people, entries, dayTotals, settlement } = book;
  if (entries.length === 0) return section('Expenses', remark('No expenses have been recorded.'));
  const days = new Map<Day, BookEntry[]>(Object.keys(dayTotals).map((day) => [day, []]));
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
      { head: 'No.', width: 6, cell: ({ number }) => number },
      { head: formatDay(day), width: 23, cell: itemCell, foot: rows.length > 1 && 'Day’s total' },
      settlement.hasBalances && {
        head: 'Paid by',
        width: 12,
        cell: ({ payerId, kind }) => (payerId ? [kind === 'refund' && 'Back to ', partyName(payerId, people)] : '–'),
      },
      { head: 'Shared by', width: 17, cell: (entry) => sharersCell(entry, people) },
      ...moneyColumns({ ...money, total: rows.length > 1 ? dayTotals[day] : undefined }),
    ]);
  return section(
    'Expenses',
    remark(
      money.showsRates &&
        'A rate with a date is Frankfurter’s reference rate for that day; the others are the treasurer’s own. ' +
          'Rates are printed rounded, and used in full.',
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
