import Big from 'big.js';
import type { Entry, Question } from '@/types/entry';
import type { Expense } from '@/types/expense';
import type { ParseResult } from '@/types/parse';
import { alsoAsking, withAnswers } from './answers';
import { namedBy } from './naming';

const MOST_MATCHES = 5;

/** The expenses that a refund is likeliest for: those that it names, or else the latest that are large enough. */
export function refundMatches({ item, amount, currency }: ParseResult, newestFirst: Expense[]) {
  const { matches, isExact } = namedBy(item ?? '', newestFirst, (expense) => expense.item);
  const refunded = new Big(amount.value ?? 0);
  const byAmount = newestFirst.filter((expense) => expense.currency === currency.value && refunded.lte(expense.amount));
  return { matches: (matches.length > 0 ? matches : byAmount).slice(0, MOST_MATCHES), isExact };
}

/** Makes it a refund of `expense`, with its category, and its payment unless one was said. Another currency is asked. */
export function asRefundOf(entry: Entry, expense: Expense): Entry {
  const { heard, answers } = entry;
  const isMethodSaid = heard.spoken.includes('payment');
  const answered: Question[] = isMethodSaid ? ['category'] : ['category', 'payment'];
  const currency = { ...heard.currency, options: [...new Set([...heard.currency.options, expense.currency])] };
  const linked = withAnswers(
    { ...entry, heard: { ...heard, currency }, asked: entry.asked.filter((field) => !answered.includes(field)) },
    {
      targetId: expense.id,
      categoryId: expense.categoryId,
      paymentMethodId: isMethodSaid ? heard.payment.value : expense.paymentMethodId,
    },
  );
  return alsoAsking(linked, answers.currency === expense.currency ? [] : ['currency']);
}

/** Makes it a refund that stands alone, and takes back whatever an expense had answered for it. */
export function asUnlinked(entry: Entry): Entry {
  const { category, payment, ask } = entry.heard;
  const restored = entry.answers.targetId && { categoryId: category.value, paymentMethodId: payment.value };
  return alsoAsking(withAnswers(entry, { ...restored, targetId: null }), ask);
}
