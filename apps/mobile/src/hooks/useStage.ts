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

export function useStage(): Stage {
  return useRecordStore(selectStage);
}
