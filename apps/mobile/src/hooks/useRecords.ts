/** Subscriptions to single parts of the records, shared by the screens' hooks. */

import { isLocked, type Day, type Gated, type Session, type Settings } from '@morning/rules';
import { useDeferredValue } from 'react';
import { selectSessions, selectSettings, useRecordStore } from '../store/recordStore';

/** Every session, newest first. A change reaches covered screens after the visible one has painted. */
export function useSessions(): Session[] {
  return useDeferredValue(useRecordStore(selectSessions));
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
