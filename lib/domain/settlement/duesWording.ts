import { formatMoney } from '@/lib/domain/money/format';
import { joinWithAnd } from '@/lib/domain/text';
import type { CurrencyCode, Money } from '@/types/basics';
import type { PersonAccount, Settlement, Terms } from '@/types/settlement';
import { duesOf, isOutdated } from './dues';

const MOST_NAMED = 4;

/** "Ana and Ben", or "Ana, Ben, Cy and 5 others". */
export const nameSome = (names: string[]): string =>
  joinWithAnd(
    names.length > MOST_NAMED ? [...names.slice(0, MOST_NAMED - 1), `${names.length - MOST_NAMED + 1} others`] : names,
  );

const namesOf = (accounts: PersonAccount[]) => nameSome(accounts.map(({ person }) => person.name));

export const unpaidAccounts = ({ accounts }: Settlement): PersonAccount[] =>
  accounts.filter(({ duesUnpaid }) => duesUnpaid !== '0');

/** "Dues: 10 of 12 have paid. Not yet: Ben and Cy." Null when nobody is asked for any. */
export function describeDuesPaid(settlement: Settlement): string | null {
  const asked = settlement.accounts.filter(({ dues }) => dues !== '0').length;
  const unpaid = unpaidAccounts(settlement);
  if (asked === 0) return null;
  if (unpaid.length === 0) return 'Nobody owes dues.';
  return `Dues: ${asked - unpaid.length} of ${asked} paid. Not yet: ${namesOf(unpaid)}.`;
}

export function duesBadge({ handedOver, duesUnpaid }: PersonAccount): string | null {
  if (duesUnpaid === '0') return null;
  return handedOver === '0' ? 'Dues unpaid' : 'Dues part paid';
}

/** "By shares", "By dues of $600.00 each · sent by Grace Church". */
export function describeTerms({ settlesBy, dues, homeCurrency, organisation }: Terms): string {
  const each = settlesBy === 'dues' && dues ? ` of ${formatMoney(dues.amount, dues.currency, homeCurrency)} each` : '';
  return `By ${settlesBy}${each}${organisation && ` · sent by ${organisation}`}`;
}

/** What stands under a field of dues. */
export const duesHint = (dues: Money | null | undefined, home: CurrencyCode, usual: string): string =>
  dues && isOutdated(dues, home) ? `They were ${formatMoney(dues.amount, dues.currency, home)}.` : usual;

export function describeOutdatedDues({ hasOutdatedDues, accounts, dues, homeCurrency: home }: Settlement) {
  if (!hasOutdatedDues) return null;
  const own = accounts.filter(({ person }) => isOutdated(duesOf(person, null), home));
  const whose = isOutdated(dues, home) ? 'The dues' : `The dues of ${namesOf(own)}`;
  return `${whose} were set in another currency. Set them in ${home} to see who owes what.`;
}
