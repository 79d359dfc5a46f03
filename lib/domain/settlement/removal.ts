import Big from 'big.js';
import { formatMoney } from '@/lib/domain/money/format';
import { countOf, joinWithAnd } from '@/lib/domain/text';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Person } from '@/types/people';
import type { RemovalEffect } from '@/types/settlement';
import { nameSome } from './duesWording';
import { settle, type TripMoney } from './settle';
import type { ExpenseGroup } from './spending';
import { describeBalance } from './wording';

const MOST_RISES = 4;

function groupWithout(personId: Id, group: ExpenseGroup): ExpenseGroup {
  const { [personId]: _, ...shares } = group.shares ?? {};
  return { ...group, shares };
}

/** Settles the trip with and without the person's shares and dues, and compares. It needs every expense's own shares. */
export function removalEffect(money: TripMoney, personId: Id): RemovalEffect {
  const before = settle(money);
  const without = (groups: ExpenseGroup[]) => groups.map((group) => groupWithout(personId, group));
  const people = money.people.map((person) => (person.id === personId ? { ...person, isRemoved: true } : person));
  const after = settle({ ...money, people, groups: without(money.groups), personal: without(money.personal) });
  const accounts = after.accounts.map((now, index) => ({ ...now, was: before.accounts[index] ?? now }));
  const countIn = (groups: ExpenseGroup[]) => groups.reduce((sum, { count }) => sum + count, 0);
  const paidCount = countIn(money.groups.filter(({ payerId }) => payerId === personId));
  const handoverCount = money.handovers.filter(({ fromId, toId }) => fromId === personId || toId === personId).length;
  const { share = '0', dues = '0' } = before.accounts.find(({ person }) => person.id === personId) ?? {};
  return {
    sharedCount: countIn(money.groups.filter(({ shares }) => shares?.[personId])),
    paidCount,
    handoverCount,
    share,
    dues,
    unassignedCount: after.unsettled.lacking.unassigned - before.unsettled.lacking.unassigned,
    rises: accounts
      .filter(({ share, was }) => new Big(share).gt(was.share))
      .map(({ person, share }) => ({ person, to: share })),
    balances: accounts
      .filter(({ person }) => person.id !== personId || paidCount + handoverCount > 0)
      .filter(({ balance, was }) => balance !== was.balance)
      .map(({ person, balance, was }) => ({ person, from: was.balance, to: balance })),
  };
}

/** The names of those for whom the same thing is said. */
function namesBy<Change extends { person: Person }>(changes: Change[], say: (change: Change) => string) {
  const groups = new Map<string, string[]>();
  for (const change of changes) groups.set(say(change), [...(groups.get(say(change)) ?? []), change.person.name]);
  return [...groups];
}

function describeRises({ rises }: RemovalEffect, home: CurrencyCode): string[] {
  const groups = namesBy(rises, ({ to }) => formatMoney(to, home));
  const sentences = groups.slice(0, MOST_RISES).map(([amount, names]) => {
    return names.length === 1 ? `${names[0]} rises to ${amount}.` : `${nameSome(names)} rise to ${amount} each.`;
  });
  const others = groups.slice(MOST_RISES).flatMap(([, names]) => names).length;
  return others === 0
    ? sentences
    : [...sentences, `The share of ${countOf(others, 'other person', 'other people')} rises too.`];
}

/** The confirmation's text, a paragraph for each thing that changes or is kept. */
export function describeRemoval(effect: RemovalEffect, name: string, home: CurrencyCode): string[] {
  const { sharedCount, paidCount, handoverCount, unassignedCount, share, dues } = effect;
  const kept = [
    paidCount > 0 && `${countOf(paidCount, 'expense')} that they paid`,
    handoverCount > 0 && `${countOf(handoverCount, 'record')} of money handed over`,
    effect.ownsCash === true && 'the cash that they got',
  ].filter((part) => part !== false);
  return [
    sharedCount > 0
      ? `${name} comes off ${countOf(sharedCount, 'expense')}, a share of ${formatMoney(share, home)}.`
      : `${name} shares no expense${dues === '0' ? ', so no figure changes' : ''}.`,
    dues !== '0' && `Their dues of ${formatMoney(dues, home)} are no longer asked for.`,
    effect.rises.length > 0 && describeRises(effect, home).join('\n'),
    unassignedCount > 0 && `${countOf(unassignedCount, 'expense')} will be Unassigned.`,
    kept.length > 0 && `${name} stays in the table for ${joinWithAnd(kept)}.`,
  ].filter((sentence) => sentence !== false);
}

/** Every balance that changes: whose, and "Settled → Owes €50.00". */
export const describeBalanceChanges = ({ balances }: RemovalEffect, home: CurrencyCode) =>
  namesBy(balances, ({ from, to }) => `${describeBalance(from, home)} → ${describeBalance(to, home)}`).map(
    ([change, names]) => ({ names: joinWithAnd(names) + (names.length > 1 ? ', each' : ''), change }),
  );
