import { formatDay } from '@/lib/domain/days';
import { formatMoney } from '@/lib/domain/money/format';
import type { Settlement, Statement } from '@/types/settlement';
import { describeCashToChange, describeOverdrawn } from './fundCash';
import { describeEnds } from './handovers';
import { openFirst } from './plan';
import {
  balanceTerms,
  describeBalance,
  describeHeldBack,
  describeLine,
  describePart,
  describePayment,
  describeSendersLine,
  describeUnconverted,
  describeUnsettled,
  peopleOf,
} from './wording';

const paragraphs = (blocks: (string | false | null)[][]) =>
  blocks
    .map((block) => block.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');

export function planText(tripName: string, settlement: Settlement): string {
  const { plan, homeCurrency: home } = settlement;
  const lines = openFirst(plan).map(
    (line) =>
      `${describePayment(line, peopleOf(settlement), settlement)} ${formatMoney(line.amount, home)}${line.handoverId ? ' (paid)' : ''}`,
  );
  return paragraphs([
    [`${tripName}: settling up`],
    [describeCashToChange(settlement)],
    plan.length > 0 ? lines : ['No payments are needed.'],
    [
      describeOverdrawn(settlement),
      describeUnsettled(settlement),
      describeHeldBack(settlement),
      describeSendersLine(settlement),
    ],
  ]);
}

export function statementText(tripName: string, statement: Statement): string {
  const { settlement, account, lines, handovers } = statement;
  const home = settlement.homeCurrency;
  const people = peopleOf(settlement);
  return paragraphs([
    [`${tripName}: statement for ${account.person.name}`],
    [`Share: ${formatMoney(account.share, home)}`, describeUnconverted(statement)],
    settlement.hasBalances
      ? [
          ...balanceTerms(statement).map(({ label, amount }) => `${label}: ${formatMoney(amount, home)}`),
          describeBalance(account.balance, home),
          describeUnsettled(settlement),
        ]
      : [],
    [
      handovers.length > 0 && 'Money handed over',
      ...handovers.map(
        (handover) =>
          `${formatDay(handover.day)}, ${describeEnds(handover, people, settlement)}: ${formatMoney(handover.amount, handover.currency, home)}`,
      ),
    ],
    [
      lines.length > 0 && 'Expenses',
      ...lines.map(
        (line) =>
          `${formatDay(line.day)}, ${line.item}: ${describePart(line, home)} (${describeLine(line, people, home)})`,
      ),
    ],
  ]);
}
