/** Subscriptions to single parts of the records, shared by the screens' hooks. */

import { isLocked, type Day, type Gated, type Session, type Settings } from '@morning/rules';
import { startTransition, useEffect, useState } from 'react';
import {
  selectRunning,
  selectSessions,
  selectSettings,
  useRecordStore,
  type RecordState,
} from '../store/recordStore';

/**
 * Every session, newest first. A change arrives as a transition, so the tap that made it is
 * answered first. A store selector would re-render every tab before that paint.
 */
export function useSessions(): Session[] {
  const [sessions, setSessions] = useState(() => selectSessions(useRecordStore.getState()));
  useEffect(() => {
    const follow = (state: RecordState): void => {
      // A running session covers every screen, so they can wait for its end.
      if (!selectRunning(state)) startTransition(() => setSessions(selectSessions(state)));
    };
    follow(useRecordStore.getState());
    return useRecordStore.subscribe(follow);
  }, []);
  return sessions;
}

export function useToday(): Day {
  return useRecordStore((state) => state.today);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useRecordStore((state) => selectSettings(state)[name]);
}

export function useIsLocked(feature: Gated): boolean {
  return useRecordStore((state) => isLocked(feature, state.records.entitlement));
}
