/** The screen that the records call for, if any, whatever the user was looking at. */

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

/** Calls back now, and then inside the store's own update, so that one render shows both changes. */
export function watchStage(onStage: (stage: Stage) => void): () => void {
  onStage(currentStage());
  return useRecordStore.subscribe((state, before) => {
    if (selectStage(state) !== selectStage(before)) onStage(selectStage(state));
  });
}
