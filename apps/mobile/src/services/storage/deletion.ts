/**
 * Delete all data. Its mark lets the next launch finish it, and lists the sessions begun since:
 * a value is written whole, so one that holds such a session holds nothing from before.
 */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';
import { parseJson } from './decode';
import { knownKeys, listKeys, readText, removeKeys, type KeyText } from './keyAccess';
import { DELETING_KEY, survivesDeletion } from './keys';

const markSchema = z.array(z.string()).catch([]);

function holdsAny({ text }: KeyText, sessionIds: readonly string[]): boolean {
  return sessionIds.some((id) => text?.includes(JSON.stringify(id)));
}

/** Leaves out what an unfinished deletion has yet to erase. */
export function withoutDeleted(texts: KeyText[]): KeyText[] {
  const mark = texts.find(({ key }) => key === DELETING_KEY);
  if (!mark) return texts;
  const sessionIds = markSchema.parse(parseJson(mark.text ?? ''));
  return texts.filter((each) => survivesDeletion(each.key) || holdsAny(each, sessionIds));
}

export function markDeletion(sessionIds: readonly string[]): Promise<void> {
  return AsyncStorage.setItem(DELETING_KEY, JSON.stringify(sessionIds));
}

/** Once this resolves, no stored mark would erase those sessions. */
export async function eraseAllBut(sessionIds: readonly string[]): Promise<void> {
  // A full store refuses the mark, and deleting is how it gets room.
  const [marking] = await Promise.allSettled([markDeletion(sessionIds)]);
  // iOS no longer lists a key whose removal failed.
  const keys = [...new Set([...(await listKeys()), ...knownKeys()])];
  const texts = await Promise.all(keys.filter((key) => !survivesDeletion(key)).map(readText));
  await removeKeys(texts.filter((each) => !holdsAny(each, sessionIds)).map(({ key }) => key));
  if (marking.status === 'rejected') await finishDeletion();
}

export function finishDeletion(): Promise<void> {
  return removeKeys([DELETING_KEY]);
}
