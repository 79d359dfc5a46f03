import { MONEY_IN } from '@/lib/constants/vocabulary/numbers';
import type { Sentence } from '../text/sentence';
import type { Span } from '../text/tokens';

/** Whether the money was spent, came in, or only changed pocket, as at a cash machine. */
export type Direction = 'spent' | 'in' | 'moved';

const ANY_DIRECTION = [
  MONEY_IN.anywhere,
  MONEY_IN.beforePrice,
  MONEY_IN.verbs,
  MONEY_IN.afterPrice,
  MONEY_IN.moved,
].join();

function isBesidePrice(sentence: Sentence, { start, end }: Span): boolean {
  let next = end;
  while (sentence.role(next) === 'payment') next++;
  const comesBack =
    sentence.next(MONEY_IN.afterPrice, next) > 0 && !sentence.at(MONEY_IN.journey, next) && !sentence.isInName(next);
  return comesBack || sentence.before(MONEY_IN.beforePrice, sentence.skipBack(MONEY_IN.hedge, start)) > 0;
}

export function readDirection(sentence: Sentence, prices: Span[]): Direction {
  if (!sentence.mayHave(ANY_DIRECTION)) return 'spent';
  const says = (phrases: string) =>
    sentence.tokens.some((_, index) => !sentence.isInName(index) && sentence.at(phrases, index) > 0);
  if (says(MONEY_IN.anywhere) || says(MONEY_IN.verbs) || prices.some((price) => isBesidePrice(sentence, price)))
    return 'in';
  return says(MONEY_IN.moved) && sentence.findAll(MONEY_IN.fee).length === 0 ? 'moved' : 'spent';
}
