import Big from 'big.js';
import { formatMoney } from '@/lib/domain/money/format';
import { countOf, joinWithAnd } from '@/lib/domain/text';
import type { CurrencyCode, Id } from '@/types/basics';
import type { RemovalEffect } from '@/types/settlement';
import { settle, type TripMoney } from './settle';
import type { ExpenseGroup } from './spending';
import { sizeOf } from './wording';

const MOST_NAMED = 4;
const MOST_RISES = 4;

/** Settles the trip with and without the person, and compares. It needs every expense's own shares. */
export function removalEffect(money: TripMoney, personId: Id): RemovalEffect {
  const before = settle(money);
  const after = settle({ ...money, people: money.people.filter(({ id }) => id !== personId) });
  const shareBefore = (id: Id) => before.accounts.find(({ person }) => person.id === id)?.share ?? '0';
  const countIn = (groups: ExpenseGroup[]) => groups.reduce((sum, { count }) => sum + count, 0);
  const shared = money.groups.filter(({ shares }) => shares?.[personId]);
  return {
    sharedCount: countIn(shared),
    paidCount: countIn(money.groups.filter(({ payerId }) => payerId === personId)),
    handoverCount: money.handovers.filter(({ fromId, toId }) => fromId === personId || toId === personId).length,
    fundChange: new Big(after.fund?.left ?? 0).minus(before.fund?.left ?? 0).toFixed(),
    share: shareBefore(personId),
    unassignedCount: after.unsettled.lacking.unassigned - before.unsettled.lacking.unassigned,
    rises: after.accounts
      .map(({ person, share }) => ({ person, to: share }))
      .filter(({ person, to }) => new Big(to).gt(shareBefore(person.id))),
  };
}

function describeRises({ rises }: RemovalEffect, home: CurrencyCode): string[] {
  const namesByShare = new Map<string, string[]>();
  for (const { person, to } of rises) namesByShare.set(to, [...(namesByShare.get(to) ?? []), person.name]);
  const groups = [...namesByShare];
  const sentences = groups.slice(0, MOST_RISES).map(([share, names]) => {
    const named =
      names.length > MOST_NAMED
        ? [...names.slice(0, MOST_NAMED - 1), `${names.length - MOST_NAMED + 1} others`]
        : names;
    const amount = formatMoney(share, home);
    return names.length === 1 ? `${names[0]} rises to ${amount}.` : `${joinWithAnd(named)} rise to ${amount} each.`;
  });
  const others = groups.slice(MOST_RISES).flatMap(([, names]) => names).length;
  return others === 0
    ? sentences
    : [...sentences, `The share of ${countOf(others, 'other person', 'other people')} rises too.`];
}

/** The confirmation's text, a paragraph for each thing that changes. */
export function describeRemoval(effect: RemovalEffect, name: string, home: CurrencyCode): string[] {
  const { sharedCount, paidCount, handoverCount, unassignedCount, share, fundChange } = effect;
  const sentences = [
    sharedCount > 0 && `${name} comes off ${countOf(sharedCount, 'expense')}, a share of ${formatMoney(share, home)}.`,
    effect.rises.length > 0 && describeRises(effect, home).join('\n'),
    unassignedCount > 0 && `${countOf(unassignedCount, 'expense')} will be Unassigned.`,
    paidCount > 0 && `${countOf(paidCount, 'expense')} that ${name} paid will have no payer.`,
    handoverCount > 0 && `${countOf(handoverCount, 'record')} of money handed to or from ${name} will be deleted.`,
    fundChange !== '0' &&
      `The team fund will show ${formatMoney(sizeOf(fundChange), home)} ${fundChange.startsWith('-') ? 'less' : 'more'} than now.`,
  ].filter((sentence) => sentence !== false);
  return sentences.length > 0 ? sentences : [`${name} is on no expense, so no figure changes.`];
}
