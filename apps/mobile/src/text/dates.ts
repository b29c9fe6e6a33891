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

export function dateText(date: Day | Month, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

export function yearOf(date: Day | Month): string {
  return date.slice(0, 4);
}

/** The day in words, with its year only when that is not this year. */
export function dayText(day: Day, today: Day): string {
  return dateText(day, yearOf(day) === yearOf(today) ? 'long' : 'full');
}

/** "Thu 19 Mar", or with its year in place of the weekday when that differs from the other day's. */
export function shortDayText(day: Day, other: Day): string {
  return dateText(day, yearOf(day) === yearOf(other) ? 'short' : 'date');
}

export function nearDayText(day: Day, today: Day): string {
  return ['Today', 'Yesterday'][dayNumber(today) - dayNumber(day)] ?? dayText(day, today);
}

/** As short as is still clear: "yesterday", "Monday", "3 Jan". */
export function briefDayText(day: Day, today: Day): string {
  const daysAgo = dayNumber(today) - dayNumber(day);
  if (daysAgo >= 0 && daysAgo < 7)
    return ['today', 'yesterday'][daysAgo] ?? dateText(day, 'weekday');
  return dateText(day, yearOf(day) === yearOf(today) ? 'dayAndMonth' : 'date');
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
