import { distance } from 'fastest-levenshtein';
import type { Term } from './lexicon';

const SHORTEST_KEY = 3;
const MOST_ALIKE = 3;
/** One sound in this many may differ. */
const SOUNDS_A_SLIP = 3.5;

/** A word's consonants, with one letter for those that sound alike, and a dot for each run of vowels. */
const soundKeyOf = (letters: string): string =>
  letters
    .replace(/gh|(?<=w)h|(?<=[aeiou])w(?![aeiou])|(?<=a)l(?=k)|(?<=...[^aeiou])e(?=s?$)/g, '')
    .replace(/ph|th|v/g, 'f')
    .replace(/t?ch|sh|j|ti(?=on)/g, 'S')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/x/g, 'ks')
    .replace(/[cqg]/g, 'k')
    .replace(/b/g, 'p')
    .replace(/d/g, 't')
    .replace(/m/g, 'n')
    .replace(/[aeiouy]+/g, '.')
    .replace(/(.)\1+/g, '$1');

/** Finds the likeliest few of many terms that sound the same as some letters. */
export function sameSounding(terms: Term[]): (letters: string) => Term[] {
  const groups = new Map<string, Term[]>();
  for (const term of [...terms].sort((a, b) => b.probability - a.probability)) {
    const key = soundKeyOf(term.letters);
    const group = groups.get(key) ?? [];
    if (key.length >= SHORTEST_KEY && group.length < MOST_ALIKE) groups.set(key, [...group, term]);
  }
  return (letters) => (groups.get(soundKeyOf(letters)) ?? []).filter((term) => term.letters !== letters);
}

/** Finds the nearest of a few terms, if it sounds much like some letters: "quetzales" for "could solace". */
export function nearSounding(terms: Term[]): (letters: string) => Term[] {
  const keyed = terms
    .map((term) => ({ term, key: soundKeyOf(term.letters) }))
    .filter(({ key }) => key.length >= SHORTEST_KEY);
  return (letters) => {
    const heard = soundKeyOf(letters);
    const [nearest] = keyed
      .filter(({ key }) => distance(heard, key) * SOUNDS_A_SLIP <= key.length)
      .map(({ term }) => term)
      .sort((a, b) => distance(letters, a.letters) - distance(letters, b.letters));
    return nearest && nearest.letters !== letters ? [nearest] : [];
  };
}
