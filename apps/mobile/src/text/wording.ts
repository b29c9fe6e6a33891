/** How dates, counts and sessions are put into words. */

import {
  activitiesIn,
  entryOf,
  isCompleted,
  minutesSpent,
  MOODS,
  type ActivityId,
  type Day,
  type Month,
  type Session,
} from '@morning/rules';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERNS = {
  weekday: 'EEE',
  short: 'EEE d MMM',
  long: 'EEEE, d MMMM',
  full: 'EEEE, d MMMM yyyy',
  date: 'd MMM yyyy',
  month: 'MMMM',
  monthAndYear: 'MMMM yyyy',
} as const;

export function dateText(date: Day | Month, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** The day in words, with its year only when that is not this year. */
export function dayText(day: Day, today: Day): string {
  return dateText(day, day.slice(0, 4) === today.slice(0, 4) ? 'long' : 'full');
}

export function countText(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function activitiesText(ids: readonly ActivityId[]): string {
  return activitiesIn(ids)
    .map(({ label }) => label)
    .join(', ');
}

export function lengthText(session: Session, unit: 'min' | 'minutes'): string {
  const planned = `${session.plannedMinutes} ${unit}`;
  return isCompleted(session) ? planned : `Ended early · ${minutesSpent(session)} of ${planned}`;
}

export function moodText({ mood }: Session): string {
  return mood ? entryOf(MOODS, mood).label : '';
}

/** Joins the parts that are there. */
export function joinParts(parts: readonly (string | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
