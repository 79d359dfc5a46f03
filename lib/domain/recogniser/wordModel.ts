import type { Member, WordCounts } from '@/types/recogniser';
import type { SpeechHints } from '@/types/speech';
import { classModelOf } from './classTrigrams';
import { CLASS, Lexicon, NUMBER_CLASSES, termsOf } from './lexicon';
import type { WordModel } from './phrasing';
import { nearSounding, sameSounding } from './soundalikes';

/** How the chance of a currency's name divides, and that of one currency among its names. */
const CURRENCY_SHARES = { latest: 0.8, onTrip: 0.17, elsewhere: 0.03 };
const NAME_SHARES = { usual: 0.7, any: 0.3, misheard: 0.3 };
/** The acoustic model writes this for a currency that it does not know, so it counts for less on a trip in another. */
const HABIT = { word: 'dollars', share: 0.15 };
const OWN_PAYMENT_SHARE = 0.1;
const SHORTEST_SOUNDALIKE = 4;
const MONEY_CLASSES = [...NUMBER_CLASSES, CLASS.currency, CLASS.payment];

function scaled(members: Member[], share: number): Member[] {
  const total = members.reduce((sum, [, weight]) => sum + weight, 0);
  return members.map(([written, weight, heard]) => [written, (share * weight) / total, heard]);
}

const evenly = (words: string[]): Member[] => words.map((word) => [word, 1]);

const lessHabit = ([written, weight, heard]: Member): Member => [
  written,
  written === HABIT.word ? weight * HABIT.share : weight,
  heard,
];

function currencyMembers({ names, soundalikes }: SpeechHints['currencies'][number]): Member[] {
  const [usual = ''] = names;
  return [
    [usual, NAME_SHARES.usual],
    ...scaled(evenly(names), NAME_SHARES.any),
    ...scaled(
      soundalikes.map((heard) => [usual, 1, heard]),
      NAME_SHARES.misheard,
    ),
  ];
}

function tripMembers({ members }: WordCounts, { currencies, people, payments }: SpeechHints): WordCounts['members'] {
  const [latest = [], ...others] = currencies.map(currencyMembers);
  return {
    [CLASS.currency]: [
      ...scaled(latest, CURRENCY_SHARES.latest),
      ...scaled(others.flat(), CURRENCY_SHARES.onTrip).map(lessHabit),
      ...scaled(members[CLASS.currency] ?? [], CURRENCY_SHARES.elsewhere).map(lessHabit),
    ],
    [CLASS.payment]: [
      ...scaled(members[CLASS.payment] ?? [], 1 - OWN_PAYMENT_SHARE),
      ...scaled(evenly(payments), OWN_PAYMENT_SHARE),
    ],
    [CLASS.person]: evenly(people.flatMap((name) => [name, ...name.split(' ').slice(0, 1)])),
  };
}

const termsByClass = (members: WordCounts['members']) =>
  Object.fromEntries(Object.entries(members).map(([wordClass, list]) => [wordClass, termsOf(wordClass, list)]));

/** Gives the word model for a trip: the counted one, with that trip's currencies, people and payment methods. */
export function wordModelsOf(counts: WordCounts): (hints: SpeechHints) => WordModel {
  const classModel = classModelOf(counts.trigrams, [...Object.keys(counts.members), ...Object.values(CLASS)]);
  const counted = termsByClass(counts.members);
  const frequent = Object.values(counted)
    .flat()
    .filter(({ wordClass, written, letters }) => wordClass === written && letters.length >= SHORTEST_SOUNDALIKE);
  const wordsLike = sameSounding([...frequent, ...[CLASS.thing, CLASS.payment].flatMap((name) => counted[name] ?? [])]);
  const moneyWords = new Set(MONEY_CLASSES.flatMap((name) => counted[name] ?? []).map(({ letters }) => letters));
  return (hints) => {
    const own = termsByClass(tripMembers(counts, hints));
    const usualNames = hints.currencies.map(({ names }) => names[0]);
    const currenciesLike = nearSounding(
      own[CLASS.currency]?.filter(({ written }) => usualNames.includes(written)) ?? [],
    );
    return {
      classModel,
      lexicon: new Lexicon(Object.values({ ...counted, ...own }).flat()),
      soundalikesOf(parts) {
        const letters = parts.join('');
        if (!parts.some((part) => moneyWords.has(part))) return [...wordsLike(letters), ...currenciesLike(letters)];
        // "Eight" is not "auto", nor "lira" "naira", though "four in its" may be "forints".
        return parts.length > 1 ? currenciesLike(letters) : [];
      },
    };
  };
}
