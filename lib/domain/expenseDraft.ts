import * as z from 'zod/mini';
import type { CurrencyCode, Id, Moment } from '@/types/basics';
import type { Expense, ExpenseChanges, ExpenseInput, ExpenseKind, Place } from '@/types/expense';
import type { Sharing } from '@/types/people';
import type { GivenRate } from '@/types/rates';
import {
  coordinateFields,
  currencyField,
  idField,
  itemField,
  noteField,
  placeNameField,
  typedAmountField,
} from './fields';
import { toTypedAmount } from './money/format';
import { fateOf, givenRateOf } from './rates/givenRate';
import { refundOf } from './refunds';
import { splitProblem } from './sharing/split';

/** The expense form's values. Fields that only make sense together are one value. */
export interface ExpenseDraft {
  kind: ExpenseKind;
  item: string;
  /** As typed. */
  amount: string;
  currency: CurrencyCode;
  ownRate: GivenRate | null;
  categoryId: Id;
  paymentMethodId: Id;
  moment: Moment;
  place: Place;
  sharing: Sharing;
  note: string;
}

export const NO_PLACE: Place = { lat: null, lng: null, placeName: null };

export function draftOf(expense: Expense): ExpenseDraft {
  const { kind, item, amount, currency, categoryId, paymentMethodId, note } = expense;
  const { occurredAt, utcOffset, day, lat, lng, placeName, payerId, shares, splitMode } = expense;
  return {
    kind,
    item,
    amount: toTypedAmount(amount, currency),
    currency,
    ownRate: givenRateOf(expense),
    categoryId,
    paymentMethodId,
    moment: { occurredAt, utcOffset, day },
    place: { lat, lng, placeName },
    sharing: { payerId, shares, splitMode },
    note,
  };
}

export function refundDraftOf(expense: Expense, moment: Moment): ExpenseDraft {
  const { kind, payerId, shares, splitMode } = refundOf(expense);
  const sharing = { payerId, shares, splitMode };
  return { ...draftOf(expense), kind, sharing, moment, amount: '', ownRate: null, place: NO_PLACE, note: '' };
}

export const draftSchema = ({ currency }: ExpenseDraft, home: CurrencyCode) =>
  z
    .object({
      kind: z.custom<ExpenseKind>(),
      item: itemField,
      amount: typedAmountField(currency),
      currency: currencyField,
      ownRate: z.custom<GivenRate | null>(),
      categoryId: idField,
      paymentMethodId: idField,
      moment: z.custom<Moment>(),
      place: z.object({ ...coordinateFields, placeName: z.nullable(placeNameField) }),
      sharing: z.custom<Sharing>(),
      note: noteField,
    })
    .check(({ value: { amount, ownRate, sharing }, issues }) => {
      if (ownRate && fateOf(ownRate, { amount, currency }, home) === 'inDoubt') {
        issues.push({ code: 'custom', path: ['ownRate'], message: 'Say what the card charged.', input: ownRate });
      }
      const message = splitProblem(sharing, { amount, currency });
      if (message) issues.push({ code: 'custom', path: ['sharing'], message, input: sharing });
    });

export const inputOf = ({ moment, place, sharing, ownRate, ...fields }: ExpenseDraft): ExpenseInput => ({
  ...fields,
  ...moment,
  ...place,
  ...sharing,
});

/** Only what the user changed. An amount always goes with its currency and its own rate. */
export function changesOf(draft: ExpenseDraft, changed: (keyof ExpenseDraft)[]): ExpenseChanges {
  const money = ['amount', 'currency', 'ownRate'] as const;
  const fields = money.some((field) => changed.includes(field)) ? [...changed, ...money] : changed;
  const isGroup = (field: keyof ExpenseDraft) => field === 'moment' || field === 'place' || field === 'sharing';
  return Object.assign({}, ...fields.map((field) => (isGroup(field) ? draft[field] : { [field]: draft[field] })));
}
