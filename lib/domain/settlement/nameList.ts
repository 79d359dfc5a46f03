import { tidyText } from '@/lib/domain/text';

const LIST_MARKER = /^(?:[-*•–]|\d{1,3}[.)])\s+/;
const SURE_SEPARATOR = /[\r\n\u2028\t;、；]/;

/** Not the comma before "Jr.", "III" or a degree. */
const SEPARATING_COMMA = /[,，](?!\s*(?:[JjSs]n?r|II|III|IV|Esq|Ph\.?D|M\.?D|R\.?N|D\.?D\.?S|CPA)\.?\s*(?:[,，]|$))/;

const tidied = (parts: string[]) =>
  parts.map((part) => tidyText(part.replace(/^[\s,，]+|[\s,，]+$/g, '')).replace(LIST_MARKER, '')).filter(Boolean);

/**
 * The names in a typed or pasted list, without its bullets or numbers. A comma can part two people or the halves
 * of "Smith, John", so there may be a second reading. It is the halves where something else parts the people.
 */
export function readNames(text: string): { likely: string[]; other: string[] | null } {
  const whole = tidied(text.split(SURE_SEPARATOR));
  const pieces = whole.map((entry) => tidied(entry.split(SEPARATING_COMMA)));
  const parted = pieces.flat();
  if (parted.length === whole.length) return { likely: whole, other: null };
  const isCommaList = whole.length === 1 || pieces.some(({ length }) => length > 2);
  return isCommaList ? { likely: parted, other: whole } : { likely: whole, other: parted };
}
