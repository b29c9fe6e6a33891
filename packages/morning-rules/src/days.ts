/** Calendar arithmetic on day and month strings. */

import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { Day, Month } from './records.types';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;
const ZERO = '0'.charCodeAt(0);

function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

/** What a clock that far east of UTC reads at that time. */
export function wallClockAt(
  time: number,
  utcOffsetMinutes: number,
): { day: Day; hour: number; minute: number } {
  const date = new Date(time + utcOffsetMinutes * MS_PER_MINUTE);
  const day = date.toISOString().slice(0, 10);
  return { day, hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}

export function earlierOf(a: Day | Month, b: Day | Month): Day | Month {
  return a < b ? a : b;
}

export function laterOf(a: Day | Month, b: Day | Month): Day | Month {
  return a > b ? a : b;
}

export function shiftDay(day: Day, days: number): Day {
  return toDay(addDays(parseISO(day), days));
}

export function daysFrom(first: Day, count: number): Day[] {
  const start = parseISO(first);
  return Array.from({ length: count }, (_, offset) => toDay(addDays(start, offset)));
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(day: Day): number {
  return getISODay(parseISO(day)) - 1;
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function shiftMonth(month: Month, months: number): Month {
  return monthOf(toDay(addMonths(parseISO(month), months)));
}

export function daysOfMonth(month: Month): Day[] {
  return daysFrom(`${month}-01`, getDaysInMonth(parseISO(month)));
}

function digitPairAt(text: string, at: number): number {
  return (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;
}

/** Days since 1970-01-01. Streaks need it for every session, where parsing would be too slow. */
export function dayNumber(day: Day): number {
  const year = digitPairAt(day, 0) * 100 + digitPairAt(day, 2);
  return Date.UTC(year, digitPairAt(day, 5) - 1, digitPairAt(day, 8)) / MS_PER_DAY;
}
