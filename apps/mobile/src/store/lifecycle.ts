/** Launch, each return to the foreground, and the turn of the day while the app is open. */

import { isCheckedUpTo, MS_PER_MINUTE } from '@morning/rules';
import { currentMoment, now } from '../services/clock/clock';
import { isInForeground, onForeground } from '../services/device/foreground';
import { onOtherWriter } from '../services/storage/otherWriters';
import { catchUpWithClock, checkDeadline } from './clockActions';
import { copyStorageToMemory, retryWrites } from './persistence';
import { refreshEntitlement } from './purchaseStore';
import { useRecordStore } from './recordStore';
import { followSession, pollSound, stopSound } from './soundStore';

async function confirmPlan(): Promise<void> {
  await refreshEntitlement();
  const { settings, moment } = useRecordStore.getState();
  // The check for missed days waits for this answer while the plan is in doubt.
  if (!isCheckedUpTo(settings, moment.today)) catchUpWithClock({ isPlanUnconfirmed: false });
}

function hasDayOrZoneChanged(): boolean {
  const { today, utcOffsetMinutes } = currentMoment();
  const { moment } = useRecordStore.getState();
  return today !== moment.today || utcOffsetMinutes !== moment.utcOffsetMinutes;
}

function resume(): void {
  if (useRecordStore.getState().phase !== 'ready') return;
  // Within a day only a running session can have changed, so the history is left unread.
  if (hasDayOrZoneChanged()) catchUpWithClock();
  else checkDeadline();
  retryWrites();
  pollSound();
  void confirmPlan();
}

export async function loadAndCatchUp(): Promise<void> {
  if (!(await copyStorageToMemory())) return;
  // Before `ready`, so that a session that ran out meanwhile never shows or sounds.
  catchUpWithClock();
  useRecordStore.setState({ phase: 'ready' });
  void confirmPlan();
}

/** Looks on every full minute, which catches midnight, travel and a changed clock alike. */
function watchForNewDay(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait(): void {
    timer = setTimeout(
      () => {
        if (isInForeground() && hasDayOrZoneChanged()) resume();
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
    onForeground(resume),
    onOtherWriter(() => void copyStorageToMemory()),
    watchForNewDay(),
  ];
  void loadAndCatchUp();
  return () => stops.forEach((stop) => stop());
}
