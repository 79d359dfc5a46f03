import { toTyped } from '@/lib/domain/money/format';
import { decimalsProblem, readAmount } from '@/lib/domain/money/readAmount';
import { isAsked } from '@/lib/domain/parse/reading';
import type { CurrencyCode, Decimal, Id, Money } from '@/types/basics';
import type { Answers, Entry } from '@/types/entry';
import type { AskedField, ParseResult } from '@/types/parse';
import { FUND } from '@/types/people';

const typed = (amount: Decimal | null) => (amount === null ? '' : toTyped(amount));

/** "Minus twenty" is a refund of twenty. */
const readingsOf = ({ amount, isRefund }: ParseResult) =>
  isRefund ? amount.options.map((option) => option.replace('-', '')) : amount.options;

const soleReading = (heard: ParseResult) => (heard.amount.options.length === 1 && readingsOf(heard)[0]) || null;

export const alsoAsking = (entry: Entry, fields: AskedField[]): Entry => ({
  ...entry,
  asked: [...new Set([...entry.asked, ...fields])],
});

export const withAnswers = (entry: Entry, changes: Partial<Answers>): Entry => ({
  ...entry,
  answers: { ...entry.answers, ...changes },
});

export function newEntry(said: Omit<Entry, 'asked' | 'answers'>): Entry {
  const { heard } = said;
  const answers: Answers = {
    typedAmount: typed(heard.isRefund ? soleReading(heard) : heard.amount.value),
    isAmountGiven: false,
    currency: heard.currency.value,
    paymentMethodId: heard.payment.value,
    categoryId: heard.category.value,
    sharedBy: heard.sharedBy.value,
    payerId: heard.payer.value,
    prices: heard.prices.length > 1 && !heard.isRefund ? heard.prices : [],
    keepsAllPrices: false,
    makesPaymentUsual: false,
  };
  return alsoAsking({ ...said, asked: heard.ask, answers }, said.isCutOff || heard.isRefund ? ['amount'] : []);
}

export const withAmount = (entry: Entry, typedAmount: string): Entry =>
  withAnswers(entry, { typedAmount, isAmountGiven: true, keepsAllPrices: false });

/** A price is chosen whole: its number in another price's currency would be neither. */
export const withPrice = (entry: Entry, { amount, currency }: Money): Entry =>
  withAnswers(withAmount(entry, typed(amount)), { currency });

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
  const changed = withAnswers(entry, { currency, prices });
  if (heard.isRefund || prices.length > 0) return changed;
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
  return mended;
}

/** The readings worth a chip: the sentence's prices and the numbers weighed, leaving out any that cannot be saved. */
export function offeredPrices({ heard, answers }: Entry): Money[] {
  const { prices, currency } = answers;
  if (currency === null) return prices;
  // With several prices, a bare number could belong to any of their currencies.
  const readings = prices.length > 0 ? prices : readingsOf(heard).map((amount) => ({ amount, currency }));
  const distinct = new Map(readings.map((price) => [price.amount + price.currency, price]));
  return [...distinct.values()].filter((price) => !readAmount(typed(price.amount), price.currency).problem);
}

export const likeliestFirst = <Choice extends { id: Id }>(choices: Choice[], readings: Id[]): Choice[] => [
  ...[...new Set(readings)].flatMap((id) => choices.filter((choice) => choice.id === id)),
  ...choices.filter(({ id }) => !readings.includes(id)),
];
