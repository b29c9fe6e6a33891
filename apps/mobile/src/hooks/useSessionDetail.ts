/** Reading a session, leafing on from it, and deleting it. */

import {
  findSession,
  neighboursOf,
  streaksNow,
  withoutSession,
  type ActivityId,
  type Neighbours,
  type Session,
} from '@morning/rules';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { StackRoutes } from '../constants/routes.types';
import { deleteSession } from '../store/sessionActions';
import { dateText, startTimeText } from '../text/dates';
import { announce } from './useAnnouncement';
import { useLeave } from './useLeave';
import { useDayRecords, useMoment, useSessions } from './useRecords';

export interface Leafing extends Neighbours {
  turnTo: (session: Session) => void;
}

interface Deletion {
  streakBefore: number;
  streakAfter: number;
  confirm: () => void;
}

/** Holds on to the session once it is deleted, so that its screen does not go blank as it leaves. */
export function useStoredSession(id: string): Session | undefined {
  const stored = findSession(useSessions(), id);
  const [last, setLast] = useState(stored);
  if (stored && stored !== last) setLast(stored);
  return stored ?? last;
}

export function useLeafing(session: Session, activity: ActivityId | null): Leafing {
  const navigation = useNavigation<NavigationProp<StackRoutes, 'SessionDetail'>>();
  const sessions = useSessions();
  return {
    ...useMemo(() => neighboursOf(sessions, session, activity), [sessions, session, activity]),
    turnTo: (other) => {
      // The same screen shows it, so Back leaves in one step.
      navigation.setParams({ id: other.id });
      announce(`${dateText(other.localDate, 'full')}, ${startTimeText(other)}`);
    },
  };
}

export function useDeletion({ id }: Session): Deletion {
  const leave = useLeave();
  const records = useDayRecords();
  const moment = useMoment();
  const sessions = withoutSession(records.sessions, id);
  return {
    streakBefore: streaksNow(records, moment).current,
    streakAfter: streaksNow({ ...records, sessions }, moment).current,
    confirm: () => {
      deleteSession(id);
      leave();
    },
  };
}
