import { sure } from '@/lib/domain/parse/reading';
import type { Money } from '@/types/basics';
import type { Entry } from '@/types/entry';
import type { ExpenseTraits } from '@/types/expense';
import type { ParseResult } from '@/types/parse';
import { alsoAsking } from './answers';

/** As kept by a version that took every sentence for an expense or a refund, and never asked the day. */
type FormerEntry = Entry & {
  heard: { isRefund?: boolean; prices?: Money[] };
  answers: { meaning?: Pick<ExpenseTraits, 'kind' | 'refundOf'> };
};

/** A stored entry in today's shape, with the answers given so far. */
export function upgraded(entry: FormerEntry): Entry {
  const { isRefund, prices, ...former } = entry.heard;
  if (isRefund === undefined) return entry;
  const { meaning, ...answers } = entry.answers;
  const intent = meaning?.kind ?? (isRefund ? 'refund' : 'expense');
  const reading = {
    ...former,
    isItemUnclear: false,
    date: sure(former.day),
    time: null,
    spread: null,
    parts: null,
    isPersonal: false,
  };
  const heard: ParseResult = {
    ...reading,
    spoken: former.ask.includes('payment') ? [] : ['payment'],
    intent: { ...sure(intent), value: intent },
    several: answers.prices.map((price) => ({
      ...reading,
      spoken: [],
      amount: sure(price.amount),
      currency: sure(price.currency),
    })),
  };
  const current = {
    ...entry,
    heard,
    answers: { ...answers, item: former.item, day: former.day, targetId: meaning?.refundOf },
  };
  return alsoAsking(current, intent === 'refund' ? ['target'] : []);
}
