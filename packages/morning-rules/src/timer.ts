/** A session from start to end, timed by the wall clock alone. */

import { dayNumber, MS_PER_MINUTE } from './days';
import type { Moment, Session } from './records.types';

const MOST_DAYS_BETWEEN_ZONES = 2;
const CHIME_WINDOW_MS = 2000;

export type SessionChoices = Pick<Session, 'id' | 'plannedMinutes' | 'soundId'>;

export function newSession(
  choices: SessionChoices,
  { now, today, utcOffsetMinutes }: Moment,
): Session {
  const startedAt = new Date(now).toISOString();
  return {
    ...choices,
    startedAt,
    endedAt: null,
    status: 'running',
    localDate: today,
    utcOffsetMinutes,
    mood: null,
    activities: [],
    note: '',
    updatedAt: startedAt,
  };
}

export function isRunning(session: Session): boolean {
  return session.status === 'running';
}

export function isCompleted(session: Session): boolean {
  return session.status === 'completed';
}

/** Its day has come, or it has really begun in a zone where that day had. */
export function hasBegun({ localDate, startedAt }: Session, { now, today }: Moment): boolean {
  if (localDate <= today) return true;
  const daysAhead = dayNumber(localDate) - dayNumber(today);
  return daysAhead <= MOST_DAYS_BETWEEN_ZONES && Date.parse(startedAt) <= now;
}

export function completedMinutes(sessions: readonly Session[]): number {
  return sessions.reduce((sum, each) => sum + (isCompleted(each) ? each.plannedMinutes : 0), 0);
}

export function plannedMs(session: Session): number {
  return session.plannedMinutes * MS_PER_MINUTE;
}

export function deadlineOf(session: Session): number {
  return Date.parse(session.startedAt) + plannedMs(session);
}

export function remainingMs(session: Session, now: number): number {
  return Math.min(Math.max(deadlineOf(session) - now, 0), plannedMs(session));
}

/** Ends a session at `now`: completed if its time is up, abandoned if not. */
export function endSession(session: Session, now: number): Session {
  const left = remainingMs(session, now);
  return {
    ...session,
    status: left === 0 ? 'completed' : 'abandoned',
    endedAt: new Date(deadlineOf(session) - left).toISOString(),
    updatedAt: new Date(now).toISOString(),
  };
}

/** The whole minutes that a finished session lasted. */
export function minutesSpent({ startedAt, endedAt }: Session): number {
  return Math.floor((Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / MS_PER_MINUTE);
}

export function isChimeTimely(session: Session, now: number): boolean {
  const late = now - deadlineOf(session);
  return late >= 0 && late <= CHIME_WINDOW_MS;
}
