import Big from 'big.js';
import { isAsked } from '@/lib/domain/parse/reading';
import { foldText } from '@/lib/domain/text';
import type { Id } from '@/types/basics';
import type { Entry } from '@/types/entry';
import type { Expense, ExpenseKind } from '@/types/expense';
import type { AskedField, ParseResult } from '@/types/parse';
import { alsoAsking, withAnswers } from './answers';

const MOST_MATCHES = 3;
const SHORTEST_WORD = 3;

/** The questions that a refund's expense answers. */
const ANSWERED: AskedField[] = ['category', 'payment'];

const wordsOf = (text: string) =>
  foldText(text)
    .split(/[\s,.]+/)
    .filter((word) => word.length >= SHORTEST_WORD)
    .map((word) => word.replace(/s$/, ''));

const refundedBy = ({ amount }: ParseResult) => new Big(amount.value ?? amount.options[0] ?? 0).abs();

/** The expenses that a refund is likeliest for: those that it names, or else the latest that are large enough. */
export function refundMatches(heard: ParseResult, newestFirst: Expense[]): Expense[] {
  const { item, currency } = heard;
  const named = new Set(wordsOf(item ?? ''));
  const byName = newestFirst
    .map((expense) => ({ expense, shared: wordsOf(expense.item).filter((word) => named.has(word)).length }))
    .filter(({ shared }) => shared > 0)
    .sort((a, b) => b.shared - a.shared)
    .map(({ expense }) => expense);
  const refunded = refundedBy(heard);
  const byAmount = newestFirst.filter((expense) => expense.currency === currency.value && refunded.lte(expense.amount));
  return (byName.length > 0 ? byName : byAmount).slice(0, MOST_MATCHES);
}

/** Why a sentence about money coming in cannot be saved yet, or null. */
export const meaningProblem = ({ heard, answers }: Entry): string | null =>
  heard.isRefund && !answers.meaning ? 'Choose what this money is for.' : null;

/**
 * Makes it a refund of `expense`, with its category and payment. Where the sentence gave another payment or
 * currency, both are put to the user.
 */
export function asRefundOf(entry: Entry, expense: Expense, usualMethodId: Id | null): Entry {
  const { heard } = entry;
  const heardMethodId = isAsked(heard.payment) ? null : heard.payment.value;
  const isMethodSaid = heardMethodId !== null && heardMethodId !== usualMethodId;
  const currency = { ...heard.currency, options: [...new Set([...heard.currency.options, expense.currency])] };
  const linked = withAnswers(
    { ...entry, heard: { ...heard, currency }, asked: entry.asked.filter((field) => !ANSWERED.includes(field)) },
    {
      meaning: { kind: 'refund', refundOf: expense.id },
      categoryId: expense.categoryId,
      paymentMethodId: isMethodSaid ? heardMethodId : expense.paymentMethodId,
    },
  );
  return alsoAsking(linked, [
    ...(heardMethodId !== null && heardMethodId !== expense.paymentMethodId ? (['payment'] as const) : []),
    ...(entry.answers.currency !== expense.currency ? (['currency'] as const) : []),
  ]);
}

/** Makes it an entry that stands alone, and takes back whatever an expense had answered for it. */
export function asUnlinked(entry: Entry, kind: ExpenseKind): Entry {
  const { category, payment, ask } = entry.heard;
  const restored = entry.answers.meaning?.refundOf && { categoryId: category.value, paymentMethodId: payment.value };
  return alsoAsking(withAnswers(entry, { ...restored, meaning: { kind, refundOf: null } }), ask);
}
