/** The screen that the records call for, if any, whatever the user was looking at. */

import { useEffect } from 'react';
import {
  selectCheckIn,
  selectRunning,
  useRecordStore,
  type RecordState,
} from '../store/recordStore';

export type Stage = 'Session' | 'CheckIn' | undefined;

function selectStage(state: RecordState): Stage {
  if (selectRunning(state)) return 'Session';
  return selectCheckIn(state) && 'CheckIn';
}

export function currentStage(): Stage {
  return selectStage(useRecordStore.getState());
}

/** Calls back inside the store's own update, so that one render shows both changes. */
export function useStageChange(onChange: (stage: Stage) => void): void {
  useEffect(
    () =>
      useRecordStore.subscribe((state, before) => {
        if (selectStage(state) !== selectStage(before)) onChange(selectStage(state));
      }),
    [onChange],
  );
}
