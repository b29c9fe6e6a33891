/** The check-in that is owed: its draft, and closing it with Save or Skip. */

import {
  awardsReachedBy,
  currentDrafts,
  withLog,
  withoutSession,
  withSession,
  type LogChange,
  type MilestoneAward,
} from '@morning/rules';
import { now } from '../services/clock/clock';
import { milestoneFeedback, tapFeedback } from '../services/haptics/haptics';
import { countText } from '../text/wording';
import { changeRecords } from './persistence';
import { selectCheckIn, useRecordStore } from './recordStore';
import { holdUntilStored, type Toast } from './toastStore';

function milestoneToast({ hours }: MilestoneAward): Toast {
  return { kind: 'milestone', text: `Milestone reached: ${countText(hours, 'hour')}` };
}

/** It names its draft, as a text box can report a change after its check-in has closed. */
export function changeCheckInDraft(id: string, change: LogChange): void {
  changeRecords(({ checkIns: [draft, ...others] }) =>
    draft?.id === id ? { checkIns: [{ ...draft, ...change(draft) }, ...others] } : {},
  );
}

export function closeCheckIn(id: string, how: 'save' | 'skip'): void {
  const state = useRecordStore.getState();
  const draft = selectCheckIn(state);
  if (draft?.id !== id) return;
  const session = withLog(draft, { ...draft, mood: how === 'save' ? draft.mood : null }, now());
  const sessions = withSession(state.sessions, session);
  const awards = awardsReachedBy(session, state.awards);
  holdUntilStored({ kind: 'done', text: 'Morning saved' }, ...awards.map(milestoneToast));
  changeRecords(({ checkIns, editDrafts }) => ({
    sessions,
    checkIns: withoutSession(checkIns, id),
    editDrafts: currentDrafts(editDrafts, sessions, state.faults),
  }));
  if (awards.length > 0) milestoneFeedback();
  else tapFeedback();
}
