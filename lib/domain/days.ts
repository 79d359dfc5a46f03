import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { Day, Instant, Moment } from '@/types/basics';

dayjs.extend(utc);

// All arithmetic is in UTC: the engine's own zone goes stale after a flight.
const DAY_FORMAT = 'YYYY-MM-DD';
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const wallClock = ({ occurredAt, utcOffset }: Omit<Moment, 'day'>) => dayjs.utc(occurredAt).add(utcOffset, 'minute');

export function momentAt(occurredAt: Instant, utcOffset: number): Moment {
  return { occurredAt, utcOffset, day: wallClock({ occurredAt, utcOffset }).format(DAY_FORMAT) };
}

/** The moment at which a clock at this offset read `time` (HH:mm, or finer) on `day`. */
export function momentOn(day: Day, time: string, utcOffset: number): Moment {
  return momentAt(dayjs.utc(`${day}T${time}`).subtract(utcOffset, 'minute').toISOString(), utcOffset);
}

/** The same time of day on another day. */
export const moveToDay = (moment: Moment, day: Day): Moment =>
  momentOn(day, wallClock(moment).format('HH:mm:ss.SSS'), moment.utcOffset);

/** The time on the clock where it happened, HH:mm. */
export const timeOf = (moment: Moment): string => wallClock(moment).format('HH:mm');

// A format is slow to make.
const zoneClocks = new Map<string, Intl.DateTimeFormat>();

/** Minutes east of UTC in an IANA zone at an instant. */
export function offsetInZone(at: Date, timeZone: string): number {
  const zoneClock =
    zoneClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  zoneClocks.set(timeZone, zoneClock);
  const shown = zoneClock.format(at);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = (shown.match(/\d+/g) ?? []).map(Number);
  // Some engines write midnight as 24:00.
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(at.getTime() / MINUTE_MS);
}

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && dayjs.utc(text).format(DAY_FORMAT) === text;

export const addDays = (day: Day, count: number): Day => dayjs.utc(day).add(count, 'day').format(DAY_FORMAT);

/** Both ends included. */
export const countDays = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

export const describeSpread = (spread: { from: Day; to: Day } | null): string =>
  spread && spread.from < spread.to ? `Over ${countDays(spread.from, spread.to)} days` : 'One day';

export const shiftByMonths = (day: Day, count: number): Day => dayjs.utc(day).add(count, 'month').format(DAY_FORMAT);

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => dayjs.utc(day).day();

export const formatDay = (day: Day): string => dayjs.utc(day).format('D MMM YYYY');

export const formatMonth = (day: Day): string => dayjs.utc(day).format('MMMM YYYY');

/** A day as a heading: "Today", "Yesterday", "Mon 8 Jun", with the year when it is not this one. */
export function formatDayFrom(day: Day, today: Day): string {
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  return dayjs.utc(day).format(day.slice(0, 4) === today.slice(0, 4) ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

export function formatDayRange(start: Day, end: Day | null): string {
  if (end === null) return `From ${formatDay(start)}`;
  if (end === start) return formatDay(start);
  const sameUpTo = (length: number) => start.slice(0, length) === end.slice(0, length);
  const startFormat = sameUpTo(7) ? 'D' : sameUpTo(4) ? 'D MMM' : 'D MMM YYYY';
  return `${dayjs.utc(start).format(startFormat)} – ${formatDay(end)}`;
}
