/** What the Check-in screen shows and does. */

import { awardsReachedBy, type LogEdit, type Session } from '@morning/rules';
import { useState } from 'react';
import { activitiesText, countText, joinParts, moodText } from '../constants/wording';
import { milestoneFeedback, tapFeedback } from '../services/haptics/haptics';
import { closeCheckIn, editDraft } from '../store/checkInActions';
import { selectCheckIn, useRecordStore } from '../store/recordStore';
import { showToasts } from '../store/toastStore';
import { retryable, type Problem } from './useStorageNotices';

type Closing = 'save' | 'skip';

export interface CheckIn {
  draft: Session;
  edit: (edit: LogEdit) => void;
  close: (how: Closing) => void;
  needsMood: boolean;
  problem: Problem | null;
}

function announce(session: Session): void {
  const logged = joinParts([moodText(session), activitiesText(session.activities)]);
  const awards = awardsReachedBy(session, useRecordStore.getState().records.awards);
  showToasts(
    logged ? `Saved: ${logged}` : 'Morning saved',
    ...awards.map(({ hours }) => `Milestone reached: ${countText(hours, 'hour')}`),
  );
  if (awards.length > 0) milestoneFeedback();
  else tapFeedback();
}

export function useCheckIn(): CheckIn | null {
  const draft = useRecordStore(selectCheckIn);
  const [wasMoodAsked, setWasMoodAsked] = useState(false);
  const [failed, setFailed] = useState<Closing | null>(null);
  if (!draft) return null;
  const hasMood = draft.mood !== null;

  async function close(how: Closing): Promise<void> {
    if (how === 'save' && !hasMood) return setWasMoodAsked(true);
    const outcome = await closeCheckIn(how);
    if (outcome === 'ignored') return;
    setWasMoodAsked(false);
    setFailed(outcome === 'failed' ? how : null);
    if (outcome !== 'failed') announce(outcome);
  }

  return {
    draft,
    edit: editDraft,
    close,
    needsMood: wasMoodAsked && !hasMood,
    problem:
      failed &&
      retryable("Couldn't save this check-in. Everything you entered is still here.", () =>
        close(failed),
      ),
  };
}
