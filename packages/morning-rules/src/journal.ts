/** Finding one's way in the log: History's months, the session that a day opens, and its neighbours. */

import type { ActivityId } from './catalog';
import { monthOf } from './days';
import {
  byNewest,
  isListed,
  listedSessions,
  sessionsOfDay,
  withoutSession,
  type Dated,
} from './history';
import type { Month, Session } from './records.types';
import { activitiesOfAll } from './sessionLog';
import { isCompleted } from './timer';

export interface MonthSection {
  month: Month;
  data: Session[];
}

export interface Neighbours {
  earlier?: Session;
  later?: Session;
  /** The other sessions of its day, in the order they began. */
  sameDay: Session[];
}

/** Only the months that have something to list. */
export function monthSections(
  history: readonly Session[],
  activity: ActivityId | null,
): MonthSection[] {
  const sections: MonthSection[] = [];
  for (const session of listedSessions(history, activity)) {
    const last = sections.at(-1);
    if (last && session.localDate.startsWith(last.month)) last.data.push(session);
    else sections.push({ month: monthOf(session.localDate), data: [session] });
  }
  return sections;
}

/** That month, or else the nearest earlier one, or else the oldest. With none named, the newest. */
export function indexOfMonth(sections: readonly MonthSection[], month: Month | undefined): number {
  const index = sections.findIndex((section) => !month || section.month <= month);
  return index === -1 ? Math.max(sections.length - 1, 0) : index;
}

/** Of one day's sessions: the first completed, or else the latest, of any that have the activity. */
export function sessionToOpen(
  ofDay: readonly Session[],
  activity: ActivityId | null,
): Session | undefined {
  const withActivity = listedSessions(ofDay, activity);
  const choices = withActivity.length > 0 ? withActivity : ofDay;
  return choices.findLast(isCompleted) ?? choices[0];
}

/** The session itself need not have the activity: an edit may just have taken it away. */
export function neighboursOf(
  history: readonly Session[],
  { id, localDate }: Session,
  activity: ActivityId | null,
): Neighbours {
  const place = history.findIndex((session) => session.id === id);
  if (place === -1) return { sameDay: [] };
  const qualifies = (session: Session): boolean => isListed(session, activity);
  return {
    earlier: history.find((other, index) => index > place && qualifies(other)),
    later: history.slice(0, place).findLast(qualifies),
    sameDay: listedSessions(withoutSession(sessionsOfDay(history, localDate), id)).reverse(),
  };
}

/** The latest session before this one that has the activity, or without one named, any. */
export function lastTimeBefore(
  history: readonly Session[],
  session: Dated,
  activity?: ActivityId,
): Session | undefined {
  return history.find(
    (other) =>
      (activity ? other.activities.includes(activity) : other.activities.length > 0) &&
      byNewest(session, other) < 0,
  );
}

/** Those of the last session that had any, with those of its day's earlier sessions. */
export function activitiesLastTime(history: readonly Session[], session: Dated): ActivityId[] {
  const last = lastTimeBefore(history, session);
  const ofDay = last ? sessionsOfDay(history, last.localDate) : [];
  return activitiesOfAll(ofDay.filter((other) => byNewest(session, other) < 0));
}
