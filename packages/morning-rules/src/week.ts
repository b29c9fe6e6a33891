/** The weekly goal and the seven-day chart. */

import { daysFrom, shiftDay, weekdayOf } from './days';
import type { Day, Session } from './records.types';
import { countedDays } from './streak';
import { isCompleted } from './timer';

const CHART_CAP_MINUTES = 90;

export interface WeekProgress {
  days: number;
  goal: number;
  isMet: boolean;
}

export interface ChartDay {
  day: Day;
  minutes: number;
  /** The bar's height, from 0 to 1. */
  fill: number;
}

export function weekProgress(sessions: readonly Session[], goal: number, today: Day): WeekProgress {
  const monday = shiftDay(today, -weekdayOf(today));
  const days = countedDays(sessions, monday, today).size;
  return { days, goal, isMet: days >= goal };
}

export function completedMinutes(sessions: readonly Session[]): number {
  return sessions.reduce((sum, each) => sum + (isCompleted(each) ? each.plannedMinutes : 0), 0);
}

export function sevenDayChart(sessions: readonly Session[], today: Day): ChartDay[] {
  const first = shiftDay(today, -6);
  const recent = sessions.filter(({ localDate }) => localDate >= first);
  return daysFrom(first, 7).map((day) => {
    const minutes = completedMinutes(recent.filter(({ localDate }) => localDate === day));
    return { day, minutes, fill: Math.min(minutes / CHART_CAP_MINUTES, 1) };
  });
}
