/** The records in memory, which are the truth while the app runs. */

import {
  runningSession,
  settingsInForce,
  type Moment,
  type ReadFault,
  type Records,
  type Session,
  type Settings,
} from '@morning/rules';
import { create } from 'zustand';
import { currentMoment } from '../services/clock/clock';

export interface RecordState extends Records {
  /** Only `ready` lets the navigator show. */
  phase: 'loading' | 'ready' | 'newerFormat' | 'unreadable';
  /** When the records last caught up with the clock. */
  moment: Moment;
  faults: ReadFault[];
  isWriteFailing: boolean;
}

export const NO_RECORDS: Records = {
  sessions: [],
  checkIns: [],
  editDrafts: [],
  freezes: [],
  awards: [],
  settings: {},
  entitlement: null,
};

export const useRecordStore = create<RecordState>(() => ({
  ...NO_RECORDS,
  phase: 'loading',
  moment: currentMoment(),
  faults: [],
  isWriteFailing: false,
}));

export function selectRunning({ sessions, moment }: RecordState): Session | undefined {
  return runningSession(sessions, moment);
}

export function selectCheckIn({ checkIns }: Records): Session | undefined {
  return checkIns[0];
}

export function selectSettings({ settings, entitlement }: Records): Settings {
  return settingsInForce(settings, entitlement);
}
