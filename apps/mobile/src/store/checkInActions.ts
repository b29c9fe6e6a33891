/** The check-in that is owed: its draft, and closing it with Save or Skip. */

import {
  awardsReachedBy,
  withLog,
  withoutSession,
  withSession,
  type LogEdit,
} from '@morning/rules';
import { now } from '../services/clock/clock';
import { milestoneFeedback, tapFeedback } from '../services/haptics/haptics';
import { activitiesText, countText, joinParts, moodText } from '../text/wording';
import { changeRecords } from './persistence';
import { selectCheckIn, useRecordStore } from './recordStore';

export function editCheckIn(edit: LogEdit): void {
  changeRecords(({ checkIns: [draft, ...others] }) =>
    draft ? { checkIns: [{ ...draft, ...edit(draft) }, ...others] } : {},
  );
}

export function closeCheckIn(id: string, how: 'save' | 'skip'): void {
  const state = useRecordStore.getState();
  const draft = selectCheckIn(state);
  if (draft?.id !== id) return;
  const session = withLog(draft, { ...draft, mood: how === 'save' ? draft.mood : null }, now());
  const logged = joinParts([moodText(session), activitiesText(session.activities)]);
  const awards = awardsReachedBy(session, state.awards);
  changeRecords(
    ({ sessions, checkIns }) => ({
      sessions: withSession(sessions, session),
      checkIns: withoutSession(checkIns, id),
    }),
    logged ? `Saved: ${logged}` : 'Morning saved',
    ...awards.map(({ hours }) => `Milestone reached: ${countText(hours, 'hour')}`),
  );
  if (awards.length > 0) milestoneFeedback();
  else tapFeedback();
}
