/** How each day went, for Home and the heatmap. */

import type { ActivityId } from './catalog';
import { frozenDays } from './freezes';
import { listedSessions } from './history';
import type { Day, DayRecords, Moment, Session } from './records.types';
import { inCatalogOrder } from './sessionLog';
import { completedMinutes, hasBegun, isCompleted } from './timer';

export type DayState = 'complete' | 'partial' | 'frozen' | 'empty' | 'upcoming';

export interface DaySummary {
  day: Day;
  state: DayState;
  minutes: number;
  /** Those of all its sessions, ended early or not. */
  activities: ActivityId[];
  /** The one that the day opens: its latest completed session, or else its latest. */
  session: Session | undefined;
}

/** `days` are in order. */
export function summariseDays(records: DayRecords, days: Day[], moment: Moment): DaySummary[] {
  const [first = '', last = ''] = [days[0], days.at(-1)];
  const isWanted = (day: Day): boolean => day >= first && day <= last;
  const sessions = listedSessions(
    records.sessions.filter((each) => isWanted(each.localDate) && hasBegun(each, moment)),
  );
  const freezes = records.freezes.filter(({ coveredDate }) => isWanted(coveredDate));
  const frozen = frozenDays({ sessions, freezes }, moment.today);

  function stateOf(day: Day, session: Session | undefined): DayState {
    if (frozen.includes(day)) return 'frozen';
    if (session) return isCompleted(session) ? 'complete' : 'partial';
    return day > moment.today ? 'upcoming' : 'empty';
  }

  return days.map((day) => {
    const ofDay = sessions.filter(({ localDate }) => localDate === day);
    const session = ofDay.find(isCompleted) ?? ofDay[0];
    return {
      day,
      state: stateOf(day, session),
      minutes: completedMinutes(ofDay),
      activities: inCatalogOrder(ofDay.flatMap(({ activities }) => activities)),
      session,
    };
  });
}
