/** The order of sessions, and look-ups in a history that is sorted newest first. */

import type { ActivityId } from './catalog';
import { MS_PER_DAY, wallClockAt } from './days';
import type { Day, Moment, Month, Session } from './records.types';
import { hasBegun, isRunning } from './timer';

export type Dated = Pick<Session, 'localDate' | 'startedAt'>;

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

/** History lists all finished sessions, or those with one activity. */
export function isListed(session: Session, activity: ActivityId | null): boolean {
  return !isRunning(session) && (activity === null || session.activities.includes(activity));
}

export function listedSessions(
  sessions: readonly Session[],
  activity: ActivityId | null = null,
): Session[] {
  return sessions.filter((session) => isListed(session, activity));
}

/** A session dated in the future is listed, but is in no chart or figure until its day comes. */
export function countsInFigures(session: Session, moment: Moment): boolean {
  return !isRunning(session) && hasBegun(session, moment);
}

/** Those of that day and later, found without reading the years before. */
export function sessionsSince(history: readonly Session[], first: Day): readonly Session[] {
  const end = history.findIndex(({ localDate }) => localDate < first);
  return end === -1 ? history : history.slice(0, end);
}

/** After catching up, a session can only be running if it began within the last day. */
export function runningSession(history: readonly Session[], { now }: Moment): Session | undefined {
  return sessionsSince(history, wallClockAt(now - MS_PER_DAY, 0).day).find(isRunning);
}

export function sessionsOfDay(history: readonly Session[], day: Day): Session[] {
  return sessionsSince(history, day).filter(({ localDate }) => localDate === day);
}

export function sessionsOfMonth(
  history: readonly Session[],
  month: Month,
  moment: Moment,
): Session[] {
  return sessionsSince(history, `${month}-01`).filter(
    (each) => each.localDate.startsWith(month) && countsInFigures(each, moment),
  );
}
