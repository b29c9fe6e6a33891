/** The figures that Stats shows for one month. */

import { ACTIVITIES, MOODS, type Activity, type Mood } from './catalog';
import { daysOfMonth, monthOf } from './days';
import { summariseDays, type DaySummary } from './daySummaries';
import { listedSessions, sessionsOfMonth } from './history';
import type { DayRecords, Moment, Month, Session } from './records.types';
import { earliestDay, latestDay } from './streak';
import { completedMinutes, isCompleted } from './timer';

/** Fewer observations than this say nothing worth telling. */
export const MIN_SAMPLE = 5;
const MAX_TIED_LEADERS = 2;

export interface Tally<Item> {
  item: Item;
  count: number;
}

export interface MonthFigures {
  month: Month;
  days: DaySummary[];
  /** Completed and abandoned sessions together, as History lists them. */
  listed: number;
  completed: number;
  minutes: number;
  completionPercent: number;
  moods: Tally<Mood>[];
  /** Most frequent first. */
  activities: Tally<Activity>[];
  withActivities: number;
}

export function totalOf(tallies: readonly Tally<unknown>[]): number {
  return tallies.reduce((sum, { count }) => sum + count, 0);
}

/** The highest count, or two that tie. A wider tie has no leader. */
export function leadersOf<Item>(tallies: readonly Tally<Item>[]): Tally<Item>[] {
  const most = Math.max(...tallies.map(({ count }) => count));
  const leaders = tallies.filter(({ count }) => count === most);
  return leaders.length <= MAX_TIED_LEADERS ? leaders : [];
}

function tallyMoods(sessions: readonly Session[]): Tally<Mood>[] {
  return MOODS.map((item) => ({
    item,
    count: sessions.filter(({ mood }) => mood === item.id).length,
  }));
}

/** From the first session's month to this one. */
export function monthRange(
  sessions: readonly Session[],
  moment: Moment,
): { first: Month; last: Month } {
  const firstDay = earliestDay(sessions, moment.today);
  return { first: monthOf(firstDay), last: monthOf(latestDay(sessions, moment)) };
}

export function monthFigures(records: DayRecords, month: Month, moment: Moment): MonthFigures {
  const sessions = sessionsOfMonth(records.sessions, month, moment);
  const completed = sessions.filter(isCompleted).length;
  return {
    month,
    days: summariseDays({ ...records, sessions }, daysOfMonth(month), moment),
    listed: sessions.length,
    completed,
    minutes: completedMinutes(sessions),
    completionPercent: completed === 0 ? 0 : Math.round((100 * completed) / sessions.length),
    moods: tallyMoods(sessions),
    activities: ACTIVITIES.map((item) => ({
      item,
      count: listedSessions(sessions, item.id).length,
    })).sort((a, b) => b.count - a.count),
    withActivities: sessions.filter(({ activities }) => activities.length > 0).length,
  };
}
