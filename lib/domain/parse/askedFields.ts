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

const QUESTIONS: Record<SpokenField, AskedField> = {
  ...{ amount: 'amount', currency: 'currency', payment: 'payment', category: 'category', date: 'date' },
  ...{ item: 'category', sharedBy: 'people', payer: 'people', spread: 'date' },
} as const;

export function askedFields(result: ParseResult): AskedField[] {
  const { intent, handover, isItemUnclear } = result;
  const ask: AskedField[] = isAsked(intent) ? ['intent'] : [];
  for (const field of fieldsOf(result)) {
    const isDoubtful = field === 'item' ? isItemUnclear : field !== 'spread' && isAsked(result[field]);
    if (isDoubtful && !ask.includes(QUESTIONS[field])) ask.push(QUESTIONS[field]);
  }
  if (handover && (isAsked(handover.from) || isAsked(handover.to))) ask.push('people');
  return ask;
}
