/** The mood, activities and note of a session. */

import { ACTIVITIES, type Activity, type ActivityId } from './catalog';
import type { Session, SessionLog } from './records.types';

/** In UTF-16 code units, the unit of a text input's `maxLength`. */
export const NOTE_LIMIT = 2000;

/** Gives the fields to change, from the log as it is at that moment. */
export type LogEdit = (log: SessionLog) => Partial<SessionLog>;

/** Each named activity once, in the catalog's order. */
export function activitiesIn(ids: readonly ActivityId[]): Activity[] {
  return ACTIVITIES.filter(({ id }) => ids.includes(id));
}

function inOrder(ids: readonly ActivityId[]): ActivityId[] {
  return activitiesIn(ids).map(({ id }) => id);
}

export function toggleActivity(ids: readonly ActivityId[], id: ActivityId): ActivityId[] {
  return inOrder(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
}

export function withLog(session: Session, log: SessionLog, now: number): Session {
  const { mood, activities, note } = log;
  const updatedAt = new Date(now).toISOString();
  return { ...session, mood, activities: inOrder(activities), note, updatedAt };
}

export function isSameLog(a: SessionLog, b: SessionLog): boolean {
  return (
    a.mood === b.mood &&
    a.note === b.note &&
    inOrder(a.activities).join() === inOrder(b.activities).join()
  );
}
