import { sumOf } from '@/lib/domain/money/decimal';
import { figureIn, formatMoney } from '@/lib/domain/money/format';
import { nameSome, unpaidAccounts } from '@/lib/domain/settlement/duesWording';
import { closingOf, fundRemarks, fundRows, type FundRow } from '@/lib/domain/settlement/fundRows';
import { negated } from '@/lib/domain/settlement/wording';
import type { CurrencyCode, Decimal } from '@/types/basics';
import type { FundAccount, Settlement } from '@/types/settlement';
import { withCode } from './figures';
import { markup, remark, type Content } from './markup';
import { table } from './table';

type Line = { label: string; amount: Decimal };

const account = (head: string, rows: Line[], end: Line, home: CurrencyCode) =>
  table(rows, [
    { head, width: 70, cell: ({ label }) => label, foot: end.label },
    {
      head: home,
      width: 30,
      isFigure: true,
      cell: ({ amount }) => figureIn(home, amount),
      foot: figureIn(home, end.amount),
    },
  ]);

const sideBySide = (left: Content, right: Content) =>
  markup`<div class="pair"><div>${left}</div><div>${right}</div></div>`;

function notes(settlement: Settlement, fund: FundAccount): (string | false)[] {
  const { accounts, total, homeCurrency: home } = settlement;
  const format = (amounts: Decimal[]) => formatMoney(sumOf(amounts), home);
  const unpaid = unpaidAccounts(settlement);
  const byOthers = sumOf([total.converted, negated(fund.spent), fund.rateDifference]);
  const held = fund.byCurrency.filter(({ left }) => left !== '0');
  return [
    accounts.some(({ dues }) => dues !== '0') &&
      `Dues come to ${format(accounts.map(({ dues }) => dues))}. ` +
        (unpaid.length === 0
          ? 'Nobody owes any.'
          : `${format(unpaid.map(({ duesUnpaid }) => duesUnpaid))} is unpaid, by ${nameSome(unpaid.map(({ person }) => person.name))}.`),
    byOthers !== '0' && `${format([byOthers])} of the total spent was not paid from the fund.`,
    held.some(({ currency }) => currency !== home) &&
      `The fund holds ${held.map(({ left, currency }) => withCode({ amount: left, currency })).join(' and ')}.`,
    ...fundRemarks(fund),
  ];
}

/** For the first page: money in, money out, and what is returned or owed. */
export function fundInBrief(settlement: Settlement): Content {
  const { fund, homeCurrency: home } = settlement;
  if (!fund) return null;
  const closing = closingOf(settlement);
  const side = (head: string, name: FundRow['side']) =>
    account(
      head,
      fundRows(fund, settlement).filter((row) => row.side === name),
      { label: 'Total', amount: fund[name] },
      home,
    );
  return [
    sideBySide(side('Money in', 'moneyIn'), side('Money out', 'moneyOut')),
    sideBySide(
      closing && account('Returned or owed', closing.rows, closing.end, home),
      notes(settlement, fund).map((note) => remark(note)),
    ),
  ];
}
