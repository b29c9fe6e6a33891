/** Loads, changes and deletes the app's records as a whole. */

import { ENTITLEMENT_KEY, PREFIX, PURCHASES_KEY, SESSIONS_PREFIX, spareKeyOf } from './keys';
import { listKeys, readSlot, removeKeys, writeSlot } from './slotAccess';
import {
  awardsSlot,
  checkInSlot,
  entitlementSlot,
  freezesSlot,
  monthSlot,
  settingsSlot,
} from './slots';
import type { Change, ReadFault, RecordSlot, StoredRecords } from './storage.types';

export const NO_RECORDS: StoredRecords = {
  months: {},
  checkIns: [],
  freezes: [],
  awards: [],
  settings: {},
  entitlement: null,
};

const MONTH_IN_KEY = new RegExp(`^${SESSIONS_PREFIX}(\\d{4}-(?:0[1-9]|1[0-2]))`);

/** Rejects only when nothing can safely be done: the format is newer, or cannot be told. */
export async function loadRecords(): Promise<{ records: StoredRecords; faults: ReadFault[] }> {
  const keys = await listKeys();
  const months = new Set([...keys].flatMap((key) => MONTH_IN_KEY.exec(key)?.[1] ?? []));
  const slots: RecordSlot<unknown>[] = [
    checkInSlot,
    settingsSlot,
    freezesSlot,
    awardsSlot,
    entitlementSlot,
    ...[...months].map(monthSlot),
  ];
  const readings = await Promise.all(
    slots.map(async (slot) => ({
      slot,
      ...(await readSlot(slot, keys)),
    })),
  );
  return {
    records: readings.reduce((records, { slot, value }) => slot.place(records, value), NO_RECORDS),
    faults: readings.flatMap(({ slot, health }) => (health === 'whole' ? [] : { slot, health })),
  };
}

/** Writes the leading changes that share a key in one go, and returns how many there were. */
export async function writeLeading(changes: readonly Change[]): Promise<number> {
  const slot = changes[0]?.slot;
  if (!slot) return 0;
  const end = changes.findIndex((change) => change.slot.key !== slot.key);
  const batch = changes.slice(0, end === -1 ? undefined : end);
  await writeSlot(slot, (stored, isPartial) =>
    batch.reduce((value, change) => change.apply(value, isPartial), stored),
  );
  return batch.length;
}

export function survivesDeletion(key: string): boolean {
  return [ENTITLEMENT_KEY, PURCHASES_KEY].some((kept) => key === kept || key === spareKeyOf(kept));
}

export async function eraseRecords(): Promise<void> {
  const keys = [...(await listKeys())];
  await removeKeys(keys.filter((key) => key.startsWith(PREFIX) && !survivesDeletion(key)));
}
