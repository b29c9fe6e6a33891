/** Runs of consecutive counted days. */

import { dayNumber, laterOf } from './days';
import { sessionsOfDay } from './history';
import type { Day, DayRecords, Moment, Session } from './records.types';
import { hasBegun, isCompleted } from './timer';

export interface Streaks {
  current: number;
  longest: number;
  /** The longest of the runs before the current one. */
  longestEarlier: number;
}

// A day takes the highest mark that applies; a day with no mark breaks the run.
const BRIDGED = 1;
const COUNTED = 2;

/** Today, frozen days and a running session's start date bridge a run and add nothing to it. */
export function streaksThrough({ sessions, freezes }: DayRecords, today: Day): Streaks {
  let earliest = today;
  for (const { localDate } of sessions) if (localDate < earliest) earliest = localDate;

  const origin = dayNumber(earliest);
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
  let longestEarlier = 0;
  for (const value of marks) {
    if (value === COUNTED) {
      current += 1;
    } else if (value !== BRIDGED) {
      longestEarlier = Math.max(longestEarlier, current);
      current = 0;
    }
  }
  return { current, longest: Math.max(longestEarlier, current), longestEarlier };
}

/** Today, or after travel westwards the date of a morning that is already done. */
export function latestDay(sessions: readonly Session[], moment: Moment): Day {
  const newest = sessions.find((session) => isCompleted(session) && hasBegun(session, moment));
  return laterOf(newest?.localDate ?? moment.today, moment.today);
}

export function streaksNow(records: DayRecords, moment: Moment): Streaks {
  return streaksThrough(records, latestDay(records.sessions, moment));
}

/** The days from `first` to `last`, both included, that have a completed session. */
export function countedDays(sessions: readonly Session[], first: Day, last: Day): Set<Day> {
  const days = new Set<Day>();
  for (const { status, localDate } of sessions) {
    if (localDate >= first && localDate <= last && status === 'completed') days.add(localDate);
  }
  return days;
}

export function isCounted(history: readonly Session[], day: Day): boolean {
  return sessionsOfDay(history, day).some(isCompleted);
}

/** The place in its streak that a completed session would give the day. Null if it has one. */
export function streakDayAtStake(records: DayRecords, day: Day): number | null {
  return isCounted(records.sessions, day) ? null : streaksThrough(records, day).current + 1;
}
