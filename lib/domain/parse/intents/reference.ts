import { REFERENCE } from '@/lib/constants/vocabulary/intents/change';
import type { Reference } from '@/types/parse';
import type { Span } from '../text/tokens';
import { matches } from './expressions';
import type { Outline } from './outline';

/** "The 85 peso coffee from this morning", "that last one". */
export function readReference(outline: Outline, { start, end }: Span): Reference {
  const { sentence, sums, when } = outline;
  const slots = outline.slots.slice(start, end);
  const sum = sums.find((place) => place >= start && place < end);
  return {
    words: slots
      .filter((slot) => sentence.isContent(slot.start) && !matches(slot.word, REFERENCE.filler))
      .map(({ word }) => word),
    amount: outline.moneyAt(sum).amount.value,
    day: (slots.some(({ word }) => word === 'DAY') && when.date.options.at(-1)) || null,
    personIds: slots.flatMap(({ word, ids = [] }) => (word.startsWith('NAME') ? ids : [])),
    isVague:
      matches(outline.textOf(start, end + 2), REFERENCE.vague) ||
      slots.some((slot) => sentence.role(slot.start) === 'payment' || slot.word === 'FUND'),
    isLatest: matches(outline.textOf(start, end + 2), REFERENCE.latest),
  };
}
