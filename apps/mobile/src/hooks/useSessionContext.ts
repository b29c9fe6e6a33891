/** What the log form needs to know about the session that it describes. */

import { activitiesLastTime, shiftDay, type ActivityId, type Session } from '@morning/rules';
import { useMemo } from 'react';
import { dayText, joinParts, lengthText } from '../text/wording';
import { clockTimeOf } from '../services/clock/clock';
import { useSessions, useToday } from './useRecords';

interface SessionContext {
  /** Such as "Today, 6:05 · 60 minutes". */
  caption: string;
  lastTime: ActivityId[];
}

export function useSessionContext(session: Session): SessionContext {
  const sessions = useSessions();
  const today = useToday();
  const { localDate, startedAt } = session;
  // Kept apart from the session itself, whose draft changes with every keystroke.
  const when = useMemo(() => {
    const nearby = { [today]: 'Today', [shiftDay(today, -1)]: 'Yesterday' };
    return `${nearby[localDate] ?? dayText(localDate, today)}, ${clockTimeOf(Date.parse(startedAt))}`;
  }, [localDate, startedAt, today]);
  const lastTime = useMemo(
    () => activitiesLastTime(sessions, { localDate, startedAt }),
    [sessions, localDate, startedAt],
  );
  return { caption: joinParts([when, lengthText(session, 'minutes')]), lastTime };
}
