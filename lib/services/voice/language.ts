import { countryOfZone, localCurrenciesOf } from '@/lib/domain/localCurrency';
import { categoryOfItem } from '@/lib/domain/parse/categoryOfItem';
import { withDefaultCurrency } from '@/lib/domain/parse/money/currency';
import { parse, WARM_UP } from '@/lib/domain/parse/parse';
import { mayGrow, parseSpeech } from '@/lib/domain/parse/speech';
import { speechHints } from '@/lib/domain/parse/speechHints';
import type { Whereabouts } from './context';

function whereaboutsIn(timeZone: string): Whereabouts {
  const country = countryOfZone(timeZone);
  return { country, localCurrencies: country === null ? [] : localCurrenciesOf(country) };
}

/** Everything that brings large tables with it, gathered so that it loads in one piece. */
export const language = {
  categoryOfItem,
  mayGrow,
  parse,
  parseSpeech,
  speechHints,
  WARM_UP,
  whereaboutsIn,
  withDefaultCurrency,
};
