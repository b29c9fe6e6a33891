/** The check-in that is owed: its draft, and closing it with Save or Skip. */

import { withLog, type LogEdit, type Session } from '@morning/rules';
import { now } from '../services/clock/clock';
import { put, putSession, removeCheckIn } from '../services/storage/changes';
import { checkInSlot } from '../services/storage/slots';
import { applyThenSave, saveThenApply } from './persistence';
import { selectCheckIn, useRecordStore } from './recordStore';

let isClosing = false;

export function editDraft(edit: LogEdit): void {
  const draft = selectCheckIn(useRecordStore.getState());
  // A draft written behind the closing writes would reopen the check-in.
  if (draft && !isClosing) applyThenSave(put(checkInSlot, [{ ...draft, ...edit(draft) }]));
}

/** Resolves to the stored session, `failed`, or `ignored` for a repeated tap. */
export async function closeCheckIn(how: 'save' | 'skip'): Promise<Session | 'failed' | 'ignored'> {
  const draft = selectCheckIn(useRecordStore.getState());
  if (!draft || isClosing) return 'ignored';
  const session = withLog(draft, { ...draft, mood: how === 'save' ? draft.mood : null }, now());
  isClosing = true;
  const isSaved = await saveThenApply(putSession(session), removeCheckIn(session));
  isClosing = false;
  return isSaved ? session : 'failed';
}
