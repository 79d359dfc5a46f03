import { currencyOf } from '@/lib/constants/currencies';
import { formatDay, formatDayRange } from '@/lib/domain/days';
import { formatMoney } from '@/lib/domain/money/format';
import { currentPeople } from '@/lib/domain/presence';
import { isRefund } from '@/lib/domain/refunds';
import { countOf } from '@/lib/domain/text';
import type { Day } from '@/types/basics';
import type { Book } from '@/types/book';
import { withCode } from './figures';
import { detail, markup, section, type Content, type Markup } from './markup';

export const titleBlock = ({ trip }: Book, today: Day): Markup => markup`<header>
  <p class="kind">Settlement book</p>
  <h1>${trip.name}</h1>
  <p>${formatDayRange(trip.startDate, trip.endDate)} · Kept in ${trip.homeCurrency}
    (${currencyOf(trip.homeCurrency).name}) · Prepared ${formatDay(today)}</p>
</header>`;

function openPoints({ trip, settlement: { total, unassigned, unsettled, hasBalances } }: Book): string[] {
  const { noPayer } = unsettled.lacking;
  return [
    total.unconvertedCount > 0 &&
      `No rate yet for ${countOf(total.unconvertedCount, 'expense')}, left out of every ${trip.homeCurrency} ` +
        `figure: ${total.unconverted.map(withCode).join(', ')}.`,
    unsettled.handovers.length > 0 &&
      `No rate yet for money handed over, left out of the balances: ${unsettled.handovers.map(withCode).join(', ')}.`,
    unassigned.count > 0 &&
      `Nobody shares ${countOf(unassigned.count, 'expense')}, shown as Unassigned: ` +
        `${formatMoney(unassigned.amount, trip.homeCurrency)}.`,
    hasBalances && noPayer > 0 && `No payer is named for ${countOf(noPayer, 'expense')}, left out of the balances.`,
  ].filter((point) => point !== false);
}

const fact = (label: string, value: string, note?: string | false): Content =>
  markup`<div><dt>${label}</dt><dd>${value}${detail(note)}</dd></div>`;

// On the first page, under the figures that are signed for: at the end they could fall on a page of their own.
function signatures({ trip, people }: Book): Content {
  const treasurer = people.find(({ id }) => id === trip.mePersonId)?.name;
  const line = (role: string) => markup`<p><span>${role}</span><span>Date</span></p>`;
  return markup`<div class="signatures">${line(`Prepared by ${treasurer ?? ''}`)}${line('Checked by')}</div>`;
}

export function summarySection(book: Book): Markup {
  const { trip, people, entries, settlement } = book;
  const { total, fund, plan } = settlement;
  const expenses = entries.filter((entry) => !isRefund(entry));
  const refunds = entries.length - expenses.length;
  const receipted = expenses.filter(({ photos }) => photos.length > 0).length;
  const openPayments = plan.filter(({ handoverId }) => handoverId === null).length;
  const points = openPoints(book);
  const facts = [
    fact(
      'Total spent',
      formatMoney(total.converted, trip.homeCurrency),
      [
        refunds > 0 && `after ${countOf(refunds, 'refund')}`,
        total.unconvertedCount > 0 && `+${total.unconvertedCount} unconverted`,
      ]
        .filter(Boolean)
        .join(', '),
    ),
    fund && fact('Left in the fund', formatMoney(fund.left, trip.homeCurrency)),
    fact('Expenses', expenses.length.toLocaleString(), `${receipted.toLocaleString()} with a receipt`),
    fact(
      'People',
      String(currentPeople(people).length),
      openPayments > 0 && `${countOf(openPayments, 'payment')} to make`,
    ),
  ];
  return section(
    'Summary',
    markup`<dl>${facts}</dl>`,
    points.length > 0 &&
      markup`<div class="open"><b>Still open</b><ul>${points.map((point) => markup`<li>${point}</li>`)}</ul></div>`,
    signatures(book),
  );
}
