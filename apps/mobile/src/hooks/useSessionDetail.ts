/** Opening, reading and deleting a session. */

import { findSession, streaksOf, withoutSession, type Session } from '@morning/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { deleteSession } from '../store/sessionActions';
import { useLeave } from './useLeave';
import { useDayRecords, useMoment, useSessions } from './useRecords';

interface Deletion {
  streakBefore: number;
  streakAfter: number;
  confirm: () => void;
}

export function useOpenSession(): (session: Session) => void {
  const navigation = useNavigation();
  return ({ id }) => navigation.navigate('SessionDetail', { id });
}

/** Holds on to the session once it is deleted, so that its screen does not go blank as it leaves. */
export function useStoredSession(id: string): Session | undefined {
  const stored = findSession(useSessions(), id);
  const [last, setLast] = useState(stored);
  if (stored && stored !== last) setLast(stored);
  return stored ?? last;
}

export function useDeletion({ id }: Session): Deletion {
  const leave = useLeave();
  const records = useDayRecords();
  const moment = useMoment();
  const sessions = withoutSession(records.sessions, id);
  return {
    streakBefore: streaksOf(records, moment).current,
    streakAfter: streaksOf({ ...records, sessions }, moment).current,
    confirm: () => {
      deleteSession(id);
      leave();
    },
  };
}
