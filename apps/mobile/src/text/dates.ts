/** Days and times in words. The app's text is English, whatever the device's language. */

import { dayNumber, wallClockAt, type Day, type Month, type Session } from '@morning/rules';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { HAS_24_HOUR_CLOCK, utcOffsetAt } from '../services/clock/clock';

const DATE_PATTERNS = {
  shortWeekday: 'EEE',
  weekday: 'EEEE',
  short: 'EEE d MMM',
  listed: 'EEEE d MMMM',
  long: 'EEEE, d MMMM',
  full: 'EEEE, d MMMM yyyy',
  dayAndMonth: 'd MMM',
  date: 'd MMM yyyy',
  shortMonth: 'MMM',
  month: 'MMMM',
  monthAndYear: 'MMMM yyyy',
} as const;

const WITH_YEAR = { long: 'full', short: 'date', dayAndMonth: 'date' } as const;

export function dateText(date: Day | Month, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

export function yearOf(date: Day | Month): string {
  return date.slice(0, 4);
}

/** In that style, or with its year when that differs from the year of `seenFrom`. */
export function dateWithYearIfOther(
  day: Day,
  style: keyof typeof WITH_YEAR,
  seenFrom: Day,
): string {
  return dateText(day, yearOf(day) === yearOf(seenFrom) ? style : WITH_YEAR[style]);
}

export function todayYesterdayOrDate(day: Day, today: Day): string {
  const word = ['Today', 'Yesterday'][dayNumber(today) - dayNumber(day)];
  return word ?? dateWithYearIfOther(day, 'long', today);
}

/** "Monday" within the week, then "3 Jan". Today and yesterday go without saying. */
export function lastDoneText(day: Day, today: Day): string | undefined {
  const daysAgo = dayNumber(today) - dayNumber(day);
  if (daysAgo < 2) return undefined;
  return daysAgo < 7 ? dateText(day, 'weekday') : dateWithYearIfOther(day, 'dayAndMonth', today);
}

export function zeroPadded(value: number): string {
  return String(value).padStart(2, '0');
}

export function timeText(time: number, utcOffsetMinutes = utcOffsetAt(time)): string {
  const { hour, minute } = wallClockAt(time, utcOffsetMinutes);
  if (HAS_24_HOUR_CLOCK) return `${hour}:${zeroPadded(minute)}`;
  return `${hour % 12 || 12}:${zeroPadded(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** As the clock read where the session took place. */
export function startTimeText({ startedAt, utcOffsetMinutes }: Session): string {
  return timeText(Date.parse(startedAt), utcOffsetMinutes);
}
