import { LIMITS } from '@/lib/constants/limits';
import type { AskedField, ParseContext, ParseResult } from '@/types/parse';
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
import { withStrayName } from './people/strayName';
import { isAsked } from './reading';
import { Sentence } from './text/sentence';

const LONGEST_BARE_ITEM = 6;
const TOO_LONG = `That was too long: ${LIMITS.transcript.toLocaleString('en')} characters at most. Say one expense at a time.`;

export function askedFields({ amount, currency, payment, category, sharedBy, payer }: ParseResult): AskedField[] {
  const ask: AskedField[] = [];
  if (isAsked(amount)) ask.push('amount');
  if (isAsked(currency)) ask.push('currency');
  if (isAsked(payment)) ask.push('payment');
  if (isAsked(category)) ask.push('category');
  if (isAsked(sharedBy) || isAsked(payer)) ask.push('people');
  return ask;
}

/**
 * Reads one spoken expense. It is pure and never throws.
 * Each reader claims its words, so the most distinctive phrases go first, and the item is what is left.
 */
export function parse(transcript: string, context: ParseContext): ParseResult {
  const problem = transcript.length > LIMITS.transcript ? TOO_LONG : null;
  const sentence = new Sentence(problem ? '' : transcript);

  const paymentMentions = findPayments(sentence, context);
  const roster = new Roster(sentence, context);
  const day = readDay(roster);
  const namedSharers = readSharers(roster, day);
  const { payer, asksWhatIPaidMeans } = readPayer(roster);
  const sharedBy = withStrayName(roster, namedSharers);
  const found = findPrices(sentence, context);
  const [price] = found.prices;
  const payment = readPayment(sentence, paymentMentions, price, context);
  const direction = readDirection(sentence, found.prices);
  const sum = findSum(sentence, found);
  const categoryNames = categoryTable(context.categories);
  const givenCategory = findGivenCategory(sentence, categoryNames);

  const itemWords = findItemWords(sentence);
  const { item, note } = writeItem(sentence, itemWords);
  // A keyword proves nothing in long talk that has no money in it.
  const isOverheard = !price && paymentMentions.length === 0 && itemWords.length > LONGEST_BARE_ITEM;
  const head = isOverheard ? null : findHead(sentence, itemWords, categoryNames);
  const category = readCategory(givenCategory, item, head, context);

  // The money comes last, since what a number means and whether it is absurd depend on what was bought.
  const sharers = sharedBy.value?.length ?? 0;
  const purchase = { range: head?.range ?? 'any', isBulk: found.counts.length > 0 || sharers > 1 || !!head?.isSeveral };
  const facts = { found, sum, direction, purchase, sharers, day, hasStrayWord: hasStrayWord(sentence, found) };
  const { amount, currency, prices, isUnusualPrice } = readMoney(facts, context);

  const isRefund = direction === 'in';
  const result: ParseResult = {
    transcript,
    problem,
    item,
    note,
    day,
    amount,
    currency,
    payment,
    category,
    sharedBy,
    payer,
    ask: [],
    prices,
    isUnusualPrice,
    isRefund,
    asksWhatIPaidMeans,
  };
  result.ask = askedFields(result);
  return result;
}

/** Builds the vocabulary's tables ahead of the first real sentence, which would otherwise wait for them. */
export const warmUp = (context: ParseContext): void =>
  void parse('two coffees for everyone yesterday, twelve euros and fifty cents by card', context);
