import type { ExpenseReading, ParseContext, SpokenField } from '@/types/parse';
import { categoryTable, findGivenCategory, readCategory } from './category';
import { readDay } from './day/day';
import { readSpread, readTime } from './day/timeAndNights';
import { findItemKind } from './itemKind';
import { claimDenied, findItemWords, readsAsTalk, writeItem } from './item';
import { findLeftovers } from './leftovers';
import { hasStrayWord } from './money/looseCurrency';
import { readMoney } from './money/money';
import { findPrices } from './money/prices';
import type { Quantity } from './money/quantities';
import { findSum } from './money/sums';
import { readPayment } from './payment';
import { findPayments } from './paymentWords';
import { Roster } from './people/names';
import { readPayer } from './people/payer';
import { readPersonal, readSharers } from './people/sharers';
import { withStrayName } from './people/strayName';
import { doubted, isAsked } from './reading';
import type { Sentence } from './text/sentence';

export interface ExpenseSentence {
  reading: ExpenseReading;
  /** The prices, unless they are the parts of one sum. */
  prices: Quantity[];
}

/** Each reader claims its words, so the most distinctive phrases go first, and the item is what is left. */
export function readExpense(sentence: Sentence, context: ParseContext): ExpenseSentence {
  const paymentMentions = findPayments(sentence, context);
  const roster = new Roster(sentence, context);
  const when = readDay(roster);
  const { day, date } = when;
  const namedSharers = readSharers(roster, day);
  const { payer, asksWhatIPaidMeans } = readPayer(roster);
  const isPersonal = readPersonal(roster);
  // A personal expense has to be somebody's.
  const sharedBy = isPersonal && !namedSharers.value ? doubted(namedSharers) : withStrayName(roster, namedSharers);
  const found = findPrices(sentence, context);
  const [price] = found.prices;
  const payment = readPayment(sentence, paymentMentions, price, context);
  const sum = findSum(sentence, found);
  const categoryNames = categoryTable(context.categories);
  const givenCategory = findGivenCategory(sentence, categoryNames);
  claimDenied(sentence);
  const isStray = hasStrayWord(sentence, found);
  const leftovers = findLeftovers(roster, price && { start: price.start, end: price.end + (isStray ? 1 : 0) });
  const { doubts } = leftovers;

  const itemWords = findItemWords(sentence);
  const { item, note } = writeItem(sentence, itemWords);
  const kind = findItemKind(sentence, itemWords, categoryNames);
  const category = readCategory(givenCategory, item, kind, context);

  // The money comes last, since what a number means and whether it is absurd depend on what was bought.
  const sharers = sharedBy.value?.length ?? 0;
  const purchase = { range: kind?.range ?? 'any', isBulk: found.counts.length > 0 || sharers > 1 || !!kind?.isSeveral };
  const facts = { found, sum, leftovers, purchase, sharers, day, hasStrayWord: isStray };
  const { amount, currency, ...size } = readMoney(facts, context);
  // An unspoken currency is that of the day, so it is no surer than the day is.
  const ofOtherDays = isAsked(date) && !found.currency ? Object.values(context.currencyByDay) : [];

  const spoken: SpokenField[] = [];
  if (item !== null) spoken.push('item');
  if (price) spoken.push('amount');
  if (found.currency) spoken.push('currency');
  if (sentence.has('payment')) spoken.push('payment');
  if (givenCategory) spoken.push('category');
  if (sharedBy.value || isAsked(sharedBy)) spoken.push('sharedBy');
  if (payer.value || isAsked(payer)) spoken.push('payer');
  if (sentence.has('day')) spoken.push('date');

  const reading: ExpenseReading = {
    item,
    isItemUnclear: doubts.has('item') || readsAsTalk(sentence, itemWords),
    note,
    day,
    date: doubts.has('date') ? doubted(date) : date,
    time: readTime(sentence),
    spread: readSpread(sentence, when),
    amount,
    currency: ofOtherDays.some((code) => code !== currency.value) ? doubted(currency, ...ofOtherDays) : currency,
    payment: doubts.has('payment') ? doubted(payment) : payment,
    category,
    sharedBy: doubts.has('people') ? doubted(sharedBy) : sharedBy,
    parts: null,
    payer: doubts.has('people') ? doubted(payer) : payer,
    isPersonal,
    spoken,
    ...size,
    asksWhatIPaidMeans,
  };
  return { reading, prices: sum ? [] : found.prices };
}
