/** What the Session detail screen shows and does. */

import {
  findSession,
  isSameLog,
  streaksOf,
  type LogEdit,
  type Session,
  type SessionLog,
} from '@morning/rules';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useRecordStore } from '../store/recordStore';
import { deleteSession, editSession } from '../store/sessionActions';
import { useSessions, useToday } from './useRecords';

type Closing = 'save' | 'delete';

interface SessionEditor {
  log: SessionLog;
  edit: (edit: LogEdit) => void;
  close: (how: Closing) => void;
  /** Set while the user is being asked whether to leave unsaved edits behind. */
  leaving: { discard: () => void; stay: () => void } | null;
}

/** Holds on to the session once it is deleted, so that its screen does not go blank as it leaves. */
export function useStoredSession(id: string): Session | undefined {
  const stored = findSession(useSessions(), id);
  const [last, setLast] = useState(stored);
  if (stored && stored !== last) setLast(stored);
  return stored ?? last;
}

export function useSessionEditor(session: Session): SessionEditor {
  const navigation = useNavigation();
  const [edits, setEdits] = useState<Partial<SessionLog>>({});
  const [isDone, setIsDone] = useState(false);
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);
  const log = { ...session, ...edits };

  usePreventRemove(!isDone && !isSameLog(log, session), ({ data }) => setBlockedExit(data.action));
  // Leaves after the render that lifts the guard, which would block the app's own exit too.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const edit = useCallback(
    (change: LogEdit) =>
      setEdits((earlier) => ({ ...earlier, ...change({ ...session, ...earlier }) })),
    [session],
  );

  return {
    log,
    edit,
    close: (how) => {
      if (isDone) return;
      if (how === 'save') editSession(session, log);
      else deleteSession(session.id);
      setIsDone(true);
    },
    leaving: blockedExit && {
      discard: () => {
        setBlockedExit(null);
        navigation.dispatch(blockedExit);
      },
      stay: () => setBlockedExit(null),
    },
  };
}

export function useStreakWithout(session: Session): { before: number; after: number } {
  const sessions = useSessions();
  const today = useToday();
  const freezes = useRecordStore((state) => state.freezes);
  const others = sessions.filter(({ id }) => id !== session.id);
  return {
    before: streaksOf(sessions, freezes, today).current,
    after: streaksOf(others, freezes, today).current,
  };
}
