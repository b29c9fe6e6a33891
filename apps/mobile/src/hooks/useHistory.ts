/** The sessions that History lists under a filter. */

import { listedSessions, type ActivityId, type Session } from '@morning/rules';
import { useMemo } from 'react';
import { useSessions } from './useRecords';

export function useHistory(activity: ActivityId | null): Session[] {
  const sessions = useSessions();
  return useMemo(() => listedSessions(sessions, activity), [sessions, activity]);
}
