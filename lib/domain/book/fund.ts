import { describeExchangeRate, flowsIn } from '@/lib/domain/cash/wording';
import { formatDay } from '@/lib/domain/days';
import { figureIn } from '@/lib/domain/money/format';
import { fundRemarks, fundRows, type FundRow } from '@/lib/domain/settlement/fundRows';
import { isGift } from '@/lib/domain/settlement/handovers';
import { partyName } from '@/lib/domain/settlement/parties';
import { countOf } from '@/lib/domain/text';
import type { Book } from '@/types/book';
import type { CashFlow, Holding } from '@/types/cash';
import { isForeign, moneyColumns, withCode } from './figures';
import { detail, remark, section, subheading, type Content } from './markup';
import { table, type Column } from './table';

function byCurrencyTable(rows: Holding[]): Content {
  const column = (field: CashFlow | 'left', head: string): Column<Holding> => ({
    head,
    width: 20,
    isFigure: true,
    cell: (row) => figureIn(row.currency, row[field]),
  });
  return table(rows, [
    { head: 'By currency', width: 20, cell: ({ currency }) => currency },
    ...flowsIn(rows).map(([flow, name]) => column(flow, name)),
    column('left', 'Left'),
  ]);
}

export function fundSection({ trip, settlement: { fund, homeCurrency: home } }: Book): Content {
  if (!fund) return null;
  const column = (head: string, side: FundRow['side']): Column<FundRow> => ({
    head,
    width: 20,
    isFigure: true,
    cell: (row) => row.side === side && figureIn(home, row.amount),
    foot: figureIn(home, fund[side]),
  });
  return section(
    'The team fund',
    table(fundRows(fund, trip), [
      { head: `In ${home}`, width: 40, cell: ({ label }) => label, foot: 'Total' },
      column('In', 'moneyIn'),
      column('Out', 'moneyOut'),
      { head: 'Left', width: 20, isFigure: true, cell: () => null, foot: figureIn(home, fund.left) },
    ]),
    fundRemarks(fund).map((each) => remark(each)),
    remark(
      fund.unconvertedCount > 0 &&
        `Not in the ${home} figures: ${countOf(fund.unconvertedCount, 'entry', 'entries')} with no rate yet.`,
    ),
    fund.byCurrency.some(({ currency }) => currency !== home) && byCurrencyTable(fund.byCurrency),
  );
}

export function handoversSection({ trip, people, handovers, exchanges }: Book): Content {
  const home = trip.homeCurrency;
  const dateColumn = { head: 'Date', width: 14, cell: ({ day }: { day: string }) => formatDay(day) };
  const exchangeTable = table(exchanges, [
    dateColumn,
    people.length > 0 && {
      head: 'Whose',
      width: 18,
      cell: ({ ownerId }) => (ownerId ? partyName(ownerId, people) : 'Not recorded'),
    },
    {
      head: 'Gave',
      width: 26,
      isFigure: true,
      cell: (row) => [
        row.gaveCurrency !== row.gotCurrency && withCode({ amount: row.gaveAmount, currency: row.gaveCurrency }),
        detail(row.isWithdrawal && 'from an account'),
      ],
    },
    {
      head: 'Got',
      width: 26,
      isFigure: true,
      cell: (row) => withCode({ amount: row.gotAmount, currency: row.gotCurrency }),
    },
    { head: 'Rate', width: 34, isFigure: true, cell: (row) => describeExchangeRate(row, home) },
  ]);
  if (handovers.length === 0) return exchanges.length > 0 && section('Cash exchanged', exchangeTable);
  return section(
    'Money handed over',
    table(handovers, [
      dateColumn,
      {
        head: 'From',
        width: 24,
        cell: (row) => [isGift(row) ? 'Gift from outside' : partyName(row.fromId, people), detail(row.note)],
      },
      {
        head: 'To',
        width: 16,
        cell: ({ toId, settles }) => [partyName(toId, people), detail(settles && 'to settle up')],
      },
      ...moneyColumns({ home, showsRates: handovers.some(isForeign) }),
    ]),
    exchanges.length > 0 && [subheading('Cash exchanged'), exchangeTable],
  );
}
