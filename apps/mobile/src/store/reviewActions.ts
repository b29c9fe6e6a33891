/** Brings the records up to date with the clock. Everything here is safe to repeat. */

import {
  deadlineOf,
  isChimeTimely,
  isCompleted,
  reviewRecords,
  type ReviewInput,
} from '@morning/rules';
import { playChime } from '../services/audio/player';
import { currentMoment, now } from '../services/clock/clock';
import { isInForeground } from '../services/device/foreground';
import { oweCheckIn, put, putEnding } from '../services/storage/changes';
import { awardsSlot, entitlementSlot, freezesSlot, settingsSlot } from '../services/storage/slots';
import type { ReadFault } from '../services/storage/storage.types';
import { applyThenSave } from './persistence';
import { selectRunning, selectSessions, selectSettings, useRecordStore } from './recordStore';

const FREEZE_INPUT_KEYS = [freezesSlot.key, settingsSlot.key, entitlementSlot.key];

function missingRecords(faults: readonly ReadFault[]): ReviewInput['missing'] {
  const slots = faults.filter(({ health }) => health === 'unavailable').map(({ slot }) => slot);
  return {
    months: slots.flatMap(({ month }) => month ?? []),
    other: slots.some(({ key }) => FREEZE_INPUT_KEYS.includes(key)),
  };
}

export function bringUpToDate(): void {
  const state = useRecordStore.getState();
  const moment = currentMoment();
  const settings = selectSettings(state);
  const review = reviewRecords(
    {
      ...state.records,
      sessions: selectSessions(state),
      settings,
      missing: missingRecords(state.faults),
    },
    moment,
  );
  const completed = review.ended.filter(isCompleted);

  useRecordStore.setState({ today: moment.today });
  // A kill may fall between any two of these: the next review redoes whatever is left.
  applyThenSave(
    ...completed.map(oweCheckIn),
    ...review.ended.map(putEnding),
    ...(review.freezes.length > 0 ? [put(freezesSlot, review.freezes)] : []),
    ...(Object.keys(review.settings).length > 0 ? [put(settingsSlot, review.settings)] : []),
    ...(review.awards.length > 0 ? [put(awardsSlot, review.awards)] : []),
  );

  const isTimely = completed.some((session) => isChimeTimely(session, moment.now));
  if (isTimely && settings.chimeOn && isInForeground()) void playChime(settings.followSilentSwitch);
}

/** The one deadline check, cheap enough for every timer tick and every pulse of the sound. */
export function checkDeadline(): void {
  const running = selectRunning(useRecordStore.getState());
  if (running && now() >= deadlineOf(running)) bringUpToDate();
}
