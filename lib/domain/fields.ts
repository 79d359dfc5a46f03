import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import type { CurrencyCode } from '@/types/basics';
import { isDay } from './days';
import { isTooLarge } from './money/decimal';
import { readAmount } from './money/readAmount';
import { tidySpaces, tidyText } from './text';

// Each input's rule is declared here once, for the forms and for the store.

const fitsIn = (limit: number) => (text: string) => text.length <= limit * 2 && [...text].length <= limit;

const atMost = (limit: number) => z.refine<string>(fitsIn(limit), `Use ${limit.toLocaleString()} characters at most.`);

export const requiredLine = (limit: number, whenEmpty: string, tidy = tidyText) =>
  z.string().check(z.overwrite(tidy), z.minLength(1, whenEmpty), atMost(limit));

/** Takes a name that shows nothing, which no form does: version 1.0 stored them, and those records must stay usable. */
export const storedLine = (limit: number) => requiredLine(limit, 'Enter a name.', tidySpaces);

export const optionalText = (limit: number) => z.string().check(z.trim(), atMost(limit));

export const idField = z.string().check(z.regex(/^[\w.-]{1,100}$/, 'That is not an id.'));

export const dayField = z.string().check(z.refine(isDay, 'Choose a date.'));

export const instantField = z.iso.datetime({ precision: 3 });

export const currencyField = z.string().check(z.regex(/^[A-Z]{3}$/, 'Choose a currency.'));

export const countryField = z.string().check(z.length(2));

export const positiveField = z
  .string()
  .check(z.regex(/^(?=.*[1-9])\d{1,30}(\.\d{1,30})?$/, { error: 'The amount must be more than zero.', abort: true }));

/** Zero or more, as stored: three decimals at most. */
export const moneyField = z.string().check(
  z.regex(/^\d{1,30}(\.\d{1,3})?$/, { error: 'That is not an amount of money.', abort: true }),
  z.refine((amount) => !isTooLarge(amount), `That is too large: ${LIMITS.wholeDigits} digits at most.`),
);

export const amountField = moneyField.check(z.regex(/[1-9]/, 'The amount must be more than zero.'));

/** A percentage above zero and below 100, or none. */
export const feeField = z._default(z.nullable(z.string().check(z.regex(/^(?=.*[1-9])\d{1,2}(\.\d{1,3})?$/))), null);

/** Money as typed into a form. */
export const typedAmountField = (currency: CurrencyCode, options?: { allowZero: boolean }) =>
  z.transform((typed: string, { issues }) => {
    const { amount, problem } = readAmount(typed, currency, options);
    if (amount === undefined) issues.push({ code: 'custom', message: problem, input: typed });
    return amount ?? z.NEVER;
  });

/** A typed field that can be left empty, which gives null. */
export const unlessBlank = <Output>(field: z.ZodMiniType<Output, string>) =>
  z.pipe(
    z.transform((typed: string) => typed.trim() || null),
    z.nullable(field),
  );

export const tripNameField = requiredLine(LIMITS.tripName, 'Give the trip a name.');
export const itemField = requiredLine(LIMITS.item, 'Say what it was for.');
export const personNameField = requiredLine(LIMITS.personName, 'Enter a name.');
export const listNameField = requiredLine(LIMITS.listName, 'Enter a name.');
export const noteField = optionalText(LIMITS.note);
export const placeNameField = optionalText(LIMITS.placeName);

export const coordinateFields = {
  lat: z.nullable(z.number().check(z.gte(-90), z.lte(90))),
  lng: z.nullable(z.number().check(z.gte(-180), z.lte(180))),
};

export const momentFields = {
  occurredAt: instantField,
  utcOffset: z.int().check(z.gte(-24 * 60), z.lte(24 * 60)),
  day: dayField,
};

export const sharingFields = {
  payerId: z.nullable(idField),
  shares: z.record(idField, positiveField),
  splitMode: z.enum(['equal', 'weights', 'amounts']),
};

export const endsAfterStart = z.refine<{ startDate: string; endDate: string | null }>(
  ({ startDate, endDate }) => endDate === null || endDate >= startDate,
  { error: 'The end cannot be before the start.', path: ['endDate'] },
);
