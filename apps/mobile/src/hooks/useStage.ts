/** Which part of the morning the app is in. It alone decides which screens exist. */

import { selectCheckIn, selectRunning, useRecordStore } from '../store/recordStore';

export function useStage(): 'session' | 'checkIn' | 'browsing' {
  return useRecordStore((state) => {
    if (selectRunning(state)) return 'session';
    return selectCheckIn(state) ? 'checkIn' : 'browsing';
  });
}
