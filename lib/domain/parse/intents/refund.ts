import { UNREAL } from '@/lib/constants/vocabulary/intents/patterns';
import { REFUND_WORDS } from '@/lib/constants/vocabulary/intents/refund';
import { readExpense } from '../expense';
import type { IntentReader } from './intent';

/** Money that comes back for something bought. */
export const refund: IntentReader = {
  intent: 'refund',
  cues: [REFUND_WORDS.sure, REFUND_WORDS.possible],
  weigh(outline) {
    if (!outline.says(REFUND_WORDS.sure)) return outline.says(REFUND_WORDS.possible) ? 'likely' : null;
    return outline.findAny([REFUND_WORDS.refused, REFUND_WORDS.cost, REFUND_WORDS.given, UNREAL]) ? 'likely' : 'sure';
  },
  rivals: ({ people }) => (people.length > 0 ? ['handover'] : []),
  read(outline) {
    const { reading } = readExpense(outline.without(outline.findAll(REFUND_WORDS.filler)), outline.context);
    // "The tour was 240 and they refunded 90".
    const cue = outline.find(REFUND_WORDS.sure)?.start ?? 0;
    const money = outline.money(outline.sums.find((place) => place >= cue));
    const { day, date } = outline.when;
    return { ...reading, ...money, day, date, spread: null };
  },
};
