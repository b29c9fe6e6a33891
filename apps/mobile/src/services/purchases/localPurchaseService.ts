/** A purchase service that lives on the device and charges nothing. */

import { PLANS, type CachedEntitlement } from '@morning/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { z } from 'zod/v3';
import { now } from '../clock/clock';
import { PURCHASE_MODE_KEY, PURCHASES_KEY } from '../storage/keys';
import { listKeys, readSlot, writeSlot } from '../storage/slotAccess';
import { entitlementBehaviour } from '../storage/slots';
import { afterBuying, entitlementAt, hasTrial, LOCAL_PLANS } from './localPlans';
import type { PurchaseService } from './purchases.types';

const SLOW_REPLY_MS = 3000;

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

const modeSchema = z.enum(['succeed', 'fail', 'slow', 'unreachable']).catch('succeed');
const purchasesSlot = { ...entitlementBehaviour, key: PURCHASES_KEY };

/** Acts out the stored mode. `fail` refuses only transactions; `slow` spares the price list. */
async function connect(call: 'prices' | 'status' | 'transaction'): Promise<void> {
  const mode = modeSchema.parse(JSON.parse(String(await AsyncStorage.getItem(PURCHASE_MODE_KEY))));
  if (mode === 'unreachable') throw new Error('The purchase service is unreachable');
  if (mode === 'fail' && call === 'transaction') throw new Error('The purchase service refused');
  if (mode === 'slow' && call !== 'prices') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
  }
}

/** An unreadable record is an error, so that it can never be reported as a lapse. */
async function readRecord(): Promise<CachedEntitlement | null> {
  const { value, health } = await readSlot(purchasesSlot, await listKeys());
  if (value === null && health !== 'whole') throw new Error('The purchase record is unreadable');
  return value;
}

export const purchaseService: PurchaseService = {
  async getOfferings() {
    await connect('prices');
    const { value: record } = await readSlot(purchasesSlot, await listKeys());
    return PLANS.map(({ id }) => ({
      id,
      price: LOCAL_PLANS[id].price,
      trialAvailable: hasTrial(id, record),
    }));
  },

  async purchase(planId) {
    await connect('transaction');
    const { value: record } = await readSlot(purchasesSlot, await listKeys());
    const bought = afterBuying(planId, record, now());
    await writeSlot(purchasesSlot, () => ({ ...bought, checkedAt: new Date(now()).toISOString() }));
    return bought;
  },

  async restore() {
    await connect('transaction');
    return entitlementAt(await readRecord(), now());
  },

  async getEntitlement() {
    await connect('status');
    return entitlementAt(await readRecord(), now());
  },

  async openManagement() {
    if (!SUBSCRIPTIONS_URL) throw new Error('A browser has no app store');
    await Linking.openURL(SUBSCRIPTIONS_URL);
  },
};
