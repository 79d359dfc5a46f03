import { formatMoney } from '@/lib/domain/money/format';
import type { CurrencyCode, Decimal } from '@/types/basics';
import type { GivenRate, Priced } from '@/types/rates';
import { rateOf } from './rate';

/** A form's money as it stands. The amount is null while it is empty or invalid. */
export interface TypedMoney {
  amount: Decimal | null;
  currency: CurrencyCode;
}

export function givenRateOf(entry: Priced): GivenRate | null {
  const { amount, currency, homeCurrency, rate, rateSource: source, convertedAmount: charged } = entry;
  const money = { amount, currency, homeCurrency };
  if (source === 'charged' && charged !== null) return { source, charged, ...money };
  return source === 'typed' && rate !== null ? { source, rate, ...money } : null;
}

/**
 * What becomes of an own rate once the form's money has changed. A typed rate holds for any amount of its currency.
 * A charge was for one sum, and only the user knows whether the sum was mistyped or the charge is another too.
 */
export function fateOf(given: GivenRate, money: TypedMoney, home: CurrencyCode): 'holds' | 'lapses' | 'inDoubt' {
  if (given.homeCurrency !== home || money.currency === home) return 'lapses';
  const isSameCurrency = given.currency === money.currency;
  if (given.source === 'typed') return isSameCurrency ? 'holds' : 'lapses';
  return isSameCurrency && given.amount === (money.amount ?? given.amount) ? 'holds' : 'inDoubt';
}

/** The own rate that a form shows and saves. */
export const rateInForce = (given: GivenRate | null, money: TypedMoney, home: CurrencyCode): GivenRate | null =>
  given && fateOf(given, money, home) !== 'lapses' ? given : null;

export const typedRateOf = (given: GivenRate): Decimal =>
  given.source === 'typed' ? given.rate : rateOf(given.charged, given.amount);

/** "The card charged $103.45 for 760.00 GTQ" or "Your own rate was from GTQ to USD". */
export function describeGiven(given: GivenRate): string {
  const { amount, currency, homeCurrency: home } = given;
  if (given.source === 'typed') return `Your own rate was from ${currency} to ${home}`;
  return `The card charged ${formatMoney(given.charged, home)} for ${formatMoney(amount, currency, home)}`;
}
