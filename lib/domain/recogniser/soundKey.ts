/** A word's consonants, with one letter for those that sound alike, and a dot for each run of vowels. */
export const soundKeyOf = (letters: string): string =>
  letters
    .replace(/gh|(?<=[aeiou])w(?![aeiou])|(?<=a)l(?=k)|(?<=...[^aeiou])e(?=s?$)/g, '')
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
