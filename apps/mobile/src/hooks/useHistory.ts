/** History's filter, and the sessions that it lists. */

import { listedSessions, type ActivityId, type Session } from '@morning/rules';
import { useMemo, useState } from 'react';
import type { TabRoutes } from '../constants/routes.types';
import { useSessions } from './useRecords';

interface History {
  activity: ActivityId | null;
  filterBy: (activity: ActivityId | null) => void;
  sessions: Session[];
}

/** The filter is kept here and not in the route, where a change would re-render both navigators. */
export function useHistory(request: TabRoutes['History']): History {
  const [activity, filterBy] = useState(request?.activity ?? null);
  const [lastRequest, setLastRequest] = useState(request);
  if (request !== lastRequest) {
    setLastRequest(request);
    if (request) filterBy(request.activity);
  }

  const all = useSessions();
  const sessions = useMemo(() => listedSessions(all, activity), [all, activity]);
  return { activity, filterBy, sessions };
}
