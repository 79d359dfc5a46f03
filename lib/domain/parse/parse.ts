import { LIMITS } from '@/lib/constants/limits';
import type { AskedField, ParseContext, ParseResult, Reading } from '@/types/parse';
import { categoryTable, findGivenCategory, readCategory } from './category';
import { readDay } from './day';
import { findHead } from './head';
import { findItemWords, writeItem } from './item';
import { readDirection } from './money/direction';
import { hasStrayWord } from './money/looseCurrency';
import { readMoney } from './money/money';
import { findPrices } from './money/prices';
import { findSum } from './money/sums';
import { readPayment } from './payment';
import { findPayments } from './paymentWords';
import { Roster } from './people/names';
import { readPayer } from './people/payer';
import { readSharers } from './people/sharers';
import { isAsked } from './reading';
import { Sentence } from './text/sentence';

const LONGEST_BARE_ITEM = 6;
const TOO_LONG = `That was too long: ${LIMITS.transcript.toLocaleString('en')} characters at most. Say one expense at a time.`;

/** Each reader claims its words, so the order matters: the most distinctive phrases go first, and the item is the rest. */
function readFields(sentence: Sentence, context: ParseContext): Omit<ParseResult, 'transcript' | 'problem' | 'ask'> {
  const paymentMentions = findPayments(sentence, context);
  const day = readDay(sentence, context.today);
  const roster = new Roster(sentence, context);
  const sharedBy = readSharers(roster, day);
  const payer = readPayer(roster);
  const found = findPrices(sentence, context);
  const [price] = found.prices;
  const payment = readPayment(sentence, paymentMentions, price, context);
  const direction = readDirection(sentence, found.prices);
  const sum = findSum(sentence, found);
  const categoryNames = categoryTable(context);
  const givenCategory = findGivenCategory(sentence, categoryNames);

  const itemWords = findItemWords(sentence);
  const { item, note } = writeItem(sentence, itemWords);
  const head = findHead(sentence, itemWords, categoryNames);
  // A keyword proves little in talk that has no money in it.
  const isOverheard = !price && paymentMentions.length === 0 && itemWords.length > LONGEST_BARE_ITEM;
  const category = readCategory(givenCategory, item, head && { ...head, isSure: head.isSure && !isOverheard }, context);

  const sharers = sharedBy.value?.length ?? 0;
  const isBulk = found.counts.length > 0 || sharers > 1 || head?.isSeveral === true;
  const purchase = { range: head?.range ?? 'any', isBulk };
  const facts = {
    ...found,
    sum,
    direction,
    purchase,
    sharers,
    day,
    hasStrayWord: price !== undefined && hasStrayWord(sentence, price),
  };
  return {
    item,
    note,
    day,
    payment,
    category,
    sharedBy,
    ...payer,
    ...readMoney(facts, context),
    isRefund: direction === 'in',
  };
}

/** Reads one spoken expense. It is pure and never throws. */
export function parse(transcript: string, context: ParseContext): ParseResult {
  const problem = transcript.length > LIMITS.transcript ? TOO_LONG : null;
  const fields = readFields(new Sentence(problem ? '' : transcript), context);
  const { amount, currency, payment, category, sharedBy, payer } = fields;
  const readings: [AskedField, Reading<unknown>][] = [
    ['amount', amount],
    ['currency', currency],
    ['payment', payment],
    ['category', category],
    ['people', isAsked(sharedBy) ? sharedBy : payer],
  ];
  return {
    transcript,
    problem,
    ...fields,
    ask: readings.filter(([, reading]) => isAsked(reading)).map(([field]) => field),
  };
}
