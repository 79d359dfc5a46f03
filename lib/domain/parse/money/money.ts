import type Big from 'big.js';
import { currencyOf } from '@/lib/constants/currencies';
import { decimalsOf, isTooLarge, roundTo } from '@/lib/domain/money/decimal';
import type { CurrencyCode, Day, Decimal, Money } from '@/types/basics';
import type { ParseContext, ParseResult, Reading } from '@/types/parse';
import { doubtful, isAsked, sure, unique, unknown } from '../reading';
import { assumedCurrency, defaultCurrency, spokenCurrency } from './currency';
import { tripCurrencies, type CurrencyWord } from './currencyWords';
import type { Direction } from './direction';
import { isWhole } from './numerals';
import type { Prices } from './prices';
import type { Quantity } from './quantities';
import { hasWholePrices, isAbsurd, isPlausible, isUnusual, valuesIn, type Purchase } from './size';
import type { Sum } from './sums';

/** All that the sentence has told about its money. */
export interface MoneyFacts {
  found: Prices;
  sum: Sum | null;
  direction: Direction;
  /** An unexplained word stands where the currency would. */
  hasStrayWord: boolean;
  purchase: Purchase;
  sharers: number;
  day: Day;
}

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
  return values.concat(price.rivals ?? [], elsewhere);
}

function readAmount(facts: MoneyFacts, currency: Reading<CurrencyCode>, context: ParseContext): Reading<Decimal> {
  const { found, sum, purchase, direction, sharers } = facts;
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
  const isAlone =
    found.prices.length === 1 &&
    !sum &&
    !price.rivals &&
    readings.every((reading) => reading === value || reading.eq(value));
  if (isAlone && !isWrongSize && !isMisfit && direction === 'spent') return sure(amount);

  const others = found.prices.slice(1, MOST_OPTIONS).map((other) => valuesIn(other, code, purchase)[0]);
  const total = sum ? [sum(value, others, sharers)] : [];
  const plausible = readings.filter((reading) => !isAbsurd(reading, code, purchase));
  const repairs = isWrongSize ? repairsOf(value, code, purchase) : [];
  const options = storable([...total, ...plausible, ...repairs, ...readings, ...others], code);
  return direction === 'in' ? unknown(options) : doubtful(options);
}

/** Each price of a sentence that has several, unless they are the parts of one sum. */
function separatePrices(facts: MoneyFacts, context: ParseContext): Money[] {
  if (facts.found.prices.length < 2 || facts.sum || facts.direction !== 'spent') return [];
  return facts.found.prices.flatMap((price) => {
    const currency =
      currencyFor(price, price.currency ?? facts.found.currency, facts, context).value ?? context.homeCurrency;
    return storable([valuesIn(price, currency, facts.purchase)[0]], currency).map((amount) => ({ amount, currency }));
  });
}

export function readMoney(
  facts: MoneyFacts,
  context: ParseContext,
): Pick<ParseResult, 'amount' | 'currency' | 'prices' | 'isUnusualPrice'> {
  const currency = currencyFor(facts.found.prices[0], facts.found.currency, facts, context);
  const amount = readAmount(facts, currency, context);
  return {
    currency,
    amount,
    prices: separatePrices(facts, context),
    isUnusualPrice: isUnusual(Number(amount.value), currency.value ?? context.homeCurrency, facts.purchase),
  };
}
