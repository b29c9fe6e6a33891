/** What the local purchase service keeps: its record of the purchase, and how it is to behave. */

import type { CachedEntitlement, Entitlement } from '@morning/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeOne } from './decode';
import { decodeAndProtect, listKeys, readText, writeValue } from './keyAccess';
import { PURCHASE_MODE_KEY, PURCHASES_KEY } from './keys';
import { isEntitlement } from './schemas';

export async function readPurchaseMode(): Promise<unknown> {
  return JSON.parse(String(await AsyncStorage.getItem(PURCHASE_MODE_KEY)));
}

export async function readPurchase(): Promise<{
  record: Entitlement | null;
  isUnreadable: boolean;
}> {
  const keys = await listKeys(PURCHASES_KEY);
  const record = (await Promise.all(keys.map(readText)))
    .map((stored) => decodeAndProtect(stored, (text) => decodeOne(text, isEntitlement))?.value)
    .findLast(Boolean);
  return { record: record ?? null, isUnreadable: !record && keys.length > 0 };
}

export async function replacePurchase(
  old: Entitlement | null,
  bought: CachedEntitlement,
): Promise<void> {
  try {
    await writeValue(PURCHASES_KEY, bought);
  } catch (error) {
    // iOS caches even a failed write, and would go on to grant what the user saw refused.
    await writeValue(PURCHASES_KEY, old);
    throw error;
  }
}
