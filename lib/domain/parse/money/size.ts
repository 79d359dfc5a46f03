import type Big from 'big.js';
import { currencyOf } from '@/lib/constants/currencies';
import {
  DEAR_FROM,
  PRICE_RANGES,
  RARE_FROM,
  ROUGH_UNITS_PER_DOLLAR,
  WHOLE_PRICES_FROM,
  type PriceRange,
} from '@/lib/constants/sizes';
import { MIL } from '@/lib/constants/vocabulary/numbers';
import { isTooLarge } from '@/lib/domain/money/decimal';
import type { CurrencyCode } from '@/types/basics';
import type { Numeral } from './numerals';

/** What is known of the thing bought. */
export interface Purchase {
  range: PriceRange;
  /** Counted, plural or shared, so it may cost many times as much. */
  isBulk: boolean;
}

const BULK_FACTOR = 8;
const RARE_BULK_FACTOR = 2;
/** In US dollars. No number of snacks or T-shirts comes to more. */
const LARGEST_BULK = 12_000;
/** From this many units to the dollar, people leave the thousands unsaid, and nothing costs less than one. */
const THOUSANDS_FROM = 10_000;
/** Fewer units to the dollar than this: the euro, the pound, the other dollars. */
const LARGE_UNIT = 2;

export const hasWholePrices = (currency: CurrencyCode): boolean =>
  (ROUGH_UNITS_PER_DOLLAR[currency] ?? 1) >= WHOLE_PRICES_FROM;

export const areAtPar = (a: CurrencyCode, b: CurrencyCode): boolean =>
  ROUGH_UNITS_PER_DOLLAR[a] === ROUGH_UNITS_PER_DOLLAR[b];

const inDollars = (value: Big, currency: CurrencyCode) => value.toNumber() / (ROUGH_UNITS_PER_DOLLAR[currency] ?? NaN);

export function isAbsurd(value: Big, currency: CurrencyCode, { range, isBulk }: Purchase): boolean {
  if (!ROUGH_UNITS_PER_DOLLAR[currency]) return value.eq(0) || isTooLarge(value.toFixed());
  if (ROUGH_UNITS_PER_DOLLAR[currency] >= THOUSANDS_FROM && value.lt(1000)) return true;
  const dollars = inDollars(value, currency);
  const { least, most } = PRICE_RANGES[range];
  return dollars < least || dollars > Math.max(most, isBulk ? Math.min(most * BULK_FACTOR, LARGEST_BULK) : 0);
}

/** Prices are lower in most countries whose unit is small, so only the others have a usual least. */
export function isUnusual(amount: number, currency: CurrencyCode, { range, isBulk }: Purchase): boolean {
  const units = ROUGH_UNITS_PER_DOLLAR[currency] ?? NaN;
  const dollars = amount / units;
  return (
    (units < LARGE_UNIT && dollars < PRICE_RANGES[range].usual) || (!isBulk && dollars > (DEAR_FROM[range] ?? Infinity))
  );
}

/** A recogniser writes "nine fifty" and "nine hundred fifty" alike, and for this thing the larger would be rare. */
export function mayHaveLostPoint({ value, isSpelled, form }: Numeral, currency: CurrencyCode, purchase: Purchase) {
  const rare = (RARE_FROM[purchase.range] ?? Infinity) * (purchase.isBulk ? RARE_BULK_FACTOR : 1);
  const isRunTogether = !isSpelled && form === 'plain' && /^\d\d?(?!00)\d\d$/.test(value.toFixed());
  return isRunTogether && !hasWholePrices(currency) && inDollars(value, currency) > rare;
}

/** What the number means in this currency, best first. More than one is a question. */
export function valuesIn({ value, form }: Numeral, currency: CurrencyCode, purchase: Purchase): [Big, ...Big[]] {
  const hasThreeDecimals = currencyOf(currency).digits === 3;
  switch (form) {
    case 'pair':
    case 'clock': {
      const hundreds = value.times(100);
      if (hasWholePrices(currency)) return value.lt(100) ? [hundreds] : [value, hundreds];
      return inDollars(value, currency) < PRICE_RANGES[purchase.range].usual ? [hundreds, value] : [value];
    }
    case 'dotted':
      if (hasThreeDecimals) return [value];
      return hasWholePrices(currency) ? [value.times(1000)] : [value.times(1000), value];
    case 'grouped':
      return hasThreeDecimals ? [value.div(1000), value] : [value];
    case 'mil':
      return MIL.currencies.includes(currency) ? [value.div(1000), value] : [value];
    default:
      return [value];
  }
}

export const isPlausible = (price: Numeral, currency: CurrencyCode, purchase: Purchase): boolean =>
  valuesIn(price, currency, purchase).some((value) => !isAbsurd(value, currency, purchase));
