/** What the log form recalls from before the session that it describes. */

import {
  ACTIVITIES,
  activitiesLastTime,
  lastTimeBefore,
  type ActivityId,
  type Session,
} from '@morning/rules';
import { useMemo } from 'react';
import { lastDoneText } from '../text/dates';
import { useSessions, useToday } from './useRecords';

export interface EarlierMornings {
  /** What "Same as last time" offers. */
  lastTime: ActivityId[];
  /** Such as "Monday". */
  lastDone: Partial<Record<ActivityId, string>>;
}

/** An edit has no hints, and recalls last time only for a session that has no activities. */
export function useEarlierMornings(saved: Session, isCheckIn: boolean): EarlierMornings {
  const sessions = useSessions();
  const today = useToday();
  const { localDate, startedAt } = saved;
  const offersLastTime = isCheckIn || saved.activities.length === 0;
  return useMemo(() => {
    const session = { localDate, startedAt };
    const lastDone: EarlierMornings['lastDone'] = {};
    for (const { id } of isCheckIn ? ACTIVITIES : []) {
      const earlier = lastTimeBefore(sessions, session, id);
      if (earlier) lastDone[id] = lastDoneText(earlier.localDate, today);
    }
    return { lastTime: offersLastTime ? activitiesLastTime(sessions, session) : [], lastDone };
  }, [sessions, localDate, startedAt, today, isCheckIn, offersLastTime]);
}
