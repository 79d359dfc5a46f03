import { CHANGE } from '@/lib/constants/vocabulary/intents/change';
import { START } from '@/lib/constants/vocabulary/intents/patterns';
import type { ExpenseReading } from '@/types/parse';
import { namedCategory } from '../category';
import { readExpense } from '../expense';
import { isAsked, sure } from '../reading';
import type { Span } from '../text/tokens';
import type { Outline } from './outline';

export const WITH_PEOPLE = [CHANGE.leaves, CHANGE.joins, CHANGE.paidForThat];

/** The places of the words that say which entry is meant, and whether the new values come before them. */
export function findTarget(outline: Outline): Span & { isLast: boolean } {
  const { slots, sentence } = outline;
  const lead = outline.findAny([...WITH_PEOPLE, CHANGE.step]);
  if (lead)
    return { start: lead.end, end: outline.find(CHANGE.afterTarget, lead.end)?.start ?? slots.length, isLast: true };
  const verb = outline.findAny([CHANGE.fieldOf, CHANGE.editing, CHANGE.verb]);
  // "The taxi was cash, change it" names its entry first.
  const isVerbFirst = verb && (verb.start === 0 || outline.says(CHANGE.fieldOf));
  const start = (isVerbFirst ? verb : outline.find(START))?.end ?? 0;
  const isValue = (place: number) => {
    const { start: token = 0, word = '' } = slots[place] ?? {};
    const isModifier = sentence.isContent(slots[place + 1]?.start ?? -1) && !outline.is(place + 1, CHANGE.filler);
    return (
      !sentence.runsOn(token) ||
      (!isModifier && !sentence.isFree(token) && word !== 'one') ||
      outline.is(place, CHANGE.beforeValue)
    );
  };
  const marked = outline.findAny(CHANGE.ends, start);
  const value = slots.findIndex(
    (_, place) => place >= start && (place > start || !outline.is(place, 'DAY')) && isValue(place),
  );
  return { start, end: marked?.start ?? (value < 0 ? slots.length : value), isLast: false };
}

/** The new values are what the rest of the sentence says, read as an expense. */
export function readValues(outline: Outline, target: Span & { isLast: boolean }): ExpenseReading {
  const { context } = outline;
  const named = { start: target.isLast ? target.start : 0, end: target.end };
  const rest = outline.without([
    named,
    ...[CHANGE.filler, CHANGE.old, CHANGE.denied].flatMap((pattern) => outline.findAll(pattern)),
  ]);
  const isRenamed = outline.says(CHANGE.renaming);
  const category = isRenamed ? undefined : namedCategory(rest, context);
  if (category) rest.claim(category, 'category');
  const { reading } = readExpense(rest, { ...context, usualPaymentMethodId: null });
  const { spoken } = reading;
  if (reading.spread && !isRenamed)
    return { ...reading, spoken: [...spoken.filter((field) => field !== 'item'), 'spread'] };
  if (category)
    return {
      ...reading,
      category: sure(category.value),
      spoken: [...spoken.filter((field) => field !== 'item'), 'category'],
    };
  if (!spoken.includes('item') || isRenamed) return reading;
  // "That was a taxi" is Transport too, and words that name nothing known may be no name at all.
  return isAsked(reading.category) || spoken.length > 1
    ? { ...reading, isItemUnclear: true }
    : { ...reading, spoken: [...spoken, 'category'] };
}
