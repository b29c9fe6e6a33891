/** Reads and writes keys without ever writing over what could not be read. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Decoded } from './decode';
import { FORMAT_KEY, FORMAT_VERSION, keptKeyOf, PREFIX, spareKeyOf } from './keys';

/** `text` is null if the read failed. */
export interface KeyText {
  key: string;
  text: string | null;
}

export class NewerFormatError extends Error {}

// After a failed read iOS stops listing the key and answers null, which must not pass for empty.
const keysThatFailed = new Set<string>();
/** What each key is known to hold. */
const known = new Map<string, 'whole' | 'unavailable' | { damagedText: string }>();
let hasFormat = false;

/** In order, so a key comes before its spare. Throws if the format is newer, or cannot be told. */
export async function listKeys(prefix = PREFIX): Promise<string[]> {
  const [keys, format] = await Promise.all([
    AsyncStorage.getAllKeys(),
    AsyncStorage.getItem(FORMAT_KEY),
  ]);
  if (Number(format) > FORMAT_VERSION) throw new NewerFormatError();
  hasFormat = format !== null;
  return [...new Set([...keys, ...keysThatFailed])].filter((key) => key.startsWith(prefix)).sort();
}

/** One key a call: on Android a single unreadable value fails a whole multiGet. */
export async function readText(key: string): Promise<KeyText> {
  const text = await AsyncStorage.getItem(key).catch(() => null);
  if (text === null) keysThatFailed.add(key);
  else keysThatFailed.delete(key);
  return { key, text };
}

/** Those that have been loaded or written, and not yet removed. */
export function knownKeys(): string[] {
  return [...known].filter(([, state]) => state !== 'unavailable').map(([key]) => key);
}

/** Decodes a text, and from now on protects whatever part of it did not load. */
export function decodeAndProtect<Value>(
  { key, text }: KeyText,
  decode: (text: string, key: string) => Decoded<Value>,
): Decoded<Value> | null {
  known.set(key, 'unavailable');
  if (text === null) return null;
  const decoded = decode(text, key);
  known.set(key, decoded.isWhole ? 'whole' : { damagedText: text });
  return decoded;
}

async function keepAside(key: string, text: string): Promise<void> {
  for (let copy = 1; ; copy += 1) {
    const kept = await AsyncStorage.getItem(keptKeyOf(key, copy));
    if (kept === null || kept === text) return AsyncStorage.setItem(keptKeyOf(key, copy), text);
  }
}

async function replace(key: string, value: unknown): Promise<void> {
  const old = known.get(key);
  if (typeof old === 'object') await keepAside(key, old.damagedText);
  if (value === null || (Array.isArray(value) && value.length === 0)) {
    await AsyncStorage.removeItem(key);
    known.delete(key);
  } else {
    await AsyncStorage.setItem(key, JSON.stringify(value));
    known.set(key, 'whole');
  }
}

export async function writeValue(key: string, value: unknown): Promise<void> {
  const spareKey = spareKeyOf(key);
  if (known.get(key) === 'unavailable') return writeValue(spareKey, value);
  if (!hasFormat) await AsyncStorage.setItem(FORMAT_KEY, String(FORMAT_VERSION));
  hasFormat = true;
  await replace(key, value);
  // The value includes what its readable spares held.
  for (const [other, state] of known) {
    if (other.startsWith(spareKey) && state !== 'unavailable') await replace(other, null);
  }
}

export async function removeKeys(keys: readonly string[]): Promise<void> {
  // Until it is gone each stays known, with nothing in it to protect.
  for (const key of keys) known.set(key, 'whole');
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  for (const key of keys) {
    keysThatFailed.delete(key);
    known.delete(key);
  }
  hasFormat &&= !keys.includes(FORMAT_KEY);
}
