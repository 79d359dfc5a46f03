import Big from 'big.js';
import { isAsked } from '@/lib/domain/parse/reading';
import { foldText } from '@/lib/domain/text';
import type { Decimal, Money } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { ParseResult } from '@/types/parse';

const MOST_MATCHES = 3;
const SHORTEST_WORD = 3;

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

/** What an expense comes to after the refund. Null unless the refund is plainly a part of it. */
export function leftAfterRefund(heard: ParseResult, { amount, currency }: Money): Decimal | null {
  const refunded = refundedBy(heard);
  const isPlain = heard.amount.options.length === 1 && !isAsked(heard.currency) && heard.currency.value === currency;
  return isPlain && refunded.lt(amount) ? new Big(amount).minus(refunded).toFixed() : null;
}
