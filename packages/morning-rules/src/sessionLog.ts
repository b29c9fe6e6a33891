/** The mood, activities and note of a session. */

import { ACTIVITIES, type Activity, type ActivityId } from './catalog';
import { monthOf } from './days';
import { findSession } from './history';
import type { ReadFault, Session, SessionLog } from './records.types';

/** In UTF-16 code units, the unit of a text input's `maxLength`. */
export const NOTE_LIMIT = 2000;

/** Gives the fields to change, from the log as it is at that moment. */
export type LogChange = (log: SessionLog) => Partial<SessionLog>;

/** Each named activity once, in the catalog's order. */
export function activitiesIn(ids: readonly ActivityId[]): Activity[] {
  return ACTIVITIES.filter(({ id }) => ids.includes(id));
}

export function inCatalogOrder(ids: readonly ActivityId[]): ActivityId[] {
  return activitiesIn(ids).map(({ id }) => id);
}

export function activitiesOfAll(logs: readonly SessionLog[]): ActivityId[] {
  return inCatalogOrder(logs.flatMap(({ activities }) => activities));
}

export function toggleActivity(ids: readonly ActivityId[], id: ActivityId): ActivityId[] {
  return inCatalogOrder(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
}

export function withLog(session: Session, log: SessionLog, now: number): Session {
  const { mood, activities, note } = log;
  // Always later than before, whatever the clock says: that is how a draft is known to be outdated.
  const updatedAt = new Date(Math.max(now, Date.parse(session.updatedAt) + 1)).toISOString();
  return { ...session, mood, activities: inCatalogOrder(activities), note, updatedAt };
}

export function isBlankLog({ mood, activities, note }: SessionLog): boolean {
  return mood === null && activities.length === 0 && note.trim() === '';
}

/** Whether a row, a page or a day's card offers "Add activities", given the sessions it shows. */
export function offersAddActivities(shown: readonly SessionLog[]): boolean {
  return shown.every(isBlankLog);
}

export function isSameLog(a: SessionLog, b: SessionLog): boolean {
  return (
    a.mood === b.mood &&
    a.note === b.note &&
    inCatalogOrder(a.activities).join() === inCatalogOrder(b.activities).join()
  );
}

/** Leaves out the drafts that would undo a later save or a deletion. */
export function currentDrafts(
  drafts: readonly Session[],
  sessions: readonly Session[],
  faults: readonly ReadFault[],
): readonly Session[] {
  const current = drafts.filter((draft) => {
    const session = findSession(sessions, draft.id);
    if (!session) return faults.some(({ month }) => month === monthOf(draft.localDate));
    return session.updatedAt === draft.updatedAt || isBlankLog(session);
  });
  return current.length === drafts.length ? drafts : current;
}
