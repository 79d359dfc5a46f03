import { toTyped } from '@/lib/domain/money/format';
import { decimalsProblem, readAmount } from '@/lib/domain/money/readAmount';
import { askedFields, fieldsOf } from '@/lib/domain/parse/askedFields';
import { isAsked } from '@/lib/domain/parse/reading';
import type { CurrencyCode, Decimal, Id, Money } from '@/types/basics';
import type { Answers, Entry, Question, TypedSum } from '@/types/entry';
import type { AskedField, ExpenseReading, ParseResult } from '@/types/parse';
import { FUND, OUTSIDE } from '@/types/people';

const FIRST_QUESTIONS: Question[] = ['intent', 'target', 'amount', 'currency'];

const typed = (amount: Decimal | null) => (amount === null ? '' : toTyped(amount));

const typedSum = (money: Money | null, currency: CurrencyCode): TypedSum => ({
  typed: typed(money?.amount ?? null),
  currency: money?.currency ?? currency,
});

export const alsoAsking = (entry: Entry, fields: Question[]): Entry => ({
  ...entry,
  asked: [...new Set([...entry.asked, ...fields])],
});

export const withAnswers = (entry: Entry, changes: Partial<Answers>): Entry => ({
  ...entry,
  answers: { ...entry.answers, ...changes },
});

const answersFrom = ({ item, payment, category, sharedBy, payer, date }: ExpenseReading) => ({
  item,
  paymentMethodId: payment.value,
  categoryId: category.value,
  sharedBy: sharedBy.value,
  payerId: payer.value,
  day: date.value,
});

export function newEntry(said: Omit<Entry, 'asked' | 'answers'>, home: CurrencyCode): Entry {
  const { heard } = said;
  const { several, exchange, handover } = heard;
  const currency = heard.currency.value;
  const answers: Answers = {
    ...answersFrom(heard),
    typedAmount: typed(heard.amount.value),
    isAmountGiven: false,
    currency,
    prices: several.map((each) => ({ amount: each.amount.value ?? '0', currency: each.currency.value ?? home })),
    // Saving only the first of two things would lose the other.
    keepsAllPrices:
      several.length > 1 && several.every(({ spoken }) => spoken.includes('item') || spoken.includes('payer')),
    makesPaymentUsual: false,
    exchange: exchange && {
      ...exchange,
      gave: typedSum(exchange.gave, home),
      fee: typedSum(exchange.fee, currency ?? home),
    },
    handover: handover && { giverIds: handover.from.value ?? [], takerId: handover.to.value },
  };
  const mayLackDigits = said.isCutOff && fieldsOf(heard).includes('amount');
  return alsoAsking({ ...said, asked: heard.ask, answers }, mayLackDigits ? ['amount'] : []);
}

/** The answers for each expense that Save would store. The sheet's answer serves every one that is in doubt. */
export function answersOfEach({ heard, answers }: Entry): { heard: ExpenseReading; answers: Answers }[] {
  if (!answers.keepsAllPrices) return [{ heard, answers }];
  return heard.several.map((each, index) => {
    const { amount = null, currency = null } = answers.prices[index] ?? {};
    const own = {
      item: each.item,
      ...(!isAsked(each.payment) && { paymentMethodId: each.payment.value }),
      ...(!isAsked(each.category) && { categoryId: each.category.value }),
      ...(!isAsked(each.sharedBy) && { sharedBy: each.sharedBy.value }),
      ...(!isAsked(each.payer) && { payerId: each.payer.value }),
      ...(!isAsked(each.date) && { day: each.day }),
    };
    return {
      heard: each,
      answers: { ...answers, ...own, typedAmount: typed(amount), currency, keepsAllPrices: false },
    };
  });
}

/** One of several whose own money is in doubt. It gets a sheet to itself once the others are saved. */
export const isAskedNext = ({ amount, currency }: ExpenseReading): boolean => isAsked(amount) || isAsked(currency);

/** The questions that the sheet shows now. */
export function openQuestions({ heard, answers, asked }: Entry): Question[] {
  // Most fall away once a refund has its expense.
  if (asked.includes('target') && answers.targetId === undefined)
    return asked.filter((each) => FIRST_QUESTIONS.includes(each));
  if (!answers.keepsAllPrices) return asked;
  const ofEach = heard.several.flatMap((each) => (isAskedNext(each) ? [] : askedFields({ ...heard, ...each })));
  return [...new Set([...asked.filter((each) => each === 'intent' || each === 'amount'), ...ofEach])];
}

export const withAmount = (entry: Entry, typedAmount: string): Entry =>
  withAnswers(entry, { typedAmount, isAmountGiven: true, keepsAllPrices: false });

/** A price is chosen whole, with its own expense: its number in another price's currency would be neither. */
export function withPrice(entry: Entry, { amount, currency }: Money): Entry {
  const own =
    entry.heard.several[
      entry.answers.prices.findIndex((price) => price.amount === amount && price.currency === currency)
    ];
  const priced = withAnswers(withAmount(entry, typed(amount)), { currency, ...(own && answersFrom(own)) });
  return own ? alsoAsking(priced, askedFields({ ...entry.heard, ...own })) : priced;
}

/**
 * The same words can be another number in another currency: "eight fifty" is 8.50 euros but 850 yen. `reread` is the
 * sentence parsed with `currency` as the default. Wherever the number changes or falls into doubt, it is asked for.
 */
export function withCurrency(entry: Entry, currency: CurrencyCode, reread: ParseResult): Entry {
  const { answers, heard } = entry;
  if (currency === answers.currency) return entry;
  const spoken = answers.prices.find((price) => price.currency === currency);
  if (spoken) return withPrice(entry, spoken);
  const prices = answers.prices.map((price) => (price.currency === answers.currency ? { ...price, currency } : price));
  const { exchange } = answers;
  const hasSameFee = exchange && exchange.fee.currency === answers.currency;
  const changed = withAnswers(entry, {
    currency,
    prices,
    ...(hasSameFee && { exchange: { ...exchange, fee: { ...exchange.fee, currency } } }),
  });
  if (prices.length > 0) return changed;
  if (reread.currency.value !== currency) return alsoAsking(changed, ['amount']);

  const { amount } = reread;
  const typedAmount = answers.isAmountGiven ? answers.typedAmount : typed(amount.value);
  const isSure =
    !isAsked(amount) &&
    typedAmount === answers.typedAmount &&
    amount.value !== null &&
    !decimalsProblem(amount.value, currency);
  return alsoAsking(
    withAnswers({ ...changed, heard: { ...heard, amount } }, { typedAmount }),
    isSure ? [] : ['amount'],
  );
}

export interface Choices {
  categories: { id: Id }[];
  paymentMethods: { id: Id }[];
  people: { id: Id }[];
}

/** What a waiting entry names can be deleted meanwhile. It is then asked for, or the entry could never be saved. */
export function withoutDeleted(entry: Entry, { categories, paymentMethods, people }: Choices): Entry {
  const isGone = (id: Id | null, list: { id: Id }[]) => id !== null && !list.some((each) => each.id === id);
  const { categoryId, paymentMethodId, payerId, sharedBy } = entry.answers;
  let mended = entry;
  const ask = (field: AskedField, changes: Partial<Answers>) => {
    mended = alsoAsking(withAnswers(mended, changes), [field]);
  };
  if (isGone(categoryId, categories)) ask('category', { categoryId: null });
  if (isGone(paymentMethodId, paymentMethods)) ask('payment', { paymentMethodId: null });
  if (payerId !== FUND && isGone(payerId, people)) {
    ask('people', { payerId: null });
    mended = { ...mended, heard: { ...mended.heard, payer: { value: null, confidence: 0, options: [] } } };
  }
  if (sharedBy?.some((id) => isGone(id, people))) {
    ask('people', { sharedBy: sharedBy.filter((id) => !isGone(id, people)) });
    mended = { ...mended, heard: { ...mended.heard, sharedBy: { ...mended.heard.sharedBy, confidence: 0 } } };
  }
  const { handover } = entry.answers;
  const isThere = (id: Id | null) => id === FUND || id === OUTSIDE || !isGone(id, people);
  if (handover && ![...handover.giverIds, handover.takerId].every(isThere)) {
    ask('people', {
      handover: {
        giverIds: handover.giverIds.filter(isThere),
        takerId: isThere(handover.takerId) ? handover.takerId : null,
      },
    });
  }
  return mended;
}

/** The readings worth a chip: the sentence's prices and the numbers weighed, leaving out any that cannot be saved. */
export function offeredPrices({ heard, answers }: Entry): Money[] {
  const { prices, currency } = answers;
  if (currency === null) return prices;
  // With several currencies, a bare number could belong to any of them.
  const numbers = prices.some((price) => price.currency !== currency) ? [] : heard.amount.options;
  const readings = [...numbers.map((amount) => ({ amount, currency })), ...prices];
  const distinct = new Map(readings.map((price) => [price.amount + price.currency, price]));
  return [...distinct.values()].filter((price) => !readAmount(typed(price.amount), price.currency).problem);
}

export const likeliestFirst = <Choice extends { id: Id }>(choices: Choice[], readings: Id[]): Choice[] => [
  ...[...new Set(readings)].flatMap((id) => choices.filter((choice) => choice.id === id)),
  ...choices.filter(({ id }) => !readings.includes(id)),
];
