import Big from 'big.js';
import * as z from 'zod/mini';
import { addDays } from '@/lib/domain/days';
import { dayField } from '@/lib/domain/fields';
import type { Day } from '@/types/basics';
import type { Quotes } from '@/types/rates';
import { BASE_CURRENCY } from './dayRate';

const OLDEST_DAYS = 14;

const row = z.object({
  date: dayField,
  base: z.literal(BASE_CURRENCY),
  quote: z.string().check(z.regex(/^[A-Z0-9]{2,10}$/)),
  // Within these bounds the quotient of any two is a rate that can be stored.
  rate: z.number().check(z.gte(1e-8), z.lte(1e10)),
});

/** The figures in the provider's answer that can stand for `day`. A bad row is left out; with no good one, it throws. */
export function readAnswer(body: unknown, day: Day): Quotes {
  const given = z.array(z.unknown()).parse(body);
  const rows = given.flatMap((each) => row.safeParse(each).data ?? []);
  if (given.length > 0 && rows.length === 0) throw new Error('The answer is not a table of rates.');
  const oldest = addDays(day, -OLDEST_DAYS);
  const quotes: Quotes = {};
  for (const { date, quote, rate } of rows) {
    if (quote === BASE_CURRENCY || date > day || date < (quotes[quote]?.date ?? oldest)) continue;
    quotes[quote] = { rate: new Big(rate).toFixed(), date };
  }
  return quotes;
}
