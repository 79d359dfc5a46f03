import { formatDay } from '@/lib/domain/days';
import { sumOf } from '@/lib/domain/money/decimal';
import { figureIn, formatMoney } from '@/lib/domain/money/format';
import { formatExchangeRate } from '@/lib/domain/rates/formatRate';
import { partyName } from '@/lib/domain/settlement/parties';
import { negated, RATES_AND_ROUNDING } from '@/lib/domain/settlement/wording';
import { countOf } from '@/lib/domain/text';
import type { Decimal } from '@/types/basics';
import type { Book } from '@/types/book';
import type { FundCurrency } from '@/types/settlement';
import { isForeign, moneyColumns, withCode } from './figures';
import { detail, remark, section, subheading, type Content } from './markup';
import { table, type Column } from './table';

function byCurrencyTable(rows: FundCurrency[]): Content {
  const column = (head: string, field: Exclude<keyof FundCurrency, 'currency'>): Column<FundCurrency> => ({
    head,
    width: 20,
    isFigure: true,
    cell: (row) => figureIn(row.currency, row[field]),
  });
  return table(rows, [
    { head: 'By currency', width: 20, cell: ({ currency }) => currency },
    column('In', 'moneyIn'),
    rows.some(({ exchanged }) => exchanged !== '0') && column('Exchanged', 'exchanged'),
    column('Out', 'moneyOut'),
    column('Left', 'left'),
  ]);
}

export function fundSection({ trip: { homeCurrency: home }, settlement: { fund } }: Book): Content {
  if (!fund) return null;
  const figure = (amount?: Decimal) => amount && figureIn(home, amount);
  const hasDifference = fund.rateDifference !== '0';
  const lines = [
    { label: 'Contributions from the team', moneyIn: fund.contributions },
    { label: 'Gifts from outside', moneyIn: fund.gifts },
    { label: 'Expenses paid', moneyOut: sumOf([fund.spent, negated(fund.rateDifference)]) },
    ...(hasDifference ? [{ label: RATES_AND_ROUNDING, moneyOut: fund.rateDifference }] : []),
    { label: 'Paid back to people', moneyOut: fund.refunds },
  ];
  return section(
    'The team fund',
    table(lines, [
      { head: `In ${home}`, width: 40, cell: ({ label }) => label, foot: 'Total' },
      { head: 'In', width: 20, isFigure: true, cell: ({ moneyIn }) => figure(moneyIn), foot: figure(fund.moneyIn) },
      { head: 'Out', width: 20, isFigure: true, cell: ({ moneyOut }) => figure(moneyOut), foot: figure(fund.moneyOut) },
      { head: 'Left', width: 20, isFigure: true, cell: () => null, foot: figure(fund.left) },
    ]),
    remark(
      hasDifference &&
        `${RATES_AND_ROUNDING}: what the fund really spent, less the sum of its expenses, each converted by itself.`,
    ),
    remark(
      fund.giftsLeft !== '0' && `${formatMoney(fund.giftsLeft, home)} of the gifts is unspent and stays in the fund.`,
    ),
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
    {
      head: 'Gave',
      width: 26,
      isFigure: true,
      cell: (row) => withCode({ amount: row.gaveAmount, currency: row.gaveCurrency }),
    },
    {
      head: 'Got',
      width: 26,
      isFigure: true,
      cell: (row) => withCode({ amount: row.gotAmount, currency: row.gotCurrency }),
    },
    { head: 'Rate', width: 34, isFigure: true, cell: formatExchangeRate },
  ]);
  if (handovers.length === 0) return exchanges.length > 0 && section('Cash exchanged', exchangeTable);
  return section(
    'Money handed over',
    table(handovers, [
      dateColumn,
      { head: 'From', width: 24, cell: ({ fromId, note }) => [partyName(fromId, people), detail(note)] },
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
