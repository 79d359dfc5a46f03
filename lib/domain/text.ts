/** Text as typed, without stray spaces. */
export const tidyText = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** The form in which names compare and searches match: no letter case, Latin accents or stray spaces. */
export const foldText = (text: string): string =>
  tidyText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString()} ${count === 1 ? one : many}`;

/** "A", "A and B", "A, B and C". */
export const joinWithAnd = (parts: string[]): string =>
  parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`;
