import Big from 'big.js';
import * as z from 'zod/mini';
import { addDays } from '@/lib/domain/days';
import { dayField } from '@/lib/domain/fields';
import type { Day } from '@/types/basics';
import type { Quotes } from '@/types/rates';
import { BASE_CURRENCY } from './dayRate';

const OLDEST_DAYS = 14;

const answer = z.array(
  z.object({
    date: dayField,
    base: z.literal(BASE_CURRENCY),
    quote: z.string().check(z.regex(/^[A-Z0-9]{2,10}$/)),
    // Within these bounds the quotient of any two is a rate that can be stored.
    rate: z.number().check(z.gte(1e-8), z.lte(1e10)),
  }),
);

/** The figures in the provider's answer that can stand for `day`. Throws if any part of it is not a table of rates. */
export function readAnswer(body: unknown, day: Day): Quotes {
  const oldest = addDays(day, -OLDEST_DAYS);
  const quotes: Quotes = {};
  for (const { date, quote, rate } of answer.parse(body)) {
    if (quote === BASE_CURRENCY || date > day || date < (quotes[quote]?.date ?? oldest)) continue;
    quotes[quote] = { rate: new Big(rate).toFixed(), date };
  }
  return quotes;
}
