/** The figures that Stats shows for one month. */

import { ACTIVITIES, MOODS, type Activity, type ActivityId, type Mood } from './catalog';
import { daysOfMonth, monthOf, shiftMonth } from './days';
import { listedSessions } from './history';
import type { Day, Month, Session } from './records.types';
import { isCompleted } from './timer';
import { completedMinutes } from './week';

/** Fewer observations than this say nothing worth telling. */
export const MIN_SAMPLE = 5;

export interface Tally<Item> {
  item: Item;
  count: number;
}

export type DayShade = 'complete' | 'partial' | 'empty' | 'upcoming';

export interface MonthFigures {
  month: Month;
  days: { day: Day; shade: DayShade }[];
  /** Completed and abandoned sessions together, as History lists them. */
  listed: number;
  completed: number;
  hours: number;
  completionPercent: number;
  moods: Tally<Mood>[];
  /** Most frequent first. */
  activities: Tally<Activity>[];
  withActivities: number;
}

export interface ActivityFigures {
  /** The latest day with the activity, up to the end of the month. */
  lastDone: Day | null;
  countMonthBefore: number;
  /** Null until enough of the activity's sessions have a mood. */
  moods: Tally<Mood>[] | null;
}

export function totalOf(tallies: readonly Tally<unknown>[]): number {
  return tallies.reduce((sum, { count }) => sum + count, 0);
}

function inMonth(sessions: readonly Session[], month: Month): Session[] {
  return sessions.filter(({ localDate }) => localDate.startsWith(month));
}

function tallyMoods(sessions: readonly Session[]): Tally<Mood>[] {
  return MOODS.map((item) => ({
    item,
    count: sessions.filter(({ mood }) => mood === item.id).length,
  }));
}

function shadeOf(sessions: readonly Session[], day: Day, today: Day): DayShade {
  if (day > today) return 'upcoming';
  const ofDay = sessions.filter(({ localDate }) => localDate === day);
  if (ofDay.some(isCompleted)) return 'complete';
  return ofDay.length > 0 ? 'partial' : 'empty';
}

export function monthFigures(history: readonly Session[], month: Month, today: Day): MonthFigures {
  const sessions = listedSessions(inMonth(history, month));
  const completed = sessions.filter(isCompleted).length;
  return {
    month,
    days: daysOfMonth(month).map((day) => ({ day, shade: shadeOf(sessions, day, today) })),
    listed: sessions.length,
    completed,
    hours: completedMinutes(sessions) / 60,
    completionPercent: completed === 0 ? 0 : Math.round((100 * completed) / sessions.length),
    moods: tallyMoods(sessions),
    activities: ACTIVITIES.map((item) => ({
      item,
      count: listedSessions(sessions, item.id).length,
    })).sort((a, b) => b.count - a.count),
    withActivities: sessions.filter(({ activities }) => activities.length > 0).length,
  };
}

/** `history` is sorted newest first. */
export function activityFigures(
  history: readonly Session[],
  activity: ActivityId,
  month: Month,
): ActivityFigures {
  const sessions = listedSessions(history, activity);
  const moods = tallyMoods(inMonth(sessions, month));
  return {
    lastDone: sessions.find(({ localDate }) => monthOf(localDate) <= month)?.localDate ?? null,
    countMonthBefore: inMonth(sessions, shiftMonth(month, -1)).length,
    moods: totalOf(moods) >= MIN_SAMPLE ? moods : null,
  };
}
