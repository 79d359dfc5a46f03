import { LIMITS } from '@/lib/constants/limits';
import type { Intent, ParseContext, ParseResult } from '@/types/parse';
import { askedFields } from './askedFields';
import { readExpense } from './expense';
import { readIntent } from './intents/intents';
import { readSeveral } from './several';
import { Sentence } from './text/sentence';

const TOO_LONG = `That was too long: ${LIMITS.transcript.toLocaleString('en')} characters at most. Say one expense at a time.`;

/**
 * Reads whatever is said to the ledger. It is pure and never throws.
 * With an `intent`, the sentence is read as that, whatever it sounds like.
 */
export function parse(transcript: string, context: ParseContext, intent?: Intent): ParseResult {
  const problem = transcript.length > LIMITS.transcript ? TOO_LONG : null;
  const sentence = new Sentence(problem ? '' : transcript);
  const meant = readIntent(sentence, context, intent);
  const expense = readExpense(sentence, context);
  const several = readSeveral(sentence, expense, context);
  const result: ParseResult = Object.assign(
    expense.reading,
    { transcript, problem, ask: [], several: [] },
    several,
    meant,
  );
  result.ask = askedFields(result);
  return result;
}

/** Between them, these build the tables and patterns that the first real sentence would otherwise wait for. */
export const WARM_UP = [
  'lunch',
  'two coffees for everyone yesterday, twelve euros and fifty cents by card',
  'what was that',
  'delete that',
  'make that 16',
  'we got a taxi for 12',
  'that was for the hotel 30 card',
  'Ana paid me back 20',
];
