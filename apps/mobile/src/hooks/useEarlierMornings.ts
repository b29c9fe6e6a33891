/** What the log form recalls from before the session that it describes. */

import { ACTIVITIES, lastTimeBefore, type ActivityId, type Session } from '@morning/rules';
import { useMemo } from 'react';
import { briefDayText } from '../text/dates';
import { useSessions, useToday } from './useRecords';

export interface EarlierMornings {
  lastTime: ActivityId[];
  /** Such as "yesterday". */
  lastDone: Partial<Record<ActivityId, string>>;
}

export function useEarlierMornings({ localDate, startedAt }: Session): EarlierMornings {
  const sessions = useSessions();
  const today = useToday();
  return useMemo(() => {
    const session = { localDate, startedAt };
    const lastDone: EarlierMornings['lastDone'] = {};
    for (const { id } of ACTIVITIES) {
      const earlier = lastTimeBefore(sessions, session, id);
      if (earlier) lastDone[id] = briefDayText(earlier.localDate, today);
    }
    return { lastTime: lastTimeBefore(sessions, session)?.activities ?? [], lastDone };
  }, [sessions, localDate, startedAt, today]);
}
