/** Starting and ending a session, and deleting it later. */

import {
  afterStart,
  endSession,
  withoutSession,
  withSession,
  type SessionLength,
} from '@morning/rules';
import { currentMoment, now } from '../services/clock/clock';
import { uniqueId } from '../services/device/uniqueId';
import { tapFeedback } from '../services/haptics/haptics';
import { catchUpWithClock } from './clockActions';
import { changeRecords } from './persistence';
import { selectRunning, selectSettings, useRecordStore } from './recordStore';
import { holdUntilStored } from './toastStore';

export function startSession(plannedMinutes: SessionLength): void {
  const state = useRecordStore.getState();
  const moment = currentMoment();
  if (moment.today !== state.moment.today) catchUpWithClock();
  const choices = { id: uniqueId(), plannedMinutes, soundId: selectSettings(state).soundId };
  changeRecords((records) => afterStart(records, choices, moment));
  if (!selectRunning(state)) tapFeedback();
}

export function endSessionEarly(): void {
  const running = selectRunning(useRecordStore.getState());
  if (!running) return;
  const ended = endSession(running, now());
  // After zero the completion wins, and catching up records it.
  if (ended.status === 'abandoned') {
    changeRecords(({ sessions }) => ({ sessions: withSession(sessions, ended) }));
  }
  catchUpWithClock();
}

export function deleteSession(id: string): void {
  holdUntilStored({ kind: 'done', text: 'Session deleted' });
  changeRecords(({ sessions, editDrafts }) => ({
    sessions: withoutSession(sessions, id),
    editDrafts: withoutSession(editDrafts, id),
  }));
}
