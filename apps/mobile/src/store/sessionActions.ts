/** Starting and ending a session, and correcting or deleting it later. */

import {
  endSession,
  newSession,
  withLog,
  type Session,
  type SessionLength,
  type SessionLog,
} from '@morning/rules';
import { currentMoment, now } from '../services/clock/clock';
import { uniqueId } from '../services/device/uniqueId';
import { tapFeedback } from '../services/haptics/haptics';
import { putEnding, putSession, removeSession } from '../services/storage/changes';
import { applyThenSave, saveThenApply } from './persistence';
import { selectRunning, selectSettings, useRecordStore } from './recordStore';
import { bringUpToDate } from './reviewActions';
import { clearToasts } from './toastStore';

export function startSession(plannedMinutes: SessionLength): void {
  const state = useRecordStore.getState();
  if (selectRunning(state)) return;
  const moment = currentMoment();
  if (moment.today !== state.today) bringUpToDate();
  const { soundId } = selectSettings(state);
  clearToasts();
  tapFeedback();
  applyThenSave(putSession(newSession({ id: uniqueId(), plannedMinutes, soundId }, moment)));
}

export function endSessionEarly(): void {
  const running = selectRunning(useRecordStore.getState());
  if (!running) return;
  const ended = endSession(running, now());
  // After zero the completion wins, and the review records it.
  if (ended.status === 'abandoned') applyThenSave(putEnding(ended));
  bringUpToDate();
}

export function editSession(session: Session, log: SessionLog): Promise<boolean> {
  return saveThenApply(putSession(withLog(session, log, now())));
}

export function deleteSession(session: Session): Promise<boolean> {
  return saveThenApply(removeSession(session));
}
