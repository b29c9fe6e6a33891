/** What the Check-in screen shows and does. */

import type { LogEdit, Session } from '@morning/rules';
import { useState } from 'react';
import { closeCheckIn, editCheckIn } from '../store/checkInActions';
import { selectCheckIn, useRecordStore } from '../store/recordStore';

interface CheckIn {
  draft: Session;
  edit: (edit: LogEdit) => void;
  save: () => void;
  skip: () => void;
  needsMood: boolean;
}

export function useCheckIn(): CheckIn | null {
  const draft = useRecordStore(selectCheckIn);
  const [refusedId, setRefusedId] = useState<string>();
  if (!draft) return null;
  return {
    draft,
    edit: editCheckIn,
    save: () => (draft.mood ? closeCheckIn(draft.id, 'save') : setRefusedId(draft.id)),
    skip: () => closeCheckIn(draft.id, 'skip'),
    needsMood: refusedId === draft.id && !draft.mood,
  };
}
