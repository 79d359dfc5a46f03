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

/** Builds the vocabulary's tables ahead of the first real sentence, which would otherwise wait for them. */
export const warmUp = (context: ParseContext): void =>
  void parse('we had two coffees for everyone yesterday, it was twelve euros and fifty cents by card', context);
