import type Big from 'big.js';
import { currencyOf } from '@/lib/constants/currencies';
import { decimalsOf, isTooLarge, roundTo } from '@/lib/domain/money/decimal';
import type { CurrencyCode, Day, Decimal } from '@/types/basics';
import type { ExpenseReading, ParseContext, Reading } from '@/types/parse';
import type { Leftovers } from '../leftovers';
import { doubtful, isAsked, sure, unique, unknown } from '../reading';
import { assumedCurrency, defaultCurrency, spokenCurrency } from './currency';
import { tripCurrencies, type CurrencyWord } from './currencyWords';
import { isWhole } from './numerals';
import type { Prices } from './prices';
import type { Quantity } from './quantities';
import { hasWholePrices, isAbsurd, isPlausible, isUnusual, mayHaveLostPoint, valuesIn, type Purchase } from './size';
import type { Sum } from './sums';

/** All that the sentence has told about its money. */
export interface MoneyFacts {
  found: Prices;
  sum: Sum | null;
  leftovers?: Leftovers;
  /** An unexplained word stands where the currency would. */
  hasStrayWord: boolean;
  purchase: Purchase;
  sharers: number;
  day: Day;
}

export type MoneyReading = Pick<ExpenseReading, 'amount' | 'currency' | 'isUnusualPrice' | 'amountWithPoint'>;

const MOST_OPTIONS = 4;

function currencyFor(price: Quantity | undefined, word: CurrencyWord | null, facts: MoneyFacts, context: ParseContext) {
  const fits = (code: CurrencyCode) => !price || isPlausible(price, code, facts.purchase);
  if (word) return spokenCurrency(word, context, fits);
  const assumed = assumedCurrency(facts.day, context, fits);
  return facts.hasStrayWord ? doubtful([...assumed.options, ...tripCurrencies(context)]) : assumed;
}

/** What an absurd amount may have been: thousands left unsaid, or a point that dictation dropped or added. */
const repairsOf = (value: Big, currency: CurrencyCode, purchase: Purchase): Big[] =>
  (hasWholePrices(currency) ? [1000, 100, 1_000_000, 0.01] : [0.01, 100])
    .map((factor) => value.times(factor))
    .filter(
      (repair) => !isAbsurd(repair, currency, purchase) && decimalsOf(repair.toFixed()) <= currencyOf(currency).digits,
    )
    .slice(0, 1);

function storable(values: Big[], currency: CurrencyCode): Decimal[] {
  const rounded = values.map((value) => roundTo(value, currencyOf(currency).mostDigits));
  return unique(rounded.filter((amount) => Number(amount) > 0 && !isTooLarge(amount)));
}

/** Every value that the first price may have, in the best currency and in the others that the user may yet choose. */
function readingsOf(price: Quantity, values: Big[], { options }: Reading<CurrencyCode>, purchase: Purchase): Big[] {
  const elsewhere = options.length > 1 ? options.flatMap((option) => valuesIn(price, option, purchase)) : [];
  return values.concat(price.doubt?.rivals ?? [], elsewhere);
}

function readAmount(facts: MoneyFacts, currency: Reading<CurrencyCode>, context: ParseContext): Reading<Decimal> {
  const { found, sum, purchase, leftovers, sharers } = facts;
  const [price] = found.prices;
  if (!price) return unknown();
  const code = currency.value ?? context.homeCurrency;
  const values = valuesIn(price, code, purchase);
  const [value] = values;
  const amount = value.toFixed();
  const readings = readingsOf(price, values, currency, purchase);
  const isWrongSize =
    isAbsurd(value, code, purchase) || (!isWhole(value) && decimalsOf(amount) > currencyOf(code).digits);
  // When the size is what casts doubt on the default currency, the amount may be the wrong one instead.
  const isMisfit =
    isAsked(currency) &&
    !found.currency &&
    !context.moved &&
    !isPlausible(price, defaultCurrency(facts.day, context), purchase);
  const hasOneReading =
    found.prices.length === 1 &&
    !sum &&
    !price.doubt &&
    readings.every((reading) => reading === value || reading.eq(value));
  if (hasOneReading && !isWrongSize && !isMisfit && !leftovers?.doubts.has('amount')) return sure(amount);

  const others = found.prices.slice(1, MOST_OPTIONS).map((other) => valuesIn(other, code, purchase)[0]);
  const total = sum ? [sum(value, others, sharers)] : [];
  const plausible = readings.filter((reading) => !isAbsurd(reading, code, purchase));
  const repairs = isWrongSize ? repairsOf(value, code, purchase) : [];
  const part = leftovers?.divisor ? [value.div(leftovers.divisor)] : [];
  return doubtful(storable([...total, ...plausible, ...repairs, ...readings, ...part, ...others], code));
}

export function readMoney(facts: MoneyFacts, context: ParseContext): MoneyReading {
  const [price] = facts.found.prices;
  const currency = currencyFor(price, facts.found.currency, facts, context);
  const code = currency.value ?? context.homeCurrency;
  const amount = readAmount(facts, currency, context);
  return {
    currency,
    amount,
    isUnusualPrice: isUnusual(Number(amount.value), code, facts.purchase),
    amountWithPoint:
      price && mayHaveLostPoint(price, code, facts.purchase) ? price.value.div(100).toFixed() : undefined,
  };
}
