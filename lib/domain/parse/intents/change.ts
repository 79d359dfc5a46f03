import { BUDGET, CHANGE } from '@/lib/constants/vocabulary/intents/change';
import { START } from '@/lib/constants/vocabulary/intents/patterns';
import type { ParseResult, SpokenField } from '@/types/parse';
import { namedCategory } from '../category';
import { readExpense } from '../expense';
import { doubtful, isAsked, sure } from '../reading';
import type { Span } from '../text/tokens';
import type { Evidence, IntentReader } from './intent';
import type { Outline } from './outline';
import { readReference } from './reference';

const WITH_PEOPLE = [CHANGE.leaves, CHANGE.joins, CHANGE.paidForThat];

/** The places of the words that say which entry is meant, and whether the new values come before them. */
function findTarget(outline: Outline): Span & { isLast: boolean } {
  const { slots, sentence } = outline;
  const lead = outline.findAny([...WITH_PEOPLE, CHANGE.step]);
  if (lead)
    return { start: lead.end, end: outline.find('not, instead', lead.end)?.start ?? slots.length, isLast: true };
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
function readValues(
  outline: Outline,
  target: Span & { isLast: boolean },
): Partial<ParseResult> & { spoken: SpokenField[] } {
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

function weighStatement(outline: Outline): Evidence {
  const { sums, sentence } = outline;
  const [sum] = sums;
  const isSecondThought = outline.says(CHANGE.secondThought);
  const isLogged = outline.says(CHANGE.logged);
  const isAboutThat = outline.says(CHANGE.aboutThat);
  const isOpened = outline.says(CHANGE.opensWithSecondThought);
  if (!isSecondThought && !isLogged && !outline.says(CHANGE.aboutOne) && !isAboutThat) return null;
  const { spoken, isItemUnclear } = readValues(outline, findTarget(outline));
  if (spoken.length === 0 || (isItemUnclear && spoken.length === 1))
    return (isLogged || (isAboutThat && isOpened)) && isSecondThought ? 'likely' : null;
  // With an item, a price and a payment it is a whole expense, which may well correct itself.
  const isWhole = sum !== undefined && sentence.has('payment');
  if (isLogged) return isWhole && !isSecondThought ? (sums.length > 1 ? null : 'possible') : 'sure';
  if (isAboutThat) {
    if (sum === undefined) return 'sure';
    return spoken.includes('item')
      ? isOpened
        ? 'possible'
        : null
      : isSecondThought
        ? 'sure'
        : isWhole
          ? 'possible'
          : 'likely';
  }
  if (outline.says(CHANGE.aboutOne)) {
    if (sum === undefined)
      return isSecondThought || (outline.says(CHANGE.definite) && !spoken.includes('item')) ? 'sure' : null;
    if (isWhole) return isOpened || outline.says(CHANGE.wasActually) ? 'possible' : null;
    return isSecondThought && !spoken.includes('item') ? 'sure' : null;
  }
  // "Sorry, 16" and "cash, not card".
  const isBare = sum === undefined ? isOpened || !outline.hasThing() : !outline.hasThing();
  return isBare &&
    (isOpened || sums.length === 0 || !sentence.hasContent({ start: 0, end: sentence.length })) &&
    !isItemUnclear &&
    readReference(outline, findTarget(outline)).words.length === 0
    ? 'sure'
    : null;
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
    if (outline.findAny([CHANGE.editing, CHANGE.step])) return 'sure';
    if (!hasSum && outline.findAny(WITH_PEOPLE)) return 'sure';
    const verb = outline.find(CHANGE.verb);
    // "Lunch 15, make that 16" corrects itself.
    const isOwnCorrection = verb && verb.start > 0 && !outline.says(CHANGE.logged) && (hasSum || outline.hasThing());
    if (!verb || isOwnCorrection) return weighStatement(outline);
    if (hasSum) return outline.says(CHANGE.newValue) && !outline.says(CHANGE.mayBePast) ? 'sure' : null;
    return outline.says(CHANGE.mayBePast) && outline.sentence.has('payment') && !outline.says(CHANGE.secondThought)
      ? 'likely'
      : 'sure';
  },
  read(outline) {
    const target = findTarget(outline);
    const reference = readReference(outline, target);
    const sharers = outline.says(CHANGE.leaves) ? 'leave' : outline.says(CHANGE.joins) ? 'join' : 'replace';
    if (outline.says(CHANGE.step)) {
      const step = outline.says(BUDGET.down) ? 'down' : 'up';
      return {
        ...outline.moneyAt(outline.sums[0]),
        spoken: ['amount', 'currency'],
        reference,
        change: { sharers, step },
      };
    }
    if (sharers === 'replace') return { ...readValues(outline, target), reference, change: { sharers, step: 'to' } };
    const { mePersonId } = outline.context;
    const named = outline.slots
      .slice(0, target.start)
      .filter(({ ids }, place) => ids || outline.is(place, 'me, myself'));
    const ids = named.flatMap((slot) => slot.ids?.[0] ?? mePersonId ?? []);
    const isClear = ids.length === named.length && !named.some(({ isUnsure }) => isUnsure);
    return {
      sharedBy: isClear ? sure(ids) : doubtful([ids]),
      spoken: ['sharedBy'],
      reference,
      change: { sharers, step: 'to' },
    };
  },
};
