import * as z from 'zod/mini';
import { readSpread, spreadDraftField, spreadDraftOf, type SpreadDraft } from '@/lib/domain/budgets/spreadDraft';
import {
  coordinateFields,
  countryField,
  currencyField,
  idField,
  itemField,
  noteField,
  placeNameField,
  typedAmountField,
} from '@/lib/domain/fields';
import { toTypedAmount } from '@/lib/domain/money/format';
import { fateOf, givenRateOf } from '@/lib/domain/rates/givenRate';
import { splitProblem } from '@/lib/domain/sharing/split';
import type { CurrencyCode, Id, Moment } from '@/types/basics';
import type { Expense, ExpenseChanges, ExpenseInput, ExpenseKind, Place } from '@/types/expense';
import type { Sharing } from '@/types/people';
import type { GivenRate } from '@/types/rates';
import { refundOf } from './refunds';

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
  spread: SpreadDraft | null;
  place: Place;
  country: string | null;
  sharing: Sharing;
  note: string;
}

export const NO_PLACE: Place = { lat: null, lng: null, placeName: null };

export function draftOf(expense: Expense | Required<ExpenseInput>): ExpenseDraft {
  const { kind, item, amount, currency, categoryId, paymentMethodId, note, spread, country } = expense;
  const { occurredAt, utcOffset, day, lat, lng, placeName, payerId, shares, splitMode, isPersonal } = expense;
  const sharing = { payerId, shares, splitMode, isPersonal };
  return {
    kind,
    item,
    amount: amount && toTypedAmount(amount, currency),
    currency,
    ownRate: 'id' in expense ? givenRateOf(expense) : null,
    categoryId,
    paymentMethodId,
    moment: { occurredAt, utcOffset, day },
    spread: spread && spreadDraftOf(spread),
    place: { lat, lng, placeName },
    country,
    sharing,
    note,
  };
}

export function refundDraftOf(expense: Expense, moment: Moment): ExpenseDraft {
  const { kind, payerId, shares, splitMode, isPersonal } = refundOf(expense);
  const sharing = { payerId, shares, splitMode, isPersonal };
  return {
    ...draftOf(expense),
    kind,
    sharing,
    moment,
    amount: '',
    ownRate: null,
    spread: null,
    place: NO_PLACE,
    note: '',
  };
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
      spread: spreadDraftField,
      country: z.nullable(countryField),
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

export const inputOf = ({ moment, place, sharing, ownRate, spread, ...fields }: ExpenseDraft): ExpenseInput => ({
  ...fields,
  spread: spread && readSpread(spread),
  ...moment,
  ...place,
  ...sharing,
});

/** Only what the user changed. An amount always goes with its currency and its own rate. */
export function changesOf(draft: ExpenseDraft, changed: (keyof ExpenseDraft)[]): ExpenseChanges {
  const money = ['amount', 'currency', 'ownRate'] as const;
  const fields = money.some((field) => changed.includes(field)) ? [...changed, ...money] : changed;
  const isGroup = (field: keyof ExpenseDraft) => field === 'moment' || field === 'place' || field === 'sharing';
  const values = { ...draft, spread: inputOf(draft).spread };
  return Object.assign({}, ...fields.map((field) => (isGroup(field) ? values[field] : { [field]: values[field] })));
}
