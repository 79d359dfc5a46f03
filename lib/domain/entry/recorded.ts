import { describeExchange } from '@/lib/domain/cash/wording';
import { formatMoney } from '@/lib/domain/money/format';
import { describeEnds } from '@/lib/domain/settlement/handovers';
import { receiverName } from '@/lib/domain/settlement/parties';
import { countOf } from '@/lib/domain/text';
import type { CurrencyCode } from '@/types/basics';
import type { Destination, Recorded } from '@/types/entry';
import type { Expense } from '@/types/expense';
import type { HandoverInput, Person } from '@/types/people';
import type { ExchangeInput } from '@/types/rates';
import type { Trip } from '@/types/trip';

/** "Ben to Ana", or "4 people to the team fund". */
export function describeGiving(handovers: HandoverInput[], people: Person[], trip: Trip): string {
  const [first] = handovers;
  if (!first) return 'Money handed over';
  return handovers.length === 1
    ? describeEnds(first, people, trip)
    : `${handovers.length} people to ${receiverName(first.toId, people, trip)}`;
}

export const formatGiven = ([first, ...others]: HandoverInput[], home: CurrencyCode): string =>
  first ? formatMoney(first.amount, first.currency, home) + (others.length > 0 ? ' each' : '') : '';

/** "€15.00 · Lunch". */
export function describeRecorded(recorded: Recorded, people: Person[], trip: Trip): string {
  const home = trip.homeCurrency;
  if ('exchange' in recorded) return describeExchange(recorded.exchange, home);
  if ('handovers' in recorded)
    return `${formatGiven(recorded.handovers, home)} · ${describeGiving(recorded.handovers, people, trip)}`;
  const { amount, currency, item, kind } = recorded.expense;
  return `${formatMoney(amount, currency, home)} · ${kind === 'refund' ? 'Refund: ' : ''}${item}`;
}

/** The words by which a sentence may point at it. */
export function nameOfRecorded(recorded: Recorded): string {
  if ('exchange' in recorded) return recorded.exchange.isWithdrawal ? 'cash ATM withdrawal' : 'money currency exchange';
  return 'handovers' in recorded ? 'repayment loan dues contribution handover' : recorded.expense.item;
}

export function screenOf(recorded: Recorded): Destination {
  if ('expense' in recorded) return { screen: 'Expense', expenseId: recorded.id };
  return { screen: 'exchange' in recorded ? 'Cash' : 'Handovers' };
}

/** The question before an expense or a refund is deleted. */
export function describeExpenseDeletion({ kind, item, amount, currency, homeCurrency }: Expense, refundCount: number) {
  const staying = refundCount > 0 ? ` Its ${countOf(refundCount, 'refund')} will stay, and still count.` : '';
  return {
    title: `Delete this ${kind}?`,
    message: `${item}, ${formatMoney(amount, currency, homeCurrency)}, and its photos will be gone for good.${staying}`,
  };
}

/** `repricing` is what becomes of the cash expenses, if anything. */
export function describeExchangeDeletion(exchange: ExchangeInput, home: CurrencyCode, repricing: string | null) {
  const effects = [
    `${describeExchange(exchange, home)} comes off the cash left.`,
    repricing ?? 'No expense changes its figure.',
    exchange.isWithdrawal && 'A fee stays among the expenses.',
  ];
  return {
    title: `Delete this ${exchange.isWithdrawal ? 'withdrawal' : 'exchange'}?`,
    message: effects.filter(Boolean).join(' '),
  };
}

export const describeHandoverDeletion = (handovers: HandoverInput[], people: Person[], trip: Trip) => ({
  title: 'Delete this record?',
  message: `${describeGiving(handovers, people, trip)}, ${formatGiven(handovers, trip.homeCurrency)}. The balances will no longer count it.`,
});
