import { currencyOf } from '@/lib/constants/currencies';
import { FAMILIES, NICKNAMES, QUALIFIERS, UNIT_SPELLINGS } from '@/lib/constants/vocabulary/currencies';
import { MISHEARINGS } from '@/lib/constants/vocabulary/mishearings';
import type { CurrencyCode } from '@/types/basics';
import type { ParseContext } from '@/types/parse';
import type { SpeechHints } from '@/types/speech';
import { unitOf } from './money/currencyTable';
import { tripCurrencies } from './money/currencyWords';
import { unique } from './reading';
import { listOf } from './text/phrases';

const spoken = (...lists: (string | undefined)[]) =>
  lists.flatMap((phrases) => listOf(phrases ?? '')).filter((phrase) => /^[\p{Script=Latin}' ]{3,}$/u.test(phrase));

/** What people call a currency, the usual name first. */
export function spokenNamesOf(code: CurrencyCode): string[] {
  const { singular, plural } = currencyOf(code);
  const families = FAMILIES.filter(([, codes]) => codes.includes(code)).map(([phrases]) => phrases);
  const qualified = spoken(QUALIFIERS[code]).map((country) => `${country} ${unitOf(plural)}`);
  const others = spoken(NICKNAMES[code], UNIT_SPELLINGS[unitOf(singular)], ...families);
  return unique([unitOf(plural), unitOf(singular), plural, ...others, ...qualified]);
}

export const speechHints = (context: ParseContext): SpeechHints => ({
  currencies: tripCurrencies(context).map((code) => ({
    names: spokenNamesOf(code),
    soundalikes: spoken(MISHEARINGS[code]),
  })),
  payments: context.paymentMethods.flatMap(({ name, aliases }) => [name, ...aliases]),
  people: context.people.map(({ name }) => name),
});
