/** The order of sessions, and look-ups in a history that is sorted newest first. */

import type { ActivityId } from './catalog';
import { monthOf } from './days';
import type { Day, Month, Session } from './records.types';
import { isRunning } from './timer';

type Dated = Pick<Session, 'localDate' | 'startedAt'>;

export interface MonthSection {
  month: Month;
  data: Session[];
}

export function byNewest(a: Dated, b: Dated): number {
  if (a.localDate !== b.localDate) return a.localDate < b.localDate ? 1 : -1;
  return Date.parse(b.startedAt) - Date.parse(a.startedAt);
}

export function findSession(sessions: readonly Session[], id: string): Session | undefined {
  return sessions.find((session) => session.id === id);
}

/** Gives the same list back if the session is not in it. */
export function withoutSession(sessions: readonly Session[], id: string): readonly Session[] {
  return findSession(sessions, id) ? sessions.filter((session) => session.id !== id) : sessions;
}

/** Adds or replaces a session, keeping the order. */
export function withSession(history: readonly Session[], session: Session): Session[] {
  const sessions = history.filter(({ id }) => id !== session.id);
  const place = sessions.findIndex((other) => byNewest(session, other) <= 0);
  sessions.splice(place === -1 ? sessions.length : place, 0, session);
  return sessions;
}

/** The sessions that History lists: all finished ones, or those with one activity. */
export function listedSessions(
  sessions: readonly Session[],
  activity: ActivityId | null = null,
): Session[] {
  return sessions.filter(
    (session) =>
      !isRunning(session) && (activity === null || session.activities.includes(activity)),
  );
}

/** Those of that day and later, found without reading the years before. */
export function sessionsSince(history: readonly Session[], first: Day): readonly Session[] {
  const end = history.findIndex(({ localDate }) => localDate < first);
  return end === -1 ? history : history.slice(0, end);
}

export function sessionsOfMonth(history: readonly Session[], month: Month): Session[] {
  return listedSessions(history.filter(({ localDate }) => localDate.startsWith(month)));
}

/** Only the months that have something to list. */
export function monthSections(
  history: readonly Session[],
  activity: ActivityId | null,
): MonthSection[] {
  const sections: MonthSection[] = [];
  for (const session of listedSessions(history, activity)) {
    const last = sections.at(-1);
    if (last && session.localDate.startsWith(last.month)) last.data.push(session);
    else sections.push({ month: monthOf(session.localDate), data: [session] });
  }
  return sections;
}

/** The latest session before this one that has the activity, or without one named, any. */
export function lastTimeBefore(
  history: readonly Session[],
  session: Dated,
  activity?: ActivityId,
): Session | undefined {
  return history.find(
    (other) =>
      (activity ? other.activities.includes(activity) : other.activities.length > 0) &&
      byNewest(session, other) < 0,
  );
}
