import { getAllCountries } from 'countries-and-timezones';
import { CURRENCIES, currenciesOfCountry } from '@/lib/constants/currencies';
import * as words from '@/lib/constants/vocabulary/currencies';
import type { Phrases } from '@/lib/constants/vocabulary/grammar';
import { MISHEARINGS } from '@/lib/constants/vocabulary/mishearings';
import type { CurrencyCode } from '@/types/basics';
import { unique } from '../reading';
import { lazy, listOf, PhraseTable } from '../text/phrases';

export interface CurrencyMeaning {
  /** The currencies that go by this word. */
  codes: CurrencyCode[];
  /** Those that dictation may have turned into it. */
  soundsLike: CurrencyCode[];
  /** What it means on a trip that has none of them. */
  usual?: CurrencyCode;
}

export const unitOf = (name: string): string => name.slice(name.lastIndexOf(' ') + 1).toLowerCase();

const codesOfUnit = (unit: string): CurrencyCode[] =>
  CURRENCIES.filter(({ code, singular }) => code === unit || unitOf(singular) === unit).map(({ code }) => code);

export const currencyTable = lazy(() => {
  const table = new PhraseTable<CurrencyMeaning>();
  const add = (phrases: Phrases, { codes = [], soundsLike = [], ...rest }: Partial<CurrencyMeaning>) => {
    for (const phrase of listOf(phrases)) {
      table.update(phrase, (known) => ({
        ...known,
        ...rest,
        codes: unique([...(known?.codes ?? []), ...codes]),
        soundsLike: unique([...(known?.soundsLike ?? []), ...soundsLike]),
      }));
    }
  };
  for (const { code, name, singular, plural, symbol, localSymbol } of CURRENCIES) {
    // Dictation writes "$" for the word "dollars", so the sign never stands for pesos.
    const signs = [symbol, localSymbol].filter((sign) => sign && sign !== '$');
    add([code, [...code].join(' '), name, singular, plural, unitOf(singular), unitOf(plural), ...signs].join(), {
      codes: [code],
    });
  }
  for (const [unit, phrases] of Object.entries(words.UNIT_SPELLINGS)) add(phrases, { codes: codesOfUnit(unit) });
  for (const [phrases, codes] of words.FAMILIES) add(phrases, { codes });
  for (const [code, phrases] of Object.entries(words.NICKNAMES)) add(phrases, { codes: [code] });
  for (const [code, phrases] of Object.entries(words.LETTER_SIGNS)) add(phrases, { codes: [code] });
  for (const [code, phrases] of Object.entries(MISHEARINGS)) {
    // Dictation also writes such a plural as a possessive: "80 Durham's".
    add(`${phrases},${phrases.replace(/s(?=,|$)/g, "'s")}`, { soundsLike: [code] });
  }
  for (const [usual, phrases] of Object.entries(words.USUAL_MEANINGS)) add(phrases, { usual });
  return table;
});

export const subunitTable = lazy(() =>
  words.SUBUNITS.reduce(
    (table, { words: phrases, per, of }) => table.add(phrases, { codes: of.flatMap(codesOfUnit), per }),
    new PhraseTable<{ codes: CurrencyCode[]; per: number }>(),
  ),
);

/** "Canadian", "Kenya", "US": the currencies that each can pick out of a family. */
export const qualifierTable = lazy(() => {
  const table = new PhraseTable<CurrencyCode[]>();
  const add = (phrase: string, codes: CurrencyCode[]) =>
    table.update(phrase, (known = []) => unique([...known, ...codes]));
  for (const { code, singular } of CURRENCIES) {
    if (singular.includes(' ')) add(singular.slice(0, singular.lastIndexOf(' ')), [code]);
    if (words.QUALIFIERS[code]) for (const phrase of listOf(words.QUALIFIERS[code])) add(phrase, [code]);
  }
  for (const { id, name } of Object.values(getAllCountries())) add(name, currenciesOfCountry(id));
  return table;
});
