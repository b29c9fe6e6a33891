/** What the Check-in screen shows and does. */

import { streaksOn, type LogEdit, type Session } from '@morning/rules';
import { useMemo, useState } from 'react';
import { closeCheckIn, editCheckIn } from '../store/checkInActions';
import { selectCheckIn, useRecordStore } from '../store/recordStore';
import { useDayRecords } from './useRecords';

interface CheckIn {
  draft: Session;
  /** The place of the session's day in its streak. */
  streakDay: number;
  edit: (edit: LogEdit) => void;
  save: () => void;
  skip: () => void;
  needsMood: boolean;
}

export function useCheckIn(): CheckIn | null {
  const draft = useRecordStore(selectCheckIn);
  const [refusedId, setRefusedId] = useState<string>();
  const records = useDayRecords();
  const day = draft?.localDate;
  const streakDay = useMemo(() => (day ? streaksOn(records, day).current : 0), [records, day]);
  if (!draft) return null;
  return {
    draft,
    streakDay,
    edit: editCheckIn,
    save: () => (draft.mood ? closeCheckIn(draft.id, 'save') : setRefusedId(draft.id)),
    skip: () => closeCheckIn(draft.id, 'skip'),
    needsMood: refusedId === draft.id && !draft.mood,
  };
}
