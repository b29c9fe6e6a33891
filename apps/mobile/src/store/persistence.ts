/** The one way to change records: in memory at once, and then in storage. */

import type { Records } from '@morning/rules';
import { eraseAllBut, finishDeletion, markDeletion } from '../services/storage/deletion';
import { NewerFormatError } from '../services/storage/keyAccess';
import { DELETING_KEY } from '../services/storage/keys';
import { adoptAsRecords, readTexts } from '../services/storage/readRecords';
import { writeOf, writesSince } from '../services/storage/recordWrites';
import { WriteQueue, type Write } from '../services/storage/writeQueue';
import { NO_RECORDS, useRecordStore, type RecordState } from './recordStore';
import { holdUntilStored, showToasts, takeWaitingToasts } from './toastStore';

const { getState, setState } = useRecordStore;

const queue = new WriteQueue((outcome) => {
  setState({ isWriteFailing: outcome === 'failing' });
  const toasts = outcome === 'saved' ? takeWaitingToasts() : [];
  if (toasts.length > 0) showToasts(...toasts);
});

function sessionIds(): string[] {
  return getState().sessions.map(({ id }) => id);
}

/** During a deletion it fails unless the mark spares every session, or a launch would erase it. */
function onceSpared(write: Write): Write {
  async function run(): Promise<void> {
    if (queue.has(DELETING_KEY)) await markDeletion(sessionIds());
    await write.run();
  }
  return { ...write, run };
}

const erasure: Write = {
  key: DELETING_KEY,
  turn: -1,
  canMakeRoom: true,
  // It may need several tries, and must not cost what is recorded between them.
  async run() {
    await eraseAllBut(sessionIds());
    for (const write of writesSince(NO_RECORDS, getState)) await write.run();
    await finishDeletion();
  },
};

export function changeRecords(change: (records: Records) => Partial<RecordState>): void {
  const before = getState();
  if (before.phase === 'newerFormat') return;
  setState(change);
  queue.add(writesSince(before, getState).map(onceSpared));
}

export function retryWrites(): void {
  void queue.flush();
}

export function eraseRecords(): void {
  setState(({ entitlement }) => ({ ...NO_RECORDS, entitlement, faults: [] }));
  // A milestone that was still to be told has gone with the rest.
  takeWaitingToasts();
  holdUntilStored({ kind: 'done', text: 'All data deleted' });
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
export async function copyStorageToMemory(): Promise<boolean> {
  // Storage is behind memory while a write waits, and if a change is made during the read.
  await queue.flush();
  if (!queue.isEmpty) return false;
  const before = getState();
  const isLaunch = before.phase !== 'ready';
  try {
    const texts = await readTexts();
    if (writesSince(before, getState).length > 0) return false;
    setState(adoptAsRecords(texts));
    // After launch the mark can only be another browser tab's, which finishes by itself.
    if (isLaunch && texts.has(DELETING_KEY)) queue.add([erasure]);
    return true;
  } catch (error) {
    if (error instanceof NewerFormatError) setState({ phase: 'newerFormat' });
    else if (isLaunch) setState({ phase: 'unreadable' });
    return false;
  }
}
