import type { Pattern } from '@/lib/constants/vocabulary/intents/patterns';
import type { Intent, ParseContext, ParseResult } from '@/types/parse';
import type { Outline } from './outline';

/** `likely` is asked with this intent selected, and `possible` with the expense. */
export type Evidence = 'sure' | 'likely' | 'possible' | null;

export interface IntentReader {
  intent: Intent;
  /** It finds no evidence unless one of these matches, or the sentence names nothing that one buys. */
  cues: Pattern[];
  weigh(outline: Outline): Evidence;
  /** What else it may be, besides an expense. */
  rivals?(context: ParseContext): Intent[];
  /** The fields that differ from those of the sentence read as an expense. */
  read(outline: Outline): Partial<ParseResult>;
}
