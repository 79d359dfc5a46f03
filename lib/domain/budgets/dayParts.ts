import { addDays, countDays } from '@/lib/domain/days';
import { addTotals } from '@/lib/domain/money/totals';
import { addUp, fromExact, lesserOf, toExact, unitOf } from '@/lib/domain/settlement/units';
import type { CurrencyCode, Day, Decimal, Money } from '@/types/basics';
import type { DailySpending } from '@/types/days';
import type { Period, Spread, Total } from '@/types/expense';

export const daysBefore = (day: Day): Period => ({ from: null, to: addDays(day, -1) });

export const daysAfter = (day: Day): Period => ({ from: addDays(day, 1), to: null });

const touches = ({ from, to }: Period, first: Day, last: Day) =>
  (from === null || from <= last) && (to === null || first <= to);

/** Whether a period holds some of a spread's days, but not all. */
export const cuts = (period: Period, { from, to }: Spread): boolean =>
  touches(period, from, to) && !(touches(period, from, from) && touches(period, to, to));

/** What falls in these periods of an amount spread evenly in real units. The first days take the odd cents. */
export function partOf({ amount, currency }: Money, spread: Spread, periods: Period[]): Decimal {
  const sign = amount.startsWith('-') ? -1n : 1n;
  const whole = sign * toExact(amount);
  const unit = unitOf(currency, [whole]);
  const length = countDays(spread.from, spread.to);
  const even = (whole / (unit * BigInt(length))) * unit;
  function ofFirstDays(count: number) {
    const days = BigInt(Math.max(0, Math.min(length, count)));
    return even * days + lesserOf(unit * days, whole - even * BigInt(length));
  }
  const parts = periods.map(
    ({ from, to }) =>
      ofFirstDays(countDays(spread.from, to ?? spread.to)) -
      ofFirstDays(countDays(spread.from, from ?? spread.from) - 1),
  );
  return fromExact(sign * addUp(parts));
}

/** The days' parts over periods that do not overlap. An entry is counted once, however many of them it reaches. */
export function spentIn({ paid, spread }: DailySpending, periods: Period[], home: CurrencyCode): Total {
  const isWanted = (first: Day, last: Day) => periods.some((period) => touches(period, first, last));
  const wholes = Object.entries(paid).flatMap(([day, total]) => (isWanted(day, day) ? total : []));
  const parts = spread
    .filter(({ from, to }) => isWanted(from, to))
    .map(({ total, ...days }) => ({
      ...total,
      converted: partOf({ amount: total.converted, currency: home }, days, periods),
      unconverted: total.unconverted.map((money) => ({ ...money, amount: partOf(money, days, periods) })),
    }));
  return addTotals([...wholes, ...parts]);
}
