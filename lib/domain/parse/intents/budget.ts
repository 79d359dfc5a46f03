import { BUDGET } from '@/lib/constants/vocabulary/intents/change';
import { WHOLE_TRIP } from '@/types/parse';
import { namedCategory } from '../category';
import { withDefaultCurrency } from '../money/currency';
import type { IntentReader } from './intent';

/** "Set the food budget to 300". A budget is in the home currency, whatever was last spent. */
export const budget: IntentReader = {
  intent: 'change',
  cues: [BUDGET.setting],
  weigh: (outline) =>
    outline.says(BUDGET.setting) && !outline.says(BUDGET.filing) && !outline.sentence.has('payment') ? 'sure' : null,
  read(outline) {
    const { sentence, context, sums } = outline;
    const named = namedCategory(sentence, context)?.value ?? (outline.says(BUDGET.whole) ? WHOLE_TRIP : null);
    const atHome = withDefaultCurrency(context, context.homeCurrency);
    return {
      ...(outline.says(BUDGET.fromTo) ? outline.moneyAt(sums[1], atHome) : outline.money(sums[0], atHome)),
      spoken: ['amount', 'currency'],
      change: {
        sharers: 'replace',
        budgetOf: outline.says(BUDGET.perDay) ? null : named,
        step: !outline.says(BUDGET.step) ? 'to' : outline.says(BUDGET.down) ? 'down' : 'up',
      },
    };
  },
};
