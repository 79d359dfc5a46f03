import { PEOPLE_WORDS as WORDS } from '@/lib/constants/vocabulary/people';
import type { Id } from '@/types/basics';
import type { Reading } from '@/types/parse';
import { doubtful, unknown } from '../reading';
import type { Name, Roster } from './names';

/** Not in "taxi to Victoria" or "Grace Hotel", nor a word whose capital only opens the sentence. */
function strayNameAt(roster: Roster, start: number): Name | null {
  const { sentence } = roster;
  if (start === 0 || !sentence.isCapitalised(start) || sentence.before(WORDS.placeLeadIn, start)) return null;
  // "Paid for Dana's lunch".
  const owner = sentence.before(WORDS.for, start) ? roster.ownerAt(start) : null;
  if (owner?.isExact && sentence.keyword(owner.end) && !sentence.isCapitalised(owner.end)) return owner;
  const name = roster.nameAt(start);
  if (!name?.isExact || name.isMe || sentence.keyword(start)) return null;
  const isInLongerName = [start - 1, name.end].some(
    (index) => index > 0 && sentence.isContent(index) && sentence.isCapitalised(index),
  );
  return isInLongerName || (sentence.runsOn(name.end) && sentence.keyword(name.end)) ? null : name;
}

/** A person whom no phrase accounts for, as in "dinner 80 cash, Tom didn't eat", makes the sharers a question. */
export function withStrayName(roster: Roster, sharedBy: Reading<Id[]>): Reading<Id[]> {
  if (roster.context.people.length === 0) return sharedBy;
  const [name] = roster.sentence.scan((index) => strayNameAt(roster, index));
  if (!name) return sharedBy;
  return sharedBy.value ? doubtful(sharedBy.options) : unknown([...sharedBy.options, ...name.ids.map((id) => [id])]);
}
