/** Reads the stored texts, and makes records of them. */

import { byNewest, type Month, type ReadFault, type Records, type Session } from '@morning/rules';
import { decodeFields, decodeList, decodeOne, type Decoded } from './decode';
import { withoutDeleted } from './deletion';
import { decodeAndProtect, knownKeys, listKeys, readText, type KeyText } from './keyAccess';
import { keyOf, mainKeyOf } from './keys';
import { isAward, isEntitlement, isFreeze, settingSchemas } from './schemas';
import { isSession } from './sessionGuard';

/** For each key, its own text and then those of its spares. */
type StoredTexts = Map<string, KeyText[]>;

const MONTH_IN_KEY = new RegExp(`^${keyOf('sessions', '(\\d{4}-(?:0[1-9]|1[0-2]))')}$`);

/** Rejects if the format is newer or cannot be told, or if a key that has loaded before fails. */
export async function readTexts(): Promise<StoredTexts> {
  const read = await Promise.all((await listKeys()).map(readText));
  if (read.some(({ key, text }) => text === null && knownKeys().includes(key))) {
    throw new Error('Storage gave less than memory holds');
  }
  const texts: StoredTexts = new Map();
  for (const text of withoutDeleted(read)) {
    const key = mainKeyOf(text.key);
    texts.set(key, [...(texts.get(key) ?? []), text]);
  }
  return texts;
}

/** Where two lists hold the same item, the earlier list's stands. */
function join<Item>(lists: Item[][], identity: keyof Item): Item[] {
  return lists.reduce((joined, list) => {
    const held = new Set(joined.map((item) => item[identity]));
    return joined.concat(list.filter((item) => !held.has(item[identity])));
  }, []);
}

/** Call only for texts that are to become the app's memory: later writes rely on it. */
export function adoptAsRecords(texts: StoredTexts): Records & { faults: ReadFault[] } {
  const faults: ReadFault[] = [];
  const sessionIds = new Set<unknown>();

  function valuesOf<Value>(
    part: keyof Records,
    decode: (text: string, key: string) => Decoded<Value>,
    month?: Month,
  ): Value[] {
    return (texts.get(keyOf(part, month)) ?? []).flatMap((text) => {
      const opened = decodeAndProtect(text, decode);
      if (!opened?.isWhole) faults.push({ part, month, kind: opened ? 'damaged' : 'unavailable' });
      return opened ? [opened.value] : [];
    });
  }

  function sessionsOf(month: Month): Session[] {
    const belongs = (item: unknown): item is Session =>
      isSession(item) && item.localDate.startsWith(month);
    // A spare may rightly repeat an id, with a later version of that session.
    const decode = (text: string, key: string): Decoded<Session[]> =>
      decodeList(text, belongs, 'id', key === mainKeyOf(key) ? sessionIds : undefined);
    return join(valuesOf('sessions', decode, month).reverse(), 'id').sort(byNewest);
  }

  function draftsOf(part: keyof Records): Session[] {
    return join(valuesOf(part, (text) => decodeList(text, isSession, 'id')).reverse(), 'id');
  }

  const months = [...texts.keys()].flatMap((key) => MONTH_IN_KEY.exec(key)?.[1] ?? []).reverse();
  const freezes = valuesOf('freezes', (text) => decodeList(text, isFreeze, 'coveredDate'));
  const awards = valuesOf('awards', (text) => decodeList(text, isAward, 'hours'));
  const settings = valuesOf('settings', (text) => decodeFields(text, settingSchemas));
  const entitlements = valuesOf('entitlement', (text) => decodeOne(text, isEntitlement));
  const bestStreak = Math.max(0, ...settings.map((each) => each.bestStreak ?? 0));
  return {
    sessions: ([] as Session[]).concat(...months.map(sessionsOf)),
    checkIns: draftsOf('checkIns'),
    editDrafts: draftsOf('editDrafts'),
    freezes: join(freezes, 'coveredDate'),
    awards: join(awards, 'hours'),
    settings: settings.reduce((joined, each) => ({ ...joined, ...each, bestStreak }), {}),
    entitlement: entitlements.findLast(Boolean) ?? null,
    faults,
  };
}
