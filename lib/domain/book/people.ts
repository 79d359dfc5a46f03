import { formatDay } from '@/lib/domain/days';
import { sumOf } from '@/lib/domain/money/decimal';
import { figureIn, formatMoney } from '@/lib/domain/money/format';
import { duesBadge } from '@/lib/domain/settlement/duesWording';
import { describeCashToChange, describeOverdrawn } from '@/lib/domain/settlement/fundCash';
import { partyName } from '@/lib/domain/settlement/parties';
import { openFirst } from '@/lib/domain/settlement/plan';
import { describeHeldBack } from '@/lib/domain/settlement/wording';
import { countOf } from '@/lib/domain/text';
import type { Id } from '@/types/basics';
import type { Book } from '@/types/book';
import type { Person } from '@/types/people';
import type { PersonAccount } from '@/types/settlement';
import { detail, remark, section, type Content } from './markup';
import { table, type Column } from './table';

type Figure = Exclude<keyof PersonAccount, 'person'>;

type Row = Partial<Record<Figure, string>> & { name: Content };

const stay = ({ joinedOn, leftOn, isRemoved }: Person) =>
  isRemoved
    ? 'removed from the trip'
    : [joinedOn && `from ${formatDay(joinedOn)}`, leftOn && `until ${formatDay(leftOn)}`].filter(Boolean).join(' ');

export function peopleSection({ settlement }: Book): Content {
  const { accounts, unassigned, hasBalances, homeCurrency: home, total, unsettled, fund } = settlement;
  const byDues = hasBalances && settlement.settlesBy === 'dues';
  const rows: Row[] = accounts.map((account) => ({
    ...account,
    name: [account.person.name, detail(stay(account.person)), detail(duesBadge(account))],
  }));
  if (unassigned.count > 0) rows.push({ name: 'Unassigned', share: unassigned.amount });
  const column = (head: string, field: Figure): Column<Row> => ({
    head,
    width: 13,
    isFigure: true,
    cell: (row) => row[field] && figureIn(home, row[field]),
    foot: figureIn(home, sumOf(rows.map((row) => row[field] ?? '0'))),
  });
  const isUsed = (field: Figure) => accounts.some((account) => account[field] !== '0');
  const isOwedApart = hasBalances && !byDues && accounts.some(({ share, owed }) => share !== owed);
  const adjustments = [
    unsettled.lacking.noPayer > 0 && 'leaves out the expenses that have no payer',
    fund && fund.rateDifference !== '0' && 'takes in their part of the fund’s rates and rounding',
  ].filter(Boolean);
  const credits = (
    [
      ['Paid', 'paid'],
      ['Handed over', 'handedOver'],
      ['From gifts', 'covered'],
    ] as const
  ).filter(([, field]) => field === 'paid' || isUsed(field));
  const formula = [
    credits.map(([head]) => head).join(' + '),
    isUsed('received') && 'Received',
    isUsed('heldBack') && 'Held back',
    ...(byDues ? ['Dues', isUsed('owed') && 'Personal'] : [isOwedApart ? 'Share to settle' : 'Share']),
  ];
  return section(
    'Each person',
    table(rows, [
      { head: `In ${home}`, width: 17, cell: ({ name }) => name, foot: 'Total' },
      column('Share', 'share'),
      isOwedApart && column('Share to settle', 'owed'),
      byDues && column('Dues', 'dues'),
      byDues && isUsed('owed') && column('Personal', 'owed'),
      ...(hasBalances ? credits.map(([head, field]) => column(head, field)) : []),
      isUsed('received') && column('Received', 'received'),
      isUsed('heldBack') && column('Held back', 'heldBack'),
      hasBalances && column('Balance', 'balance'),
    ]),
    remark(
      hasBalances &&
        `Balance = ${formula.filter(Boolean).join(' − ').toLowerCase()}. Above zero the person gets money back; below zero they owe it.`,
    ),
    remark(byDues && 'The trip settles by dues, so the fund bears each share, except for what is personal.'),
    remark(isOwedApart && `The share to settle ${adjustments.join(', and ') || 'differs by rounding'}.`),
    remark(
      `Shares are added up exactly and rounded once, so that together they make ${formatMoney(total.converted, home)}.`,
    ),
  );
}

export function planSection({ trip, people, handovers, settlement }: Book): Content {
  const { plan, unsettled, hasBalances, fund, homeCurrency: home } = settlement;
  if (!hasBalances) return null;
  const statuses = new Map<Id | null, string>(handovers.map(({ id, day }) => [id, `Paid ${formatDay(day)}`]));
  const { count, converted, unconvertedCount } = unsettled.expenses;
  const worth = formatMoney(converted, home) + (unconvertedCount > 0 ? `, +${unconvertedCount} unconverted` : '');
  return section(
    'Settling up',
    remark(describeCashToChange(settlement)),
    plan.length === 0
      ? remark('No payments are due.')
      : table(openFirst(plan), [
          { head: 'From', width: 32, cell: ({ fromId }) => partyName(fromId, people, trip) },
          { head: 'To', width: 32, cell: ({ toId }) => partyName(toId, people, trip) },
          { head: home, width: 20, isFigure: true, cell: ({ amount }) => figureIn(home, amount) },
          { head: 'Status', width: 20, isFigure: true, cell: ({ handoverId }) => statuses.get(handoverId) ?? 'To pay' },
        ]),
    remark(count > 0 && `This leaves out ${countOf(count, 'expense')} with no payer, sharers or rate (${worth}).`),
    remark(describeHeldBack(settlement)),
    remark(describeOverdrawn(settlement)),
    remark(
      !!fund?.unconvertedCount && 'Whatever the fund paid without a rate, it will lack when it makes these payments.',
    ),
  );
}
