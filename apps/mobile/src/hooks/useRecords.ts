/** Subscriptions to single parts of the records, shared by the screens' hooks. */

import type { Day, DayRecords, Moment, Session, Settings } from '@morning/rules';
import { useShallow } from 'zustand/react/shallow';
import { selectCheckIn, selectRunning, selectSettings, useRecordStore } from '../store/recordStore';

/** Every session, newest first. */
export function useSessions(): readonly Session[] {
  return useRecordStore((state) => state.sessions);
}

/** A running session comes first, then an owed check-in, then the rest of the app. */
export function useLeadingScreen(): 'Session' | 'CheckIn' | 'Tabs' {
  return useRecordStore((state) => {
    if (selectRunning(state)) return 'Session';
    return selectCheckIn(state) ? 'CheckIn' : 'Tabs';
  });
}

export function useDayRecords(): DayRecords {
  return useRecordStore(useShallow(({ sessions, freezes }) => ({ sessions, freezes })));
}

export function useMoment(): Moment {
  return useRecordStore((state) => state.moment);
}

export function useToday(): Day {
  return useRecordStore((state) => state.moment.today);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useRecordStore((state) => selectSettings(state)[name]);
}

export function useIsPremium(): boolean {
  return useRecordStore(({ entitlement }) => entitlement?.premium === true);
}
