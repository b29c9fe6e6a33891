/** The weekly goal and the seven-day chart. */

import { daysFrom, shiftDay, weekdayOf } from './days';
import { summariseDays, type DaySummary } from './daySummaries';
import type { DayRecords, Moment } from './records.types';
import { latestDay } from './streak';

const CHART_CAP_MINUTES = 90;

export interface WeekProgress {
  days: number;
  goal: number;
  isMet: boolean;
}

export function weekProgress(records: DayRecords, goal: number, moment: Moment): WeekProgress {
  const monday = shiftDay(moment.today, -weekdayOf(moment.today));
  const week = summariseDays(records, daysFrom(monday, 7), moment);
  const days = week.filter(({ state }) => state === 'complete').length;
  return { days, goal, isMet: days >= goal };
}

export function lastSevenDays(records: DayRecords, moment: Moment): DaySummary[] {
  const first = shiftDay(latestDay(records.sessions, moment), -6);
  return summariseDays(records, daysFrom(first, 7), moment);
}

/** A bar's height, from 0 to 1. */
export function barFill(minutes: number): number {
  return Math.min(minutes / CHART_CAP_MINUTES, 1);
}
