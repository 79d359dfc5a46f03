import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import {
  currencyField,
  dayField,
  idField,
  noteField,
  optionalText,
  placeNameField,
  typedAmountField,
  unlessBlank,
} from '@/lib/domain/fields';
import { toTyped, toTypedAmount } from '@/lib/domain/money/format';
import { foldText, tidyText } from '@/lib/domain/text';
import type { CurrencyCode, Id, Money } from '@/types/basics';
import { FUND, OUTSIDE, type Handover, type HandoverInput, type Person } from '@/types/people';
import type { Terms } from '@/types/settlement';
import { isOutdated } from './dues';
import { endsProblem, kindOf, type HandoverKind } from './handovers';
import { datesProblem, namesProblem } from './roster';

/** Fails with the problem, if there is one, so that it shows beside its field. */
const without = (problem: string | null | undefined | false) => z.refine(() => !problem, problem || '');

/** Dues as their field shows them. Those of a former home currency have to be typed again. */
export const typedDues = (dues: Money | null | undefined, home: CurrencyCode): string =>
  dues && !isOutdated(dues, home) ? toTypedAmount(dues.amount, home) : '';

const duesField = (currency: CurrencyCode) =>
  z.pipe(
    typedAmountField(currency, { allowZero: true }),
    z.transform((amount): Money => ({ amount, currency })),
  );

/** `dues` is the text as typed, and empty for the trip's own. */
export type PersonValues = Pick<Person, 'name' | 'joinedOn' | 'leftOn'> & { isMe: boolean; dues: string };

export const owesDues = ({ isRemoved }: Person, { settlesBy }: Terms): boolean => settlesBy === 'dues' && !isRemoved;

export const personForm = (values: PersonValues, person: Person, others: Person[], terms: Terms) =>
  z.object({
    name: z.string().check(without(values.name !== person.name && namesProblem([values.name], others, terms.fundName))),
    isMe: z.boolean(),
    joinedOn: z.nullable(dayField),
    leftOn: z.nullable(dayField).check(without(datesProblem(values))),
    dues: owesDues(person, terms) ? unlessBlank(duesField(terms.homeCurrency)) : z.transform(() => person.dues),
  });

const tidied = (field: z.ZodMiniType<string, string>) => z.pipe(z.transform(tidyText), field);

const organisationField = tidied(placeNameField);

export const firstPageForm = z.object({ organisation: organisationField, remarks: noteField });

export type FundValues = Pick<Terms, 'fundName' | 'organisation' | 'settlesBy'> & { dues: string };

/** By shares the dues stay as they were, in case the trip goes back to them. */
export function fundForm({ fundName, settlesBy }: FundValues, people: Person[], { homeCurrency, dues }: Terms) {
  const namesake = people.find(({ name }) => foldText(name) === foldText(fundName));
  return z.object({
    fundName: tidied(optionalText(LIMITS.personName)).check(
      without(fundName && namesake && `${namesake.name} is on the trip. Give the fund another name.`),
    ),
    organisation: organisationField,
    settlesBy: z.enum(['shares', 'dues']),
    dues: settlesBy === 'dues' ? duesField(homeCurrency) : z.transform(() => dues),
  });
}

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
  const toId = hasTaker(kind) ? takerId : kind === 'return' ? OUTSIDE : FUND;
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
