/** How counts, lists and sessions are put into words. */

import {
  activitiesIn,
  entryOf,
  isCompleted,
  minutesSpent,
  MOODS,
  type ActivityId,
  type Session,
} from '@morning/rules';
import { startTimeText } from './dates';

export const ADD_ACTIVITIES = 'Add activities';

export function countText(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Such as "4¾". Every session length is a whole number of quarter hours. */
export function hoursFigure(minutes: number): string {
  return `${Math.floor(minutes / 60) || ''}${['', '¼', '½', '¾'][(minutes % 60) / 15]}` || '0';
}

export function hoursText(minutes: number): string {
  return `${hoursFigure(minutes)} ${minutes > 0 && minutes <= 60 ? 'hour' : 'hours'}`;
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

/** Such as "6:05 · 60 min". */
export function timingText(session: Session, unit: 'min' | 'minutes'): string {
  return joinParts([startTimeText(session), lengthText(session, unit)]);
}

export function moodText({ mood }: Session): string {
  return mood ? entryOf(MOODS, mood).label : '';
}

/** As a sentence would: "A, B and C". */
export function listText(items: readonly string[]): string {
  return joinParts([items.slice(0, -1).join(', '), items.at(-1) ?? ''], ' and ');
}

/** Joins the parts that are there. */
export function joinParts(parts: readonly (string | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
