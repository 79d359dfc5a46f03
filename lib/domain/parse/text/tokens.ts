import { ABBREVIATIONS } from '@/lib/constants/vocabulary/grammar';
import { foldText } from '@/lib/domain/text';

export interface Token {
  /** As it was written. */
  text: string;
  /** As it compares. */
  word: string;
  kind: 'word' | 'figure' | 'sign';
  /** What parts it from the token before. A dash is a hyphen with a space in front, as in "-20". */
  gap: 'none' | 'hyphen' | 'dash' | 'space' | 'pause';
  /** The gap as it was written. */
  lead: string;
}

export interface Span {
  start: number;
  /** Exclusive. */
  end: number;
}

export const isWithin = (index: number, { start, end }: Span): boolean => start <= index && index < end;

const FIGURE = /\d+(?:[.,:'/]\d+)*|\B\.\d+/u;
const SIGN = /[A-Za-z]{0,2}\p{Sc}|[Ss]\/(?=[. \d]|$)|\/[=-]|[%+&×@#*/½]/u;
const WORD = /(?:\p{L}\.){2,}|[A-Z] [A-Z] [A-Z]\b|\p{L}[\p{L}\p{M}]*(?:'\p{L}+)*/u;
const TOKEN = new RegExp(`(${FIGURE.source})|(${SIGN.source})|${WORD.source}`, 'gu');

function gapOf(lead: string, previous: Token | undefined): Token['gap'] {
  if (lead === '') return 'none';
  if (lead === ' ') return 'space';
  if (/^\. ?$/.test(lead) && ABBREVIATIONS.includes(previous?.word ?? '')) return 'space';
  if (/^[-‑–−]$/.test(lead)) return 'hyphen';
  if (/\s[-–−]$/.test(lead)) return 'dash';
  return /[,.;:!?()–—…\n-]/.test(lead) ? 'pause' : 'space';
}

// Normalising is the dearest step, and most sentences need none of it.
const UNUSUAL = /[^ -~€£¥]/;

const normalised = (transcript: string): string =>
  transcript.replace(/[’‘ʻʼ]/g, "'").replace(/[\uff01-\uff5e\uffe0-\uffe6]/g, (wide) => wide.normalize('NFKC'));

export function tokenize(transcript: string): Token[] {
  const isUsual = !UNUSUAL.test(transcript);
  const plain = isUsual ? transcript : normalised(transcript);
  const tokens: Token[] = [];
  let position = 0;
  for (let match = TOKEN.exec(plain); match; match = TOKEN.exec(plain)) {
    const text = match[0];
    const lead = plain.slice(position, match.index);
    const kind = match[1] ? 'figure' : match[2] ? 'sign' : 'word';
    // "U.S." and "U S D".
    const undotted = text.endsWith('.') || text[1] === ' ' ? text.replace(/[. ]/g, '') : text;
    const word = isUsual ? undotted.toLowerCase() : foldText(undotted);
    tokens.push({ text, word, kind, gap: gapOf(position === 0 ? ` ${lead}` : lead, tokens[tokens.length - 1]), lead });
    position = TOKEN.lastIndex;
  }
  return tokens;
}
