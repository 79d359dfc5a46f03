// Apart from the tables, so that a launch, which only reads, does not wait for zod.
import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import { Refusal } from '@/lib/domain/errors';
import {
  amountField,
  coordinateFields,
  countryField,
  currencyField,
  dayField,
  endsAfterStart,
  feeField,
  idField,
  instantField,
  momentFields,
  moneyField,
  noteField,
  optionalText,
  placeNameField,
  positiveField,
  sharingFields,
  storedLine,
} from '@/lib/domain/fields';
import type { Kind, RecordOf } from './records';

const timestampFields = { createdAt: instantField, updatedAt: instantField };

/** For a field that the first format lacks. */
const orNull = <Field extends z.ZodMiniType>(field: Field) => z._default(z.nullable(field), null as never);

const duesField = orNull(z.object({ amount: moneyField, currency: currencyField }));

const orderField = z.int();

const entryFields = {
  id: idField,
  name: storedLine(LIMITS.listName),
  sortOrder: orderField,
  removedAs: z._default(z.nullable(z.enum(['deleted', 'merged'])), null),
  heirId: z._default(z.nullable(idField), null),
};

const pricedFields = {
  amount: amountField,
  currency: currencyField,
  ...momentFields,
  homeCurrency: currencyField,
  rate: z.nullable(positiveField),
  rateDate: z.nullable(dayField),
  convertedAmount: z.nullable(moneyField),
  rateStatus: z.enum(['ok', 'pending', 'missing', 'same']),
  rateSource: z.nullable(z.enum(['provider', 'typed', 'charged', 'exchanges'])),
  rateProvisional: z.boolean(),
  rateProblem: z.nullable(z.enum(['offline', 'unsupported', 'failed', 'tooLarge'])),
  cardFee: feeField,
};

/** A bare name, so that one from a backup or another device cannot reach outside the photo folder. */
const PHOTO_FILE_NAME = /^[a-z0-9]{1,64}\.jpg$/;

export const SCHEMAS: { [K in Kind]: z.ZodMiniType<RecordOf<K>> } = {
  categories: z.object({
    ...entryFields,
    icon: z.string().check(z.regex(/^[a-z-]{1,40}$/)),
    color: z.string().check(z.regex(/^#[0-9a-f]{6}$/)),
  }),
  paymentMethods: z.object({
    ...entryFields,
    aliases: z.array(storedLine(LIMITS.listName)),
    isCash: z._default(z.nullable(z.boolean()), null),
    foreignFee: feeField,
  }),
  trips: z
    .object({
      id: idField,
      name: storedLine(LIMITS.tripName),
      startDate: dayField,
      endDate: z.nullable(dayField),
      homeCurrency: currencyField,
      isSample: z.boolean(),
      mePersonId: z.nullable(idField),
      shareWithEveryone: z.boolean(),
      usualPayerId: z.nullable(idField),
      usualPaymentMethodId: z.nullable(idField),
      iPaidMeans: z.nullable(z.enum(['fund', 'me'])),
      currencySettledIn: z.nullable(countryField),
      settlesBy: z._default(z.enum(['shares', 'dues']), 'shares'),
      dues: duesField,
      fundName: z._default(optionalText(LIMITS.personName), ''),
      organisation: z._default(optionalText(LIMITS.placeName), ''),
      remarks: z._default(noteField, ''),
      ...timestampFields,
    })
    .check(endsAfterStart),
  budgets: z.object({
    id: idField,
    tripId: idField,
    categoryId: z.nullable(idField),
    amount: z.nullable(moneyField),
    currency: currencyField,
    day: dayField,
    homeRate: orNull(z.object({ home: currencyField, rate: positiveField })),
  }),
  people: z.object({
    id: idField,
    tripId: idField,
    name: storedLine(LIMITS.personName),
    joinedOn: z.nullable(dayField),
    leftOn: z.nullable(dayField),
    sortOrder: orderField,
    isRemoved: z._default(z.boolean(), false),
    dues: duesField,
  }),
  handovers: z.object({
    id: idField,
    tripId: idField,
    fromId: idField,
    toId: idField,
    note: noteField,
    settles: z.boolean(),
    tickNumber: orNull(z.int()),
    ...pricedFields,
    ...timestampFields,
  }),
  exchanges: z.object({
    id: idField,
    tripId: idField,
    day: dayField,
    gaveAmount: amountField,
    gaveCurrency: currencyField,
    gotAmount: amountField,
    gotCurrency: currencyField,
    gaveRate: z._default(
      z.nullable(z.object({ home: currencyField, rate: positiveField, isProvisional: z.optional(z.boolean()) })),
      null,
    ),
    ownerId: z._default(z.nullable(idField), null),
    isWithdrawal: z._default(z.boolean(), false),
  }),
  expenses: z.object({
    id: idField,
    tripId: idField,
    item: storedLine(LIMITS.item),
    note: noteField,
    categoryId: idField,
    paymentMethodId: idField,
    ...pricedFields,
    ...coordinateFields,
    placeName: z.nullable(placeNameField),
    ...sharingFields,
    source: z.enum(['voice', 'manual']),
    transcript: z.nullable(optionalText(LIMITS.transcript)),
    kind: z._default(z.enum(['expense', 'refund']), 'expense'),
    refundOf: orNull(idField),
    spread: orNull(z.object({ from: dayField, to: dayField }).check(z.refine(({ from, to }) => from <= to))),
    country: orNull(countryField),
    isPersonal: z._default(z.boolean(), false),
    categoryChosenAt: orNull(instantField),
    ...timestampFields,
  }),
  photos: z.object({
    id: idField,
    tripId: idField,
    expenseId: idField,
    fileName: z.string().check(z.regex(PHOTO_FILE_NAME)),
    position: orderField,
    takenAt: instantField,
    ...coordinateFields,
  }),
};

export function validate<K extends Kind>(kind: K, candidate: unknown): RecordOf<K> {
  const result = SCHEMAS[kind].safeParse(candidate);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0] ?? { path: [], message: '' };
  throw new Refusal(`${message} (${[kind, ...path].join(', ')})`);
}
