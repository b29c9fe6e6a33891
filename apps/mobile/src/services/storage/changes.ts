/** The edits that can be made to stored records. */

import { isRunning, monthOf, type Session } from '@morning/rules';
import { checkInSlot, monthSlot } from './slots';
import type { Change, RecordSlot, StoredRecords } from './storage.types';

function slotOf(session: Session): RecordSlot<Session[]> {
  return monthSlot(monthOf(session.localDate));
}

function remove(slot: RecordSlot<Session[]>, { id }: Session): Change<Session[]> {
  return {
    slot,
    apply: (sessions, isPartial) => {
      const rest = sessions.filter((session) => session.id !== id);
      if (isPartial && rest.length === sessions.length) {
        throw new Error(`Cannot remove a record from ${slot.key} while it is unreadable`);
      }
      return rest;
    },
  };
}

export function put<Value>(slot: RecordSlot<Value>, added: Value): Change<Value> {
  return { slot, apply: (stored) => slot.combine(stored, added) };
}

export function putSession(session: Session): Change {
  return put(slotOf(session), [session]);
}

/** Stores the end of a session, unless another browser tab ended it first. */
export function putEnding(session: Session): Change<Session[]> {
  const slot = slotOf(session);
  return {
    slot,
    apply: (stored) =>
      stored.some((other) => other.id === session.id && !isRunning(other))
        ? stored
        : slot.combine(stored, [session]),
  };
}

export function removeSession(session: Session): Change {
  return remove(slotOf(session), session);
}

/** Marks a check-in as owed, and keeps the draft if it already has one. */
export function oweCheckIn(session: Session): Change<Session[]> {
  return { slot: checkInSlot, apply: (stored) => checkInSlot.combine([session], stored) };
}

export function removeCheckIn(session: Session): Change {
  return remove(checkInSlot, session);
}

export function applyChanges(records: StoredRecords, changes: readonly Change[]): StoredRecords {
  return changes.reduce(
    (result, { slot, apply }) => slot.place(result, apply(slot.pick(result))),
    records,
  );
}
