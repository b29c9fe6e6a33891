/** Correcting what was logged for a session. The unsaved edit is stored too, to survive a kill. */

import {
  findSession,
  isSameLog,
  withLog,
  withoutSession,
  withSession,
  type LogEdit,
} from '@morning/rules';
import { now } from '../services/clock/clock';
import { tapFeedback } from '../services/haptics/haptics';
import { changeRecords } from './persistence';
import { useRecordStore } from './recordStore';
import { holdUntilStored } from './toastStore';

/** An edit exists only while it differs from its session. */
export function changeEdit(id: string, change: LogEdit): void {
  // An earlier save that is stored late must not seem to speak of this edit.
  holdUntilStored([]);
  changeRecords(({ sessions, edits }) => {
    const saved = findSession(sessions, id);
    if (!saved) return {};
    const before = findSession(edits, id) ?? saved;
    const edit = { ...before, ...change(before) };
    const others = withoutSession(edits, id);
    return { edits: isSameLog(edit, saved) ? others : [edit, ...others] };
  });
}

export function saveEdit(id: string): void {
  const edit = findSession(useRecordStore.getState().edits, id);
  if (!edit) return;
  changeRecords(
    ({ sessions, edits }) => ({
      sessions: withSession(sessions, withLog(edit, edit, now())),
      edits: withoutSession(edits, id),
    }),
    [{ kind: 'done', text: 'Changes saved' }],
  );
  tapFeedback();
}

export function discardEdit(id: string): void {
  changeRecords(({ edits }) => ({ edits: withoutSession(edits, id) }));
}
