import { currencyOf } from '@/lib/constants/currencies';
import { MOST_VISITED } from '@/lib/constants/vocabulary/currencies';
import type { CurrencyCode, Day } from '@/types/basics';
import type { ParseContext, Reading } from '@/types/parse';
import { doubtful, sure, unique } from '../reading';
import { tripCurrencies, type CurrencyWord } from './currencyWords';
import { areAtPar } from './size';

type Fits = (currency: CurrencyCode) => boolean;

const MOST_OPTIONS = 6;

const fittingFirst = (codes: CurrencyCode[], fits: Fits) =>
  doubtful(unique([...codes.filter(fits), ...codes]).slice(0, MOST_OPTIONS));

/** Picks a spoken word's currency from its family, by what the trip has used and where the phone is. */
export function spokenCurrency(word: CurrencyWord, context: ParseContext, fits: Fits): Reading<CurrencyCode> {
  const { usedCurrencies, localCurrencies, moved } = context;
  const onTrip = tripCurrencies(context);
  const named = onTrip.filter((code) => word.codes.includes(code));
  const candidates = named.length > 0 ? named : onTrip.filter((code) => word.soundsLike.includes(code));
  const [first] = candidates;
  if (word.isContested) return doubtful(unique([...candidates, ...word.codes]).slice(0, MOST_OPTIONS));
  // Shops in Mexico write "$" too.
  const sharesSign = onTrip.filter(
    (code) => word.isSign && word.usual && currencyOf(code).localSymbol === currencyOf(word.usual).localSymbol,
  );
  if (first === undefined) {
    const meaning = word.usual ?? (word.codes.length === 1 ? word.codes[0] : undefined);
    if (meaning) return sharesSign.length > 0 ? fittingFirst([...sharesSign, meaning], fits) : sure(meaning);
    return word.codes.length > 0
      ? fittingFirst([...MOST_VISITED.filter((code) => word.codes.includes(code)), ...word.codes], fits)
      : doubtful([...word.soundsLike, ...onTrip]);
  }
  if (!fits(first) && sharesSign.some(fits)) return fittingFirst([...candidates, ...sharesSign], fits);
  const local = candidates.filter((code) => localCurrencies.includes(code));
  const isOpen = !usedCurrencies.includes(first) || (moved && local.length > 0);
  return candidates.length > 1 && isOpen ? fittingFirst([...local, ...candidates], fits) : sure(first);
}

export const defaultCurrency = (day: Day, { today, currencyByDay, usedCurrencies, homeCurrency }: ParseContext) =>
  (day === today ? undefined : currencyByDay[day]) ?? usedCurrencies[0] ?? homeCurrency;

/** The trip with `currency` as the one that goes without saying. */
export const withDefaultCurrency = (context: ParseContext, currency: CurrencyCode): ParseContext => ({
  ...context,
  usedCurrencies: unique([currency, ...context.usedCurrencies]),
  currencyByDay: {},
  localCurrencies: [currency],
  moved: false,
});

/** The currency when none is spoken. `fits` says whether the amount is plausible in one. */
export function assumedCurrency(day: Day, context: ParseContext, fits: Fits): Reading<CurrencyCode> {
  const { usedCurrencies, localCurrencies, moved } = context;
  const usual = defaultCurrency(day, context);
  const isLocal = localCurrencies.includes(usual);
  // Where the phone is now says little about an earlier day.
  const leadsWithUsual = isLocal || (day !== context.today && context.currencyByDay[day] !== undefined);
  if (!isLocal && localCurrencies.length > 0 && (moved || usedCurrencies.length === 0)) {
    return fittingFirst(leadsWithUsual ? [usual, ...localCurrencies] : [...localCurrencies, usual], fits);
  }
  const paysLocally = isLocal || localCurrencies.some((code) => usedCurrencies.includes(code));
  const rivals = paysLocally
    ? localCurrencies.filter((code) => code !== usual && !(isLocal && areAtPar(code, usual)))
    : [];
  const plausible = [usual, ...rivals].filter(fits);
  if (plausible.length > 1)
    return doubtful(leadsWithUsual ? plausible : [...plausible.filter((code) => code !== usual), ...plausible]);
  if (plausible[0]) return sure(plausible[0]);
  // Too large for the default is a sign of another currency. Too small is more often a dropped "thousand".
  const others = tripCurrencies(context).filter(fits);
  if (others.length === 0 && rivals.length === 0) return sure(usual);
  return doubtful([...others.filter((code) => localCurrencies.includes(code)), usual, ...others, ...rivals]);
}
