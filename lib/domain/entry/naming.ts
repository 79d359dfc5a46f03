import { ARTICLES, PREPOSITIONS } from '@/lib/constants/vocabulary/grammar';
import { foldText } from '@/lib/domain/text';

function isAmong(phrases: string) {
  const words = new Set(phrases.split(/,\s+/));
  return (word: string) => words.has(word);
}

const [isArticle, isPreposition] = [isAmong(ARTICLES), isAmong(PREPOSITIONS)];

/** The words by which an item is named, without plural endings. `main` are those before any "to" or "at". */
export function wordsOf(text: string): { all: string[]; main: string[] } {
  const words = foldText(text)
    .split(/[\s,.-]+/)
    .filter((word) => word !== '' && !isArticle(word));
  const tail = words.findIndex((word, index) => index > 0 && isPreposition(word));
  const stems = (some: string[]) =>
    some.filter((word) => !isPreposition(word)).map((word) => word.replace(/['’]?s$/, ''));
  return { all: stems(words), main: stems(tail < 0 ? words : words.slice(0, tail)) };
}

const isPartOf = (some: string[], all: string[]) => some.length > 0 && some.every((word) => all.includes(word));

/**
 * The items that `said` names, or else those that only share a word with it. "The hotel" names "Hotel Sol", and only
 * touches "Taxi to the hotel".
 */
export function namedBy<Item>(said: string, items: Item[], nameOf: (item: Item) => string) {
  const spoken = wordsOf(said);
  const touched = items.filter((item) => wordsOf(nameOf(item)).all.some((word) => spoken.all.includes(word)));
  const named = touched.filter((item) => {
    const { all, main } = wordsOf(nameOf(item));
    return isPartOf(spoken.all, all)
      ? spoken.main.some((word) => main.includes(word))
      : isPartOf(all, spoken.all) && isPartOf(spoken.main.slice(-1), all);
  });
  return { matches: named.length > 0 ? named : touched, isExact: named.length > 0 };
}
