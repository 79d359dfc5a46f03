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
  MONEY_IN.got,
  MONEY_IN.moved,
  MONEY_IN.movedBeforePrice,
].join();

const leadsTo = (sentence: Sentence, verbs: string, { start }: Span) =>
  sentence.before(verbs, sentence.skipBack(MONEY_IN.hedge, start)) > 0;

function isBesidePrice(sentence: Sentence, price: Span): boolean {
  let next = price.end;
  while (sentence.role(next) === 'payment') next++;
  const comesBack =
    sentence.next(MONEY_IN.afterPrice, next) > 0 && !sentence.at(MONEY_IN.journey, next) && !sentence.isInName(next);
  const buysNothing =
    sentence.next(MONEY_IN.source, next) > 0 || !sentence.hasContent({ start: next, end: sentence.length });
  const isGotten = leadsTo(sentence, MONEY_IN.got, price) && buysNothing;
  return comesBack || isGotten || leadsTo(sentence, MONEY_IN.beforePrice, price);
}

export function readDirection(sentence: Sentence, prices: Span[]): Direction {
  if (!sentence.mayHave(ANY_DIRECTION)) return 'spent';
  const isLookalike = (index: number) =>
    sentence.isInName(index) ||
    sentence.at(MONEY_IN.lookalikes, index) ||
    sentence.before(MONEY_IN.lookalikes, index + 1);
  const says = (phrases: string) =>
    sentence.tokens.some(
      (_, index) => sentence.at(phrases, index) > 0 && sentence.role(index) !== 'people' && !isLookalike(index),
    );
  if (says(MONEY_IN.anywhere) || says(MONEY_IN.verbs) || prices.some((price) => isBesidePrice(sentence, price)))
    return 'in';
  const isMoved = says(MONEY_IN.moved) || prices.some((price) => leadsTo(sentence, MONEY_IN.movedBeforePrice, price));
  return isMoved && sentence.findAll(MONEY_IN.fee).length === 0 ? 'moved' : 'spent';
}
