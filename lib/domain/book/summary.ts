import { currencyOf } from '@/lib/constants/currencies';
import { formatDay, formatDayRange } from '@/lib/domain/days';
import { isRefund } from '@/lib/domain/expenses/refunds';
import { sumOf } from '@/lib/domain/money/decimal';
import { formatMoney } from '@/lib/domain/money/format';
import { currentPeople } from '@/lib/domain/presence';
import { describeOutdatedDues } from '@/lib/domain/settlement/duesWording';
import { describeOverdrawn } from '@/lib/domain/settlement/fundCash';
import { sizeOf } from '@/lib/domain/settlement/wording';
import { countOf } from '@/lib/domain/text';
import type { Day } from '@/types/basics';
import type { Book } from '@/types/book';
import type { Settlement } from '@/types/settlement';
import { budgetInBrief } from './budget';
import { withCode } from './figures';
import { fundInBrief } from './fund';
import { detail, markup, type Content } from './markup';
import { remarksInBrief } from './remarks';

export const titleBlock = ({ trip }: Book, today: Day): Content => markup`<header>
  <p class="kind">Settlement book${trip.fundName && ` · ${trip.fundName}`}</p>
  ${trip.organisation && markup`<p class="sender">${trip.organisation}</p>`}
  <h1>${trip.name}</h1>
  <p>${formatDayRange(trip.startDate, trip.endDate)} · Kept in ${trip.homeCurrency}
    (${currencyOf(trip.homeCurrency).name}) · Prepared ${formatDay(today)}</p>
</header>`;

function openPoints({ trip, settlement }: Book): string[] {
  const { total, unassigned, unsettled, hasBalances } = settlement;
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
    describeOutdatedDues(settlement),
    describeOverdrawn(settlement),
  ].filter((point) => typeof point === 'string');
}

const fact = (label: string, value: string, note?: string | false): Content =>
  markup`<div><dt>${label}</dt><dd>${value}${detail(note)}</dd></div>`;

/** The figure that the reader looks for first. */
function outcome({ fund, plan, homeCurrency: home }: Settlement): Content {
  if (fund && fund.toSender !== '0') {
    return fact(fund.toSender.startsWith('-') ? 'Shortfall' : 'To return', formatMoney(sizeOf(fund.toSender), home));
  }
  if (fund && fund.returned !== '0') return fact('Returned', formatMoney(fund.returned, home));
  const open = plan.filter(({ handoverId }) => handoverId === null).map(({ amount }) => amount);
  return !fund && open.length > 0 && fact('Still owed', formatMoney(sumOf(open), home));
}

// On the first page, under the figures that are signed for: at the end they could fall on a page of their own.
function signatures({ trip, people }: Book): Content {
  const treasurer = people.find(({ id }) => id === trip.mePersonId)?.name;
  const line = (role: string) => markup`<p><span>${role}</span><span>Date</span></p>`;
  return markup`<div class="signatures">${line(`Prepared by ${treasurer ?? ''}`)}${line(trip.organisation ? 'Approved for the committee' : 'Checked by')}</div>`;
}

export function summarySection(book: Book): Content {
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
    outcome(settlement),
    fact('Expenses', expenses.length.toLocaleString(), `${receipted.toLocaleString()} with a receipt`),
    fact(
      'People',
      String(currentPeople(people).length),
      openPayments > 0 && `${countOf(openPayments, 'payment')} to make`,
    ),
  ];
  const parts = [
    markup`<dl>${facts}</dl>`,
    fundInBrief(settlement),
    budgetInBrief(book),
    points.length > 0 &&
      markup`<div class="open"><b>Still open</b><ul>${points.map((point) => markup`<li>${point}</li>`)}</ul></div>`,
    remarksInBrief(trip.remarks),
    signatures(book),
  ];
  return markup`<section aria-label="Summary" class="summary${!!(fund ?? trip.organisation) && ' own-page'}">${parts}</section>`;
}
