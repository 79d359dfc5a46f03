import Big from 'big.js';
import { formatDay } from '@/lib/domain/days';
import { formatAmounts, formatMoney } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import type { CurrencyCode, Decimal } from '@/types/basics';
import { FUND, type Person } from '@/types/people';
import type { Payment, PersonAccount, Settlement, Statement, StatementLine } from '@/types/settlement';
import { describeEnds } from './handovers';
import { FUND_NAME, partyName } from './parties';

export type Standing = 'owes' | 'getsBack' | 'settled';

export const STANDING_WORDS: Record<Standing, string> = { owes: 'Owes', getsBack: 'Gets back', settled: 'Settled' };

export const standingOf = (balance: Decimal): Standing =>
  balance === '0' ? 'settled' : balance.startsWith('-') ? 'owes' : 'getsBack';

export const sizeOf = (amount: Decimal): Decimal => amount.replace('-', '');

export const negated = (amount: Decimal): Decimal => new Big(0).minus(amount).toFixed();

/** "Owes €15.00", "Gets back €15.00" or "Settled". */
export const describeBalance = (balance: Decimal, home: CurrencyCode): string =>
  balance === '0'
    ? STANDING_WORDS.settled
    : `${STANDING_WORDS[standingOf(balance)]} ${formatMoney(sizeOf(balance), home)}`;

export const peopleOf = ({ accounts }: Settlement): Person[] => accounts.map(({ person }) => person);

/** The terms that add up to a balance, without those that are zero. */
export function balanceTerms({ share, owed, paid, handedOver, received, covered }: PersonAccount) {
  return [
    { label: 'Paid for expenses', amount: paid },
    { label: 'Handed over', amount: handedOver },
    { label: 'Covered by gifts', amount: covered },
    { label: 'Received', amount: negated(received) },
    { label: owed === share ? 'Share of expenses' : 'Share of expenses with a payer', amount: negated(owed) },
  ].filter(({ amount }) => amount !== '0');
}

export const describePayment = ({ fromId, toId }: Payment, people: Person[]): string =>
  `${partyName(fromId, people)} pays ${toId === FUND ? `the ${FUND_NAME.toLowerCase()}` : partyName(toId, people)}`;

/** What the balances leave out, or null when they hold everything. */
export function describeUnsettled({ unsettled: { expenses, handovers }, homeCurrency }: Settlement): string | null {
  const converted =
    expenses.count > expenses.unconvertedCount ? [{ amount: expenses.converted, currency: homeCurrency }] : [];
  const parts = [
    expenses.count > 0 &&
      `${countOf(expenses.count, 'expense')} (${formatAmounts([...converted, ...expenses.unconverted], homeCurrency)})`,
    handovers.length > 0 && `money handed over without a rate (${formatAmounts(handovers, homeCurrency)})`,
  ].filter((part) => part !== false);
  return parts.length === 0 ? null : `The balances leave out ${parts.join(' and ')}.`;
}

/** "€30.00 among 2 · paid by Ana". */
export function describeLine(line: StatementLine, people: Person[], home: CurrencyCode): string {
  const amount = formatMoney(line.amount, line.currency, home);
  const sharers = ['for nobody yet', line.isShared ? 'alone' : 'for someone else'][line.sharerCount];
  const sharing = `${amount} ${sharers ?? `among ${line.sharerCount}`}`;
  const payer = line.payerId === FUND ? 'the fund' : line.payerId && partyName(line.payerId, people);
  return payer ? `${sharing} · paid by ${payer}` : sharing;
}

export const describePart = ({ isShared, part }: StatementLine, home: CurrencyCode): string =>
  !isShared ? 'No share' : part === null ? 'No rate yet' : formatMoney(part, home);

/** A person's expenses that are in none of their figures, for lack of a rate. */
export const unconvertedLines = (lines: StatementLine[]) => lines.filter(({ part }) => part === null);

const paragraphs = (blocks: (string | false | null)[][]) =>
  blocks
    .map((block) => block.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');

export function planText(tripName: string, settlement: Settlement): string {
  const { plan, homeCurrency: home } = settlement;
  const lines = plan.map(
    (line) =>
      `${describePayment(line, peopleOf(settlement))} ${formatMoney(line.amount, home)}${line.handoverId ? ' (paid)' : ''}`,
  );
  return paragraphs([
    [`${tripName}: settling up`],
    plan.length > 0 ? lines : ['No payments are needed.'],
    [describeUnsettled(settlement)],
  ]);
}

export function statementText(tripName: string, { settlement, account, lines, handovers }: Statement): string {
  const home = settlement.homeCurrency;
  const people = peopleOf(settlement);
  const waiting = unconvertedLines(lines).length;
  return paragraphs([
    [`${tripName}: statement for ${account.person.name}`],
    [`Share: ${formatMoney(account.share, home)}`, waiting > 0 && `+${waiting} unconverted, listed below`],
    settlement.hasBalances
      ? [
          ...balanceTerms(account).map(({ label, amount }) => `${label}: ${formatMoney(amount, home)}`),
          describeBalance(account.balance, home),
          describeUnsettled(settlement),
        ]
      : [],
    [
      handovers.length > 0 && 'Money handed over',
      ...handovers.map(
        (handover) =>
          `${formatDay(handover.day)}, ${describeEnds(handover, people)}: ${formatMoney(handover.amount, handover.currency, home)}`,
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
