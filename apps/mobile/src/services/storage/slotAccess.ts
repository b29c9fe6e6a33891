/** Reads and writes one slot without ever writing over what could not be read. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeText } from './decode';
import { FORMAT_KEY, FORMAT_VERSION, keptKeyOf, spareKeyOf } from './keys';
import type { Health, Slot } from './storage.types';

interface SlotReading<Value> {
  value: Value;
  health: Health;
}

interface KeyReading<Value> extends SlotReading<Value> {
  key: string;
  text: string | null;
}

export class NewerFormatError extends Error {}

// After a failed read iOS stops listing the key and answers null, which must not pass for empty.
const keysThatFailed = new Set<string>();

/** The stored keys. Throws if the stored format is newer than this app, or cannot be told. */
export async function listKeys(): Promise<Set<string>> {
  const [keys, format] = await Promise.all([
    AsyncStorage.getAllKeys(),
    AsyncStorage.getItem(FORMAT_KEY),
  ]);
  if (Number(format) > FORMAT_VERSION) throw new NewerFormatError();
  return new Set([...keys, ...keysThatFailed]);
}

export async function removeKeys(keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  for (const key of keys) keysThatFailed.delete(key);
}

async function readKey<Value>(
  slot: Slot<Value>,
  key: string,
  keys: ReadonlySet<string>,
): Promise<KeyReading<Value>> {
  // One key a call: on Android a single unreadable value fails a whole multiGet.
  const text = keys.has(key)
    ? await AsyncStorage.getItem(key).catch(() => {
        keysThatFailed.add(key);
        return null;
      })
    : null;
  if (text === null) {
    const health = keysThatFailed.has(key) ? 'unavailable' : 'whole';
    return { key, text, value: slot.empty, health };
  }
  keysThatFailed.delete(key);
  const { value, isWhole } = decodeText(slot, text);
  return { key, text, value, health: isWhole ? 'whole' : 'damaged' };
}

function readMainAndSpare<Value>(
  slot: Slot<Value>,
  keys: ReadonlySet<string>,
): Promise<[KeyReading<Value>, KeyReading<Value>]> {
  return Promise.all([readKey(slot, slot.key, keys), readKey(slot, spareKeyOf(slot.key), keys)]);
}

async function keepAside(key: string, text: string): Promise<void> {
  for (let copy = 1; ; copy += 1) {
    const kept = await AsyncStorage.getItem(keptKeyOf(key, copy));
    if (kept === null || kept === text) return AsyncStorage.setItem(keptKeyOf(key, copy), text);
  }
}

function writeText(key: string, text: string | null): Promise<void> {
  return text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text);
}

async function replace(old: KeyReading<unknown>, value: unknown): Promise<void> {
  if (old.health === 'damaged' && old.text !== null) await keepAside(old.key, old.text);
  const isEmpty = Array.isArray(value) && value.length === 0;
  try {
    await writeText(old.key, isEmpty ? null : JSON.stringify(value));
  } catch (error) {
    // iOS caches even a failed write, and the next write would store what the user saw refused.
    await writeText(old.key, old.text);
    throw error;
  }
}

export async function readSlot<Value>(
  slot: Slot<Value>,
  keys: ReadonlySet<string>,
): Promise<SlotReading<Value>> {
  const [main, spare] = await readMainAndSpare(slot, keys);
  return {
    value: spare.text === null ? main.value : slot.combine(main.value, spare.value),
    health: main.health === 'whole' ? spare.health : main.health,
  };
}

/** Edits the value that is stored now, so that what another browser tab wrote is kept. */
export async function writeSlot<Value>(
  slot: Slot<Value>,
  edit: (stored: Value, isPartial: boolean) => Value,
): Promise<void> {
  const keys = await listKeys();
  if (!keys.has(FORMAT_KEY)) await AsyncStorage.setItem(FORMAT_KEY, String(FORMAT_VERSION));
  const [main, spare] = await readMainAndSpare(slot, keys);
  if (spare.health === 'unavailable') throw new Error(`${spare.key} is unreadable`);
  if (main.health === 'unavailable') return replace(spare, edit(spare.value, true));
  if (spare.text === null) return replace(main, edit(main.value, false));

  // The spare is folded in and removed before the edit, so a kill between steps undoes nothing.
  await replace(main, slot.combine(main.value, spare.value));
  await replace(spare, []);
  return writeSlot(slot, edit);
}
