import { getAllCountries, getAllTimezones } from 'countries-and-timezones';
import { CURRENCIES, currencyOf } from '@/lib/constants/currencies';
import { HOMOPHONES, SMALL_NUMBERS } from '@/lib/constants/vocabulary/numbers';
import { PAYMENT_WORDS } from '@/lib/constants/vocabulary/payments';
import { PEOPLE_WORDS } from '@/lib/constants/vocabulary/people';
import { spokenNamesOf } from '@/lib/domain/parse/speechHints';
import { KEYWORDS_BY_CATEGORY } from '@/lib/domain/parse/text/keywords';
import { listOf } from '@/lib/domain/parse/text/phrases';
import { CLASS, wordsOf } from '@/lib/domain/recogniser/lexicon';
import type { Member, WordCounts } from '@/types/recogniser';
import { EVERYDAY_ITEMS } from './everyday';
import { spellNumber, type Dialect } from './spellNumber';

export interface Example {
  say: string;
  trip: { people?: string[] };
  want: { currency?: string };
}

/** A word seen in this many sentences is a class of its own. */
const FREQUENT = 5;
const LONGEST_PHRASE = 4;
/** What a word of the parser's vocabulary counts for if no example has it. */
const LISTED = 0.3;
/** How often the acoustic model writes a number as a word that sounds the same. */
const HOMOPHONE_SHARE = 0.1;
/** Each example is counted as written and in two ways aloud. */
const WAYS = 3;
/** A word of no more sentences than this stands in for those never seen. */
const SEEN_ONCE = 1.1;
/** For each way, in the trigrams. The three are neither one sentence nor three. */
const WAY_WEIGHT = 0.5;

const numberClassOf = (value: number) => (value < 10 ? CLASS.ones : value < 20 ? CLASS.teens : CLASS.tens);
const pluralOf = (phrase: string) => phrase.replace(/([^aeiou])y$/, '$1ie').replace(/(s|x|ch|sh)$/, '$1e') + 's';

/** Countries, and the cities that time zones are named for. */
const placeNames = () => [
  ...Object.values(getAllCountries()).map(({ name }) => name),
  ...Object.values(getAllTimezones({ deprecated: true }))
    .filter(({ name, countries }) => name.includes('/') && countries.length > 0)
    .map(({ name }) => name.replace(/.*\//, '')),
];

/** The class of each phrase that the parser knows. A later list overrules an earlier one. */
function listedClasses(): Map<string, string> {
  const things = Object.values(KEYWORDS_BY_CATEGORY).flatMap((groups) => groups.flatMap(({ words }) => listOf(words)));
  const lists: [string, string[]][] = [
    [CLASS.rare, Object.values(PEOPLE_WORDS).flatMap(listOf).flatMap(wordsOf)],
    [CLASS.place, placeNames()],
    [CLASS.thing, [...things, ...EVERYDAY_ITEMS, ...things.filter((thing) => !thing.endsWith('s')).map(pluralOf)]],
    [CLASS.currency, CURRENCIES.flatMap(({ code }) => spokenNamesOf(code))],
    [CLASS.payment, ['cash', 'card', 'credit', 'debit', 'transfer', ...Object.values(PAYMENT_WORDS).flatMap(listOf)]],
    ...Object.entries(SMALL_NUMBERS).map(([value, words]): [string, string[]] => [
      numberClassOf(Number(value)),
      listOf(words).slice(0, 1),
    ]),
  ];
  return new Map(
    lists.flatMap(([wordClass, phrases]) =>
      phrases.map((phrase) => [wordsOf(phrase.toLowerCase()).join(' '), wordClass]),
    ),
  );
}

/** The sentence as it sounds, with its figures and signs in words. */
function aloud({ say, want }: Example, dialect: Dialect): string {
  const unit = spokenNamesOf(want.currency ?? 'USD')[0];
  const spell = (digits: string) => (digits.length > 9 ? '' : spellNumber(Number(digits), dialect));
  return say
    .replace(/[A-Z]*\p{Sc} ?(\d[\d,.]*\d|\d)/gu, `$1 ${unit}`)
    .replace(/\p{Sc}/gu, ` ${unit}`)
    .replace(/\b[A-Z]{3}\b/g, (code) => (currencyOf(code).name === code ? code : ` ${unit}`))
    .replace(/(\d)[,.](?=\d{3})/g, '$1')
    .replace(/\d+/g, (digits) => ` ${spell(digits)} `);
}

/** The acoustic model often writes 740 as "seven four zero". Other runs of digits are left: "four two seven" may be 47. */
const hundredsByDigit = () =>
  Array.from({ length: 90 }, (_, index): Member => {
    const figure = String(100 + 10 * index);
    return [figure, 1, [...figure].map((digit) => spellNumber(Number(digit), 'american')).join(' ')];
  });

/** Counts the word model from labelled sentences and the parser's vocabulary. */
export function countWords(examples: Example[]): WordCounts {
  const listed = listedClasses();

  function classify(text: string, people: string[]): [written: string, wordClass?: string][] {
    const words = wordsOf(text);
    const found: [string, string?][] = [];
    while (words.length > 0) {
      let length = Math.min(LONGEST_PHRASE, words.length);
      const phrase = () => words.slice(0, length).join(' ');
      const classOf = () => (people.includes(phrase()) ? CLASS.person : listed.get(phrase().toLowerCase()));
      while (length > 1 && !classOf()) length--;
      const wordClass = /^\d/.test(phrase()) ? CLASS.figure : classOf();
      found.push([phrase().toLowerCase(), wordClass === CLASS.rare ? undefined : wordClass]);
      words.splice(0, length);
    }
    return found;
  }

  const sentences = examples.flatMap((example) => {
    const people = (example.trip.people ?? []).flatMap((name) => [name, ...name.split(' ')]);
    return [example.say, aloud(example, 'american'), aloud(example, 'british')].map((text) => classify(text, people));
  });
  const seen = new Map<string, number>();
  for (const [written, wordClass] of sentences.flat())
    if (wordClass !== CLASS.person) seen.set(written, (seen.get(written) ?? 0) + 1 / WAYS);

  const ownClassOf = (word: string) => {
    const count = seen.get(word) ?? 0;
    return count >= FREQUENT ? word : count > SEEN_ONCE ? CLASS.rare : CLASS.unknown;
  };
  const trigrams: WordCounts['trigrams'] = {};
  for (const sentence of sentences) {
    const classes = [
      CLASS.edge,
      CLASS.edge,
      ...sentence.map(([word, wordClass]) => wordClass ?? ownClassOf(word)),
      CLASS.edge,
    ];
    for (let end = 3; end <= classes.length; end++) {
      const key = classes.slice(end - 3, end).join(' ');
      trigrams[key] = (trigrams[key] ?? 0) + WAY_WEIGHT;
    }
  }

  const members: Record<string, Member[]> = {};
  for (const word of new Set([...listed.keys(), ...seen.keys()])) {
    if (/\d/.test(word) || word === '') continue;
    const known = listed.get(word);
    const own = ownClassOf(word);
    const wordClass = known && known !== CLASS.rare ? known : own === CLASS.unknown ? CLASS.rare : own;
    (members[wordClass] ??= []).push([word, Math.round(10 * ((seen.get(word) ?? 0) + LISTED)) / 10]);
  }
  for (const [value, words] of Object.entries(HOMOPHONES)) {
    const written = spellNumber(Number(value), 'american');
    const weight = (seen.get(written) ?? 0) * HOMOPHONE_SHARE;
    members[numberClassOf(Number(value))]?.push(...listOf(words).map((heard): Member => [written, weight, heard]));
  }
  return { trigrams, members: { ...members, [CLASS.figure]: hundredsByDigit() } };
}
