import * as z from 'zod/mini';
import { currencyField, dayField, noteField } from '@/lib/domain/fields';
import { readAmount } from '@/lib/domain/money/readAmount';
import type { CurrencyCode, Day, Id } from '@/types/basics';
import { FUND, OUTSIDE, type Handover, type HandoverInput, type Person } from '@/types/people';
import { endsProblem, kindOf, type HandoverKind } from './handovers';
import { datesProblem, namesProblem } from './roster';

/** A check that shows each problem beside its field. */
const problemsIn = <Values>(find: (values: Values) => Record<string, string | null | undefined | false>) =>
  z.superRefine<Values>((values, context) => {
    for (const [field, message] of Object.entries(find(values))) {
      if (message) context.addIssue({ code: 'custom', path: [field], message, input: values });
    }
  });

export type PersonValues = Pick<Person, 'name' | 'joinedOn' | 'leftOn'> & { isMe: boolean };

export const personForm = (person: Person, others: Person[]) =>
  z.object({ name: z.string(), isMe: z.boolean(), joinedOn: z.nullable(dayField), leftOn: z.nullable(dayField) }).check(
    problemsIn<PersonValues>((values) => ({
      name: values.name !== person.name && namesProblem([values.name], others),
      leftOn: datesProblem(values),
    })),
  );

export interface HandoverValues {
  kind: HandoverKind;
  /** Several when they each put the same sum into the fund. */
  giverIds: Id[];
  takerId: Id | null;
  /** As typed. */
  amount: string;
  currency: CurrencyCode;
  day: Day;
  note: string;
}

export const hasGiver = (kind: HandoverKind) => kind === 'contribution' || kind === 'repayment';

export const hasTaker = (kind: HandoverKind) => kind === 'refund' || kind === 'repayment';

export const handoverValues = ({ fromId, toId, currency, day, note }: Handover, amount: string): HandoverValues => {
  const kind = kindOf({ fromId, toId });
  return {
    kind,
    giverIds: hasGiver(kind) ? [fromId] : [],
    takerId: hasTaker(kind) ? toId : null,
    amount,
    currency,
    day,
    note,
  };
};

function endsOf({ kind, giverIds, takerId }: HandoverValues) {
  const fromIds = hasGiver(kind) ? giverIds : [kind === 'gift' ? OUTSIDE : FUND];
  const toId = hasTaker(kind) ? takerId : FUND;
  return toId === null ? [] : fromIds.map((fromId) => ({ fromId, toId }));
}

export const handoverForm = (personIds: Id[]) =>
  z
    .object({
      kind: z.enum(['contribution', 'gift', 'repayment', 'refund']),
      giverIds: z.array(z.string()),
      takerId: z.nullable(z.string()),
      amount: z.string(),
      currency: currencyField,
      day: dayField,
      note: noteField,
    })
    .check(
      problemsIn<HandoverValues>((values) => ({
        giverIds: hasGiver(values.kind) && values.giverIds.length === 0 && 'Choose who gave it.',
        takerId:
          hasTaker(values.kind) &&
          (values.takerId === null
            ? 'Choose who received it.'
            : endsOf(values).map((ends) => endsProblem(ends, personIds))[0]),
        amount: readAmount(values.amount, values.currency).problem,
      })),
    );

/** One for each giver, from values that `handoverForm` has passed. */
export function handoverInputs(values: HandoverValues): HandoverInput[] {
  const { currency, day, note } = values;
  const { amount = '0' } = readAmount(values.amount, currency);
  return endsOf(values).map((ends) => ({ ...ends, amount, currency, day, note }));
}
