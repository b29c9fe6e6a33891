/** History's filter, and the sessions that it lists. */

import { listedSessions, type ActivityId, type Session } from '@morning/rules';
import { useDeferredValue, useMemo, useState } from 'react';
import type { TabRoutes } from '../constants/routes.types';
import { useSessions } from './useRecords';

/** As many rows as a phone shows under the filter. */
export const FIRST_ROWS = 6;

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
  const listed = useMemo(() => listedSessions(all, activity), [all, activity]);
  // A new filter paints the rows in sight first; the list would draw its whole window at once.
  const isSettled = useDeferredValue(activity) === activity;
  return { activity, filterBy, sessions: isSettled ? listed : listed.slice(0, FIRST_ROWS) };
}
