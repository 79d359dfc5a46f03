import type { Pattern } from '@/lib/constants/vocabulary/intents/patterns';

const WORD_START = '(?<![^ ])';
const WORD_END = '(?:(?![^ ])|(?<= ))';

const expressions = new Map<Pattern, RegExp>();

/** A pattern matches whole words only, and so does what it looks ahead to. */
function compile(pattern: Pattern): RegExp {
  const closings: string[] = [];
  const source = pattern.replace(/,\s+|\((?:\?<?[=!])?|\)/g, (part) => {
    if (part === ')') return closings.pop() ?? part;
    if (part.startsWith(',')) return '|';
    const looksAhead = part === '(?=' || part === '(?!';
    closings.push(looksAhead ? `)${WORD_END})` : ')');
    return part === '(' ? '(?:' : looksAhead ? `${part}(?:` : part;
  });
  return new RegExp(`${WORD_START}(?:${source})${WORD_END}`);
}

export function expressionOf(pattern: Pattern): RegExp {
  let expression = expressions.get(pattern);
  if (!expression) expressions.set(pattern, (expression = compile(pattern)));
  return expression;
}

export const matches = (text: string, pattern: Pattern): boolean => expressionOf(pattern).test(text);
