/** Keeps memory and storage in step, one operation at a time and in order. */

import { applyChanges } from '../services/storage/changes';
import {
  eraseRecords,
  loadRecords,
  NO_RECORDS,
  survivesDeletion,
  writeLeading,
} from '../services/storage/recordStorage';
import { NewerFormatError } from '../services/storage/slotAccess';
import type { Change } from '../services/storage/storage.types';
import { useRecordStore } from './recordStore';

const { setState } = useRecordStore;

/** Changes that are in memory and not yet in storage, oldest first. */
let pending: Change[] = [];
let lastTurn: Promise<unknown> = Promise.resolve();

function inTurn(operation: () => Promise<boolean>): Promise<boolean> {
  const turn = lastTurn.then(operation);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

function applyToMemory(changes: readonly Change[]): void {
  setState(({ records }) => ({ records: applyChanges(records, changes) }));
}

/** Empties `queue` into storage, and stops at the first failure so that order is kept. */
async function drain(queue: Change[]): Promise<boolean> {
  try {
    while (queue.length > 0) queue.splice(0, await writeLeading(queue));
    return true;
  } catch {
    return false;
  }
}

async function drainPending(): Promise<boolean> {
  const isSaved = await drain(pending);
  setState({ hasUnsavedChanges: !isSaved });
  return isSaved;
}

async function readIntoMemory(): Promise<boolean> {
  try {
    const { records, faults } = await loadRecords();
    setState({ records: applyChanges(records, pending), faults });
    return true;
  } catch (error) {
    setState({ phase: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable' });
    return false;
  }
}

export function load(): Promise<boolean> {
  return inTurn(readIntoMemory);
}

export function retryWrites(): Promise<boolean> {
  return inTurn(drainPending);
}

/** Shows changes at once, and holds on to them until they are stored. */
export function applyThenSave(...changes: Change[]): void {
  if (changes.length === 0) return;
  pending.push(...changes);
  applyToMemory(changes);
  void retryWrites();
}

/** Saved changes run again in the same write as an older one, so that it cannot undo them. */
function repeatsAfter(older: Change, saved: readonly Change[]): Change[] {
  return saved
    .filter(({ slot }) => slot.key === older.slot.key)
    .map(({ slot, apply }) => ({ slot, apply: (value) => apply(value) }));
}

/** Shows changes only once they are stored, for actions that tell the user "saved". */
export function saveThenApply(...changes: Change[]): Promise<boolean> {
  return inTurn(async () => {
    // Tried even while older writes fail: deleting is how a full store gets room again.
    await drainPending();
    if (!(await drain([...changes]))) return false;
    if (pending.length > 0) {
      pending = pending.flatMap((older) => [older, ...repeatsAfter(older, changes)]);
      void retryWrites();
    }
    applyToMemory(changes);
    return true;
  });
}

export function eraseEverything(): Promise<boolean> {
  return inTurn(async () => {
    try {
      await eraseRecords();
    } catch {
      // Some keys may be gone already: show what is really left.
      await readIntoMemory();
      return false;
    }
    pending = pending.filter(({ slot }) => survivesDeletion(slot.key));
    setState(({ records: { entitlement } }) => ({
      records: { ...NO_RECORDS, entitlement },
      faults: [],
      hasUnsavedChanges: false,
    }));
    return true;
  });
}
