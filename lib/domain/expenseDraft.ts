import * as z from 'zod/mini';
import type { CurrencyCode, Id, Moment } from '@/types/basics';
import type { Expense, ExpenseInput, Place } from '@/types/expense';
import type { Sharing } from '@/types/people';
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
import { splitProblem } from './sharing/split';

/** The expense form's values. Fields that only make sense together are one value. */
export interface ExpenseDraft {
  item: string;
  /** As typed. */
  amount: string;
  currency: CurrencyCode;
  categoryId: Id;
  paymentMethodId: Id;
  moment: Moment;
  place: Place;
  sharing: Sharing;
  note: string;
}

export const NO_PLACE: Place = { lat: null, lng: null, placeName: null };

export function draftOf(expense: Expense): ExpenseDraft {
  const { item, amount, currency, categoryId, paymentMethodId, note } = expense;
  const { occurredAt, utcOffset, day, lat, lng, placeName, payerId, shares, splitMode } = expense;
  return {
    item,
    amount: toTypedAmount(amount, currency),
    currency,
    categoryId,
    paymentMethodId,
    moment: { occurredAt, utcOffset, day },
    place: { lat, lng, placeName },
    sharing: { payerId, shares, splitMode },
    note,
  };
}

export const draftSchema = ({ currency }: ExpenseDraft) =>
  z
    .object({
      item: itemField,
      amount: typedAmountField(currency),
      currency: currencyField,
      categoryId: idField,
      paymentMethodId: idField,
      moment: z.custom<Moment>(),
      place: z.object({ ...coordinateFields, placeName: z.nullable(placeNameField) }),
      sharing: z.custom<Sharing>(),
      note: noteField,
    })
    .check(({ value: { amount, sharing }, issues }) => {
      const message = splitProblem(sharing, { amount, currency });
      if (message) issues.push({ code: 'custom', path: ['sharing'], message, input: sharing });
    });

export const inputOf = ({ moment, place, sharing, ...fields }: ExpenseDraft): ExpenseInput => ({
  ...fields,
  ...moment,
  ...place,
  ...sharing,
});

/** Only what the user changed. An amount always goes with its currency. */
export function changesOf(draft: ExpenseDraft, changed: (keyof ExpenseDraft)[]): Partial<ExpenseInput> {
  const isMoneyChanged = changed.includes('amount') || changed.includes('currency');
  const fields = isMoneyChanged ? [...changed, 'amount' as const, 'currency' as const] : changed;
  return Object.assign(
    {},
    ...fields.map((field) => (typeof draft[field] === 'string' ? { [field]: draft[field] } : draft[field])),
  );
}
