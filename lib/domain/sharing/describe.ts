import { currentPeople } from '@/lib/domain/presence';
import { partyName } from '@/lib/domain/settlement/parties';
import type { ExpenseInput } from '@/types/expense';
import type { Person, Shares, Sharing } from '@/types/people';
import type { Terms } from '@/types/settlement';

type Named = Pick<Person, 'id' | 'name' | 'isRemoved'>;

const MOST_NAMES_IN_A_ROW = 2;

/** Enough for any part of a team of twelve. Without a limit, a book grows with its entries times its people. */
const MOST_NAMES_IN_THE_BOOK = 6;

export const sharersOf = <Member extends Named>(shares: Shares, people: Member[]): Member[] =>
  people.filter(({ id }) => id in shares);

/** "Everyone", "10 of 12", "Ana, Ben" or "Unassigned". */
export function sharersInBrief(shares: Shares, all: Named[], mostNames = MOST_NAMES_IN_A_ROW): string {
  const people = currentPeople(all, Object.keys(shares));
  const sharers = sharersOf(shares, people);
  if (sharers.length === 0) return 'Unassigned';
  if (sharers.length === people.length && people.length > 1) return 'Everyone';
  if (sharers.length <= mostNames) return sharers.map(({ name }) => name).join(', ');
  return `${sharers.length} of ${people.length}`;
}

/** Names the sharers or those left out, whichever is the shorter list, or counts them where both are long. */
export function sharersInFull(shares: Shares, all: Named[]): string {
  const people = currentPeople(all, Object.keys(shares));
  const absent = people.filter(({ id }) => !(id in shares));
  const names = (list: Named[]) => list.map(({ name }) => name).join(', ');
  const shorter = Math.min(absent.length, people.length - absent.length);
  if (shorter === 0 || shorter > MOST_NAMES_IN_THE_BOOK) return sharersInBrief(shares, people);
  return absent.length * 2 < people.length - 1 ? `All but ${names(absent)}` : names(sharersOf(shares, people));
}

export const payerVerb = (kind: ExpenseInput['kind']): string => (kind === 'refund' ? 'got it back' : 'paid');

/** "Everyone · Ana paid", or for a refund "Everyone · Ana got it back". */
export function sharingInBrief(entry: Sharing & Pick<ExpenseInput, 'kind'>, people: Named[], terms?: Terms): string {
  const { shares, splitMode, payerId, kind } = entry;
  const payer = payerId && `${partyName(payerId, people, terms)} ${payerVerb(kind)}`;
  const personal = terms?.settlesBy === 'dues' && entry.isPersonal && 'personal';
  return [sharersInBrief(shares, people), splitMode !== 'equal' && 'uneven', personal, payer]
    .filter(Boolean)
    .join(' · ');
}
