/** Which keys a change of the records touches, and in which order they are safe to write. */

import { monthOf, type Month, type Records, type Session } from '@morning/rules';
import { writeValue } from './keyAccess';
import { keyOf } from './keys';
import type { Write } from './writeQueue';

/**
 * A kill between any two leaves what the next launch can finish: a check-in is owed before its
 * session is completed, and a freeze is stored before the check date passes its day. An edit
 * comes late, so that it is let go only once its session holds it.
 */
const ORDER = [
  'checkIns',
  'sessions',
  'freezes',
  'awards',
  'settings',
  'entitlement',
  'editDrafts',
] as const;

function changedMonths(before: readonly Session[], after: readonly Session[]): Month[] {
  const removed = new Set(before);
  const added = after.filter((session) => !removed.delete(session));
  return [...new Set([...added, ...removed].map(({ localDate }) => monthOf(localDate)))];
}

/** Stores what `latest` gives when the write's turn comes. */
export function writeOf(latest: () => Records, part: keyof Records, month?: Month): Write {
  const key = keyOf(part, month);
  const valueIn = (records: Records): unknown =>
    month
      ? records.sessions.filter(({ localDate }) => localDate.startsWith(month)).reverse()
      : records[part];
  return {
    key,
    turn: ORDER.indexOf(part),
    canMakeRoom: part === 'sessions',
    run: () => writeValue(key, valueIn(latest())),
  };
}

export function writesSince(before: Records, latest: () => Records): Write[] {
  const after = latest();
  return ORDER.filter((part) => before[part] !== after[part]).flatMap((part) => {
    if (part === 'sessions') {
      return changedMonths(before[part], after[part]).map((month) => writeOf(latest, part, month));
    }
    // A check-in is let go last, once the session that takes its place is stored.
    const dropsDraft = part === 'checkIns' && after[part].length < before[part].length;
    return { ...writeOf(latest, part), ...(dropsDraft && { turn: ORDER.length }) };
  });
}
