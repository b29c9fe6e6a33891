/** Brings the records up to date with the clock. Everything here is safe to repeat. */

import { catchUp, deadlineOf, isChimeTimely } from '@morning/rules';
import { playChime } from '../services/audio/player';
import { currentMoment, now } from '../services/clock/clock';
import { isInForeground } from '../services/device/foreground';
import { changeRecords } from './persistence';
import { selectRunning, selectSettings, useRecordStore } from './recordStore';

export function catchUpWithClock({ isPlanUnconfirmed } = { isPlanUnconfirmed: true }): void {
  const state = useRecordStore.getState();
  const moment = currentMoment();
  const doubts = { faults: state.faults, isPlanUnconfirmed };
  changeRecords((records) => ({ ...catchUp(records, moment, doubts), moment }));

  const wasRunning = selectRunning(state);
  const { chimeOn, followSilentSwitch } = selectSettings(state);
  if (wasRunning && isChimeTimely(wasRunning, moment.now) && chimeOn && isInForeground()) {
    void playChime(followSilentSwitch);
  }
}

/** The one deadline check, cheap enough for every timer tick and every pulse of the sound. */
export function checkDeadline(): void {
  const running = selectRunning(useRecordStore.getState());
  if (running && now() >= deadlineOf(running)) catchUpWithClock();
}
