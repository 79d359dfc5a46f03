import { currencyOf } from '@/lib/constants/currencies';
import type { ParseContext } from '@/types/parse';
import { unitOf } from './money/currencyTable';
import { tripCurrencies } from './money/currencyWords';
import { unique } from './reading';

/** The recognisers' own limit. */
const MOST_HINTS = 100;

/** Words for the recogniser to expect. People come last, so that a large team cannot crowd out the money. */
export function speechHints(context: ParseContext): string[] {
  const currencies = tripCurrencies(context)
    .map(currencyOf)
    .flatMap(({ singular, plural }) => [unitOf(plural), unitOf(singular), plural]);
  const payments = context.paymentMethods.flatMap(({ name, aliases }) => [name, ...aliases]);
  const people = context.people.map(({ name }) => name);
  return unique([...currencies, ...payments, ...people]).slice(0, MOST_HINTS);
}
