/** How each day went, for Home and the heatmap. */

import type { ActivityId } from './catalog';
import { hasFreeze } from './freezes';
import { countsInFigures } from './history';
import type { Day, DayRecords, Moment, Session } from './records.types';
import { activitiesOfAll } from './sessionLog';
import { completedMinutes, isCompleted } from './timer';

export type DayState = 'complete' | 'partial' | 'frozen' | 'empty' | 'upcoming';

export interface DaySummary {
  day: Day;
  state: DayState;
  minutes: number;
  /** Those of all its sessions, ended early or not. */
  activities: ActivityId[];
  /** Newest first. */
  sessions: Session[];
}

/** Pass only the sessions near those days: each day looks through them all. */
export function summariseDays(records: DayRecords, days: Day[], moment: Moment): DaySummary[] {
  const sessions = records.sessions.filter((each) => countsInFigures(each, moment));

  function stateOf(day: Day, ofDay: readonly Session[]): DayState {
    if (ofDay.some(isCompleted)) return 'complete';
    if (day < moment.today && hasFreeze(records.freezes, day)) return 'frozen';
    if (ofDay.length > 0) return 'partial';
    return day > moment.today ? 'upcoming' : 'empty';
  }

  return days.map((day) => {
    const ofDay = sessions.filter(({ localDate }) => localDate === day);
    return {
      day,
      state: stateOf(day, ofDay),
      minutes: completedMinutes(ofDay),
      activities: activitiesOfAll(ofDay),
      sessions: ofDay,
    };
  });
}
