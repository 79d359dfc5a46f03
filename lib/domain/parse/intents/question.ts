import { QUESTION } from '@/lib/constants/vocabulary/intents/question';
import { addDays, weekdayOf } from '@/lib/domain/days';
import type { CurrencyCode } from '@/types/basics';
import type { Query } from '@/types/parse';
import { namedCategory } from '../category';
import { spokenCurrency } from '../money/currency';
import { unitlessAt } from '../money/currencyAfter';
import { currencyWordAt, tripCurrencies } from '../money/currencyWords';
import { isAsked } from '../reading';
import { Sentence } from '../text/sentence';
import type { IntentReader } from './intent';
import { matches } from './expressions';
import type { Outline } from './outline';

/** A currency that is named apart from the sum. */
function otherCurrency({ sentence, slots, context }: Outline): CurrencyCode | null {
  const rest = new Sentence(sentence);
  for (const { price } of slots) if (price) rest.claim(price, 'price');
  const [word] = rest.scan((index) => {
    const found = currencyWordAt(rest, index);
    return found && found.certainty !== 'guess' ? found : rest.isGlue(index - 1) ? unitlessAt(rest, index) : null;
  });
  return word ? spokenCurrency(word, context, () => true).value : null;
}

/** Undefined for days that cannot be told. */
function daysOf(outline: Outline) {
  const { sentence, when, context } = outline;
  const monday = addDays(context.today, -((weekdayOf(context.today) + 6) % 7));
  const said = sentence.tokens.map(({ word }) => word).join(' ');
  if (matches(said, QUESTION.week)) return { from: monday, to: context.today };
  if (matches(said, QUESTION.lastWeek) && isAsked(when.date))
    return { from: addDays(monday, -7), to: addDays(monday, -1) };
  if (isAsked(when.date)) return undefined;
  return sentence.has('day') || matches(said, QUESTION.today) ? { from: when.day, to: when.day } : null;
}

function readQuery(outline: Outline): Query {
  const { sentence, context, slots, sums } = outline;
  const currency = otherCurrency(outline);
  const category = namedCategory(sentence, context);
  const isCategory = (token: number) => category && token >= category.start && token < category.end;
  const words = slots.filter(
    ({ start, word }) => sentence.isContent(start) && !isCategory(start) && !matches(word, QUESTION.filler),
  );
  const text = words.map(({ start }) => sentence.tokens[start]?.text).join(' ');
  const isSpent = outline.says(QUESTION.spending);

  if (sums.length > 0 && (currency || (text === '' && outline.says(QUESTION.worth)))) {
    const from = outline.moneyAt(sums[0]).currency.value;
    const into = currency ?? [context.homeCurrency, ...tripCurrencies(context)].find((code) => code !== from);
    return into ? { about: 'conversion', into } : { about: 'unknown' };
  }
  if (outline.says(QUESTION.dues)) return { about: 'dues' };
  if (outline.says(QUESTION.balance)) {
    const name = outline.says(QUESTION.betweenTwo) ? null : slots.find(({ word }) => word.startsWith('NAME'));
    const isOwn = outline.says(QUESTION.own) && !outline.findAny([QUESTION.anyone, QUESTION.betweenTwo]);
    const own = isOwn ? context.mePersonId : null;
    return { about: 'balance', personId: name ? (name.isUnsure ? null : (name.ids?.[0] ?? null)) : own };
  }
  if (outline.says(QUESTION.fund)) return { about: 'fund' };
  if (!isSpent && (outline.says(QUESTION.cash) || (currency && outline.says(QUESTION.holding))))
    return { about: 'cash' };
  const days = daysOf(outline);
  // A figure for something other than what was asked would mislead.
  if (days === undefined || outline.says(QUESTION.beyond) || sentence.has('payment')) return { about: 'unknown' };
  const categoryId = category?.value ?? null;
  if (text === '' && outline.says(QUESTION.left)) return { about: 'left', categoryId, days };
  if (!outline.says(QUESTION.spent) && !outline.says(QUESTION.search)) return { about: 'unknown' };
  const sought = text || outline.moneyAt(sums[0]).amount.value;
  return sought ? { about: 'search', text: sought } : { about: 'spent', categoryId, days };
}

export const question: IntentReader = {
  intent: 'question',
  cues: [QUESTION.asking, QUESTION.bare],
  weigh(outline) {
    const { sums, sentence } = outline;
    const isPurchase = sums.length > 0 && sentence.has('payment') && outline.hasThing();
    if (outline.says(QUESTION.asking))
      return isPurchase && outline.find(QUESTION.asking)?.start !== 0 ? 'possible' : 'sure';
    if (sums.length > 0)
      return outline.says(QUESTION.conversion) && sums.length === 1 && otherCurrency(outline) ? 'sure' : null;
    return outline.says(QUESTION.bare) && (!sentence.has('payment') || !outline.hasThing()) ? 'sure' : null;
  },
  read: (outline) => ({ ...(outline.sums.length > 0 && outline.moneyAt(outline.sums[0])), query: readQuery(outline) }),
};
