import { distance } from 'fastest-levenshtein';
import { SPOKEN_NAMES } from '@/lib/constants/vocabulary/people';

/** Of both names together. */
const LETTERS_A_SLIP = 7;
const MOST_SLIPS = 2;

/** A name, with one spelling for the ways that it is written: Sara and Sarah, Lucas and Lukas, Stephen and Steven. */
export interface Spelling {
  text: string;
  sound: string;
}

export const spellingOf = (text: string): Spelling => ({
  text,
  sound: (SPOKEN_NAMES.get(text) ?? text)
    .replace(/ph|v/g, 'f')
    .replace(/ck|ch(?=[rl])|c(?![eihy])|q/g, 'k')
    .replace(/x/g, 'ks')
    .replace(/ch/g, 'sh')
    .replace(/g(?=[eiy])/g, 'j')
    .replace(/z/g, 's')
    .replace(/(ey|ie|ee)$|y/g, 'i')
    .replace(/([aeioug])h/g, '$1')
    .replace(/(.)\1/g, '$1'),
});

/** The same sound, or the same first sound and a slip or two, by the name's length. */
export function isNear(a: Spelling, b: Spelling): boolean {
  if (a.sound[0] !== b.sound[0]) return false;
  const letters = a.text.length + b.text.length;
  const slips = Math.min(MOST_SLIPS, Math.floor(letters / LETTERS_A_SLIP));
  return Math.min(distance(a.sound, b.sound), distance(a.text, b.text)) <= slips;
}
