/** The records in memory, and what is read straight off them. */

import {
  byNewest,
  isRunning,
  settingsInForce,
  type Day,
  type Session,
  type Settings,
} from '@morning/rules';
import { create } from 'zustand';
import { currentMoment } from '../services/clock/clock';
import { NO_RECORDS } from '../services/storage/recordStorage';
import type { ReadFault, StoredRecords } from '../services/storage/storage.types';
import { cached } from './cached';

export interface RecordState {
  /** Only `ready` lets the navigator show. */
  phase: 'loading' | 'ready' | 'newerFormat' | 'unreadable';
  records: StoredRecords;
  today: Day;
  faults: ReadFault[];
  hasUnsavedChanges: boolean;
}

export const useRecordStore = create<RecordState>(() => ({
  phase: 'loading',
  records: NO_RECORDS,
  today: currentMoment().today,
  faults: [],
  hasUnsavedChanges: false,
}));

const sortedMonth = cached((sessions: Session[]) => [...sessions].sort(byNewest));

// `concat` copies a month at a time, where `flatMap` goes session by session.
const sortedHistory = cached((months: StoredRecords['months']) =>
  ([] as Session[]).concat(
    ...Object.entries(months)
      .sort(([a], [b]) => (a < b ? 1 : -1))
      .map(([, sessions]) => sortedMonth(sessions)),
  ),
);

const runningIn = cached((sessions: Session[]) => sessions.find(isRunning));

/** Every session, newest first. */
export function selectSessions({ records }: RecordState): Session[] {
  return sortedHistory(records.months);
}

export function selectRunning(state: RecordState): Session | undefined {
  return runningIn(selectSessions(state));
}

export function selectCheckIn({ records }: RecordState): Session | undefined {
  return records.checkIns[0];
}

export function selectSettings({ records }: RecordState): Settings {
  return settingsInForce(records.settings, records.entitlement);
}
