import { CLAUSE_WORDS } from '@/lib/constants/vocabulary/clauses';
import { NONE } from '@/lib/constants/vocabulary/intents/none';
import { UNREAL } from '@/lib/constants/vocabulary/intents/patterns';
import { clausesOf } from '../text/clauses';
import type { IntentReader } from './intent';
import type { Outline } from './outline';

const nothing = () => ({});

/** "Don't log that", "remind me to pay the hotel". */
export const denial: IntentReader = {
  intent: 'none',
  cues: [NONE.denial],
  weigh: (outline) => (outline.says(NONE.denial) ? 'sure' : null),
  read: nothing,
};

/** The only sum is one that was planned, quoted or turned down. */
function isUnspent(outline: Outline): boolean {
  const { sums, slots, sentence } = outline;
  const [sum = slots.length] = sums;
  if (sums.length > 1) return false;
  if (!sentence.has('payment') && outline.find(NONE.passedUp, sum)) return true;
  const cue = outline.find(UNREAL);
  if (!cue || cue.start > sum || outline.find(NONE.paidAfterAll, sum)) return false;
  const isOtherClause = ({ start }: { start: number }, offset: number) =>
    !sentence.runsOn(start) || outline.is(cue.end + offset, NONE.afterAll);
  return !slots.slice(cue.end, sum + 1).some(isOtherClause);
}

export const unspent: IntentReader = {
  intent: 'none',
  cues: [NONE.passedUp, UNREAL],
  weigh: (outline) => (isUnspent(outline) ? 'sure' : null),
  read: nothing,
};

/** Talk with no money in it, that tells of something other than a purchase. */
export const overheard: IntentReader = {
  intent: 'none',
  cues: [CLAUSE_WORDS.copula, CLAUSE_WORDS.verb],
  weigh({ sentence, sums }) {
    if (sums.length > 0 || sentence.has('payment')) return null;
    const clauses = clausesOf(sentence).filter((clause) => sentence.hasContent(clause));
    return clauses.length > 0 && clauses.every(({ verb, opinion }) => verb !== null || opinion) ? 'sure' : null;
  },
  read: nothing,
};
