/** Correcting what was logged for a session. The unsaved edit is stored too, to survive a kill. */

import {
  findSession,
  isSameLog,
  withLog,
  withoutSession,
  withSession,
  type LogChange,
} from '@morning/rules';
import { now } from '../services/clock/clock';
import { tapFeedback } from '../services/haptics/haptics';
import { changeRecords } from './persistence';
import { useRecordStore } from './recordStore';
import { holdUntilStored } from './toastStore';

/** A draft exists only while it differs from its session. */
export function changeEditDraft(id: string, change: LogChange): void {
  // An earlier save that is stored late must not seem to speak of this edit.
  holdUntilStored();
  changeRecords(({ sessions, editDrafts }) => {
    const saved = findSession(sessions, id);
    if (!saved) return {};
    const before = findSession(editDrafts, id) ?? saved;
    const draft = { ...before, ...change(before) };
    const others = withoutSession(editDrafts, id);
    return { editDrafts: isSameLog(draft, saved) ? others : [draft, ...others] };
  });
}

export function saveEditDraft(id: string): void {
  const draft = findSession(useRecordStore.getState().editDrafts, id);
  if (!draft) return;
  holdUntilStored({ kind: 'done', text: 'Changes saved' });
  changeRecords(({ sessions, editDrafts }) => ({
    sessions: withSession(sessions, withLog(draft, draft, now())),
    editDrafts: withoutSession(editDrafts, id),
  }));
  tapFeedback();
}

export function discardEditDraft(id: string): void {
  changeRecords(({ editDrafts }) => ({ editDrafts: withoutSession(editDrafts, id) }));
}
