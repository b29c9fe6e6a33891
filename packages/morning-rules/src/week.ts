/** The weekly goal and the seven-day chart. */

import { daysFrom, shiftDay, weekdayOf } from './days';
import { summariseDays, type DaySummary } from './daySummaries';
import { sessionsSince } from './history';
import type { Day, DayRecords, Moment, Session } from './records.types';
import { isBlankLog } from './sessionLog';
import { latestDay } from './streak';
import { minutesSpent } from './timer';

const CHART_CAP_MINUTES = 90;

export interface WeekProgress {
  days: number;
  goal: number;
  isMet: boolean;
}

export function weekProgress(records: DayRecords, goal: number, moment: Moment): WeekProgress {
  const monday = shiftDay(moment.today, -weekdayOf(moment.today));
  const sessions = sessionsSince(records.sessions, monday);
  const week = summariseDays({ ...records, sessions }, daysFrom(monday, 7), moment);
  const days = week.filter(({ state }) => state === 'complete').length;
  return { days, goal, isMet: days >= goal };
}

/** Ended in its first minute with nothing logged: a slip of the finger, not a morning. */
function isSlip(session: Session): boolean {
  return minutesSpent(session) < 1 && isBlankLog(session);
}

export function firstChartDay(history: readonly Session[], moment: Moment): Day {
  return shiftDay(latestDay(history, moment), -6);
}

export function lastSevenDays(records: DayRecords, moment: Moment): DaySummary[] {
  const first = firstChartDay(records.sessions, moment);
  const sessions = sessionsSince(records.sessions, first).filter((each) => !isSlip(each));
  return summariseDays({ ...records, sessions }, daysFrom(first, 7), moment);
}

/** A bar's height, from 0 to 1. */
export function barFill(minutes: number): number {
  return Math.min(minutes / CHART_CAP_MINUTES, 1);
}
