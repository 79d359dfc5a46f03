import currencyData from 'cldr-core/supplemental/currencyData.json';
import currencyNames from 'cldr-numbers-full/main/en/currencies.json';
import type { CurrencyCode } from '@/types/basics';

export interface Currency {
  code: CurrencyCode;
  name: string;
  singular: string;
  plural: string;
  /** A symbol that no other currency has in English text, such as € or CA$. */
  symbol: string | null;
  /** The symbol used at home, which several currencies may share. */
  localSymbol: string | null;
  /** The decimals in everyday use. */
  digits: number;
  /** The decimals that a typed amount may have. */
  mostDigits: number;
}

type Tenure = { _from?: string; _to?: string; _tender?: string };
const regions: Record<string, Record<string, Tenure | undefined>[]> = currencyData.supplemental.currencyData.region;
const fractions: Record<string, { _digits: string }> = currencyData.supplemental.currencyData.fractions;
const names: Record<string, Record<string, string | undefined>> = currencyNames.main.en.numbers.currencies;

/** ISO 4217 gives these a minor unit. It has no coins, so CLDR drops it, but bills and statements still carry it. */
const CENTS_ON_PAPER = new Set('AFN ALL COP HUF IDR IQD IRR KPW LAK LBP MGA MMK PKR SOS SYP YER'.split(' '));

/** A country's legal tender today. */
export const currenciesOfCountry = (country: string): CurrencyCode[] =>
  (regions[country] ?? [])
    .flatMap((tenures) => Object.entries(tenures))
    .filter(([, tenure]) => !tenure?._to && tenure?._tender !== 'false')
    .map(([code]) => code);

const COUNTRIES = Object.keys(regions);

export const countriesUsing = (code: CurrencyCode): string[] =>
  COUNTRIES.filter((country) => currenciesOfCountry(country).includes(code));

// Works for a withdrawn currency too, so that an old trip still shows.
export function currencyOf(code: CurrencyCode): Currency {
  const entry = names[code] ?? {};
  const name = entry.displayName ?? code;
  const digits = Number(fractions[code]?._digits ?? 2);
  return {
    code,
    name,
    singular: entry['displayName-count-one'] ?? name,
    plural: entry['displayName-count-other'] ?? name,
    symbol: entry.symbol === code ? null : (entry.symbol ?? null),
    localSymbol: entry['symbol-alt-narrow'] ?? null,
    digits,
    mostDigits: CENTS_ON_PAPER.has(code) ? 2 : digits,
  };
}

/** Every ISO 4217 currency in use, by code. */
export const CURRENCIES: Currency[] = [...new Set(Object.keys(regions).flatMap(currenciesOfCountry))]
  .sort()
  .map(currencyOf);
