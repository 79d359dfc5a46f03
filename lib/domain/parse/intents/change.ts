import { CLAUSE_WORDS } from '@/lib/constants/vocabulary/clauses';
import { BUDGET, CHANGE } from '@/lib/constants/vocabulary/intents/change';
import type { ParseResult } from '@/types/parse';
import { doubtful, sure } from '../reading';
import { isWithin, type Span } from '../text/tokens';
import { findTarget, readValues, WITH_PEOPLE } from './changeWords';
import type { Evidence, IntentReader } from './intent';
import type { Outline } from './outline';
import { readReference } from './reference';

/** A sentence with no verb of changing: "that was cash", "the taxi was 12 not 15", "sorry, 16". */
function weighStatement(outline: Outline): Evidence {
  const { sums, sentence } = outline;
  const isSecondThought = outline.says(CHANGE.secondThought);
  const isLogged = outline.says(CHANGE.logged);
  const isAboutThat = outline.says(CHANGE.aboutThat);
  const isAboutOne = outline.says(CHANGE.aboutOne);
  if (!isSecondThought && !isLogged && !isAboutOne && !isAboutThat) return null;
  const opensSo = outline.says(CHANGE.opensWithSecondThought);
  const target = findTarget(outline);
  const { spoken, isItemUnclear } = readValues(outline, target);
  const [hasSum, hasItem] = [sums.length > 0, spoken.includes('item')];
  // With a price and a payment it is a whole expense, which may well correct itself.
  const isWhole = hasSum && sentence.has('payment');

  if (spoken.length === (isItemUnclear ? 1 : 0))
    return (isLogged || (isAboutThat && opensSo)) && isSecondThought ? 'likely' : null;
  if (isLogged && (isSecondThought || !isWhole)) return 'sure';
  if (isLogged) return sums.length > 1 ? null : 'possible';
  // "That was a great dinner".
  if (hasItem && sentence.mayHave(CLAUSE_WORDS.opinion) && sentence.findAll(CLAUSE_WORDS.opinion).length > 0)
    return null;
  if (isAboutThat) {
    if (hasSum && hasItem) return opensSo ? 'possible' : null;
    if (isSecondThought) return 'sure';
    if (isWhole) return 'possible';
    return hasSum || hasItem || outline.says(CHANGE.present) ? 'likely' : 'sure';
  }
  if (isAboutOne) {
    if (isWhole) return opensSo || outline.says(CHANGE.wasActually) ? 'possible' : null;
    if (hasSum) return isSecondThought && !hasItem ? 'sure' : null;
    if (isSecondThought) return 'sure';
    if (hasItem || !outline.says(CHANGE.definite)) return null;
    return outline.says(CHANGE.present) ? 'likely' : 'sure';
  }
  if (isItemUnclear || readReference(outline, target).words.length > 0) return null;
  if (!hasSum) return opensSo || !outline.hasThing() ? 'sure' : null;
  return !outline.hasThing() && (opensSo || !sentence.hasContent({ start: 0, end: sentence.length })) ? 'sure' : null;
}

/** However it is put, with no sum it is no new expense: "I paid that with the Amex actually". */
function speaksOfAnEntry(outline: Outline): boolean {
  const { sentence } = outline;
  if (outline.findAny([CHANGE.logged, CHANGE.fieldOf])) return true;
  const hasValue = sentence.has('payment') || sentence.has('people') || outline.says(CHANGE.contrast);
  return hasValue && outline.says(CHANGE.that);
}

function peopleAt(outline: Outline, places: Span | null) {
  const named = outline.slots.filter(
    ({ ids }, place) => places && isWithin(place, places) && (ids || outline.is(place, CHANGE.me)),
  );
  const ids = named.flatMap((slot) => slot.ids?.[0] ?? outline.context.mePersonId ?? []);
  return { ids, isClear: ids.length === named.length && !named.some(({ isUnsure }) => isUnsure) };
}

function readChange(outline: Outline, target: ReturnType<typeof findTarget>): Partial<ParseResult> {
  if (outline.says(CHANGE.step)) {
    return {
      ...outline.money(),
      spoken: outline.slots[outline.sums[0] ?? 0]?.price?.currency ? ['amount', 'currency'] : ['amount'],
      change: { step: outline.says(BUDGET.down) ? 'down' : 'up' },
    };
  }
  const [leaves, joins] = [outline.find(CHANGE.leaves), outline.find(CHANGE.joins)];
  if (leaves || joins) {
    const { ids, isClear } = peopleAt(outline, leaves ?? joins);
    // Where it is unclear who is meant, the sharers are asked for whole.
    if (!isClear) return { sharedBy: doubtful([]), spoken: ['sharedBy'], change: { step: 'to' } };
    return {
      sharedBy: sure(leaves ? [] : ids),
      spoken: ['sharedBy'],
      change: { step: 'to', leaving: leaves ? ids : [] },
    };
  }
  const values = readValues(outline, target);
  // "For Ana too", "for Ana instead of Ben".
  const denied = peopleAt(outline, outline.find(CHANGE.denied)).ids;
  const leaving = denied.length > 0 || outline.says(CHANGE.too) ? denied : undefined;
  const mayBeNew =
    values.spoken.includes('amount') &&
    !outline.findAny([CHANGE.editing, CHANGE.verb, CHANGE.logged, CHANGE.fieldOf]) &&
    outline.retracted === null;
  return { ...values, change: { step: 'to', leaving, mayBeNew } };
}

export const change: IntentReader = {
  intent: 'change',
  cues: [
    ...WITH_PEOPLE,
    CHANGE.editing,
    CHANGE.step,
    CHANGE.verb,
    CHANGE.aboutThat,
    CHANGE.logged,
    CHANGE.secondThought,
  ],
  weigh(outline) {
    const hasSum = outline.sums.length > 0;
    if (outline.findAny([CHANGE.editing, CHANGE.step]) || (!hasSum && outline.findAny(WITH_PEOPLE))) return 'sure';
    const verb = outline.find(CHANGE.verb);
    // "Lunch 15, make that 16" corrects itself.
    const isOwnCorrection = verb && verb.start > 0 && !outline.says(CHANGE.logged) && (hasSum || outline.hasThing());
    if (!verb || isOwnCorrection)
      return weighStatement(outline) ?? (!hasSum && speaksOfAnEntry(outline) ? 'likely' : null);
    const mayBePast = outline.says(CHANGE.mayBePast);
    if (hasSum) return outline.says(CHANGE.newValue) && !mayBePast ? 'sure' : null;
    return mayBePast && outline.sentence.has('payment') && !outline.says(CHANGE.secondThought) ? 'likely' : 'sure';
  },
  read(outline) {
    const target = findTarget(outline);
    const reference = readReference(outline, target);
    // "550, not 500" is of the entry that is 500.
    const old = outline.find(CHANGE.old);
    const amount = reference.amount ?? (old && readReference(outline, old).amount) ?? outline.retracted;
    return { ...readChange(outline, target), reference: { ...reference, amount } };
  },
};
