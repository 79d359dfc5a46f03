import * as z from 'zod/mini';
import { currencyField, dayField, idField, noteField, typedAmountField } from '@/lib/domain/fields';
import { toTyped } from '@/lib/domain/money/format';
import type { Id } from '@/types/basics';
import { FUND, OUTSIDE, type Handover, type HandoverInput, type Person } from '@/types/people';
import { endsProblem, kindOf, type HandoverKind } from './handovers';
import { datesProblem, namesProblem } from './roster';

/** Fails with the problem, if there is one, so that it shows beside its field. */
const without = (problem: string | null | undefined | false) => z.refine(() => !problem, problem || '');

export type PersonValues = Pick<Person, 'name' | 'joinedOn' | 'leftOn'> & { isMe: boolean };

export const personForm = (values: PersonValues, person: Person, others: Person[]) =>
  z.object({
    name: z.string().check(without(values.name !== person.name && namesProblem([values.name], others))),
    isMe: z.boolean(),
    joinedOn: z.nullable(dayField),
    leftOn: z.nullable(dayField).check(without(datesProblem(values))),
  });

/** The amount is the text as typed. */
export interface HandoverValues extends Omit<HandoverInput, 'fromId' | 'toId'> {
  kind: HandoverKind;
  /** Several when they each put the same sum into the fund. */
  giverIds: Id[];
  takerId: Id | null;
}

export const hasGiver = (kind: HandoverKind) => kind === 'contribution' || kind === 'repayment';

export const hasTaker = (kind: HandoverKind) => kind === 'refund' || kind === 'repayment';

export function handoverValues({ fromId, toId, amount, currency, day, note }: Handover): HandoverValues {
  const kind = kindOf({ fromId, toId });
  const ends = { giverIds: hasGiver(kind) ? [fromId] : [], takerId: hasTaker(kind) ? toId : null };
  return { kind, ...ends, amount: toTyped(amount), currency, day, note };
}

/** Gives one handover for each giver. */
export function handoverForm({ kind, giverIds, takerId, currency }: HandoverValues, personIds: Id[]) {
  const fromIds = hasGiver(kind) ? giverIds : [kind === 'gift' ? OUTSIDE : FUND];
  const toId = hasTaker(kind) ? takerId : FUND;
  const ends = toId === null ? [] : fromIds.map((fromId) => ({ fromId, toId }));
  const takerProblem =
    toId === null ? 'Choose who received it.' : hasTaker(kind) && ends[0] && endsProblem(ends[0], personIds);
  return z.pipe(
    z.object({
      giverIds: z.array(idField).check(without(fromIds.length === 0 && 'Choose who gave it.')),
      takerId: z.nullable(idField).check(without(takerProblem)),
      amount: typedAmountField(currency),
      currency: currencyField,
      day: dayField,
      note: noteField,
    }),
    z.transform(({ amount, day, note }): HandoverInput[] =>
      ends.map((each) => ({ ...each, amount, currency, day, note })),
    ),
  );
}
