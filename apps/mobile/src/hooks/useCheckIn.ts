/** What the Check-in screen shows and does. */

import { streaksThrough, type LogChange, type Session } from '@morning/rules';
import { useCallback, useMemo, useState } from 'react';
import { closeCheckIn, changeCheckInDraft } from '../store/checkInActions';
import { selectCheckIn, useRecordStore } from '../store/recordStore';
import { useDayRecords } from './useRecords';

interface CheckIn {
  draft: Session;
  /** The place of the session's day in its streak. */
  streakDay: number;
  changeLog: (change: LogChange) => void;
  save: () => void;
  skip: () => void;
  needsMood: boolean;
}

export function useCheckIn(): CheckIn | null {
  const draft = useRecordStore(selectCheckIn);
  const [refusedId, setRefusedId] = useState<string>();
  const records = useDayRecords();
  const { id = '', localDate: day } = draft ?? {};
  const changeLog = useCallback((change: LogChange) => changeCheckInDraft(id, change), [id]);
  const streakDay = useMemo(() => (day ? streaksThrough(records, day).current : 0), [records, day]);
  if (!draft) return null;
  return {
    draft,
    streakDay,
    changeLog,
    save: () => (draft.mood ? closeCheckIn(id, 'save') : setRefusedId(id)),
    skip: () => closeCheckIn(id, 'skip'),
    needsMood: refusedId === id && !draft.mood,
  };
}
