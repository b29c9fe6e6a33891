/** How each day went, for Home and the heatmap. */

import type { ActivityId } from './catalog';
import { frozenDays } from './freezes';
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

/** `days` are in order. */
export function summariseDays(records: DayRecords, days: Day[], moment: Moment): DaySummary[] {
  const [first = '', last = ''] = [days[0], days.at(-1)];
  const isWanted = (day: Day): boolean => day >= first && day <= last;
  const sessions = records.sessions.filter(
    (each) => isWanted(each.localDate) && countsInFigures(each, moment),
  );
  const freezes = records.freezes.filter(({ coveredDate }) => isWanted(coveredDate));
  const frozen = frozenDays({ sessions, freezes }, moment.today);

  function stateOf(day: Day, ofDay: readonly Session[]): DayState {
    if (frozen.includes(day)) return 'frozen';
    if (ofDay.length > 0) return ofDay.some(isCompleted) ? 'complete' : 'partial';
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
