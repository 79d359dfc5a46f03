import { UNREAL } from '@/lib/constants/vocabulary/intents/patterns';
import { REFUND_WORDS } from '@/lib/constants/vocabulary/intents/refund';
import { readExpense } from '../expense';
import { doubted } from '../reading';
import type { IntentReader } from './intent';

/** Money that comes back for something bought. */
export const refund: IntentReader = {
  intent: 'refund',
  cues: [REFUND_WORDS.sure, REFUND_WORDS.possible],
  weigh(outline) {
    const cue = outline.find(REFUND_WORDS.sure);
    if (!cue) return outline.says(REFUND_WORDS.possible) ? 'likely' : null;
    // "Lunch at the Refund Café".
    if (
      outline.sentence.isProperName(outline.tokensOf(cue).start + 1) &&
      outline.sentence.isProperName(outline.tokensOf(cue).start)
    )
      return 'possible';
    return outline.findAny([REFUND_WORDS.refused, REFUND_WORDS.cost, REFUND_WORDS.given, UNREAL]) ? 'likely' : 'sure';
  },
  rivals: ({ people }) => (people.length > 0 ? ['handover'] : []),
  read(outline) {
    const { reading } = readExpense(outline.without(outline.findAll(REFUND_WORDS.filler)), outline.context);
    // "The tour was 240 and they refunded 90".
    const cue = outline.find(REFUND_WORDS.sure)?.start ?? 0;
    const money = outline.money(outline.sums.find((place) => place >= cue));
    const { day, date } = outline.when;
    const amount = outline.says(REFUND_WORDS.each) ? doubted(reading.amount) : money.amount;
    return { ...reading, ...money, amount, day, date, spread: null };
  },
};
