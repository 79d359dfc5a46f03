import type { AskedField, ParseResult, SpokenField } from '@/types/parse';
import { isAsked } from './reading';

const EVERY_FIELD: SpokenField[] = ['amount', 'currency', 'payment', 'item', 'category', 'sharedBy', 'payer', 'date'];

/** The fields that an intent writes. */
export function fieldsOf({ intent, spoken }: ParseResult): SpokenField[] {
  switch (intent.value) {
    case 'expense':
    case 'refund':
      return EVERY_FIELD;
    case 'exchange':
      return ['amount', 'currency', 'payer', 'date'];
    case 'handover':
      return ['amount', 'currency', 'date'];
    case 'change':
      return spoken;
    default:
      return [];
  }
}

export const questionOf = (field: SpokenField): AskedField =>
  field === 'item' ? 'category' : field === 'sharedBy' || field === 'payer' ? 'people' : field;

export function askedFields(result: ParseResult): AskedField[] {
  const { intent, handover, isItemUnclear } = result;
  const ask: AskedField[] = isAsked(intent) ? ['intent'] : [];
  for (const field of fieldsOf(result)) {
    const isDoubtful = field === 'item' ? isItemUnclear : isAsked(result[field]);
    if (isDoubtful && !ask.includes(questionOf(field))) ask.push(questionOf(field));
  }
  if (handover && (isAsked(handover.from) || isAsked(handover.to))) ask.push('people');
  return ask;
}
