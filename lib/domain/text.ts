// U+2800 is the empty Braille cell.
const VISIBLE = /[^\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/u;

// Unlike joiners and variation selectors, these change no letter's shape.
const UNSEEN_MARKS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

export const tidySpaces = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Text as typed, without stray spaces or words that show nothing. A joiner inside a word or an emoji stays. */
export const tidyText = (text: string): string =>
  text
    .split(/\s+/)
    .filter((word) => VISIBLE.test(word))
    .join(' ');

/** The form in which names compare and searches match: no letter case, Latin accents, unseen marks or stray spaces. */
export const foldText = (text: string): string =>
  tidyText(text)
    .replace(UNSEEN_MARKS, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString()} ${count === 1 ? one : many}`;

/** "A", "A and B", "A, B and C". */
export const joinWithAnd = (parts: string[]): string =>
  parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`;

/** "Food · Card", with only the parts that there are. */
export const joinDetails = (parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');
