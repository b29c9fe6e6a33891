/** What the Session detail screen shows and does. */

import { isSameLog, streaksOf, type LogEdit, type Session, type SessionLog } from '@morning/rules';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { tapFeedback } from '../services/haptics/haptics';
import { useRecordStore } from '../store/recordStore';
import { deleteSession, editSession } from '../store/sessionActions';
import { showToasts } from '../store/toastStore';
import { useSessions, useToday } from './useRecords';
import { retryable, type Problem } from './useStorageNotices';

type Closing = 'save' | 'delete';

const MESSAGES: Record<Closing, { done: string; failed: string }> = {
  save: {
    done: 'Changes saved',
    failed: "Couldn't save your changes. Everything you entered is still here.",
  },
  delete: { done: 'Session deleted', failed: "Couldn't delete this session." },
};

interface SessionEditor {
  log: SessionLog;
  edit: (edit: LogEdit) => void;
  close: (how: Closing) => void;
  problem: Problem | null;
  /** Set while the user is being asked whether to leave unsaved edits behind. */
  leaving: { discard: () => void; stay: () => void } | null;
}

/** Holds on to the session once it is deleted, so that its screen does not go blank as it leaves. */
export function useStoredSession(id: string): Session | undefined {
  const stored = useSessions().find((session) => session.id === id);
  const [last, setLast] = useState(stored);
  if (stored && stored !== last) setLast(stored);
  return stored ?? last;
}

export function useSessionEditor(session: Session): SessionEditor {
  const navigation = useNavigation();
  const [edits, setEdits] = useState<Partial<SessionLog>>({});
  const [failed, setFailed] = useState<Closing | null>(null);
  const [isDone, setIsDone] = useState(false);
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);
  const isClosing = useRef(false);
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

  async function close(how: Closing): Promise<void> {
    if (isClosing.current) return;
    isClosing.current = true;
    if (await (how === 'save' ? editSession(session, log) : deleteSession(session))) {
      tapFeedback();
      showToasts(MESSAGES[how].done);
      setIsDone(true);
    } else {
      isClosing.current = false;
      setFailed(how);
    }
  }

  return {
    log,
    edit,
    close,
    problem: failed && retryable(MESSAGES[failed].failed, () => close(failed)),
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
  const freezes = useRecordStore((state) => state.records.freezes);
  const others = sessions.filter(({ id }) => id !== session.id);
  return {
    before: streaksOf(sessions, freezes, today).current,
    after: streaksOf(others, freezes, today).current,
  };
}
