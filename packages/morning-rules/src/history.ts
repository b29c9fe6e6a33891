/** The order of sessions, and look-ups in a history that is sorted newest first. */

import type { ActivityId } from './catalog';
import type { Session } from './records.types';
import { isRunning } from './timer';

type Dated = Pick<Session, 'localDate' | 'startedAt'>;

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

/** The activities of the latest session before this one that has any. */
export function activitiesLastTime(history: readonly Session[], session: Dated): ActivityId[] {
  const earlier = history.find(
    (other) => other.activities.length > 0 && byNewest(session, other) < 0,
  );
  return earlier?.activities ?? [];
}
