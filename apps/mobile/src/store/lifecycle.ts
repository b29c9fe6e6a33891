/** Launch, each return to the foreground, and the turn of the day while the app is open. */

import { MS_PER_MINUTE } from '@morning/rules';
import { currentMoment, now } from '../services/clock/clock';
import { isInForeground, onForeground } from '../services/device/foreground';
import { put } from '../services/storage/changes';
import { onOtherWriter } from '../services/storage/otherWriters';
import { applyThenSave, load, retryWrites } from './persistence';
import { refreshEntitlement } from './purchaseStore';
import { useRecordStore } from './recordStore';
import { bringUpToDate } from './reviewActions';
import { followSession, pollSound, stopSound } from './soundStore';

function onOpen(): void {
  if (useRecordStore.getState().phase !== 'ready') return;
  bringUpToDate();
  pollSound();
  void retryWrites();
  void refreshEntitlement();
}

export async function openRecords(): Promise<void> {
  if (!(await load())) return;
  // Before `ready`, so that a session that ran out meanwhile never shows or sounds.
  bringUpToDate();
  useRecordStore.setState({ phase: 'ready' });
  void refreshEntitlement();
}

/** Writing a damaged value sets its text aside, so that it is not reported again. */
export function acknowledgeDamage(): void {
  const { faults } = useRecordStore.getState();
  const damaged = faults.filter(({ health }) => health === 'damaged');
  useRecordStore.setState({ faults: faults.filter((fault) => !damaged.includes(fault)) });
  applyThenSave(...damaged.map(({ slot }) => put(slot, slot.empty)));
}

/** Looks on every full minute, which catches midnight, travel and a changed clock alike. */
function watchForNewDay(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait(): void {
    timer = setTimeout(
      () => {
        if (isInForeground() && currentMoment().today !== useRecordStore.getState().today) onOpen();
        wait();
      },
      MS_PER_MINUTE - (now() % MS_PER_MINUTE),
    );
  }
  wait();
  return () => clearTimeout(timer);
}

/** Returns the function that stops it all. */
export function startApp(): () => void {
  const stops = [
    useRecordStore.subscribe(followSession),
    stopSound,
    onForeground(onOpen),
    onOtherWriter(() => void load()),
    watchForNewDay(),
  ];
  void openRecords();
  return () => stops.forEach((stop) => stop());
}
