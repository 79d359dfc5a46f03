import type { Member, WordCounts } from '@/types/recogniser';
import type { SpeechHints } from '@/types/speech';
import { classModelOf } from './classTrigrams';
import { CLASS, Lexicon, termsOf, type Term } from './lexicon';
import type { WordModel } from './phrasing';
import { soundKeyOf } from './soundKey';

/** How the chance of a currency's name divides, and that of one currency among its names. */
const CURRENCY_SHARES = { latest: 0.8, onTrip: 0.17, elsewhere: 0.03 };
const NAME_SHARES = { usual: 0.7, any: 0.3, misheard: 0.3 };
const OWN_PAYMENT_SHARE = 0.1;
const SHORTEST_SOUND_KEY = 3;
const MOST_SOUNDALIKES = 3;

function scaled(members: Member[], share: number): Member[] {
  const total = members.reduce((sum, [, weight]) => sum + weight, 0);
  return members.map(([written, weight, heard]) => [written, (share * weight) / total, heard]);
}

const evenly = (words: string[]): Member[] => words.map((word) => [word, 1]);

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
      ...scaled(others.flat(), CURRENCY_SHARES.onTrip),
      ...scaled(members[CLASS.currency] ?? [], CURRENCY_SHARES.elsewhere),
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

function bySound(terms: Term[]): Map<string, Term[]> {
  const groups = new Map<string, Term[]>();
  for (const term of [...terms].sort((a, b) => b.probability - a.probability)) {
    const key = soundKeyOf(term.letters);
    const group = groups.get(key) ?? [];
    if (key.length >= SHORTEST_SOUND_KEY && group.length < MOST_SOUNDALIKES) groups.set(key, [...group, term]);
  }
  return groups;
}

/** Gives the word model for a trip: the counted one, with that trip's currencies, people and payment methods. */
export function wordModelsOf(counts: WordCounts): (hints: SpeechHints) => WordModel {
  const classModel = classModelOf(counts.trigrams, [...Object.keys(counts.members), ...Object.values(CLASS)]);
  const counted = termsByClass(counts.members);
  const thingsBySound = bySound(counted[CLASS.thing] ?? []);
  return (hints) => {
    const terms = Object.values({ ...counted, ...termsByClass(tripMembers(counts, hints)) }).flat();
    return { classModel, thingsBySound, lexicon: new Lexicon(terms) };
  };
}
