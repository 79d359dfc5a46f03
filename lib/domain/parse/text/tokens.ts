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

const FIGURE = /\d+(?:[.,:'/]\d+)*|\B\.\d+/u;
const SIGN = /[A-Za-z]{0,2}\p{Sc}|[Ss]\/(?=[. \d]|$)|\/[=-]|[%+&×@#*/½]/u;
const WORD = /(?:\p{L}\.){2,}|\p{L}[\p{L}\p{M}]*(?:'\p{L}+)*/u;
const TOKEN = new RegExp(`(${FIGURE.source})|(${SIGN.source})|${WORD.source}`, 'gu');

function gapOf(lead: string): Token['gap'] {
  if (lead === '') return 'none';
  if (lead === ' ') return 'space';
  if (/^[-‑–−]$/.test(lead)) return 'hyphen';
  if (/\s[-–−]$/.test(lead)) return 'dash';
  return /[,.;:!?()–—…\n-]/.test(lead) ? 'pause' : 'space';
}

// Folding is the dearest step, and plain English needs none of it.
const fold = (text: string): string => (/^[ -~]*$/.test(text) ? text.toLowerCase() : foldText(text));

export function tokenize(transcript: string): Token[] {
  const plain = transcript
    .replace(/[’‘ʻʼ]/g, "'")
    .replace(/[\uff01-\uff5e\uffe0-\uffe6]/g, (wide) => wide.normalize('NFKC'));
  const tokens: Token[] = [];
  let position = 0;
  for (const match of plain.matchAll(TOKEN)) {
    const [text, figure, sign] = match;
    const lead = plain.slice(position, match.index);
    const kind = figure ? 'figure' : sign ? 'sign' : 'word';
    const word = kind === 'figure' ? text : fold(text.replace(/\./g, ''));
    tokens.push({ text, word, kind, gap: gapOf(position === 0 ? ` ${lead}` : lead), lead });
    position = match.index + text.length;
  }
  return tokens;
}
