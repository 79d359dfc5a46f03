import Big from 'big.js';
import { sumOf } from '@/lib/domain/money/decimal';
import { formatAmounts, formatMoney, formatUnconverted } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import type { CurrencyCode, Decimal } from '@/types/basics';
import { FUND, type Person } from '@/types/people';
import type { Payment, PersonAccount, Settlement, Statement, StatementLine } from '@/types/settlement';
import { overdrawnBy } from './fundCash';
import { partyName, receiverName } from './parties';

export const RATES_AND_ROUNDING = 'Rates and rounding';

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
export function balanceTerms({ account, lines }: Statement) {
  const { share, owed, paid, handedOver, received, covered, heldBack } = account;
  const lacksPayer = lines.some(({ payerId, part }) => payerId === null && part !== null);
  const difference = lacksPayer ? 'Left out: no payer yet' : RATES_AND_ROUNDING;
  return [
    { label: 'Paid for expenses', amount: paid },
    { label: 'Handed over', amount: handedOver },
    { label: 'Covered by gifts', amount: covered },
    { label: 'Received', amount: negated(received) },
    { label: 'Share of expenses', amount: negated(share) },
    { label: 'Held back: Unassigned, paid by the fund', amount: negated(heldBack) },
    { label: difference, amount: sumOf([share, negated(owed)]) },
  ].filter(({ amount }) => amount !== '0');
}

export const describePayment = ({ fromId, toId }: Payment, people: Person[]): string =>
  `${partyName(fromId, people)} pays ${receiverName(toId, people)}`;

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
  const sharing = `${amount} ${sharers ?? `${line.isEven ? '' : 'unevenly '}among ${line.sharerCount}`}`;
  const payer = line.payerId === FUND ? 'the fund' : line.payerId && partyName(line.payerId, people);
  if (line.kind === 'refund') return `${sharing} · refunded${payer ? ` to ${payer}` : ''}`;
  return payer ? `${sharing} · paid by ${payer}` : sharing;
}

export const describePart = ({ isShared, part }: StatementLine, home: CurrencyCode): string =>
  !isShared ? 'No share' : part === null ? 'No rate yet' : formatMoney(part, home);

/** The expenses that a person shares but that are in none of their figures, for lack of a rate. */
export function describeUnconverted({ lines, settlement }: Statement): string | null {
  const waiting = lines.filter(({ isShared, part }) => isShared && part === null);
  const unconverted = [...new Set(waiting.map(({ currency }) => currency))].map((currency) => ({
    currency,
    amount: sumOf(waiting.filter((line) => line.currency === currency).map(({ amount }) => amount)),
  }));
  const note = formatUnconverted({ unconvertedCount: waiting.length, unconverted }, settlement.homeCurrency);
  return note && `${note}. Their part of that is not counted yet.`;
}

/** "Paid €30.00", then "Handed over €300.00" and "Received €12.00", each on a line and only if there is any. */
export function describeOutlay({ paid, handedOver, received, heldBack }: PersonAccount, home: CurrencyCode): string {
  const lines = Object.entries({ Paid: paid, 'Handed over': handedOver, Received: received, 'Held back': heldBack })
    .filter(([, amount]) => amount !== '0')
    .map(([label, amount]) => `${label} ${formatMoney(amount, home)}`);
  return lines.join('\n') || `Paid ${formatMoney('0', home)}`;
}

export function describeProgress(settlement: Settlement): string {
  const { plan, hasBalances, unsettled, homeCurrency } = settlement;
  const open = plan.filter(({ handoverId }) => handoverId === null).length;
  if (open > 0) return `${countOf(open, 'payment')} to make`;
  const short = overdrawnBy(settlement);
  if (short.length > 0) return `The fund is ${formatAmounts(short, homeCurrency)} short`;
  if (!hasBalances) return 'Who pays whom';
  return unsettled.expenses.count + unsettled.handovers.length > 0 ? 'Settled so far' : 'All settled';
}

export const describeGiftsLeft = ({ fund, homeCurrency }: Settlement): string | null =>
  fund && fund.giftsLeft !== '0'
    ? `${formatMoney(fund.giftsLeft, homeCurrency)} of the gifts is unused. It stays in the fund and is not shared out.`
    : null;

export function describeHeldBack({ accounts, homeCurrency }: Settlement): string | null {
  const held = sumOf(accounts.map(({ heldBack }) => heldBack));
  if (held === '0') return null;
  return `${formatMoney(held, homeCurrency)} is held back from what people get, because the fund has spent it on expenses that nobody shares yet.`;
}
