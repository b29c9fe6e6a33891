/** Runs of consecutive counted days. */

import { dayNumber, earlierOf, laterOf } from './days';
import { sessionsOfDay, sessionsSince } from './history';
import type { Day, DayRecords, Moment, Session } from './records.types';
import { hasBegun, isCompleted } from './timer';

export interface Streaks {
  current: number;
  longest: number;
}

// A day takes the highest mark that applies; a day with no mark breaks the run.
const BRIDGED = 1;
const COUNTED = 2;

/** Today, frozen days and a running session's start date bridge a run and add nothing to it. */
export function streaksThrough({ sessions, freezes }: DayRecords, today: Day): Streaks {
  const origin = dayNumber(earliestDay(sessions, today));
  const marks = new Uint8Array(dayNumber(today) - origin + 1);
  const mark = (day: Day, value: number): void => {
    const index = dayNumber(day) - origin;
    if (value > (marks[index] ?? value)) marks[index] = value;
  };
  mark(today, BRIDGED);
  for (const { coveredDate } of freezes) mark(coveredDate, BRIDGED);
  for (const { status, localDate } of sessions) {
    if (status !== 'abandoned') mark(localDate, status === 'completed' ? COUNTED : BRIDGED);
  }

  let current = 0;
  let longest = 0;
  for (const value of marks) {
    if (value === COUNTED) current += 1;
    else if (value !== BRIDGED) current = 0;
    longest = Math.max(longest, current);
  }
  return { current, longest };
}

export function earliestDay(history: readonly Session[], today: Day): Day {
  return earlierOf(history.at(-1)?.localDate ?? today, today);
}

/** Today, or after travel westwards the date of a morning that is already done. */
export function latestDay(sessions: readonly Session[], moment: Moment): Day {
  const newest = sessions.find((session) => isCompleted(session) && hasBegun(session, moment));
  return laterOf(newest?.localDate ?? moment.today, moment.today);
}

export function streaksNow(records: DayRecords, moment: Moment): Streaks {
  return streaksThrough(records, latestDay(records.sessions, moment));
}

/** That day and the later ones that have a completed session, newest first. */
export function countedDaysSince(history: readonly Session[], first: Day): Set<Day> {
  const completed = sessionsSince(history, first).filter(isCompleted);
  return new Set(completed.map(({ localDate }) => localDate));
}

export function isCounted(history: readonly Session[], day: Day): boolean {
  return sessionsOfDay(history, day).some(isCompleted);
}

/** The place in its streak that a completed session would give the day. Null if it has one. */
export function streakDayAtStake(records: DayRecords, day: Day): number | null {
  return isCounted(records.sessions, day) ? null : streaksThrough(records, day).current + 1;
}
