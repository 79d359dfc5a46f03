import Big from 'big.js';
import { addDays, countDays } from '@/lib/domain/days';
import { inRealUnits } from '@/lib/domain/money/decimal';
import type { Day, Decimal } from '@/types/basics';
import type { Allowance, DailySpending, DayFigures } from '@/types/days';
import type { Period, Total } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { daysAfter, daysBefore, spentIn } from './dayParts';

/** All that the daily figures are made of. */
export interface TripDays extends Pick<Trip, 'startDate' | 'endDate' | 'homeCurrency'> {
  budget: Decimal | null;
  spending: DailySpending;
}

const spent = (trip: TripDays, periods: Period[]) => spentIn(trip.spending, periods, trip.homeCurrency);

const less = (amount: Decimal, { converted }: Total): Decimal => new Big(amount).minus(converted).toFixed();

/** What falls after the end is set aside like what is prepaid: no day of the trip would ever answer for it. */
function allowanceOn(trip: TripDays, day: Day): Decimal | null {
  const { budget, endDate, homeCurrency } = trip;
  if (budget === null || endDate === null) return null;
  const free = less(budget, spent(trip, [daysBefore(day), daysAfter(endDate)]));
  return inRealUnits(new Big(free).div(countDays(day, endDate)), homeCurrency);
}

/** One day of the trip. A day still to come has today's allowance, or before the trip the first day's. */
export function dayFigures(trip: TripDays, day: Day, today: Day): DayFigures {
  const part = spent(trip, [{ from: day, to: day }]);
  const allowance = allowanceOn(trip, day <= today ? day : nearestTripDay(trip, today));
  return { day, part, allowance, left: allowance && less(allowance, part) };
}

export const nearestTripDay = ({ startDate, endDate }: Pick<Trip, 'startDate' | 'endDate'>, day: Day): Day =>
  day < startDate ? startDate : endDate !== null && day > endDate ? endDate : day;

/** Null unless the trip has a budget and an end date, and today is one of its days. */
export function todaysAllowance(trip: TripDays, today: Day): Allowance | null {
  const { endDate } = trip;
  if (endDate === null || nearestTripDay(trip, today) !== today) return null;
  const { allowance, part, left } = dayFigures(trip, today, today);
  if (allowance === null || left === null) return null;
  const counted = spent(trip, [{ from: null, to: today }, daysAfter(endDate)]);
  return { allowance, part, left, daysLeft: countDays(today, endDate), counted };
}

export interface Pace {
  prepaid: Total;
  afterwards: Total;
  /** Over the days so far, today included. Null before the trip. */
  average: { amount: Decimal; days: number; counted: Total } | null;
  /** Null without an end date, and outside the trip's days. Never less than what is already in the ledger. */
  forecast: Decimal | null;
}

export function paceOf(trip: TripDays, today: Day): Pace {
  const { startDate, endDate, homeCurrency } = trip;
  const prepaid = spent(trip, [daysBefore(startDate)]);
  const afterwards = spent(trip, endDate === null ? [] : [daysAfter(endDate)]);
  if (today < startDate) return { prepaid, afterwards, average: null, forecast: null };

  const latest = nearestTripDay(trip, today);
  const days = countDays(startDate, latest);
  const counted = spent(trip, [{ from: startDate, to: latest }]);
  const atThisPace = (count: number) => inRealUnits(new Big(counted.converted).times(count).div(days), homeCurrency);
  const average = { amount: atThisPace(1), days, counted };
  if (endDate === null || today > endDate) return { prepaid, afterwards, average, forecast: null };

  const expected = new Big(atThisPace(countDays(today, endDate) - 1));
  const booked = spent(trip, [{ from: addDays(today, 1), to: endDate }]).converted;
  const toCome = expected.gt(booked) ? expected : new Big(booked);
  const forecast = toCome.plus(counted.converted).plus(prepaid.converted).plus(afterwards.converted).toFixed();
  return { prepaid, afterwards, average, forecast };
}
