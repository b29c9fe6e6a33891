/** The one way to change records: in memory at once, and then in storage. */

import type { Records } from '@morning/rules';
import { eraseKeys, NewerFormatError } from '../services/storage/keyAccess';
import { DELETING_KEY } from '../services/storage/keys';
import { readTexts, recordsFrom } from '../services/storage/readRecords';
import { writeOf, writesSince } from '../services/storage/recordWrites';
import { WriteQueue, type Write } from '../services/storage/writeQueue';
import { NO_RECORDS, useRecordStore } from './recordStore';
import { showToasts } from './toastStore';

const { getState, setState } = useRecordStore;

let toastsOnceSaved: string[] = [];

const queue = new WriteQueue((outcome) => {
  setState({ isWriteFailing: outcome === 'failing' });
  if (outcome === 'saved' && toastsOnceSaved.length > 0) showToasts(...toastsOnceSaved.splice(0));
});

const erasure: Write = {
  key: DELETING_KEY,
  turn: -1,
  canMakeRoom: true,
  // It may have needed several tries, and must not cost what was recorded between them.
  run: () => eraseKeys().then(() => queue.add(writesSince(NO_RECORDS, getState))),
};

/** The toasts show once the change is stored. */
export function changeRecords(
  change: (records: Records) => Partial<Records>,
  ...toasts: string[]
): void {
  const before = getState();
  if (before.phase === 'newerFormat') return;
  setState(change);
  if (toasts.length > 0) toastsOnceSaved = toasts;
  queue.add(writesSince(before, getState));
}

export function retryWrites(): void {
  void queue.flush();
}

export function eraseRecords(): void {
  setState(({ entitlement }) => ({ ...NO_RECORDS, entitlement, faults: [] }));
  toastsOnceSaved = ['All data deleted'];
  queue.add([erasure]);
}

/** Writing a damaged value sets its text aside, so that it is not reported again. */
export function acknowledgeDamage(): void {
  const { faults } = getState();
  const damaged = faults.filter(({ kind }) => kind === 'damaged');
  setState({ faults: faults.filter((fault) => !damaged.includes(fault)) });
  queue.add(damaged.map(({ part, month }) => writeOf(getState, part, month)));
}

/** Resolves to whether memory now holds what storage does. */
export async function loadRecords(): Promise<boolean> {
  // Storage is behind memory while a write waits, and if a change is made during the read.
  await queue.flush();
  if (!queue.isEmpty) return false;
  const before = getState();
  try {
    const texts = await readTexts();
    if (writesSince(before, getState).length > 0) return false;
    setState(recordsFrom(texts));
    // After launch the mark can only be another browser tab's, which finishes by itself.
    if (before.phase !== 'ready' && texts.has(DELETING_KEY)) queue.add([erasure]);
    return true;
  } catch (error) {
    setState({ phase: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable' });
    return false;
  }
}
